import type {RootState} from '../../store';
import {useAppSelector} from '../../store/hooks';
import {
  selectFeedStatus,
  selectLoadStatus,
} from '../../store/logbook-selectors';
import {selectIsConnected, selectUser} from '../../store/selectors';

export type LogbookStatus =
  'loading' | 'storage_failed' | 'signed_out' | 'feed_failed' | 'loaded';

function selectLogbookStatus(state: RootState): LogbookStatus {
  const loadStatus = selectLoadStatus(state);
  if (loadStatus !== 'loaded') {
    return loadStatus === 'failed' ? 'storage_failed' : 'loading';
  }
  if (selectUser(state) === null) {
    return 'signed_out';
  }
  // Offline, the stored logbook is all there is, and the sync banner says why.
  const feedStatus = selectIsConnected(state)
    ? selectFeedStatus(state)
    : 'idle';
  if (feedStatus === 'idle') {
    return 'loaded';
  }
  return feedStatus === 'failed' ? 'feed_failed' : 'loading';
}

export function useLogbookStatus(): LogbookStatus {
  return useAppSelector(selectLogbookStatus);
}
