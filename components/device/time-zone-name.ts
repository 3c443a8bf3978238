/** Formats a fixed offset as `GMT+0930`, which both Java and Foundation parse. */
export function formatTimeZoneName(utcOffsetMinutes: number): string {
  const minuteCount = Math.abs(utcOffsetMinutes);
  const digits = Math.floor(minuteCount / 60) * 100 + (minuteCount % 60);
  return `GMT${utcOffsetMinutes < 0 ? '-' : '+'}${String(digits).padStart(4, '0')}`;
}
