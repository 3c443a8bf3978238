import {expect, test} from './support';
import type {Phone} from './support/phone';
import {openRecordForm} from './support/record-form';

async function submitSighting(phone: Phone) {
  const form = await openRecordForm(phone, 'sighting');
  await form.mapButton.waitFor();
  await form.submit();
}

test('acceptance check 6: a first record reveals a card and the collection shows 1 of 50', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone({account: await createAccount()});

  await submitSighting(phone);
  await expect(phone.getText('New card unlocked')).toBeVisible();
  await expect(phone.getText('Smallspotted catshark')).toBeVisible();
  await phone.tapButton('Go to logbook');
  await phone.openTab('cards');

  await expect(phone.getText('1 of 50 unlocked')).toBeVisible();
});

test('the cards of a queued record are revealed in turn after reconnection', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await account.createRecord({speciesId: null});
  const phone = await openPhone({account});
  await phone.goOffline();
  await submitSighting(phone);
  await phone.tapButton('Go to logbook');

  await phone.goOnline();

  await expect(phone.getText('Common thresher')).toBeVisible();
  await phone.tapButton('Next card');
  await expect(phone.getText('Blue shark')).toBeVisible();
  await phone.tapButton('Done');
  await expect(phone.getText('New card unlocked')).toBeHidden();
});

test('the collection and its progress are available after an offline restart', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await account.createRecord({projectId: 'eggcase'});
  const phone = await openPhone({account});
  await phone.openTab('cards');
  await phone.getText('1 of 50 unlocked').waitFor();

  await phone.goOffline();
  await phone.restartApp();
  await phone.openTab('cards');

  await expect(phone.getText('1 of 50 unlocked')).toBeVisible();
  await phone.tapButton('Card 7, Nursehound, locked');
  await expect(phone.getText('1 of 3')).toBeVisible();
});
