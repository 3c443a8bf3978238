import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';

import {Client} from 'pg';

import {buildRecordInput} from '../../__tests__/support/fixtures';
import type {RecordForm} from '../../models/form-types';
import {selectIsVerifier} from '../../store/selectors';
import {queueRecord} from '../benchmarks/connected-app';
import {isUrlReady} from '../stack/child-process';
import {runServerCommand} from '../stack/stack-info';
import {
  assertRecordStored,
  waitForBadge,
  waitForSqlCondition,
  waitUntil,
  waitUntilJobsFinish,
} from './support/conditions';
import {countMail, createRejectedRecord} from './support/mail';
import {
  countStoredFiles,
  DATABASE_POOL_SIZE,
  startTestSystem,
} from './support/system';
import type {TestSystem} from './support/system';
import type {NetworkFault} from './support/tcp-proxy';

const OUTAGE_DURATION_MS = 60_000;
const JOB_WORKER_COUNT = 2;

function waitForBlockedStatements(
  system: TestSystem,
  expectedCount: number,
): Promise<void> {
  return waitForSqlCondition(
    system,
    `SELECT count(*) >= ${expectedCount} FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
}

/**
 * Starts `fault` at the worst moment: the job workers and every other pooled connection await an
 * answer, and one transaction holds the recorder's row lock. Resolves to the requests' responses.
 */
async function interruptTransactions(
  system: TestSystem,
  fault: NetworkFault,
): Promise<Promise<Response>[]> {
  const lockHolder = new Client(system.stack.databaseUrl);
  await lockHolder.connect();
  await lockHolder.query('BEGIN; LOCK TABLE apalis.jobs, tombstones');
  await waitForBlockedStatements(system, JOB_WORKER_COUNT);
  const responses = Array.from({length: DATABASE_POOL_SIZE}, () =>
    system.recorder.sendRequest('POST', '/records', buildRecordInput()),
  );
  await waitForBlockedStatements(system, DATABASE_POOL_SIZE);
  system.databaseProxy.startFault(fault);
  await lockHolder.end();
  return responses;
}

function describeOutage(fault: NetworkFault): void {
  let system: TestSystem;
  let acknowledgedForm: RecordForm;
  let queuedForm: RecordForm;
  let interruptedResponses: Promise<Response>[];

  before(async () => {
    system = await startTestSystem();
    const {app, databaseProxy, recorder, stack} = system;
    acknowledgedForm = await queueRecord(app, 1);
    await waitForBadge(system, acknowledgedForm.id, 'submitted');

    interruptedResponses = await interruptTransactions(system, fault);
    queuedForm = await queueRecord(app, 1);
    await runServerCommand(stack, ['grant-role', recorder.user.id]);
    await sleep(OUTAGE_DURATION_MS);
    databaseProxy.endFault();
    await waitUntil('the server is healthy', () =>
      isUrlReady(`${stack.apiUrl}/health`),
    );
  });

  after(() => system?.stop());

  it('answers the interrupted requests with 503', async () => {
    for (const response of interruptedResponses) {
      assert.equal((await response).status, 503);
    }
  });

  it('keeps the record that was acknowledged before it', () =>
    assertRecordStored(system, acknowledgedForm));

  it('tells the app of a change whose notification it missed', () =>
    waitUntil('the app has the granted role', () =>
      selectIsVerifier(system.app.store.getState()),
    ));

  it('resumes live updates', async () => {
    const record = await system.recorder.createRecord();
    await waitForBadge(system, record.id, 'submitted');

    await system.verifier.verifyRecord(record);

    await waitForBadge(system, record.id, 'verified');
  });

  it('accepts the record that was queued during it', async () => {
    // Skips the rest of the app's 2-minute backoff.
    await system.app.services.account.synchronize();

    await waitForBadge(system, queuedForm.id, 'submitted');
    await assertRecordStored(system, queuedForm);
  });

  it('resumes mail', async () => {
    await createRejectedRecord(system);

    await waitUntilJobsFinish(system);
    assert.equal(await countMail(system), 1);
  });

  it('resumes file deletions', async () => {
    await system.recorder.requestJson('DELETE', '/me');

    await waitUntilJobsFinish(system);
    assert.equal(await countStoredFiles(system), 0);
  });
}

describe('after a one-minute database outage', {concurrency: true}, () => {
  describe('that closes the connections', {concurrency: false}, () =>
    describeOutage('reset'),
  );

  describe('that drops all packets', {concurrency: false}, () =>
    describeOutage('packet_loss'),
  );
});
