import type {EntryForm} from '../../models/form-types';
import type {StorageAdapter} from '../adapters';
import {createKeyedMutex} from '../async-tasks';
import {createEmitter} from '../observable';
import type {Emitter} from '../observable';
import {listKeySuffixes} from './account-storage';
import {FORM_FORMAT} from './entry-format';
import {encodeDocument, readCachedDocument} from './stored-document';

const RECOVERY_PREFIX = 'recovery/';

/** Copies of open forms, which persist across restarts but are not logbook entries. */
export interface RecoveryRepository {
  /** Emits when a form is added or removed, and not when its values change. */
  subscribe: Emitter<EntryForm[]>['subscribe'];
  getForms(): EntryForm[];
  loadForms(): Promise<void>;
  saveForm(form: EntryForm): Promise<void>;
  /** Saves `form` unless its id has already been loaded, saved or removed here. */
  adoptForm(form: EntryForm): Promise<void>;
  removeForm(id: string): Promise<void>;
}

export function createRecoveryRepository(
  storage: StorageAdapter,
): RecoveryRepository {
  // Null marks a removed form, so that a load in progress cannot restore it.
  const forms = new Map<string, EntryForm | null>();
  const storedForms = new Map<string, EntryForm | null>();
  const runExclusively = createKeyedMutex();
  const {emit, subscribe} = createEmitter<EntryForm[]>();
  const getForms = (): EntryForm[] =>
    [...forms.values()].filter(form => form !== null);

  function cacheForm(id: string, form: EntryForm | null): void {
    const wasPresent = Boolean(forms.get(id));
    forms.set(id, form);
    if (wasPresent !== (form !== null)) {
      emit(getForms());
    }
  }

  // Stores the newest value, so keystrokes made during one write share the next.
  async function writeForm(id: string): Promise<void> {
    const form = forms.get(id) ?? null;
    if (form === storedForms.get(id)) {
      return;
    }
    if (form === null) {
      await storage.removeMany([RECOVERY_PREFIX + id]);
    } else {
      await storage.setItem(
        RECOVERY_PREFIX + id,
        encodeDocument(FORM_FORMAT, form),
      );
    }
    storedForms.set(id, form);
  }

  function replaceForm(id: string, form: EntryForm | null): Promise<void> {
    cacheForm(id, form);
    return runExclusively([id], () => writeForm(id));
  }

  return {
    subscribe,
    getForms,
    saveForm: form => replaceForm(form.id, form),
    adoptForm: form =>
      replaceForm(
        form.id,
        forms.has(form.id) ? (forms.get(form.id) ?? null) : form,
      ),
    removeForm: id => replaceForm(id, null),
    async loadForms() {
      for (const id of await listKeySuffixes(storage, RECOVERY_PREFIX)) {
        const form = await readCachedDocument(
          storage,
          RECOVERY_PREFIX + id,
          FORM_FORMAT,
        );
        if (form !== null && !forms.has(id)) {
          cacheForm(id, form);
        }
      }
    },
  };
}
