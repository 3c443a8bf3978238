import type {ReactElement} from 'react';

import {createObservedAt} from '../../models/observed-at';
import {AppText} from '../generic/AppText';
import {
  useFormatters,
  useRelativeDateFormatter,
} from '../generic/use-formatters';

/** The date of `instant` in the device's zone, or its time if that date is today. */
export function Timestamp({instant}: {instant: string}): ReactElement {
  const {formatDate} = useFormatters();
  const formatRelativeDate = useRelativeDateFormatter();
  const localTime = createObservedAt(Date.parse(instant));
  const isToday =
    formatDate(localTime, 'date') ===
    formatDate(createObservedAt(Date.now()), 'date');
  return (
    <AppText variant="small" color="muted">
      {isToday ? formatDate(localTime, 'time') : formatRelativeDate(localTime)}
    </AppText>
  );
}
