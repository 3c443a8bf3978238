export const logbook = {
  search: 'Funde suchen',
  retryNow: 'Jetzt senden',
  reason: 'Grund: {{reason}}',
  notEntered: 'Keine Angabe',
  sort: {
    title: 'Sortieren nach',
    newest: 'Neueste zuerst',
    oldest: 'Älteste zuerst',
    species: 'Art, A bis Z',
    count: 'Höchste Anzahl zuerst',
  },
  empty: {
    title: 'Noch keine Funde',
    message:
      'Geh den Spülsaum ab oder schau aufs Meer. Dein erster Fund schaltet deine erste Karte frei.',
  },
  signedOut: {
    title: 'Hier sammeln sich deine Funde',
    message: 'Melde dich an, um dein Logbuch zu sehen und Funde zu senden.',
    drafts: 'Melde dich an, um deine Entwürfe zu senden.',
  },
  noMatch: {
    title: 'Keine passenden Funde',
    message:
      'Versuch es mit einer anderen Art, einem Projekt oder einem Wort aus deinen Notizen.',
    clear: 'Alle Funde zeigen',
  },
  storageFailed: {
    title: 'Dein Logbuch ließ sich nicht öffnen',
    message: 'Dein Handy konnte es nicht lesen. Es wurde nichts gelöscht.',
  },
  refreshFailed:
    'Diese Liste ist vielleicht veraltet. Zieh sie nach unten, um neu zu laden.',
  unreadable_one:
    '{{count, number}} Eintrag auf diesem Handy ist nicht lesbar. Er bleibt erhalten, und ein App-Update bringt ihn vielleicht zurück.',
  unreadable_other:
    '{{count, number}} Einträge auf diesem Handy sind nicht lesbar. Sie bleiben erhalten, und ein App-Update bringt sie vielleicht zurück.',
  sync: {
    offlineTitle: 'Du bist offline.',
    offlineIdle: 'Du kannst trotzdem Funde erfassen.',
    offline_one: '{{count, number}} Fund wird gesendet, sobald du online bist.',
    offline_other:
      '{{count, number}} Funde werden gesendet, sobald du online bist.',
    sending_one: '{{count, number}} Fund wird gesendet.',
    sending_other: '{{count, number}} Funde werden gesendet.',
    waiting_one: '{{count, number}} Fund wartet.',
    waiting_other: '{{count, number}} Funde warten.',
    keepOpen: 'Gesendet wird, solange die App geöffnet ist.',
    attention_one: '{{count, number}} Fund braucht deine Aufmerksamkeit.',
    attention_other: '{{count, number}} Funde brauchen deine Aufmerksamkeit.',
    review: 'Ansehen',
  },
  problems: {
    version_conflict: {
      title: 'Anderswo geändert.',
      message:
        'Das Projektteam oder ein anderes Handy war mit einer Änderung schneller. „Meine senden“ sendet nur, was du geändert hast. „Andere behalten“ verwirft deine Änderung.',
    },
    record_rejected: {
      title: 'Abgelehnt, bevor deine Änderung ankam.',
      message: 'Du kannst deine Version als neuen Entwurf behalten.',
    },
    record_deleted: {
      title: 'Auf einem anderen Handy gelöscht.',
      message: 'Du kannst deine Version als neuen Entwurf behalten.',
    },
    refused: {
      title: 'Etwas muss korrigiert werden.',
      message:
        'Beim Bearbeiten siehst du, was zu ändern ist. Sende den Eintrag dann erneut.',
    },
    upload_failed: {
      title: 'Ein Foto wurde nicht hochgeladen.',
      message:
        'Versuch es noch einmal oder entferne das Foto, um den Fund ohne es zu senden.',
    },
  },
  map: {
    title: 'Deine Funde',
    open: 'Karte deiner Funde',
    marker_one: '{{count, number}} Fund',
    marker_other: '{{count, number}} Funde',
    empty: 'Keine Funde mit Fundort vorhanden.',
  },
  status: {
    draft: 'Noch nicht gesendet',
    queued: 'Wartet aufs Senden',
    sending: 'Wird gesendet',
    submitted: 'Wartet auf Prüfung',
    verified: 'Vom Projektteam geprüft',
    rejected: 'Nicht angenommen',
  },
  detail: {
    accuracy: 'auf {{distance}} genau',
    timeWithOffset: '{{time}} (UTC{{offset}})',
    otherVersion: 'Das steht in der anderen Version',
    queued:
      'Sicher auf diesem Handy gespeichert. Gesendet wird, sobald du Empfang hast und die App geöffnet ist.',
    unsentEdit: 'Diese Änderungen wurden noch nicht gesendet.',
    rejected:
      'Damit verdiente Karten behältst du. Kopiere die Meldung als neuen Entwurf, um sie zu korrigieren.',
    missing: {
      title: 'Nicht in deinem Logbuch',
      message:
        'Der Eintrag wurde vielleicht gelöscht. Damit verdiente Karten behältst du.',
    },
  },
  visibility: {
    title: 'Wer das sehen kann',
    unsent: 'Bis zum Senden nur du.',
    public:
      'Alle sehen Art, Datum und Fotos, dazu den auf etwa 1 km gerundeten Fundort. Deine Notizen sieht nur das Projektteam.',
    count_only:
      'Zum Schutz der Tiere zeigt die Community-Karte nur eine Anzahl in einem Quadrat von etwa 10 km.',
    rejected:
      'Nur du und das Projektteam. Abgelehnte Meldungen sind nie öffentlich.',
    removed:
      'Nur du und das Projektteam, das die Meldung aus der öffentlichen Ansicht entfernt hat.',
    suspended: 'Nur du und das Projektteam, solange dein Konto gesperrt ist.',
  },
  history: {
    title: 'Verlauf',
    submitted: 'Von dir gesendet',
    verified: 'Vom Projektteam bestätigt',
    rejected: 'Abgelehnt: {{reason}}',
    speciesChanged: 'Art von „{{previous}}“ zu „{{species}}“ geändert',
    undone: 'Entscheidung zurückgenommen',
  },
  survey: {
    title: 'Strandsuche',
    foundNothing: 'Nichts gefunden',
    duration: 'Dauer',
    minutes: '{{minutes, number}} Min.',
    searchers: 'Personen',
    finds: 'Funde dieser Suche',
    related: 'Aus derselben Suche',
  },
  actions: {
    editRecord: 'Bearbeiten',
    editSurvey: 'Bearbeiten',
    editDraft: 'Fertigstellen',
    returnToDraft: 'Zurück zum Entwurf',
    alreadySent:
      'Der Eintrag ist schon unterwegs. Sobald er angekommen ist, kannst du ihn bearbeiten.',
    removePhoto: 'Foto {{number}} entfernen',
    sendMine: 'Meine senden',
    keepTheirs: 'Andere behalten',
    discardChanges: 'Änderungen verwerfen',
    copyAsDraft: 'Als Entwurf kopieren',
  },
  dialogs: {
    deleteRecord: {
      title: 'Diese Meldung löschen?',
      message:
        'Sie wird samt Fotos aus deinem Logbuch und von der Community-Karte entfernt. Deine Sammelkarten behältst du.',
      confirm: 'Meldung löschen',
    },
    deleteSurvey: {
      title: 'Diese Suche löschen?',
      message:
        'Die dabei erfassten Funde bleiben in deinem Logbuch. Eine bereits gesendete Suche kannst du nicht durch eine neue ersetzen.',
      confirm: 'Suche löschen',
    },
    editVerified: {
      title: 'Bestätigte Meldung bearbeiten?',
      message:
        'Wenn du Änderungen sendest, steht sie wieder auf „Gesendet“, bis das Projektteam sie erneut prüft.',
      confirm: 'Trotzdem bearbeiten',
    },
    discardChanges: {
      title: 'Änderungen verwerfen?',
      message: 'Was du auf diesem Handy geändert hast, geht verloren.',
      confirm: 'Verwerfen',
    },
    removePhoto: {
      title: 'Dieses Foto entfernen?',
      message:
        'Der Fund wird ohne das Foto gesendet, und die Kopie in Strandline wird gelöscht.',
      confirm: 'Entfernen',
    },
    copyWithoutPhotos: {
      title: 'Ohne Fotos kopieren?',
      message:
        'Schon gesendete Fotos lassen sich nicht kopieren. Du kannst dem neuen Entwurf Fotos hinzufügen.',
      confirm: 'Kopieren',
    },
  },
};
