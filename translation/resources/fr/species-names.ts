import namesBySpeciesId from '../../../catalog/species-names/fr.json';

export const speciesNames: Record<string, string> = namesBySpeciesId;
