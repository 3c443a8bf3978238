import {RootStack} from '../navigation/root-stack';
import {SpeciesDetailScreen} from './SpeciesDetailScreen';
import {SpeciesGuideScreen} from './SpeciesGuideScreen';

export const speciesGuideScreens = (
  <>
    <RootStack.Screen
      name="SpeciesGuide"
      getComponent={() => SpeciesGuideScreen}
    />
    <RootStack.Screen
      name="SpeciesDetail"
      getComponent={() => SpeciesDetailScreen}
    />
  </>
);
