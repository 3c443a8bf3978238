export const map = {
  label: 'Kaart',
  unavailable: 'De kaart is niet beschikbaar',
  pin: 'Vindplaats',
  pinMapTitle: 'Waar was het?',
  pinMapLabel: 'Kaart om de speld te plaatsen',
  placeHint: 'Tik op de kaart om de speld te plaatsen',
  moveHint: 'Tik op de kaart, of houd de speld vast en sleep',
  coordinates: 'Of typ coördinaten',
  coordinatesHint: 'Bijvoorbeeld {{example}}',
  coordinatesExample: '50.3652, -5.1504 of 50 21.9 N 5 09.0 W',
  confirm: 'Deze locatie kiezen',
  errors: {
    required: 'Tik op de kaart of typ de coördinaten.',
    invalid:
      'Typ eerst de breedtegraad en dan de lengtegraad, zoals 50.3652, -5.1504.',
    out_of_range:
      'De breedtegraad gaat tot 90, de lengtegraad tot 180 en minuten tot 59.',
    zero_coordinates:
      'Een gps zonder signaal toont 0, 0. Vul de echte positie in.',
    ambiguous_coordinates:
      'Dat kunnen twee plekken zijn. Voeg N of Z toe, en O of W.',
  },
};
