import namesBySpeciesId from '../../../catalog/species-names/nl.json';

export const speciesNames: Record<string, string> = namesBySpeciesId;
