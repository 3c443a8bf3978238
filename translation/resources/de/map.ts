export const map = {
  label: 'Karte',
  unavailable: 'Karte nicht verfügbar',
  pin: 'Fundort',
  pinMapTitle: 'Wo war das?',
  pinMapLabel: 'Karte zum Setzen des Pins',
  placeHint: 'Tippe auf die Karte, um den Pin zu setzen',
  moveHint: 'Tippe auf die Karte oder halte und ziehe den Pin',
  coordinates: 'Oder Koordinaten eingeben',
  coordinatesHint: 'Zum Beispiel {{example}}',
  coordinatesExample: '50.3652, -5.1504 oder 50 21.9 N 5 09.0 W',
  confirm: 'Diesen Ort verwenden',
  errors: {
    required: 'Tippe auf die Karte oder gib die Koordinaten ein.',
    invalid: 'Gib erst die Breite, dann die Länge ein, etwa 50.3652, -5.1504.',
    out_of_range:
      'Die Breite reicht bis 90, die Länge bis 180, Minuten bis 59.',
    zero_coordinates:
      '0, 0 zeigt ein GPS ohne Empfang. Gib die echte Position ein.',
    ambiguous_coordinates:
      'Das könnten zwei Orte sein. Ergänze N oder S und O oder W.',
  },
};
