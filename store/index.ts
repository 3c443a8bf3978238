import {configureStore} from '@reduxjs/toolkit';
import type {Store, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';

import type {Services} from '../services';
import type {SessionState} from '../services/session-manager';
import type {SettingsState} from '../services/settings-service';
import {api} from './api';
import {createMirrorSlice} from './mirror-slice';

export interface RootState {
  api: ReturnType<typeof api.reducer>;
  isConnected: boolean;
  session: SessionState;
  settings: SettingsState;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

function connectQueryCache(services: Services, dispatch: AppDispatch): void {
  const {onFocus, onFocusLost, onOnline, onOffline} = api.internalActions;
  services.isForeground.subscribe(isForeground =>
    dispatch(isForeground ? onFocus() : onFocusLost()),
  );
  services.isConnected.subscribe(isConnected =>
    dispatch(isConnected ? onOnline() : onOffline()),
  );
  let userId = services.auth.state.getValue().user?.id;
  services.auth.state.subscribe(({user}) => {
    if (user?.id !== userId) {
      userId = user?.id;
      dispatch(api.util.resetApiState());
    }
  });
}

export function createStore(services: Services): AppStore {
  const isConnected = createMirrorSlice('isConnected', services.isConnected);
  const session = createMirrorSlice('session', services.auth.state);
  const settings = createMirrorSlice('settings', services.settings.state);
  const store = configureStore({
    reducer: {
      api: api.reducer,
      isConnected: isConnected.reducer,
      session: session.reducer,
      settings: settings.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument: services}}).concat(
        api.middleware,
      ),
  });
  [isConnected, session, settings].forEach(slice =>
    slice.connect(store.dispatch),
  );
  connectQueryCache(services, store.dispatch);
  return store;
}
