export const common = {
  appName: 'Strandline',
  all: 'Alle',
  anonymous: 'Anonym',
  back: 'Zurück',
  cancel: 'Abbrechen',
  clearSearch: 'Suche leeren',
  close: 'Schließen',
  delete: 'Löschen',
  done: 'Fertig',
  loading: 'Wird geladen',
  no: 'Nein',
  ok: 'OK',
  profile: 'Profil',
  retry: 'Wiederholen',
  save: 'Speichern',
  today: 'Heute',
  yes: 'Ja',
  yesterday: 'Gestern',
  regions: {
    nw_europe: 'Nordwesteuropa',
    sw_europe: 'Südwesteuropa',
    australia: 'Australien',
    elsewhere: 'Anderswo',
  },
  tabs: {
    home: 'Start',
    identify: 'Bestimmen',
    community: 'Community',
    logbook: 'Logbuch',
    cards: 'Sammlung',
  },
  offline: {
    title: 'Du bist offline',
    message:
      'Dafür brauchst du eine Verbindung. Funde bestimmen und erfassen kannst du trotzdem.',
  },
  loadFailed: {
    title: 'Laden fehlgeschlagen',
    message:
      'Strandline war nicht erreichbar. Prüfe deinen Empfang und versuch es noch einmal.',
  },
  saveFailed: {
    title: 'Nicht gespeichert',
    message:
      'Dein Handy konnte die Änderung nicht speichern. Gib Speicher frei und versuch es noch einmal.',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Deine Entwürfe und ungesendeten Funde sind noch auf diesem Handy.',
  },
  photos: {
    position: '{{number}} von {{total}}',
    open: 'Foto {{number}} von {{total}} öffnen',
    unavailable: 'Foto gerade nicht verfügbar',
  },
};
