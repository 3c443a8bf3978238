import type {ReactElement} from 'react';

import type {Species} from '../../models/catalog';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {useSpeciesName} from './use-species-name';

export function SpeciesTitle({species}: {species: Species}): ReactElement {
  const getSpeciesName = useSpeciesName();
  return (
    <Column>
      <AppText role="heading" variant="title" color="primary">
        {getSpeciesName(species.id)}
      </AppText>
      <AppText font="italic" color="muted">
        {species.scientificName}
      </AppText>
    </Column>
  );
}
