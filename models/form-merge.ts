import type {FindRecord, Language, Survey} from './api-types';
import {parseRecordValues, parseSurveyValues} from './form-parsing';
import type {EntryForm, RecordForm, SurveyForm} from './form-types';
import {formatRecordValues, formatSurveyValues} from './form-values';
import {createServerPhoto} from './photo';
import type {FormPhoto} from './photo';

// The fields of a group describe one fact, so they always come from the same side.
const OBSERVATION_GROUPS = [
  ['observedAt'],
  ['lat', 'lng', 'accuracyM'],
  ['notes'],
] as const;
const RECORD_GROUPS = [
  ...OBSERVATION_GROUPS,
  ['speciesId', 'unlistedSpeciesName'],
  ['speciesConfidence'],
  ['count'],
] as const;
const SURVEY_GROUPS = [
  ...OBSERVATION_GROUPS,
  ['durationMinutes'],
  ['searcherCount'],
  ['foundNothing'],
] as const;

/** Returns `theirs` with each group in which `mine` differs from `base` taken from `mine`. */
function mergeFields<
  Field extends string,
  Merged extends Record<Field, unknown>,
>(
  fieldGroups: ReadonlyArray<readonly Field[]>,
  base: Merged,
  mine: Record<NoInfer<Field>, unknown>,
  theirs: Merged,
): Merged {
  const changes = fieldGroups
    .filter(fields => fields.some(field => mine[field] !== base[field]))
    .flatMap(fields => fields.map(field => [field, mine[field]] as const));
  return {...theirs, ...Object.fromEntries(changes)};
}

function mergePhotos(
  baseIds: string[],
  myPhotos: FormPhoto[],
  theirIds: string[],
): FormPhoto[] {
  const keptIds = theirIds.filter(
    id => !baseIds.includes(id) || myPhotos.some(photo => photo.id === id),
  );
  const addedPhotos = myPhotos.filter(
    ({id}) => !baseIds.includes(id) && !theirIds.includes(id),
  );
  return [...keptIds.map(createServerPhoto), ...addedPhotos];
}

function rebaseRecordForm(
  form: RecordForm,
  theirs: FindRecord,
  language: Language,
): RecordForm {
  const base = form.baseRecord ?? theirs;
  const mine = parseRecordValues(form.values).content;
  const detailGroups = Object.keys(form.values.details).map(name => [name]);
  const merged = {
    ...mergeFields(RECORD_GROUPS, base, mine, theirs),
    details: mergeFields(
      detailGroups,
      base.details,
      mine.details,
      theirs.details,
    ),
  };
  const values = {
    ...formatRecordValues(merged, {language, units: form.values.units}),
    photos: mergePhotos(base.photoIds, form.values.photos, theirs.photoIds),
  };
  return {...form, values, baseRecord: theirs};
}

function rebaseSurveyForm(form: SurveyForm, theirs: Survey): SurveyForm {
  const mine = parseSurveyValues(form.values).content;
  const merged = mergeFields(
    SURVEY_GROUPS,
    form.baseRecord ?? theirs,
    mine,
    theirs,
  );
  return {...form, values: formatSurveyValues(merged), baseRecord: theirs};
}

/** Applies only the fields that the user changed in the valid `form` to the newer copy `theirs`. */
export function rebaseForm(
  form: EntryForm,
  theirs: FindRecord | Survey,
  language: Language,
): EntryForm {
  if ('projectId' in theirs) {
    return form.kind === 'record'
      ? rebaseRecordForm(form, theirs, language)
      : form;
  }
  return form.kind === 'survey' ? rebaseSurveyForm(form, theirs) : form;
}
