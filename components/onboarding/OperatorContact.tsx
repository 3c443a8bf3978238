import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {ignoreError} from '../../services/async-tasks';
import {useGetOperatorQuery} from '../../store/operator-api';
import {AppText} from '../generic/AppText';
import {LinkRow} from '../generic/LinkRow';
import {Section} from '../generic/Section';
import {Skeleton} from '../generic/Skeleton';

// Without a mail app the link fails, and the address stays readable on screen.
function openMailApp(address: string): void {
  Linking.openURL(`mailto:${address}`).catch(ignoreError);
}

export function OperatorContact(): ReactElement {
  const {t} = useTranslation();
  const {data: operator, isLoading} = useGetOperatorQuery();
  return (
    <Section title={t('legal.contact.title')}>
      {isLoading && <Skeleton width={240} height={22} />}
      {!isLoading && !operator && (
        <AppText color="muted">{t('legal.contact.unavailable')}</AppText>
      )}
      {operator && (
        <>
          <AppText>
            {t('legal.contact.operator', {name: operator.name})}
          </AppText>
          <LinkRow
            icon={Mail}
            label={operator.contactEmail}
            onPress={() => openMailApp(operator.contactEmail)}
          />
        </>
      )}
    </Section>
  );
}
