import {act, fireEvent, screen, within} from '@testing-library/react-native';

import {createViewport} from '../../../models/viewport';
import {buildReport} from '../../support/fake-community';
import {
  pressButton,
  pressControl,
  restartRenderedApp,
  settleApp,
} from '../../support/render-app';
import {
  announceCommunityChange,
  getLastQuery,
  openCommunityTab,
  startCommunityApp,
} from './community-helpers';

const MAP_LABEL = 'Map of community reports';

beforeEach(() => jest.useFakeTimers());

async function panMap(lat: number, lng: number, spanKm = 57) {
  fireEvent(
    screen.getByLabelText(MAP_LABEL),
    'viewportChange',
    createViewport({lat, lng}, spanKm),
    true,
  );
  await settleApp();
}

describe('search area', () => {
  test('the server receives only a rounded position of the viewer', async () => {
    const {app} = await startCommunityApp();
    app.adapters.location.position = {
      lat: 51.23456,
      lng: -4.56789,
      accuracyM: 5,
    };

    await openCommunityTab(app);
    await pressControl('tab', 'Home');

    expect(getLastQuery(app)).toEqual({
      lat: '51.23',
      lng: '-4.57',
      radiusKm: '25',
    });
    expect(JSON.stringify(app.network.requests)).not.toContain('51.234');
  });

  test('panning offers a search around the map centre', async () => {
    const {app} = await startCommunityApp();
    await openCommunityTab(app);

    await panMap(51.2, -4.1);
    await pressButton('Search this area');
    expect(getLastQuery(app)).toMatchObject({lat: '51.2', lng: '-4.1'});

    await pressButton('Use my location');
    await pressControl('radio', '10 km');
    expect(getLastQuery(app)).toEqual({
      lat: '50.35',
      lng: '-5.15',
      radiusKm: '10',
    });
  });

  test('without permission it shows a coast of the home region and says so', async () => {
    const {app} = await startCommunityApp();
    await app.signIn('anna', {homeRegionId: 'australia'});
    app.adapters.location.isGranted = false;

    await openCommunityTab(app);

    expect(screen.getByText(/this is a coast in Australia/)).toBeOnTheScreen();
    expect(Number(getLastQuery(app)?.lat)).toBeLessThan(0);
  });

  test('without a fix it shows the last map centre until a fix arrives', async () => {
    const {app} = await startCommunityApp();
    await openCommunityTab(app);
    await panMap(51.2, -4.1);
    await pressButton('Search this area');
    app.adapters.location.position = null;

    await restartRenderedApp(app);
    await pressControl('tab', 'Community');
    await act(() => jest.advanceTimersByTimeAsync(3000));
    await settleApp();
    expect(screen.getByText(/the area you last viewed/)).toBeOnTheScreen();
    expect(getLastQuery(app)).toMatchObject({lat: '51.2', lng: '-4.1'});

    act(() =>
      app.adapters.location.emitFix({
        lat: 53,
        lng: 4,
        accuracyM: 9,
        timestampMs: Date.now(),
      }),
    );
    await settleApp();
    expect(getLastQuery(app)).toMatchObject({lat: '53', lng: '4'});
  });

  test('an empty area offers the next wider radius', async () => {
    const {app} = await startCommunityApp([]);
    await openCommunityTab(app);

    await pressButton('Widen to 50 km');

    expect(getLastQuery(app)?.radiusKm).toBe('50');
    expect(screen.getByText('No reports within 50 km')).toBeOnTheScreen();
    expect(screen.queryByText(/Widen/)).toBeNull();
  });

  test('an empty filtered area offers to clear the filters', async () => {
    const {app} = await startCommunityApp([]);
    await openCommunityTab(app);
    await pressButton('All projects');
    await pressControl('radio', 'Angling');
    expect(getLastQuery(app)?.project).toBe('angling');

    await pressButton('Clear filters');

    expect(
      screen.getByRole('button', {name: 'All projects'}),
    ).toBeOnTheScreen();
  });
});

describe('markers', () => {
  test('8,000 occupied cells mount at most 150 markers', async () => {
    const reports = Array.from({length: 8000}, (_, index) =>
      buildReport({
        lat: 50 + Math.floor(index / 100) / 100,
        lng: -5.6 + (index % 100) / 100,
      }),
    );
    await openCommunityTab((await startCommunityApp(reports)).app);

    for (const spanKm of [100, 40, 12, 6, 3]) {
      await panMap(50.35, -5.15, spanKm);
      const markers = within(screen.getByLabelText(MAP_LABEL)).getAllByRole(
        'button',
      );
      expect(markers.length).toBeGreaterThan(10);
      expect(markers.length).toBeLessThanOrEqual(150);
    }
  });

  test('a pin’s card pages through its reports', async () => {
    const {app} = await startCommunityApp([
      buildReport({alias: 'tidewatcher'}),
      buildReport({speciesId: 'blonde-ray'}),
    ]);
    await openCommunityTab(app);

    await pressButton('Egg cases: 2 reports');
    expect(getLastQuery(app, 'GET /community/reports')).toMatchObject({
      pinLat: '50.4',
      pinLng: '-5.15',
    });
    expect(screen.getByText('tidewatcher')).toBeOnTheScreen();
    expect(screen.getByText('14 Aug 2026 · about 6 km away')).toBeOnTheScreen();

    await pressButton('Next report');
    expect(screen.getByText('Blonde ray')).toBeOnTheScreen();
    expect(screen.getByText('Anonymous')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Next report'})).toBeDisabled();
  });

  test('a live update keeps the report that a card shows', async () => {
    const {app, community} = await startCommunityApp();
    await openCommunityTab(app);
    await pressButton('Egg cases: 1 report');

    community.reports.unshift(buildReport({speciesId: 'blonde-ray'}));
    await announceCommunityChange(app);

    expect(screen.getByText('Spotted ray')).toBeOnTheScreen();
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  test('a grid cell’s card explains its count', async () => {
    const {app, community} = await startCommunityApp([]);
    community.gridCells = [
      {lat: 50.4, lng: -5.1, projectId: 'angling', reportCount: 4},
    ];
    await openCommunityTab(app);

    await pressButton('Angling: 4 reports in this square');

    expect(screen.getByText(/a square about 10 km across/)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('a failed load can be retried', async () => {
    const {app} = await startCommunityApp();
    app.network.failRequests('GET /community', 'server_error');
    await openCommunityTab(app);
    app.network.clearFaults();

    await pressButton('Try again');

    expect(screen.getByLabelText('1 report')).toBeOnTheScreen();
  });

  test('a failed update keeps the pins and says that they may be out of date', async () => {
    const {app} = await startCommunityApp();
    await openCommunityTab(app);
    await pressControl('tab', 'Home');
    await announceCommunityChange(app);
    app.network.isReachable = false;

    await pressControl('tab', 'Community');

    expect(screen.getByLabelText('Egg cases: 1 report')).toBeOnTheScreen();
    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
  });
});
