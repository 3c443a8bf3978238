import {act, fireEvent, screen} from '@testing-library/react-native';

import {createJsonResponse} from '../../support/fake-http';
import {
  pressButton,
  renderApp,
  settleApp,
  typeText,
} from '../../support/render-app';
import {flushPromises, startSignedInApp} from '../../support/test-app';
import type {TestApp} from '../../support/test-app';
import {
  REJECT_ROUTE,
  VERIFY_ROUTE,
  buildReviewRecord,
  expectRecordOnScreen,
  openQueue,
  pressAndSkipInputDelay,
  renderVerifierApp,
} from './queue-helpers';

jest.useFakeTimers();

const buildTwoRecords = () => [
  buildReviewRecord('spotted-ray'),
  buildReviewRecord('nursehound'),
];

async function refetchQueries({adapters}: TestApp) {
  act(() => {
    adapters.appState.setForeground(false);
    adapters.appState.setForeground(true);
  });
  await settleApp();
}

test('a recorder sees no link and requests no count', async () => {
  const app = await startSignedInApp();
  await renderApp(app);

  expect(screen.queryByText('Verification queue')).toBeNull();
  expect(app.adapters.network.getRequests('GET /verification/counts')).toEqual(
    [],
  );
});

test('a verifier sees the number of waiting records on Home and in Profile', async () => {
  await renderVerifierApp(buildTwoRecords());
  expect(screen.getByText('2 records waiting')).toBeOnTheScreen();

  await pressButton('Profile');

  expect(screen.getByText('2 records waiting')).toBeOnTheScreen();
});

test('the next record appears without waiting for the queue to reload', async () => {
  const app = await openQueue(buildTwoRecords());
  app.adapters.network.holdRequests('GET /verification/queue');

  await pressButton('Verify');

  expectRecordOnScreen('Nursehound');
  expect(screen.queryByText('Up next')).toBeNull();
});

test('the second tap of a double tap does not verify the next record', async () => {
  const app = await openQueue(buildTwoRecords());

  fireEvent.press(screen.getByRole('button', {name: 'Verify'}));
  await act(flushPromises);
  await act(() => jest.advanceTimersByTimeAsync(300));
  expectRecordOnScreen('Nursehound');
  await pressButton('Verify');

  expect(app.adapters.network.getRequests(VERIFY_ROUTE)).toHaveLength(1);
});

test('a skipped record returns after the others', async () => {
  await openQueue(buildTwoRecords());

  await pressAndSkipInputDelay('Skip');
  expectRecordOnScreen('Nursehound');
  await pressAndSkipInputDelay('Verify');

  expectRecordOnScreen('Spotted ray');
});

test('the queue loads its next page before the loaded records run out', async () => {
  const records = buildTwoRecords();
  const app = await renderVerifierApp(records);
  app.server.setRoute('GET /verification/queue', ({query}) =>
    createJsonResponse(
      query.cursor
        ? {records: records.slice(1), nextCursor: null}
        : {records: records.slice(0, 1), nextCursor: 'second'},
    ),
  );

  await pressAndSkipInputDelay(/Verification queue/);

  expect(screen.getByRole('button', {name: /Nursehound/})).toBeOnTheScreen();
});

test('a newly reported record does not replace the one on screen', async () => {
  const records = buildTwoRecords();
  const app = await openQueue(records);

  records.unshift(buildReviewRecord('blonde-ray', {abuseReasons: ['spam']}));
  await refetchQueries(app);

  expectRecordOnScreen('Spotted ray');
  expect(screen.getByRole('button', {name: /Blonde ray/})).toBeOnTheScreen();
});

test('a decision refused after an edit offers the new version', async () => {
  const record = buildReviewRecord('spotted-ray');
  await openQueue([record]);
  Object.assign(record, {notes: 'Edited', version: 2});

  await pressAndSkipInputDelay('Verify');
  expect(screen.queryByText('Edited')).toBeNull();
  await pressAndSkipInputDelay('Show the latest version');

  expect(screen.getByText('Edited')).toBeOnTheScreen();
  await pressButton('Verify');
  expect(record.state).toBe('verified');
});

test('a record deleted during review says so', async () => {
  const records = buildTwoRecords();
  await openQueue(records);
  records.shift();

  await pressAndSkipInputDelay('Verify');

  expect(
    screen.getByText('The recorder has deleted this record.'),
  ).toBeOnTheScreen();
  await pressButton('Next record');
  expectRecordOnScreen('Nursehound');
});

test('a failed rejection keeps the record and the typed reason', async () => {
  const app = await openQueue(buildTwoRecords());
  app.adapters.network.failRequests(REJECT_ROUTE, 'server_error');

  await pressButton('Reject');
  await typeText('Or write your own', 'Whelk eggs');
  await pressAndSkipInputDelay('Reject with this reason');

  expect(screen.getByText(/didn’t go through/)).toBeOnTheScreen();
  expectRecordOnScreen('Spotted ray');
  await pressButton('Reject');
  expect(screen.getByDisplayValue('Whelk eggs')).toBeOnTheScreen();
});

test.each([
  ['blank', '  ', 'Choose a reason or write one.'],
  ['too long', 'x'.repeat(201), 'Use at most 200 characters.'],
])(
  'a reason that is %s shows an error and is not sent',
  async (_description, reason, expectedError) => {
    const app = await openQueue(buildTwoRecords());

    await pressButton('Reject');
    await typeText('Or write your own', reason);
    await pressButton('Reject with this reason');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(app.adapters.network.getRequests(REJECT_ROUTE)).toEqual([]);
  },
);

test('quality warnings do not block a verification', async () => {
  const record = buildReviewRecord('port-jackson-shark');
  await openQueue([record]);
  expect(
    screen.getByText('This species isn’t known from this region.'),
  ).toBeOnTheScreen();

  await pressButton('Verify');

  expect(record.state).toBe('verified');
});

test('a length does not become a wingspan when the species is changed to a ray', async () => {
  await openQueue([
    buildReviewRecord('thornback-ray', {
      projectId: 'sighting',
      originalSpeciesId: null,
      details: {lengthCm: 80},
    }),
  ]);

  expect(screen.getByText('Length')).toBeOnTheScreen();
});

test('the recorder’s confidence is shown only for their own identification', async () => {
  await openQueue([
    buildReviewRecord('spotted-ray', {originalSpeciesId: 'spotted-ray'}),
    buildReviewRecord('blonde-ray', {originalSpeciesId: 'spotted-ray'}),
  ]);
  expect(screen.getByText('How sure')).toBeOnTheScreen();

  await pressButton('Skip');

  expectRecordOnScreen('Blonde ray');
  expect(screen.queryByText('How sure')).toBeNull();
});

test('a photo opens in the viewer', async () => {
  await openQueue([
    buildReviewRecord('spotted-ray', {photoIds: ['first', 'second', 'third']}),
  ]);

  await pressButton('Open photo 2 of 3');

  expect(screen.getByTestId('gallery')).toBeOnTheScreen();
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('a submitted record stays for verification after its reports are dismissed', async () => {
  const app = await openQueue([
    buildReviewRecord('blonde-ray', {abuseReasons: ['spam']}),
    ...buildTwoRecords(),
  ]);
  app.server.setRoute('POST /moderation/records/{id}/dismiss', () => ({
    status: 204,
  }));
  expect(screen.queryByRole('button', {name: 'Verify'})).toBeNull();

  await pressAndSkipInputDelay('Keep public');

  expectRecordOnScreen('Blonde ray');
  expect(screen.getByRole('button', {name: 'Verify'})).toBeEnabled();
});

test('a queue that failed to load can be retried', async () => {
  const app = await renderVerifierApp(buildTwoRecords());
  app.adapters.network.failRequests(
    'GET /verification/queue',
    'server_error',
    1,
  );
  await pressButton(/Verification queue/);

  await pressButton('Try again');

  expectRecordOnScreen('Spotted ray');
});

test('losing the verifier role hides the contact address at once', async () => {
  const app = await openQueue(buildTwoRecords());
  expect(screen.getByText('jo@example.org')).toBeOnTheScreen();

  app.server.getAccount(app.adapters.authorization.login!).user.role =
    'recorder';
  await refetchQueries(app);

  expect(screen.getByText('For project staff only')).toBeOnTheScreen();
  expect(screen.queryByText('jo@example.org')).toBeNull();
});
