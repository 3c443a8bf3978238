export const home = {
  title: 'O que encontraste?',
  recordFind: 'Registar achado',
  identifyEggCase: 'Identificar cápsula',
  cardCount: '{{unlocked}} de {{total}} cartas',
};
