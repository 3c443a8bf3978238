import type {RecordFormParams} from '../record-form/routes';

/** Present when the user was on the way to recording. Without `form`, no project is chosen yet. */
export interface RecordIntent {
  form?: RecordFormParams;
}

export type LegalDocumentId = 'terms' | 'privacy';

export type OnboardingRoutes = {
  SignIn: {recordIntent?: RecordIntent} | undefined;
  ProfileSetup: {recordIntent?: RecordIntent} | undefined;
  LegalDocument: {documentId: LegalDocumentId};
};
