import {screen} from '@testing-library/react-native';

import {DEFAULT_LOGIN} from '../../support/fake-adapters';
import {
  pressButton,
  pressControl,
  renderApp,
  restartRenderedApp,
  settleApp,
} from '../../support/render-app';
import {startSignedInApp} from '../../support/test-app';
import type {TestApp} from '../../support/test-app';

let app: TestApp;

async function openCard(cardNumber: number) {
  await renderApp(app);
  await pressControl('tab', 'Cards');
  await pressButton(new RegExp(`^Card ${cardNumber},`));
}

async function unlockFirstCard() {
  const form = await app.submitRecord({notes: 'First find'});
  await app.services.cards.markRevealed('card-01');
  return form;
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInApp();
});

describe('the card reveal', () => {
  it('hides the tabs from screen readers until it is dismissed', async () => {
    await app.submitRecord();
    await renderApp(app);
    expect(screen.queryByRole('tab', {name: 'Home'})).toBeNull();

    await pressButton('Done');

    expect(screen.getByRole('tab', {name: 'Home'})).toBeOnTheScreen();
  });

  it('counts several cards one at a time', async () => {
    app.serverLogbook.nextCardIds = ['card-03', 'card-04'];
    await app.submitRecord();
    await renderApp(app);
    expect(screen.getByText('You now have 1 of 50.')).toBeOnTheScreen();

    await pressButton('Next card');

    expect(screen.getByText('You now have 2 of 50.')).toBeOnTheScreen();
  });

  it('is not repeated after a restart', async () => {
    await app.submitRecord();
    await renderApp(app);
    await pressButton('Done');

    await restartRenderedApp(app);

    expect(screen.queryByText('New card unlocked')).toBeNull();
  });

  it('skips a card that the bundled catalog does not have', async () => {
    app.serverLogbook.nextCardIds = ['card-51', 'card-04'];
    await app.submitRecord();

    await renderApp(app);

    expect(screen.getByText('Raja clavata')).toBeOnTheScreen();
  });
});

describe('an unlocked card', () => {
  it('opens the record that unlocked it', async () => {
    await unlockFirstCard();
    await openCard(1);

    await pressButton(/See the record/);

    expect(screen.getByText('First find')).toBeOnTheScreen();
  });

  it('has no record link after that record is deleted', async () => {
    const {id} = await unlockFirstCard();
    await app.services.records.deleteEntry(id);

    await openCard(1);

    expect(screen.getByText('Submit your first find')).toBeOnTheScreen();
    expect(screen.queryByText('See the record')).toBeNull();
  });
});

describe('a locked card', () => {
  function setProgress(current: number) {
    app.server.getAccount(DEFAULT_LOGIN).cardProgress = [
      {cardId: 'card-03', current, threshold: 2},
    ];
  }

  it('shows its condition and progress instead of its facts', async () => {
    setProgress(1);

    await openCard(3);

    expect(screen.getByText('Submit 2 finds')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    expect(screen.queryByText('Eats')).toBeNull();
  });

  it('says that it unlocks with the next find when it is already earned', async () => {
    setProgress(2);

    await openCard(3);

    expect(screen.getByText(/unlocks with your next find/)).toBeOnTheScreen();
  });
});

describe('the collection', () => {
  it('is locked again after signing out', async () => {
    await unlockFirstCard();
    app.services.settings.updateSettings({hasSeenWelcome: true});
    await app.signOut();
    await renderApp(app);

    await pressControl('tab', 'Cards');

    expect(screen.getByText('0 of 50 unlocked')).toBeVisible();
    expect(screen.getByLabelText(/^Card 1, .*, locked$/)).toBeVisible();
  });

  it('can be opened without stopping uploads', async () => {
    const releaseUploads = app.network.holdRequests('POST /photos');
    await Promise.all([1, 2, 3].map(() => app.submitRecord({}, 1)));
    await renderApp(app);
    await pressControl('tab', 'Cards');
    expect(app.serverLogbook.getRecords()).toEqual([]);

    releaseUploads();
    await settleApp();

    expect(app.serverLogbook.getRecords()).toHaveLength(3);
  });
});
