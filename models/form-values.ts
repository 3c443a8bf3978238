import {v4 as createUuid} from 'uuid';

import type {
  FindRecord,
  RecordDetails,
  RecordInput,
  Survey,
  SurveyInput,
} from './api-types';
import {getProject} from './catalog';
import type {DetailField, ProjectId} from './catalog';
import type {
  DetailFormValues,
  EntryForm,
  NumberPreferences,
  ObservationFormValues,
  RecordForm,
  RecordFormValues,
  SurveyForm,
  SurveyFormValues,
} from './form-types';
import {createUserLocation} from './location';
import {formatDecimalInput} from './number-input';
import {createObservedAt} from './observed-at';
import {createServerPhoto} from './photo';
import type {FormPhoto} from './photo';
import {convertFromMetric} from './units';

function formatDetail(
  field: DetailField,
  value: RecordDetails[string] | undefined,
  {language, units}: NumberPreferences,
): DetailFormValues[string] {
  if (typeof value !== 'number') {
    return value ?? (field.type === 'number' ? '' : null);
  }
  const unit = field.type === 'number' ? field.unit : null;
  return formatDecimalInput(
    unit === null ? value : convertFromMetric(value, unit, units),
    language,
  );
}

function formatDetails(
  projectId: ProjectId,
  details: RecordDetails,
  preferences: NumberPreferences,
): DetailFormValues {
  return Object.fromEntries(
    getProject(projectId).detailFields.map(field => [
      field.name,
      formatDetail(field, details[field.name], preferences),
    ]),
  );
}

function createObservationValues(): ObservationFormValues {
  return {observedAt: createObservedAt(Date.now()), location: null, notes: ''};
}

function formatObservation(
  input: RecordInput | SurveyInput,
): ObservationFormValues {
  const {observedAt, accuracyM, notes} = input;
  return {observedAt, location: createUserLocation(input, accuracyM), notes};
}

export function createRecordForm(
  projectId: ProjectId,
  preferences: NumberPreferences,
  initialValues: Partial<RecordFormValues> = {},
): RecordForm {
  const values: RecordFormValues = {
    ...createObservationValues(),
    projectId,
    surveyId: projectId === 'eggcase' ? createUuid() : null,
    speciesId: null,
    unlistedSpeciesName: '',
    speciesConfidence: null,
    count: '1',
    photos: [],
    units: preferences.units,
    originalDetails: {},
    ...initialValues,
    details: {
      ...formatDetails(projectId, {}, preferences),
      ...initialValues.details,
    },
  };
  return {kind: 'record', id: createUuid(), values, baseRecord: null};
}

/** To describe the search that found existing records, pass their `surveyId` as `id`. */
export function createSurveyForm(
  initialValues: Partial<SurveyFormValues>,
  id: string = createUuid(),
): SurveyForm {
  const values: SurveyFormValues = {
    ...createObservationValues(),
    durationMinutes: '',
    searcherCount: '1',
    foundNothing: false,
    ...initialValues,
  };
  return {kind: 'survey', id, values, baseRecord: null};
}

export function formatRecordValues(
  input: RecordInput,
  preferences: NumberPreferences,
): RecordFormValues {
  return {
    ...formatObservation(input),
    projectId: input.projectId,
    surveyId: input.surveyId,
    speciesId: input.speciesId,
    unlistedSpeciesName: input.unlistedSpeciesName ?? '',
    speciesConfidence: input.speciesConfidence,
    count: String(input.count),
    photos: input.photoIds.map(createServerPhoto),
    details: formatDetails(input.projectId, input.details, preferences),
    units: preferences.units,
    originalDetails: input.details,
  };
}

export function formatSurveyValues(input: SurveyInput): SurveyFormValues {
  return {
    ...formatObservation(input),
    durationMinutes: String(input.durationMinutes),
    searcherCount: String(input.searcherCount),
    foundNothing: input.foundNothing,
  };
}

export function createEditForm(
  baseRecord: FindRecord | Survey,
  preferences: NumberPreferences,
): EntryForm {
  const {id} = baseRecord;
  return 'projectId' in baseRecord
    ? {
        kind: 'record',
        id,
        baseRecord,
        values: formatRecordValues(baseRecord, preferences),
      }
    : {kind: 'survey', id, baseRecord, values: formatSurveyValues(baseRecord)};
}

export function getFormPhotos(form: EntryForm | null | undefined): FormPhoto[] {
  return form?.kind === 'record' ? form.values.photos : [];
}

/** A photo id belongs to one record, so the copy keeps only local photos, under new ids. */
export function copyForm(form: EntryForm): EntryForm {
  const identity = {id: createUuid(), baseRecord: null};
  if (form.kind === 'survey') {
    return {...form, ...identity};
  }
  const photos = form.values.photos
    .filter(photo => photo.relativePath !== null)
    .map(photo => ({...photo, id: createUuid()}));
  return {...form, ...identity, values: {...form.values, photos}};
}
