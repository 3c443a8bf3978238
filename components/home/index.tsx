import {RootStack} from '../navigation/root-stack';
import {ProjectDetailScreen} from './ProjectDetailScreen';
import {ProjectPickerScreen} from './ProjectPickerScreen';

export const homeScreens = (
  <>
    <RootStack.Screen
      name="ProjectPicker"
      getComponent={() => ProjectPickerScreen}
    />
    <RootStack.Screen
      name="ProjectDetail"
      getComponent={() => ProjectDetailScreen}
    />
  </>
);
