import {addEventListener, configure} from '@react-native-community/netinfo';

import {createConnectivityAdapter} from '../../../services/device/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('turns off the third-party reachability probe', () => {
  createConnectivityAdapter();
  expect(
    jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.(),
  ).toBe(false);
});

test.each([
  [{type: 'cellular', isConnected: true, isInternetReachable: false}, true],
  [{type: 'unknown', isConnected: null, isInternetReachable: null}, true],
  [{type: 'none', isConnected: false, isInternetReachable: false}, false],
])('reports %j as %s', (state, isConnected) => {
  const listener = jest.fn();
  createConnectivityAdapter().subscribe(listener);
  (addEventListener as jest.Mock).mock.lastCall[0](state);
  expect(listener).toHaveBeenCalledWith(isConnected);
});
