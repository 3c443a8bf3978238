import {createAccountManager} from './account-manager';
import type {AccountManager} from './account-manager';
import type {AppConfig, DeviceAdapters, Unsubscribe} from './adapters';
import {createApiClient} from './api/api-client';
import type {ApiClient} from './api/api-client';
import {ignoreError} from './async-tasks';
import {createAuthService} from './auth-service';
import type {AuthService} from './auth-service';
import {createConnectivityService} from './connectivity-service';
import {createEventService} from './event-service';
import type {EventService} from './event-service';
import {createFormService} from './form-service';
import type {FormService} from './form-service';
import {createLocationService} from './location-service';
import type {LocationService} from './location-service';
import {subscribeToSelection} from './observable';
import type {Observable} from './observable';
import {createPhotoService} from './photo-service';
import type {PhotoService} from './photo-service';
import {createRecordService} from './record-service';
import type {RecordService} from './record-service';
import {createSessionManager} from './session-manager';
import type {SessionEndReason} from './session-manager';
import {createSettingsService} from './settings-service';
import type {SettingsService} from './settings-service';
import {removeAllData, removeCachedData} from './storage/account-maintenance';
import {deleteOrphanedPhotos} from './storage/photo-files';

export interface Services {
  account: Pick<AccountManager, 'state' | 'subscribeToLogbook' | 'synchronize'>;
  /** Sends requests as the current user, or anonymously when nobody is signed in. */
  api: ApiClient;
  auth: AuthService;
  cards: {markRevealed(cardId: string): Promise<void>};
  events: Pick<EventService, 'subscribeToTopic'>;
  forms: FormService;
  isConnected: Observable<boolean>;
  isForeground: Observable<boolean>;
  location: LocationService;
  photos: Pick<PhotoService, 'getImageSource'>;
  records: RecordService;
  settings: SettingsService;
  /** Resolves when the settings and the session are restored, before the logbook has loaded. */
  start(): Promise<void>;
  stop(): void;
}

export function createServices(
  adapters: DeviceAdapters,
  config: AppConfig,
): Services {
  const anonymousApi = createApiClient(adapters.network, config);
  const connectivity = createConnectivityService(adapters, anonymousApi);
  const settings = createSettingsService(adapters);
  const sessions = createSessionManager(
    adapters,
    anonymousApi,
    clearAccountData,
  );
  const auth = createAuthService(
    adapters,
    anonymousApi,
    sessions,
    () => settings.state.getValue().language,
  );
  const photos = createPhotoService(adapters, config, sessions);
  const accounts = createAccountManager({
    adapters,
    config,
    connectivity,
    photos,
  });
  const events = createEventService(
    adapters.network,
    config,
    connectivity,
    sessions,
  );
  let subscriptions: Unsubscribe[] = [];
  let isRunning = false;

  async function clearAccountData(
    userId: string,
    reason: SessionEndReason,
  ): Promise<void> {
    if (settings.state.getValue().lastMapCenter !== null) {
      settings.updateSettings({lastMapCenter: null});
    }
    await accounts.waitUntilClosed();
    await adapters.imageCache.clearImages().catch(ignoreError);
    if (reason === 'account_deleted') {
      await removeAllData(adapters.storage, userId);
      await deleteOrphanedPhotos(adapters, () => false);
    } else {
      await removeCachedData(adapters.storage, userId).catch(ignoreError);
    }
  }

  function openCurrentAccount(): void {
    if (isRunning) {
      accounts.switchAccount(sessions.getClient());
    }
  }

  function synchronizeProfile(): void {
    auth.synchronizeProfile().catch(ignoreError);
  }

  function resumeIfActive(isActive: boolean): void {
    if (isActive) {
      settings.refreshLocale();
      synchronizeProfile();
      void accounts.synchronize();
    }
  }

  // Subscribed before the store, so that no screen sees one user with another's logbook.
  sessions.state.subscribe(openCurrentAccount);
  // Read-only: two phones with different languages would overwrite each other's without end.
  events.subscribeToTopic('profile', () =>
    auth.refreshProfile().catch(ignoreError),
  );
  // Every upload causes this message, so it must not override the queue's backoff.
  events.subscribeToTopic('records', () =>
    accounts.getAccount().sync?.refreshLogbook(),
  );

  return {
    account: accounts,
    api: {
      request: (call, options) =>
        (sessions.getClient() ?? anonymousApi).request(call, options),
    },
    auth,
    cards: {
      markRevealed: cardId =>
        accounts.getAccount().cards.markRevealed(cardId).catch(ignoreError),
    },
    events,
    forms: createFormService(accounts, photos, settings),
    isConnected: connectivity.isConnected,
    isForeground: connectivity.isForeground,
    location: createLocationService(adapters.location, settings),
    photos,
    records: createRecordService(accounts, settings),
    settings,
    async start() {
      isRunning = true;
      subscriptions = [
        ...connectivity.startWatching(),
        ...events.startListening(),
        connectivity.isConnected.subscribe(resumeIfActive),
        connectivity.isForeground.subscribe(resumeIfActive),
        subscribeToSelection(
          settings.state,
          state => state.language,
          synchronizeProfile,
        ),
        subscribeToSelection(
          sessions.state,
          state => state.user?.id,
          synchronizeProfile,
        ),
      ];
      await settings.loadSettings();
      await sessions.restoreSession();
      openCurrentAccount();
    },
    stop() {
      isRunning = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
      accounts.closeAccount();
    },
  };
}
