export const community = {
  list: 'Liste',
  mapLabel: 'Karte der Community-Meldungen',
  radius: 'Suchradius',
  allProjects: 'Alle Projekte',
  allSpecies: 'Alle Arten',
  reportCount_one: '{{count, number}} Meldung',
  reportCount_other: '{{count, number}} Meldungen',
  searchArea: 'Hier suchen',
  useLocation: 'Standort verwenden',
  roundedLocations: 'Fundorte sind auf etwa {{distance}} gerundet.',
  outdated:
    'Aktualisieren geht gerade nicht. Diese Meldungen sind vielleicht veraltet.',
  nearby: {
    title: 'Neu in deiner Nähe',
    fallbackTitle: 'Neue Meldungen',
    seeMap: 'Zur Karte',
    empty:
      'Noch keine Meldungen im Umkreis von {{distance}}. Deine könnte die erste sein.',
    unavailable: 'Meldungen erscheinen hier, sobald du eine Verbindung hast.',
  },
  fallback: {
    lastMapCenter:
      'Ohne deinen Standort siehst du das zuletzt betrachtete Gebiet.',
    defaultCoast: 'Ohne deinen Standort siehst du eine Küste in {{region}}.',
  },
  locationDenied: {
    title: 'Standort ist ausgeschaltet',
    message:
      'Erlaube Strandline in den Einstellungen den Standortzugriff oder verschiebe die Karte und suche dort.',
    openSettings: 'Zu den Einstellungen',
  },
  markers: {
    user: 'Dein Standort',
    cluster_one: 'Auf {{count, number}} Meldung zoomen',
    cluster_other: 'Auf {{count, number}} Meldungen zoomen',
    pin_one: '{{project}}: {{count, number}} Meldung',
    pin_other: '{{project}}: {{count, number}} Meldungen',
    gridCell_one: '{{project}}: {{count, number}} Meldung in diesem Quadrat',
    gridCell_other:
      '{{project}}: {{count, number}} Meldungen in diesem Quadrat',
  },
  pinCard: {
    dateAndDistance: '{{date}} · etwa {{distance}} entfernt',
    position: '{{number, number}} von {{total, number}}',
    previous: 'Vorherige Meldung',
    next: 'Nächste Meldung',
  },
  counts: {
    cellTitle: 'In diesem Quadrat',
    areaTitle: 'In diesem Gebiet gezählt',
    explanation:
      'Zum Schutz der Tiere erscheinen Angelfänge, verfangene Tiere und sensible Arten nur als Anzahl für ein Quadrat von etwa {{distance}} Seitenlänge.',
  },
  empty: {
    title: 'Keine Meldungen im Umkreis von {{distance}}',
    message:
      'Hier hat noch niemand einen Fund geteilt. Deiner könnte der erste sein.',
    filteredMessage: 'Hier passt nichts zu deinen Filtern.',
    widenRadius: 'Auf {{distance}} erweitern',
    clearFilters: 'Filter löschen',
  },
  report: {
    date: 'Datum',
    distance: 'Entfernung',
    approximateDistance: 'Etwa {{distance}}',
    author: 'Gemeldet von',
    unverified: 'Noch ungeprüft',
    aboutSpecies: 'Über diese Art',
    openInLogbook: 'Im Logbuch öffnen',
  },
};
