import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import type {RecordForm} from '../../models/form-types';
import {signIn} from '../account';
import {queueRecord} from '../benchmarks/connected-app';
import {
  assertPhotosReadable,
  assertRecordStored,
  waitForBadge,
  waitUntil,
  waitUntilJobsFinish,
  waitUntilNothingIsSending,
} from './support/conditions';
import {countMail, startStalledMailJob} from './support/mail';
import {startTestSystem} from './support/system';

const KILL_COUNT = 3;
const RECORDS_PER_KILL = 6;
const PHOTOS_PER_RECORD = 3;
const UPLOADS_BEFORE_KILL = 10;

describe('after SIGKILL of the server', {concurrency: true}, () => {
  it('keeps acknowledged uploads, and receives the others from the queue', async context => {
    const system = await startTestSystem();
    context.after(system.stop);
    const {app, recorder, stack} = system;
    const {acknowledgedPhotoIds} = app.upload;
    const forms: RecordForm[] = [];

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
      const killThreshold = acknowledgedPhotoIds.length + UPLOADS_BEFORE_KILL;
      for (let index = 0; index < RECORDS_PER_KILL; index += 1) {
        forms.push(await queueRecord(app, PHOTOS_PER_RECORD));
      }
      await waitUntil(
        `${killThreshold} photos are acknowledged`,
        () => acknowledgedPhotoIds.length >= killThreshold,
      );
      await stack.server.stop('SIGKILL');
      await waitUntilNothingIsSending(system);
      await system.restartServer();

      await assertPhotosReadable(system, acknowledgedPhotoIds);

      // Skips the app's backoff, as a pull to refresh does.
      await app.services.account.synchronize();
      for (const form of forms) {
        await waitForBadge(system, form.id, 'submitted');
      }
    }

    for (const form of forms) {
      await assertRecordStored(system, form);
    }
    assert.equal((await recorder.listRecords()).length, forms.length);
    assert(
      app.upload.uploadCount > acknowledgedPhotoIds.length,
      'Expected at least one interrupted upload',
    );
  });

  it('finishes the job that was running', async context => {
    const system = await startTestSystem();
    context.after(system.stop);
    await startStalledMailJob(system);

    await system.stack.server.stop('SIGKILL');
    system.smtpProxy.endFault();
    await system.restartServer();

    await waitUntilJobsFinish(system);
    assert.equal(await countMail(system), 1);
  });

  it('delivers a change that another instance made meanwhile', async context => {
    const system = await startTestSystem();
    context.after(system.stop);
    const {recorder, stack, verifier} = system;
    const record = await recorder.createRecord();
    await waitForBadge(system, record.id, 'submitted');
    const otherInstance = await stack.startServer();

    await stack.server.stop('SIGKILL');
    await (
      await signIn(otherInstance.url, verifier.login)
    ).verifyRecord(record);
    await system.restartServer();

    await waitForBadge(system, record.id, 'verified');
  });
});
