import {
  changeUtcOffset,
  createObservedAt,
  formatUtcOffset,
  getDeviceUtcOffset,
  getUtcOffset,
} from './observed-at';

const WHOLE_HOURS = Array.from({length: 27}, (_, index) => index - 12);
const FRACTIONAL_HOURS = [
  -9.5, -3.5, -2.5, 3.5, 4.5, 5.5, 5.75, 6.5, 8.75, 9.5, 10.5, 12.75, 13.75,
];

/** Every offset in civil use, in minutes, from west to east. */
export const UTC_OFFSETS = [...WHOLE_HOURS, ...FRACTIONAL_HOURS]
  .map(hours => hours * 60)
  .sort((first, second) => first - second);

/** Formats -210 as "UTC−03:30". */
export function formatUtcOffsetName(utcOffsetMinutes: number): string {
  return `UTC${formatUtcOffset(utcOffsetMinutes).replace('-', '\u2212')}`;
}

/**
 * Moves `observedAt` to the wall-clock time that `timestampMs` has at its offset. The device's
 * own offset follows daylight saving time to the new date; any other offset is kept.
 */
export function changeObservationTime(
  observedAt: string,
  timestampMs: number,
): string {
  const utcOffset = getUtcOffset(observedAt);
  const movedTime = createObservedAt(timestampMs, utcOffset);
  return utcOffset === getDeviceUtcOffset(Date.parse(observedAt))
    ? changeUtcOffset(movedTime, getDeviceUtcOffset(timestampMs))
    : movedTime;
}
