import {screen} from '@testing-library/react-native';

import {createJsonResponse} from '../../support/fake-http';
import {pressButton, renderApp} from '../../support/render-app';
import {startSignedOutApp} from '../../support/test-app';
import type {TestApp} from '../../support/test-app';

jest.useFakeTimers();

async function openDocument(app: TestApp, title: string) {
  await renderApp(app);
  await pressButton('Continue without signing in');
  await pressButton('Profile');
  await pressButton(title);
}

test('a Browser can read the terms and the operator’s contact address', async () => {
  const app = await startSignedOutApp();
  app.server.setRoute('GET /operator', () =>
    createJsonResponse({name: 'Shore Trust', contactEmail: 'team@example.org'}),
  );

  await openDocument(app, 'Terms of use');

  expect(screen.getByText(/CC BY 4\.0/)).toBeVisible();
  expect(screen.getByText('team@example.org')).toBeVisible();
});

test('the privacy notice is readable without a connection', async () => {
  const app = await startSignedOutApp();
  app.network.isReachable = false;

  await openDocument(app, 'Privacy notice');

  expect(screen.getByText('What we store')).toBeVisible();
  expect(screen.getByText(/to see the contact address/)).toBeVisible();
});
