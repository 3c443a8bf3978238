import type {
  ConnectivityAdapter,
  NetworkAdapter,
} from '../../../services/adapters';
import {isOnline, subscribeToSettings} from '../simulator/settings-store';

export const connectivity: ConnectivityAdapter = {
  subscribe(listener) {
    let wasOnline = isOnline();
    listener(wasOnline);
    return subscribeToSettings(() => {
      if (isOnline() !== wasOnline) {
        wasOnline = isOnline();
        listener(wasOnline);
      }
    });
  },
};

let connectionController = new AbortController();
connectivity.subscribe(isConnected => {
  if (isConnected) {
    connectionController = new AbortController();
  } else {
    connectionController.abort(new TypeError('Network request failed'));
  }
});

/** Returns a signal that aborts with `signal`, and also when the phone is or goes offline. */
export function abortWhenOffline(signal: AbortSignal): AbortSignal {
  return AbortSignal.any([signal, connectionController.signal]);
}

export const network: NetworkAdapter = {
  fetch: request => fetch(request, {signal: abortWhenOffline(request.signal)}),
  openSocket(url, listener) {
    const socket = new WebSocket(url);
    const unsubscribe = connectivity.subscribe(isConnected => {
      if (!isConnected) {
        socket.close();
      }
    });
    socket.onopen = () => listener.onOpen();
    socket.onmessage = event => listener.onMessage(event.data);
    socket.onclose = () => {
      unsubscribe();
      listener.onClose();
    };
    return socket;
  },
};
