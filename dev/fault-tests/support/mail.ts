import {fetchMail} from '../../stack/mail-inbox';
import {waitUntil} from './conditions';
import type {TestSystem} from './system';

/** Enqueues one mail to the recorder. */
export async function createRejectedRecord({
  recorder,
  verifier,
}: TestSystem): Promise<void> {
  const record = await recorder.createRecord();
  await verifier.rejectRecord(record, 'The photo shows seaweed.');
}

export async function countMail({
  stack,
  recorder,
}: TestSystem): Promise<number> {
  return (await fetchMail(stack.inboxUrl, recorder.user.contactEmail!)).length;
}

/** Resolves once a mail job awaits an SMTP greeting that never arrives. */
export async function startStalledMailJob(system: TestSystem): Promise<void> {
  system.smtpProxy.startFault('packet_loss');
  await createRejectedRecord(system);
  await waitUntil(
    'the mail job has connected',
    () => system.smtpProxy.getConnectionCount() > 0,
  );
}
