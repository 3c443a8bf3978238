// eslint-disable-next-line no-restricted-imports -- Types only, so models has no run-time dependency on services.
import type {components} from '../services/api/schema.generated';

export type ApiSchemas = components['schemas'];

export type ApiError = ApiSchemas['ApiError'];
export type CardCollection = ApiSchemas['CardCollection'];
export type ChangePage = ApiSchemas['ChangePage'];
export type FieldError = ApiSchemas['FieldError'];
export type FindRecord = ApiSchemas['FindRecord'];
export type HistoryEntry = ApiSchemas['HistoryEntry'];
export type ProfileInput = ApiSchemas['ProfileInput'];
export type RecordInput = Required<ApiSchemas['RecordInput']>;
export type Session = ApiSchemas['Session'];
export type Survey = ApiSchemas['Survey'];
export type SurveyInput = Required<ApiSchemas['SurveyInput']>;
export type User = ApiSchemas['User'];
export type UserCard = ApiSchemas['UserCard'];

export type CardProgress = CardCollection['progress'][number];
export type Language = User['language'];
export type RecordDetails = FindRecord['details'];
export type SpeciesConfidence = FindRecord['speciesConfidence'];
