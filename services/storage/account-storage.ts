import type {StorageAdapter} from '../adapters';

/** The keys of one account, or of the Browser, without their prefix. */
export interface AccountStorage extends StorageAdapter {
  /** Refuses further writes, and resolves when those in progress have finished. */
  close(): Promise<void>;
}

function mapKeys<Value>(
  items: Record<string, Value>,
  mapKey: (key: string) => string,
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(items).map(([key, value]) => [mapKey(key), value]),
  );
}

/** Returns the rest of every key that starts with `prefix`. */
export async function listKeySuffixes(
  storage: StorageAdapter,
  prefix: string,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

export function createAccountStorage(
  storage: StorageAdapter,
  userId: string | null,
): AccountStorage {
  const prefix = `account/${userId ?? 'browser'}/`;
  const addPrefix = (key: string): string => prefix + key;
  const activeWrites = new Set<Promise<void>>();
  let isClosed = false;

  async function trackWrite(startWrite: () => Promise<void>): Promise<void> {
    if (isClosed) {
      throw new Error(`Storage with prefix ${prefix} is closed`);
    }
    const write = startWrite();
    activeWrites.add(write);
    await write.finally(() => activeWrites.delete(write));
  }

  return {
    getItem: key => storage.getItem(addPrefix(key)),
    getMany: async keys =>
      mapKeys(await storage.getMany(keys.map(addPrefix)), key =>
        key.slice(prefix.length),
      ),
    getAllKeys: () => listKeySuffixes(storage, prefix),
    setItem: (key, value) =>
      trackWrite(() => storage.setItem(addPrefix(key), value)),
    setMany: items =>
      trackWrite(() => storage.setMany(mapKeys(items, addPrefix))),
    removeMany: keys =>
      trackWrite(() => storage.removeMany(keys.map(addPrefix))),
    async close() {
      isClosed = true;
      await Promise.allSettled([...activeWrites]);
    },
  };
}
