import type {Position} from './geometry';
import {getWallClockDate} from './observed-at';
import type {UnitSystem} from './settings';
import {convertFromMetric, getDisplayUnit} from './units';
import type {MetricUnit} from './units';

const DATE_STYLES = {
  day: {day: 'numeric'},
  month: {month: 'short'},
  monthInitial: {month: 'narrow'},
  year: {year: 'numeric'},
  dayMonth: {day: 'numeric', month: 'short'},
  monthYear: {month: 'long', year: 'numeric'},
  date: {day: 'numeric', month: 'short', year: 'numeric'},
  time: {hour: '2-digit', minute: '2-digit'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  formatNumber(value: number, maxFractionDigits?: number): string;
  /** Converts a metric value to the user's units and appends the unit's symbol. */
  formatMeasurement(
    metricValue: number,
    unit: MetricUnit,
    maxFractionDigits?: number,
  ): string;
  /** Shows RFC 3339 text, `YYYY-MM-DD` or `YYYY-MM` as written, whatever the device's zone. */
  formatDate(text: string, style: DateStyle): string;
}

// Constructing an Intl formatter costs milliseconds on Android.
function memoize<Key, Value>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return key => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

export function createFormatters(
  languageTag: string,
  units: UnitSystem,
): Formatters {
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(languageTag, {maximumFractionDigits}),
  );
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(languageTag, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      }),
  );
  const formatNumber = (value: number, maxFractionDigits: number = 2): string =>
    getNumberFormat(maxFractionDigits).format(value);

  return {
    formatNumber,
    formatMeasurement(metricValue, unit, maxFractionDigits) {
      const value = convertFromMetric(metricValue, unit, units);
      return `${formatNumber(value, maxFractionDigits)}\u00A0${getDisplayUnit(unit, units)}`;
    },
    formatDate: (text, style) =>
      getDateFormat(style).format(getWallClockDate(text)),
  };
}

/** Decimal degrees with a decimal point in every language, as maps and plotters show them. */
export function formatCoordinates({lat, lng}: Position): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`.replaceAll('-', '\u2212');
}
