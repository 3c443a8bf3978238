import type {ReactElement} from 'react';

import {Screen} from '../generic/Screen';
import type {ScreenProps} from '../navigation/routes';
import {SpeciesDetails} from './SpeciesDetails';

export function SpeciesDetailScreen({
  navigation,
  route,
}: ScreenProps<'SpeciesDetail'>): ReactElement {
  return (
    <Screen>
      <SpeciesDetails
        speciesId={route.params.speciesId}
        onOpenSpecies={speciesId =>
          navigation.push('SpeciesDetail', {speciesId})
        }
      />
    </Screen>
  );
}
