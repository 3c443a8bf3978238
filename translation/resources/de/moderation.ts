export const moderation = {
  title: 'Stimmt etwas nicht?',
  failed:
    'Das hat nicht geklappt. Prüfe deinen Empfang und versuch es noch einmal.',
  unavailable: 'Diese Meldung wurde geändert oder ist nicht mehr öffentlich.',
  signIn: {
    title: 'Melde dich zuerst an',
    message:
      'Zum Beanstanden, Ausblenden oder Blockieren brauchst du ein Konto.',
    action: 'Anmelden',
  },
  report: {
    action: 'Beanstanden',
    title: 'Was ist das Problem?',
    hint: 'Das Projektteam sieht es sich an. Die Person erfährt nicht, von wem der Hinweis kam.',
    send: 'Ans Team senden',
    done: 'Danke. Das Projektteam sieht es sich an.',
    reasons: {
      offensive: 'Beleidigend oder schädlich',
      personal_information: 'Zeigt persönliche Daten',
      spam: 'Spam oder erfunden',
      other: 'Etwas anderes',
    },
  },
  hide: {
    action: 'Meldung ausblenden',
    done: 'Meldung ausgeblendet. Im Profil kannst du das rückgängig machen.',
  },
  block: {
    action: 'Alias blockieren',
    title: '{{alias}} blockieren?',
    message:
      'Du siehst keine Meldungen mehr, die unter diesem Alias geteilt werden. Die Person erfährt davon nichts. Im Profil kannst du das rückgängig machen.',
    confirm: 'Blockieren',
    done: 'Du hast {{alias}} blockiert.',
  },
  blocked: {
    title: 'Blockiert und ausgeblendet',
    aliases: 'Blockierte Aliasse',
    unblock: 'Freigeben',
    unblockAlias: '{{alias}} freigeben',
    hiddenReports: 'Ausgeblendete Meldungen',
    showAgain: 'Einblenden',
    emptyTitle: 'Nichts blockiert oder ausgeblendet',
    emptyMessage:
      'Öffne unter „Community“ eine Meldung, um sie auszublenden oder ihren Alias zu blockieren.',
  },
};
