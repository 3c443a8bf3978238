import {NativeModules} from 'react-native';

import {keychain} from '../../../services/device/keychain';
import {storage} from '../../../services/device/storage';
import {clearDatabases} from './async-storage-mock';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('./async-storage-mock'),
);
// The library's JavaScript runs unchanged over a mock of its native module.
jest.mock('react-native-keychain', () => {
  let credentials: object | false = false;
  require('react-native').NativeModules.RNKeychainManager = {
    getGenericPasswordForOptions: async () => credentials,
    setGenericPasswordForOptions: jest.fn(
      async ({service}, username, password) => {
        credentials = {service, username, password};
        return {service, storage: 'keychain'};
      },
    ),
    async resetGenericPasswordForOptions() {
      credentials = false;
      return true;
    },
  };
  return jest.requireActual('react-native-keychain');
});

const {setGenericPasswordForOptions} = NativeModules.RNKeychainManager;

beforeEach(async () => {
  clearDatabases();
  await keychain.writeRefreshToken('token-1');
});

test('reads the stored token', async () => {
  expect(await keychain.readRefreshToken()).toBe('token-1');
});

test('reads null after deletion', async () => {
  await keychain.deleteRefreshToken();
  expect(await keychain.readRefreshToken()).toBeNull();
});

test('binds the token to this device without a biometric prompt', () => {
  expect(setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('discards the token that iOS kept across a reinstall', async () => {
  clearDatabases();
  expect(await keychain.readRefreshToken()).toBeNull();
});

test('does not mistake erased app storage for a reinstall', async () => {
  await storage.removeMany(await storage.getAllKeys());
  expect(await keychain.readRefreshToken()).toBe('token-1');
});

test('rejects when the keychain refuses a write', async () => {
  setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(keychain.writeRefreshToken('token-2')).rejects.toThrow(
    'did not store',
  );
});
