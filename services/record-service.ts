import {
  clearPhotoFlags,
  discardDraft,
  queueDelete,
  queueMergedSave,
  removeFlaggedPhoto,
  returnToDraft,
  saveDraft,
} from '../models/entry-actions';
import {copyForm, createEditForm} from '../models/form-values';
import type {AccountManager} from './account-manager';
import {ignoreError} from './async-tasks';
import type {SettingsService} from './settings-service';
import type {EntryTransition} from './storage/entry-repository';

/** Actions on a record or survey in the logbook. All work offline, and reject if storage fails. */
export interface RecordService {
  deleteEntry(id: string): Promise<void>;
  /** The logbook hides these entries, but the server may still have them. */
  countUnsentDeletions(): number;
  /** Resolves to false if the request was sent in the meantime. */
  returnToDraft(id: string): Promise<boolean>;
  /** Overrides the backoff and retries flagged photos. */
  retryEntry(id: string): Promise<void>;
  removeFlaggedPhoto(id: string, photoId: string): Promise<void>;
  /** "Send mine" after a version conflict: only the fields that the user changed. */
  sendMyChanges(id: string): Promise<void>;
  /** "Keep theirs": drops an unsent edit and shows the server's copy, if there is one. */
  discardMyChanges(id: string): Promise<void>;
  /** Resolves to the new draft's id. An edit that met a conflict moves to the new draft. */
  copyAsDraft(id: string): Promise<string>;
}

export function createRecordService(
  accounts: AccountManager,
  settings: SettingsService,
): RecordService {
  async function updateEntry(
    id: string,
    transition: EntryTransition,
  ): Promise<void> {
    await accounts.getAccount().entries.updateEntries([id], transition);
  }

  async function dropDraft(
    id: string,
    transition: EntryTransition,
  ): Promise<void> {
    const {entries, recovery} = accounts.getAccount();
    await entries.updateEntries([id], transition);
    await recovery.removeForm(id).catch(ignoreError);
  }

  return {
    deleteEntry: id => dropDraft(id, queueDelete),
    countUnsentDeletions: () =>
      accounts
        .getAccount()
        .entries.getLocallyChangedEntries()
        .filter(entry => entry.pendingChange?.type === 'delete').length,
    discardMyChanges: id => dropDraft(id, discardDraft),
    removeFlaggedPhoto: (id, photoId) =>
      updateEntry(id, entry => removeFlaggedPhoto(entry, photoId)),
    sendMyChanges: id =>
      updateEntry(id, entry =>
        queueMergedSave(entry, settings.state.getValue().language),
      ),
    async returnToDraft(id) {
      const {entries} = accounts.getAccount();
      await entries.updateEntries([id], returnToDraft);
      const entry = entries.getEntry(id);
      return Boolean(entry?.draft && !entry.pendingChange);
    },
    async retryEntry(id) {
      const {entries, sync} = accounts.getAccount();
      await entries.updateEntries([id], clearPhotoFlags);
      sync?.retryNow(id);
    },
    async copyAsDraft(id) {
      const {entries} = accounts.getAccount();
      const entry = entries.getEntry(id);
      const form =
        entry?.draft ??
        (entry?.serverRecord &&
          createEditForm(entry.serverRecord, settings.state.getValue()));
      if (!form) {
        throw new Error(`Entry ${id} has no content to copy`);
      }
      const copy = copyForm(form);
      await entries.updateEntries([copy.id], () => saveDraft(null, copy));
      if (entry?.conflict) {
        await entries.updateEntries([id], discardDraft);
      }
      return copy.id;
    },
  };
}
