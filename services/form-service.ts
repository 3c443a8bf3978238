import {LIMITS} from '../models/catalog';
import type {ProjectId} from '../models/catalog';
import {isFormSuperseded} from '../models/entry';
import type {Entry} from '../models/entry';
import {queueSave, saveDraft} from '../models/entry-actions';
import type {
  EntryForm,
  RecordForm,
  RecordFormValues,
} from '../models/form-types';
import {validateForm} from '../models/form-validation';
import {
  createEditForm,
  createRecordForm,
  createSurveyForm,
} from '../models/form-values';
import type {PhotoSource} from '../models/photo';
import type {AccountManager} from './account-manager';
import {ignoreError} from './async-tasks';
import type {PhotoImportResult, PhotoService} from './photo-service';
import type {SettingsService} from './settings-service';

/** A promise here rejects if the device could not store the form, which must then stay open. */
export interface FormService {
  createRecordForm(
    projectId: ProjectId,
    initialValues?: Partial<RecordFormValues>,
  ): RecordForm;
  createSurveyForm: typeof createSurveyForm;
  /** False if a survey has or had `id`. The server refuses the id of a deleted one. */
  isSurveyIdUnused(id: string): boolean;
  /** The recovery copy, else the draft, else the server's copy. Null while they are loading. */
  openForm(id: string): EntryForm | null;
  saveRecoveryCopy(form: EntryForm): Promise<void>;
  /** Forgets the unsaved changes. A saved draft stays. */
  discardRecoveryCopy(id: string): Promise<void>;
  /** Saves the recovery copy first, because Android may end the app while the camera is open. */
  addPhotos(form: RecordForm, source: PhotoSource): Promise<PhotoImportResult>;
  saveDraft(form: EntryForm): Promise<void>;
  /** Resolves once a valid `form` is on the device. Without a session it is saved as a draft. */
  submitForm(form: EntryForm): Promise<'queued' | 'draft'>;
}

// react-hook-form mutates its values in place.
function cloneForm(form: EntryForm): EntryForm {
  return JSON.parse(JSON.stringify(form));
}

export function createFormService(
  accounts: AccountManager,
  photos: PhotoService,
  settings: SettingsService,
): FormService {
  async function storeEntry(
    form: EntryForm,
    transition: (entry: Entry | null, form: EntryForm) => Entry,
  ): Promise<void> {
    const {entries, recovery} = accounts.getAccount();
    const snapshot = cloneForm(form);
    await entries.updateEntries([form.id], entry =>
      transition(entry, snapshot),
    );
    await recovery.removeForm(form.id).catch(ignoreError);
  }

  async function saveRecoveryCopy(form: EntryForm): Promise<void> {
    const {entries, recovery} = accounts.getAccount();
    if (!isFormSuperseded(form, entries.getEntry(form.id))) {
      await recovery.saveForm(cloneForm(form));
    }
  }

  return {
    createSurveyForm,
    saveRecoveryCopy,
    createRecordForm: (projectId, initialValues) =>
      createRecordForm(projectId, settings.state.getValue(), initialValues),
    discardRecoveryCopy: async id =>
      accounts.getAccount().recovery.removeForm(id),
    isSurveyIdUnused: id => accounts.getAccount().entries.getEntry(id) === null,
    saveDraft: form => storeEntry(form, saveDraft),
    openForm(id) {
      if (accounts.state.getValue().loadStatus === 'loading') {
        return null;
      }
      const {entries, recovery} = accounts.getAccount();
      const entry = entries.getEntry(id);
      const storedForm =
        recovery.getForms().find(form => form.id === id) ?? entry?.draft;
      if (storedForm) {
        return cloneForm(storedForm);
      }
      return entry?.serverRecord
        ? createEditForm(entry.serverRecord, settings.state.getValue())
        : null;
    },
    async addPhotos(form, source) {
      const freeSlotCount = LIMITS.maxPhotoCount - form.values.photos.length;
      if (freeSlotCount <= 0) {
        return {status: 'cancelled'};
      }
      await saveRecoveryCopy(form);
      return photos.importPhotos(source, freeSlotCount);
    },
    async submitForm(form) {
      const [error] = validateForm(form);
      if (error) {
        throw new Error(`Form field ${error.field} is invalid: ${error.code}`);
      }
      const isSignedIn = accounts.getAccount().sync !== null;
      await storeEntry(form, isSignedIn ? queueSave : saveDraft);
      return isSignedIn ? 'queued' : 'draft';
    },
  };
}
