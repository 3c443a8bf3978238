import type {Phone} from './phone';

/** Runs in the page. The preview keeps its storage and files in IndexedDB. */
function breakObjectStoreMethod(methodName: 'put' | 'getAllKeys') {
  IDBObjectStore.prototype[methodName] = () => {
    throw new Error(`Simulated failure of IDBObjectStore.${methodName}`);
  };
}

/** Every write fails until the app restarts. */
export async function failStorageWrites({page}: Phone) {
  await page.evaluate(breakObjectStoreMethod, 'put' as const);
}

/** From the next start, the stored keys cannot be listed. */
export async function failStorageListing({page}: Phone) {
  await page.addInitScript(breakObjectStoreMethod, 'getAllKeys' as const);
}

export async function storeUnreadableEntry({page}: Phone, userId: string) {
  await page.evaluate(
    key =>
      new Promise(resolve => {
        const request = indexedDB.open('storage');
        request.onsuccess = () => {
          const transaction = request.result.transaction('items', 'readwrite');
          transaction.objectStore('items').put('{"truncated', key);
          transaction.oncomplete = resolve;
        };
      }),
    `account/${userId}/entry/${crypto.randomUUID()}`,
  );
}
