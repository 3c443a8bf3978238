import {screen} from '@testing-library/react-native';

import {DEFAULT_LOGIN} from '../../support/fake-adapters';
import {buildRecordForm} from '../../support/fixtures';
import {addServerRecord, startRecorderApp} from '../../support/logbook-screens';
import {
  pressButton,
  pressControl,
  renderApp,
  restartRenderedApp,
  typeText,
} from '../../support/render-app';
import type {TestApp} from '../../support/test-app';

jest.useFakeTimers({now: new Date('2026-08-20T12:00:00Z')});

let app: TestApp;

const getServerUser = () => app.server.getAccount(DEFAULT_LOGIN).user;

async function openProfile() {
  await renderApp(app);
  await pressButton('Profile');
}

beforeEach(async () => {
  app = await startRecorderApp();
});

describe('statistics', () => {
  test.each([
    'Finds: 3',
    'Verified: 1',
    'August 2026: 2 finds',
    'March 2026: 1 find',
    'April 2026: 0 finds',
    'Egg cases: 2 finds',
  ])('show "%s", leaving out a draft', async expectedLabel => {
    addServerRecord(app, {state: 'verified'});
    addServerRecord(app, {projectId: 'sighting'});
    addServerRecord(app, {observedAt: '2026-03-01T07:30:00+11:00'});
    await app.services.forms.saveDraft(buildRecordForm());
    await openProfile();

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });
});

test('the user id is selectable', async () => {
  await openProfile();

  expect(screen.getByText(getServerUser().id)).toHaveProp('selectable', true);
});

test('a suspended user is told so', async () => {
  getServerUser().isSuspended = true;
  await openProfile();

  expect(screen.getByText(/aren’t shown to the public/)).toBeVisible();
});

describe('the alias switch', () => {
  test('saves without changing the other fields', async () => {
    getServerUser().contactEmail = 'ada@example.org';
    await openProfile();

    await pressControl('switch', 'Show my alias publicly');

    expect(getServerUser()).toMatchObject({
      showAlias: true,
      contactEmail: 'ada@example.org',
    });
  });

  test('stays on when hiding the alias fails', async () => {
    getServerUser().showAlias = true;
    app.network.failRequests('PUT /me', 'connection_refused');
    await openProfile();

    await pressControl('switch', 'Show my alias publicly');

    expect(screen.getByRole('switch')).toBeChecked();
    expect(screen.getByText(/wasn’t saved/)).toBeVisible();
  });
});

describe('editing', () => {
  beforeEach(async () => {
    await openProfile();
    await pressButton('Edit profile');
    await typeText('Alias', ' tidewatcher ');
  });

  test('returns to the profile with the trimmed alias', async () => {
    await pressButton('Save');

    expect(screen.getByRole('heading', {name: 'tidewatcher'})).toBeVisible();
    expect(getServerUser().alias).toBe('tidewatcher');
  });

  test('keeps the text when leaving is cancelled', async () => {
    await pressButton('Back');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Alias')).toHaveDisplayValue(/tidewatcher/);
  });

  test('keeps the text when saving fails', async () => {
    app.network.failRequests('PUT /me', 'server_error');

    await pressButton('Save');

    expect(screen.getByText(/wasn’t saved/)).toBeVisible();
    expect(screen.getByLabelText('Alias')).toHaveDisplayValue(/tidewatcher/);
  });
});

test.each([
  ['Units', 'Imperial'],
  ['Language', 'English'],
])(
  'a signed-out user sets %s to %s, which survives a restart',
  async (setting, choice) => {
    await app.signOut();
    await openProfile();
    await pressButton(setting);

    await pressControl('radio', choice);
    await restartRenderedApp(app);
    await pressButton('Profile');

    expect(screen.getByText(choice)).toBeVisible();
  },
);

test('sign-out warns with the number of unsent finds', async () => {
  await app.setOnline(false);
  await app.submitRecord();
  await app.services.forms.saveDraft(buildRecordForm());
  await openProfile();

  await pressButton('Sign out');

  expect(screen.getByText(/2 finds haven’t been sent/)).toBeOnTheScreen();
});

test('sign-out warns that an unsent deletion leaves the find visible', async () => {
  const recordId = addServerRecord(app);
  await app.services.account.synchronize();
  await app.setOnline(false);
  await app.services.records.deleteEntry(recordId);
  await openProfile();

  await pressButton('Sign out');

  expect(screen.getByText(/1 deletion hasn’t been sent/)).toBeOnTheScreen();
});

test('a sign-out that could not be stored is reported', async () => {
  await openProfile();
  await pressButton('Sign out');
  app.adapters.storage.shouldFailWrite = () => true;

  await pressButton('Sign out now');

  expect(screen.getByText('That wasn’t saved')).toBeOnTheScreen();
});

describe('account deletion', () => {
  beforeEach(async () => {
    await openProfile();
    await pressButton('Delete account');
  });

  async function confirmDeletion() {
    await pressButton('Delete my account');
    await pressButton('Delete for good');
  }

  test('keeps the records by default', async () => {
    await confirmDeletion();

    expect(app.network.getRequests('DELETE /me')).toMatchObject([
      {query: {keepRecords: 'true'}},
    ]);
  });

  test('deletes the records when that is chosen', async () => {
    await pressControl('radio', 'Delete my records');
    await confirmDeletion();

    expect(app.network.getRequests('DELETE /me')).toMatchObject([
      {query: {keepRecords: 'false'}},
    ]);
  });

  test('sends nothing when cancelled', async () => {
    await pressButton('Delete my account');
    await pressButton('Cancel');

    expect(app.network.getRequests('DELETE /me')).toEqual([]);
  });

  test('reports a failure', async () => {
    app.network.failRequests('DELETE /me', 'server_error');
    await confirmDeletion();

    expect(screen.getByText(/couldn’t confirm/)).toBeVisible();
  });
});
