import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {findSpecies} from '../../models/catalog';
import {spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Field} from '../generic/Field';
import {Row} from '../generic/Row';
import {SelectButton} from '../generic/SelectButton';
import {SpeciesPickerSheet} from './SpeciesPickerSheet';
import type {SpeciesPickerProps} from './SpeciesPickerSheet';
import {SpeciesThumbnail} from './SpeciesThumbnail';
import {useSpeciesName} from './use-species-name';

interface SpeciesFieldProps extends Omit<SpeciesPickerProps, 'nullLabel'> {
  error?: string;
}

export function SpeciesField({
  error,
  ...pickerProps
}: SpeciesFieldProps): ReactElement {
  const {t} = useTranslation();
  const getSpeciesName = useSpeciesName();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const {value, projectId} = pickerProps;
  const label = t('records.fields.species');
  const valueText =
    value === null ? t('speciesGuide.unknown') : getSpeciesName(value);
  const species = findSpecies(value);
  return (
    <Field label={label} error={error}>
      <SelectButton
        label={label}
        valueText={valueText}
        isInvalid={Boolean(error)}
        onPress={() => setIsPickerVisible(true)}>
        <View style={styles.thumbnail}>
          <SpeciesThumbnail speciesId={value} projectId={projectId} size={38} />
        </View>
        <Row isWrapping style={styles.names}>
          <AppText variant="value">{valueText}</AppText>
          {species && (
            <AppText variant="small" font="italic" color="muted">
              {species.scientificName}
            </AppText>
          )}
        </Row>
      </SelectButton>
      <SpeciesPickerSheet
        {...pickerProps}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  thumbnail: {marginLeft: -spacing.sm},
  names: {flex: 1, rowGap: 0},
});
