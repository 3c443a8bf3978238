import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {findQualityWarnings} from '../../models/quality-warnings';
import {isReported} from '../../models/verification';
import type {ReviewRecord} from '../../models/verification';
import {usePhotoSources} from '../../store/hooks';
import {createThemedStyles, radii, spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Badge} from '../generic/Badge';
import {Icon} from '../generic/Icon';
import {ProjectLabel} from '../generic/ProjectLabel';
import {Row} from '../generic/Row';
import {SelectionMark} from '../generic/SelectionMark';
import {StateBadge} from '../generic/StateBadge';
import {Touchable} from '../generic/Touchable';
import {useFormatters} from '../generic/use-formatters';
import {useRecordName} from '../generic/use-record-name';
import {usePlatformComponents} from '../platform-components';
import {useRecorderName} from './use-recorder-name';

interface BatchTileProps {
  record: ReviewRecord;
  isSelected: boolean;
  onToggle: () => void;
}

function TileBadges({record}: {record: ReviewRecord}): ReactElement {
  const {t} = useTranslation();
  const count = findQualityWarnings(record).length;
  return (
    <Row gap="xs" isWrapping>
      {isReported(record) && (
        <Badge
          tone="danger"
          icon={Flag}
          label={t('verification.moderation.reported')}
        />
      )}
      {record.state === 'verified' && <StateBadge state="verified" />}
      {count > 0 && (
        <Badge
          tone="warning"
          icon={TriangleAlert}
          label={t('verification.warnings.count', {count})}
        />
      )}
    </Row>
  );
}

/** Shows no species artwork in place of a photo, because it could be mistaken for evidence. */
export function BatchTile({
  record,
  isSelected,
  onToggle,
}: BatchTileProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {Image} = usePlatformComponents();
  const {formatNumber} = useFormatters();
  const name = useRecordName()(record);
  const recorderName = useRecorderName()(record.recorder);
  const [source] = usePhotoSources(
    record.photoIds.slice(0, 1).map(id => ({id})),
    'thumbnail',
  );

  return (
    <View style={styles.tile}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        disabled={record.state !== 'submitted'}
        onPress={onToggle}
        style={styles.checkbox}>
        <View style={styles.picture}>
          <Icon source={ImageOff} size={28} color="muted" />
          {source && (
            <Image
              source={source}
              contentFit="cover"
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={[styles.frame, isSelected && styles.selectedFrame]}>
            <SelectionMark isSelected={isSelected} />
          </View>
        </View>
        <Row isJustified style={styles.title}>
          <AppText variant="label" font="bold">
            {name}
          </AppText>
          <AppText variant="label" font="bold" style={styles.count}>
            {t('records.multiplier', {value: formatNumber(record.count)})}
          </AppText>
        </Row>
        <ProjectLabel projectId={record.projectId} label={recorderName} />
        <TileBadges record={record} />
      </Touchable>
      <Touchable
        aria-label={t('verification.batch.open', {name})}
        onPress={() =>
          navigation.navigate('ReviewRecord', {recordId: record.id})
        }
        style={styles.openButton}>
        <View style={styles.openIcon}>
          <Icon source={Maximize2} size={16} color="onNavigation" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tile: {paddingBottom: spacing.md},
  checkbox: {gap: spacing.xs},
  picture: {
    alignItems: 'center',
    aspectRatio: 4 / 3,
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  frame: {
    borderColor: 'transparent',
    borderRadius: radii.card,
    borderWidth: 3,
    inset: 0,
    padding: spacing.sm,
    position: 'absolute',
  },
  selectedFrame: {borderColor: colors.primary},
  title: {alignItems: 'flex-start'},
  count: {flexShrink: 0},
  openButton: {
    alignItems: 'center',
    justifyContent: 'center',
    position: 'absolute',
    right: 0,
    top: 0,
  },
  openIcon: {
    backgroundColor: colors.scrim,
    borderRadius: radii.round,
    padding: 6,
  },
}));
