export const home = {
  title: 'Wat heb je gevonden?',
  recordFind: 'Vondst melden',
  identifyEggCase: 'Eikapsel herkennen',
  cardCount: '{{unlocked}} van {{total}} kaarten',
};
