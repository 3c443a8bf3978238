import {createFormatters, formatCoordinates} from '../../models/formatters';

const british = createFormatters('en-GB', 'metric');

test('shows the date at the offset of the observer', () => {
  expect(british.formatDate('2026-03-02T07:30:00+11:00', 'date')).toBe(
    '2 Mar 2026',
  );
});

test('shows the time at the offset of the observer', () => {
  expect(british.formatDate('2026-03-02T07:30:00+11:00', 'time')).toBe('07:30');
});

test('shows a date without a time as written', () => {
  expect(british.formatDate('2026-03-01', 'dayMonth')).toBe('1 Mar');
});

test('uses the separators of the language', () => {
  expect(createFormatters('de-DE', 'metric').formatNumber(1234.5)).toBe(
    '1.234,5',
  );
});

test('converts a measurement to imperial units', () => {
  expect(
    createFormatters('en-US', 'imperial').formatMeasurement(254, 'cm'),
  ).toBe('100\u00A0in');
});

test('shows coordinates with four decimals and a minus sign', () => {
  expect(formatCoordinates({lat: 50.36519, lng: -5.15})).toBe(
    '50.3652, \u22125.1500',
  );
});
