import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {PROJECT_IDS} from '../../models/catalog';
import {
  UNIDENTIFIED,
  countQueuedRecords,
  listQueuedSpecies,
} from '../../models/verification';
import type {QueueFilter} from '../../models/verification';
import {useCountQueueQuery} from '../../store/verification-api';
import {spacing} from '../../stylesheets';
import {Chip} from '../generic/Chip';
import {OptionSheet} from '../generic/OptionSheet';
import {ProjectChips} from '../generic/ProjectChips';
import {useSpeciesName} from '../species-guide/use-species-name';

interface QueueFiltersProps {
  filter: QueueFilter;
  onChange: (filter: QueueFilter) => void;
  /** Chips that follow the species filter. */
  children?: ReactNode;
}

export function QueueFilters({
  filter,
  onChange,
  children,
}: QueueFiltersProps): ReactElement {
  const {t} = useTranslation();
  const getSpeciesName = useSpeciesName();
  const groups = useCountQueueQuery().data?.groups;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const getSpeciesLabel = (species: string | undefined): string =>
    species === undefined
      ? t('verification.queue.allSpecies')
      : getSpeciesName(species === UNIDENTIFIED ? null : species);
  const speciesOptions = listQueuedSpecies(groups ?? [], filter.project).map(
    ({species, recordCount}) => ({
      value: species,
      label: getSpeciesLabel(species),
      description: t('verification.waiting', {count: recordCount}),
    }),
  );
  const projectCounts =
    groups &&
    Object.fromEntries(
      PROJECT_IDS.map(project => [
        project,
        countQueuedRecords(groups, {project}),
      ]),
    );

  return (
    <>
      <ProjectChips
        value={filter.project ?? null}
        counts={projectCounts}
        onChange={project => onChange({project: project ?? undefined})}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}>
        <Chip
          label={getSpeciesLabel(filter.species)}
          labelColor={filter.species ? 'primary' : 'text'}
          hasMenu
          onPress={() => setIsSheetVisible(true)}
        />
        {children}
      </ScrollView>
      <OptionSheet<string | undefined>
        label={t('records.fields.species')}
        options={[
          {value: undefined, label: getSpeciesLabel(undefined)},
          ...speciesOptions,
        ]}
        value={filter.species}
        isVisible={isSheetVisible}
        onChange={species => onChange({...filter, species})}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: {marginBottom: -spacing.sm, marginHorizontal: -spacing.gutter},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
});
