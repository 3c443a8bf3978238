import {screen} from '@testing-library/react-native';

import {createErrorResponse} from '../../support/fake-http';
import {startRecorderApp} from '../../support/logbook-screens';
import {pressButton, renderApp} from '../../support/render-app';
import type {TestApp} from '../../support/test-app';

jest.useFakeTimers();

let app: TestApp;

beforeEach(async () => {
  app = await startRecorderApp();
});

test('offline, it counts the finds that will be sent', async () => {
  await app.setOnline(false);
  await app.submitRecord();
  await app.submitRecord();
  await renderApp(app);

  expect(
    screen.getByText(/2 finds will send when you reconnect/),
  ).toBeVisible();
});

test('while sending, it says that the app must stay open', async () => {
  app.network.holdRequests('POST /records');
  await app.submitRecord();
  await renderApp(app);

  expect(
    screen.getByText('Sending 1 find. Uploads run while the app is open.'),
  ).toBeVisible();
});

test('"Retry now" sends a record that is in backoff', async () => {
  app.network.failRequests('POST /records', 'server_error');
  await app.submitRecord();
  await renderApp(app);
  app.network.clearFaults();

  await pressButton('Retry now');

  expect(app.serverLogbook.getRecords()).toHaveLength(1);
  expect(screen.queryByText(/Uploads run/)).toBeNull();
});

test('a record that needs attention does not hide one that is in backoff', async () => {
  const {id} = await app.submitRecord();
  app.serverLogbook.deleteEntry(id);
  await app.submitEdit(id, {notes: 'Edited'});
  app.network.failRequests('POST /records', 'server_error');
  await app.submitRecord();

  await renderApp(app);

  expect(screen.getByText(/^1 find is waiting/)).toBeVisible();
});

test('"Review" opens a record that the server refused', async () => {
  app.server.setRoute('POST /records', () =>
    createErrorResponse(422, 'validation_failed', {
      fieldErrors: [{field: 'observedAt', code: 'in_future', message: ''}],
    }),
  );
  await app.submitRecord();
  await renderApp(app);

  await pressButton('Review');

  expect(screen.getByText(/Edit it to see what to change/)).toBeVisible();
});
