export const moderation = {
  title: 'Something wrong?',
  failed: 'That didn’t go through. Check your signal and try again.',
  unavailable: 'This report has changed or is no longer public.',
  signIn: {
    title: 'Sign in first',
    message: 'You need an account to report, hide or block.',
    action: 'Sign in',
  },
  report: {
    action: 'Report a problem',
    title: 'What’s the problem?',
    hint: 'Project staff will take a look. The recorder won’t know who told us.',
    send: 'Send to staff',
    done: 'Thank you. Staff will take a look.',
    reasons: {
      offensive: 'Offensive or harmful',
      personal_information: 'Shows personal information',
      spam: 'Spam or made up',
      other: 'Something else',
    },
  },
  hide: {
    action: 'Hide this report',
    done: 'Report hidden. You can undo this in Profile.',
  },
  block: {
    action: 'Block this alias',
    title: 'Block {{alias}}?',
    message:
      'You’ll no longer see reports shared under this alias, and they won’t be told. You can undo this in Profile.',
    confirm: 'Block',
    done: 'You blocked {{alias}}.',
  },
  blocked: {
    title: 'Blocked and hidden',
    aliases: 'Blocked aliases',
    unblock: 'Unblock',
    unblockAlias: 'Unblock {{alias}}',
    hiddenReports: 'Hidden reports',
    showAgain: 'Show again',
    emptyTitle: 'Nothing blocked or hidden',
    emptyMessage:
      'Open a report in Community to hide it or to block its alias.',
  },
};
