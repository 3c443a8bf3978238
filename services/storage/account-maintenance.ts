import {hasLocalChanges, isFormSuperseded} from '../../models/entry';
import {saveDraft} from '../../models/entry-actions';
import type {StorageAdapter} from '../adapters';
import {CURSOR_KEY} from '../sync/change-feed';
import {createAccountStorage} from './account-storage';
import {CARDS_KEY} from './card-repository';
import {createEntryRepository} from './entry-repository';
import type {EntryRepository} from './entry-repository';
import {createRecoveryRepository} from './recovery-repository';
import type {RecoveryRepository} from './recovery-repository';

/** Moves a Browser's drafts and open forms to an account. Each is copied before it is removed. */
export async function adoptBrowserDrafts(
  deviceStorage: StorageAdapter,
  entries: EntryRepository,
  recovery: RecoveryRepository,
): Promise<void> {
  const browserStorage = createAccountStorage(deviceStorage, null);
  const browserEntries = createEntryRepository(browserStorage);
  const browserRecovery = createRecoveryRepository(browserStorage);
  await Promise.all([
    browserEntries.loadEntries(),
    browserRecovery.loadForms(),
  ]);
  const drafts = browserEntries.getEntries().flatMap(({draft}) => draft ?? []);
  const forms = browserRecovery.getForms();
  for (const draft of drafts) {
    // A form that was open when its session expired left an older copy in the account.
    if (!forms.some(form => form.id === draft.id)) {
      await recovery.removeForm(draft.id);
    }
    await entries.updateEntries([draft.id], entry =>
      isFormSuperseded(draft, entry) ? entry : saveDraft(entry, draft),
    );
    await browserEntries.updateEntries([draft.id], () => null);
  }
  for (const form of forms) {
    await recovery.adoptForm(form);
    await browserRecovery.removeForm(form.id);
  }
}

/** Removes what the server can supply again, and keeps unsent work. */
export async function removeCachedData(
  deviceStorage: StorageAdapter,
  userId: string,
): Promise<void> {
  const storage = createAccountStorage(deviceStorage, userId);
  // The cursor is removed first, so that the feed delivers the removed entries again.
  await storage.removeMany([CURSOR_KEY, CARDS_KEY]);
  const entries = createEntryRepository(storage);
  await entries.loadEntries();
  const cachedEntries = entries
    .getEntries()
    .filter(entry => !hasLocalChanges(entry));
  await entries.updateEntries(
    cachedEntries.map(entry => entry.id),
    () => null,
  );
}

export async function removeAllData(
  deviceStorage: StorageAdapter,
  userId: string,
): Promise<void> {
  const storage = createAccountStorage(deviceStorage, userId);
  await storage.removeMany(await storage.getAllKeys());
}
