export const verification = {
  title: 'File de validation',
  staff: 'Équipe',
  waiting_one: '{{count, number}} observation en attente',
  waiting_other: '{{count, number}} observations en attente',
  failed: 'Cela n’a pas abouti. Vérifiez votre réseau et réessayez.',
  staffOnly: {
    title: 'Réservé à l’équipe du projet',
    message: 'Votre compte ne peut plus valider d’observations.',
  },
  queue: {
    allSpecies: 'Toutes les espèces',
    upNext: 'À suivre',
    emptyTitle: 'Tout est à jour',
    emptyMessage:
      'Les nouvelles observations s’affichent ici dès leur arrivée.',
    emptyFilterMessage: 'Rien en attente pour ce projet et cette espèce.',
    showAll: 'Voir toute la file',
  },
  record: {
    byline: '{{recorder}} · {{date}}',
    deletedAccount: 'Compte supprimé',
    unlistedSpecies: 'Nom saisi librement',
    contact: 'E-mail de contact',
    openMap: 'Voir la position exacte',
    exactPosition: 'Position exacte',
    missingTitle: 'Plus disponible',
  },
  warnings: {
    outsideRegions: 'Cette espèce n’est pas connue dans cette région.',
    lengthAboveMaximum:
      'Dépasse le maximum connu pour cette espèce, soit {{length}}.',
    poorAccuracy: 'La position GPS n’est précise qu’à {{distance}} près.',
    noPhoto: 'Il n’y a pas de photo.',
    count_one: '{{count, number}} alerte',
    count_other: '{{count, number}} alertes',
  },
  actions: {
    verify: 'Valider',
    reject: 'Refuser',
    changeSpecies: 'Changer l’espèce',
    skip: 'Passer',
    dismiss: 'Laisser publique',
    remove: 'Dépublier',
    suspend: 'Suspendre',
  },
  done: {
    verify: 'Observation validée : {{name}}',
    reject: 'Observation refusée : {{name}}',
    changeSpecies: 'Espèce modifiée : {{name}}',
    dismiss: 'Observation laissée publique : {{name}}',
    remove: 'Observation dépubliée : {{name}}',
    suspend: 'Compte suspendu',
  },
  conflict: {
    changed:
      'Cette observation a changé pendant que vous la consultiez. Revoyez-la avant de décider.',
    verified:
      'Cette observation a été validée entre-temps. Cette décision est maintenue.',
    rejected:
      'Cette observation a été refusée entre-temps. Cette décision est maintenue.',
    deleted: 'La personne a supprimé son observation.',
    showChanges: 'Voir la dernière version',
    next: 'Observation suivante',
  },
  reject: {
    title: 'Pourquoi la refuser ?',
    hint: 'La personne lira ces motifs dans sa propre langue.',
    otherReason: 'Ou rédigez le vôtre',
    confirm: 'Refuser pour ce motif',
    required: 'Choisissez un motif ou rédigez-en un.',
    tooLong: 'Utilisez {{limit, number}} caractères au plus.',
  },
  moderation: {
    reported: 'Signalée',
    reportedBy_one: 'Signalée par {{count, number}} personne.',
    reportedBy_other: 'Signalée par {{count, number}} personnes.',
    removed: 'Non publique',
    suspended: 'Compte suspendu',
    remove: {
      title: 'Dépublier cette observation ?',
      message:
        'L’observation et ses photos disparaissent de la carte de la communauté et des données publiques. Elle reste dans le carnet de la personne. Vous pourrez revenir sur ce choix.',
      confirm: 'Dépublier l’observation',
    },
    suspend: {
      title: 'Suspendre ce compte ?',
      message:
        'La personne pourra toujours noter des observations, mais aucune ne sera publique. Vous pourrez revenir sur ce choix.',
      confirm: 'Suspendre le compte',
    },
  },
  batch: {
    title: 'Valider par lot',
    hint: 'Cochez les observations qui ne font aucun doute.',
    selectSeen: 'Cocher celles vues',
    clear: 'Décocher',
    open: 'Détails : {{name}}',
    verify_one: 'Valider {{count, number}} observation',
    verify_other: 'Valider {{count, number}} observations',
    verified_one: '{{count, number}} observation validée',
    verified_other: '{{count, number}} observations validées',
    skipped_one:
      '{{count, number}} observation a été écartée, car elle a changé entre-temps.',
    skipped_other:
      '{{count, number}} observations ont été écartées, car elles ont changé entre-temps.',
  },
  decisions: {
    title: 'Décisions récentes',
    shortTitle: 'Décisions',
    hint: 'Une annulation rapide évite aussi l’envoi de l’e-mail à la personne.',
    undo: 'Annuler',
    undone: 'Décision annulée',
    undoRefused: 'L’observation a changé depuis : rien n’a été annulé.',
    emptyTitle: 'Pas encore de décision',
    emptyMessage:
      'Vos décisions s’affichent ici, pour que vous puissiez les annuler.',
  },
  restrictions: {
    title: 'Retraits et suspensions',
    shortTitle: 'Retraits',
    hint: 'Observations et comptes que l’équipe garde hors de la vue du public.',
    restore: 'Rétablir',
    restored: 'C’est rétabli',
    emptyTitle: 'Aucun retrait',
    emptyMessage:
      'Les observations dépubliées et les comptes suspendus s’affichent ici.',
  },
};
