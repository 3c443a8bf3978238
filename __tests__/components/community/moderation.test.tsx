import {screen} from '@testing-library/react-native';

import {buildReport} from '../../support/fake-community';
import {createErrorResponse} from '../../support/fake-http';
import {
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../support/render-app';
import {startCommunityApp} from './community-helpers';

const FAILURE_MESSAGE = /That didn’t go through/;

beforeEach(() => jest.useFakeTimers());

async function openAnonymousReport({isSignedIn}: {isSignedIn: boolean}) {
  const {app} = await startCommunityApp([buildReport({alias: null})]);
  if (isSignedIn) {
    await app.signIn();
  }
  await renderApp(app);
  await pressButton(/Spotted ray/);
  return app;
}

test('an anonymous report offers no block', async () => {
  await openAnonymousReport({isSignedIn: true});

  expect(screen.getByText('Hide this report')).toBeOnTheScreen();
  expect(screen.queryByText('Block this alias')).toBeNull();
});

test('a Browser is asked to sign in', async () => {
  const app = await openAnonymousReport({isSignedIn: false});

  await pressButton('Hide this report');

  expect(screen.getByText('Sign in first')).toBeOnTheScreen();
  expect(app.network.getRequests('PUT /me/hidden-reports/{id}')).toEqual([]);
});

async function signInFromPrompt() {
  await pressButton('Report a problem');
  // The dialog's button opens the Sign in screen, whose button has the same label.
  await pressButton('Sign in');
  await pressButton('Sign in');
}

test('a returning user continues from sign-in to the report', async () => {
  const app = await openAnonymousReport({isSignedIn: false});
  app.server.getAccount(app.adapters.authorization.login!).user.alias = 'anna';

  await signInFromPrompt();

  await pressButton('Report a problem');
  expect(screen.getByText('Send to staff')).toBeOnTheScreen();
});

test('a new user continues from Profile setup to the report', async () => {
  await openAnonymousReport({isSignedIn: false});
  await signInFromPrompt();

  await typeText('Alias', 'rockpooler');
  await pressButton('Accept and continue');

  expect(screen.getByText('Report a problem')).toBeVisible();
});

test('a failed hide says so and keeps the report open', async () => {
  const app = await openAnonymousReport({isSignedIn: true});
  app.network.isReachable = false;

  await pressButton('Hide this report');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('a report that is no longer public is not blamed on the signal', async () => {
  const app = await openAnonymousReport({isSignedIn: true});
  app.server.setRoute('PUT /me/hidden-reports/{id}', () =>
    createErrorResponse(404, 'not_found'),
  );

  await pressButton('Hide this report');

  expect(screen.getByText(/is no longer public/)).toBeOnTheScreen();
});

test('a failed abuse report keeps its reason', async () => {
  const app = await openAnonymousReport({isSignedIn: true});
  app.network.isReachable = false;
  await pressButton('Report a problem');
  await pressControl('radio', 'Spam or made up');

  await pressButton('Send to staff');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Spam or made up'})).toBeChecked();
});
