export const onboarding = {
  tagline: 'Every egg case and every fin helps map where sharks and rays live.',
  recordPrompt: 'Sign in to record your find and start your card collection.',
  signIn: 'Sign in',
  continueSignedOut: 'Continue without signing in',
  accountNote: 'You only need an account to submit finds.',
  saveDraft: 'Save a draft, sign in later',
  unreachable: 'We can’t reach Strandline. Check your signal and try again.',
  signInFailed: 'Signing in didn’t work. Please try again.',
  sessionExpired: {
    title: 'You’ve been signed out.',
    message: 'Your drafts and unsent finds will be back when you sign in.',
  },
  setup: {
    title: 'Set up your profile',
    introduction: 'Welcome aboard! You can change all of this later.',
    agreement:
      'Your finds are shared for science under CC BY 4.0, with locations rounded to about 1 km. By continuing you accept the terms.',
    submit: 'Accept and continue',
    signOut: 'Sign out',
  },
  fields: {
    alias: 'Alias',
    aliasHint: 'Any name you like. It needn’t be your real one.',
    aliasError: 'Enter an alias of {{min}} to {{max}} characters.',
    contactEmail: 'Contact e-mail',
    optional: 'Optional',
    contactEmailHint: 'Only project staff see it, to follow up on a find.',
    contactEmailError:
      'Enter an address like name@example.org, or leave this empty.',
    homeRegion: 'Home region',
    homeRegionPlaceholder: 'Choose a region',
    showAlias: 'Show my alias publicly',
    showAliasHint: 'When this is off, your reports say “Anonymous”.',
    saveFailed: 'Your profile wasn’t saved. Check your signal and try again.',
  },
};
