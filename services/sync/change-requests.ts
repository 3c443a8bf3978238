import type {RecordInput, SurveyInput, UserCard} from '../../models/api-types';
import type {
  PendingDelete,
  PendingSave,
  QueuedSave,
  ServerRecord,
} from '../../models/entry';
import {parseRecordValues, parseSurveyValues} from '../../models/form-parsing';
import type {RecordForm, SurveyForm} from '../../models/form-types';
import type {ApiClient} from '../api/api-client';
import {hasErrorCode} from '../api/request-error';

export interface SaveResult {
  record: ServerRecord;
  unlockedCards: UserCard[];
}

// Only valid forms are queued, so none of the numbers in their content is null.

function requestRecordSave(
  api: ApiClient,
  {id, values}: RecordForm,
  {baseVersion, mutationId}: PendingSave,
): Promise<SaveResult> {
  const input = {id, ...parseRecordValues(values).content} as RecordInput;
  return api.request(client =>
    baseVersion === null
      ? client.POST('/records', {body: input})
      : client.PUT('/records/{id}', {
          params: {path: {id}},
          body: {...input, version: baseVersion, mutationId},
        }),
  );
}

async function requestSurveySave(
  api: ApiClient,
  {id, values}: SurveyForm,
  {baseVersion, mutationId}: PendingSave,
): Promise<SaveResult> {
  const input = {id, ...parseSurveyValues(values).content} as SurveyInput;
  const {survey} = await api.request(client =>
    baseVersion === null
      ? client.POST('/surveys', {body: input})
      : client.PUT('/surveys/{id}', {
          params: {path: {id}},
          body: {...input, version: baseVersion, mutationId},
        }),
  );
  return {record: survey, unlockedCards: []};
}

export function requestSave(
  api: ApiClient,
  {draft, pendingChange}: QueuedSave,
): Promise<SaveResult> {
  return draft.kind === 'record'
    ? requestRecordSave(api, draft, pendingChange)
    : requestSurveySave(api, draft, pendingChange);
}

export async function requestDelete(
  api: ApiClient,
  id: string,
  {kind}: PendingDelete,
): Promise<void> {
  const options = {params: {path: {id}}};
  try {
    await api.request(client =>
      kind === 'record'
        ? client.DELETE('/records/{id}', options)
        : client.DELETE('/surveys/{id}', options),
    );
  } catch (error) {
    // The id belongs to another account, so this one has nothing to delete.
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
}
