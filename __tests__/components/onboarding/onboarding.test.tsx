import {screen} from '@testing-library/react-native';

import {
  pressButton,
  renderApp,
  restartRenderedApp,
  typeText,
} from '../../support/render-app';
import {startSignedOutApp} from '../../support/test-app';

jest.useFakeTimers();

let app;

beforeEach(async () => {
  app = await startSignedOutApp();
  await renderApp(app);
});

async function openRecordPrompt() {
  await pressButton('Continue without signing in');
  await pressButton('Record a find');
}

async function openProfileSetup() {
  const account = app.server.getAccount('newcomer');
  app.adapters.authorization.login = 'newcomer';
  await pressButton('Sign in');
  return account;
}

test('the welcome screen appears only on the first start', async () => {
  await pressButton('Continue without signing in');
  await restartRenderedApp(app);

  expect(screen.getByText('What did you find today?')).toBeVisible();
});

test('a cancelled sign-in shows no error', async () => {
  app.adapters.authorization.login = null;
  await pressButton('Sign in');

  expect(screen.queryByText(/try again/)).toBeNull();
});

test('a returning user continues from sign-in to the project picker', async () => {
  app.server.getAccount(app.adapters.authorization.login).user.alias = 'anna';
  await openRecordPrompt();
  await pressButton('Sign in');

  expect(screen.getByText('What are you recording?')).toBeVisible();
});

test('an unreachable server lets the user record a draft instead', async () => {
  await openRecordPrompt();
  app.adapters.network.failRequests('GET /auth/config', 'connection_refused');
  await pressButton('Sign in');
  await pressButton('Save a draft, sign in later');

  expect(screen.getByText('What are you recording?')).toBeVisible();
});

test('an interrupted profile setup resumes after a restart', async () => {
  await openProfileSetup();
  await restartRenderedApp(app);

  expect(screen.getByText('Set up your profile')).toBeVisible();
});

test('a new profile keeps its alias private', async () => {
  const account = await openProfileSetup();
  await typeText('Alias', ' rockpooler ');
  await pressButton('Accept and continue');

  expect(account.user).toMatchObject({alias: 'rockpooler', showAlias: false});
});

test('a short alias gets an error that names the limits', async () => {
  await openProfileSetup();
  await typeText('Alias', 'r');
  await pressButton('Accept and continue');

  expect(
    screen.getByText('Enter an alias of 2 to 30 characters.'),
  ).toBeVisible();
});

test('a failed profile save keeps the typed alias', async () => {
  await openProfileSetup();
  app.adapters.network.failRequests('PUT /me', 'server_error');
  await typeText('Alias', 'rockpooler');
  await pressButton('Accept and continue');

  expect(screen.getByText(/Your profile wasn’t saved/)).toBeVisible();
  expect(screen.getByLabelText('Alias')).toHaveDisplayValue('rockpooler');
});
