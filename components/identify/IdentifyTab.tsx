import type {ReactElement} from 'react';

import {createUserLocation} from '../../models/location';
import {useStartRecord} from '../onboarding/use-start-record';
import {EggCaseKey} from './EggCaseKey';

export function IdentifyTab(): ReactElement {
  const startRecord = useStartRecord();
  return (
    <EggCaseKey
      initialPosition={null}
      onRecord={(identification, pin) =>
        startRecord({
          projectId: 'eggcase',
          identification,
          initialValues: pin ? {location: createUserLocation(pin)} : undefined,
        })
      }
    />
  );
}
