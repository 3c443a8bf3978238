import {captureScreen, test} from '../support';
import {openRecordForm} from '../support/record-form';

test('empty collection', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.openTab('cards');
  await captureScreen(phone, 'cards-signed-out');
});

test('collection and details', async ({createAccount, openPhone}) => {
  const account = await createAccount({alias: 'rockpooler'});
  await account.createRecord({speciesId: 'thornback-ray'});
  await account.createRecord({
    projectId: 'basking',
    speciesId: 'basking-shark',
  });
  await account.createRecord({projectId: 'sighting', speciesId: 'blue-shark'});
  const phone = await openPhone({account});
  const {t} = phone;
  const unlockedCard = phone.getButton(
    t('cards.unlockedCard', {number: 2, name: t('speciesNames.basking-shark')}),
  );
  await phone.openTab('cards');
  await unlockedCard.waitFor();
  await captureScreen(phone, 'cards-collection');
  await unlockedCard.click();
  await captureScreen(phone, 'cards-detail');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(
    t('cards.lockedCard', {number: 7, name: t('speciesNames.nursehound')}),
  );
  await captureScreen(phone, 'cards-locked');
});

test('reveal after reconnection', async ({createAccount, openPhone}) => {
  const account = await createAccount();
  await account.createRecord({speciesId: 'thornback-ray'});
  const phone = await openPhone({account, reducedMotion: 'no-preference'});
  await phone.goOffline();
  const form = await openRecordForm(phone, 'eggcase');
  await form.mapButton.waitFor();
  await form.submitAndOpenLogbook();
  await phone.goOnline();
  await phone.tapButton(phone.t('cards.reveal.next'));
  await captureScreen(phone, 'cards-reveal');
});
