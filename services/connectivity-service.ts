import type {DeviceAdapters, Unsubscribe} from './adapters';
import type {ApiClient} from './api/api-client';
import {shareConcurrentCalls} from './async-tasks';
import {createObservable} from './observable';
import type {Observable} from './observable';

export interface ConnectivityService {
  /** The operating system's view, which is a hint and can be wrong either way. */
  isConnected: Observable<boolean>;
  isForeground: Observable<boolean>;
  /** Resolves to whether the API answers now. */
  probeServer(): Promise<boolean>;
  startWatching(): Unsubscribe[];
}

export function createConnectivityService(
  adapters: DeviceAdapters,
  anonymousApi: ApiClient,
): ConnectivityService {
  const isConnected = createObservable(true);
  const isForeground = createObservable(true);
  return {
    isConnected,
    isForeground,
    probeServer: shareConcurrentCalls(() =>
      anonymousApi
        .request(client => client.GET('/health'))
        .then(
          () => true,
          () => false,
        ),
    ),
    startWatching: () => [
      adapters.connectivity.subscribe(isConnected.setValue),
      adapters.appState.subscribe(isForeground.setValue),
    ],
  };
}
