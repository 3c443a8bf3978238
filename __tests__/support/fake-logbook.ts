import type {
  ChangePage,
  FindRecord,
  RecordInput,
  Survey,
  SurveyInput,
  UserCard,
} from '../../models/api-types';
import {createErrorResponse, createJsonResponse} from './fake-http';
import type {FakeResponse} from './fake-http';

export type EntryInput = RecordInput | SurveyInput;
export type EntryUpdate = EntryInput & {version: number; mutationId: string};
type StoredEntry = FindRecord | Survey;

function isRecord(entry: StoredEntry): entry is FindRecord {
  return 'projectId' in entry;
}

export function createStoredEntry(input: EntryInput): StoredEntry {
  const now = new Date().toISOString();
  const metadata = {version: 1, createdAt: now, updatedAt: now};
  if (!('projectId' in input)) {
    return {...input, ...metadata};
  }
  return {
    ...input,
    ...metadata,
    state: 'submitted',
    rejectReason: null,
    originalSpeciesId: input.speciesId,
    isCountOnly: false,
    isRemovedFromPublic: false,
    history: [],
    submittedAt: now,
  };
}

/** One user's records, surveys, photos and cards on the API stand-in. */
export class FakeLogbook {
  readonly photoIds = new Set<string>();
  readonly deletedIds = new Set<string>();
  readonly unlockedCards: UserCard[] = [];
  /** The result of every applied POST and PUT. A replay adds nothing. */
  readonly appliedSaves: StoredEntry[] = [];
  /** The next new record unlocks these. Unlock rules exist only on the real server. */
  nextCardIds = ['card-01'];
  private readonly entries = new Map<string, StoredEntry>();
  private readonly lastMutationIds = new Map<string, string>();
  /** A cursor is an index into this log. */
  private readonly changedIds: string[] = [];

  getRecords() {
    return [...this.entries.values()].filter(isRecord);
  }

  getSurveys() {
    return [...this.entries.values()].filter(entry => !isRecord(entry));
  }

  createEntry(input: EntryInput): FakeResponse {
    if (this.deletedIds.has(input.id)) {
      return createErrorResponse(410, 'record_deleted');
    }
    const existingEntry = this.entries.get(input.id);
    return existingEntry
      ? this.describeEntry(existingEntry)
      : this.saveEntry(createStoredEntry(input));
  }

  updateEntry({version, mutationId, ...input}: EntryUpdate): FakeResponse {
    const entry = this.entries.get(input.id);
    if (entry === undefined) {
      return this.deletedIds.has(input.id)
        ? createErrorResponse(410, 'record_deleted')
        : createErrorResponse(404, 'not_found');
    }
    if (this.lastMutationIds.get(entry.id) === mutationId) {
      return this.describeEntry(entry);
    }
    if (isRecord(entry) && entry.state === 'rejected') {
      return createErrorResponse(409, 'record_rejected', {
        currentRecord: entry,
      });
    }
    if (entry.version !== version) {
      return createErrorResponse(
        409,
        'version_conflict',
        isRecord(entry) ? {currentRecord: entry} : {currentSurvey: entry},
      );
    }
    const state = isRecord(entry) && {state: 'submitted' as const};
    return this.saveEntry(
      {...entry, ...input, ...state, version: version + 1},
      mutationId,
    );
  }

  /** Changes an entry as a verifier or the user's other phone would. */
  changeEntry(id: string, changes: Partial<FindRecord> | Partial<Survey>) {
    const entry = this.entries.get(id)!;
    this.storeEntry({...entry, ...changes, version: entry.version + 1});
  }

  deleteEntry(id: string): FakeResponse {
    this.entries.delete(id);
    this.deletedIds.add(id);
    this.changedIds.push(id);
    return {status: 204};
  }

  /** What the real server does after seven days. */
  purgeUnclaimedPhotos() {
    this.photoIds.clear();
    this.getRecords()
      .flatMap(record => record.photoIds)
      .forEach(photoId => this.photoIds.add(photoId));
  }

  listChanges(cursor: number, pageSize: number): ChangePage {
    const end = Math.min(cursor + pageSize, this.changedIds.length);
    const ids = [...new Set(this.changedIds.slice(cursor, end))];
    const entries = ids.flatMap(id => this.entries.get(id) ?? []);
    return {
      records: entries.filter(isRecord),
      surveys: entries.filter((entry): entry is Survey => !isRecord(entry)),
      deletedIds: ids.filter(id => this.deletedIds.has(id)),
      nextCursor: String(end),
      hasMore: end < this.changedIds.length,
    };
  }

  private saveEntry(entry: StoredEntry, mutationId?: string): FakeResponse {
    const fieldErrors = (isRecord(entry) ? entry.photoIds : []).flatMap(
      (photoId, index) =>
        this.photoIds.has(photoId)
          ? []
          : {
              field: `photoIds.${index}`,
              code: 'photo_missing' as const,
              message: '',
            },
    );
    if (fieldErrors.length > 0) {
      return createErrorResponse(422, 'validation_failed', {fieldErrors});
    }
    if (isRecord(entry) && !this.entries.has(entry.id)) {
      this.unlockCards(entry);
    }
    if (mutationId !== undefined) {
      this.lastMutationIds.set(entry.id, mutationId);
    }
    this.appliedSaves.push(entry);
    this.storeEntry(entry);
    return this.describeEntry(entry);
  }

  private storeEntry(entry: StoredEntry) {
    this.entries.set(entry.id, entry);
    this.changedIds.push(entry.id);
  }

  private unlockCards({id, createdAt}: FindRecord) {
    for (const cardId of this.nextCardIds.splice(0)) {
      this.unlockedCards.push({
        cardId,
        unlockedAt: createdAt,
        triggeringRecordId: id,
      });
    }
  }

  private describeEntry(entry: StoredEntry) {
    const unlockedCards = this.unlockedCards.filter(
      card => card.triggeringRecordId === entry.id,
    );
    return createJsonResponse(
      isRecord(entry) ? {record: entry, unlockedCards} : {survey: entry},
    );
  }
}
