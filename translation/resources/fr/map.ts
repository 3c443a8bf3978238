export const map = {
  label: 'Carte',
  unavailable: 'La carte est indisponible',
  pin: 'Lieu de l’observation',
  pinMapTitle: 'Où était-ce ?',
  pinMapLabel: 'Carte pour placer le repère',
  placeHint: 'Touchez la carte pour placer le repère',
  moveHint: 'Touchez la carte, ou maintenez le repère pour le déplacer',
  coordinates: 'Ou saisissez les coordonnées',
  coordinatesHint: 'Par exemple {{example}}',
  coordinatesExample: '50.3652, -5.1504 ou 50 21.9 N 5 09.0 O',
  confirm: 'Choisir ce lieu',
  errors: {
    required: 'Touchez la carte ou saisissez les coordonnées.',
    invalid:
      'Saisissez la latitude, puis la longitude, par exemple 50.3652, -5.1504.',
    out_of_range:
      'La latitude va jusqu’à 90, la longitude jusqu’à 180 et les minutes jusqu’à 59.',
    zero_coordinates:
      'Un GPS affiche 0, 0 quand il ne capte pas. Saisissez la vraie position.',
    ambiguous_coordinates:
      'Cela peut désigner deux lieux. Ajoutez N ou S, et E ou O.',
  },
};
