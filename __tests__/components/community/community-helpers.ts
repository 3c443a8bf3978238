import {act} from '@testing-library/react-native';

import {buildReport, FakeCommunity} from '../../support/fake-community';
import {pressControl, renderApp, settleApp} from '../../support/render-app';
import {flushPromises, startSignedOutApp} from '../../support/test-app';
import type {TestApp} from '../../support/test-app';

/** A Browser's phone, past the welcome screen and not yet rendered. */
export async function startCommunityApp(reports = [buildReport()]) {
  const app = await startSignedOutApp();
  app.services.settings.updateSettings({hasSeenWelcome: true});
  await flushPromises();
  return {app, community: new FakeCommunity(app.server, reports)};
}

export async function openCommunityTab(
  ...options: Parameters<typeof renderApp>
) {
  await renderApp(...options);
  await pressControl('tab', 'Community');
  await settleApp();
}

export function getLastQuery(app: TestApp, route = 'GET /community') {
  return app.network.getRequests(route).at(-1)?.query;
}

export async function announceCommunityChange(app: TestApp) {
  act(() =>
    app.network.sockets.at(-1)?.listener.onMessage('{"topics":["community"]}'),
  );
  await settleApp();
}
