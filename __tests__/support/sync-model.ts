import type {EntryForm} from '../../models/form-types';
import {getFormPhotos} from '../../models/form-values';
import type {LogbookItem} from '../../models/logbook-item';
import type {FakeLogbook} from './fake-logbook';

/** `interrupted`: the process was killed before the user saw a result, so either result is correct. */
export type ActionOutcome = 'succeeded' | 'failed' | 'interrupted';

interface ExpectedEntry {
  id: string;
  /** The server must end with one of these. Null means that it has no such entry. */
  allowedForms: Array<EntryForm | null>;
  isDeletedByUser: boolean;
  isDeletedOnServer: boolean;
}

/** What one user is entitled to expect, given the results that the app reported to them. */
export class SyncModel {
  readonly entries: ExpectedEntry[] = [];

  constructor(readonly serverLogbook: FakeLogbook) {}

  selectEntry(entryIndex: number): ExpectedEntry | undefined {
    return this.entries[entryIndex % this.entries.length];
  }

  findServerEntry(id: string) {
    return this.getServerEntries().find(entry => entry.id === id);
  }

  recordSubmission(form: EntryForm, outcome: ActionOutcome) {
    let entry = this.entries.find(({id}) => id === form.id);
    if (entry === undefined) {
      entry = {
        id: form.id,
        allowedForms: [null],
        isDeletedByUser: false,
        isDeletedOnServer: false,
      };
      this.entries.push(entry);
    }
    this.recordAction(entry, form, outcome);
  }

  recordDeletion(entry: ExpectedEntry, outcome: ActionOutcome) {
    entry.isDeletedByUser ||= outcome === 'succeeded';
    this.recordAction(entry, null, outcome);
  }

  /** Holds after every step: no deleted entry and no other account's entry is ever shown. */
  checkVisibleItems(items: LogbookItem[]) {
    const allowedIds = this.entries
      .filter(entry => !entry.isDeletedByUser)
      .map(entry => entry.id);
    expect(items.filter(item => !allowedIds.includes(item.id))).toEqual([]);
  }

  /** Holds once the faults have ended and the queue has drained. */
  checkFinalState(items: LogbookItem[]) {
    this.checkVisibleItems(items);
    this.entries.forEach(entry => this.checkServerEntry(entry));
    // Every submission has unique notes.
    const appliedNotes = this.serverLogbook.appliedSaves.map(
      ({notes}) => notes,
    );
    expect(appliedNotes).toEqual([...new Set(appliedNotes)]);
    const describeEntries = (entries: Array<{id: string; notes: string}>) =>
      entries.map(({id, notes}) => `${id} ${notes}`).sort();
    const synchronizedItems = items.filter(
      item => item.conflict !== 'record_deleted',
    );
    expect(
      synchronizedItems.filter(item => item.badge !== 'submitted'),
    ).toEqual([]);
    expect(describeEntries(synchronizedItems)).toEqual(
      describeEntries(this.getServerEntries()),
    );
  }

  private getServerEntries() {
    return [
      ...this.serverLogbook.getRecords(),
      ...this.serverLogbook.getSurveys(),
    ];
  }

  private recordAction(
    entry: ExpectedEntry,
    form: EntryForm | null,
    outcome: ActionOutcome,
  ) {
    if (outcome !== 'failed') {
      entry.allowedForms =
        outcome === 'succeeded' ? [form] : [...entry.allowedForms, form];
    }
  }

  private checkServerEntry({
    id,
    allowedForms,
    isDeletedOnServer,
  }: ExpectedEntry) {
    const serverEntry = this.findServerEntry(id);
    const forms = isDeletedOnServer ? [null] : allowedForms;
    expect(forms.map(form => form?.values.notes)).toContain(serverEntry?.notes);
    if (serverEntry && 'photoIds' in serverEntry) {
      const photos = getFormPhotos(
        forms.find(form => form?.values.notes === serverEntry.notes),
      );
      expect(serverEntry.photoIds).toEqual(photos.map(photo => photo.id));
    }
  }
}
