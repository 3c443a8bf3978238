export const profile = {
  edit: 'Profil bearbeiten',
  saved: 'Profil gespeichert',
  signedOut:
    'Melde dich an, um Funde zu senden, ein Logbuch zu führen und Haikarten zu sammeln.',
  suspended: {
    title: 'Dein Konto ist gesperrt.',
    message:
      'Du kannst weiter Funde melden, sie werden aber nicht öffentlich gezeigt. Wende dich ans Projektteam, wenn du das für einen Irrtum hältst.',
  },
  totals: {
    finds: 'Funde',
    verified: 'Bestätigt',
    cards: 'Karten',
  },
  findsByMonth: 'Funde nach Monat',
  namedCount_one: '{{name}}: {{count, number}} Fund',
  namedCount_other: '{{name}}: {{count, number}} Funde',
  settings: 'Einstellungen',
  notSet: 'Nicht festgelegt',
  units: {
    title: 'Einheiten',
    metric: 'Metrisch',
    imperial: 'Imperial',
  },
  language: {
    title: 'Sprache',
    device: 'Wie mein Handy',
  },
  about: 'Info',
  userId: 'Nutzer-ID',
  userIdHint:
    'Das Projektteam fragt vielleicht danach. Zum Kopieren gedrückt halten.',
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Dein Profil bleibt, wie es war.',
    confirm: 'Verwerfen',
  },
  signOut: {
    label: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Logbuch und Sammelkarten sind nach der nächsten Anmeldung wieder da.',
    unsent_one:
      '{{count, number}} Fund wurde noch nicht gesendet. Er bleibt auf diesem Handy und kann erst gesendet werden, wenn du dich wieder mit diesem Konto anmeldest.',
    unsent_other:
      '{{count, number}} Funde wurden noch nicht gesendet. Sie bleiben auf diesem Handy und können erst gesendet werden, wenn du dich wieder mit diesem Konto anmeldest.',
    unsentDeletions_one:
      '{{count, number}} Löschung wurde noch nicht gesendet. Andere können den Fund eventuell noch sehen, bis du dich hier wieder anmeldest.',
    unsentDeletions_other:
      '{{count, number}} Löschungen wurden noch nicht gesendet. Andere können die Funde eventuell noch sehen, bis du dich hier wieder anmeldest.',
    confirm: 'Jetzt abmelden',
    confirmUnsent: 'Trotzdem abmelden',
    done: 'Du bist abgemeldet',
  },
  deletion: {
    title: 'Konto löschen',
    introduction: 'Das lässt sich nicht rückgängig machen. Wir löschen immer:',
    profile: 'Profil, Kontakt-E-Mail und Sammelkarten',
    photos: 'Alle deine Fotos und Notizen',
    device: 'Alles auf diesem Handy, auch Entwürfe und ungesendete Funde',
    question: 'Was soll mit deinen Meldungen geschehen?',
    keep: {
      label: 'Für die Forschung behalten',
      description:
        'Was du wann und wo gefunden hast, bleibt in den Daten, ohne Bezug zu dir.',
      warning:
        'Dein Konto und deine Fotos werden gelöscht. Deine Meldungen bleiben anonym erhalten.',
    },
    delete: {
      label: 'Meine Meldungen löschen',
      description:
        'Sie verschwinden von der Community-Karte und aus künftigen Forschungsdaten. Schon veröffentlichte Kopien lassen sich nicht zurückholen.',
      warning:
        'Dein Konto, deine Fotos und alle deine Meldungen werden gelöscht.',
    },
    submit: 'Mein Konto löschen',
    confirmTitle: 'Dein Konto löschen?',
    confirm: 'Endgültig löschen',
    failed:
      'Wir konnten nicht bestätigen, dass dein Konto gelöscht wurde. Prüfe deinen Empfang und versuch es noch einmal.',
    done: 'Dein Konto wurde gelöscht',
  },
};
