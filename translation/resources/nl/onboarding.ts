export const onboarding = {
  tagline:
    'Elk eikapsel en elke vin helpt in kaart te brengen waar haaien en roggen leven.',
  recordPrompt:
    'Log in om je vondst te melden en je kaartenverzameling te beginnen.',
  signIn: 'Inloggen',
  continueSignedOut: 'Verder zonder inloggen',
  accountNote: 'Je hebt alleen een account nodig om vondsten te versturen.',
  saveDraft: 'Concept opslaan, later inloggen',
  unreachable:
    'We kunnen Strandline niet bereiken. Controleer je bereik en probeer het opnieuw.',
  signInFailed: 'Inloggen is niet gelukt. Probeer het opnieuw.',
  sessionExpired: {
    title: 'Je bent uitgelogd.',
    message:
      'Je concepten en niet-verstuurde vondsten zijn er weer als je inlogt.',
  },
  setup: {
    title: 'Stel je profiel in',
    introduction: 'Welkom aan boord! Je kunt dit later allemaal wijzigen.',
    agreement:
      'Je vondsten worden onder CC BY 4.0 gedeeld voor de wetenschap, met locaties afgerond op ongeveer 1 km. Als je doorgaat, accepteer je de voorwaarden.',
    submit: 'Akkoord en verder',
    signOut: 'Uitloggen',
  },
  fields: {
    alias: 'Alias',
    aliasHint: 'Elke naam is goed. Het hoeft niet je echte te zijn.',
    aliasError: 'Vul een alias van {{min}} tot {{max}} tekens in.',
    contactEmail: 'E-mailadres',
    optional: 'Optioneel',
    contactEmailHint:
      'Alleen het projectteam ziet dit, voor vragen over een vondst.',
    contactEmailError:
      'Vul een adres in zoals naam@example.org, of laat dit leeg.',
    homeRegion: 'Thuisregio',
    homeRegionPlaceholder: 'Kies een regio',
    showAlias: 'Mijn alias openbaar tonen',
    showAliasHint: 'Staat dit uit, dan staat er ‘Anoniem’ bij je meldingen.',
    saveFailed:
      'Je profiel is niet opgeslagen. Controleer je bereik en probeer het opnieuw.',
  },
};
