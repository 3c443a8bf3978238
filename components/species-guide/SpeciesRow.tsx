import type {ReactElement, ReactNode} from 'react';

import {findSpecies} from '../../models/catalog';
import type {ProjectId} from '../../models/catalog';
import {AppText} from '../generic/AppText';
import {ListRow} from '../generic/ListRow';
import {SpeciesThumbnail} from './SpeciesThumbnail';
import {useSpeciesName} from './use-species-name';

interface SpeciesRowProps {
  speciesId: string;
  projectId?: ProjectId;
  /** Replaces the scientific name. */
  description?: string;
  accessory?: ReactNode;
  onPress: (speciesId: string) => void;
}

export function SpeciesRow({
  speciesId,
  projectId,
  description,
  accessory,
  onPress,
}: SpeciesRowProps): ReactElement {
  const getSpeciesName = useSpeciesName();
  return (
    <ListRow
      picture={
        <SpeciesThumbnail
          speciesId={speciesId}
          projectId={projectId}
          size={56}
        />
      }
      title={getSpeciesName(speciesId)}
      accessory={accessory}
      onPress={() => onPress(speciesId)}>
      <AppText
        variant="small"
        font={description ? 'regular' : 'italic'}
        color="muted">
        {description ?? findSpecies(speciesId)?.scientificName}
      </AppText>
    </ListRow>
  );
}
