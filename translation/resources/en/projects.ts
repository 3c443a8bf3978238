export const projects = {
  pickerTitle: 'What are you recording?',
  whatToRecord: 'What to record',
  safety: 'Stay safe, do no harm',
  record: 'Record',
  foundNothing: 'I searched and found nothing',
  foundNothingHint: 'A beach without egg cases is useful data too.',
  recordCount_one: 'You have {{count, number}} record in this project',
  recordCount_other: 'You have {{count, number}} records in this project',
  noRecords: 'You have no records in this project yet',
  eggcase: {
    name: 'Egg cases',
    shortName: 'Egg cases',
    recordName: 'Egg case',
    summary: 'On the beach or seen underwater',
    description:
      'Skates and some sharks lay their eggs in tough little capsules. Empty ones wash ashore, and where they land points to the nurseries that need protecting.',
    checklist: [
      'One record for each species, with how many cases you found.',
      'A photo from above, beside a ruler or a coin.',
      'The spot where you found them, even if you soak them at home.',
    ],
    advice: [
      'Check the tide times, keep clear of cliffs and tell someone where you’re going. Children should go with an adult.',
      'If a case is sealed and heavy, an embryo may be inside. Keep it wet, don’t open it, and return it to the sea if you safely can.',
      'Never pull off a case that is attached to weed or rock.',
    ],
  },
  sighting: {
    name: 'Sightings',
    shortName: 'Sightings',
    recordName: 'Sighting',
    summary: 'Any shark, skate or ray you saw',
    description:
      'Whether you were diving, sailing or standing on a pier, every shark, skate or ray you see adds a point to the map of where they live.',
    checklist: [
      'The species, if you know it, and how many you saw.',
      'Roughly how big it was and what it was doing.',
      'Any photo, even a blurred one.',
    ],
    advice: [
      'Give the animal room and a clear way out. Don’t chase, touch or feed it.',
      'Move slowly, and leave the water calmly if you feel uneasy.',
      'A stranded shark can still bite. Keep back and call your local marine rescue service.',
    ],
  },
  basking: {
    name: 'Basking sharks',
    shortName: 'Basking',
    recordName: 'Basking',
    summary: 'Seen from land or at sea',
    description:
      'The world’s second-largest fish follows the plankton inshore in spring and summer. Your sightings show where these endangered giants feed and gather.',
    checklist: [
      'How many you saw in all, and the largest group together.',
      'Which way they were heading and how far from shore.',
      'A side-on photo of the dorsal fin, which can identify the individual.',
    ],
    advice: [
      'In a boat, slow to under 6 knots and go into neutral within 100 m. Stay 500 m from large or courting groups.',
      'Keep kayaks 100 m away and jet skis 500 m away. There are often more sharks just below the surface.',
      'If you’re in the water, stay at least 4 m away and clear of the tail. Disturbing a basking shark is illegal in many countries.',
    ],
  },
  angling: {
    name: 'Angling',
    shortName: 'Angling',
    recordName: 'Angling',
    summary: 'A catch from shore or boat',
    description:
      'Anglers meet species that surveys miss. Your marks stay secret: other people only ever see a count for a square about 10 km across.',
    checklist: [
      'The species and how you were fishing.',
      'Length, or wingspan for a ray, if you can measure it quickly.',
      'Whether you released it.',
    ],
    advice: [
      'Use circle or barbless hooks, and have your tools and camera ready before the fish comes in.',
      'Unhook it in the water if you can. Support its body, and never gaff it or lift it by the tail or gills.',
      'Protected species differ from country to country. Never target them, and release them at once.',
    ],
  },
  entanglement: {
    name: 'Entanglements',
    shortName: 'Entangled',
    recordName: 'Entanglement',
    summary: 'Caught in litter or lost fishing gear',
    description:
      'Lost nets, line and plastic straps injure sharks and rays. Reports show which debris does the harm, and where. Other people only see a count for a square about 10 km across.',
    checklist: [
      'What the animal was caught in. Gear that is still being fished doesn’t count.',
      'Whether it was alive, and which part of its body was caught.',
      'A photo, if you can take one from a safe distance.',
    ],
    advice: [
      'A report here does not call for help. For a live animal, phone your local marine rescue service or the coastguard first.',
      'Don’t enter the water or try to cut the animal free yourself.',
      'Never cut or move fishing gear that is in use.',
    ],
  },
};
