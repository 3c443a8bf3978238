import {randomUUID} from 'node:crypto';

import type {FindRecord, RecordInput} from '../../models/api-types';
import type {RecordFormValues, SurveyFormValues} from '../../models/form-types';
import {createRecordForm, createSurveyForm} from '../../models/form-values';
import {createUserLocation} from '../../models/location';
import {createObservedAt} from '../../models/observed-at';
import {createStoredEntry} from './fake-logbook';

export const BEACH = {lat: 50.35, lng: -5.15};
export const METRIC_ENGLISH = {language: 'en', units: 'metric'} as const;

export function buildRecordInput(
  overrides: Partial<RecordInput> = {},
): RecordInput {
  return {
    id: randomUUID(),
    projectId: 'eggcase',
    surveyId: null,
    speciesId: null,
    unlistedSpeciesName: null,
    speciesConfidence: 'unsure',
    observedAt: createObservedAt(Date.now()),
    ...BEACH,
    accuracyM: null,
    count: 1,
    notes: '',
    details: overrides.projectId === 'entanglement' ? {material: 'net'} : {},
    photoIds: [],
    ...overrides,
  };
}

export function buildFindRecord(
  overrides: Partial<FindRecord> = {},
): FindRecord {
  return {
    ...(createStoredEntry(buildRecordInput(overrides)) as FindRecord),
    ...overrides,
  };
}

/** A valid form, unless `values` make it otherwise. */
export function buildRecordForm(values: Partial<RecordFormValues> = {}) {
  return createRecordForm(values.projectId ?? 'eggcase', METRIC_ENGLISH, {
    location: createUserLocation(BEACH),
    ...values,
  });
}

export function buildSurveyForm(values: Partial<SurveyFormValues> = {}) {
  return createSurveyForm({
    location: createUserLocation(BEACH),
    durationMinutes: '45',
    ...values,
  });
}

export function changeValues<Form extends {values: object}>(
  form: Form,
  values: Partial<Form['values']>,
): Form {
  return {...form, values: {...form.values, ...values}};
}
