import {RootStack} from '../navigation/root-stack';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {EditProfileScreen} from './EditProfileScreen';
import {ProfileScreen} from './ProfileScreen';

export const profileScreens = (
  <>
    <RootStack.Screen name="Profile" getComponent={() => ProfileScreen} />
    <RootStack.Screen
      name="EditProfile"
      getComponent={() => EditProfileScreen}
    />
    <RootStack.Screen
      name="DeleteAccount"
      getComponent={() => DeleteAccountScreen}
    />
  </>
);
