export const onboarding = {
  tagline:
    'Jede Eikapsel und jede Flosse hilft zu zeigen, wo Haie und Rochen leben.',
  recordPrompt:
    'Melde dich an, um deinen Fund zu erfassen und deine Kartensammlung zu starten.',
  signIn: 'Anmelden',
  continueSignedOut: 'Weiter ohne Anmeldung',
  accountNote: 'Ein Konto brauchst du nur, um Funde zu senden.',
  saveDraft: 'Entwurf speichern, später anmelden',
  unreachable:
    'Strandline ist nicht erreichbar. Prüfe deinen Empfang und versuch es noch einmal.',
  signInFailed:
    'Die Anmeldung hat nicht geklappt. Versuch es bitte noch einmal.',
  sessionExpired: {
    title: 'Du wurdest abgemeldet.',
    message:
      'Deine Entwürfe und ungesendeten Funde sind nach der Anmeldung wieder da.',
  },
  setup: {
    title: 'Richte dein Profil ein',
    introduction: 'Willkommen an Bord! Du kannst das alles später ändern.',
    agreement:
      'Deine Funde werden unter CC BY 4.0 für die Forschung geteilt, mit auf etwa 1 km gerundeten Fundorten. Wenn du fortfährst, akzeptierst du die Nutzungsbedingungen.',
    submit: 'Akzeptieren und weiter',
    signOut: 'Abmelden',
  },
  fields: {
    alias: 'Alias',
    aliasHint: 'Ein beliebiger Name. Es muss nicht dein echter sein.',
    aliasError: 'Gib einen Alias mit {{min}} bis {{max}} Zeichen ein.',
    contactEmail: 'Kontakt-E-Mail',
    optional: 'Optional',
    contactEmailHint:
      'Nur das Projektteam sieht sie, für Rückfragen zu einem Fund.',
    contactEmailError:
      'Gib eine Adresse wie name@example.org ein oder lass das Feld leer.',
    homeRegion: 'Heimatregion',
    homeRegionPlaceholder: 'Region wählen',
    showAlias: 'Alias öffentlich zeigen',
    showAliasHint: 'Ist das aus, steht bei deinen Meldungen „Anonym“.',
    saveFailed:
      'Dein Profil wurde nicht gespeichert. Prüfe deinen Empfang und versuch es noch einmal.',
  },
};
