import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {PROJECT_IDS} from '../../models/catalog';
import type {ProjectId} from '../../models/catalog';
import {useAppSelector} from '../../store/hooks';
import {selectRecordCountByProject} from '../../store/logbook-selectors';
import {radii, spacing, useTheme} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {Icon} from '../generic/Icon';
import {ProgressBar} from '../generic/ProgressBar';
import {projectIcons} from '../generic/project-icons';
import {Row} from '../generic/Row';
import {useFormatters} from '../generic/use-formatters';
import {useIsCompact} from '../generic/use-is-compact';

interface ProjectTotalProps {
  projectId: ProjectId;
  count: number;
  maxCount: number;
}

function ProjectTotal({
  projectId,
  count,
  maxCount,
}: ProjectTotalProps): ReactElement {
  const {t} = useTranslation();
  const {tints} = useTheme();
  const {formatNumber} = useFormatters();
  const isCompact = useIsCompact();
  const name = t(`projects.${projectId}.name`);
  return (
    <Row
      accessible
      role="group"
      aria-label={t('profile.namedCount', {name, count})}
      isWrapping>
      <Row style={isCompact ? styles.fullWidthName : styles.name}>
        <Icon source={projectIcons[projectId]} color={projectId} />
        <AppText variant="label">{name}</AppText>
      </Row>
      <View aria-hidden style={styles.bar}>
        <ProgressBar
          label={name}
          value={count}
          max={maxCount}
          color={projectId}
        />
      </View>
      <View style={[styles.count, {backgroundColor: tints[projectId]}]}>
        <AppText variant="caption" font="bold" color={projectId} isCentered>
          {formatNumber(count)}
        </AppText>
      </View>
    </Row>
  );
}

export function ProjectTotals(): ReactElement {
  const recordCounts = useAppSelector(selectRecordCountByProject);
  const maxCount = Math.max(...Object.values(recordCounts));
  return (
    <Column gap="sm">
      {PROJECT_IDS.map(projectId => (
        <ProjectTotal
          key={projectId}
          projectId={projectId}
          count={recordCounts[projectId]}
          maxCount={maxCount}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: {minWidth: 144, width: '42%'},
  fullWidthName: {width: '100%'},
  bar: {flex: 1},
  count: {
    borderRadius: radii.round,
    minWidth: 40,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
});
