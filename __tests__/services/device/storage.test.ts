import {storage} from '../../../services/device/storage';
import {clearDatabases} from './async-storage-mock';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('./async-storage-mock'),
);

const KEYS = Array.from({length: 2001}, (_, index) => `record/${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, `value of ${key}`]));

beforeEach(clearDatabases);

test('reads more keys than SQLite binds in one statement', async () => {
  await storage.setMany(ENTRIES);
  expect(await storage.getMany(KEYS)).toEqual(ENTRIES);
});

test('removes more keys than SQLite binds in one statement', async () => {
  await storage.setMany(ENTRIES);
  await storage.removeMany(KEYS);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('reads a missing key as null', async () => {
  expect(await storage.getMany(['missing'])).toEqual({missing: null});
});
