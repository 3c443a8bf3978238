import {RootStack} from '../navigation/root-stack';
import {BlockedAliasesScreen} from './BlockedAliasesScreen';
import {CommunityReportScreen} from './CommunityReportScreen';

export const communityScreens = (
  <>
    <RootStack.Screen
      name="CommunityReport"
      getComponent={() => CommunityReportScreen}
    />
    <RootStack.Screen
      name="BlockedAliases"
      getComponent={() => BlockedAliasesScreen}
    />
  </>
);
