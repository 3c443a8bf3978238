export const identify = {
  title: 'Identifier',
  next: 'Suivant',
  cannotTell: 'Je ne sais pas',
  progress: 'Question {{number}} sur {{total}}',
  speciesCount_one: '{{count}} espèce dans cette clé',
  speciesCount_other: '{{count}} espèces dans cette clé',
  matchCount_one: '{{count}} espèce encore possible',
  matchCount_other: '{{count}} espèces encore possibles',
  partialKey:
    'La clé de cette région ne couvre que les espèces les plus courantes.',
  region: {
    title: 'Où l’avez-vous trouvée ?',
    hint: 'Chaque région a ses propres capsules d’œufs.',
    change: 'Région : {{name}}',
    useLocation: 'Utiliser ma position',
    locating: 'Recherche de votre position',
    placePin: 'Placer un repère',
    permission_denied:
      'L’accès à la position est désactivé. Choisissez une région ou placez un repère.',
    unavailable:
      'Votre position est introuvable. Choisissez une région ou placez un repère.',
  },
  unsupported: {
    title: 'L’identification n’est pas encore disponible ici',
    message:
      'D’autres régions suivront. Votre observation compte quand même : notez-la avec une photo et notre équipe l’examinera.',
    record: 'Noter sans identifier',
    changeRegion: 'Changer de région',
  },
  questions: {
    shape: {
      title: 'Quelle est la forme de la capsule ?',
      hint: 'Fiez-vous au contour. La couleur varie trop.',
    },
    tendrils: {
      title: 'A-t-elle des vrilles ?',
      hint: 'Les vrilles sont des fils souples qui attachent la capsule aux algues. Les pointes rigides sont des cornes.',
    },
    horns: {
      title: 'Comment sont les cornes ?',
      hint: 'Les cornes sont les pointes rigides des coins. Si elles semblent cassées, choisissez « Je ne sais pas ».',
    },
    keels: {
      title: 'A-t-elle des carènes ?',
      hint: 'Les carènes sont de fines bordures plates qui longent les deux grands côtés de la capsule.',
    },
    surface: {
      title: 'Comment est la surface ?',
      hint: 'Ôtez le sable et touchez les deux faces.',
    },
    length: {
      title: 'Combien mesure la capsule ?',
      hint: 'Mesurez la longueur au milieu, avec les tabliers de chaque bout, mais sans les cornes ni les vrilles.',
    },
  },
  options: {
    shape: {
      rectangular: {
        label: 'Coussin',
        description: 'À quatre cornes',
      },
      purse: {
        label: 'Bourse',
        description: 'Fine comme un vase',
      },
      spiral: {
        label: 'Spirale',
        description: 'En tire-bouchon',
      },
      oval: {
        label: 'Ovale',
        description: 'Une poche arrondie',
      },
      spindle: {
        label: 'Fuseau',
        description: 'Comme une feuille',
      },
    },
    tendrils: {
      long_curled: {
        label: 'Longues',
        description: 'Fils bouclés',
      },
      short: {
        label: 'Courtes',
        description: 'Petits brins',
      },
      fibres: {
        label: 'Fibres',
        description: 'Fines touffes',
      },
      none: {
        label: 'Aucune',
        description: 'Pas de fils',
      },
    },
    horns: {
      medium_subequal: {
        label: 'Toutes égales',
        description: 'Longueur moyenne',
      },
      one_pair_long: {
        label: 'Deux longues',
        description: 'Une paire plus longue',
      },
      short: {
        label: 'Courtes',
        description: 'Ergots ou crochets',
      },
      none: {
        label: 'Aucune',
        description: 'Pas de pointes',
      },
    },
    keels: {
      present: {
        label: 'Carènes',
        description: 'Bordures plates',
      },
      absent: {
        label: 'Sans carènes',
        description: 'Côtés arrondis',
      },
      spiral_flanges: {
        label: 'Collerettes',
        description: 'En spirale',
      },
    },
    surface: {
      smooth: {
        label: 'Lisse',
        description: 'Comme du cuir',
      },
      fibrous: {
        label: 'Fibreuse',
        description: 'Écorce ou feutre',
      },
      rough_lattice: {
        label: 'Rugueuse',
        description: 'Finement perlée',
      },
      transverse_ridges: {
        label: 'Côtelée',
        description: 'Côtes en travers',
      },
    },
  },
  length: {
    condition: 'Est-elle humide ou sèche ?',
    soaked: 'Humide',
    dry: 'Sèche',
    soakedHint:
      'Les capsules rétrécissent en séchant. Si la vôtre est cassante, choisissez « Sèche ».',
    dryHint:
      'Ces tailles tiennent compte du rétrécissement. Il est plus fiable de faire tremper une capsule vide pendant deux heures.',
  },
  result: {
    title_one: '{{count}} espèce probable',
    title_other: '{{count}} espèces probables',
    uncertainTitle: '{{total}} espèces proches',
    startAgain: 'Recommencer',
    bestMatch: 'La plus probable',
    bestGuess: 'Probable, sans certitude',
    alsoPossible: 'Aussi possible',
    uncertain:
      'Vos réponses correspondent à {{total}} espèces. Comparez les images et ajoutez une photo à votre observation.',
    noneOfThese: 'Aucune de celles-ci',
    unsure: 'Incertain',
    record: 'Noter cette capsule',
  },
  notEggCase: {
    title: 'Pas une capsule ?',
    introduction:
      'Les capsules d’œufs de requins et de raies sont solides, coriaces et symétriques. Voici ce que l’on prend souvent pour elles, et qu’il est inutile de noter.',
    whelkEggs: {
      name: 'Ponte de bulot',
      description:
        'Une boule pâle et très légère, faite d’alvéoles fines comme du papier.',
    },
    seaweed: {
      name: 'Algues',
      description:
        'Le fucus sec noircit aussi. Cherchez une nervure centrale, des ramifications et des flotteurs ronds.',
    },
    cuttlefishEggs: {
      name: 'Œufs de seiche',
      description:
        'Une grappe de raisins noirs, mous et pointus. Remettez-les à la mer.',
    },
    squidEggs: {
      name: 'Œufs de calmar',
      description: 'Un bouquet de doigts blancs et gélatineux.',
    },
    moonSnailEggs: {
      name: 'Ponte de natice',
      description:
        'Un col de sable ou, en Australie, un boudin courbe de gelée transparente.',
    },
  },
  liveEmbryo: {
    title: 'Un embryon vivant ?',
    introduction:
      'Une capsule éclose est légère et fendue à un bout. Si la vôtre est fermée et lourde, un petit requin ou une petite raie y grandit peut-être.',
    keepWet:
      'Gardez-la humide avec de l’eau de mer. Ne l’ouvrez pas, ne l’emportez pas et ne la plongez pas dans l’eau douce.',
    leaveAttached:
      'Si elle est fixée à une algue ou à un rocher, laissez-la en place.',
    returnToSea:
      'Si elle est détachée, remettez-la doucement à la mer, seulement si c’est sans danger.',
    record: 'Prenez vite une photo et notez-la comme non éclose, avec embryon.',
  },
};
