import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {ProjectId} from '../../models/catalog';
import type {CardRoutes} from '../cards/routes';
import type {CommunityRoutes, CommunityTabParams} from '../community/routes';
import type {IdentifyRoutes} from '../identify/routes';
import type {LogbookRoutes} from '../logbook/routes';
import type {OnboardingRoutes} from '../onboarding/routes';
import type {ProfileRoutes} from '../profile/routes';
import type {RecordFormRoutes} from '../record-form/routes';
import type {SpeciesGuideRoutes} from '../species-guide/routes';
import type {VerificationRoutes} from '../verification/routes';

export type TabParamList = {
  Home: undefined;
  Identify: undefined;
  Community: CommunityTabParams;
  Logbook: undefined;
  Cards: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProjectPicker: undefined;
  ProjectDetail: {projectId: ProjectId};
} & CardRoutes &
  CommunityRoutes &
  IdentifyRoutes &
  LogbookRoutes &
  OnboardingRoutes &
  ProfileRoutes &
  RecordFormRoutes &
  SpeciesGuideRoutes &
  VerificationRoutes;

export type ScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
