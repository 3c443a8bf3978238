import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {requestMultiple} from 'react-native-permissions';

import {createLocationAdapter} from '../../../services/device/location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
// The library's JavaScript runs unchanged over a mock of its native module.
jest.mock('react-native-geolocation-service', () => {
  require('react-native').NativeModules.RNFusedLocation = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  };
  return jest.requireActual('react-native-geolocation-service');
});

jest.useFakeTimers();

const {startObserving, stopObserving} = NativeModules.RNFusedLocation;
const requestMultipleMock = requestMultiple as jest.Mock;
const subscriptions: (() => void)[] = [];
const location = createLocationAdapter();

function addWatcher() {
  const [onFix, onError] = [jest.fn(), jest.fn()];
  const unsubscribe = location.watchPosition(onFix, onError);
  subscriptions.push(unsubscribe);
  return {onFix, onError, unsubscribe};
}

function emitFix(accuracy: number) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: {latitude: 50.3, longitude: -4.1, accuracy},
    timestamp: 1000,
  });
}

afterEach(() => {
  subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
  jest.runAllTimers();
  jest.clearAllMocks();
});

test('delivers a fix with its accuracy and time', () => {
  const {onFix} = addWatcher();
  emitFix(15);
  expect(onFix).toHaveBeenCalledWith({
    lat: 50.3,
    lng: -4.1,
    accuracyM: 15,
    timestampMs: 1000,
  });
});

test('ignores a fix that iOS marks as invalid', () => {
  const {onFix} = addWatcher();
  emitFix(-1);
  expect(onFix).not.toHaveBeenCalled();
});

test('asks for fixes while the user stands still', () => {
  addWatcher();
  expect(startObserving.mock.lastCall[0].distanceFilter).toBe(0);
});

test.each([
  [1, 'permission_denied'],
  [2, 'unavailable'],
  [5, 'unavailable'],
])('reports error code %i as %s', (code, expectedCode) => {
  const {onError} = addWatcher();
  DeviceEventEmitter.emit('geolocationError', {code, message: ''});
  expect(onError).toHaveBeenCalledWith(expectedCode);
});

test('stops GPS only when the last watcher leaves', () => {
  const [first, second] = [addWatcher(), addWatcher()];
  emitFix(15);
  first.unsubscribe();
  expect(stopObserving).not.toHaveBeenCalled();
  second.unsubscribe();
  expect(stopObserving).toHaveBeenCalledTimes(1);
});

test('delays stopping a watch that Android may still be starting', () => {
  addWatcher().unsubscribe();
  expect(stopObserving).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(stopObserving).toHaveBeenCalledTimes(1);
});

test('a new watcher takes over a watch whose stop is delayed', () => {
  addWatcher().unsubscribe();
  addWatcher();
  jest.runAllTimers();
  expect(startObserving).toHaveBeenCalledTimes(1);
  expect(stopObserving).not.toHaveBeenCalled();
});

test('a new watcher restarts a failed watch', () => {
  addWatcher();
  DeviceEventEmitter.emit('geolocationError', {code: 1, message: ''});
  addWatcher();
  expect(startObserving).toHaveBeenCalledTimes(2);
});

test.each([
  ['ios', {'ios.permission.LOCATION_WHEN_IN_USE': 'granted'}, true],
  ['ios', {'ios.permission.LOCATION_WHEN_IN_USE': 'blocked'}, false],
  [
    'android',
    {
      'android.permission.ACCESS_FINE_LOCATION': 'denied',
      'android.permission.ACCESS_COARSE_LOCATION': 'granted',
    },
    true,
  ],
] as const)(
  'on %s the statuses %j resolve to %s',
  async (platform, statuses, isGranted) => {
    jest.replaceProperty(Platform, 'OS', platform);
    requestMultipleMock.mockResolvedValueOnce(statuses);
    expect(await location.requestPermission()).toBe(isGranted);
    expect(requestMultipleMock).toHaveBeenCalledWith(Object.keys(statuses));
  },
);

test('concurrent permission requests share one prompt', async () => {
  await Promise.all([
    location.requestPermission(),
    location.requestPermission(),
  ]);
  expect(requestMultipleMock).toHaveBeenCalledTimes(1);
});
