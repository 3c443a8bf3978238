import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {PROJECT_IDS} from '../../models/catalog';
import type {ProjectId} from '../../models/catalog';
import {spacing} from '../../stylesheets';
import {Chip} from './Chip';
import {projectIcons} from './project-icons';

interface ProjectChipsProps {
  /** Null selects all projects. */
  value: ProjectId | null;
  onChange: (projectId: ProjectId | null) => void;
  counts?: Partial<Record<ProjectId, number>>;
}

/** A project filter that scrolls from edge to edge of a parent with gutter padding. */
export function ProjectChips({
  value,
  onChange,
  counts,
}: ProjectChipsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('records.fields.project')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      <Chip
        label={t('common.all')}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {PROJECT_IDS.map(projectId => {
        const name = t(`projects.${projectId}.shortName`);
        return (
          <Chip
            key={projectId}
            label={counts ? `${name} ${counts[projectId] ?? 0}` : name}
            icon={projectIcons[projectId]}
            iconColor={projectId}
            isSelected={value === projectId}
            onPress={() => onChange(projectId)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter},
  content: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
});
