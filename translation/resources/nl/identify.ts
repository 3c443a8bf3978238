export const identify = {
  title: 'Herkennen',
  next: 'Volgende',
  cannotTell: 'Weet ik niet',
  progress: 'Vraag {{number}} van {{total}}',
  speciesCount_one: '{{count}} soort in deze sleutel',
  speciesCount_other: '{{count}} soorten in deze sleutel',
  matchCount_one: 'Nog {{count}} soort mogelijk',
  matchCount_other: 'Nog {{count}} soorten mogelijk',
  partialKey: 'De sleutel voor deze regio bevat alleen de algemenere soorten.',
  region: {
    title: 'Waar heb je het gevonden?',
    hint: 'Elke regio heeft eigen eikapsels.',
    change: 'Regio: {{name}}',
    useLocation: 'Mijn locatie',
    locating: 'Je locatie wordt gezocht',
    placePin: 'Speld plaatsen',
    permission_denied:
      'Locatietoegang staat uit. Kies een regio of plaats een speld.',
    unavailable:
      'We konden je locatie niet vinden. Kies een regio of plaats een speld.',
  },
  unsupported: {
    title: 'Herkennen kan hier nog niet',
    message:
      'Er volgen meer regio’s. Je vondst telt toch mee: meld hem met een foto, dan kijkt ons team ernaar.',
    record: 'Melden als onbekend',
    changeRegion: 'Andere regio kiezen',
  },
  questions: {
    shape: {
      title: 'Welke vorm heeft het eikapsel?',
      hint: 'Let op de omtrek. De kleur verschilt te veel.',
    },
    tendrils: {
      title: 'Heeft het hechtdraden?',
      hint: 'Hechtdraden zijn buigzaam en binden het kapsel aan zeewier. Stijve punten zijn hoorns.',
    },
    horns: {
      title: 'Hoe zien de hoorns eruit?',
      hint: 'Hoorns zijn de stijve punten op de hoeken. Lijken ze afgebroken, kies dan ‘Weet ik niet’.',
    },
    keels: {
      title: 'Heeft het zijzomen?',
      hint: 'Zijzomen zijn dunne, platte randen langs beide lange zijden van het kapsel.',
    },
    surface: {
      title: 'Hoe is het oppervlak?',
      hint: 'Veeg het zand eraf en voel aan beide brede kanten.',
    },
    length: {
      title: 'Hoe lang is het kapsel?',
      hint: 'Meet over het midden, met de vliezen aan beide uiteinden, maar zonder hoorns of hechtdraden.',
    },
  },
  options: {
    shape: {
      rectangular: {
        label: 'Kussen',
        description: 'Met vier hoorns',
      },
      purse: {
        label: 'Beursje',
        description: 'Slank als een vaas',
      },
      spiral: {
        label: 'Spiraal',
        description: 'Een kurkentrekker',
      },
      oval: {
        label: 'Ovaal',
        description: 'Een ronde buidel',
      },
      spindle: {
        label: 'Spoel',
        description: 'Als een blad',
      },
    },
    tendrils: {
      long_curled: {
        label: 'Lang',
        description: 'Krullende draden',
      },
      short: {
        label: 'Kort',
        description: 'Kleine sliertjes',
      },
      fibres: {
        label: 'Vezels',
        description: 'Harige plukjes',
      },
      none: {
        label: 'Geen',
        description: 'Geen draden',
      },
    },
    horns: {
      medium_subequal: {
        label: 'Alle gelijk',
        description: 'Middellang',
      },
      one_pair_long: {
        label: 'Twee langer',
        description: 'Eén lang paar',
      },
      short: {
        label: 'Kort',
        description: 'Stompjes of haken',
      },
      none: {
        label: 'Geen',
        description: 'Geen stijve punten',
      },
    },
    keels: {
      present: {
        label: 'Zijzomen',
        description: 'Platte zijranden',
      },
      absent: {
        label: 'Geen zijzomen',
        description: 'Ronde zijkanten',
      },
      spiral_flanges: {
        label: 'Kragen',
        description: 'In een spiraal',
      },
    },
    surface: {
      smooth: {
        label: 'Glad',
        description: 'Als leer',
      },
      fibrous: {
        label: 'Vezelig',
        description: 'Als schors of vilt',
      },
      rough_lattice: {
        label: 'Ruw',
        description: 'Fijnkorrelig',
      },
      transverse_ridges: {
        label: 'Geribbeld',
        description: 'Met dwarsribbels',
      },
    },
  },
  length: {
    condition: 'Is het nat of droog?',
    soaked: 'Nat',
    dry: 'Droog',
    soakedHint:
      'Kapsels krimpen als ze drogen. Is het jouwe bros, kies dan ‘Droog’.',
    dryHint:
      'Deze maten houden rekening met krimp. Een leeg kapsel twee uur weken is betrouwbaarder.',
  },
  result: {
    title_one: '{{count}} passende soort',
    title_other: '{{count}} passende soorten',
    uncertainTitle: '{{total}} gelijkende soorten',
    startAgain: 'Opnieuw beginnen',
    bestMatch: 'Beste match',
    bestGuess: 'Vermoedelijk, niet zeker',
    alsoPossible: 'Ook mogelijk',
    uncertain:
      'Je antwoorden passen bij {{total}} soorten. Vergelijk de afbeeldingen en voeg een foto toe aan je melding.',
    noneOfThese: 'Geen van deze',
    unsure: 'Onzeker',
    record: 'Vondst melden',
  },
  notEggCase: {
    title: 'Geen eikapsel?',
    introduction:
      'Eikapsels van haaien en roggen zijn taai, leerachtig en symmetrisch. Deze vondsten worden er vaak voor aangezien en hoef je niet te melden.',
    whelkEggs: {
      name: 'Wulkeneieren',
      description:
        'Een bleke, heel lichte bal van veel papierachtige blaasjes.',
    },
    seaweed: {
      name: 'Zeewier',
      description:
        'Gedroogd blaaswier wordt ook zwart. Let op een middennerf, vertakkingen en ronde luchtblazen.',
    },
    cuttlefishEggs: {
      name: 'Zeekateieren',
      description:
        'Een tros zachte, puntige zwarte druiven. Leg ze terug in zee.',
    },
    squidEggs: {
      name: 'Pijlinktviseieren',
      description: 'Een bos witte, geleiachtige vingers.',
    },
    moonSnailEggs: {
      name: 'Tepelhoreneieren',
      description:
        'Een kraag van zand of, in Australië, een kromme worst van heldere gelei.',
    },
  },
  liveEmbryo: {
    title: 'Levend embryo gevonden?',
    introduction:
      'Een uitgekomen kapsel is licht en heeft een spleet aan één uiteinde. Is het jouwe dicht en zwaar, dan groeit er misschien een jonge haai of rog in.',
    keepWet:
      'Houd het nat met zeewater. Maak het niet open, neem het niet mee en leg het niet in zoet water.',
    leaveAttached: 'Zit het vast aan wier of steen, laat het dan zitten.',
    returnToSea:
      'Ligt het los, leg het dan voorzichtig terug in zee, maar alleen als dat veilig kan.',
    record: 'Maak snel een foto en meld het als niet uitgekomen, met embryo.',
  },
};
