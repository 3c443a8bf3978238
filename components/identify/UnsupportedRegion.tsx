import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {Screen} from '../generic/Screen';
import {HelpLinks} from './HelpLinks';

interface UnsupportedRegionProps {
  onRecord: () => void;
  onChangeRegion: () => void;
}

export function UnsupportedRegion({
  onRecord,
  onChangeRegion,
}: UnsupportedRegionProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <EmptyState
        scene="empty-sea"
        title={t('identify.unsupported.title')}
        message={t('identify.unsupported.message')}>
        <Button label={t('identify.unsupported.record')} onPress={onRecord} />
        <Button
          variant="text"
          label={t('identify.unsupported.changeRegion')}
          onPress={onChangeRegion}
        />
      </EmptyState>
      <HelpLinks />
    </Screen>
  );
}
