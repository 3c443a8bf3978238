import namesBySpeciesId from '../../../catalog/species-names/de.json';

export const speciesNames: Record<string, string> = namesBySpeciesId;
