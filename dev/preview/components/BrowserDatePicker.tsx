import {useState} from 'react';
import type {ReactElement} from 'react';
import {Modal} from 'react-native';

import type {DatePickerProps} from '../../../components/platform-components';

const MINUTE_MS = 60_000;

function formatInputValue(date: Date, utcOffsetMinutes: number): string {
  return new Date(date.getTime() + utcOffsetMinutes * MINUTE_MS)
    .toISOString()
    .slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

function parseInputValue(inputValue: string, utcOffsetMinutes: number): Date {
  return new Date(Date.parse(`${inputValue}Z`) - utcOffsetMinutes * MINUTE_MS);
}

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  utcOffsetMinutes,
  languageTag,
  isDark,
  labels,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [inputValue, setInputValue] = useState(
    formatInputValue(value, utcOffsetMinutes),
  );
  const colorScheme = isDark ? 'dark' : 'light';

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div
        className="fill-parent date-picker"
        lang={languageTag}
        style={{colorScheme}}>
        <form
          onSubmit={event => {
            event.preventDefault();
            onConfirm(parseInputValue(inputValue, utcOffsetMinutes));
          }}>
          <label>
            {labels.title}
            <input
              type="datetime-local"
              required
              min={formatInputValue(minimumDate, utcOffsetMinutes)}
              max={formatInputValue(maximumDate, utcOffsetMinutes)}
              value={inputValue}
              onChange={event => setInputValue(event.target.value)}
            />
          </label>
          <button type="button" onClick={onCancel}>
            {labels.cancel}
          </button>
          <button type="submit">{labels.confirm}</button>
        </form>
      </div>
    </Modal>
  );
}
