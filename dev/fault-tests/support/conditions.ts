import assert from 'node:assert/strict';
import {setTimeout as sleep} from 'node:timers/promises';

import sharp from 'sharp';

import type {RecordForm} from '../../../models/form-types';
import type {LogbookItem} from '../../../models/logbook-item';
import {selectLogbookItem} from '../../../store/logbook-selectors';
import {queryDatabase} from '../../stack/database';
import type {TestSystem} from './system';

/** Outlasts the app's first two retry delays, 30 s and 2 min. */
const WAIT_TIMEOUT_MS = 200_000;
const POLL_INTERVAL_MS = 10;
const DATABASE_POLL_INTERVAL_MS = 500;

export async function waitUntil(
  description: string,
  condition: () => boolean | Promise<boolean>,
  intervalMs = POLL_INTERVAL_MS,
): Promise<void> {
  const timeoutSignal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
  while (!(await condition())) {
    assert(!timeoutSignal.aborted, `Timed out waiting until ${description}`);
    await sleep(intervalMs);
  }
}

/** `sql` selects one boolean. It bypasses the database proxy. */
export function waitForSqlCondition(
  {stack}: TestSystem,
  sql: string,
): Promise<void> {
  return waitUntil(
    `"${sql}" is true`,
    async () =>
      (await queryDatabase(stack.databaseUrl, `SELECT WHERE (${sql})`)).length >
      0,
    DATABASE_POLL_INTERVAL_MS,
  );
}

export function waitUntilJobsFinish(system: TestSystem): Promise<void> {
  return waitForSqlCondition(
    system,
    "SELECT bool_and(status = 'Done') FROM apalis.jobs",
  );
}

/** Every queued record is then in its backoff. */
export function waitUntilNothingIsSending({app}: TestSystem): Promise<void> {
  return waitUntil(
    'the app sends no record',
    () => app.store.getState().account.sendingIds.length === 0,
  );
}

export function getBadge(
  {app}: TestSystem,
  id: string,
): LogbookItem['badge'] | undefined {
  return selectLogbookItem(app.store.getState(), id)?.badge;
}

export function waitForBadge(
  system: TestSystem,
  id: string,
  expectedBadge: LogbookItem['badge'],
): Promise<void> {
  return waitUntil(
    `record ${id} is ${expectedBadge} in the logbook`,
    () => getBadge(system, id) === expectedBadge,
  );
}

/** Decodes both sizes, so that a truncated file fails too. */
export async function assertPhotosReadable(
  {recorder}: TestSystem,
  photoIds: string[],
): Promise<void> {
  for (const id of photoIds) {
    for (const size of ['full', 'thumbnail']) {
      const path = `/photos/${id}?size=${size}`;
      const response = await recorder.sendRequest('GET', path);
      assert.equal(response.status, 200, `status of GET ${path}`);
      await sharp(await response.arrayBuffer())
        .raw()
        .toBuffer();
    }
  }
}

/** The server holds the record of `form` with all its photos, in order. */
export async function assertRecordStored(
  system: TestSystem,
  form: RecordForm,
): Promise<void> {
  const expectedPhotoIds = form.values.photos.map(photo => photo.id);
  const records = await system.recorder.listRecords();
  const record = records.find(({id}) => id === form.id);
  assert.deepEqual(record?.photoIds, expectedPhotoIds);
  await assertPhotosReadable(system, expectedPhotoIds);
}
