import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {uses24HourClock} from 'react-native-localize';

import type {DatePickerProps} from '../platform-components';
import {formatTimeZoneName} from './time-zone-name';

type DialogMode = 'date' | 'time';

/** Android has no combined picker: a date dialog leads to a time dialog. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const {minimumDate, maximumDate, labels} = props;
  const [selectedDay, setSelectedDay] = useState<Date | null>(null);
  const mode: DialogMode = selectedDay === null ? 'date' : 'time';

  const cancelSelection = useEffectEvent(() => props.onCancel());

  const selectValue = useEffectEvent((date: Date) => {
    if (mode === 'date') {
      setSelectedDay(date);
      return;
    }
    // The time dialog has no limits of its own.
    const timestampMs = Math.min(
      Math.max(date.getTime(), minimumDate.getTime()),
      maximumDate.getTime(),
    );
    props.onConfirm(new Date(timestampMs));
  });

  const getDialogOptions = useEffectEvent(() => ({
    value: selectedDay ?? props.value,
    minimumDate,
    maximumDate,
    timeZoneName: formatTimeZoneName(props.utcOffsetMinutes),
    is24Hour: uses24HourClock(),
    positiveButton: {label: labels.confirm},
    negativeButton: {label: labels.cancel},
  }));

  // Opening a dialog again would reset the user's selection, so only `mode` triggers it.
  useEffect(() => {
    let isOpen = true;
    function handleDismiss(): void {
      if (isOpen) {
        cancelSelection();
      }
    }
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      onValueChange: (_event, date) => selectValue(date),
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
    return () => {
      isOpen = false;
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
