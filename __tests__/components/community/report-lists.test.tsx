import {screen} from '@testing-library/react-native';

import {buildReport} from '../../support/fake-community';
import {pressButton, pressControl, renderApp} from '../../support/render-app';
import {
  announceCommunityChange,
  openCommunityTab,
  startCommunityApp,
} from './community-helpers';

beforeEach(() => jest.useFakeTimers());

test('Home shows three reports at first launch without asking for the location', async () => {
  const {app} = await startCommunityApp(
    Array.from({length: 5}, () => buildReport()),
  );
  const requestPermission = jest.spyOn(
    app.adapters.location,
    'requestPermission',
  );
  const watchPosition = jest.spyOn(app.adapters.location, 'watchPosition');

  await renderApp(app);

  expect(screen.getAllByText('Spotted ray')).toHaveLength(3);
  expect(screen.getByText(/Without your location/)).toBeOnTheScreen();
  expect(requestPermission).not.toHaveBeenCalled();
  expect(watchPosition).not.toHaveBeenCalled();
});

test('Home shows distances once the location is permitted', async () => {
  await openCommunityTab((await startCommunityApp()).app);

  await pressControl('tab', 'Home');

  expect(screen.getByText('Recently near you')).toBeOnTheScreen();
  expect(screen.getByText('6 km')).toBeOnTheScreen();
});

test('hidden tabs fetch a live update only when they are opened', async () => {
  const {app, community} = await startCommunityApp([]);
  await openCommunityTab(app);
  await pressControl('tab', 'Cards');
  const requestCount = app.network.requests.length;

  community.reports = [buildReport()];
  await announceCommunityChange(app);
  expect(app.network.requests).toHaveLength(requestCount);

  await pressControl('tab', 'Community');
  expect(screen.getByLabelText('1 report')).toBeOnTheScreen();
});

test('a build without a map lists the reports and the counts', async () => {
  const {app, community} = await startCommunityApp();
  community.gridCells = [50.3, 50.4].map(lat => ({
    lat,
    lng: -5.1,
    projectId: 'angling',
    reportCount: 2,
  }));

  await openCommunityTab(app, {Map: null});

  expect(screen.getByText('Spotted ray')).toBeOnTheScreen();
  expect(screen.getByText('4 reports')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Map'})).toBeNull();
});

test('the user’s own report leads to their logbook instead of moderation', async () => {
  const {app, community} = await startCommunityApp();
  await app.signIn();
  const {id} = await app.submitRecord({notes: 'By the slipway'});
  await app.services.cards.markRevealed('card-01');
  community.reports = [buildReport({id})];
  await renderApp(app);

  await pressButton(/Spotted ray/);
  expect(screen.queryByText('Hide this report')).toBeNull();

  await pressButton('Open in your logbook');
  expect(screen.getByText('By the slipway')).toBeOnTheScreen();
});
