export const home = {
  title: 'Qu’avez-vous trouvé ?',
  recordFind: 'Noter une observation',
  identifyEggCase: 'Identifier une capsule',
  cardCount: '{{unlocked}} sur {{total}} cartes',
};
