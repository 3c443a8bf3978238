import {isQueuedSave} from '../../models/entry';
import type {Entry, QueuedSave} from '../../models/entry';
import type {PublishState} from '../account-state';
import type {AppConfig, DeviceAdapters, StorageAdapter} from '../adapters';
import type {SessionClient} from '../api/session-client';
import type {ConnectivityService} from '../connectivity-service';
import type {CardRepository} from '../storage/card-repository';
import type {EntryRepository} from '../storage/entry-repository';

/** What synchronisation needs, all bound to one signed-in account. */
export interface SyncContext {
  adapters: Pick<DeviceAdapters, 'files' | 'upload'>;
  api: SessionClient;
  cards: CardRepository;
  config: AppConfig;
  connectivity: ConnectivityService;
  /** Ids known to be deleted, which a feed page fetched earlier must not restore. */
  deletedIds: Set<string>;
  entries: EntryRepository;
  publishState: PublishState;
  storage: StorageAdapter;
}

/** Resolves to false, and changes nothing, if the change in `queuedSave` was replaced or withdrawn. */
export async function updateQueuedSave(
  {entries}: SyncContext,
  queuedSave: QueuedSave,
  transition: (entry: QueuedSave) => Entry | null,
): Promise<boolean> {
  let isCurrent = false;
  await entries.updateEntries([queuedSave.id], entry => {
    if (
      !isQueuedSave(entry) ||
      entry.pendingChange.mutationId !== queuedSave.pendingChange.mutationId
    ) {
      return entry;
    }
    isCurrent = true;
    return transition(entry);
  });
  return isCurrent;
}
