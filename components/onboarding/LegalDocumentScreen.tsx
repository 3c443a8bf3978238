import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../generic/AppText';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import {Section} from '../generic/Section';
import type {ScreenProps} from '../navigation/routes';
import {OperatorContact} from './OperatorContact';

export function LegalDocumentScreen({
  route,
}: ScreenProps<'LegalDocument'>): ReactElement {
  const {t} = useTranslation();
  const {title, sections} = t(`legal.${route.params.documentId}`, {
    returnObjects: true,
  });
  return (
    <Screen>
      <ScreenTitle title={title} />
      {sections.map(({heading, text}) => (
        <Section key={heading} title={heading}>
          <AppText>{text}</AppText>
        </Section>
      ))}
      <OperatorContact />
    </Screen>
  );
}
