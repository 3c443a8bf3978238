import {z} from 'zod';

import type {ChangePage} from '../../models/api-types';
import type {ServerRecord} from '../../models/entry';
import {
  applyServerDeletion,
  applyServerRecord,
} from '../../models/sync-transitions';
import {
  defineFormat,
  encodeDocument,
  readCachedDocument,
} from '../storage/stored-document';
import type {SyncContext} from './sync-context';

export const CURSOR_KEY = 'cursor';

const CURSOR_FORMAT = defineFormat<string>(z.string());
// A full page can take a minute on a slow link that uploads share.
const PAGE_TIMEOUT_MS = 120_000;

function applyPage(
  {deletedIds, entries}: SyncContext,
  page: ChangePage,
): Promise<void> {
  page.deletedIds.forEach(id => deletedIds.add(id));
  const recordsById = new Map<string, ServerRecord>(
    [...page.records, ...page.surveys].map(record => [record.id, record]),
  );
  return entries.updateEntries(
    [...recordsById.keys(), ...page.deletedIds],
    (entry, id) => {
      const record = recordsById.get(id);
      return record && !deletedIds.has(id)
        ? applyServerRecord(entry, record)
        : applyServerDeletion(entry);
    },
  );
}

/** Applies every change since the stored cursor, which advances only after its page is stored. */
export async function downloadChanges(context: SyncContext): Promise<void> {
  const {api, storage} = context;
  let cursor =
    (await readCachedDocument(storage, CURSOR_KEY, CURSOR_FORMAT)) ?? undefined;
  let hasMore = true;
  while (hasMore) {
    const query = {mine: 1, cursor};
    const page = await api.request(
      client => client.GET('/records', {params: {query}}),
      {timeoutMs: PAGE_TIMEOUT_MS},
    );
    await applyPage(context, page);
    await storage.setItem(
      CURSOR_KEY,
      encodeDocument(CURSOR_FORMAT, page.nextCursor),
    );
    cursor = page.nextCursor;
    hasMore = page.hasMore;
  }
}
