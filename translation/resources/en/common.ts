export const common = {
  appName: 'Strandline',
  all: 'All',
  anonymous: 'Anonymous',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading',
  no: 'No',
  ok: 'OK',
  profile: 'Profile',
  retry: 'Try again',
  save: 'Save',
  today: 'Today',
  yes: 'Yes',
  yesterday: 'Yesterday',
  regions: {
    nw_europe: 'Northwest Europe',
    sw_europe: 'Southwest Europe',
    australia: 'Australia',
    elsewhere: 'Elsewhere',
  },
  tabs: {
    home: 'Home',
    identify: 'Identify',
    community: 'Community',
    logbook: 'Logbook',
    cards: 'Cards',
  },
  offline: {
    title: 'You’re offline',
    message:
      'This needs a connection. You can still identify and record finds.',
  },
  loadFailed: {
    title: 'That didn’t load',
    message: 'We couldn’t reach Strandline. Check your signal and try again.',
  },
  saveFailed: {
    title: 'That wasn’t saved',
    message:
      'Your phone couldn’t store the change. Free up some space and try again.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your drafts and unsent finds are still on this phone.',
  },
  photos: {
    position: '{{number}} of {{total}}',
    open: 'Open photo {{number}} of {{total}}',
    unavailable: 'Photo not available right now',
  },
};
