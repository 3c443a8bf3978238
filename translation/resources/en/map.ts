export const map = {
  label: 'Map',
  unavailable: 'The map isn’t available',
  pin: 'Location of the find',
  pinMapTitle: 'Where was it?',
  pinMapLabel: 'Map for placing the pin',
  placeHint: 'Tap the map to place the pin',
  moveHint: 'Tap the map, or hold and drag the pin',
  coordinates: 'Or type coordinates',
  coordinatesHint: 'For example {{example}}',
  coordinatesExample: '50.3652, -5.1504 or 50 21.9 N 5 09.0 W',
  confirm: 'Use this location',
  errors: {
    required: 'Tap the map or type the coordinates.',
    invalid: 'Type latitude, then longitude, like 50.3652, -5.1504.',
    out_of_range:
      'Latitude goes up to 90, longitude up to 180 and minutes up to 59.',
    zero_coordinates:
      '0, 0 is what a GPS shows without a fix. Enter the real position.',
    ambiguous_coordinates:
      'That could mean two places. Add N or S, and E or W.',
  },
};
