import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {DetailField} from '../../../models/catalog';
import type {UnitSystem} from '../../../models/settings';
import {convertFromMetric, getDisplayUnit} from '../../../models/units';
import {spacing} from '../../../stylesheets';
import {useDetailText} from '../../generic/use-detail-text';
import {useFormController} from '../form-context';
import {ChoiceListField} from './ChoiceListField';
import {CountField} from './CountField';
import {MeasurementField} from './MeasurementField';
import {SegmentedField} from './SegmentedField';

const MAX_SEGMENT_COUNT = 3;

function isSegmented(field: DetailField): boolean {
  return (
    field.type === 'boolean' ||
    (field.type === 'choice' && field.choices.length <= MAX_SEGMENT_COUNT)
  );
}

interface DetailInputProps {
  field: DetailField;
  label: string;
  units: UnitSystem;
}

function DetailInput({field, label, units}: DetailInputProps): ReactElement {
  const {t} = useTranslation();
  const {getChoiceLabel} = useDetailText();
  const fieldProps = {name: `details.${field.name}`, label} as const;
  if (field.type === 'boolean') {
    const options = [
      {value: true, label: t('common.yes')},
      {value: false, label: t('common.no')},
    ];
    return <SegmentedField {...fieldProps} options={options} />;
  }
  if (field.type === 'choice') {
    const ChoiceField = isSegmented(field) ? SegmentedField : ChoiceListField;
    return (
      <ChoiceField
        {...fieldProps}
        caption={field.isRequired ? t('recordForm.required') : undefined}
        options={field.choices.map(value => ({
          value,
          label: getChoiceLabel(field.name, value),
        }))}
      />
    );
  }
  const {unit, min, max} = field;
  if (unit === null) {
    return <CountField {...fieldProps} min={min} max={max} isOptional />;
  }
  return (
    <MeasurementField
      {...fieldProps}
      unit={getDisplayUnit(unit, units)}
      min={Math.ceil(convertFromMetric(min, unit, units))}
      max={Math.floor(convertFromMetric(max, unit, units))}
      hasSlider={unit !== 'kg'}
    />
  );
}

interface DetailFieldsProps {
  fields: DetailField[];
  units: UnitSystem;
}

/** A project's own fields, as the catalog describes them. */
export function DetailFields({fields, units}: DetailFieldsProps): ReactElement {
  const {getDetailLabel} = useDetailText();
  const {control} = useFormController().methods;
  const speciesId = useWatch({control, name: 'speciesId', exact: true});
  return (
    <View style={styles.grid}>
      {fields.map(field => (
        <View
          key={field.name}
          style={isSegmented(field) ? styles.narrowCell : styles.wideCell}>
          <DetailInput
            field={field}
            label={getDetailLabel(field.name, speciesId)}
            units={units}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
  },
  // Two of these share a line if their labels fit.
  narrowCell: {flexGrow: 1, maxWidth: '100%', minWidth: '47%'},
  wideCell: {width: '100%'},
});
