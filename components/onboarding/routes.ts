import type {ReportProps} from '../community/routes';
import type {RecordFormParams} from '../record-form/routes';

/** Present when the user was on the way to recording. Without `form`, no project is chosen yet. */
export interface RecordIntent {
  form?: RecordFormParams;
}

/** The screen to open after sign-in. */
export interface SignInParams {
  recordIntent?: RecordIntent;
  /** The report that the user was about to report, hide or block. */
  communityReport?: ReportProps;
}

export type LegalDocumentId = 'terms' | 'privacy';

export type OnboardingRoutes = {
  SignIn: SignInParams | undefined;
  ProfileSetup: SignInParams | undefined;
  LegalDocument: {documentId: LegalDocumentId};
};
