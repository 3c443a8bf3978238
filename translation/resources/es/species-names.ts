import namesBySpeciesId from '../../../catalog/species-names/es.json';

export const speciesNames: Record<string, string> = namesBySpeciesId;
