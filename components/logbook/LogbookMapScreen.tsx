import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';

import type {LogbookQuery} from '../../models/logbook-query';
import {
  createLogbookPoints,
  findEnclosingViewport,
} from '../../models/logbook-map';
import type {LogbookPoint} from '../../models/logbook-map';
import {createViewport} from '../../models/viewport';
import {useLogbookItems} from '../../store/hooks';
import {radii, spacing} from '../../stylesheets';
import {AppMap} from '../generic/AppMap';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {Divider} from '../generic/Divider';
import {MapOverlay} from '../generic/MapOverlay';
import {ProjectChips} from '../generic/ProjectChips';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import {useClusteredMap} from '../generic/use-clustered-map';
import {useFallbackPosition} from '../generic/use-fallback-position';
import type {ScreenProps} from '../navigation/routes';
import {LogbookRow} from './LogbookRow';
import {useLogbookSearch} from './use-logbook-search';

const FALLBACK_SPAN_KM = 150;

function FindsMap({points}: {points: LogbookPoint[]}): ReactElement {
  const {t} = useTranslation();
  const fallbackPosition = useFallbackPosition();
  const [initialViewport] = useState(
    () =>
      findEnclosingViewport(points) ??
      createViewport(fallbackPosition, FALLBACK_SPAN_KM),
  );
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const isSelected = ({item}: LogbookPoint): boolean =>
    selectedIds.has(item.id);
  const selectedPoints = points.filter(isSelected);
  const {mapProps} = useClusteredMap({
    points,
    initialViewport,
    isSelected,
    onSelect: pinPoints =>
      setSelectedIds(new Set(pinPoints.map(({item}) => item.id))),
    getLabel: ({recordCount}) => t('logbook.map.marker', {count: recordCount}),
  });
  return (
    <View style={styles.map}>
      <AppMap
        {...mapProps}
        isInteractive
        accessibilityLabel={t('logbook.map.open')}
        onPress={() => setSelectedIds(new Set())}
      />
      {points.length === 0 && (
        <MapOverlay>
          <AppText isCentered>{t('logbook.map.empty')}</AppText>
        </MapOverlay>
      )}
      {selectedPoints.length > 0 && (
        <MapOverlay style={styles.selection}>
          <FlatList
            data={selectedPoints}
            keyExtractor={point => point.item.id}
            renderItem={({item: point}) => <LogbookRow item={point.item} />}
            ItemSeparatorComponent={Divider}
          />
        </MapOverlay>
      )}
    </View>
  );
}

export function LogbookMapScreen({
  navigation,
  route,
}: ScreenProps<'LogbookMap'>): ReactElement {
  const {projectId} = route.params;
  const {t} = useTranslation();
  const query = useMemo(
    (): LogbookQuery => ({searchText: '', projectId, sortOrder: 'newest'}),
    [projectId],
  );
  const items = useLogbookSearch(useLogbookItems(useIsFocused()), query);
  const points = useMemo(() => createLogbookPoints(items), [items]);
  return (
    <Screen layout="fixed">
      <Column gap="xs" style={styles.header}>
        <ScreenTitle title={t('logbook.map.title')} count={points.length} />
        <ProjectChips
          value={projectId}
          onChange={id => navigation.setParams({projectId: id})}
        />
      </Column>
      <FindsMap key={projectId} points={points} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {padding: spacing.gutter, paddingBottom: spacing.sm},
  // The bottom padding keeps the map provider's logo visible.
  map: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.gutter,
    paddingBottom: spacing.xxxl + spacing.xs,
  },
  selection: {
    borderRadius: radii.panel,
    maxHeight: '50%',
    minHeight: 88,
    paddingVertical: 2,
  },
});
