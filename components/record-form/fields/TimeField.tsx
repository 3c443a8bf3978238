import Calendar from 'lucide-react-native/icons/calendar';
import {useImperativeHandle, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {LIMITS} from '../../../models/catalog';
import {changeUtcOffset, getUtcOffset} from '../../../models/observed-at';
import {changeObservationTime} from '../../../models/utc-offsets';
import {getEarliestObservationDate} from '../../../models/validation';
import {useAppSelector} from '../../../store/hooks';
import {selectLanguageTag} from '../../../store/selectors';
import {useTheme} from '../../../stylesheets';
import {AppText} from '../../generic/AppText';
import {Field} from '../../generic/Field';
import {Icon} from '../../generic/Icon';
import {SelectButton} from '../../generic/SelectButton';
import {usePlatformComponents} from '../../platform-components';
import type {ErrorOptions} from '../use-error-text';
import {useFormField} from '../use-form-field';
import {useObservedAtFormatter} from '../use-observed-at-formatter';
import {UtcOffsetButton} from './UtcOffsetButton';

export const TIME_ERROR_OPTIONS: ErrorOptions = {
  valueType: 'date',
  max: LIMITS.maxObservationAgeYears,
};

interface TimePickerProps {
  observedAt: string;
  onChange: (observedAt: string) => void;
  onClose: () => void;
}

function TimePicker({
  observedAt,
  onChange,
  onClose,
}: TimePickerProps): ReactElement {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const {DatePicker} = usePlatformComponents();
  const languageTag = useAppSelector(selectLanguageTag);
  const [nowMs] = useState(Date.now);
  return (
    <DatePicker
      value={new Date(Math.min(Date.parse(observedAt), nowMs))}
      minimumDate={getEarliestObservationDate(nowMs)}
      maximumDate={new Date(nowMs)}
      utcOffsetMinutes={getUtcOffset(observedAt)}
      languageTag={languageTag}
      isDark={isDark}
      labels={{
        title: t('recordForm.time.pickerTitle'),
        confirm: t('common.done'),
        cancel: t('common.cancel'),
      }}
      onConfirm={date => {
        onChange(changeObservationTime(observedAt, date.getTime()));
        onClose();
      }}
      onCancel={onClose}
    />
  );
}

export function TimeField({
  isErrorTextHidden,
}: {
  isErrorTextHidden?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const formatObservedAt = useObservedAtFormatter();
  const field = useFormField('observedAt', TIME_ERROR_OPTIONS);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('records.fields.observedAt');
  const valueText = formatObservedAt(field.value);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  useImperativeHandle(field.focusRef, () => ({focus: openPicker}));
  return (
    <View {...field.containerProps}>
      <Field
        label={label}
        error={field.error}
        isErrorTextHidden={isErrorTextHidden}>
        <SelectButton
          label={label}
          valueText={valueText}
          hasChevron={false}
          isInvalid={Boolean(field.error)}
          onPress={openPicker}>
          <Icon source={Calendar} />
          <AppText variant="value">{valueText}</AppText>
        </SelectButton>
      </Field>
      <UtcOffsetButton
        value={getUtcOffset(field.value)}
        onChange={offset =>
          field.changeValue(changeUtcOffset(field.value, offset))
        }
      />
      {isPickerOpen && (
        <TimePicker
          observedAt={field.value}
          onChange={field.changeValue}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
