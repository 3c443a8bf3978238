import {createAction} from '@reduxjs/toolkit';
import type {Dispatch, Reducer} from '@reduxjs/toolkit';

import type {Observable} from '../services/observable';

export interface MirrorSlice<State> {
  reducer: Reducer<State>;
  connect(dispatch: Dispatch): void;
}

/** A read-only copy of a service's state. Screens change it by calling the service. */
export function createMirrorSlice<State>(
  name: string,
  source: Observable<State>,
): MirrorSlice<State> {
  const changed = createAction(`${name}/changed`, (payload: State) => ({
    payload,
  }));
  return {
    reducer: (state = source.getValue(), action) =>
      changed.match(action) ? action.payload : state,
    connect(dispatch) {
      source.subscribe(state => dispatch(changed(state)));
    },
  };
}
