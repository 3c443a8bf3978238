import {
  changeUtcOffset,
  createObservedAt,
  getUtcOffset,
  getWallClockDate,
} from '../../models/observed-at';

const INSTANT_MS = Date.parse('2026-03-01T20:30:00Z');

test.each([
  [660, '2026-03-02T07:30:00+11:00'],
  [0, '2026-03-01T20:30:00+00:00'],
  [-210, '2026-03-01T17:00:00-03:30'],
])(
  'writes and reads the offset of %d minutes',
  (utcOffsetMinutes, observedAt) => {
    expect(createObservedAt(INSTANT_MS, utcOffsetMinutes)).toBe(observedAt);
    expect(getUtcOffset(observedAt)).toBe(utcOffsetMinutes);
  },
);

test.each(['2026-03-02T07:30:00+11:00', '2026-03-02T07:30:00Z'])(
  'shows %s as 2 March, 07:30',
  observedAt => {
    expect(getWallClockDate(observedAt).toISOString()).toBe(
      '2026-03-02T07:30:00.000Z',
    );
  },
);

test('changing the offset keeps the time that the observer entered', () => {
  expect(changeUtcOffset('2026-03-02T07:30:00+00:00', 660)).toBe(
    '2026-03-02T07:30:00+11:00',
  );
});
