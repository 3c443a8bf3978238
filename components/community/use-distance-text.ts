import {computeDistanceKm} from '../../models/distance';
import {useFormatters} from '../generic/use-formatters';
import type {ReportProps} from './routes';

/** Whole kilometres or miles, and never less than a public position can resolve. */
export function useDistanceFormatter(): (distanceKm: number) => string {
  const {formatMeasurement} = useFormatters();
  return distanceKm => formatMeasurement(Math.max(1, distanceKm), 'km', 0);
}

export function useDistanceText({
  report,
  userPosition,
}: ReportProps): string | undefined {
  const formatDistance = useDistanceFormatter();
  return userPosition
    ? formatDistance(computeDistanceKm(userPosition, report))
    : undefined;
}
