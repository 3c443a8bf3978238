export const profile = {
  edit: 'Modifier le profil',
  saved: 'Profil enregistré',
  signedOut:
    'Connectez-vous pour envoyer des observations, tenir un carnet et collectionner des cartes de requins.',
  suspended: {
    title: 'Votre compte est suspendu.',
    message:
      'Vous pouvez toujours noter des observations, mais elles ne sont pas publiques. Contactez l’équipe du projet si vous pensez qu’il s’agit d’une erreur.',
  },
  totals: {
    finds: 'Observations',
    verified: 'Validées',
    cards: 'Cartes',
  },
  findsByMonth: 'Observations par mois',
  namedCount_one: '{{name}} : {{count, number}} observation',
  namedCount_other: '{{name}} : {{count, number}} observations',
  settings: 'Réglages',
  notSet: 'Non défini',
  units: {
    title: 'Unités',
    metric: 'Métriques',
    imperial: 'Impériales',
  },
  language: {
    title: 'Langue',
    device: 'Celle du téléphone',
  },
  about: 'À propos',
  userId: 'Identifiant',
  userIdHint:
    'L’équipe du projet peut vous le demander. Appui long pour copier.',
  discard: {
    title: 'Abandonner vos modifications ?',
    message: 'Votre profil restera tel qu’il était.',
    confirm: 'Abandonner',
  },
  signOut: {
    label: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message:
      'Vous retrouverez votre carnet et vos cartes en vous reconnectant.',
    unsent_one:
      '{{count, number}} observation n’a pas encore été envoyée. Elle reste sur ce téléphone et ne pourra partir que lorsque vous vous reconnecterez à ce compte.',
    unsent_other:
      '{{count, number}} observations n’ont pas encore été envoyées. Elles restent sur ce téléphone et ne pourront partir que lorsque vous vous reconnecterez à ce compte.',
    unsentDeletions_one:
      '{{count, number}} suppression n’a pas encore été envoyée. Cette observation peut rester visible jusqu’à ce que vous vous reconnectiez ici.',
    unsentDeletions_other:
      '{{count, number}} suppressions n’ont pas encore été envoyées. Ces observations peuvent rester visibles jusqu’à ce que vous vous reconnectiez ici.',
    confirm: 'Oui, me déconnecter',
    confirmUnsent: 'Me déconnecter quand même',
    done: 'Déconnexion effectuée',
  },
  deletion: {
    title: 'Supprimer le compte',
    introduction: 'Cette action est irréversible. Nous supprimons toujours :',
    profile: 'Votre profil, votre e-mail de contact et vos cartes',
    photos: 'Toutes vos photos et vos notes',
    device:
      'Toutes les données sur ce téléphone, y compris les brouillons et observations non envoyées',
    question: 'Que faire de vos observations ?',
    keep: {
      label: 'Les garder pour la science',
      description:
        'Ce que vous avez trouvé, où et quand, reste dans les données, sans lien avec vous.',
      warning:
        'Votre compte et vos photos seront supprimés. Vos observations resteront, de façon anonyme.',
    },
    delete: {
      label: 'Supprimer mes observations',
      description:
        'Elles disparaissent de la carte de la communauté et des futures données de recherche. Les copies déjà publiées ne peuvent pas être retirées.',
      warning:
        'Votre compte, vos photos et toutes vos observations seront supprimés.',
    },
    submit: 'Supprimer mon compte',
    confirmTitle: 'Supprimer votre compte ?',
    confirm: 'Supprimer définitivement',
    failed:
      'Nous n’avons pas pu confirmer la suppression de votre compte. Vérifiez votre réseau et réessayez.',
    done: 'Votre compte a été supprimé',
  },
};
