import {coalesceCalls, ignoreError} from './async-tasks';
import {downloadChanges} from './sync/change-feed';
import {createChangeQueue} from './sync/change-queue';
import type {ChangeQueue} from './sync/change-queue';
import type {SyncContext} from './sync/sync-context';

export interface SyncService extends ChangeQueue {
  /** Fetches changed records and the cards. A failure is published as `feedStatus`, not thrown. */
  refreshLogbook(): Promise<void>;
}

export function createSyncService(context: SyncContext): SyncService {
  const {api, cards, publishState} = context;

  const refreshCards = coalesceCalls(() =>
    api
      .request(client => client.GET('/cards'))
      .then(cards.applyCollection)
      .catch(ignoreError),
  );

  const refreshRecords = coalesceCalls(async () => {
    publishState({feedStatus: 'refreshing'});
    try {
      await downloadChanges(context);
      publishState({feedStatus: 'idle'});
    } catch {
      publishState({feedStatus: 'failed'});
    }
  });

  return {
    ...createChangeQueue(context, refreshCards),
    async refreshLogbook() {
      await Promise.all([refreshRecords(), refreshCards()]);
    },
  };
}
