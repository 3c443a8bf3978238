import * as keyValue from 'idb-keyval';

import type {KeychainAdapter, StorageAdapter} from '../../../services/adapters';

const REFRESH_TOKEN_KEY = 'refreshToken';

const itemStore = keyValue.createStore('storage', 'items');
const secretStore = keyValue.createStore('keychain', 'secrets');

export const storage: StorageAdapter = {
  getItem: async key => (await keyValue.get<string>(key, itemStore)) ?? null,
  async getMany(keys) {
    const values = await keyValue.getMany<string>(keys, itemStore);
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  getAllKeys: () => keyValue.keys<string>(itemStore),
  setItem: (key, value) => keyValue.set(key, value, itemStore),
  setMany: entries => keyValue.setMany(Object.entries(entries), itemStore),
  removeMany: keys => keyValue.delMany(keys, itemStore),
};

export const keychain: KeychainAdapter = {
  readRefreshToken: async () =>
    (await keyValue.get<string>(REFRESH_TOKEN_KEY, secretStore)) ?? null,
  writeRefreshToken: refreshToken =>
    keyValue.set(REFRESH_TOKEN_KEY, refreshToken, secretStore),
  deleteRefreshToken: () => keyValue.del(REFRESH_TOKEN_KEY, secretStore),
};
