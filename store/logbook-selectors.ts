import {createSelector} from '@reduxjs/toolkit';

import type {CardProgress, UserCard} from '../models/api-types';
import type {LogbookItem} from '../models/logbook-item';
import type {AccountState, UnfinishedForm} from '../services/account-state';
import type {RootState} from '.';
import {findItem} from './logbook-slice';
import type {LogbookState, LogbookTotals} from './logbook-slice';

export const selectLogbookItem = (
  state: RootState,
  id: string,
): LogbookItem | undefined => findItem(state.logbook, id);

/** Unordered. Its cost grows with the logbook, so screens read it through `useLogbookItems`. */
export const selectLogbookItems = createSelector(
  [(state: RootState) => state.logbook.buckets],
  (buckets): LogbookItem[] => buckets.flatMap(bucket => Object.values(bucket)),
);

export const selectLogbookTotals = (state: RootState): LogbookTotals =>
  state.logbook.totals;

export const selectRecordCountByProject = (
  state: RootState,
): LogbookState['recordCountByProject'] => state.logbook.recordCountByProject;

export const selectLoadStatus = (
  state: RootState,
): AccountState['loadStatus'] => state.account.loadStatus;

export const selectFeedStatus = (
  state: RootState,
): AccountState['feedStatus'] => state.account.feedStatus;

export const selectUnreadableCount = (state: RootState): number =>
  state.account.unreadableCount;

export const selectUnfinishedForms = (state: RootState): UnfinishedForm[] =>
  state.account.unfinishedForms;

/** Whether an attempt is running for the entry `id`, or without `id`, for any entry. */
export const selectIsSending = (
  {account: {sendingIds}, isConnected}: RootState,
  id?: string,
): boolean =>
  isConnected &&
  (id === undefined ? sendingIds.length > 0 : sendingIds.includes(id));

export const selectUnlockedCards = (state: RootState): UserCard[] =>
  state.account.cards.unlockedCards;

export const selectCardProgress = (state: RootState): CardProgress[] =>
  state.account.cards.progress;

export const selectPendingRevealCardIds = (state: RootState): string[] =>
  state.account.cards.pendingRevealCardIds;
