export const logbook = {
  search: 'Search finds',
  retryNow: 'Retry now',
  reason: 'Reason: {{reason}}',
  notEntered: 'Not entered',
  sort: {
    title: 'Sort by',
    newest: 'Newest first',
    oldest: 'Oldest first',
    species: 'Species, A to Z',
    count: 'Highest count first',
  },
  empty: {
    title: 'No finds yet',
    message:
      'Walk the high-tide line or watch the sea. Your first find unlocks your first card.',
  },
  signedOut: {
    title: 'Your finds live here',
    message: 'Sign in to see your logbook and to submit what you find.',
    drafts: 'Sign in to submit your drafts.',
  },
  noMatch: {
    title: 'No finds match',
    message: 'Try another species, project or word from your notes.',
    clear: 'Show all finds',
  },
  storageFailed: {
    title: 'Your logbook didn’t open',
    message: 'Your phone couldn’t read it. Nothing has been deleted.',
  },
  refreshFailed: 'This list may be out of date. Pull down to try again.',
  unreadable_one:
    '{{count, number}} entry on this phone can’t be read. It has been kept, and updating the app may bring it back.',
  unreadable_other:
    '{{count, number}} entries on this phone can’t be read. They have been kept, and updating the app may bring them back.',
  sync: {
    offlineTitle: 'You’re offline.',
    offlineIdle: 'You can still record finds.',
    offline_one: '{{count, number}} find will send when you reconnect.',
    offline_other: '{{count, number}} finds will send when you reconnect.',
    sending_one: 'Sending {{count, number}} find.',
    sending_other: 'Sending {{count, number}} finds.',
    waiting_one: '{{count, number}} find is waiting.',
    waiting_other: '{{count, number}} finds are waiting.',
    keepOpen: 'Uploads run while the app is open.',
    attention_one: '{{count, number}} find needs your attention.',
    attention_other: '{{count, number}} finds need your attention.',
    review: 'Review',
  },
  problems: {
    version_conflict: {
      title: 'Changed somewhere else.',
      message:
        'A verifier or another phone changed this before your edit arrived. “Send mine” sends only what you changed. “Keep theirs” drops your edit.',
    },
    record_rejected: {
      title: 'Rejected before your edit arrived.',
      message: 'You can keep your version as a new draft.',
    },
    record_deleted: {
      title: 'Deleted on another phone.',
      message: 'You can keep your version as a new draft.',
    },
    refused: {
      title: 'Something needs correcting.',
      message: 'Edit it to see what to change, then submit it again.',
    },
    upload_failed: {
      title: 'A photo didn’t upload.',
      message: 'Try again, or remove the photo to send the find without it.',
    },
  },
  map: {
    title: 'Your finds',
    open: 'Map of your finds',
    marker_one: '{{count, number}} find',
    marker_other: '{{count, number}} finds',
    empty: 'No finds with a location to show.',
  },
  status: {
    draft: 'Not sent yet',
    queued: 'Waiting to send',
    sending: 'Sending now',
    submitted: 'Waiting to be checked',
    verified: 'Checked by project staff',
    rejected: 'Not accepted',
  },
  detail: {
    accuracy: 'within {{distance}}',
    timeWithOffset: '{{time}} (UTC{{offset}})',
    otherVersion: 'What their version says',
    queued:
      'It’s safe on this phone. It will send when you have signal and the app is open.',
    unsentEdit: 'These changes haven’t been submitted yet.',
    rejected:
      'You keep any card it earned. To correct it, copy it as a new draft.',
    missing: {
      title: 'Not in your logbook',
      message: 'It may have been deleted. You keep any card it earned.',
    },
  },
  visibility: {
    title: 'Who can see this',
    unsent: 'Only you, until it has been sent.',
    public:
      'Everyone can see the species, date and photos, with the location rounded to about 1 km. Only project staff see your notes.',
    count_only:
      'To protect the animals, the community map shows it only as a count in a square of about 10 km.',
    rejected: 'Only you and project staff. Rejected records are never public.',
    removed: 'Only you and project staff, who removed it from public view.',
    suspended: 'Only you and project staff, while your account is suspended.',
  },
  history: {
    title: 'History',
    submitted: 'You submitted it',
    verified: 'Verified by project staff',
    rejected: 'Rejected: {{reason}}',
    speciesChanged: 'Species changed from {{previous}} to {{species}}',
    undone: 'Decision withdrawn',
  },
  survey: {
    title: 'Beach search',
    foundNothing: 'Nothing found',
    duration: 'Time spent',
    minutes: '{{minutes, number}} min',
    searchers: 'Searchers',
    finds: 'Finds from this search',
    related: 'From the same search',
  },
  actions: {
    editRecord: 'Edit record',
    editSurvey: 'Edit search',
    editDraft: 'Finish draft',
    returnToDraft: 'Return to draft',
    alreadySent: 'It’s already on its way. You can edit it once it arrives.',
    removePhoto: 'Remove photo {{number}}',
    sendMine: 'Send mine',
    keepTheirs: 'Keep theirs',
    discardChanges: 'Discard my changes',
    copyAsDraft: 'Copy as new draft',
  },
  dialogs: {
    deleteRecord: {
      title: 'Delete this record?',
      message:
        'It will be removed from your logbook and the community map, along with its photos. You keep your cards.',
      confirm: 'Delete record',
    },
    deleteSurvey: {
      title: 'Delete this search?',
      message:
        'Any finds you recorded on it stay in your logbook. Once a search has been sent, you can’t add another in its place.',
      confirm: 'Delete search',
    },
    editVerified: {
      title: 'Edit a verified record?',
      message:
        'If you submit changes, it goes back to “Submitted” until project staff check it again.',
      confirm: 'Edit anyway',
    },
    discardChanges: {
      title: 'Discard your changes?',
      message: 'The edit you made on this phone will be lost.',
      confirm: 'Discard',
    },
    removePhoto: {
      title: 'Remove this photo?',
      message:
        'The find will be sent without it, and Strandline’s copy of the photo will be deleted.',
      confirm: 'Remove',
    },
    copyWithoutPhotos: {
      title: 'Copy without the photos?',
      message:
        'Photos that were already sent can’t be copied. You can add photos to the new draft.',
      confirm: 'Copy',
    },
  },
};
