import type {
  FindRecord,
  Language,
  RecordDetails,
  RecordInput,
  SpeciesConfidence,
  Survey,
  SurveyInput,
} from './api-types';
import type {ProjectId} from './catalog';
import type {FormLocation} from './location';
import type {FormPhoto} from './photo';
import type {UnitSystem} from './settings';
import type {ValidationError} from './validation';

export interface ObservationFormValues {
  /** RFC 3339 with the observer's offset. */
  observedAt: string;
  location: FormLocation | null;
  notes: string;
}

/** A number is the text as typed. An unanswered choice or boolean is null. */
export type DetailFormValues = Record<string, string | boolean | null>;

export interface RecordFormValues extends ObservationFormValues {
  projectId: ProjectId;
  surveyId: string | null;
  speciesId: string | null;
  unlistedSpeciesName: string;
  speciesConfidence: SpeciesConfidence | null;
  count: string;
  photos: FormPhoto[];
  details: DetailFormValues;
  /** The units of the text in `details`. They do not follow a later change of settings. */
  units: UnitSystem;
  /** The unrounded values behind `details`, submitted for as long as their text is unchanged. */
  originalDetails: RecordDetails;
}

export interface SurveyFormValues extends ObservationFormValues {
  durationMinutes: string;
  searcherCount: string;
  foundNothing: boolean;
}

export interface RecordForm {
  kind: 'record';
  id: string;
  values: RecordFormValues;
  /** The server's copy when editing began. Null for a new record. */
  baseRecord: FindRecord | null;
}

export interface SurveyForm {
  kind: 'survey';
  id: string;
  values: SurveyFormValues;
  baseRecord: Survey | null;
}

/** Raw values, valid or not. An open form, its recovery copy and a draft all have this type. */
export type EntryForm = RecordForm | SurveyForm;

export interface NumberPreferences {
  language: Language;
  units: UnitSystem;
}

type WithNullable<Input, Field extends keyof Input> = Omit<
  Input,
  Field | 'id'
> & {
  [Key in Field]: Input[Key] | null;
};

/** A request body without its id, in which missing and unreadable numbers are null. */
export type RecordContent = WithNullable<RecordInput, 'lat' | 'lng' | 'count'>;
export type SurveyContent = WithNullable<
  SurveyInput,
  'lat' | 'lng' | 'durationMinutes' | 'searcherCount'
>;

export interface ParsedForm<Content> {
  content: Content;
  parseErrors: ValidationError[];
}
