import {queryDatabase} from '../dev/stack/database';
import {expect, generateIsolatedPosition, test as baseTest} from './support';
import type {Phone} from './support';
import {getReportCountBadge} from './support/community';

const NAMED_REPORT = /^Spotted ray.*loudmouth/;
const OTHER_NAMED_REPORT = /^Blonde ray.*loudmouth/;
const ANONYMOUS_REPORT = /^Thornback ray.*Anonymous/;

/** A signed-in phone whose Community tab lists two reports by one alias and an anonymous one. */
const test = baseTest.extend<{
  reportList: {phone: Phone; namedReportId: string};
}>({
  reportList: async ({createAccount, openPhone}, provide) => {
    const position = generateIsolatedPosition();
    const author = await createAccount({alias: 'loudmouth', showAlias: true});
    const {id} = await author.createRecord({
      speciesId: 'spotted-ray',
      ...position,
    });
    await author.createRecord({speciesId: 'blonde-ray', ...position});
    await (
      await createAccount()
    ).createRecord({speciesId: 'thornback-ray', ...position});
    const phone = await openPhone({account: await createAccount(), position});
    await phone.openTab('community');
    await phone.tapButton('List');
    await provide({phone, namedReportId: id});
  },
});

async function undoInProfile(phone: Phone, buttonName: string) {
  await phone.tapButton('Profile');
  await phone.tapButton('Blocked and hidden');
  await phone.tapButton(buttonName);
  await expect(phone.getText('Nothing blocked or hidden')).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapButton('Back');
}

test('a report of abuse reaches the server with its reason', async ({
  reportList: {phone, namedReportId},
  stack,
}) => {
  await phone.tapButton(NAMED_REPORT);
  await phone.tapButton('Report a problem');
  await phone.page.getByRole('radio', {name: 'Spam or made up'}).click();
  await phone.tapButton('Send to staff');

  await expect(
    phone.getText('Thank you. Staff will take a look.'),
  ).toBeVisible();
  const rows = await queryDatabase(
    stack.databaseUrl,
    'SELECT reason FROM abuse_reports WHERE record_id = $1',
    [namedReportId],
  );
  expect(rows).toEqual([{reason: 'spam'}]);
});

test('a hidden report disappears until it is shown again', async ({
  reportList: {phone},
}) => {
  await phone.tapButton(NAMED_REPORT);
  await phone.tapButton('Hide this report');

  await expect(getReportCountBadge(phone, 2)).toBeVisible();
  await expect(phone.getButton(NAMED_REPORT)).toBeHidden();
  await expect(phone.getButton(OTHER_NAMED_REPORT)).toBeVisible();

  await undoInProfile(phone, 'Show again');
  await expect(phone.getButton(NAMED_REPORT)).toBeVisible();
});

test('a blocked alias’s reports disappear until it is unblocked', async ({
  reportList: {phone},
}) => {
  await phone.tapButton(NAMED_REPORT);
  await phone.tapButton('Block this alias');
  await phone.tapButton('Block');

  await expect(getReportCountBadge(phone, 1)).toBeVisible();
  await expect(phone.getButton(OTHER_NAMED_REPORT)).toBeHidden();
  await expect(phone.getButton(ANONYMOUS_REPORT)).toBeVisible();

  await undoInProfile(phone, 'Unblock loudmouth');
  await expect(phone.getButton(OTHER_NAMED_REPORT)).toBeVisible();
});
