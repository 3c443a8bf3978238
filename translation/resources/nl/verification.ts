export const verification = {
  title: 'Te beoordelen',
  staff: 'Team',
  waiting_one: '{{count, number}} melding wacht',
  waiting_other: '{{count, number}} meldingen wachten',
  failed: 'Dat is niet gelukt. Controleer je bereik en probeer het opnieuw.',
  staffOnly: {
    title: 'Alleen voor het projectteam',
    message: 'Je account kan geen meldingen meer beoordelen.',
  },
  queue: {
    allSpecies: 'Alle soorten',
    upNext: 'Hierna',
    emptyTitle: 'Je bent helemaal bij',
    emptyMessage: 'Nieuwe meldingen verschijnen hier zodra ze binnenkomen.',
    emptyFilterMessage: 'Er wacht niets voor dit project en deze soort.',
    showAll: 'Hele wachtrij tonen',
  },
  record: {
    byline: '{{recorder}} · {{date}}',
    deletedAccount: 'Verwijderd account',
    unlistedSpecies: 'Naam volgens de melder',
    contact: 'E-mailadres',
    openMap: 'Exacte positie tonen',
    exactPosition: 'Exacte positie',
    missingTitle: 'Niet meer aanwezig',
  },
  warnings: {
    outsideRegions: 'Deze soort is niet bekend uit deze regio.',
    lengthAboveMaximum:
      'Groter dan het bekende maximum van {{length}} voor deze soort.',
    poorAccuracy: 'De gps-positie is maar tot op {{distance}} nauwkeurig.',
    noPhoto: 'Er is geen foto.',
    count_one: '{{count, number}} waarschuwing',
    count_other: '{{count, number}} waarschuwingen',
  },
  actions: {
    verify: 'Goedkeuren',
    reject: 'Afkeuren',
    changeSpecies: 'Soort wijzigen',
    skip: 'Overslaan',
    dismiss: 'Openbaar laten',
    remove: 'Weghalen',
    suspend: 'Schorsen',
  },
  done: {
    verify: 'Goedgekeurd: {{name}}',
    reject: 'Afgekeurd: {{name}}',
    changeSpecies: 'Soort gewijzigd: {{name}}',
    dismiss: 'Blijft openbaar: {{name}}',
    remove: 'Niet meer openbaar: {{name}}',
    suspend: 'Melder geschorst',
  },
  conflict: {
    changed:
      'Deze melding is gewijzigd terwijl je ernaar keek. Bekijk die opnieuw voordat je beslist.',
    verified: 'Deze melding is intussen goedgekeurd. Dat besluit blijft staan.',
    rejected: 'Deze melding is intussen afgekeurd. Dat besluit blijft staan.',
    deleted: 'De melder heeft deze melding verwijderd.',
    showChanges: 'Nieuwste versie tonen',
    next: 'Volgende melding',
  },
  reject: {
    title: 'Waarom afkeuren?',
    hint: 'De melder leest deze redenen in de eigen taal.',
    otherReason: 'Of schrijf zelf een reden',
    confirm: 'Afkeuren met deze reden',
    required: 'Kies een reden of schrijf er een.',
    tooLong: 'Gebruik hooguit {{limit, number}} tekens.',
  },
  moderation: {
    reported: 'Gerapporteerd',
    reportedBy_one: 'Gerapporteerd door {{count, number}} persoon.',
    reportedBy_other: 'Gerapporteerd door {{count, number}} personen.',
    removed: 'Niet openbaar',
    suspended: 'Melder geschorst',
    remove: {
      title: 'Uit de openbaarheid halen?',
      message:
        'De melding en de foto’s verdwijnen van de communitykaart en uit de openbare gegevens. De melding blijft in het logboek van de melder. Je kunt dit later terugdraaien.',
      confirm: 'Melding weghalen',
    },
    suspend: {
      title: 'Deze melder schorsen?',
      message:
        'De melder kan nog vondsten melden, maar geen enkele melding is dan openbaar. Je kunt dit later terugdraaien.',
      confirm: 'Melder schorsen',
    },
  },
  batch: {
    title: 'Meerdere goedkeuren',
    hint: 'Vink de meldingen aan waar je zeker van bent.',
    selectSeen: 'Geziene aanvinken',
    clear: 'Wissen',
    open: 'Details: {{name}}',
    verify_one: '{{count, number}} melding goedkeuren',
    verify_other: '{{count, number}} meldingen goedkeuren',
    verified_one: '{{count, number}} melding goedgekeurd',
    verified_other: '{{count, number}} meldingen goedgekeurd',
    skipped_one:
      '{{count, number}} melding is overgeslagen omdat die intussen is gewijzigd.',
    skipped_other:
      '{{count, number}} meldingen zijn overgeslagen omdat ze intussen zijn gewijzigd.',
  },
  decisions: {
    title: 'Onlangs beoordeeld',
    shortTitle: 'Beoordeeld',
    hint: 'Snel terugdraaien houdt ook de e-mail aan de melder tegen.',
    undo: 'Terugdraaien',
    undone: 'Besluit teruggedraaid',
    undoRefused:
      'De melding is sindsdien gewijzigd, dus er is niets teruggedraaid.',
    emptyTitle: 'Nog geen besluiten',
    emptyMessage:
      'Je besluiten verschijnen hier, zodat je ze kunt terugdraaien.',
  },
  restrictions: {
    title: 'Weggehaald en geschorst',
    shortTitle: 'Weggehaald',
    hint: 'Meldingen en melders die het projectteam uit de openbaarheid houdt.',
    restore: 'Herstellen',
    restored: 'Hersteld',
    emptyTitle: 'Niets weggehaald',
    emptyMessage:
      'Weggehaalde meldingen en geschorste melders verschijnen hier.',
  },
};
