export const recordForm = {
  titles: {
    eggcase: 'Eikapsel melden',
    sighting: 'Waarneming melden',
    basking: 'Reuzenhaaien melden',
    angling: 'Vangst melden',
    entanglement: 'Verstrikt dier melden',
    edit: 'Melding bewerken',
  },
  saveDraft: 'Als concept',
  submit: 'Versturen',
  draftSaved: 'Concept opgeslagen in je logboek.',
  saved: 'Opgeslagen in je logboek.',
  required: 'Verplicht',
  unanswered: 'Niet beantwoord',
  decrease: 'Eén minder: {{label}}',
  increase: 'Eén meer: {{label}}',
  slider: 'Schuifregelaar: {{label}}',
  openSettings: 'Naar instellingen',
  notesPlaceholder: 'Viel je nog iets op?',
  usage: '{{used, number}} van {{max, number}}',
  notices: {
    verified:
      'Deze melding is goedgekeurd. Als je iets wijzigt, wordt ze opnieuw beoordeeld.',
    refused:
      'Dit is niet geaccepteerd. Controleer je antwoorden en verstuur het opnieuw.',
    signedOut: 'Je bent niet ingelogd. Tot die tijd blijft dit op je telefoon.',
  },
  leave: {
    title: 'Je invoer bewaren?',
    message: 'Een concept blijft in je logboek tot je het wilt versturen.',
    discard: 'Wijzigingen weggooien',
    stay: 'Verder bewerken',
  },
  species: {
    identify: 'Herkennen',
    unlistedName: 'Naam, als je die weet',
    unlistedHint:
      'Voor een soort die niet in de lijst staat. Alleen het projectteam ziet dit.',
  },
  time: {
    pickerTitle: 'Datum en tijd',
    zone: 'Tijdzone',
    zoneHint:
      'Kies de tijdzone waarin je was. De ingevulde datum en tijd blijven gelijk. Deze telefoon staat op {{offset}}.',
  },
  location: {
    accuracy: '{{coordinates}} · tot op {{distance}}',
    adjust: 'Plek aanpassen',
    move: 'Speld verplaatsen',
    place: 'Speld plaatsen',
    useGps: 'Mijn positie',
    searching:
      'Je positie wordt gezocht. Zonder bereik kan dat een minuut duren.',
    unavailable:
      'Nog geen gps-positie. Controleer of locatie aanstaat, of plaats de speld zelf.',
    permission_denied:
      'Strandline mag je locatie niet gebruiken. Plaats de speld zelf, of sta het toe in de instellingen van je telefoon.',
    confirmation: {
      title: 'Kloppen de plek en de tijd?',
      message:
        'De speld toont waar je telefoon was toen je dit invulde. Was de vondst ergens anders of eerder, pas dat dan eerst aan.\n\nWaar: {{coordinates}}\nWanneer: {{time}}',
      confirm: 'Ja, versturen',
      changeTime: 'Datum wijzigen',
    },
  },
  photos: {
    camera: 'Camera',
    library: 'Galerij',
    remove: 'Foto {{number}} verwijderen',
    removal: {
      title: 'Deze foto verwijderen?',
      message: 'Foto’s die je in Strandline maakt, komen niet in je galerij.',
      confirm: 'Verwijderen',
    },
    permission_denied:
      'Strandline mag de camera of je foto’s niet gebruiken. Je kunt het toestaan in de instellingen van je telefoon.',
    unavailable: 'De camera of galerij ging niet open. Probeer het opnieuw.',
    failed_one:
      '{{count, number}} foto kon niet worden toegevoegd. Misschien is die beschadigd of zit je telefoon vol.',
    failed_other:
      '{{count, number}} foto’s konden niet worden toegevoegd. Misschien zijn ze beschadigd of zit je telefoon vol.',
  },
  errors: {
    count: 'Vul een aantal tussen {{min, number}} en {{max, number}} in.',
    integer: 'Vul een heel getal tussen {{min, number}} en {{max, number}} in.',
    decimal: 'Vul een getal tussen {{min, number}} en {{max, number}} in.',
    choice: 'Kies een antwoord uit de lijst.',
    text: 'Haal ongewone tekens uit deze tekst.',
    date: 'Kies de datum en tijd opnieuw.',
    location: 'Plaats de speld om aan te geven waar het was.',
    photo:
      'Een foto was niet bruikbaar. Verwijder die en voeg hem opnieuw toe.',
    ambiguous_number:
      'Dat kunnen twee verschillende getallen zijn. Typ het als 1200 of als 1,2.',
    exceeds_count:
      'De groep kan niet groter zijn dan het totaal bij ‘Hoeveel’.',
    in_future:
      'Dat ligt in de toekomst. Controleer de datum, tijd en tijdzone.',
    too_old: 'Kies een datum in de afgelopen {{max, number}} jaar.',
    too_long: 'Kort dit in tot hooguit {{max, number}} tekens.',
    too_many: 'Houd hooguit {{max, number}} foto’s over.',
  },
  survey: {
    title: 'Over deze zoektocht',
    introduction:
      'Als onderzoekers weten hoelang je zocht, kunnen ze stranden vergelijken.',
    foundNothingTitle: 'Geen eikapsels gevonden',
    foundNothingIntroduction:
      'Een leeg strand vertelt onderzoekers waar geen eikapsels aanspoelen. Vertel ons over je zoektocht.',
    duration: 'Hoelang je zocht',
    minuteUnit: 'min',
    searcherCount: 'Aantal zoekers',
  },
  unfinished: {
    record: 'Je hebt een melding niet afgemaakt.',
    survey: 'Je hebt een strandzoektocht niet afgemaakt.',
    message: 'Je invoer is er nog.',
    resume: 'Doorgaan',
    discard: 'Weggooien',
    discardPrompt: {
      title: 'Je invoer weggooien?',
      message: 'Alles wat je niet hebt opgeslagen, gaat verloren.',
      confirm: 'Wijzigingen weggooien',
    },
  },
  result: {
    sending: {
      title: 'Versturen…',
      message:
        'Het staat al veilig op je telefoon, dus je hoeft hier niet te wachten.',
    },
    submitted: {
      title: 'Melding verstuurd',
      eggCases_one: '{{count, number}} eikapsel gemeld. Bedankt!',
      eggCases_other: '{{count, number}} eikapsels gemeld. Bedankt!',
      animals_one: '{{count, number}} dier gemeld. Bedankt!',
      animals_other: '{{count, number}} dieren gemeld. Bedankt!',
      surveyTitle: 'Zoektocht verstuurd',
      surveyMessage: 'Niets vinden telt ook. Bedankt!',
    },
    queued: {
      title: 'Opgeslagen en in de wachtrij',
      message:
        'Het staat veilig op je telefoon en wordt verstuurd als je bereik hebt en Strandline open is.',
    },
    refused: {
      title: 'Er moet nog iets anders',
      message:
        'Zo is het niet geaccepteerd. Er is niets verloren: het staat als concept in je logboek.',
    },
    signedOut: {
      title: 'Opgeslagen op je telefoon',
      message:
        'Het is nog niet verstuurd. Log in zodra je bereik hebt om het te versturen.',
    },
    logbook: 'Naar logboek',
    correct: 'Nakijken en verbeteren',
    addSpecies: 'Nog een soort van deze zoektocht melden',
    addSurvey: 'Zoektijd toevoegen',
  },
};
