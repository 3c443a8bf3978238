export const speciesGuide = {
  title: 'Artenführer',
  search: 'Arten suchen',
  allRegions: 'Alle Regionen',
  otherRegions: 'Andere Regionen',
  unknown: 'Unbekannt oder nicht gelistet',
  about: 'Steckbrief: {{name}}',
  choose: 'Diese Art wählen',
  noResults: {
    title: 'Keine Art gefunden',
    message:
      'Prüfe die Schreibweise oder versuch einen kürzeren oder den wissenschaftlichen Namen.',
  },
  sizes: {
    upTo: 'Bis {{size}}',
    between: '{{min}}–{{max}}',
    over: 'Über {{size}}',
    about: 'Etwa {{size}}',
  },
  undocumented: 'Nicht bekannt',
  status: 'Status',
  family: 'Familie',
  otherNames: 'Auch genannt',
  recognition: 'So erkennst du die Art',
  sensitive:
    'Zum Schutz dieser Art zeigt die Karte lebende Tiere und Eikapseln unter Wasser nur als Anzahl.',
  iucnCategories: {
    LC: 'Nicht gefährdet',
    NT: 'Potenziell gefährdet',
    VU: 'Gefährdet',
    EN: 'Stark gefährdet',
    CR: 'Vom Aussterben bedroht',
  },
  adult: 'Ausgewachsen, nicht maßstabsgetreu',
  eggCase: {
    title: 'Eikapsel',
    capsule: 'Kapsel',
    keels: 'Kiele',
    tendrils: 'Haftfäden',
    similar: 'Ähnliche Arten',
    keelValues: {
      absent: 'Keine',
      present: 'Vorhanden',
      narrow: 'Schmal',
      broad: 'Breit',
      spiral_flanges: 'Spiralleisten',
    },
  },
};
