import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet} from 'react-native';

import {spacing} from '../../../stylesheets';
import {Button} from '../../generic/Button';

/** Opens the system's page for this app, where a denied permission can be granted. */
export function SettingsButton(): ReactElement {
  const {t} = useTranslation();
  return (
    <Button
      variant="text"
      label={t('recordForm.openSettings')}
      onPress={() => Linking.openSettings()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start', marginBottom: -spacing.sm},
});
