import {RootStack} from '../navigation/root-stack';
import {IdentifyForFormScreen} from './IdentifyForFormScreen';
import {LiveEmbryoScreen} from './LiveEmbryoScreen';
import {NotEggCaseScreen} from './NotEggCaseScreen';

export const identifyScreens = (
  <>
    <RootStack.Screen
      name="IdentifyForForm"
      getComponent={() => IdentifyForFormScreen}
    />
    <RootStack.Screen name="NotEggCase" getComponent={() => NotEggCaseScreen} />
    <RootStack.Screen name="LiveEmbryo" getComponent={() => LiveEmbryoScreen} />
  </>
);
