import type {CommunityReport} from '../../models/community';
import type {Position} from '../../models/geometry';

export type CommunityTabParams = undefined;

export interface ReportProps {
  report: CommunityReport;
  /** Distances are shown only when this is known. */
  userPosition: Position | null;
}

export type CommunityRoutes = {
  BlockedAliases: undefined;
  CommunityReport: ReportProps;
};
