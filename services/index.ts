import type {AppConfig, DeviceAdapters, Unsubscribe} from './adapters';
import {createApiClient} from './api/api-client';
import type {ApiClient} from './api/api-client';
import {ignoreError} from './async-tasks';
import {createAuthService} from './auth-service';
import type {AuthService} from './auth-service';
import {createLocationService} from './location-service';
import type {LocationService} from './location-service';
import {createObservable} from './observable';
import type {Observable} from './observable';
import {createSessionManager} from './session-manager';
import {createSettingsService} from './settings-service';
import type {SettingsService} from './settings-service';

export interface Services {
  /** Sends requests as the current user, or anonymously when nobody is signed in. */
  api: ApiClient;
  auth: AuthService;
  isConnected: Observable<boolean>;
  isForeground: Observable<boolean>;
  location: LocationService;
  settings: SettingsService;
  /** Resolves when the settings and the session are restored. Needs no network. */
  start(): Promise<void>;
  stop(): void;
}

export function createServices(
  adapters: DeviceAdapters,
  config: AppConfig,
): Services {
  const isConnected = createObservable(true);
  const isForeground = createObservable(true);
  const settings = createSettingsService(adapters);
  const anonymousApi = createApiClient(adapters.network, config);
  const sessions = createSessionManager(adapters, anonymousApi, () =>
    adapters.imageCache.clearImages(),
  );
  const auth = createAuthService(
    adapters,
    anonymousApi,
    sessions,
    () => settings.state.getValue().language,
  );
  let subscriptions: Unsubscribe[] = [];

  return {
    api: {
      request: (call, options) =>
        (sessions.getClient() ?? anonymousApi).request(call, options),
    },
    auth,
    isConnected,
    isForeground,
    location: createLocationService(adapters.location, settings),
    settings,
    async start() {
      subscriptions = [
        adapters.connectivity.subscribe(isConnected.setValue),
        adapters.appState.subscribe(isForeground.setValue),
      ];
      await settings.loadSettings();
      await sessions.restoreSession();
      auth.refreshProfile().catch(ignoreError);
    },
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
