export const identify = {
  title: 'Bestimmen',
  next: 'Weiter',
  cannotTell: 'Weiß nicht',
  progress: 'Frage {{number}} von {{total}}',
  speciesCount_one: '{{count}} Art in diesem Schlüssel',
  speciesCount_other: '{{count}} Arten in diesem Schlüssel',
  matchCount_one: '{{count}} Art passt noch',
  matchCount_other: '{{count}} Arten passen noch',
  partialKey:
    'Der Schlüssel für diese Region enthält nur die häufigeren Arten.',
  region: {
    title: 'Wo hast du sie gefunden?',
    hint: 'Jede Region hat ihre eigenen Eikapseln.',
    change: 'Region: {{name}}',
    useLocation: 'Standort verwenden',
    locating: 'Standort wird gesucht',
    placePin: 'Pin setzen',
    permission_denied:
      'Der Standortzugriff ist aus. Wähle eine Region oder setze einen Pin.',
    unavailable:
      'Wir konnten deinen Standort nicht finden. Wähle eine Region oder setze einen Pin.',
  },
  unsupported: {
    title: 'Hier ist die Bestimmung noch nicht verfügbar',
    message:
      'Weitere Regionen folgen. Dein Fund zählt trotzdem: Melde ihn mit Foto, und unser Team sieht ihn sich an.',
    record: 'Als unbestimmt melden',
    changeRegion: 'Andere Region wählen',
  },
  questions: {
    shape: {
      title: 'Welche Form hat die Eikapsel?',
      hint: 'Achte auf den Umriss. Die Farbe schwankt zu stark.',
    },
    tendrils: {
      title: 'Hat sie Haftfäden?',
      hint: 'Haftfäden sind biegsam und halten die Kapsel an Algen fest. Steife Spitzen sind Hörner.',
    },
    horns: {
      title: 'Wie sehen die Hörner aus?',
      hint: 'Hörner sind die steifen Spitzen an den Ecken. Wirken sie abgebrochen, wähle „Weiß nicht“.',
    },
    keels: {
      title: 'Hat sie Kiele?',
      hint: 'Kiele sind dünne, flache Ränder an beiden Längsseiten der Kapsel.',
    },
    surface: {
      title: 'Wie ist die Oberfläche?',
      hint: 'Wisch den Sand ab und fühle über beide Flächen.',
    },
    length: {
      title: 'Wie lang ist die Kapsel?',
      hint: 'Miss entlang der Mitte, mit den Säumen an beiden Enden, aber ohne Hörner und Haftfäden.',
    },
  },
  options: {
    shape: {
      rectangular: {
        label: 'Kissen',
        description: 'Mit vier Hörnern',
      },
      purse: {
        label: 'Täschchen',
        description: 'Schlank wie eine Vase',
      },
      spiral: {
        label: 'Spirale',
        description: 'Wie ein Korkenzieher',
      },
      oval: {
        label: 'Oval',
        description: 'Ein runder Beutel',
      },
      spindle: {
        label: 'Spindel',
        description: 'Wie ein Blatt',
      },
    },
    tendrils: {
      long_curled: {
        label: 'Lang',
        description: 'Gekringelte Fäden',
      },
      short: {
        label: 'Kurz',
        description: 'Kleine Fädchen',
      },
      fibres: {
        label: 'Fasern',
        description: 'Haarige Büschel',
      },
      none: {
        label: 'Keine',
        description: 'Ohne Fäden',
      },
    },
    horns: {
      medium_subequal: {
        label: 'Alle gleich',
        description: 'Mittellang',
      },
      one_pair_long: {
        label: 'Zwei länger',
        description: 'Ein langes Paar',
      },
      short: {
        label: 'Kurz',
        description: 'Stummel oder Haken',
      },
      none: {
        label: 'Keine',
        description: 'Ohne steife Spitzen',
      },
    },
    keels: {
      present: {
        label: 'Kiele',
        description: 'Flache Ränder',
      },
      absent: {
        label: 'Keine Kiele',
        description: 'Runde Seiten',
      },
      spiral_flanges: {
        label: 'Leisten',
        description: 'Spiralig gewunden',
      },
    },
    surface: {
      smooth: {
        label: 'Glatt',
        description: 'Wie Leder',
      },
      fibrous: {
        label: 'Faserig',
        description: 'Wie Rinde oder Filz',
      },
      rough_lattice: {
        label: 'Rau',
        description: 'Fein gekörnt',
      },
      transverse_ridges: {
        label: 'Gerippt',
        description: 'Mit Querrippen',
      },
    },
  },
  length: {
    condition: 'Ist sie nass oder trocken?',
    soaked: 'Nass',
    dry: 'Trocken',
    soakedHint:
      'Kapseln schrumpfen beim Trocknen. Ist deine spröde, wähle „Trocken“.',
    dryHint:
      'Diese Größen berücksichtigen das Schrumpfen. Verlässlicher ist es, eine leere Kapsel zwei Stunden einzuweichen.',
  },
  result: {
    title_one: '{{count}} passende Art',
    title_other: '{{count}} passende Arten',
    uncertainTitle: '{{total}} ähnliche Arten',
    startAgain: 'Neu starten',
    bestMatch: 'Bester Treffer',
    bestGuess: 'Vermutlich, nicht sicher',
    alsoPossible: 'Auch möglich',
    uncertain:
      'Deine Antworten passen zu {{total}} Arten. Vergleiche die Bilder und füge deiner Meldung ein Foto hinzu.',
    noneOfThese: 'Keine davon',
    unsure: 'Unsicher',
    record: 'Fund melden',
  },
  notEggCase: {
    title: 'Keine Eikapsel?',
    introduction:
      'Eikapseln von Haien und Rochen sind zäh, ledrig und symmetrisch. Diese Funde werden oft damit verwechselt und müssen nicht gemeldet werden.',
    whelkEggs: {
      name: 'Laich der Wellhornschnecke',
      description:
        'Ein heller, sehr leichter Ballen aus vielen papierartigen Hüllen.',
    },
    seaweed: {
      name: 'Seetang',
      description:
        'Auch getrockneter Tang wird schwarz. Achte auf Mittelrippe, Verzweigungen und runde Gasblasen.',
    },
    cuttlefishEggs: {
      name: 'Sepia-Eier',
      description:
        'Eine Traube weicher, spitzer, schwarzer Beeren. Leg sie zurück ins Meer.',
    },
    squidEggs: {
      name: 'Kalmar-Eier',
      description: 'Ein Büschel weißer, gallertiger Finger.',
    },
    moonSnailEggs: {
      name: 'Laich der Mondschnecke',
      description:
        'Ein Kragen aus Sand oder, in Australien, eine krumme Wurst aus klarer Gallerte.',
    },
  },
  liveEmbryo: {
    title: 'Lebenden Embryo gefunden?',
    introduction:
      'Nach dem Schlupf ist eine Kapsel leicht und hat an einem Ende einen Schlitz. Ist deine geschlossen und schwer, wächst darin vielleicht ein junger Hai oder Rochen.',
    keepWet:
      'Halte sie mit Meerwasser feucht. Öffne sie nicht, nimm sie nicht mit und leg sie nicht in Süßwasser.',
    leaveAttached: 'Hängt sie an Algen oder Fels, lass sie, wo sie ist.',
    returnToSea:
      'Ist sie lose, leg sie behutsam zurück ins Meer, aber nur, wenn das gefahrlos geht.',
    record:
      'Mach schnell ein Foto und melde sie als nicht geschlüpft, mit Embryo.',
  },
};
