import {
  changeObservationTime,
  formatUtcOffsetName,
} from '../../models/utc-offsets';

test('a new date keeps an offset that the observer chose', () => {
  const timestampMs = Date.parse('2026-07-01T00:00:00Z');
  expect(changeObservationTime('2026-03-02T07:30:00+08:45', timestampMs)).toBe(
    '2026-07-01T08:45:00+08:45',
  );
});

test('a western offset is named with a minus sign', () => {
  expect(formatUtcOffsetName(-210)).toBe('UTC−03:30');
});
