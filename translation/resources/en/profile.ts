export const profile = {
  edit: 'Edit profile',
  saved: 'Profile saved',
  signedOut: 'Sign in to submit finds, keep a logbook and collect shark cards.',
  suspended: {
    title: 'Your account is suspended.',
    message:
      'You can still record finds, but they aren’t shown to the public. Contact project staff if you think this is a mistake.',
  },
  totals: {finds: 'Finds', verified: 'Verified', cards: 'Cards'},
  findsByMonth: 'Finds by month',
  namedCount_one: '{{name}}: {{count, number}} find',
  namedCount_other: '{{name}}: {{count, number}} finds',
  settings: 'Settings',
  notSet: 'Not set',
  units: {title: 'Units', metric: 'Metric', imperial: 'Imperial'},
  language: {title: 'Language', device: 'Same as my phone'},
  about: 'About',
  userId: 'User ID',
  userIdHint: 'Project staff may ask for it. Press and hold to copy.',
  discard: {
    title: 'Discard your changes?',
    message: 'Your profile will stay as it was.',
    confirm: 'Discard',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Your logbook and cards will be back when you sign in again.',
    unsent_one:
      '{{count, number}} find hasn’t been sent yet. It stays on this phone, and can only be sent when you sign in to this account again.',
    unsent_other:
      '{{count, number}} finds haven’t been sent yet. They stay on this phone, and can only be sent when you sign in to this account again.',
    unsentDeletions_one:
      '{{count, number}} deletion hasn’t been sent yet. Others may still see that find until you sign in here again.',
    unsentDeletions_other:
      '{{count, number}} deletions haven’t been sent yet. Others may still see those finds until you sign in here again.',
    confirm: 'Sign out now',
    confirmUnsent: 'Sign out anyway',
    done: 'You’re signed out',
  },
  deletion: {
    title: 'Delete account',
    introduction: 'This can’t be undone. We always delete:',
    profile: 'Your profile, contact e-mail and cards',
    photos: 'All of your photos and notes',
    device: 'Everything on this phone, including drafts and unsent finds',
    question: 'What should happen to your records?',
    keep: {
      label: 'Keep them for science',
      description:
        'What you found, when and where stays in the data, with no link to you.',
      warning:
        'Your account and photos will be deleted. Your records will stay, anonymously.',
    },
    delete: {
      label: 'Delete my records',
      description:
        'They leave the community map and future research data. Copies already published can’t be recalled.',
      warning:
        'Your account, your photos and all your records will be deleted.',
    },
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirm: 'Delete for good',
    failed:
      'We couldn’t confirm that your account was deleted. Check your signal and try again.',
    done: 'Your account has been deleted',
  },
};
