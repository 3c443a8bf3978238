import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {roundSearchCenter} from '../../models/community';
import type {Position} from '../../models/geometry';
import {useAppSelector, useServices} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';
import {useDialog} from '../generic/DialogProvider';
import {useFallbackPosition} from '../generic/use-fallback-position';
import {useUserPosition} from './use-user-position';

const DEFAULT_RADIUS_KM = 25;

export interface SearchArea {
  /** The same object until its value changes. */
  center: Position;
  radiusKm: number;
  userPosition: Position | null;
  /** True until the first fix has arrived or failed. */
  isPending: boolean;
  /** True when `center` is neither the user's position nor their choice. */
  isFallback: boolean;
  setRadiusKm: (radiusKm: number) => void;
  searchAroundPosition: (position: Position) => void;
  searchAroundUser: () => Promise<void>;
}

/** Asks for location access the first time that it is used. */
export function useSearchArea(): SearchArea {
  const {t} = useTranslation();
  const {settings} = useServices();
  const showDialog = useDialog();
  const {position, isLocating, requestPosition} = useUserPosition();
  const fallbackPosition = useFallbackPosition();
  const {hasRequestedLocation} = useAppSelector(selectSettings);
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const [chosenCenter, setChosenCenter] = useState<Position | null>(null);

  const knownCenter = chosenCenter ?? position;
  const isCenterKnown = knownCenter !== null;
  const isPending = !isCenterKnown && (isLocating || !hasRequestedLocation);
  const {lat, lng} = roundSearchCenter(knownCenter ?? fallbackPosition);
  const center = useMemo(() => ({lat, lng}), [lat, lng]);

  useEffect(() => {
    if (!hasRequestedLocation) {
      void requestPosition();
    }
  }, [hasRequestedLocation, requestPosition]);

  useEffect(() => {
    if (isCenterKnown) {
      settings.updateSettings({lastMapCenter: center});
    }
  }, [center, isCenterKnown, settings]);

  async function searchAroundUser(): Promise<void> {
    if (await requestPosition()) {
      setChosenCenter(null);
      return;
    }
    const actionId = await showDialog({
      title: t('community.locationDenied.title'),
      message: t('community.locationDenied.message'),
      actions: [
        {id: 'settings', label: t('community.locationDenied.openSettings')},
      ],
    });
    if (actionId === 'settings') {
      await Linking.openSettings();
    }
  }

  return {
    center,
    radiusKm,
    userPosition: position,
    isPending,
    isFallback: !isCenterKnown && !isPending,
    setRadiusKm,
    searchAroundPosition: setChosenCenter,
    searchAroundUser,
  };
}
