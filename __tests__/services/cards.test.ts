import {
  selectCardProgress,
  selectPendingRevealCardIds,
  selectUnlockedCards,
} from '../../store/logbook-selectors';
import {createFakeAdapters, DEFAULT_LOGIN} from '../support/fake-adapters';
import {startSignedInApp} from '../support/test-app';
import type {TestApp} from '../support/test-app';

let app: TestApp;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInApp();
});

test('several cards are revealed in turn, across a restart', async () => {
  app.serverLogbook.nextCardIds = ['card-03', 'card-04'];
  await app.submitRecord();
  await app.services.cards.markRevealed('card-03');

  await app.restart();

  expect(selectPendingRevealCardIds(app.state)).toEqual(['card-04']);
});

test('a replayed response does not reveal a card again', async () => {
  app.adapters.storage.shouldFailWrite = keys =>
    app.serverLogbook.getRecords().length > 0 &&
    keys.some(key => key.includes('/entry/'));
  await app.submitRecord();
  await app.services.cards.markRevealed('card-01');
  app.adapters.storage.shouldFailWrite = () => false;

  await app.restart();

  expect(app.network.getRequests('POST /records')).toHaveLength(2);
  expect(selectPendingRevealCardIds(app.state)).toEqual([]);
});

test('a second phone shows earlier cards without revealing them', async () => {
  await app.submitRecord();

  const {state} = await startSignedInApp(createFakeAdapters(app.server));

  expect(selectUnlockedCards(state)).toMatchObject([{cardId: 'card-01'}]);
  expect(selectPendingRevealCardIds(state)).toEqual([]);
});

test('cards and the progress after a submission are available offline', async () => {
  const progress = [{cardId: 'card-03', current: 1, threshold: 2}];
  app.server.getAccount(DEFAULT_LOGIN).cardProgress = progress;
  await app.submitRecord();

  await app.setOnline(false);
  await app.restart();

  expect(selectUnlockedCards(app.state)).toHaveLength(1);
  expect(selectCardProgress(app.state)).toEqual(progress);
});
