import {act, fireEvent, screen} from '@testing-library/react-native';

import type {FindRecord} from '../../../models/api-types';
import {createErrorResponse} from '../../support/fake-http';
import {
  pressButton,
  pressControl,
  renderApp,
  settleApp,
  typeText,
} from '../../support/render-app';
import {startSignedInApp} from '../../support/test-app';
import {openRecordForm, submitForm} from './form-helpers';

jest.useFakeTimers({now: new Date('2026-08-15T09:32:00Z')});

const FUTURE_ERROR = /^That’s in the future/;

async function openSubmittedRecord(changes: Partial<FindRecord>) {
  const app = await startSignedInApp();
  app.serverLogbook.nextCardIds = [];
  const {id} = await app.submitRecord({speciesId: 'spotted-ray'});
  app.serverLogbook.changeEntry(id, changes);
  await renderApp(app);
  await pressControl('tab', 'Logbook');
  await pressButton(/Spotted ray/);
  await pressButton('Edit record');
  if (changes.state === 'verified') {
    await pressButton('Edit anyway');
  }
  return app;
}

async function openRefusedDraft() {
  const app = await openRecordForm('sighting');
  const fieldErrors = [
    {
      field: 'observedAt',
      code: 'in_future',
      message: 'observedAt is in the future',
    } as const,
  ];
  app.server.setRoute('POST /records', () =>
    createErrorResponse(422, 'validation_failed', {fieldErrors}),
  );
  await submitForm(app);
  await pressButton('Check and correct');
}

test('the result opens at once and changes from sending to submitted', async () => {
  const app = await openRecordForm('eggcase');
  const releaseRequests = app.network.holdRequests('POST /records');
  await pressButton('Submit');
  expect(screen.getByText('Sending…')).toBeOnTheScreen();

  releaseRequests();
  await settleApp();

  expect(screen.getByText('1 egg case recorded. Thank you!')).toBeOnTheScreen();
});

test('a server error leaves the record queued', async () => {
  const app = await openRecordForm('eggcase');
  app.network.failRequests('POST /records', 'server_error');
  await pressButton('Submit');

  expect(screen.getByText('Saved and queued')).toBeOnTheScreen();
});

test('a tap on Save draft in the same frame as Submit is ignored', async () => {
  const app = await openRecordForm('eggcase');
  await act(async () => {
    for (const name of ['Submit', 'Submit', 'Save draft']) {
      fireEvent.press(screen.getByRole('button', {name}));
    }
  });
  await settleApp();

  expect(app.network.getRequests('POST /records')).toHaveLength(1);
  expect(screen.getByText('Record submitted')).toBeOnTheScreen();
});

test('several cards are revealed in turn, and none again on Home', async () => {
  const app = await openRecordForm('sighting');
  app.serverLogbook.nextCardIds = ['card-01', 'card-02'];
  await submitForm(app);
  expect(screen.getByText('You now have 1 of 50.')).toBeOnTheScreen();

  await pressButton('Next card');
  expect(screen.getByText('You now have 2 of 50.')).toBeOnTheScreen();

  await pressButton('Home');
  expect(screen.queryByText('New card unlocked')).toBeNull();
});

test('a refused draft shows the server’s error beside its field', async () => {
  await openRefusedDraft();

  expect(screen.getByText(FUTURE_ERROR)).toBeOnTheScreen();
});

test('the server’s error disappears when its field changes', async () => {
  await openRefusedDraft();
  await pressButton(/^Time zone: /);
  await pressControl('radio', 'UTC+14:00');

  expect(screen.queryByText(FUTURE_ERROR)).toBeNull();
});

test('a form that outlives its session is kept on the phone', async () => {
  const app = await openRecordForm('sighting');
  await typeText('How many', '7');
  app.server.accessTokens.clear();
  app.server.refreshTokens.clear();
  act(() => {
    app.adapters.appState.setForeground(false);
    app.adapters.appState.setForeground(true);
  });
  await settleApp();

  await pressButton('Submit');

  expect(screen.getByText('Saved on your phone')).toBeOnTheScreen();
  expect(screen.getByText('Unidentified ×7')).toBeOnTheScreen();
});

test('editing notes keeps the observer’s time and offset', async () => {
  const observedAt = '2026-03-02T07:30:00+11:00';
  const app = await openSubmittedRecord({observedAt});
  expect(
    screen.getByRole('button', {name: 'When: 2 Mar, 07:30'}),
  ).toBeOnTheScreen();
  await typeText('Notes', 'Edited in London');

  expect(await submitForm(app)).toMatchObject([
    {observedAt, notes: 'Edited in London'},
  ]);
});

test('an edit of a verified record is warned about and returns it to submitted', async () => {
  const app = await openSubmittedRecord({state: 'verified'});
  expect(screen.getByText(/^This record is verified/)).toBeOnTheScreen();
  await typeText('How many', '2');

  expect(await submitForm(app)).toMatchObject([{count: 2, state: 'submitted'}]);
});

test('submitting a verified record unchanged keeps it verified', async () => {
  const app = await openSubmittedRecord({state: 'verified'});

  expect(await submitForm(app)).toMatchObject([{state: 'verified'}]);
});
