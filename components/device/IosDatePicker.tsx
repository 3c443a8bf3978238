import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {ButtonRow} from '../generic/ButtonRow';
import {Sheet} from '../generic/Sheet';
import type {DatePickerProps} from '../platform-components';
import {formatTimeZoneName} from './time-zone-name';

export function IosDatePicker(props: DatePickerProps): ReactElement {
  const {labels, onConfirm, onCancel} = props;
  const [selectedDate, setSelectedDate] = useState(props.value);
  // The parent unmounts the picker on either callback, so both wait for the sheet to close.
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>(
    'open',
  );
  return (
    <Sheet
      title={labels.title}
      isVisible={status === 'open'}
      onClose={() => setStatus('cancelled')}
      onHidden={() =>
        status === 'confirmed' ? onConfirm(selectedDate) : onCancel()
      }
      footer={
        <ButtonRow
          secondary={{
            label: labels.cancel,
            onPress: () => setStatus('cancelled'),
          }}
          primary={{
            label: labels.confirm,
            onPress: () => setStatus('confirmed'),
          }}
        />
      }>
      <DateTimePicker
        mode="datetime"
        display="spinner"
        value={selectedDate}
        minimumDate={props.minimumDate}
        maximumDate={props.maximumDate}
        timeZoneName={formatTimeZoneName(props.utcOffsetMinutes)}
        locale={props.languageTag}
        themeVariant={props.isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
