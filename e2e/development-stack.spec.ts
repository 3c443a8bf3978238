import {signIn} from '../dev/account';
import {SAMPLE_USERS} from '../dev/sample-data/sample-records';
import {findRegion} from '../models/regions';
import {expect, test} from './support';

test('the sample records cover all three regions', async ({
  stack,
  seedSampleData,
}) => {
  await seedSampleData();

  const accounts = await Promise.all(
    SAMPLE_USERS.map(({profile}) => signIn(stack.apiUrl, profile.login!)),
  );
  const records = await Promise.all(
    accounts.map(account => account.listRecords()),
  );

  expect(
    new Set(records.flat().map(({lat, lng}) => findRegion(lat, lng))),
  ).toEqual(new Set(['nw_europe', 'sw_europe', 'australia']));
});

test('seeding a second time adds no record', async ({
  stack,
  seedSampleData,
}) => {
  await seedSampleData();
  const recorder = await signIn(stack.apiUrl, 'recorder1');
  const recordCount = (await recorder.listRecords()).length;

  await seedSampleData();

  expect(await recorder.listRecords()).toHaveLength(recordCount);
});

test('verifier1 has the verifier role', async ({stack, seedSampleData}) => {
  await seedSampleData();

  const verifier = await signIn(stack.apiUrl, 'verifier1');

  expect(verifier.user.role).toBe('verifier');
});
