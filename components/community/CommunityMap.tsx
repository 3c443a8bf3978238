import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {sumGridCellCounts} from '../../models/community';
import type {CommunityPoint} from '../../models/community';
import {
  MIN_TARGET_SIZE,
  OVERLAY_SHADOW,
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../../stylesheets';
import {AppMap} from '../generic/AppMap';
import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {IconButton} from '../generic/IconButton';
import {MapOverlay} from '../generic/MapOverlay';
import {Row} from '../generic/Row';
import {useIsCompact} from '../generic/use-is-compact';
import {MapCard} from './MapCard';
import {LoadFailure, MapMessage} from './MapMessage';
import {FallbackNote, OutdatedNote} from './Notes';
import {PinReports} from './PinReports';
import {ProjectCounts} from './ProjectCounts';
import {RadiusControl} from './RadiusControl';
import {useCommunityMap} from './use-community-map';
import type {CommunitySearch} from './use-community-search';
import {useEmptyArea} from './use-empty-area';

interface SearchProps {
  search: CommunitySearch;
}

interface SelectionCardProps extends SearchProps {
  points: CommunityPoint[];
  onClose: () => void;
}

function SelectionCard({
  search,
  points,
  onClose,
}: SelectionCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const pin = points.find(point => !point.isCountOnly);
  const counts = sumGridCellCounts(points);
  return (
    <MapCard onClose={onClose}>
      {pin && <PinReports search={search} position={pin} />}
      {counts.length > 0 && (
        <View style={styles.counts}>
          <ProjectCounts
            title={t('community.counts.cellTitle')}
            counts={counts}
          />
        </View>
      )}
    </MapCard>
  );
}

function SearchStatus({search}: SearchProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const emptyArea = useEmptyArea(search);
  const {points, status, refetch} = search.pointsResult;
  if (status === 'loading') {
    return (
      <MapOverlay
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={styles.spinner}>
        <ActivityIndicator aria-hidden color={colors.primary} />
      </MapOverlay>
    );
  }
  if (status === 'failed') {
    return (
      <MapCard>
        <LoadFailure onRetry={refetch} />
      </MapCard>
    );
  }
  if (points.length > 0 && status === 'loaded' && !search.area.isFallback) {
    return null;
  }
  return (
    <MapCard>
      {points.length === 0 && <MapMessage {...emptyArea} />}
      {search.area.isFallback && <FallbackNote />}
      {status === 'outdated' && <OutdatedNote />}
    </MapCard>
  );
}

export function CommunityMap({search}: SearchProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const {
    mapProps,
    selectedPoints,
    clearSelection,
    pannedCenter,
    showSearchArea,
  } = useCommunityMap(search);
  const {area} = search;
  const hasSelection = selectedPoints.length > 0;

  function returnToUser(): void {
    showSearchArea();
    void area.searchAroundUser();
  }

  return (
    <View style={styles.container}>
      <AppMap
        {...mapProps}
        isInteractive
        accessibilityLabel={t('community.mapLabel')}
      />
      {!(isCompact && hasSelection) && (
        <Column gap="sm" style={styles.controls}>
          <Row isJustified style={styles.controlRow}>
            <RadiusControl area={area} style={styles.floating} />
            <IconButton
              isFloating
              icon={LocateFixed}
              label={t('community.useLocation')}
              onPress={returnToUser}
            />
          </Row>
          {pannedCenter && !hasSelection && (
            <Button
              variant="tonal"
              icon={Search}
              label={t('community.searchArea')}
              onPress={() => area.searchAroundPosition(pannedCenter)}
              style={[styles.floating, styles.searchButton]}
            />
          )}
        </Column>
      )}
      {hasSelection ? (
        <SelectionCard
          search={search}
          points={selectedPoints}
          onClose={clearSelection}
        />
      ) : (
        pannedCenter === null && <SearchStatus search={search} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // The bottom padding keeps the map provider's logo visible.
  container: {
    flex: 1,
    gap: spacing.sm,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingBottom: spacing.xxxl,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  controls: {marginBottom: 'auto', pointerEvents: 'box-none'},
  controlRow: {alignItems: 'flex-start', pointerEvents: 'box-none'},
  floating: {
    backgroundColor: colors.background,
    boxShadow: OVERLAY_SHADOW,
    flexShrink: 1,
  },
  searchButton: {alignSelf: 'center', minHeight: MIN_TARGET_SIZE},
  spinner: {
    alignSelf: 'center',
    borderRadius: radii.round,
    paddingVertical: spacing.md,
  },
  counts: {padding: spacing.xs},
}));
