import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import type {RootState} from '../../store';
import {useAppSelector, useServices} from '../../store/hooks';
import {
  selectIsSending,
  selectLogbookItems,
  selectLogbookTotals,
} from '../../store/logbook-selectors';
import {selectIsConnected} from '../../store/selectors';
import {Banner} from '../generic/Banner';
import {useIsCompact} from '../generic/use-is-compact';
import {ActionBanner} from './ActionBanner';
import {useOpenItem} from './use-open-item';

function AttentionBanner({count}: {count: number}): ReactElement {
  const {t} = useTranslation();
  const store = useStore<RootState>();
  const openItem = useOpenItem();

  // The logbook is scanned on press, so that Home's render cost is independent of its size.
  function openFirstProblem(): void {
    const item = selectLogbookItems(store.getState()).find(
      ({needsAttention}) => needsAttention,
    );
    if (item) {
      openItem(item);
    }
  }

  return (
    <ActionBanner
      tone="danger"
      icon={TriangleAlert}
      message={t('logbook.sync.attention', {count})}
      actionLabel={t('logbook.sync.review')}
      onPress={openFirstProblem}
    />
  );
}

function QueueBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {account} = useServices();
  const {sendableCount: count} = useAppSelector(selectLogbookTotals);
  const isConnected = useAppSelector(selectIsConnected);
  const isSending = useAppSelector(selectIsSending);

  if (!isConnected) {
    return (
      <Banner
        isFullWidth
        icon={CloudOff}
        title={t('logbook.sync.offlineTitle')}
        message={
          count > 0
            ? t('logbook.sync.offline', {count})
            : t('logbook.sync.offlineIdle')
        }
      />
    );
  }
  if (isSending && count > 0) {
    return (
      <Banner
        isFullWidth
        tone="primary"
        icon={CloudUpload}
        title={t('logbook.sync.sending', {count})}
        message={t('logbook.sync.keepOpen')}
      />
    );
  }
  return count > 0 ? (
    <ActionBanner
      tone="warning"
      icon={Clock}
      title={t('logbook.sync.waiting', {count})}
      message={t('logbook.sync.keepOpen')}
      actionLabel={t('logbook.retryNow')}
      onPress={account.synchronize}
    />
  ) : null;
}

export function SyncBanner(): ReactElement {
  const {attentionCount} = useAppSelector(selectLogbookTotals);
  const isCompact = useIsCompact();
  // At large text sizes, two banners would leave no room for the screen's content.
  const hasQueueBanner = !isCompact || attentionCount === 0;
  return (
    <>
      {hasQueueBanner && <QueueBanner />}
      {attentionCount > 0 && <AttentionBanner count={attentionCount} />}
    </>
  );
}
