import {useState} from 'react';
import type {ReactElement} from 'react';

import type {Position} from '../../models/geometry';
import {PinMapSheet} from '../generic/PinMapSheet';
import type {Identification} from '../record-form/routes';
import {RegionKey} from './RegionKey';
import {RegionStep} from './RegionStep';
import {createUnidentified} from './unidentified';
import {UnsupportedRegion} from './UnsupportedRegion';
import {resolveRegion, useKeyRegion} from './use-key-region';
import type {RegionState} from './use-key-region';

interface EggCaseKeyProps {
  /** Null takes the region from GPS. */
  initialPosition: Position | null;
  /** `pin` is set if the region came from a pin that the user placed in the key. */
  onRecord: (identification: Identification, pin: Position | null) => void;
}

export function EggCaseKey({
  initialPosition,
  onRecord,
}: EggCaseKeyProps): ReactElement {
  const [region, setRegion] = useKeyRegion(initialPosition);
  const [pin, setPin] = useState<Position | null>(null);
  const [isPinMapVisible, setIsPinMapVisible] = useState(false);
  const openRegionStep = (): void => setRegion({status: 'choosing'});

  function changeRegion(newRegion: RegionState, newPin: Position | null): void {
    setRegion(newRegion);
    setPin(newPin);
  }

  function renderStep(): ReactElement {
    switch (region.status) {
      case 'selected':
        return (
          <RegionKey
            key={region.regionId}
            regionId={region.regionId}
            onChangeRegion={openRegionStep}
            onRecord={identification => onRecord(identification, pin)}
          />
        );
      case 'unsupported':
        return (
          <UnsupportedRegion
            onChangeRegion={openRegionStep}
            onRecord={() => onRecord(createUnidentified(), pin)}
          />
        );
      default:
        return (
          <RegionStep
            status={region.status}
            onSelect={regionId =>
              changeRegion({status: 'selected', regionId}, null)
            }
            onLocate={() => changeRegion({status: 'locating'}, null)}
            onPlacePin={() => setIsPinMapVisible(true)}
          />
        );
    }
  }

  return (
    <>
      {renderStep()}
      <PinMapSheet
        projectId="eggcase"
        initialPosition={pin ?? initialPosition}
        isVisible={isPinMapVisible}
        onClose={() => setIsPinMapVisible(false)}
        onConfirm={position => changeRegion(resolveRegion(position), position)}
      />
    </>
  );
}
