import type {RegionId, Species} from './catalog';
import {normalizeSearchText} from './search-text';

export interface SpeciesNames {
  /** The name in the user's language. */
  displayName: string;
  alternativeNames: string[];
}

interface IndexEntry {
  species: Species;
  /** Normalised, with the display name first. */
  names: string[];
}

/** Entries in alphabetical order of display name. */
export type SpeciesIndex = readonly IndexEntry[];

export interface SpeciesSearchResult {
  regionSpecies: Species[];
  otherSpecies: Species[];
}

export function createSpeciesIndex(
  speciesList: readonly Species[],
  getNames: (species: Species) => SpeciesNames,
  languageTag: string,
): SpeciesIndex {
  const collator = new Intl.Collator(languageTag);
  return speciesList
    .map(species => ({species, ...getNames(species)}))
    .sort((first, second) =>
      collator.compare(first.displayName, second.displayName),
    )
    .map(({species, displayName, alternativeNames}) => ({
      species,
      names: [
        displayName,
        species.commonName,
        species.scientificName,
        ...alternativeNames,
      ]
        .map(normalizeSearchText)
        .filter(name => name !== ''),
    }));
}

function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}

/** In descending relevance. Spaces are ignored because "small-spotted" is also written as one word. */
const MATCHERS: ((name: string, query: string) => boolean)[] = [
  (name, query) => removeSpaces(name) === removeSpaces(query),
  (name, query) => removeSpaces(name).startsWith(removeSpaces(query)),
  (name, query) => ` ${name}`.includes(` ${query}`),
  (name, query) =>
    query.split(' ').every(word => removeSpaces(name).includes(word)),
];

function findMatchingEntries(index: SpeciesIndex, query: string): IndexEntry[] {
  const entries = MATCHERS.flatMap(isMatch => [
    ...index.filter(({names: [displayName = '']}) =>
      isMatch(displayName, query),
    ),
    ...index.filter(({names}) => names.some(name => isMatch(name, query))),
  ]);
  return [...new Set(entries)];
}

/** Searches common, scientific and alternative names. An empty `query` matches all species. */
export function searchSpecies(
  index: SpeciesIndex,
  query: string,
  regionId: RegionId | null,
): SpeciesSearchResult {
  const matches = findMatchingEntries(index, normalizeSearchText(query)).map(
    ({species}) => species,
  );
  const isInRegion = ({regionIds}: Species): boolean =>
    regionId !== null && regionIds.includes(regionId);
  return {
    regionSpecies: matches.filter(isInRegion),
    otherSpecies: matches.filter(species => !isInRegion(species)),
  };
}
