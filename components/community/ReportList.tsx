import {FlashList} from '@shopify/flash-list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {sumGridCellCounts} from '../../models/community';
import {spacing} from '../../stylesheets';
import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {Divider} from '../generic/Divider';
import {EmptyState} from '../generic/EmptyState';
import {ErrorState} from '../generic/ErrorState';
import {IconButton} from '../generic/IconButton';
import {LoadingRows} from '../generic/LoadingRows';
import {Panel} from '../generic/Panel';
import {Row} from '../generic/Row';
import {FallbackNote, OutdatedNote, RoundingNote} from './Notes';
import {ProjectCounts} from './ProjectCounts';
import {RadiusControl} from './RadiusControl';
import {ReportRow} from './ReportRow';
import {useCommunityReports} from './use-community-data';
import type {ReportsResult} from './use-community-data';
import type {CommunitySearch} from './use-community-search';
import {useEmptyArea} from './use-empty-area';

interface ListPartProps {
  search: CommunitySearch;
  result: ReportsResult;
}

function refetchList({search, result}: ListPartProps): Promise<unknown> {
  return Promise.all([result.refetch(), search.pointsResult.refetch()]);
}

function ListHeader({search: {area}, result}: ListPartProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Column gap="sm" style={styles.header}>
      <Row>
        <RadiusControl area={area} style={styles.radiusControl} />
        <IconButton
          icon={LocateFixed}
          label={t('community.useLocation')}
          onPress={area.searchAroundUser}
        />
      </Row>
      {area.isFallback && <FallbackNote />}
      {result.status === 'outdated' && <OutdatedNote />}
    </Column>
  );
}

function EmptyList(props: ListPartProps): ReactElement | null {
  const {result, search} = props;
  const {title, message, primary, secondary} = useEmptyArea(search);
  const statuses = [result.status, search.pointsResult.status];
  if (statuses.includes('failed')) {
    return <ErrorState onRetry={() => refetchList(props)} />;
  }
  if (statuses.includes('loading')) {
    return (
      <Column style={styles.loading}>
        <LoadingRows rowCount={6} />
      </Column>
    );
  }
  if (search.pointsResult.points.length > 0) {
    return null;
  }
  return (
    <EmptyState scene="empty-sea" title={title} message={message}>
      <Button {...primary} />
      {secondary && <Button variant="text" {...secondary} />}
    </EmptyState>
  );
}

function ListFooter({search, result}: ListPartProps): ReactElement {
  const {t} = useTranslation();
  const counts = sumGridCellCounts(search.pointsResult.points);
  if (result.isFetchingNextPage) {
    return <LoadingRows rowCount={2} />;
  }
  return (
    <Column gap="lg" style={styles.footer}>
      {result.reports.length > 0 && <RoundingNote />}
      {counts.length > 0 && (
        <Panel>
          <ProjectCounts
            title={t('community.counts.areaTitle')}
            counts={counts}
          />
        </Panel>
      )}
    </Column>
  );
}

export function ReportList({search}: {search: CommunitySearch}): ReactElement {
  const {area, query} = search;
  const result = useCommunityReports(query, area.isPending);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    if (!area.isPending) {
      setIsRefreshing(true);
      await refetchList({search, result});
      setIsRefreshing(false);
    }
  }

  return (
    <FlashList
      data={result.reports}
      keyExtractor={report => report.id}
      renderItem={({item}) => (
        <ReportRow report={item} userPosition={area.userPosition} />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<ListHeader search={search} result={result} />}
      ListEmptyComponent={<EmptyList search={search} result={result} />}
      ListFooterComponent={<ListFooter search={search} result={result} />}
      // The default would keep a new first row out of sight.
      maintainVisibleContentPosition={{disabled: true}}
      onEndReached={result.fetchNextPage}
      onRefresh={refreshList}
      refreshing={isRefreshing}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter},
  header: {paddingBottom: spacing.sm},
  loading: {paddingTop: spacing.md},
  radiusControl: {flex: 1},
  footer: {paddingBottom: spacing.gutter, paddingTop: spacing.sm},
});
