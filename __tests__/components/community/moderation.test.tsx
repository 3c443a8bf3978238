import {screen} from '@testing-library/react-native';

import {buildReport} from '../../support/fake-community';
import {pressButton, pressControl, renderApp} from '../../support/render-app';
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

test('a failed hide says so and keeps the report open', async () => {
  const app = await openAnonymousReport({isSignedIn: true});
  app.network.isReachable = false;

  await pressButton('Hide this report');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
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
