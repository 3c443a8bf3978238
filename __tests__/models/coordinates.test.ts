import {parseCoordinates} from '../../models/coordinates';

test.each([
  '50.35, -5.15',
  '50.35 -5.15',
  '50.35,-5.15',
  '  (50.35,\u00a0\u22125.15)\n',
  '50,35 -5,15',
  '50,35; -5,15',
  '50,35, -5,15',
  '50.35N 5.15W',
  '50.35° n, 5.15° w',
  'N50.35 W5.15',
  '5.15 W 50.35 N',
  '50.35 5.15W',
  '50.35N -5.15W',
  "50°21.000'N 005°09.000'W",
  "N 50° 21,000' W 005° 09,000'",
  '50 21.0 -5 9.0',
  '50º21’N / 5º09’W',
  '50°21\'00.0"N 5°09\'00.0"W',
  '50° 21′ 0″ N, 5° 9′ 0″ W',
  '50-21.0N 005-09.0W',
  '50-21-00N 5-09-00W',
  "50°21'·0N 005°09'.0W",
  '5021.000,N,00509.000,W',
  '5021.000N 00509.000W',
  '50 deg 21\' 0.00" N, 5 deg 9\' 0.00" W',
  '50.35 north, 5.15 West',
  '50.35, - 5.15',
  '50.35N - 5.15W',
  '\u206650.35, -5.15\u2069',
  'Lat: 50.35 Long: -5.15',
  'lon=-5.15, lat=50.35',
  'geo:50.35,-5.15',
  'https://maps.example/maps/@50.35,-5.15,14z',
  'https://maps.example/?ll=50.35%2C-5.15',
  'https://maps.example/place/@51.2,-4.1,9z/data=!3d50.35!4d-5.15',
  'https://maps.example/maps/search/50.35,+-5.15',
  'https://maps.example/?q=50.35,%20-5.15',
  'https://maps.example/#map=15/50.35/-5.15',
  'https://maps.example/?mlat=50.35&mlon=-5.15#map=9/51.2/-4.1',
])('reads %j', text => {
  expect(parseCoordinates(text, 'en')).toEqual({
    position: {lat: 50.35, lng: -5.15},
  });
});

test('reads the southern and eastern hemispheres with seconds', () => {
  expect(parseCoordinates('33°51\'36"S 151°12\'36"E', 'en').position).toEqual({
    lat: -33.86,
    lng: 151.21,
  });
});

test('keeps the sign of a longitude under one degree', () => {
  expect(parseCoordinates('50 48, -0 30', 'en').position).toEqual({
    lat: 50.8,
    lng: -0.5,
  });
});

test.each([
  ['fr', -5.15],
  ['de', 5.15],
] as const)('reads the letter O in %s as longitude %d', (language, lng) => {
  expect(parseCoordinates('50,35 N 5,15 O', language).position?.lng).toBe(lng);
});

test.each([
  [' ', 'required'],
  ['50.35', 'invalid'],
  ['Perranporth', 'invalid'],
  ['50.35N 5.15S', 'invalid'],
  ['50.35N -5.15E', 'invalid'],
  ['50 61 N 5 09 W', 'invalid'],
  ['91, 5', 'out_of_range'],
  ['0, 0', 'zero_coordinates'],
  ['50 21 5', 'ambiguous_coordinates'],
  ['52.1 - 4.3', 'ambiguous_coordinates'],
  ['50 21.0 005 09.0', 'ambiguous_coordinates'],
  ['50,35,5', 'ambiguous_coordinates'],
  ['50.35 N 5.15 O', 'ambiguous_coordinates'],
])('refuses %j as %s', (text, errorCode) => {
  expect(parseCoordinates(text, 'en')).toEqual({position: null, errorCode});
});
