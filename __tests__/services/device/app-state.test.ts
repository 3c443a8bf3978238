import {AppState} from 'react-native';

import {appState} from '../../../services/device/app-state';

test.each([
  [['inactive', 'active'], []],
  [
    ['inactive', 'background', 'active'],
    [false, true],
  ],
  [
    ['background', 'active'],
    [false, true],
  ],
] as const)('reports the states %j as %j', (statuses, expectedValues) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const emitStatus = jest.mocked(AppState.addEventListener).mock.lastCall![1];
  statuses.forEach(status => emitStatus(status));
  expect(listener.mock.calls.flat()).toEqual(expectedValues);
});
