export const recordForm = {
  titles: {
    eggcase: 'Record an egg case',
    sighting: 'Record a sighting',
    basking: 'Record basking sharks',
    angling: 'Record a catch',
    entanglement: 'Record an entanglement',
    edit: 'Edit record',
  },
  saveDraft: 'Save draft',
  submit: 'Submit',
  draftSaved: 'Draft saved in your logbook.',
  saved: 'Saved in your logbook.',
  required: 'Required',
  unanswered: 'Not answered',
  decrease: 'One fewer: {{label}}',
  increase: 'One more: {{label}}',
  slider: 'Slider: {{label}}',
  openSettings: 'Open settings',
  notesPlaceholder: 'Anything else you noticed?',
  usage: '{{used, number}} of {{max, number}}',
  notices: {
    verified:
      'This record is verified. If you change it, it goes back to be checked again.',
    refused: 'This wasn’t accepted. Check your answers and submit it again.',
    signedOut: 'You’re not signed in. This stays on your phone until you are.',
  },
  leave: {
    title: 'Keep what you’ve entered?',
    message: 'A draft stays in your logbook until you’re ready to submit it.',
    discard: 'Discard changes',
    stay: 'Keep editing',
  },
  species: {
    identify: 'Identify it',
    unlistedName: 'Name, if you know it',
    unlistedHint: 'For a species that isn’t listed. Only project staff see it.',
  },
  time: {
    pickerTitle: 'Date and time',
    zone: 'Time zone',
    zoneHint:
      'Choose the time zone you were in. The date and time you entered stay the same. This phone is on {{offset}}.',
  },
  location: {
    accuracy: '{{coordinates}} · within {{distance}}',
    adjust: 'Tap to adjust',
    move: 'Move the pin',
    place: 'Place the pin',
    useGps: 'Use my position',
    searching: 'Finding your position. Without signal this can take a minute.',
    unavailable:
      'No GPS position yet. Check that location is switched on, or place the pin yourself.',
    permission_denied:
      'Strandline isn’t allowed to use your location. Place the pin yourself, or allow it in your phone’s settings.',
    confirmation: {
      title: 'Is this where and when it was?',
      message:
        'The pin shows where your phone was when you filled this in. If the find was somewhere else, or earlier, correct it first.\n\nWhere: {{coordinates}}\nWhen: {{time}}',
      confirm: 'Yes, submit',
      changeTime: 'Change the date',
    },
  },
  photos: {
    camera: 'Camera',
    library: 'Library',
    remove: 'Remove photo {{number}}',
    removal: {
      title: 'Remove this photo?',
      message: 'Photos taken in Strandline aren’t kept in your photo library.',
      confirm: 'Remove',
    },
    permission_denied:
      'Strandline isn’t allowed to use the camera or your photos. You can allow it in your phone’s settings.',
    unavailable: 'The camera or photo library didn’t open. Please try again.',
    failed_one:
      '{{count, number}} photo couldn’t be added. It may be damaged, or your phone may be full.',
    failed_other:
      '{{count, number}} photos couldn’t be added. They may be damaged, or your phone may be full.',
  },
  errors: {
    count: 'Enter a count between {{min, number}} and {{max, number}}.',
    integer:
      'Enter a whole number between {{min, number}} and {{max, number}}.',
    decimal: 'Enter a number between {{min, number}} and {{max, number}}.',
    choice: 'Choose an answer from the list.',
    text: 'Remove any unusual characters from this text.',
    date: 'Choose the date and time again.',
    location: 'Place the pin to show where this was.',
    photo: 'A photo couldn’t be used. Remove it and add it again.',
    ambiguous_number:
      'That could mean two different numbers. Type it like 1200 or like 1.2.',
    exceeds_count: 'The group can’t be larger than the total under “How many”.',
    in_future: 'That’s in the future. Check the date, time and time zone.',
    too_old: 'Choose a date in the last {{max, number}} years.',
    too_long: 'Shorten this to {{max, number}} characters or fewer.',
    too_many: 'Keep at most {{max, number}} photos.',
  },
  survey: {
    title: 'About this search',
    introduction:
      'Knowing how long you looked lets scientists compare one beach with another.',
    foundNothingTitle: 'No egg cases found',
    foundNothingIntroduction:
      'An empty beach tells scientists where egg cases don’t wash up. Tell us about your search.',
    duration: 'How long you searched',
    minuteUnit: 'min',
    searcherCount: 'People searching',
  },
  unfinished: {
    record: 'You didn’t finish a record.',
    survey: 'You didn’t finish a beach search.',
    message: 'What you entered is still here.',
    resume: 'Continue',
    discard: 'Discard',
    discardPrompt: {
      title: 'Discard what you entered?',
      message: 'Anything that you hadn’t saved will be lost.',
      confirm: 'Discard changes',
    },
  },
  result: {
    sending: {
      title: 'Sending…',
      message:
        'It’s already safe on your phone, so you don’t need to wait on this screen.',
    },
    submitted: {
      title: 'Record submitted',
      eggCases_one: '{{count, number}} egg case recorded. Thank you!',
      eggCases_other: '{{count, number}} egg cases recorded. Thank you!',
      animals_one: '{{count, number}} animal recorded. Thank you!',
      animals_other: '{{count, number}} animals recorded. Thank you!',
      surveyTitle: 'Search submitted',
      surveyMessage: 'Finding nothing counts too. Thank you!',
    },
    queued: {
      title: 'Saved and queued',
      message:
        'It’s safe on your phone, and will send when you have signal and Strandline is open.',
    },
    refused: {
      title: 'This needs a change',
      message:
        'It wasn’t accepted as it is. Nothing is lost: it’s a draft in your logbook.',
    },
    signedOut: {
      title: 'Saved on your phone',
      message:
        'It hasn’t been sent yet. Sign in when you have signal to submit it.',
    },
    logbook: 'Go to logbook',
    correct: 'Check and correct',
    addSpecies: 'Add another species from this search',
    addSurvey: 'Add how long you searched',
  },
};
