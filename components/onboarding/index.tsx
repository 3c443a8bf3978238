import {RootStack} from '../navigation/root-stack';
import {LegalDocumentScreen} from './LegalDocumentScreen';
import {ProfileSetupScreen} from './ProfileSetupScreen';
import {SignInScreen} from './SignInScreen';

export const onboardingScreens = (
  <>
    <RootStack.Screen name="SignIn" getComponent={() => SignInScreen} />
    <RootStack.Screen
      name="ProfileSetup"
      getComponent={() => ProfileSetupScreen}
    />
    <RootStack.Screen
      name="LegalDocument"
      getComponent={() => LegalDocumentScreen}
    />
  </>
);
