import type {Account} from '../dev/account';
import {POSITIONS, expect, test} from './support';
import {openFoundNothingForm, openRecordForm} from './support/record-form';

async function listSurveys(account: Account) {
  return (await account.fetchChangePages()).flatMap(page => page.surveys);
}

test('two species from one search share its time, position and survey', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account});
  const form = await openRecordForm(phone, 'eggcase');
  await form.chooseSpecies('thornback-ray');
  await form.submit();
  await expect(phone.getText('Record submitted')).toBeVisible();

  await phone.updateSettings({position: POSITIONS.algarve});
  await phone.tapButton('Add another species from this search');
  await form.chooseSpecies('spotted-ray');
  await form.submit();
  await phone.tapButton('Add how long you searched');
  await form.chooseSegment('How long you searched', '45');
  await phone.tapButton('One more: People searching');
  await form.submit();

  await expect
    .poll(() => listSurveys(account))
    .toMatchObject([
      {durationMinutes: 45, searcherCount: 2, foundNothing: false},
    ]);
  const [survey] = await listSurveys(account);
  const sharedFields = {
    ...POSITIONS.cornwall,
    surveyId: survey?.id,
    observedAt: survey?.observedAt,
  };
  expect(await account.listRecords()).toMatchObject([
    {...sharedFields, speciesId: 'thornback-ray'},
    {...sharedFields, speciesId: 'spotted-ray'},
  ]);
});

test('a search that found nothing is queued offline and arrives without records', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account});
  await phone.goOffline();
  const form = await openFoundNothingForm(phone);
  await phone.getField('How long you searched').fill('20');
  await form.submit();
  await expect(phone.getText('Saved and queued')).toBeVisible();

  await phone.goOnline();

  await expect(phone.getText('Search submitted')).toBeVisible();
  expect(await listSurveys(account)).toMatchObject([
    {
      ...POSITIONS.cornwall,
      durationMinutes: 20,
      searcherCount: 1,
      foundNothing: true,
    },
  ]);
  expect(await account.listRecords()).toEqual([]);
});
