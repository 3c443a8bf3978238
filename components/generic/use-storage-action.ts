import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useDialog} from './DialogProvider';

/** The returned function runs one action at a time, and reports its rejection as a storage failure. */
export function useStorageAction(): (
  action: () => Promise<void>,
) => Promise<void> {
  const {t} = useTranslation();
  const showDialog = useDialog();
  const isRunning = useRef(false);
  return async action => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    await action().catch(() =>
      showDialog({
        ...t('common.saveFailed', {returnObjects: true}),
        actions: [{id: 'ok', label: t('common.ok')}],
      }),
    );
    isRunning.current = false;
  };
}
