import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {PROJECT_IDS} from '../../models/catalog';
import type {ProjectId} from '../../models/catalog';
import {canFilterBySpecies, changeProjectFilter} from '../../models/community';
import type {CommunityFilters} from '../../models/community';
import {spacing} from '../../stylesheets';
import {Chip} from '../generic/Chip';
import {Column} from '../generic/Column';
import {OptionSheet} from '../generic/OptionSheet';
import {projectIcons} from '../generic/project-icons';
import {ScreenTitle} from '../generic/ScreenTitle';
import {useIsNarrow} from '../generic/use-is-narrow';
import {SpeciesPickerSheet} from '../species-guide/SpeciesPickerSheet';
import {useSpeciesName} from '../species-guide/use-species-name';

interface FilterProps {
  filters: CommunityFilters;
  onChange: (filters: CommunityFilters) => void;
}

function ProjectFilter({filters, onChange}: FilterProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {projectId} = filters;
  const getLabel = (id: ProjectId | null): string =>
    id === null ? t('community.allProjects') : t(`projects.${id}.name`);
  return (
    <>
      <Chip
        hasMenu
        icon={projectId ? projectIcons[projectId] : undefined}
        iconColor={projectId ?? undefined}
        label={getLabel(projectId)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        label={t('records.fields.project')}
        options={[null, ...PROJECT_IDS].map(id => ({
          value: id,
          label: getLabel(id),
          icon: id
            ? {source: projectIcons[id], color: id}
            : {source: LayoutGrid},
        }))}
        value={projectId}
        onChange={id => onChange(changeProjectFilter(filters, id))}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function SpeciesFilter({filters, onChange}: FilterProps): ReactElement {
  const {t} = useTranslation();
  const getSpeciesName = useSpeciesName();
  const [isOpen, setIsOpen] = useState(false);
  const {projectId, speciesId} = filters;
  return (
    <>
      <Chip
        hasMenu
        label={
          speciesId ? getSpeciesName(speciesId) : t('community.allSpecies')
        }
        onPress={() => setIsOpen(true)}
      />
      <SpeciesPickerSheet
        projectId={projectId ?? undefined}
        nullLabel={t('community.allSpecies')}
        value={speciesId}
        onChange={id => onChange({projectId, speciesId: id})}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface CommunityHeaderProps extends FilterProps {
  /** Null while it is unknown. */
  reportCount: number | null;
  /** Shown opposite the title. */
  children: ReactNode;
}

export function CommunityHeader({
  reportCount,
  children,
  ...filterProps
}: CommunityHeaderProps): ReactElement {
  const {t} = useTranslation();
  // The count would wrap the title row, at the cost of the map's height.
  const isNarrow = useIsNarrow();
  return (
    <Column gap="xs" style={styles.header}>
      <Column style={styles.title}>
        <ScreenTitle
          title={t('common.tabs.community')}
          count={isNarrow ? undefined : (reportCount ?? undefined)}
          countLabel={t('community.reportCount', {count: reportCount ?? 0})}>
          {children}
        </ScreenTitle>
      </Column>
      <ScrollView
        horizontal
        // The species sheet is a descendant, so its first tap would only dismiss the keyboard.
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.filters}>
        <ProjectFilter {...filterProps} />
        {canFilterBySpecies(filterProps.filters.projectId) && (
          <SpeciesFilter {...filterProps} />
        )}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.sm, paddingTop: spacing.gutter},
  title: {paddingHorizontal: spacing.gutter},
  filters: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
