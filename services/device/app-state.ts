import {AppState} from 'react-native';

import type {AppStateAdapter} from '../adapters';

export const appState: AppStateAdapter = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', status => {
      // iOS reports `inactive` while a system prompt covers the running app.
      const isForeground = status !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
