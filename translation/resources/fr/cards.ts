export const cards = {
  title: 'Collection',
  unlockedCount: '<count>{{unlocked}}</count> sur {{total}} à votre actif',
  number: 'Carte {{number}} sur {{total}}',
  unlockedCard: 'Carte {{number}}, {{name}}',
  lockedCard: 'Carte {{number}}, {{name}}, à débloquer',
  new: 'Nouveau',
  empty:
    'Chaque observation compte. Envoyez la première pour débloquer une carte.',
  signedOut:
    'Connectez-vous et envoyez une observation pour commencer votre collection.',
  viewRecord: 'Voir l’observation',
  diet: 'Régime',
  unlocked: 'Débloquée',
  howToUnlock: 'Pour la débloquer',
  progress: '{{current}} sur {{threshold}}',
  earned:
    'Vous avez gagné cette carte. Elle se débloquera à votre prochaine observation.',
  rules: {
    first_any: 'Envoyez votre première observation',
    total_count_one: 'Envoyez {{count}} observation',
    total_count_other: 'Envoyez {{count}} observations',
    species_recorded: 'Notez cette espèce',
    species_recorded_egg_case: 'Notez cette espèce ou sa capsule',
    eggcase_one: 'Envoyez {{count}} observation de capsules',
    eggcase_other: 'Envoyez {{count}} observations de capsules',
    sighting_one: 'Notez {{count}} rencontre',
    sighting_other: 'Notez {{count}} rencontres',
    basking: 'Notez un requin pèlerin, vu à bonne distance',
    angling: 'Notez votre première prise',
    entanglement: 'Notez un animal empêtré, si vous en croisez un',
  },
  reveal: {
    title: 'Nouvelle carte débloquée',
    total: 'Vous en avez maintenant {{unlocked}} sur {{total}}.',
    announcement: 'Nouvelle carte débloquée : {{name}}',
    next: 'Carte suivante',
  },
};
