export const profile = {
  edit: 'Profiel bewerken',
  saved: 'Profiel opgeslagen',
  signedOut:
    'Log in om vondsten te versturen, een logboek bij te houden en haaienkaarten te verzamelen.',
  suspended: {
    title: 'Je account is geschorst.',
    message:
      'Je kunt nog vondsten melden, maar ze zijn niet openbaar. Neem contact op met het projectteam als je denkt dat dit een vergissing is.',
  },
  totals: {
    finds: 'Vondsten',
    verified: 'Goedgekeurd',
    cards: 'Kaarten',
  },
  findsByMonth: 'Vondsten per maand',
  namedCount_one: '{{name}}: {{count, number}} vondst',
  namedCount_other: '{{name}}: {{count, number}} vondsten',
  settings: 'Instellingen',
  notSet: 'Niet ingesteld',
  units: {
    title: 'Eenheden',
    metric: 'Metrisch',
    imperial: 'Imperiaal',
  },
  language: {
    title: 'Taal',
    device: 'Zoals mijn telefoon',
  },
  about: 'Over',
  userId: 'Gebruikers-ID',
  userIdHint:
    'Het projectteam kan ernaar vragen. Houd ingedrukt om te kopiëren.',
  discard: {
    title: 'Je wijzigingen weggooien?',
    message: 'Je profiel blijft zoals het was.',
    confirm: 'Weggooien',
  },
  signOut: {
    label: 'Uitloggen',
    title: 'Uitloggen?',
    message: 'Je logboek en kaarten zijn er weer als je opnieuw inlogt.',
    unsent_one:
      '{{count, number}} vondst is nog niet verstuurd. Die blijft op deze telefoon en kan pas worden verstuurd als je weer inlogt met dit account.',
    unsent_other:
      '{{count, number}} vondsten zijn nog niet verstuurd. Ze blijven op deze telefoon en kunnen pas worden verstuurd als je weer inlogt met dit account.',
    unsentDeletions_one:
      '{{count, number}} verwijdering is nog niet verstuurd. Anderen kunnen die vondst mogelijk nog zien tot je hier weer inlogt.',
    unsentDeletions_other:
      '{{count, number}} verwijderingen zijn nog niet verstuurd. Anderen kunnen die vondsten mogelijk nog zien tot je hier weer inlogt.',
    confirm: 'Nu uitloggen',
    confirmUnsent: 'Toch uitloggen',
    done: 'Je bent uitgelogd',
  },
  deletion: {
    title: 'Account verwijderen',
    introduction: 'Dit kun je niet ongedaan maken. We verwijderen altijd:',
    profile: 'Je profiel, e-mailadres en kaarten',
    photos: 'Al je foto’s en notities',
    device: 'Alles op deze telefoon, ook concepten en niet-verstuurde vondsten',
    question: 'Wat moet er met je meldingen gebeuren?',
    keep: {
      label: 'Bewaren voor de wetenschap',
      description:
        'Wat je waar en wanneer vond, blijft in de gegevens, zonder verband met jou.',
      warning:
        'Je account en foto’s worden verwijderd. Je meldingen blijven anoniem bewaard.',
    },
    delete: {
      label: 'Mijn meldingen verwijderen',
      description:
        'Ze verdwijnen van de communitykaart en uit toekomstige onderzoeksgegevens. Al gepubliceerde kopieën kunnen we niet terughalen.',
      warning: 'Je account, je foto’s en al je meldingen worden verwijderd.',
    },
    submit: 'Mijn account verwijderen',
    confirmTitle: 'Je account verwijderen?',
    confirm: 'Definitief verwijderen',
    failed:
      'We konden niet bevestigen dat je account is verwijderd. Controleer je bereik en probeer het opnieuw.',
    done: 'Je account is verwijderd',
  },
};
