/** An in-memory AsyncStorage with the parameter limit of SQLite before Android 12. */
const databases = new Map<string, Map<string, string>>();

function checkParameterCount(keys: string[]) {
  if (keys.length > 999) {
    throw new Error('too many SQL variables');
  }
}

export function createAsyncStorage(databaseName: string) {
  const rows = databases.get(databaseName) ?? new Map<string, string>();
  databases.set(databaseName, rows);
  return {
    getItem: async (key: string) => rows.get(key) ?? null,
    getAllKeys: async () => [...rows.keys()],
    async getMany(keys: string[]) {
      checkParameterCount(keys);
      return Object.fromEntries(
        [...rows].filter(([key]) => keys.includes(key)),
      );
    },
    async setItem(key: string, value: string) {
      rows.set(key, value);
    },
    async setMany(entries: Record<string, string>) {
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value));
    },
    async removeMany(keys: string[]) {
      checkParameterCount(keys);
      keys.forEach(key => rows.delete(key));
    },
  };
}

export function clearDatabases() {
  databases.forEach(rows => rows.clear());
}
