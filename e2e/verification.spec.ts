import type {Account} from '../dev/account';
import {
  expect,
  generateIsolatedPosition,
  generatePhoto,
  test as baseTest,
} from './support';
import {getLogbookRow} from './support/logbook';
import {editCount, openQueue} from './support/verification';

const test = baseTest.extend<{recorder: Account; verifier: Account}>({
  recorder: async ({createAccount}, provide) => provide(await createAccount()),
  verifier: async ({createAccount}, provide) =>
    provide(await createAccount({role: 'verifier'})),
});

function createSighting(
  recorder: Account,
  speciesId: string,
  photos: Uint8Array[] = [],
) {
  return recorder.createRecord({
    projectId: 'sighting',
    speciesId,
    photos,
    ...generateIsolatedPosition(),
  });
}

async function createTwoPagesOfRecords(recorder: Account, speciesId: string) {
  const position = generateIsolatedPosition();
  for (let count = 1; count <= 30; count += 1) {
    await recorder.createRecord({speciesId, count, ...position});
  }
}

async function listStates(recorder: Account) {
  return (await recorder.listRecords()).map(({state}) => state).sort();
}

test('acceptance check 9: a rejection shows its reason in the logbook, and the card stays unlocked', async ({
  openPhone,
  recorder,
  verifier,
  waitForMail,
}) => {
  const reason = 'This is a sunfish, not a shark.';
  await createSighting(recorder, 'silky-shark', [
    await generatePhoto({subject: 'animal'}),
  ]);
  const recorderPhone = await openPhone({account: recorder});
  await recorderPhone.openTab('logbook');
  const row = getLogbookRow(recorderPhone, 'Silky shark');
  await expect(row).toContainText('Submitted');
  const phone = await openPhone({account: verifier});
  await openQueue(phone, 'Silky shark');

  await phone.tapButton('Reject');
  await phone.getField('Or write your own').fill(reason);
  await phone.tapButton('Reject with this reason');

  await expect(phone.getText('All caught up')).toBeVisible();
  await expect(row).toContainText('Rejected');
  await expect(row).toContainText(`Reason: ${reason}`);
  await recorderPhone.restartApp();
  await expect(recorderPhone.getText('1 of 50 cards')).toBeVisible();
  const messages = await waitForMail(recorder.user.contactEmail!);
  expect(messages).toHaveLength(1);
  expect(messages[0]?.text).toContain(`Reason: ${reason}`);
});

test('a common reason reaches the recorder in their language', async ({
  createAccount,
  openPhone,
  verifier,
  waitForMail,
}) => {
  const recorder = await createAccount({language: 'de'});
  await createSighting(recorder, 'dusky-shark');
  const phone = await openPhone({account: verifier});
  await openQueue(phone, 'Dusky shark');

  await phone.tapButton('Reject');
  await phone.tapButton('The position looks wrong.');

  const expectedReason = 'Die Position scheint nicht zu stimmen.';
  const [message] = await waitForMail(recorder.user.contactEmail!);
  expect(message?.text).toContain(expectedReason);
  const recorderPhone = await openPhone({account: recorder, locale: 'de-DE'});
  await recorderPhone.openTab('logbook');
  await expect(getLogbookRow(recorderPhone, expectedReason)).toBeVisible();
});

test('a species change keeps the record on screen for verification, and is mailed', async ({
  openPhone,
  recorder,
  verifier,
  waitForMail,
}) => {
  await createSighting(recorder, 'sandbar-shark');
  const phone = await openPhone({account: verifier});
  await openQueue(phone, 'Sandbar shark');

  await phone.tapButton('Change species');
  await phone.page.getByRole('searchbox').fill('bronze');
  await phone.tapButton(/^Bronze whaler/);
  await expect(
    phone.getText('Species changed from Sandbar shark to Bronze whaler'),
  ).toBeVisible();
  await phone.tapButton('Verify');

  await expect(phone.getText('All caught up')).toBeVisible();
  expect(await recorder.listRecords()).toMatchObject([
    {
      state: 'verified',
      speciesId: 'bronze-whaler',
      originalSpeciesId: 'sandbar-shark',
    },
  ]);
  const [message] = await waitForMail(recorder.user.contactEmail!);
  expect(message?.text).toContain('Changed to: Bronze whaler');
});

test('a double tap verifies one record', async ({
  openPhone,
  recorder,
  verifier,
}) => {
  await createSighting(recorder, 'lemon-shark');
  await createSighting(recorder, 'lemon-shark');
  const phone = await openPhone({account: verifier});
  await openQueue(phone, 'Lemon shark');

  await phone.getButton('Verify').dblclick({delay: 60});

  await expect(phone.getText('Verified: Lemon shark')).toBeVisible();
  await expect(phone.getButton('Verify')).toBeEnabled();
  expect(await listStates(recorder)).toEqual(['submitted', 'verified']);
});

test('the next record’s photos load before it is shown', async ({
  openPhone,
  recorder,
  verifier,
}) => {
  await createSighting(recorder, 'bull-shark');
  const {photoIds} = await createSighting(recorder, 'bull-shark', [
    await generatePhoto({subject: 'animal'}),
  ]);
  const phone = await openPhone({account: verifier});
  const download = phone.page.waitForResponse(response =>
    response.url().endsWith(`${photoIds[0]}?size=full`),
  );

  await openQueue(phone, 'Bull shark');

  expect((await download).status()).toBe(200);
});

test('of two verifiers deciding at once, the second is told the outcome', async ({
  createAccount,
  openPhone,
  recorder,
  verifier,
}) => {
  const record = await createSighting(recorder, 'galapagos-shark');
  const otherVerifier = await createAccount({role: 'verifier'});
  const phone = await openPhone({account: verifier});
  await openQueue(phone, 'Galapagos shark');
  await phone.page.route('**/api/verification/*/verify', async route => {
    await otherVerifier.rejectRecord(record, 'A dolphin');
    await route.continue();
  });

  await phone.tapButton('Verify');

  await expect(
    phone.getText(/has been rejected in the meantime/),
  ).toBeVisible();
  expect(await listStates(recorder)).toEqual(['rejected']);
  await phone.tapButton('Next record');
  await expect(phone.getText('All caught up')).toBeVisible();
});

test('an edit during review must be seen before the decision', async ({
  openPhone,
  recorder,
  verifier,
}) => {
  const record = await createSighting(recorder, 'gummy-shark');
  const phone = await openPhone({account: verifier});
  await openQueue(phone, 'Gummy shark');

  await editCount(recorder, record, 437);

  await expect(phone.getText(/changed while you were looking/)).toBeVisible();
  await expect(phone.getButton('Verify')).toBeHidden();
  await phone.tapButton('Show the latest version');
  await expect(phone.getText('437')).toBeVisible();
  await phone.tapButton('Verify');
  await expect.poll(() => listStates(recorder)).toEqual(['verified']);
});

test('the grid verifies the ticked records, except one edited meanwhile', async ({
  openPhone,
  recorder,
  verifier,
}) => {
  const editedRecord = await createSighting(recorder, 'leopard-shark');
  for (let index = 0; index < 3; index += 1) {
    await createSighting(recorder, 'leopard-shark');
  }
  const phone = await openPhone({account: verifier});
  await openQueue(phone, 'Leopard shark');
  await phone.page.route('**/api/verification/verify', async route => {
    await editCount(recorder, editedRecord, 2);
    await route.continue();
  });

  await phone.tapButton('Verify several');
  for (const index of [0, 1, 2]) {
    await phone.page.getByRole('checkbox').nth(index).click();
  }
  await phone.tapButton('Verify 3 records');

  await expect(phone.getText(/^1 record was left out/)).toBeVisible();
  await expect(phone.page.getByRole('checkbox')).toHaveCount(2);
  expect(await listStates(recorder)).toEqual([
    'submitted',
    'submitted',
    'verified',
    'verified',
  ]);
});

test('“Tick all seen” selects only records that have been on screen', async ({
  openPhone,
  recorder,
  verifier,
}) => {
  await createTwoPagesOfRecords(recorder, 'sandy-ray');
  const phone = await openPhone({account: verifier});
  await openQueue(phone, 'Sandy ray');
  await phone.tapButton('Verify several');

  await expect(async () => {
    await phone.tapButton('Tick all seen');
    await expect(phone.getButton('Clear')).toBeVisible({timeout: 2000});
  }).toPass();

  await expect(phone.getButton(/^Verify [2-6] records$/)).toBeVisible();
});

test('the grid loads further pages as it scrolls', async ({
  openPhone,
  recorder,
  verifier,
}) => {
  await createTwoPagesOfRecords(recorder, 'shagreen-ray');
  const phone = await openPhone({account: verifier});
  await openQueue(phone, 'Shagreen ray');
  await phone.tapButton('Verify several');
  await phone.page.getByRole('checkbox').first().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 1500);
    await expect(phone.getText('×30')).toBeVisible({timeout: 500});
  }).toPass();
});

test('undo returns a record to the queue', async ({
  openPhone,
  recorder,
  verifier,
}) => {
  await createSighting(recorder, 'nurse-shark');
  const phone = await openPhone({account: verifier});
  await openQueue(phone, 'Nurse shark');
  await phone.tapButton('Verify');
  await expect(phone.getText('All caught up')).toBeVisible();

  await phone.tapButton('Recently decided');
  await phone.tapButton('Undo');

  await expect(phone.getText('No decisions yet')).toBeVisible();
  expect(await listStates(recorder)).toEqual(['submitted']);
  await phone.tapButton('Back');
  await expect(phone.getButton('Verify')).toBeEnabled();
});
