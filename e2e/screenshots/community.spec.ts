import {
  captureScreen,
  generatePhoto,
  moveNorth,
  POSITIONS,
  test,
} from '../support';
import type {Phone} from '../support';
import {selectRadius} from '../support/community';

/** Far from the sample data, which other screenshots share. */
const PEMBROKESHIRE = {lat: 51.78, lng: -5.1};

function tapMarker(
  phone: Phone,
  kind: 'pin' | 'gridCell',
  projectId: 'eggcase' | 'angling' | 'basking',
  count: number,
) {
  const project = phone.t(`projects.${projectId}.name`);
  // At large text sizes, the map's controls can cover a marker.
  return phone
    .getButton(phone.t(`community.markers.${kind}`, {project, count}))
    .dispatchEvent('click');
}

test('map, list and filters', async ({openPhone, seedSampleData}) => {
  await seedSampleData();
  const phone = await openPhone({account: {login: 'recorder1'}});
  const {t} = phone;
  await phone.getText(t('community.nearby.seeMap')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'community-home-fallback');
  await phone.openTab('community');
  await selectRadius(phone, 50);
  await phone.tapButton(t('community.list'));
  await captureScreen(phone, 'community-list');
  await phone.tapButton(t('community.allProjects'));
  await captureScreen(phone, 'community-project-filter');
  await phone.page
    .getByRole('radio', {name: t('projects.angling.name')})
    .click();
  await captureScreen(phone, 'community-list-counts');
});

test('pin cards and moderation', async ({createAccount, openPhone}) => {
  const author = await createAccount({alias: 'tidewatcher', showAlias: true});
  for (const speciesId of [
    'spotted-ray',
    'nursehound',
    'smallspotted-catshark',
  ]) {
    const photos = [await generatePhoto({speciesId})];
    await author.createRecord({
      speciesId,
      photos,
      ...moveNorth(PEMBROKESHIRE, 9),
    });
  }
  await author.createRecord({projectId: 'angling', lat: 51.7, lng: -5.3});
  const hiddenRecord = await author.createRecord({
    projectId: 'sighting',
    ...PEMBROKESHIRE,
  });
  await author.createRecord({
    projectId: 'basking',
    speciesId: 'basking-shark',
    lat: 51.84,
    lng: -5.33,
  });
  const account = await createAccount({alias: 'rockpooler'});
  await account.requestJson('PUT', `/me/hidden-reports/${hiddenRecord.id}`);
  const phone = await openPhone({account, position: PEMBROKESHIRE});
  const {t} = phone;

  await phone.openTab('community');
  await tapMarker(phone, 'pin', 'basking', 1);
  await captureScreen(phone, 'community-pin');
  await tapMarker(phone, 'gridCell', 'angling', 1);
  await captureScreen(phone, 'community-grid-cell');
  await tapMarker(phone, 'pin', 'eggcase', 3);
  await captureScreen(phone, 'community-pin-pages');
  await phone.tapButton(/tidewatcher/);
  await captureScreen(phone, 'community-report');
  await phone.tapButton(t('moderation.report.action'));
  await phone.page
    .getByRole('radio', {name: t('moderation.report.reasons.spam')})
    .click();
  await captureScreen(phone, 'community-report-abuse');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('moderation.block.action'));
  await captureScreen(phone, 'community-report-block');
  await phone.tapButton(t('moderation.block.confirm'));
  await phone.tapButton(t('common.profile'));
  await phone.tapButton(t('moderation.blocked.title'));
  await captureScreen(phone, 'community-blocked');
  await phone.tapButton(t('moderation.blocked.showAgain'));
  await phone.tapButton(
    t('moderation.blocked.unblockAlias', {alias: 'tidewatcher'}),
  );
  await captureScreen(phone, 'community-blocked-empty');
});

test('signed out and without a position', async ({
  openPhone,
  seedSampleData,
}) => {
  await seedSampleData();
  const phone = await openPhone({isLocationPermitted: false});
  const {t} = phone;
  await phone.openTab('community');
  await captureScreen(phone, 'community-map-fallback');
  await phone.tapButton(t('community.useLocation'));
  await captureScreen(phone, 'community-location-denied');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('community.list'));
  await selectRadius(phone, 50);
  await phone.getText(t('common.anonymous')).first().click();
  await phone.tapButton(t('moderation.hide.action'));
  await captureScreen(phone, 'community-report-sign-in');
});

test('empty, loading and offline', async ({openPhone}) => {
  const phone = await openPhone({position: POSITIONS.capeTown});
  const {page, t} = phone;
  await phone.openTab('community');
  await captureScreen(phone, 'community-map-empty');
  await phone.tapButton(t('community.list'));
  await captureScreen(phone, 'community-list-empty');
  await phone.openTab('home');
  await phone.getText(t('community.nearby.seeMap')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'community-home-empty');

  await phone.openTab('community');
  await phone.goOffline();
  await selectRadius(phone, 50);
  await captureScreen(phone, 'community-list-offline');
  await phone.tapButton(t('map.label'));
  await captureScreen(phone, 'community-map-offline');

  await page.route(/\/api\/community/, () => {});
  await phone.goOnline();
  await selectRadius(phone, 10);
  await captureScreen(phone, 'community-map-loading');
  const map = page.getByRole('group', {name: t('community.mapLabel')});
  await map.dragTo(map, {
    sourcePosition: {x: 6, y: 6},
    targetPosition: {x: 200, y: 6},
    steps: 5,
  });
  await captureScreen(phone, 'community-map-panned');
  await phone.tapButton(t('community.list'));
  await captureScreen(phone, 'community-list-loading');
});

test('outdated reports', async ({createAccount, openPhone}) => {
  const position = {lat: 54.49, lng: -0.61};
  const author = await createAccount();
  await author.createRecord({speciesId: 'thornback-ray', ...position});
  const phone = await openPhone({position});
  await phone.openTab('community');
  const project = phone.t('projects.eggcase.name');
  await phone
    .getButton(phone.t('community.markers.pin', {project, count: 1}))
    .waitFor();
  await phone.page.route(/\/api\/community/, route =>
    route.fulfill({status: 503}),
  );
  await author.createRecord(position);
  await phone.getText(phone.t('community.outdated')).waitFor();
  await captureScreen(phone, 'community-map-outdated');
});
