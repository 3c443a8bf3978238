export const home = {
  title: 'Was hast du gefunden?',
  recordFind: 'Fund melden',
  identifyEggCase: 'Eikapsel bestimmen',
  cardCount: '{{unlocked}} von {{total}} Karten',
};
