export const home = {
  title: '¿Qué has encontrado?',
  recordFind: 'Registrar hallazgo',
  identifyEggCase: 'Identificar cápsula',
  cardCount: '{{unlocked}} de {{total}} cartas',
};
