import type {LocationFix} from '../../models/geometry';
import type {
  AppConfig,
  AuthorizationGrant,
  DeviceAdapters,
  LocationAdapter,
  LocationErrorCode,
  PhotoPickerAdapter,
  PhotoPickerResult,
  PhotoResizerAdapter,
} from '../../services/adapters';
import {createEmitter, createObservable} from '../../services/observable';
import {FakeNetwork} from './fake-network';
import {FakeServer} from './fake-server';
import {FakeFiles, FakeStorage} from './fake-storage';

export const FAKE_CONFIG: AppConfig = {apiBaseUrl: 'https://api.test'};
export const DEFAULT_LOGIN = 'anna';

class FakeAuthorization {
  /** Who signs in next. Null cancels. */
  login: string | null = DEFAULT_LOGIN;

  async requestGrant(): Promise<AuthorizationGrant | null> {
    return this.login === null
      ? null
      : {
          code: this.login,
          codeVerifier: 'verifier',
          redirectUri: 'app:/redirect',
        };
  }
}

class FakeKeychain {
  refreshToken: string | null = null;

  async readRefreshToken() {
    return this.refreshToken;
  }

  async writeRefreshToken(refreshToken: string) {
    this.refreshToken = refreshToken;
  }

  async deleteRefreshToken() {
    this.refreshToken = null;
  }
}

class FakeLocation implements LocationAdapter {
  isGranted = true;
  /** Reported at once to each new watcher. Null reports nothing. */
  position: Omit<LocationFix, 'timestampMs'> | null = {
    lat: 50.35,
    lng: -5.15,
    accuracyM: 8,
  };
  watcherCount = 0;
  private readonly fixes = createEmitter<LocationFix>();

  emitFix(fix: LocationFix) {
    this.fixes.emit(fix);
  }

  async requestPermission() {
    return this.isGranted;
  }

  watchPosition(
    onFix: (fix: LocationFix) => void,
    onError: (code: LocationErrorCode) => void,
  ) {
    if (!this.isGranted) {
      onError('permission_denied');
    } else if (this.position) {
      onFix({...this.position, timestampMs: Date.now()});
    }
    const unsubscribe = this.fixes.subscribe(onFix);
    this.watcherCount += 1;
    return () => {
      this.watcherCount -= 1;
      unsubscribe();
    };
  }
}

function createFakeConnectivity() {
  const isConnected = createObservable(true);
  return {
    setConnected: isConnected.setValue,
    subscribe(listener: (value: boolean) => void) {
      listener(isConnected.getValue());
      return isConnected.subscribe(listener);
    },
  };
}

function createFakePhotoAdapters(files: FakeFiles) {
  const pickPhoto = async (): Promise<PhotoPickerResult> => ({
    status: 'picked',
    photos: [{uri: files.createTemporaryFile(), width: 4000, height: 3000}],
  });
  const photoPicker: PhotoPickerAdapter = {
    takePhoto: pickPhoto,
    pickPhotos: pickPhoto,
  };
  const photoResizer: PhotoResizerAdapter = {
    resizePhoto: async (_photo, maxSidePx) => ({
      uri: files.createTemporaryFile(),
      width: maxSidePx,
      height: maxSidePx * 0.75,
    }),
  };
  return {photoPicker, photoResizer};
}

/** One phone. Pass the same `server` twice for two phones. */
export function createFakeAdapters(server = new FakeServer()) {
  const appState = createEmitter<boolean>();
  const connectivity = createFakeConnectivity();
  const files = new FakeFiles();
  const network = new FakeNetwork(server);
  const adapters = {
    ...createFakePhotoAdapters(files),
    appState: {subscribe: appState.subscribe, setForeground: appState.emit},
    authorization: new FakeAuthorization(),
    connectivity,
    files,
    imageCache: {clearImages: async () => {}},
    keychain: new FakeKeychain(),
    locale: {
      getLanguageTags: () => ['en-GB'],
      usesMetricSystem: (): boolean => true,
    },
    location: new FakeLocation(),
    network,
    storage: new FakeStorage(),
    upload: network,
    server,
    /** Airplane mode: changes both the link and what the operating system reports. */
    setOnline(isOnline: boolean) {
      network.isReachable = isOnline;
      connectivity.setConnected(isOnline);
    },
  };
  return adapters satisfies DeviceAdapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
