export const logbook = {
  search: 'Rechercher',
  retryNow: 'Réessayer',
  reason: 'Motif : {{reason}}',
  notEntered: 'Non renseigné',
  sort: {
    title: 'Trier par',
    newest: 'Plus récentes',
    oldest: 'Plus anciennes',
    species: 'Espèce, de A à Z',
    count: 'Nombre décroissant',
  },
  empty: {
    title: 'Pas encore d’observation',
    message:
      'Longez la laisse de mer ou scrutez le large. Votre première observation débloque votre première carte.',
  },
  signedOut: {
    title: 'Vos observations seront ici',
    message:
      'Connectez-vous pour voir votre carnet et envoyer vos observations.',
    drafts: 'Connectez-vous pour envoyer vos brouillons.',
  },
  noMatch: {
    title: 'Aucun résultat',
    message:
      'Essayez une autre espèce, un autre projet ou un mot de vos notes.',
    clear: 'Tout afficher',
  },
  storageFailed: {
    title: 'Votre carnet ne s’est pas ouvert',
    message: 'Votre téléphone n’a pas pu le lire. Rien n’a été supprimé.',
  },
  refreshFailed:
    'Cette liste n’est peut-être pas à jour. Tirez vers le bas pour réessayer.',
  unreadable_one:
    '{{count, number}} entrée de ce téléphone est illisible. Elle est conservée, et une mise à jour de l’application pourrait la rétablir.',
  unreadable_other:
    '{{count, number}} entrées de ce téléphone sont illisibles. Elles sont conservées, et une mise à jour de l’application pourrait les rétablir.',
  sync: {
    offlineTitle: 'Vous êtes hors ligne.',
    offlineIdle: 'Vous pouvez toujours noter vos observations.',
    offline_one: '{{count, number}} observation partira au retour du réseau.',
    offline_other:
      '{{count, number}} observations partiront au retour du réseau.',
    sending_one: 'Envoi de {{count, number}} observation.',
    sending_other: 'Envoi de {{count, number}} observations.',
    waiting_one: '{{count, number}} observation en attente.',
    waiting_other: '{{count, number}} observations en attente.',
    keepOpen: 'L’envoi se fait quand l’application est ouverte.',
    attention_one: '{{count, number}} observation demande votre attention.',
    attention_other:
      '{{count, number}} observations demandent votre attention.',
    review: 'Voir',
  },
  problems: {
    version_conflict: {
      title: 'Modifiée ailleurs.',
      message:
        'L’équipe ou un autre téléphone l’a modifiée avant l’arrivée de votre version. « Envoyer la mienne » n’envoie que vos modifications. « Garder l’autre » les abandonne.',
    },
    record_rejected: {
      title: 'Refusée avant l’arrivée de votre modification.',
      message: 'Vous pouvez garder votre version comme nouveau brouillon.',
    },
    record_deleted: {
      title: 'Supprimée sur un autre téléphone.',
      message: 'Vous pouvez garder votre version comme nouveau brouillon.',
    },
    refused: {
      title: 'Une correction est nécessaire.',
      message: 'Modifiez-la pour voir quoi changer, puis renvoyez-la.',
    },
    upload_failed: {
      title: 'Une photo n’a pas été envoyée.',
      message:
        'Réessayez, ou retirez la photo pour envoyer l’observation sans elle.',
    },
  },
  map: {
    title: 'Vos observations',
    open: 'Carte de vos observations',
    marker_one: '{{count, number}} observation',
    marker_other: '{{count, number}} observations',
    empty: 'Aucune observation localisée à afficher.',
  },
  status: {
    draft: 'Pas encore envoyée',
    queued: 'En attente d’envoi',
    sending: 'Envoi en cours',
    submitted: 'En attente de validation',
    verified: 'Examinée par l’équipe',
    rejected: 'Non acceptée',
  },
  detail: {
    accuracy: 'à {{distance}} près',
    timeWithOffset: '{{time}} (UTC{{offset}})',
    otherVersion: 'Ce que dit l’autre version',
    queued:
      'Elle est en sécurité sur ce téléphone. Elle partira quand vous aurez du réseau et que l’application sera ouverte.',
    unsentEdit: 'Ces modifications n’ont pas encore été envoyées.',
    rejected:
      'Vous gardez les cartes gagnées. Pour la corriger, copiez-la comme nouveau brouillon.',
    missing: {
      title: 'Absente de votre carnet',
      message:
        'Elle a peut-être été supprimée. Vous gardez les cartes gagnées.',
    },
  },
  visibility: {
    title: 'Qui peut la voir',
    unsent: 'Vous uniquement, jusqu’à son envoi.',
    public:
      'Tout le monde voit l’espèce, la date et les photos, avec une position arrondie à environ 1 km. Seule l’équipe du projet voit vos notes.',
    count_only:
      'Pour protéger les animaux, la carte de la communauté ne montre qu’un total dans un carré d’environ 10 km.',
    rejected:
      'Uniquement vous et l’équipe du projet. Les observations refusées ne sont jamais publiques.',
    removed:
      'Uniquement vous et l’équipe du projet, qui l’a retirée de la vue du public.',
    suspended:
      'Uniquement vous et l’équipe du projet, tant que votre compte est suspendu.',
  },
  history: {
    title: 'Historique',
    submitted: 'Vous l’avez envoyée',
    verified: 'Validée par l’équipe',
    rejected: 'Refusée : {{reason}}',
    speciesChanged: 'Espèce « {{previous}} » remplacée par « {{species}} »',
    undone: 'Décision annulée',
  },
  survey: {
    title: 'Prospection',
    foundNothing: 'Rien trouvé',
    duration: 'Durée',
    minutes: '{{minutes, number}} min',
    searchers: 'Participants',
    finds: 'Observations de cette prospection',
    related: 'De la même prospection',
  },
  actions: {
    editRecord: 'Modifier',
    editSurvey: 'Modifier',
    editDraft: 'Compléter',
    returnToDraft: 'Remettre en brouillon',
    alreadySent:
      'Elle est déjà en route. Vous pourrez la modifier à son arrivée.',
    removePhoto: 'Retirer la photo {{number}}',
    sendMine: 'Envoyer la mienne',
    keepTheirs: 'Garder l’autre',
    discardChanges: 'Abandonner ma version',
    copyAsDraft: 'Copier en brouillon',
  },
  dialogs: {
    deleteRecord: {
      title: 'Supprimer cette observation ?',
      message:
        'Elle disparaîtra de votre carnet et de la carte de la communauté, avec ses photos. Vous gardez votre collection.',
      confirm: 'Supprimer l’observation',
    },
    deleteSurvey: {
      title: 'Supprimer cette prospection ?',
      message:
        'Les observations faites à cette occasion restent dans votre carnet. Une prospection déjà envoyée ne peut pas être remplacée par une autre.',
      confirm: 'Supprimer la prospection',
    },
    editVerified: {
      title: 'Modifier une observation validée ?',
      message:
        'Si vous envoyez des modifications, elle repasse à « Envoyée » jusqu’à un nouvel examen par l’équipe.',
      confirm: 'Modifier quand même',
    },
    discardChanges: {
      title: 'Abandonner vos modifications ?',
      message: 'La modification faite sur ce téléphone sera perdue.',
      confirm: 'Abandonner',
    },
    removePhoto: {
      title: 'Retirer cette photo ?',
      message:
        'L’observation partira sans elle, et la copie de la photo dans Strandline sera supprimée.',
      confirm: 'Retirer',
    },
    copyWithoutPhotos: {
      title: 'Copier sans les photos ?',
      message:
        'Les photos déjà envoyées ne peuvent pas être copiées. Vous pourrez en ajouter au nouveau brouillon.',
      confirm: 'Copier',
    },
  },
};
