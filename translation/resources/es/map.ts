export const map = {
  label: 'Mapa',
  unavailable: 'El mapa no está disponible',
  pin: 'Lugar del hallazgo',
  pinMapTitle: '¿Dónde fue?',
  pinMapLabel: 'Mapa para poner el marcador',
  placeHint: 'Toca el mapa para poner el marcador',
  moveHint: 'Toca el mapa, o mantén pulsado el marcador y arrástralo',
  coordinates: 'O escribe las coordenadas',
  coordinatesHint: 'Por ejemplo, {{example}}',
  coordinatesExample: '50.3652, -5.1504 o 50 21.9 N 5 09.0 O',
  confirm: 'Usar esta ubicación',
  errors: {
    required: 'Toca el mapa o escribe las coordenadas.',
    invalid:
      'Escribe la latitud y luego la longitud, por ejemplo 50.3652, -5.1504.',
    out_of_range:
      'La latitud llega a 90, la longitud a 180 y los minutos a 59.',
    zero_coordinates:
      'Un GPS marca 0, 0 cuando no tiene señal. Escribe la posición real.',
    ambiguous_coordinates: 'Podrían ser dos lugares. Añade N o S, y E u O.',
  },
};
