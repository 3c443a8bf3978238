import type {RecordDetails} from './api-types';
import {getProject} from './catalog';
import type {DetailField} from './catalog';
import type {
  ObservationFormValues,
  ParsedForm,
  RecordContent,
  RecordFormValues,
  SurveyContent,
  SurveyFormValues,
} from './form-types';
import {parseDecimal, parseInteger, roundForDisplay} from './number-input';
import type {NumberErrorCode} from './number-input';
import {convertFromMetric, convertToMetric} from './units';
import type {ValidationError} from './validation';

interface ParsedField {
  value: RecordDetails[string] | null;
  errorCode?: NumberErrorCode;
}

// NUL and unpaired surrogates are invisible, and the server refuses both.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

function parseText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

function collectParseErrors(
  fields: Record<string, ParsedField>,
  pathPrefix = '',
): ValidationError[] {
  return Object.entries(fields).flatMap(([name, {errorCode}]) =>
    errorCode ? [{field: pathPrefix + name, code: errorCode}] : [],
  );
}

function parseDetail(
  field: DetailField,
  {details, originalDetails, units}: RecordFormValues,
): ParsedField {
  const formValue = details[field.name] ?? null;
  if (field.type !== 'number' || typeof formValue !== 'string') {
    return {value: formValue === '' ? null : formValue};
  }
  if (field.unit === null) {
    return parseInteger(formValue);
  }
  const parsed = parseDecimal(formValue);
  if (parsed.value === null) {
    return parsed;
  }
  const originalValue = originalDetails[field.name];
  const isUnchanged =
    typeof originalValue === 'number' &&
    parsed.value ===
      roundForDisplay(convertFromMetric(originalValue, field.unit, units));
  return {
    value: isUnchanged
      ? originalValue
      : convertToMetric(parsed.value, field.unit, units),
  };
}

function parseObservation({
  observedAt,
  location,
  notes,
}: ObservationFormValues): Pick<
  SurveyContent,
  'observedAt' | 'lat' | 'lng' | 'accuracyM' | 'notes'
> {
  return {
    observedAt,
    lat: location?.lat ?? null,
    lng: location?.lng ?? null,
    accuracyM: location?.accuracyM ?? null,
    notes: parseText(notes),
  };
}

export function parseRecordValues(
  values: RecordFormValues,
): ParsedForm<RecordContent> {
  const {projectId, speciesId, surveyId} = values;
  const count = parseInteger(values.count);
  const details = getProject(projectId).detailFields.map(
    field => [field.name, parseDetail(field, values)] as const,
  );
  return {
    content: {
      ...parseObservation(values),
      projectId,
      surveyId,
      speciesId,
      unlistedSpeciesName:
        speciesId === null
          ? parseText(values.unlistedSpeciesName) || null
          : null,
      speciesConfidence: values.speciesConfidence ?? 'unsure',
      count: count.value,
      details: Object.fromEntries(
        details.flatMap(([name, {value}]) =>
          value === null ? [] : [[name, value]],
        ),
      ),
      photoIds: values.photos.map(photo => photo.id),
    },
    parseErrors: [
      ...collectParseErrors({count}),
      ...collectParseErrors(Object.fromEntries(details), 'details.'),
    ],
  };
}

export function parseSurveyValues(
  values: SurveyFormValues,
): ParsedForm<SurveyContent> {
  const durationMinutes = parseInteger(values.durationMinutes);
  const searcherCount = parseInteger(values.searcherCount);
  return {
    content: {
      ...parseObservation(values),
      durationMinutes: durationMinutes.value,
      searcherCount: searcherCount.value,
      foundNothing: values.foundNothing,
    },
    parseErrors: collectParseErrors({durationMinutes, searcherCount}),
  };
}
