export const verification = {
  title: 'Prüfliste',
  staff: 'Team',
  waiting_one: '{{count, number}} Meldung wartet',
  waiting_other: '{{count, number}} Meldungen warten',
  failed:
    'Das hat nicht geklappt. Prüfe deinen Empfang und versuch es noch einmal.',
  staffOnly: {
    title: 'Nur für das Projektteam',
    message: 'Dein Konto kann keine Meldungen mehr prüfen.',
  },
  queue: {
    allSpecies: 'Alle Arten',
    upNext: 'Als Nächstes',
    emptyTitle: 'Alles erledigt',
    emptyMessage: 'Neue Meldungen erscheinen hier, sobald sie eintreffen.',
    emptyFilterMessage: 'Für dieses Projekt und diese Art wartet nichts.',
    showAll: 'Ganze Prüfliste zeigen',
  },
  record: {
    byline: '{{recorder}} · {{date}}',
    deletedAccount: 'Gelöschtes Konto',
    unlistedSpecies: 'Selbst eingegebener Artname',
    contact: 'Kontakt-E-Mail',
    openMap: 'Genaue Position zeigen',
    exactPosition: 'Genaue Position',
    missingTitle: 'Nicht mehr vorhanden',
  },
  warnings: {
    outsideRegions: 'Diese Art ist aus dieser Region nicht bekannt.',
    lengthAboveMaximum:
      'Größer als das bekannte Maximum dieser Art von {{length}}.',
    poorAccuracy: 'Die GPS-Position ist nur auf {{distance}} genau.',
    noPhoto: 'Es gibt kein Foto.',
    count_one: '{{count, number}} Warnung',
    count_other: '{{count, number}} Warnungen',
  },
  actions: {
    verify: 'Bestätigen',
    reject: 'Ablehnen',
    changeSpecies: 'Art ändern',
    skip: 'Später',
    dismiss: 'Öffentlich lassen',
    remove: 'Nicht mehr zeigen',
    suspend: 'Sperren',
  },
  done: {
    verify: 'Bestätigt: {{name}}',
    reject: 'Abgelehnt: {{name}}',
    changeSpecies: 'Art geändert: {{name}}',
    dismiss: 'Bleibt öffentlich: {{name}}',
    remove: 'Nicht mehr öffentlich: {{name}}',
    suspend: 'Konto gesperrt',
  },
  conflict: {
    changed:
      'Diese Meldung wurde geändert, während du sie angesehen hast. Prüfe sie erneut, bevor du entscheidest.',
    verified:
      'Diese Meldung wurde inzwischen bestätigt. Die Entscheidung bleibt bestehen.',
    rejected:
      'Diese Meldung wurde inzwischen abgelehnt. Die Entscheidung bleibt bestehen.',
    deleted: 'Die meldende Person hat diese Meldung gelöscht.',
    showChanges: 'Neueste Version zeigen',
    next: 'Nächste Meldung',
  },
  reject: {
    title: 'Warum ablehnen?',
    hint: 'Die meldende Person liest diese Gründe in ihrer eigenen Sprache.',
    otherReason: 'Oder eigenen Grund schreiben',
    confirm: 'Mit diesem Grund ablehnen',
    required: 'Wähle einen Grund oder schreib einen.',
    tooLong: 'Verwende höchstens {{limit, number}} Zeichen.',
  },
  moderation: {
    reported: 'Beanstandet',
    reportedBy_one: 'Von {{count, number}} Person beanstandet.',
    reportedBy_other: 'Von {{count, number}} Personen beanstandet.',
    removed: 'Nicht öffentlich',
    suspended: 'Konto gesperrt',
    remove: {
      title: 'Aus der öffentlichen Ansicht entfernen?',
      message:
        'Die Meldung und ihre Fotos verschwinden von der Community-Karte und aus den öffentlichen Daten. Im Logbuch der Person bleibt sie. Du kannst das später zurücknehmen.',
      confirm: 'Meldung entfernen',
    },
    suspend: {
      title: 'Dieses Konto sperren?',
      message:
        'Die Person kann weiter Funde melden, aber keine ihrer Meldungen wird öffentlich. Du kannst das später zurücknehmen.',
      confirm: 'Konto sperren',
    },
  },
  batch: {
    title: 'Mehrere bestätigen',
    hint: 'Wähle die Meldungen aus, bei denen du sicher bist.',
    selectSeen: 'Gesehene auswählen',
    clear: 'Abwählen',
    open: 'Details: {{name}}',
    verify_one: '{{count, number}} Meldung bestätigen',
    verify_other: '{{count, number}} Meldungen bestätigen',
    verified_one: '{{count, number}} Meldung bestätigt',
    verified_other: '{{count, number}} Meldungen bestätigt',
    skipped_one:
      '{{count, number}} Meldung wurde ausgelassen, weil sie sich inzwischen geändert hat.',
    skipped_other:
      '{{count, number}} Meldungen wurden ausgelassen, weil sie sich inzwischen geändert haben.',
  },
  decisions: {
    title: 'Zuletzt entschieden',
    shortTitle: 'Entschieden',
    hint: 'Schnelles Zurücknehmen stoppt auch die E-Mail an die meldende Person.',
    undo: 'Rückgängig',
    undone: 'Entscheidung zurückgenommen',
    undoRefused:
      'Die Meldung hat sich seitdem geändert, daher wurde nichts zurückgenommen.',
    emptyTitle: 'Noch keine Entscheidungen',
    emptyMessage:
      'Hier erscheinen deine Entscheidungen, damit du sie zurücknehmen kannst.',
  },
  restrictions: {
    title: 'Entfernt und gesperrt',
    shortTitle: 'Entfernt',
    hint: 'Meldungen und Konten, die das Projektteam nicht öffentlich zeigt.',
    restore: 'Freigeben',
    restored: 'Wieder freigegeben',
    emptyTitle: 'Nichts entfernt',
    emptyMessage: 'Entfernte Meldungen und gesperrte Konten erscheinen hier.',
  },
};
