import type {ReactElement} from 'react';

import type {ScreenProps} from '../navigation/routes';
import {EggCaseKey} from './EggCaseKey';

export function IdentifyForFormScreen({
  navigation,
  route,
}: ScreenProps<'IdentifyForForm'>): ReactElement {
  return (
    <EggCaseKey
      initialPosition={route.params.position}
      onRecord={identification =>
        navigation.popTo('RecordForm', {identification}, {merge: true})
      }
    />
  );
}
