import namesBySpeciesId from '../../../catalog/species-names/pt.json';

export const speciesNames: Record<string, string> = namesBySpeciesId;
