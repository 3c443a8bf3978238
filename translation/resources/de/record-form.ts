export const recordForm = {
  titles: {
    eggcase: 'Eikapsel melden',
    sighting: 'Sichtung melden',
    basking: 'Riesenhaie melden',
    angling: 'Fang melden',
    entanglement: 'Verfangenes Tier melden',
    edit: 'Meldung bearbeiten',
  },
  saveDraft: 'Als Entwurf',
  submit: 'Senden',
  draftSaved: 'Entwurf im Logbuch gespeichert.',
  saved: 'Im Logbuch gespeichert.',
  required: 'Pflichtfeld',
  unanswered: 'Keine Angabe',
  decrease: 'Eins weniger: {{label}}',
  increase: 'Eins mehr: {{label}}',
  slider: 'Regler: {{label}}',
  openSettings: 'Zu den Einstellungen',
  notesPlaceholder: 'Ist dir noch etwas aufgefallen?',
  usage: '{{used, number}} von {{max, number}}',
  notices: {
    verified:
      'Diese Meldung ist bestätigt. Wenn du sie änderst, wird sie erneut geprüft.',
    refused:
      'Das wurde nicht angenommen. Prüfe deine Angaben und sende sie erneut.',
    signedOut:
      'Du bist nicht angemeldet. Bis dahin bleibt das auf deinem Handy.',
  },
  leave: {
    title: 'Eingaben behalten?',
    message:
      'Ein Entwurf bleibt in deinem Logbuch, bis du ihn senden möchtest.',
    discard: 'Änderungen verwerfen',
    stay: 'Weiter bearbeiten',
  },
  species: {
    identify: 'Bestimmen',
    unlistedName: 'Name, falls bekannt',
    unlistedHint:
      'Für eine Art, die nicht in der Liste steht. Nur das Projektteam sieht ihn.',
  },
  time: {
    pickerTitle: 'Datum und Uhrzeit',
    zone: 'Zeitzone',
    zoneHint:
      'Wähle die Zeitzone, in der du warst. Datum und Uhrzeit bleiben wie eingegeben. Dieses Handy steht auf {{offset}}.',
  },
  location: {
    accuracy: '{{coordinates}} · auf {{distance}} genau',
    adjust: 'Ort ändern',
    move: 'Pin verschieben',
    place: 'Pin setzen',
    useGps: 'Meine Position',
    searching:
      'Deine Position wird gesucht. Ohne Empfang kann das eine Minute dauern.',
    unavailable:
      'Noch keine GPS-Position. Prüfe, ob der Standort eingeschaltet ist, oder setze den Pin selbst.',
    permission_denied:
      'Strandline darf deinen Standort nicht verwenden. Setze den Pin selbst oder erlaube es in den Einstellungen deines Handys.',
    confirmation: {
      title: 'Stimmen Ort und Zeit?',
      message:
        'Der Pin zeigt, wo dein Handy beim Ausfüllen war. War der Fund woanders oder früher, korrigiere das zuerst.\n\nWo: {{coordinates}}\nWann: {{time}}',
      confirm: 'Ja, senden',
      changeTime: 'Datum ändern',
    },
  },
  photos: {
    camera: 'Kamera',
    library: 'Galerie',
    remove: 'Foto {{number}} entfernen',
    removal: {
      title: 'Dieses Foto entfernen?',
      message:
        'In Strandline aufgenommene Fotos werden nicht in deiner Galerie gespeichert.',
      confirm: 'Entfernen',
    },
    permission_denied:
      'Strandline darf nicht auf die Kamera oder deine Fotos zugreifen. Du kannst es in den Einstellungen deines Handys erlauben.',
    unavailable:
      'Kamera oder Galerie ließ sich nicht öffnen. Versuch es bitte noch einmal.',
    failed_one:
      '{{count, number}} Foto ließ sich nicht hinzufügen. Vielleicht ist es beschädigt oder dein Speicher voll.',
    failed_other:
      '{{count, number}} Fotos ließen sich nicht hinzufügen. Vielleicht sind sie beschädigt oder dein Speicher ist voll.',
  },
  errors: {
    count: 'Gib eine Anzahl zwischen {{min, number}} und {{max, number}} ein.',
    integer:
      'Gib eine ganze Zahl zwischen {{min, number}} und {{max, number}} ein.',
    decimal: 'Gib eine Zahl zwischen {{min, number}} und {{max, number}} ein.',
    choice: 'Wähle eine Antwort aus der Liste.',
    text: 'Entferne ungewöhnliche Zeichen aus diesem Text.',
    date: 'Wähle Datum und Uhrzeit noch einmal.',
    location: 'Setze den Pin, um zu zeigen, wo das war.',
    photo:
      'Ein Foto ließ sich nicht verwenden. Entferne es und füge es neu hinzu.',
    ambiguous_number:
      'Das könnten zwei verschiedene Zahlen sein. Schreib sie wie 1200 oder wie 1,2.',
    exceeds_count:
      'Die Gruppe kann nicht größer sein als die Gesamtzahl unter „Wie viele“.',
    in_future: 'Das liegt in der Zukunft. Prüfe Datum, Uhrzeit und Zeitzone.',
    too_old: 'Wähle ein Datum aus den letzten {{max, number}} Jahren.',
    too_long: 'Kürze das auf höchstens {{max, number}} Zeichen.',
    too_many: 'Behalte höchstens {{max, number}} Fotos.',
  },
  survey: {
    title: 'Zu dieser Suche',
    introduction:
      'Mit deiner Suchdauer können Forschende Strände miteinander vergleichen.',
    foundNothingTitle: 'Keine Eikapseln gefunden',
    foundNothingIntroduction:
      'Ein leerer Strand zeigt der Forschung, wo keine Eikapseln angespült werden. Erzähl uns von deiner Suche.',
    duration: 'Dauer der Suche',
    minuteUnit: 'Min.',
    searcherCount: 'Suchende Personen',
  },
  unfinished: {
    record: 'Du hast eine Meldung nicht abgeschlossen.',
    survey: 'Du hast eine Strandsuche nicht abgeschlossen.',
    message: 'Deine Eingaben sind noch da.',
    resume: 'Fortsetzen',
    discard: 'Verwerfen',
    discardPrompt: {
      title: 'Eingaben verwerfen?',
      message: 'Alles, was du nicht gespeichert hast, geht verloren.',
      confirm: 'Änderungen verwerfen',
    },
  },
  result: {
    sending: {
      title: 'Wird gesendet\u00A0…',
      message:
        'Auf deinem Handy ist schon alles gesichert. Du musst hier nicht warten.',
    },
    submitted: {
      title: 'Meldung gesendet',
      eggCases_one: '{{count, number}} Eikapsel gemeldet. Danke!',
      eggCases_other: '{{count, number}} Eikapseln gemeldet. Danke!',
      animals_one: '{{count, number}} Tier gemeldet. Danke!',
      animals_other: '{{count, number}} Tiere gemeldet. Danke!',
      surveyTitle: 'Suche gesendet',
      surveyMessage: 'Auch nichts zu finden zählt. Danke!',
    },
    queued: {
      title: 'Gespeichert, wird später gesendet',
      message:
        'Auf deinem Handy ist alles gesichert. Gesendet wird, sobald du Empfang hast und Strandline geöffnet ist.',
    },
    refused: {
      title: 'Hier ist noch etwas zu ändern',
      message:
        'So wurde es nicht angenommen. Nichts ist verloren: Der Entwurf liegt in deinem Logbuch.',
    },
    signedOut: {
      title: 'Auf deinem Handy gespeichert',
      message:
        'Noch nicht gesendet. Melde dich zum Senden an, sobald du Empfang hast.',
    },
    logbook: 'Zum Logbuch',
    correct: 'Prüfen und korrigieren',
    addSpecies: 'Weitere Art aus dieser Suche melden',
    addSurvey: 'Suchdauer ergänzen',
  },
};
