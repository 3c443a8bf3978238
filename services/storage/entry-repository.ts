import {hasLocalChanges} from '../../models/entry';
import type {Entry} from '../../models/entry';
import type {StorageAdapter} from '../adapters';
import {createKeyedMutex} from '../async-tasks';
import {createEmitter} from '../observable';
import type {Emitter} from '../observable';
import {listKeySuffixes} from './account-storage';
import {ENTRY_FORMAT} from './entry-format';
import {
  decodeDocument,
  encodeDocument,
  readAvailableItems,
} from './stored-document';

const ENTRY_PREFIX = 'entry/';
const UNREADABLE_PREFIX = 'unreadable/';
// Small enough that decoding one batch does not delay a touch.
const LOAD_BATCH_SIZE = 200;

/** Null is an absent entry. Returning `entry` itself writes nothing. */
export type EntryTransition = (entry: Entry | null, id: string) => Entry | null;

/** The only writer of stored entries. Memory changes only after storage has. */
export interface EntryRepository {
  /** Emits the ids of entries that were loaded, changed or removed. */
  subscribe: Emitter<string[]>['subscribe'];
  getEntry(id: string): Entry | null;
  getEntries(): Entry[];
  getLocallyChangedEntries(): Entry[];
  loadEntries(): Promise<{unreadableCount: number}>;
  /** Does not wait for `loadEntries`: an entry that is not yet in memory is read first. */
  updateEntries(ids: string[], transition: EntryTransition): Promise<void>;
}

export function createEntryRepository(
  storage: StorageAdapter,
): EntryRepository {
  const entries = new Map<string, Entry>();
  const locallyChangedEntries = new Map<string, Entry>();
  const unreadableTexts = new Map<string, string>();
  const runExclusively = createKeyedMutex();
  const {emit, subscribe} = createEmitter<string[]>();
  const getEntry = (id: string): Entry | null => entries.get(id) ?? null;

  function cacheEntry(id: string, entry: Entry | null): void {
    if (entry === null) {
      entries.delete(id);
    } else {
      entries.set(id, entry);
    }
    if (entry !== null && hasLocalChanges(entry)) {
      locallyChangedEntries.set(id, entry);
    } else {
      locallyChangedEntries.delete(id);
    }
  }

  function getUncachedKeys(ids: string[]): string[] {
    return ids.filter(id => !entries.has(id)).map(id => ENTRY_PREFIX + id);
  }

  function cacheTexts(texts: Record<string, string | null>): void {
    for (const [key, text] of Object.entries(texts)) {
      const id = key.slice(ENTRY_PREFIX.length);
      const entry = text === null ? null : decodeDocument(ENTRY_FORMAT, text);
      if (text !== null && entry === null) {
        unreadableTexts.set(id, text);
      }
      cacheEntry(id, entry);
    }
  }

  /** Resolves to the number of rows that storage could not return. */
  function loadBatch(ids: string[]): Promise<number> {
    return runExclusively(ids, async () => {
      const keys = getUncachedKeys(ids);
      const texts = await readAvailableItems(storage, keys);
      cacheTexts(texts);
      emit(ids);
      return keys.length - Object.keys(texts).length;
    });
  }

  async function writeEntries(changedEntries: Entry[]): Promise<void> {
    const items: Record<string, string> = {};
    for (const entry of changedEntries) {
      const unreadableText = unreadableTexts.get(entry.id);
      if (unreadableText !== undefined) {
        items[UNREADABLE_PREFIX + entry.id] = unreadableText;
      }
      items[ENTRY_PREFIX + entry.id] = encodeDocument(ENTRY_FORMAT, entry);
    }
    await storage.setMany(items);
    changedEntries.forEach(entry => cacheEntry(entry.id, entry));
  }

  async function applyTransition(
    ids: string[],
    transition: EntryTransition,
  ): Promise<void> {
    const uncachedKeys = getUncachedKeys(ids);
    if (uncachedKeys.length > 0) {
      cacheTexts(await storage.getMany(uncachedKeys));
    }
    const changes = ids
      .map(id => ({id, entry: transition(getEntry(id), id)}))
      .filter(({id, entry}) => entry !== getEntry(id));
    const changedEntries = changes.flatMap(({entry}) => entry ?? []);
    const removedIds = changes
      .filter(({entry}) => entry === null)
      .map(({id}) => id);
    if (changedEntries.length > 0) {
      await writeEntries(changedEntries);
    }
    if (removedIds.length > 0) {
      await storage.removeMany(removedIds.map(id => ENTRY_PREFIX + id));
      removedIds.forEach(id => cacheEntry(id, null));
    }
  }

  return {
    subscribe,
    getEntry,
    getEntries: () => [...entries.values()],
    getLocallyChangedEntries: () => [...locallyChangedEntries.values()],
    updateEntries: (ids, transition) =>
      runExclusively(ids, () =>
        applyTransition(ids, transition).finally(() => emit(ids)),
      ),
    async loadEntries() {
      const ids = await listKeySuffixes(storage, ENTRY_PREFIX);
      let failedReadCount = 0;
      for (let start = 0; start < ids.length; start += LOAD_BATCH_SIZE) {
        failedReadCount += await loadBatch(
          ids.slice(start, start + LOAD_BATCH_SIZE),
        );
      }
      const unreadableIds = new Set([
        ...unreadableTexts.keys(),
        ...(await listKeySuffixes(storage, UNREADABLE_PREFIX)),
      ]);
      return {unreadableCount: unreadableIds.size + failedReadCount};
    },
  };
}
