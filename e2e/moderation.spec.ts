import type {ApiSchemas} from '../models/api-types';
import {getSpecies} from '../models/catalog';
import {expect, generateIsolatedPosition, test as baseTest} from './support';
import type {Phone} from './support';
import {openQueue, reportAbuse} from './support/verification';

interface ReportedRecord {
  phone: Phone;
  countPublicReports(): Promise<number>;
}

const test = baseTest.extend<{
  /** Shows a verifier one of an author's two public records, which is verified and reported. */
  openReportedRecord(speciesId: string): Promise<ReportedRecord>;
}>({
  openReportedRecord: ({anonymousApi, createAccount, openPhone}, provide) =>
    provide(async speciesId => {
      const {lat, lng} = generateIsolatedPosition();
      const author = await createAccount();
      const verifier = await createAccount({role: 'verifier'});
      await author.createRecord({speciesId, lat, lng});
      const record = await author.createRecord({speciesId, lat, lng});
      await verifier.verifyRecord(record);
      await reportAbuse(await createAccount(), record, 'spam');
      const phone = await openPhone({account: verifier});
      await openQueue(phone, getSpecies(speciesId).commonName);
      await expect(
        phone.getText('Reported by 1 person. Spam or made up'),
      ).toBeVisible();

      const path = `/community/reports?lat=${lat}&lng=${lng}&radiusKm=10`;
      const fetchPage = () =>
        anonymousApi.requestJson<{reports: ApiSchemas['CommunityReport'][]}>(
          'GET',
          path,
        );
      return {
        phone,
        countPublicReports: async () => (await fetchPage()).reports.length,
      };
    }),
});

async function reverseRestriction(phone: Phone) {
  await phone.tapButton('Removed and suspended');
  await phone.tapButton('Restore');
  await expect(phone.getText('Nothing removed')).toBeVisible();
}

test('dismissing a report keeps the record public and shows the older submitted one', async ({
  openReportedRecord,
}) => {
  const {phone, countPublicReports} = await openReportedRecord('speckled-ray');

  await phone.tapButton('Keep public');

  await expect(phone.getButton('Verify')).toBeEnabled();
  await expect(phone.getText('Up next')).toBeHidden();
  expect(await countPublicReports()).toBe(2);
});

test('a removed record is out of public view until it is restored', async ({
  openReportedRecord,
}) => {
  const {phone, countPublicReports} = await openReportedRecord('rough-ray');

  await phone.tapButton('Remove from public');
  await phone.tapButton('Remove record');

  await expect.poll(countPublicReports).toBe(1);
  await reverseRestriction(phone);
  expect(await countPublicReports()).toBe(2);
});

test('a suspended author’s records are out of public view until the suspension is reversed', async ({
  openReportedRecord,
}) => {
  const {phone, countPublicReports} = await openReportedRecord('starry-skate');

  await phone.tapButton('Suspend');
  await phone.tapButton('Suspend recorder');

  await expect.poll(countPublicReports).toBe(0);
  await reverseRestriction(phone);
  expect(await countPublicReports()).toBe(2);
});
