export const recordForm = {
  titles: {
    eggcase: 'Noter une capsule',
    sighting: 'Noter une rencontre',
    basking: 'Noter des pèlerins',
    angling: 'Noter une prise',
    entanglement: 'Noter un animal empêtré',
    edit: 'Modifier l’observation',
  },
  saveDraft: 'Garder en brouillon',
  submit: 'Envoyer',
  draftSaved: 'Brouillon enregistré dans votre carnet.',
  saved: 'Enregistré dans votre carnet.',
  required: 'Obligatoire',
  unanswered: 'Sans réponse',
  decrease: 'Un de moins : {{label}}',
  increase: 'Un de plus : {{label}}',
  slider: 'Curseur : {{label}}',
  openSettings: 'Ouvrir les réglages',
  notesPlaceholder: 'Autre chose à ajouter ?',
  usage: '{{used, number}} sur {{max, number}}',
  notices: {
    verified:
      'Cette observation est validée. Si vous la modifiez, elle sera réexaminée.',
    refused:
      'L’envoi n’a pas été accepté. Vérifiez vos réponses et recommencez.',
    signedOut:
      'Tout reste sur votre téléphone jusqu’à ce que vous vous connectiez.',
  },
  leave: {
    title: 'Garder votre saisie ?',
    message:
      'Un brouillon reste dans votre carnet jusqu’à ce que vous l’envoyiez.',
    discard: 'Abandonner la saisie',
    stay: 'Continuer la saisie',
  },
  species: {
    identify: 'Identifier',
    unlistedName: 'Nom, si vous le connaissez',
    unlistedHint:
      'Pour une espèce absente de la liste. Seule l’équipe du projet le voit.',
  },
  time: {
    pickerTitle: 'Date et heure',
    zone: 'Fuseau horaire',
    zoneHint:
      'Choisissez le fuseau où vous étiez. La date et l’heure saisies ne changent pas. Ce téléphone est réglé sur {{offset}}.',
  },
  location: {
    accuracy: '{{coordinates}} · à {{distance}} près',
    adjust: 'Ajuster le lieu',
    move: 'Déplacer le repère',
    place: 'Placer le repère',
    useGps: 'Ma position',
    searching:
      'Recherche de votre position. Sans réseau, cela peut prendre une minute.',
    unavailable:
      'Pas encore de position GPS. Vérifiez que la localisation est activée, ou placez le repère vous-même.',
    permission_denied:
      'Strandline n’a pas accès à votre position. Placez le repère vous-même, ou autorisez l’accès dans les réglages du téléphone.',
    confirmation: {
      title: 'Le lieu et l’heure sont-ils exacts ?',
      message:
        'Le repère indique où était votre téléphone lors de la saisie. Si l’observation a eu lieu ailleurs ou plus tôt, corrigez d’abord.\n\nOù : {{coordinates}}\nQuand : {{time}}',
      confirm: 'Oui, envoyer',
      changeTime: 'Changer la date',
    },
  },
  photos: {
    camera: 'Appareil photo',
    library: 'Galerie',
    remove: 'Retirer la photo {{number}}',
    removal: {
      title: 'Retirer cette photo ?',
      message:
        'Les photos prises dans Strandline ne sont pas conservées dans votre galerie.',
      confirm: 'Retirer',
    },
    permission_denied:
      'Strandline n’a pas accès à l’appareil photo ou à vos photos. Vous pouvez l’autoriser dans les réglages du téléphone.',
    unavailable:
      'Impossible d’ouvrir l’appareil photo ou la galerie. Veuillez réessayer.',
    failed_one:
      '{{count, number}} photo n’a pas pu être ajoutée. Elle est peut-être endommagée, ou votre téléphone est plein.',
    failed_other:
      '{{count, number}} photos n’ont pas pu être ajoutées. Elles sont peut-être endommagées, ou votre téléphone est plein.',
  },
  errors: {
    count: 'Saisissez un nombre entre {{min, number}} et {{max, number}}.',
    integer:
      'Saisissez un nombre entier entre {{min, number}} et {{max, number}}.',
    decimal: 'Saisissez une valeur entre {{min, number}} et {{max, number}}.',
    choice: 'Choisissez une réponse dans la liste.',
    text: 'Retirez les caractères inhabituels de ce texte.',
    date: 'Choisissez à nouveau la date et l’heure.',
    location: 'Placez le repère pour indiquer le lieu.',
    photo: 'Une photo est inutilisable. Retirez-la et ajoutez-la de nouveau.',
    ambiguous_number:
      'Cela peut désigner deux nombres différents. Écrivez par exemple 1200 ou 1,2.',
    exceeds_count:
      'Le groupe ne peut pas dépasser le total indiqué sous « Nombre ».',
    in_future:
      'C’est dans le futur. Vérifiez la date, l’heure et le fuseau horaire.',
    too_old: 'Choisissez une date dans les {{max, number}} dernières années.',
    too_long: 'Limitez ce texte à {{max, number}} caractères.',
    too_many: 'Gardez {{max, number}} photos au plus.',
  },
  survey: {
    title: 'Votre prospection',
    introduction:
      'Connaître la durée de votre prospection permet aux scientifiques de comparer les plages.',
    foundNothingTitle: 'Aucune capsule trouvée',
    foundNothingIntroduction:
      'Une plage vide indique aux scientifiques où les capsules ne s’échouent pas. Parlez-nous de votre prospection.',
    duration: 'Durée de la prospection',
    minuteUnit: 'min',
    searcherCount: 'Nombre de participants',
  },
  unfinished: {
    record: 'Vous n’avez pas terminé une observation.',
    survey: 'Vous n’avez pas terminé une prospection.',
    message: 'Votre saisie est toujours là.',
    resume: 'Reprendre',
    discard: 'Abandonner',
    discardPrompt: {
      title: 'Abandonner votre saisie ?',
      message: 'Tout ce qui n’a pas été enregistré sera perdu.',
      confirm: 'Abandonner la saisie',
    },
  },
  result: {
    sending: {
      title: 'Envoi…',
      message:
        'Tout est déjà en sécurité sur votre téléphone : inutile d’attendre sur cet écran.',
    },
    submitted: {
      title: 'Observation envoyée',
      eggCases_one: '{{count, number}} capsule notée. Merci !',
      eggCases_other: '{{count, number}} capsules notées. Merci !',
      animals_one: '{{count, number}} animal noté. Merci !',
      animals_other: '{{count, number}} animaux notés. Merci !',
      surveyTitle: 'Prospection envoyée',
      surveyMessage: 'Ne rien trouver compte aussi. Merci !',
    },
    queued: {
      title: 'Enregistrée, en attente d’envoi',
      message:
        'Elle est en sécurité sur votre téléphone et partira quand vous aurez du réseau et que Strandline sera ouvert.',
    },
    refused: {
      title: 'Une correction est nécessaire',
      message:
        'Elle n’a pas été acceptée en l’état. Rien n’est perdu : le brouillon est dans votre carnet.',
    },
    signedOut: {
      title: 'Enregistrée sur votre téléphone',
      message:
        'Elle n’est pas encore partie. Connectez-vous quand vous aurez du réseau pour l’envoyer.',
    },
    logbook: 'Voir le carnet',
    correct: 'Vérifier et corriger',
    addSpecies: 'Ajouter une espèce à cette prospection',
    addSurvey: 'Indiquer la durée de prospection',
  },
};
