import type {ProjectId} from '../../models/catalog';
import type {RecordFormValues, SurveyFormValues} from '../../models/form-types';

export type Identification = Pick<
  RecordFormValues,
  'speciesId' | 'speciesConfidence'
>;

export interface RecordFormParams {
  /** Opens a draft, a submitted record or a recovery copy. */
  entryId?: string;
  /** Starts a new record; required without `entryId`. */
  projectId?: ProjectId;
  initialValues?: Partial<RecordFormValues>;
  /** The egg case key's result, given when the form opens or when the key returns to it. */
  identification?: Identification;
}

export type RecordFormRoutes = {
  RecordForm: RecordFormParams;
  SurveyForm:
    | {entryId: string}
    | {initialValues: Partial<SurveyFormValues>; surveyId?: string};
  SubmissionResult: {entryId: string};
};
