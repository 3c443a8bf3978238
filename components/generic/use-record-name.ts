import {useCallback} from 'react';

import type {RecordInput} from '../../models/api-types';
import {useSpeciesName} from '../species-guide/use-species-name';

type NamedRecord = Pick<
  RecordInput,
  'projectId' | 'speciesId' | 'unlistedSpeciesName'
>;

/** The species name, else the name that the recorder typed, else "Unidentified". */
export function useRecordName(): (record: NamedRecord) => string {
  const getSpeciesName = useSpeciesName();
  return useCallback(
    ({projectId, speciesId, unlistedSpeciesName}) =>
      speciesId === null && unlistedSpeciesName
        ? unlistedSpeciesName
        : getSpeciesName(speciesId, projectId),
    [getSpeciesName],
  );
}
