export const map = {
  label: 'Mapa',
  unavailable: 'O mapa não está disponível',
  pin: 'Local do achado',
  pinMapTitle: 'Onde foi?',
  pinMapLabel: 'Mapa para pôr o marcador',
  placeHint: 'Toca no mapa para pôr o marcador',
  moveHint: 'Toca no mapa, ou mantém premido o marcador e arrasta-o',
  coordinates: 'Ou escreve as coordenadas',
  coordinatesHint: 'Por exemplo, {{example}}',
  coordinatesExample: '50.3652, -5.1504 ou 50 21.9 N 5 09.0 O',
  confirm: 'Usar este local',
  errors: {
    required: 'Toca no mapa ou escreve as coordenadas.',
    invalid:
      'Escreve a latitude e depois a longitude, por exemplo 50.3652, -5.1504.',
    out_of_range:
      'A latitude vai até 90, a longitude até 180 e os minutos até 59.',
    zero_coordinates:
      'Um GPS mostra 0, 0 quando não tem sinal. Indica a posição real.',
    ambiguous_coordinates:
      'Podem ser dois locais. Acrescenta N ou S, e E ou O.',
  },
};
