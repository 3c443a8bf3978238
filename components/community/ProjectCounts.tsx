import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {ProjectCount} from '../../models/clustering';
import {spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {Icon} from '../generic/Icon';
import {projectIcons} from '../generic/project-icons';
import {Row} from '../generic/Row';
import {CountOnlyNote} from './Notes';

interface ProjectCountsProps {
  title: string;
  counts: ProjectCount[];
}

/** All that is public about count-only records. */
export function ProjectCounts({
  title,
  counts,
}: ProjectCountsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Column gap="md">
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {counts.map(({projectId, recordCount}) => (
        <Row key={projectId} accessible isJustified isWrapping>
          <Row>
            <Icon source={projectIcons[projectId]} color={projectId} />
            <AppText variant="value">{t(`projects.${projectId}.name`)}</AppText>
          </Row>
          <AppText color="muted">
            {t('community.reportCount', {count: recordCount})}
          </AppText>
        </Row>
      ))}
      <CountOnlyNote />
    </Column>
  );
}

const styles = StyleSheet.create({
  // Leaves room for a card's close button.
  title: {paddingRight: spacing.xxl},
});
