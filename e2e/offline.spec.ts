import {expect, test} from './support';
import {RecordFormPage, openRecordForm} from './support/record-form';

test('acceptance check 5: a sighting with 2 photos is queued offline and submitted after reconnecting', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account});
  await phone.goOffline();
  const form = await openRecordForm(phone, 'sighting');
  await form.takePhotos(2);
  await form.submitAndOpenLogbook();
  await expect(phone.getText('Queued')).toBeVisible();
  expect(await account.listRecords()).toEqual([]);

  await phone.goOnline();

  await expect(phone.getText('New card unlocked')).toBeVisible({
    timeout: 60_000,
  });
  await phone.tapButton('Done');
  await expect(phone.getText('Submitted')).toBeVisible();
  expect(await account.listRecords()).toMatchObject([
    {projectId: 'sighting', photoIds: [expect.any(String), expect.any(String)]},
  ]);
});

test('acceptance check 7: a record sent again after a lost response exists once', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account});
  const postedIds: string[] = [];
  await phone.page.route('**/api/records', async route => {
    const response = await route.fetch();
    postedIds.push(route.request().postDataJSON().id);
    await (postedIds.length === 1 ? route.abort() : route.fulfill({response}));
  });
  const form = await openRecordForm(phone, 'eggcase');
  await form.submit();
  await expect.poll(() => postedIds).not.toEqual([]);

  await phone.goOffline();
  await phone.goOnline();

  await expect(phone.getText('Record submitted')).toBeVisible();
  await expect(phone.getText('You now have 1 of 50.')).toBeVisible();
  const recordIds = (await account.listRecords()).map(({id}) => id);
  expect(recordIds).toHaveLength(1);
  expect(postedIds).toEqual([...recordIds, ...recordIds]);
});

test('an unfinished form and its photo survive a restart without signal', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account});
  await phone.goOffline();
  const form = await openRecordForm(phone, 'eggcase');
  await form.enterCount(7);
  await form.takePhotos(1);

  await phone.restartApp();
  await phone.tapButton('Continue');
  await form.submitAndOpenLogbook();
  await phone.restartApp();
  await phone.goOnline();

  await expect
    .poll(() => account.listRecords())
    .toMatchObject([{count: 7, photoIds: [expect.any(String)]}]);
});

test('a find recorded before signing in is submitted afterwards', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone({isConnected: false});
  const form = new RecordFormPage(phone);
  await phone.tapButton('Record a find');
  await phone.tapButton('Save a draft, sign in later');
  await phone.tapButton(/^Sightings/);
  await form.enterCount(4);
  await form.submit();
  await expect(phone.getText('Saved on your phone')).toBeVisible();

  await phone.goOnline();
  await phone.tapButton('Sign in');
  await phone.signIn(account.login);
  await form.submit();

  await expect(phone.getText('Record submitted')).toBeVisible();
  expect(await account.listRecords()).toMatchObject([
    {projectId: 'sighting', count: 4},
  ]);
});
