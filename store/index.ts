import {configureStore} from '@reduxjs/toolkit';
import type {Store, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';

import type {Services} from '../services';
import type {AccountState} from '../services/account-state';
import {subscribeToSelection} from '../services/observable';
import type {SessionState} from '../services/session-manager';
import type {SettingsState} from '../services/settings-service';
import {api} from './api';
import {logbookUpdated, reduceLogbook} from './logbook-slice';
import type {LogbookState} from './logbook-slice';
import {createMirrorSlice} from './mirror-slice';

export interface RootState {
  account: AccountState;
  api: ReturnType<typeof api.reducer>;
  isConnected: boolean;
  logbook: LogbookState;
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
  services.events.subscribeToTopic('community', () =>
    dispatch(api.util.invalidateTags(['Community'])),
  );
  services.events.subscribeToTopic('verification', () =>
    dispatch(api.util.invalidateTags(['Verification'])),
  );
  subscribeToSelection(
    services.auth.state,
    ({user}) => user?.id,
    () => dispatch(api.util.resetApiState()),
  );
}

/** Call it before `services.start()`, so that the store receives every logbook event. */
export function createStore(services: Services): AppStore {
  const account = createMirrorSlice('account', services.account.state);
  const isConnected = createMirrorSlice('isConnected', services.isConnected);
  const session = createMirrorSlice('session', services.auth.state);
  const settings = createMirrorSlice('settings', services.settings.state);
  const store = configureStore({
    reducer: {
      account: account.reducer,
      api: api.reducer,
      isConnected: isConnected.reducer,
      logbook: reduceLogbook,
      session: session.reducer,
      settings: settings.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // These development checks would walk the whole logbook after every action.
        immutableCheck: {ignoredPaths: ['logbook']},
        serializableCheck: {
          ignoredPaths: ['logbook'],
          ignoredActions: [logbookUpdated.type],
        },
      }).concat(api.middleware),
  });
  [account, isConnected, session, settings].forEach(slice =>
    slice.connect(store.dispatch),
  );
  services.account.subscribeToLogbook(event =>
    store.dispatch(logbookUpdated(event)),
  );
  connectQueryCache(services, store.dispatch);
  return store;
}
