import {
  useFormatters,
  useRelativeDateFormatter,
} from '../generic/use-formatters';

/** Returns a function that formats the observer's date and time, as in "Today, 09:32". */
export function useObservedAtFormatter(): (observedAt: string) => string {
  const {formatDate} = useFormatters();
  const formatRelativeDate = useRelativeDateFormatter();
  return observedAt =>
    `${formatRelativeDate(observedAt)}, ${formatDate(observedAt, 'time')}`;
}
