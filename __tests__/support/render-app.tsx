import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {App} from '../../App';
import type {PlatformComponents} from '../../components/platform-components';
import {AppProcess} from './app-process';
import {FAKE_CONFIG} from './fake-adapters';
import {FAKE_PLATFORM_COMPONENTS} from './fake-platform-components';
import './modal-dismissal';
import {flushPromises} from './test-app';
import type {TestApp} from './test-app';

const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};
const ANIMATION_DURATION_MS = 400;

/** Completes pending promises and animations. Requires `jest.useFakeTimers()`. */
export async function settleApp() {
  await act(flushPromises);
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS));
  await act(flushPromises);
}

/**
 * Kills the services of `app` and cold-starts the whole interface on the same phone. Afterwards,
 * `app.adapters` and `app.server` stay valid; `app.services` and `app.store` do not.
 */
export async function renderApp(
  app: TestApp,
  platformComponents: Partial<PlatformComponents> = {},
) {
  app.kill();
  app.process = new AppProcess(app.adapters);
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App
        adapters={app.process.adapters}
        platformComponents={{
          ...FAKE_PLATFORM_COMPONENTS,
          ...platformComponents,
        }}
        config={FAKE_CONFIG}
      />
    </SafeAreaProvider>,
  );
  await settleApp();
}

/** Ends the rendered app without warning, as the operating system does, and starts it again. */
export async function restartRenderedApp(app: TestApp) {
  app.kill();
  screen.unmount();
  await renderApp(app);
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, {name}));
  await settleApp();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}
