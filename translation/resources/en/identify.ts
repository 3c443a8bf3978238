export const identify = {
  title: 'Identify',
  next: 'Next',
  cannotTell: 'Can’t tell',
  progress: 'Question {{number}} of {{total}}',
  speciesCount_one: '{{count}} species in this key',
  speciesCount_other: '{{count}} species in this key',
  matchCount_one: '{{count}} species still matches',
  matchCount_other: '{{count}} species still match',
  partialKey: 'The key for this region covers the commoner species only.',
  region: {
    title: 'Where did you find it?',
    hint: 'Each region has its own egg cases.',
    change: 'Region: {{name}}',
    useLocation: 'Use my location',
    locating: 'Finding your location',
    placePin: 'Place a pin',
    permission_denied:
      'Location access is off. Choose a region or place a pin.',
    unavailable:
      'We couldn’t find your location. Choose a region or place a pin.',
  },
  unsupported: {
    title: 'Identification is not yet available here',
    message:
      'More regions will follow. Your find still counts: record it with a photo and our team will take a look.',
    record: 'Record as unidentified',
    changeRegion: 'Choose another region',
  },
  questions: {
    shape: {
      title: 'What shape is the egg case?',
      hint: 'Go by the outline. Colour varies too much to help.',
    },
    tendrils: {
      title: 'Does it have tendrils?',
      hint: 'Tendrils are bendy threads that tie the case to seaweed. Stiff points are horns.',
    },
    horns: {
      title: 'What are the horns like?',
      hint: 'Horns are the stiff points at the corners. If they look snapped, choose “Can’t tell”.',
    },
    keels: {
      title: 'Does it have keels?',
      hint: 'Keels are thin, flat edges that run along both long sides of the case.',
    },
    surface: {
      title: 'What is the surface like?',
      hint: 'Brush off any sand and feel both broad faces.',
    },
    length: {
      title: 'How long is the capsule?',
      hint: 'Measure down the middle. Include the webs at each end, but not the horns or tendrils.',
    },
  },
  options: {
    shape: {
      rectangular: {label: 'Pillow', description: 'With four horns'},
      purse: {label: 'Purse', description: 'Slim, like a vase'},
      spiral: {label: 'Spiral', description: 'Like a corkscrew'},
      oval: {label: 'Oval', description: 'A rounded pouch'},
      spindle: {label: 'Spindle', description: 'Like a leaf'},
    },
    tendrils: {
      long_curled: {label: 'Long', description: 'Curly threads'},
      short: {label: 'Short', description: 'Little wisps'},
      fibres: {label: 'Fibres', description: 'Hair-like tufts'},
      none: {label: 'None', description: 'No threads'},
    },
    horns: {
      medium_subequal: {label: 'All alike', description: 'Medium length'},
      one_pair_long: {label: 'Two longer', description: 'One long pair'},
      short: {label: 'Short', description: 'Stubs or hooks'},
      none: {label: 'None', description: 'No stiff points'},
    },
    keels: {
      present: {label: 'Keels', description: 'Flat side edges'},
      absent: {label: 'No keels', description: 'Rounded sides'},
      spiral_flanges: {label: 'Frills', description: 'Wound in a spiral'},
    },
    surface: {
      smooth: {label: 'Smooth', description: 'Like leather'},
      fibrous: {label: 'Fibrous', description: 'Like bark or felt'},
      rough_lattice: {label: 'Rough', description: 'Finely beaded'},
      transverse_ridges: {label: 'Ridged', description: 'Ribs run across'},
    },
  },
  length: {
    condition: 'Is it wet or dry?',
    soaked: 'Wet',
    dry: 'Dry',
    soakedHint: 'Cases shrink as they dry. If yours is brittle, choose “Dry”.',
    dryHint:
      'These sizes allow for shrinking. Soaking an empty case for two hours is more reliable.',
  },
  result: {
    title_one: '{{count}} likely match',
    title_other: '{{count}} likely matches',
    uncertainTitle: '{{total}} close matches',
    startAgain: 'Start again',
    bestMatch: 'Best match',
    bestGuess: 'Best guess, not certain',
    alsoPossible: 'Also possible',
    uncertain:
      'Your answers fit {{total}} species. Compare the pictures, and add a photo to your record.',
    noneOfThese: 'None of these',
    unsure: 'Unsure',
    record: 'Record this',
  },
  notEggCase: {
    title: 'Not an egg case?',
    introduction:
      'Shark and skate egg cases are tough, leathery and symmetrical. These finds are often mistaken for them, and don’t need recording.',
    whelkEggs: {
      name: 'Whelk eggs',
      description: 'A pale, very light ball of many papery pods.',
    },
    seaweed: {
      name: 'Seaweed',
      description:
        'Dried wrack turns black too. Look for a midrib, branches and round air bladders.',
    },
    cuttlefishEggs: {
      name: 'Cuttlefish eggs',
      description:
        'A bunch of soft, pointed black grapes. Put them back in the sea.',
    },
    squidEggs: {
      name: 'Squid eggs',
      description: 'A mop of white, jelly-like fingers.',
    },
    moonSnailEggs: {
      name: 'Moon snail eggs',
      description:
        'A collar of sand or, in Australia, a curved sausage of clear jelly.',
    },
  },
  liveEmbryo: {
    title: 'Found a live embryo?',
    introduction:
      'A hatched case is light and has a slit at one end. If yours is sealed and heavy, a young shark or skate may be growing inside.',
    keepWet:
      'Keep it wet with seawater. Don’t open it, take it home or soak it in fresh water.',
    leaveAttached: 'If it is attached to weed or rock, leave it where it is.',
    returnToSea:
      'If it is loose, put it gently back in the sea, but only if you can do so safely.',
    record: 'Take a quick photo, and record it as unhatched with an embryo.',
  },
};
