import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {StorageAdapter} from '../adapters';

/** Before Android 12, SQLite binds at most 999 parameters in a statement. */
const MAX_KEYS_PER_QUERY = 500;

const database = createAsyncStorage('strandline');

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_QUERY) {
    batches.push(keys.slice(index, index + MAX_KEYS_PER_QUERY));
  }
  return batches;
}

export const storage: StorageAdapter = {
  getItem: key => database.getItem(key),
  async getMany(keys) {
    const values: Record<string, string | null> = {};
    for (const batch of splitIntoBatches(keys)) {
      const batchValues = await database.getMany(batch);
      for (const key of batch) {
        values[key] = batchValues[key] ?? null;
      }
    }
    return values;
  },
  getAllKeys: () => database.getAllKeys(),
  setItem: (key, value) => database.setItem(key, value),
  setMany: entries => database.setMany(entries),
  async removeMany(keys) {
    for (const batch of splitIntoBatches(keys)) {
      await database.removeMany(batch);
    }
  },
};
