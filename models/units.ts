import type {UnitSystem} from './settings';

export type MetricUnit = 'cm' | 'kg' | 'm' | 'km';
export type DisplayUnit = MetricUnit | 'in' | 'lb' | 'yd' | 'mi';

// Enough for any value typed with two decimals to display as typed.
const STORED_FRACTION_DIGITS = 4;

const IMPERIAL_UNITS: Record<
  MetricUnit,
  {unit: DisplayUnit; metricFactor: number}
> = {
  cm: {unit: 'in', metricFactor: 2.54},
  kg: {unit: 'lb', metricFactor: 0.45359237},
  m: {unit: 'yd', metricFactor: 0.9144},
  km: {unit: 'mi', metricFactor: 1.609344},
};

function getMetricFactor(unit: MetricUnit, units: UnitSystem): number {
  return units === 'metric' ? 1 : IMPERIAL_UNITS[unit].metricFactor;
}

export function getDisplayUnit(
  unit: MetricUnit,
  units: UnitSystem,
): DisplayUnit {
  return units === 'metric' ? unit : IMPERIAL_UNITS[unit].unit;
}

export function convertFromMetric(
  metricValue: number,
  unit: MetricUnit,
  units: UnitSystem,
): number {
  return metricValue / getMetricFactor(unit, units);
}

export function convertToMetric(
  displayValue: number,
  unit: MetricUnit,
  units: UnitSystem,
): number {
  const metricValue = displayValue * getMetricFactor(unit, units);
  return Number(metricValue.toFixed(STORED_FRACTION_DIGITS));
}
