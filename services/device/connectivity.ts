import {addEventListener, configure} from '@react-native-community/netinfo';

import type {ConnectivityAdapter} from '../adapters';

export function createConnectivityAdapter(): ConnectivityAdapter {
  // By default NetInfo polls a Google host. The app's own requests show whether the API is reachable.
  configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      // `isConnected` is null while the state is unknown, when a request is worth trying.
      addEventListener(state => listener(state.isConnected !== false)),
  };
}
