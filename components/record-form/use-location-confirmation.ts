import {useTranslation} from 'react-i18next';

import {formatCoordinates} from '../../models/formatters';
import {
  confirmLocation,
  needsLocationConfirmation,
} from '../../models/location';
import {useDialog} from '../generic/DialogProvider';
import type {FormController} from './form-context';
import {useObservedAtFormatter} from './use-observed-at-formatter';

/** Returns a function that asks about a doubtful GPS location, and resolves to whether to submit. */
export function useLocationConfirmation({
  methods,
}: FormController): () => Promise<boolean> {
  const {t} = useTranslation();
  const showDialog = useDialog();
  const formatObservedAt = useObservedAtFormatter();
  return async () => {
    const values = methods.getValues();
    const {location, observedAt} = values;
    if (location === null || !needsLocationConfirmation(values)) {
      return true;
    }
    const choice = await showDialog({
      title: t('recordForm.location.confirmation.title'),
      message: t('recordForm.location.confirmation.message', {
        coordinates: formatCoordinates(location),
        time: formatObservedAt(observedAt),
      }),
      actions: [
        {id: 'confirm', label: t('recordForm.location.confirmation.confirm')},
        {
          id: 'location',
          label: t('recordForm.location.move'),
          variant: 'outline',
        },
        {
          id: 'observedAt',
          label: t('recordForm.location.confirmation.changeTime'),
          variant: 'outline',
        },
      ],
    });
    if (choice === 'confirm') {
      methods.setValue('location', confirmLocation(location));
    } else if (choice !== null) {
      methods.setFocus(choice);
    }
    return choice === 'confirm';
  };
}
