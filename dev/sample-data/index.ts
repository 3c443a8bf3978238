import {createHash} from 'node:crypto';

import {v4 as createUuid} from 'uuid';

import type {FindRecord} from '../../models/api-types';
import {createAccount} from '../account';
import type {Account, RecordOptions} from '../account';
import type {StackInfo} from '../stack/stack-info';
import {generatePhoto} from './photos';
import {SAMPLE_USERS, SAMPLE_VERIFIER} from './sample-records';
import type {SampleRecord, SampleUser} from './sample-records';

interface SubmittedSample {
  sample: SampleRecord;
  record: FindRecord;
}

const DAY_MS = 86_400_000;

/** A stable id lets a later run recognise a sample that exists or was deleted. */
function deriveRecordId(userId: string, sampleIndex: number): string {
  return createUuid({
    random: createHash('sha256').update(`${userId}/${sampleIndex}`).digest(),
  });
}

async function createRecordOptions(
  {
    projectId,
    speciesId,
    coordinates: [lat, lng],
    ageDays,
    count = 1,
    photoCount = 1,
    details = {},
    notes = '',
  }: SampleRecord,
  utcOffset: string,
): Promise<RecordOptions> {
  const observedAt = new Date(Date.now() - ageDays * DAY_MS)
    .toISOString()
    .replace(/T.*/, `T10:40:00${utcOffset}`);
  const subject = projectId === 'eggcase' ? 'egg_case' : 'animal';
  const photos = await Promise.all(
    Array.from({length: photoCount}, (_, index) =>
      generatePhoto({subject, speciesId, seed: ageDays * 10 + index}),
    ),
  );
  return {
    projectId,
    speciesId,
    observedAt,
    lat,
    lng,
    accuracyM: 12,
    count,
    details,
    notes,
    photos,
  };
}

async function seedUser(
  stack: StackInfo,
  {profile, utcOffset, records}: SampleUser,
): Promise<SubmittedSample[]> {
  const account = await createAccount(stack, profile);
  const knownIds = (await account.fetchChangePages()).flatMap(page => [
    ...page.records.map(({id}) => id),
    ...page.deletedIds,
  ]);

  const submittedSamples: SubmittedSample[] = [];
  for (const [sampleIndex, sample] of records.entries()) {
    const id = deriveRecordId(account.user.id, sampleIndex);
    if (knownIds.includes(id)) {
      continue;
    }
    const record = await account.createRecord({
      id,
      ...(await createRecordOptions(sample, utcOffset)),
    });
    submittedSamples.push({sample, record});
  }
  return submittedSamples;
}

async function applyDecision(
  verifier: Account,
  {sample, record}: SubmittedSample,
): Promise<void> {
  if (sample.isVerified) {
    await verifier.verifyRecord(record);
  } else if (sample.rejectReason !== undefined) {
    await verifier.rejectRecord(record, sample.rejectReason);
  }
}

/** Creates, through the HTTP API, the test logins and sample records that are missing. */
export async function seedSampleData(stack: StackInfo): Promise<void> {
  const verifier = await createAccount(stack, SAMPLE_VERIFIER);
  const submittedSamples = await Promise.all(
    SAMPLE_USERS.map(sampleUser => seedUser(stack, sampleUser)),
  );
  // Test workers can seed concurrently, and the server refuses the second of two decisions.
  await Promise.all(
    submittedSamples
      .flat()
      .map(submitted => applyDecision(verifier, submitted)),
  ).catch((error: Error) =>
    console.warn(`Sample decision not applied: ${error.message}`),
  );
}
