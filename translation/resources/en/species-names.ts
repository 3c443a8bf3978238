import {SPECIES} from '../../../models/catalog';

export const speciesNames: Record<string, string> = Object.fromEntries(
  SPECIES.map(({id, commonName}) => [id, commonName]),
);
