import assert from 'node:assert/strict';
import {renameSync, rmSync, writeFileSync} from 'node:fs';
import {describe, it} from 'node:test';

import {queueRecord} from '../benchmarks/connected-app';
import {
  assertRecordStored,
  getBadge,
  waitForBadge,
  waitForSqlCondition,
  waitUntilJobsFinish,
  waitUntilNothingIsSending,
} from './support/conditions';
import {countStoredFiles, startTestSystem} from './support/system';

/** Returns the function that ends the outage. File permissions would not stop the root user. */
function replaceDirectoryWithFile(directory: string): () => void {
  const movedDirectory = `${directory}-moved`;
  renameSync(directory, movedDirectory);
  writeFileSync(directory, '');
  return () => {
    rmSync(directory);
    renameSync(movedDirectory, directory);
  };
}

describe('when the object store fails', {concurrency: true}, () => {
  it('the app keeps a record queued, and submits it by itself afterwards', async context => {
    const system = await startTestSystem();
    context.after(system.stop);
    const endOutage = replaceDirectoryWithFile(system.stack.storageDirectory);

    const form = await queueRecord(system.app, 2);
    await waitUntilNothingIsSending(system);
    assert.equal(system.app.upload.uploadCount, 2);
    assert.equal(getBadge(system, form.id), 'queued');
    assert.deepEqual(await system.recorder.listRecords(), []);

    endOutage();
    await waitForBadge(system, form.id, 'submitted');
    await assertRecordStored(system, form);
  });

  it("a deleted account's files are removed afterwards, despite a restart", async context => {
    const system = await startTestSystem();
    context.after(system.stop);
    const {photo, recorder, stack} = system;
    await recorder.createRecord({photos: [photo]});
    const endOutage = replaceDirectoryWithFile(stack.storageDirectory);

    await recorder.requestJson('DELETE', '/me');
    await waitForSqlCondition(system, 'SELECT attempts > 0 FROM apalis.jobs');
    await stack.server.stop();
    endOutage();
    assert.equal(await countStoredFiles(system), 2);

    await system.restartServer();
    await waitUntilJobsFinish(system);
    assert.equal(await countStoredFiles(system), 0);
  });
});
