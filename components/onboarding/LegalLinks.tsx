import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Column} from '../generic/Column';
import {Divider} from '../generic/Divider';
import {LinkRow} from '../generic/LinkRow';
import type {LegalDocumentId} from './routes';

function LegalLink({documentId}: {documentId: LegalDocumentId}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      label={t(`legal.${documentId}.title`)}
      onPress={() => navigation.navigate('LegalDocument', {documentId})}
    />
  );
}

export function LegalLinks(): ReactElement {
  return (
    <Column>
      <LegalLink documentId="terms" />
      <Divider />
      <LegalLink documentId="privacy" />
    </Column>
  );
}
