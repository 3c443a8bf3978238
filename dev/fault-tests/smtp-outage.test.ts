import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import {
  waitForBadge,
  waitForSqlCondition,
  waitUntilJobsFinish,
} from './support/conditions';
import {
  countMail,
  createRejectedRecord,
  startStalledMailJob,
} from './support/mail';
import {startTestSystem} from './support/system';

describe('when the SMTP server stops answering', {concurrency: true}, () => {
  it('the stalled mail and the mail behind it are each sent once', async context => {
    const system = await startTestSystem();
    context.after(system.stop);
    await startStalledMailJob(system);
    await createRejectedRecord(system);

    system.smtpProxy.endFault();

    await waitUntilJobsFinish(system);
    assert.equal(await countMail(system), 2);
  });

  it('decisions reach the app and files are deleted meanwhile', async context => {
    const system = await startTestSystem();
    context.after(system.stop);
    const {photo, recorder, verifier} = system;
    const record = await recorder.createRecord({photos: [photo]});
    await startStalledMailJob(system);

    await verifier.rejectRecord(record, 'The photo is blurred.');
    await waitForBadge(system, record.id, 'rejected');
    await recorder.requestJson('DELETE', `/records/${record.id}`);

    await waitForSqlCondition(
      system,
      "SELECT status = 'Done' FROM apalis.jobs WHERE job_type = 'delete_photo_files'",
    );
    assert.equal(await countMail(system), 0);
  });
});
