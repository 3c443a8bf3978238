export const common = {
  appName: 'Strandline',
  all: 'Tout',
  anonymous: 'Anonyme',
  back: 'Retour',
  cancel: 'Annuler',
  clearSearch: 'Effacer la recherche',
  close: 'Fermer',
  delete: 'Supprimer',
  done: 'Terminé',
  loading: 'Chargement',
  no: 'Non',
  ok: 'OK',
  profile: 'Profil',
  retry: 'Réessayer',
  save: 'Enregistrer',
  today: 'Aujourd’hui',
  yes: 'Oui',
  yesterday: 'Hier',
  regions: {
    nw_europe: 'Europe du Nord-Ouest',
    sw_europe: 'Europe du Sud-Ouest',
    australia: 'Australie',
    elsewhere: 'Ailleurs',
  },
  tabs: {
    home: 'Accueil',
    identify: 'Identifier',
    community: 'Communauté',
    logbook: 'Carnet',
    cards: 'Collection',
  },
  offline: {
    title: 'Vous êtes hors ligne',
    message:
      'Il faut une connexion pour cela. Vous pouvez toujours identifier et noter vos observations.',
  },
  loadFailed: {
    title: 'Échec du chargement',
    message: 'Strandline est injoignable. Vérifiez votre réseau et réessayez.',
  },
  saveFailed: {
    title: 'Échec de l’enregistrement',
    message:
      'Votre téléphone n’a pas pu enregistrer la modification. Libérez de l’espace et réessayez.',
  },
  crash: {
    title: 'Un problème est survenu',
    message:
      'Vos brouillons et observations non envoyées sont toujours sur ce téléphone.',
  },
  photos: {
    position: '{{number}} sur {{total}}',
    open: 'Ouvrir la photo {{number}} sur {{total}}',
    unavailable: 'Photo indisponible pour le moment',
  },
};
