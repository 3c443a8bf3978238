import {readdir} from 'node:fs/promises';

import type {Account} from '../dev/account';
import {queryDatabase} from '../dev/stack/database';
import type {StackInfo} from '../dev/stack/stack-info';
import {expect, generateIsolatedPosition, generatePhoto, test} from './support';
import type {Phone} from './support';
import {editNotes, getLogbookRow, openLogbookEntry} from './support/logbook';
import {openRecordForm} from './support/record-form';

async function createPublicRecord(stack: StackInfo, account: Account) {
  const {lat, lng} = generateIsolatedPosition();
  const {photoIds} = await account.createRecord({
    lat,
    lng,
    photos: [await generatePhoto()],
  });
  const [photo] = await queryDatabase<{storage_key: string}>(
    stack.databaseUrl,
    'SELECT storage_key FROM photos WHERE id = $1',
    photoIds,
  );
  return {
    reportsPath: `/community/reports?lat=${lat}&lng=${lng}&radiusKm=10`,
    photoPath: `/photos/${photoIds[0]}?size=full`,
    async listPhotoFiles() {
      const paths = await readdir(stack.storageDirectory, {recursive: true});
      return paths.filter(path => path.includes(photo!.storage_key));
    },
  };
}

async function deleteAccount(phone: Phone, choice: string) {
  await phone.tapButton('Profile');
  await phone.tapButton('Delete account');
  await phone.page.getByRole('radio', {name: choice}).click();
  await phone.tapButton('Delete my account');
  await phone.tapButton('Delete for good');
  await expect(phone.getText('Your account has been deleted')).toBeVisible();
}

async function switchAccount(
  phone: Phone,
  confirmLabel: string,
  account: Account,
) {
  await phone.tapButton('Profile');
  await phone.tapButton('Sign out');
  await phone.tapButton(confirmLabel);
  await phone.openTab('logbook');
  await phone.goOnline();
  await phone.tapButton('Sign in');
  await phone.signIn(account.login);
  await phone.openTab('logbook');
}

test('acceptance check 12: after "delete my records", the API returns neither records nor photos', async ({
  anonymousApi,
  createAccount,
  openPhone,
  stack,
}) => {
  const account = await createAccount();
  const {reportsPath, photoPath, listPhotoFiles} = await createPublicRecord(
    stack,
    account,
  );
  expect((await anonymousApi.sendRequest('GET', photoPath)).status).toBe(200);
  expect(await listPhotoFiles()).toHaveLength(2);

  await deleteAccount(await openPhone({account}), 'Delete my records');

  expect(await anonymousApi.requestJson('GET', reportsPath)).toMatchObject({
    reports: [],
  });
  expect((await anonymousApi.sendRequest('GET', photoPath)).status).toBe(404);
  await expect.poll(listPhotoFiles).toEqual([]);
  expect((await account.sendRequest('GET', '/records?mine=1')).status).toBe(
    401,
  );
  const refreshResponse = await anonymousApi.sendRequest(
    'POST',
    '/auth/refresh',
    {
      refreshToken: account.session.refreshToken,
    },
  );
  expect(refreshResponse.status).toBe(401);
  expect(await refreshResponse.json()).toMatchObject({code: 'account_deleted'});
});

test('records kept for science lose their alias and photos', async ({
  anonymousApi,
  createAccount,
  openPhone,
  stack,
}) => {
  const account = await createAccount({showAlias: true});
  const {reportsPath, listPhotoFiles} = await createPublicRecord(
    stack,
    account,
  );

  await deleteAccount(await openPhone({account}), 'Keep them for science');

  expect(await anonymousApi.requestJson('GET', reportsPath)).toMatchObject({
    reports: [{alias: null, photoId: null}],
  });
  await expect.poll(listPhotoFiles).toEqual([]);
});

test('a phone that was offline erases its logbook after the account was deleted', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await account.createRecord({speciesId: 'spotted-ray'});
  const phone = await openPhone({account});
  await phone.openTab('logbook');
  await expect(getLogbookRow(phone, 'Spotted ray')).toBeVisible();
  await phone.goOffline();

  await account.requestJson('DELETE', '/me');
  await phone.goOnline();

  await expect(phone.getButton('Sign in')).toBeVisible();
  await expect(getLogbookRow(phone, 'Spotted ray')).toBeHidden();
});

test('a second person on the same phone sees nothing of the first, whose unsent edit is kept', async ({
  createAccount,
  openPhone,
}) => {
  const firstAccount = await createAccount();
  const secondAccount = await createAccount();
  await firstAccount.createRecord({speciesId: 'spotted-ray'});
  const phone = await openPhone({account: firstAccount});
  await openLogbookEntry(phone, 'Spotted ray');
  await phone.goOffline();
  await editNotes(phone, 'Unsent edit');
  await phone.tapButton('Back');

  await switchAccount(phone, 'Sign out anyway', secondAccount);

  await expect(phone.getText('No finds yet')).toBeVisible();
  await phone.tapButton('Profile');
  await expect(phone.getText(secondAccount.user.id)).toBeVisible();
  await expect(phone.page.getByLabel('Cards: 0')).toBeVisible();
  expect(await firstAccount.listRecords()).toMatchObject([{notes: ''}]);

  await phone.tapButton('Back');
  await switchAccount(phone, 'Sign out now', firstAccount);

  await expect(getLogbookRow(phone, 'Spotted ray')).toContainText('Submitted');
  expect(await firstAccount.listRecords()).toMatchObject([
    {notes: 'Unsent edit'},
  ]);
});

test('a form that is completed after its session expired is submitted in full', async ({
  createAccount,
  openPhone,
  stack,
}) => {
  const {login, user} = await createAccount();
  const phone = await openPhone({account: {login}});
  await phone.goOffline();
  const form = await openRecordForm(phone, 'sighting');
  await form.enterCount(2);
  await queryDatabase(
    stack.databaseUrl,
    'UPDATE sessions SET expires_at = now() WHERE user_id = $1',
    [user.id],
  );
  await phone.goOnline();
  await phone.getText(/^You’re not signed in/).waitFor();
  await form.takePhotos(1);
  await form.submit();

  await phone.tapButton('Sign in');
  await phone.signIn(login);
  await form.submit();

  await expect(phone.getText('Record submitted')).toBeVisible();
  const account = await createAccount({login});
  expect(await account.listRecords()).toMatchObject([
    {count: 2, photoIds: [expect.any(String)]},
  ]);
});
