import type {QueueFilter} from '../../models/verification';

export type VerificationRoutes = {
  VerificationQueue: undefined;
  BatchVerification: {filter: QueueFilter};
  RecentDecisions: undefined;
  Restrictions: undefined;
  ReviewRecord: {recordId: string};
};
