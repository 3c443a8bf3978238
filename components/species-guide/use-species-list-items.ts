import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {SPECIES, getProjectSpecies} from '../../models/catalog';
import type {ProjectId, RegionId, Species} from '../../models/catalog';
import {findRegionById} from '../../models/regions';
import {createSpeciesIndex, searchSpecies} from '../../models/species-search';
import {useAppSelector} from '../../store/hooks';
import {selectLanguageTag, selectUser} from '../../store/selectors';
import {useRegionName} from './use-region-name';
import {useSpeciesName} from './use-species-name';

export type SpeciesListItem =
  {type: 'heading'; id: string; title: string} | {type: 'species'; id: string};

export interface SpeciesFilter {
  /** Omit to list all species. */
  projectId?: ProjectId;
  /** This region's species come first. Defaults to the user's home region. */
  regionId?: RegionId | null;
}

function createSection(
  title: string,
  speciesList: Species[],
): SpeciesListItem[] {
  if (speciesList.length === 0) {
    return [];
  }
  return [
    {type: 'heading', id: title, title},
    ...speciesList.map(({id}) => ({type: 'species' as const, id})),
  ];
}

export function useSpeciesListItems(
  query: string,
  filter: SpeciesFilter,
): SpeciesListItem[] {
  const {t} = useTranslation();
  const getSpeciesName = useSpeciesName();
  const getRegionName = useRegionName();
  const languageTag = useAppSelector(selectLanguageTag);
  const homeRegion = findRegionById(useAppSelector(selectUser)?.homeRegionId);
  const {projectId, regionId = homeRegion?.id ?? null} = filter;

  const index = useMemo(
    () =>
      createSpeciesIndex(
        projectId ? getProjectSpecies(projectId) : SPECIES,
        ({id}) => ({
          displayName: getSpeciesName(id),
          alternativeNames: t(`species.${id}.otherNames`, {
            defaultValue: '',
          }).split(','),
        }),
        languageTag,
      ),
    [getSpeciesName, languageTag, projectId, t],
  );

  const {regionSpecies, otherSpecies} = searchSpecies(index, query, regionId);
  if (regionId === null) {
    return createSection(t('speciesGuide.allRegions'), otherSpecies);
  }
  return [
    ...createSection(getRegionName(regionId), regionSpecies),
    ...createSection(t('speciesGuide.otherRegions'), otherSpecies),
  ];
}
