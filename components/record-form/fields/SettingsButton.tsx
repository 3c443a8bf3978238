import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {Button} from '../../generic/Button';

/** Opens the system's page for this app, where a denied permission can be granted. */
export function SettingsButton(): ReactElement {
  const {t} = useTranslation();
  return (
    <Button
      variant="text"
      label={t('recordForm.openSettings')}
      onPress={() => Linking.openSettings()}
    />
  );
}
