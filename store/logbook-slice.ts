import {createAction} from '@reduxjs/toolkit';
import type {UnknownAction} from '@reduxjs/toolkit';

import {PROJECT_IDS} from '../models/catalog';
import type {ProjectId} from '../models/catalog';
import {isCountedRecord} from '../models/logbook-item';
import type {LogbookItem} from '../models/logbook-item';
import type {LogbookChange, LogbookEvent} from '../services/account-manager';

const BUCKET_COUNT = 256;

export interface LogbookTotals {
  itemCount: number;
  draftCount: number;
  queuedCount: number;
  /** Queued items without a flagged photo. */
  sendableCount: number;
  attentionCount: number;
}

/**
 * A change costs the same in any size of logbook: it copies one bucket, not the collection,
 * and adjusts the totals without a scan. The reducer avoids Immer, which would visit and
 * freeze every item of the initial load.
 */
export interface LogbookState {
  buckets: ReadonlyArray<Record<string, LogbookItem>>;
  totals: LogbookTotals;
  recordCountByProject: Record<ProjectId, number>;
}

const INITIAL_STATE: LogbookState = {
  buckets: Array.from({length: BUCKET_COUNT}, () => ({})),
  totals: {
    itemCount: 0,
    draftCount: 0,
    queuedCount: 0,
    sendableCount: 0,
    attentionCount: 0,
  },
  recordCountByProject: Object.fromEntries(
    PROJECT_IDS.map(id => [id, 0]),
  ) as Record<ProjectId, number>,
};

export const logbookUpdated = createAction<LogbookEvent>('logbook/updated');

// Ids are random UUIDs, so their last two hexadecimal digits spread evenly.
function getBucketIndex(id: string): number {
  return Math.abs(parseInt(id.slice(-2), 16)) || 0;
}

export function findItem(
  {buckets}: LogbookState,
  id: string,
): LogbookItem | undefined {
  return buckets[getBucketIndex(id)]?.[id];
}

function addToTotals(
  state: LogbookState,
  item: LogbookItem,
  increment: 1 | -1,
): void {
  const {totals, recordCountByProject} = state;
  totals.itemCount += increment;
  totals.draftCount += item.badge === 'draft' ? increment : 0;
  totals.queuedCount += item.badge === 'queued' ? increment : 0;
  totals.sendableCount +=
    item.badge === 'queued' && !item.needsAttention ? increment : 0;
  totals.attentionCount += item.needsAttention ? increment : 0;
  if (isCountedRecord(item)) {
    recordCountByProject[item.projectId] += increment;
  }
}

function applyChanges(
  previousState: LogbookState,
  changes: LogbookChange[],
): LogbookState {
  const changedIndices = new Set(changes.map(({id}) => getBucketIndex(id)));
  const state: LogbookState = {
    buckets: previousState.buckets.map((bucket, index) =>
      changedIndices.has(index) ? {...bucket} : bucket,
    ),
    totals: {...previousState.totals},
    recordCountByProject: {...previousState.recordCountByProject},
  };
  for (const {id, item} of changes) {
    const bucket = state.buckets[getBucketIndex(id)] ?? {};
    if (bucket[id]) {
      addToTotals(state, bucket[id], -1);
    }
    if (item === null) {
      delete bucket[id];
    } else {
      addToTotals(state, item, 1);
      bucket[id] = item;
    }
  }
  return state;
}

export function reduceLogbook(
  state = INITIAL_STATE,
  action: UnknownAction,
): LogbookState {
  if (!logbookUpdated.match(action)) {
    return state;
  }
  return action.payload.type === 'cleared'
    ? INITIAL_STATE
    : applyChanges(state, action.payload.changes);
}
