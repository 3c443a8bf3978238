import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {LogbookItem} from '../../models/logbook-item';
import {useAppSelector} from '../../store/hooks';
import {selectSessionStatus} from '../../store/selectors';
import {Banner} from '../generic/Banner';

/** What the user should know before submitting. `item` is undefined for a form that was never saved. */
export function FormNotice({item}: {item?: LogbookItem}): ReactElement | null {
  const {t} = useTranslation();
  if (useAppSelector(selectSessionStatus) === 'signed_out') {
    return <Banner icon={Info} message={t('recordForm.notices.signedOut')} />;
  }
  if (item?.kind === 'record' && item.serverRecord?.state === 'verified') {
    return <Banner icon={Info} message={t('recordForm.notices.verified')} />;
  }
  return null;
}
