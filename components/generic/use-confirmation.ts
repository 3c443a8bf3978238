import {useTranslation} from 'react-i18next';

import type {ButtonVariant} from './Button';
import {useDialog} from './DialogProvider';

export interface ConfirmationText {
  title: string;
  message: string;
  /** The label of the button that proceeds. */
  confirm: string;
}

/** Returns a function that shows a dialog with a Cancel button and resolves to true on confirmation. */
export function useConfirmation(): (
  text: ConfirmationText,
  variant?: ButtonVariant,
) => Promise<boolean> {
  const {t} = useTranslation();
  const showDialog = useDialog();
  return async ({title, message, confirm}, variant = 'danger') => {
    const actionId = await showDialog({
      title,
      message,
      actions: [
        {id: 'confirm', label: confirm, variant},
        {id: 'cancel', label: t('common.cancel'), variant: 'outline'},
      ],
    });
    return actionId === 'confirm';
  };
}
