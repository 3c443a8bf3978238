import {useIsFocused} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useDeferredValue, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {LogbookQuery} from '../../models/logbook-query';
import {useLogbookItems} from '../../store/hooks';
import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {EmptyState} from '../generic/EmptyState';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import {useStartRecord} from '../onboarding/use-start-record';
import {EmptyLogbook} from './EmptyLogbook';
import {LogbookFilters} from './LogbookFilters';
import {LogbookList} from './LogbookList';
import {LogbookNotices} from './LogbookNotices';
import {SyncBanner} from './SyncBanner';
import {useLogbookSearch} from './use-logbook-search';

const NO_FILTERS = {searchText: '', projectId: null};
const INITIAL_QUERY: LogbookQuery = {...NO_FILTERS, sortOrder: 'newest'};

function NoMatches({onClear}: {onClear: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      scene="empty-sea"
      title={t('logbook.noMatch.title')}
      message={t('logbook.noMatch.message')}>
      <Button
        variant="outline"
        label={t('logbook.noMatch.clear')}
        onPress={onClear}
      />
    </EmptyState>
  );
}

export function LogbookTab(): ReactElement {
  const {t} = useTranslation();
  const startRecord = useStartRecord();
  const items = useLogbookItems(useIsFocused());
  const [query, setQuery] = useState(INITIAL_QUERY);
  // Deferred, so that typing stays responsive in a large logbook.
  const appliedQuery = useDeferredValue(query);
  const matchingItems = useLogbookSearch(items, appliedQuery);
  const hasItems = items.length > 0;

  const header = (
    <Column gap="md">
      <ScreenTitle
        title={t('common.tabs.logbook')}
        count={hasItems ? matchingItems.length : undefined}>
        {hasItems && (
          <Button
            icon={Plus}
            label={t('projects.record')}
            onPress={startRecord}
          />
        )}
      </ScreenTitle>
      <LogbookNotices hasItems={hasItems} />
      {hasItems && <LogbookFilters query={query} onChange={setQuery} />}
    </Column>
  );
  return (
    <Screen layout="fixed" banner={<SyncBanner />}>
      <LogbookList
        items={matchingItems}
        sortOrder={appliedQuery.sortOrder}
        header={header}
        emptyState={
          hasItems ? (
            <NoMatches onClear={() => setQuery({...query, ...NO_FILTERS})} />
          ) : (
            <EmptyLogbook />
          )
        }
      />
    </Screen>
  );
}
