import {isFormSuperseded} from '../models/entry';
import type {EntryForm} from '../models/form-types';
import type {PublishState, UnfinishedForm} from './account-state';
import type {AppConfig, DeviceAdapters} from './adapters';
import type {SessionClient} from './api/session-client';
import {ignoreError, shareConcurrentCalls} from './async-tasks';
import type {ConnectivityService} from './connectivity-service';
import type {PhotoService} from './photo-service';
import {adoptBrowserDrafts} from './storage/account-maintenance';
import {createAccountStorage} from './storage/account-storage';
import {createCardRepository} from './storage/card-repository';
import type {CardRepository} from './storage/card-repository';
import {createEntryRepository} from './storage/entry-repository';
import type {EntryRepository} from './storage/entry-repository';
import {
  deleteOrphanedPhotos,
  deleteReleasedPhotos,
  getUsedPhotoPaths,
} from './storage/photo-files';
import {createRecoveryRepository} from './storage/recovery-repository';
import type {RecoveryRepository} from './storage/recovery-repository';
import {createSyncService} from './sync-service';
import type {SyncService} from './sync-service';

export interface AccountDependencies {
  adapters: DeviceAdapters;
  config: AppConfig;
  connectivity: ConnectivityService;
  photos: PhotoService;
}

/** The data of one signed-in user, or of the Browser, for as long as they are current. */
export interface Account {
  cards: CardRepository;
  entries: EntryRepository;
  recovery: RecoveryRepository;
  /** Null for the Browser. */
  sync: SyncService | null;
  /** Does nothing once it has succeeded. A failure is published as `loadStatus`, not thrown. */
  loadData(): Promise<void>;
  close(): Promise<void>;
}

function describeForm(form: EntryForm): UnfinishedForm {
  return form.kind === 'record'
    ? {kind: 'record', id: form.id, projectId: form.values.projectId}
    : {kind: 'survey', id: form.id};
}

export function openAccount(
  dependencies: AccountDependencies,
  api: SessionClient | null,
  publishState: PublishState,
): Account {
  const {adapters, photos} = dependencies;
  const storage = createAccountStorage(adapters.storage, api?.userId ?? null);
  const cards = createCardRepository(storage, publishState);
  const entries = createEntryRepository(storage);
  const recovery = createRecoveryRepository(storage);
  const sync =
    api &&
    createSyncService({
      ...dependencies,
      api,
      cards,
      deletedIds: new Set(),
      entries,
      publishState,
      storage,
    });
  let isLoaded = false;

  recovery.subscribe(forms =>
    publishState({unfinishedForms: forms.map(describeForm)}),
  );

  async function removeSupersededForms(): Promise<void> {
    const forms = recovery
      .getForms()
      .filter(form => isFormSuperseded(form, entries.getEntry(form.id)));
    await Promise.allSettled(forms.map(form => recovery.removeForm(form.id)));
  }

  function startPhotoCleanup(): void {
    // A Browser's form can share its files with a draft of an account whose session expired.
    if (api !== null) {
      deleteReleasedPhotos(adapters.files, entries, recovery);
    }
    const usedPaths = getUsedPhotoPaths(entries, recovery);
    deleteOrphanedPhotos(
      adapters,
      path => usedPaths.has(path) || photos.wasImportedSinceLaunch(path),
    ).catch(ignoreError);
  }

  // Adoption comes first, because the Browser's copy of a form is newer than the account's.
  async function loadForms(): Promise<void> {
    if (api !== null) {
      await adoptBrowserDrafts(adapters.storage, entries, recovery).catch(
        ignoreError,
      );
    }
    await recovery.loadForms();
  }

  async function loadData(): Promise<void> {
    if (isLoaded) {
      return;
    }
    const [{unreadableCount}] = await Promise.all([
      entries.loadEntries(),
      loadForms(),
      cards.loadCards(),
    ]);
    await removeSupersededForms();
    isLoaded = true;
    publishState({loadStatus: 'loaded', unreadableCount});
    startPhotoCleanup();
  }

  return {
    cards,
    entries,
    recovery,
    sync,
    loadData: shareConcurrentCalls(() =>
      loadData().catch(() => publishState({loadStatus: 'failed'})),
    ),
    close() {
      sync?.stop();
      return storage.close();
    },
  };
}
