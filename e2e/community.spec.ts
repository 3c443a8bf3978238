import {expect, generateIsolatedPosition, moveNorth, test} from './support';
import {getReportCountBadge} from './support/community';

const EGG_CASE_PIN = 'Egg cases: 1 report';

test('acceptance check 8: users 5 km apart see each other’s reports at rounded positions', async ({
  createAccount,
  openPhone,
}) => {
  const southPosition = generateIsolatedPosition();
  const users = [
    {
      account: await createAccount({alias: 'tidewatcher', showAlias: true}),
      position: southPosition,
      publicName: 'tidewatcher',
    },
    {
      account: await createAccount({alias: 'hermit', showAlias: false}),
      position: moveNorth(southPosition, 5),
      publicName: 'Anonymous',
    },
  ] as const;
  for (const {account, position} of users) {
    await account.createRecord({speciesId: 'spotted-ray', ...position});
  }

  for (const [viewer, author] of [users, [users[1], users[0]]] as const) {
    const phone = await openPhone({
      account: viewer.account,
      position: viewer.position,
    });
    await phone.openTab('community');
    const [response] = await Promise.all([
      phone.page.waitForResponse(/\/community\?.*radiusKm=10/),
      phone.page.getByRole('radio', {name: '10 km'}).click(),
    ]);
    const pins = phone.getButton(EGG_CASE_PIN);
    await expect(pins).toHaveCount(2);
    const pinOffsets = await pins.evaluateAll(elements =>
      elements.map(element => element.getBoundingClientRect().y),
    );
    const selectOffset =
      author.position.lat > viewer.position.lat ? Math.min : Math.max;
    await pins.nth(pinOffsets.indexOf(selectOffset(...pinOffsets))).click();

    await expect(phone.getText(author.publicName)).toBeVisible();
    await expect(phone.getText('Spotted ray')).toBeVisible();
    await expect(phone.getText(/about 5\skm away/)).toBeVisible();
    expect((await response.json()).pins).toContainEqual({
      lat: Number(author.position.lat.toFixed(2)),
      lng: Number(author.position.lng.toFixed(2)),
      projectId: 'eggcase',
      reportCount: 1,
    });
  }
});

test('a signed-out map follows new and deleted records by itself', async ({
  createAccount,
  openPhone,
}) => {
  const position = generateIsolatedPosition();
  const author = await createAccount();
  const phone = await openPhone({position});
  await phone.openTab('community');
  await expect(getReportCountBadge(phone, 0)).toBeVisible();

  const record = await author.createRecord(moveNorth(position, 8));
  await expect(phone.getButton(EGG_CASE_PIN)).toBeVisible({timeout: 30_000});

  await author.requestJson('DELETE', `/records/${record.id}`);
  await expect(getReportCountBadge(phone, 0)).toBeVisible({timeout: 30_000});
});

test('the logbook shows a record from another device by itself', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone({account});
  await phone.openTab('logbook');
  await expect(phone.getText('No finds yet')).toBeVisible();

  await account.createRecord({speciesId: 'blonde-ray'});

  await expect(phone.getText('Blonde ray')).toBeVisible();
});

test('the map catches up on a record that arrived while the phone was offline', async ({
  createAccount,
  openPhone,
}) => {
  const position = generateIsolatedPosition();
  const phone = await openPhone({position});
  await phone.openTab('community');
  await expect(getReportCountBadge(phone, 0)).toBeVisible();

  await phone.goOffline();
  await (await createAccount()).createRecord(moveNorth(position, 8));
  await phone.goOnline();

  await expect(phone.getButton(EGG_CASE_PIN)).toBeVisible();
});

test('a cluster opens into its pins', async ({createAccount, openPhone}) => {
  const position = generateIsolatedPosition();
  const author = await createAccount();
  await author.createRecord(moveNorth(position, 8));
  await author.createRecord(moveNorth(position, 10));
  const phone = await openPhone({position});
  await phone.openTab('community');

  await phone.tapButton('Zoom in on 2 reports');

  await expect(phone.getButton(EGG_CASE_PIN)).toHaveCount(2);
});

test('an angling catch shows no species or alias', async ({
  createAccount,
  openPhone,
}) => {
  const position = generateIsolatedPosition();
  const angler = await createAccount({alias: 'topefisher', showAlias: true});
  await angler.createRecord({
    projectId: 'angling',
    speciesId: 'tope',
    ...position,
  });
  const phone = await openPhone({position});
  await phone.openTab('community');

  await phone.tapButton(/1 report in this square/);

  await expect(phone.getText('In this square')).toBeVisible();
  await expect(phone.page.getByText(/tope/i)).toHaveCount(0);
});

test('the list pages through every report and follows the species filter', async ({
  createAccount,
  openPhone,
}) => {
  const position = generateIsolatedPosition();
  const author = await createAccount();
  await author.createRecord({speciesId: 'undulate-ray', ...position});
  await Promise.all(
    Array.from({length: 55}, () => author.createRecord(position)),
  );
  const phone = await openPhone({position, hasMapsKey: false});
  await phone.openTab('community');
  await phone.getText('Unidentified egg case').first().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 5000);
    await expect(phone.getText('Undulate ray')).toBeVisible({timeout: 1000});
  }).toPass();

  await phone.tapButton('All species');
  await phone.page.getByRole('searchbox').fill('undulate');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', {name: /^Undulate ray/})
    .click();
  await expect(getReportCountBadge(phone, 1)).toBeVisible();
  await expect(phone.getButton(/^Undulate ray.*Anonymous/)).toBeInViewport();
});
