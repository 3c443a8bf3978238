import {useState} from 'react';

import {LIMITS} from '../../models/catalog';
import {includesVersion, isReported} from '../../models/verification';
import type {RecordVersion, ReviewRecord} from '../../models/verification';

interface BatchSelection {
  selectedRecords: ReviewRecord[];
  toggleRecord(record: ReviewRecord): void;
  markRecordsSeen(records: ReviewRecord[]): void;
  /** Selects the records that have been on screen, except reported ones. */
  selectSeenRecords(): void;
  clearSelection(): void;
}

/** The selection holds versions, so a record that changes is no longer selected. */
export function useBatchSelection(records: ReviewRecord[]): BatchSelection {
  const [selection, setSelection] = useState<RecordVersion[]>([]);
  const [seenVersions] = useState(() => new Map<string, number>());
  const selectedRecords = records.filter(record =>
    includesVersion(selection, record),
  );
  const selectRecords = (versions: RecordVersion[]): void =>
    setSelection(versions.slice(0, LIMITS.maxPageSize));

  return {
    selectedRecords,
    toggleRecord: record =>
      selectRecords(
        selectedRecords.includes(record)
          ? selectedRecords.filter(other => other !== record)
          : [...selectedRecords, record],
      ),
    markRecordsSeen: seenRecords =>
      seenRecords.forEach(({id, version}) => seenVersions.set(id, version)),
    selectSeenRecords: () =>
      selectRecords(
        records.filter(
          record =>
            seenVersions.get(record.id) === record.version &&
            !isReported(record),
        ),
      ),
    clearSelection: () => setSelection([]),
  };
}
