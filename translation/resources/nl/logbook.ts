export const logbook = {
  search: 'Zoeken',
  retryNow: 'Nu proberen',
  reason: 'Reden: {{reason}}',
  notEntered: 'Niet ingevuld',
  sort: {
    title: 'Sorteren op',
    newest: 'Nieuwste eerst',
    oldest: 'Oudste eerst',
    species: 'Soort, A tot Z',
    count: 'Hoogste aantal eerst',
  },
  empty: {
    title: 'Nog geen vondsten',
    message:
      'Loop langs de vloedlijn of kijk uit over zee. Je eerste vondst levert je eerste kaart op.',
  },
  signedOut: {
    title: 'Hier komen je vondsten',
    message: 'Log in om je logboek te zien en je vondsten te versturen.',
    drafts: 'Log in om je concepten te versturen.',
  },
  noMatch: {
    title: 'Geen passende vondsten',
    message:
      'Probeer een andere soort, een ander project of een woord uit je notities.',
    clear: 'Alle vondsten tonen',
  },
  storageFailed: {
    title: 'Je logboek ging niet open',
    message: 'Je telefoon kon het niet lezen. Er is niets verwijderd.',
  },
  refreshFailed:
    'Deze lijst is misschien verouderd. Trek omlaag om het opnieuw te proberen.',
  unreadable_one:
    '{{count, number}} item op deze telefoon is onleesbaar. Het is bewaard en komt na een update van de app misschien terug.',
  unreadable_other:
    '{{count, number}} items op deze telefoon zijn onleesbaar. Ze zijn bewaard en komen na een update van de app misschien terug.',
  sync: {
    offlineTitle: 'Je bent offline.',
    offlineIdle: 'Je kunt gewoon vondsten vastleggen.',
    offline_one:
      '{{count, number}} vondst wordt verstuurd zodra je online bent.',
    offline_other:
      '{{count, number}} vondsten worden verstuurd zodra je online bent.',
    sending_one: '{{count, number}} vondst wordt verstuurd.',
    sending_other: '{{count, number}} vondsten worden verstuurd.',
    waiting_one: '{{count, number}} vondst wacht.',
    waiting_other: '{{count, number}} vondsten wachten.',
    keepOpen: 'Versturen gebeurt zolang de app open is.',
    attention_one: '{{count, number}} vondst vraagt je aandacht.',
    attention_other: '{{count, number}} vondsten vragen je aandacht.',
    review: 'Bekijken',
  },
  problems: {
    version_conflict: {
      title: 'Ergens anders gewijzigd.',
      message:
        'Het projectteam of een andere telefoon was je voor met een wijziging. ‘Mijne versturen’ verstuurt alleen wat jij hebt gewijzigd. ‘Andere houden’ laat jouw wijziging vervallen.',
    },
    record_rejected: {
      title: 'Afgekeurd voordat je wijziging aankwam.',
      message: 'Je kunt je versie bewaren als nieuw concept.',
    },
    record_deleted: {
      title: 'Verwijderd op een andere telefoon.',
      message: 'Je kunt je versie bewaren als nieuw concept.',
    },
    refused: {
      title: 'Er moet iets worden verbeterd.',
      message:
        'Bij het bewerken zie je wat er anders moet. Verstuur het daarna opnieuw.',
    },
    upload_failed: {
      title: 'Een foto is niet geüpload.',
      message:
        'Probeer het opnieuw, of verwijder de foto om de vondst zonder te versturen.',
    },
  },
  map: {
    title: 'Je vondsten',
    open: 'Kaart van je vondsten',
    marker_one: '{{count, number}} vondst',
    marker_other: '{{count, number}} vondsten',
    empty: 'Er zijn geen vondsten met een locatie.',
  },
  status: {
    draft: 'Nog niet verstuurd',
    queued: 'Wacht op versturen',
    sending: 'Wordt verstuurd',
    submitted: 'Wacht op beoordeling',
    verified: 'Beoordeeld door het projectteam',
    rejected: 'Niet goedgekeurd',
  },
  detail: {
    accuracy: 'tot op {{distance}}',
    timeWithOffset: '{{time}} (UTC{{offset}})',
    otherVersion: 'Wat er in de andere versie staat',
    queued:
      'Het staat veilig op deze telefoon en wordt verstuurd als je bereik hebt en de app open is.',
    unsentEdit: 'Deze wijzigingen zijn nog niet verstuurd.',
    rejected:
      'Verdiende kaarten houd je. Kopieer de melding als nieuw concept om die te verbeteren.',
    missing: {
      title: 'Niet in je logboek',
      message: 'Het is misschien verwijderd. Verdiende kaarten houd je.',
    },
  },
  visibility: {
    title: 'Wie dit kan zien',
    unsent: 'Alleen jij, totdat het is verstuurd.',
    public:
      'Iedereen ziet de soort, datum en foto’s, met de locatie afgerond op ongeveer 1 km. Alleen het projectteam ziet je notities.',
    count_only:
      'Om de dieren te beschermen toont de communitykaart dit alleen als aantal in een vak van ongeveer 10 km.',
    rejected:
      'Alleen jij en het projectteam. Afgekeurde meldingen zijn nooit openbaar.',
    removed:
      'Alleen jij en het projectteam, dat dit uit de openbaarheid heeft gehaald.',
    suspended: 'Alleen jij en het projectteam, zolang je account is geschorst.',
  },
  history: {
    title: 'Geschiedenis',
    submitted: 'Door jou verstuurd',
    verified: 'Goedgekeurd door het projectteam',
    rejected: 'Afgekeurd: {{reason}}',
    speciesChanged: 'Soort gewijzigd van ‘{{previous}}’ in ‘{{species}}’',
    undone: 'Besluit teruggedraaid',
  },
  survey: {
    title: 'Strandzoektocht',
    foundNothing: 'Niets gevonden',
    duration: 'Duur',
    minutes: '{{minutes, number}} min',
    searchers: 'Zoekers',
    finds: 'Vondsten van deze zoektocht',
    related: 'Van dezelfde zoektocht',
  },
  actions: {
    editRecord: 'Bewerken',
    editSurvey: 'Bewerken',
    editDraft: 'Concept afmaken',
    returnToDraft: 'Terug naar concept',
    alreadySent:
      'Het is al onderweg. Je kunt het bewerken zodra het is aangekomen.',
    removePhoto: 'Foto {{number}} verwijderen',
    sendMine: 'Mijne versturen',
    keepTheirs: 'Andere houden',
    discardChanges: 'Wijzigingen weggooien',
    copyAsDraft: 'Kopie als concept',
  },
  dialogs: {
    deleteRecord: {
      title: 'Deze melding verwijderen?',
      message:
        'De melding verdwijnt met de foto’s uit je logboek en van de communitykaart. Je verzamelde kaarten houd je.',
      confirm: 'Melding verwijderen',
    },
    deleteSurvey: {
      title: 'Deze zoektocht verwijderen?',
      message:
        'De vondsten die je erbij hebt gemeld, blijven in je logboek. Een zoektocht die al is verzonden, kun je niet door een nieuwe vervangen.',
      confirm: 'Zoektocht verwijderen',
    },
    editVerified: {
      title: 'Goedgekeurde melding bewerken?',
      message:
        'Als je wijzigingen verstuurt, staat de melding weer op ‘Verstuurd’ tot het projectteam die opnieuw beoordeelt.',
      confirm: 'Toch bewerken',
    },
    discardChanges: {
      title: 'Je wijzigingen weggooien?',
      message: 'Wat je op deze telefoon hebt gewijzigd, gaat verloren.',
      confirm: 'Weggooien',
    },
    removePhoto: {
      title: 'Deze foto verwijderen?',
      message:
        'De vondst wordt zonder de foto verstuurd en de kopie in Strandline wordt verwijderd.',
      confirm: 'Foto verwijderen',
    },
    copyWithoutPhotos: {
      title: 'Kopiëren zonder foto’s?',
      message:
        'Foto’s die al zijn verstuurd, kun je niet kopiëren. Je kunt foto’s aan het nieuwe concept toevoegen.',
      confirm: 'Kopiëren',
    },
  },
};
