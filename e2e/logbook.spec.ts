import {expect, generateIsolatedPosition, generatePhoto, test} from './support';
import {
  createSurvey,
  editNotes,
  getLogbookRow,
  openLogbookEntry,
} from './support/logbook';

test('acceptance check 10: a deleted record disappears from the logbook and the community map', async ({
  createAccount,
  openPhone,
}) => {
  const position = generateIsolatedPosition();
  const account = await createAccount();
  await account.createRecord({speciesId: 'spotted-ray', ...position});
  const phone = await openPhone({account, position});
  const communityPin = phone.getButton('Egg cases: 1 report');
  await phone.openTab('community');
  await expect(communityPin).toBeVisible();

  await openLogbookEntry(phone, 'Spotted ray');
  await phone.tapButton('Delete');
  await phone.tapButton('Delete record');

  await expect(phone.getText('No finds yet')).toBeVisible();
  await expect.poll(() => account.listRecords()).toEqual([]);
  await phone.openTab('community');
  await expect(phone.getText(/^No reports within/)).toBeVisible();
  await expect(communityPin).toBeHidden();
});

test('a second phone gets the whole logbook, with its photos', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await account.createRecord({
    speciesId: 'nursehound',
    observedAt: new Date(Date.now() - 86_400_000).toISOString(),
    photos: [await generatePhoto({widthPx: 1200})],
  });
  // More than one page of the change feed. Records would fill the shared verification queue.
  for (let index = 0; index < 210; index += 1) {
    await createSurvey(account);
  }
  const phone = await openPhone({account});

  await phone.openTab('logbook');
  await expect(phone.getText('211')).toBeVisible();
  await phone.tapButton('Sort by');
  await phone.page.getByRole('radio', {name: 'Oldest first'}).click();
  await getLogbookRow(phone, 'Nursehound').click();

  await expect(
    phone.getButton('Open photo 1 of 1').locator('img').last(),
  ).toHaveJSProperty('naturalWidth', 1200);
});

test("an edit reaches the server and the user's other phone", async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await account.createRecord({speciesId: 'spotted-ray'});
  const phone = await openPhone({account});
  const otherPhone = await openPhone({account});
  await openLogbookEntry(otherPhone, 'Spotted ray');

  await openLogbookEntry(phone, 'Spotted ray');
  await editNotes(phone, 'Under the wrack');

  await expect(otherPhone.getText('Under the wrack')).toBeVisible();
  expect(await account.listRecords()).toMatchObject([
    {notes: 'Under the wrack', version: 2},
  ]);
});

test('"Send mine" merges an offline edit with a change from another phone', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const record = await account.createRecord({speciesId: 'spotted-ray'});
  const phone = await openPhone({account});
  await openLogbookEntry(phone, 'Spotted ray');
  await phone.goOffline();
  await editNotes(phone, 'Under the wrack');
  await account.requestJson('PUT', `/records/${record.id}`, {
    ...record,
    count: 7,
    mutationId: crypto.randomUUID(),
  });

  await phone.goOnline();
  await phone.tapButton('Send mine');

  await expect(phone.getText('Submitted')).toBeVisible();
  expect(await account.listRecords()).toMatchObject([
    {count: 7, notes: 'Under the wrack'},
  ]);
});

test('the viewer opens on the photo that was swiped to', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const photo = await generatePhoto({widthPx: 400});
  await account.createRecord({
    speciesId: 'spotted-ray',
    photos: [photo, photo],
  });
  const phone = await openPhone({account});
  await openLogbookEntry(phone, 'Spotted ray');

  await phone.getButton('Open photo 1 of 2').hover();
  await phone.page.mouse.wheel(390, 0);
  await expect(phone.getText('2 of 2')).toBeVisible();
  await phone.tapButton('Open photo 2 of 2');

  await expect(phone.page.getByRole('dialog')).toContainText('2 of 2');
});

test('search works after a cold start without a signal', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await account.createRecord({
    speciesId: 'spotted-ray',
    notes: 'Below the café',
  });
  await account.createRecord({speciesId: 'nursehound'});
  const phone = await openPhone({account});
  await phone.openTab('logbook');
  await expect(getLogbookRow(phone, 'Nursehound')).toBeVisible();
  await phone.goOffline();
  await phone.restartApp();

  await phone.openTab('logbook');
  await phone.page.getByRole('searchbox').pressSequentially('CAFE');

  await expect(getLogbookRow(phone, 'Nursehound')).toBeHidden();
  await expect(getLogbookRow(phone, 'Spotted ray')).toBeVisible();
});

test("a pin on the map of the user's finds leads to its record", async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await account.createRecord({speciesId: 'spotted-ray'});
  const phone = await openPhone({account});
  await phone.openTab('logbook');

  await phone.tapButton('Map of your finds');
  await phone.tapButton('1 find');
  await getLogbookRow(phone, 'Spotted ray').click();

  await expect(phone.getText('50.3478, −5.1562')).toBeVisible();
});

test('a logbook of 10,000 records mounts only the rows near the viewport', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const record = await account.createRecord({speciesId: 'spotted-ray'});
  const [changePage] = await account.fetchChangePages();
  const records = Array.from({length: 9_999}, () => ({
    ...record,
    id: crypto.randomUUID(),
  }));
  const phone = await openPhone({shouldStayOnSignIn: true});
  await phone.page.route(
    '**/api/records?*',
    route =>
      route.fulfill({json: {...changePage, records: [record, ...records]}}),
    {times: 1},
  );
  await phone.signIn(account.login);

  await phone.openTab('logbook');

  await expect(phone.getText('10,000')).toBeVisible({timeout: 60_000});
  await expect(getLogbookRow(phone, 'Spotted ray').first()).toBeVisible();
  expect(await getLogbookRow(phone, 'Spotted ray').count()).toBeLessThan(40);
});
