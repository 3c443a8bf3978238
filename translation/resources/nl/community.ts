export const community = {
  list: 'Lijst',
  mapLabel: 'Kaart met meldingen van de community',
  radius: 'Zoekstraal',
  allProjects: 'Alle projecten',
  allSpecies: 'Alle soorten',
  reportCount_one: '{{count, number}} melding',
  reportCount_other: '{{count, number}} meldingen',
  searchArea: 'Hier zoeken',
  useLocation: 'Mijn locatie',
  roundedLocations: 'Locaties zijn afgerond op ongeveer {{distance}}.',
  outdated: 'Bijwerken lukt nu niet. Deze meldingen zijn misschien verouderd.',
  nearby: {
    title: 'Recent in de buurt',
    fallbackTitle: 'Recente meldingen',
    seeMap: 'Naar kaart',
    empty:
      'Nog geen meldingen binnen {{distance}}. Die van jou kan de eerste zijn.',
    unavailable: 'Meldingen verschijnen hier zodra je verbinding hebt.',
  },
  fallback: {
    lastMapCenter:
      'Zonder je locatie zie je het gebied dat je het laatst bekeek.',
    defaultCoast: 'Zonder je locatie zie je een kust in {{region}}.',
  },
  locationDenied: {
    title: 'Locatie staat uit',
    message:
      'Geef Strandline in de instellingen toegang tot je locatie, of verschuif de kaart en zoek daar.',
    openSettings: 'Naar instellingen',
  },
  markers: {
    user: 'Je locatie',
    cluster_one: 'Inzoomen op {{count, number}} melding',
    cluster_other: 'Inzoomen op {{count, number}} meldingen',
    pin_one: '{{project}}: {{count, number}} melding',
    pin_other: '{{project}}: {{count, number}} meldingen',
    gridCell_one: '{{project}}: {{count, number}} melding in dit vak',
    gridCell_other: '{{project}}: {{count, number}} meldingen in dit vak',
  },
  pinCard: {
    dateAndDistance: '{{date}} · op ongeveer {{distance}}',
    position: '{{number, number}} van {{total, number}}',
    previous: 'Vorige melding',
    next: 'Volgende melding',
  },
  counts: {
    cellTitle: 'In dit vak',
    areaTitle: 'Geteld in dit gebied',
    explanation:
      'Om de dieren te beschermen zie je vangsten, verstrikte dieren en gevoelige soorten alleen als aantal per vak van ongeveer {{distance}} breed.',
  },
  empty: {
    title: 'Geen meldingen binnen {{distance}}',
    message:
      'Hier heeft nog niemand een vondst gedeeld. Die van jou kan de eerste zijn.',
    filteredMessage: 'Hier past niets bij je filters.',
    widenRadius: 'Verruimen tot {{distance}}',
    clearFilters: 'Filters wissen',
  },
  report: {
    date: 'Datum',
    distance: 'Afstand',
    approximateDistance: 'Ongeveer {{distance}}',
    author: 'Gemeld door',
    unverified: 'Nog niet beoordeeld',
    aboutSpecies: 'Over deze soort',
    openInLogbook: 'Openen in je logboek',
  },
};
