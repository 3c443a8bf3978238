export const home = {
  title: 'What did you find today?',
  recordFind: 'Record a find',
  identifyEggCase: 'Identify an egg case',
  cardCount: '{{unlocked}} of {{total}} cards',
};
