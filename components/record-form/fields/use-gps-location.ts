import {useEffect, useEffectEvent, useState} from 'react';

import type {LocationFix} from '../../../models/geometry';
import {applyFix, isRefinable} from '../../../models/location';
import type {FormLocation} from '../../../models/location';
import type {LocationErrorCode, Unsubscribe} from '../../../services/adapters';
import {useServices} from '../../../store/hooks';
import {useFormController} from '../form-context';
import type {FormField} from '../use-form-field';

export type GpsStatus = 'idle' | 'searching' | LocationErrorCode;

interface GpsRequest {
  /** True if the user asked for it, so that its first fix replaces a placed pin. */
  isExplicit: boolean;
}

interface GpsLocation {
  status: GpsStatus;
  requestFix(): void;
  stopWatching(): void;
}

/** Fills the location field from GPS, starting by itself if the form opened without a location. */
export function useGpsLocation(
  field: FormField<FormLocation | null>,
  onInitialDenial: () => void,
): GpsLocation {
  const {location: locationService} = useServices();
  const {getValues} = useFormController().methods;
  const [request, setRequest] = useState<GpsRequest | null>(
    field.value === null ? {isExplicit: false} : null,
  );
  const [status, setStatus] = useState<GpsStatus>(
    request ? 'searching' : 'idle',
  );

  const handleFix = useEffectEvent(
    (fix: LocationFix, shouldReplace: boolean) => {
      const location = shouldReplace ? null : getValues('location');
      const newLocation = applyFix(location, fix, Date.now());
      if (newLocation !== location) {
        const setLocation = shouldReplace ? field.changeValue : field.fillValue;
        setLocation(newLocation);
      }
      if (!isRefinable(newLocation, Date.now())) {
        setRequest(null);
      }
      setStatus('idle');
    },
  );

  const handleError = useEffectEvent((code: LocationErrorCode) => {
    setStatus(code);
    if (
      code === 'permission_denied' &&
      status !== code &&
      !request?.isExplicit
    ) {
      onInitialDenial();
    }
  });

  useEffect(() => {
    if (request === null) {
      return;
    }
    let isCancelled = false;
    let hasFix = false;
    let unsubscribe: Unsubscribe | undefined;

    function startWatching(isGranted: boolean): void {
      if (isCancelled) {
        return;
      }
      if (!isGranted) {
        handleError('permission_denied');
        return;
      }
      unsubscribe = locationService.watchPosition(
        fix => {
          handleFix(fix, request?.isExplicit === true && !hasFix);
          hasFix = true;
        },
        code => !hasFix && handleError(code),
      );
    }

    locationService
      .requestPermission()
      .then(startWatching, () => startWatching(false));
    return () => {
      isCancelled = true;
      unsubscribe?.();
    };
  }, [locationService, request]);

  return {
    status,
    requestFix() {
      setRequest({isExplicit: true});
      setStatus('searching');
    },
    stopWatching() {
      setRequest(null);
      setStatus('idle');
    },
  };
}
