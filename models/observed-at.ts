const MINUTE_MS = 60_000;
const UTC_OFFSET = /([+-])(\d\d):(\d\d)$/;

/** Formats 330 as "+05:30". */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const absoluteMinutes = Math.abs(utcOffsetMinutes);
  const digits = [Math.floor(absoluteMinutes / 60), absoluteMinutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return `${utcOffsetMinutes < 0 ? '-' : '+'}${digits}`;
}

export function getDeviceUtcOffset(timestampMs: number): number {
  return -new Date(timestampMs).getTimezoneOffset();
}

/** RFC 3339 text for the instant `timestampMs`, as an observer at `utcOffsetMinutes` saw it. */
export function createObservedAt(
  timestampMs: number,
  utcOffsetMinutes = getDeviceUtcOffset(timestampMs),
): string {
  const wallClock = new Date(timestampMs + utcOffsetMinutes * MINUTE_MS);
  return wallClock
    .toISOString()
    .replace(/\.\d+Z$/, formatUtcOffset(utcOffsetMinutes));
}

export function getUtcOffset(observedAt: string): number {
  const [, sign, hours = 0, minutes = 0] = UTC_OFFSET.exec(observedAt) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** A date that shows the observer's date and time when formatted with `timeZone: 'UTC'`. */
export function getWallClockDate(observedAt: string): Date {
  return new Date(
    Date.parse(observedAt) + getUtcOffset(observedAt) * MINUTE_MS,
  );
}

/** Keeps the wall-clock time, so the instant changes. */
export function changeUtcOffset(
  observedAt: string,
  utcOffsetMinutes: number,
): string {
  const wallClockMs = getWallClockDate(observedAt).getTime();
  return createObservedAt(
    wallClockMs - utcOffsetMinutes * MINUTE_MS,
    utcOffsetMinutes,
  );
}

/** The observer's month, as "2026-03". */
export function getObservedMonth(observedAt: string): string {
  return observedAt.slice(0, 'YYYY-MM'.length);
}
