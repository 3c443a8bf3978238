export const moderation = {
  title: 'Klopt er iets niet?',
  failed: 'Dat is niet gelukt. Controleer je bereik en probeer het opnieuw.',
  unavailable: 'Deze melding is gewijzigd of niet meer openbaar.',
  signIn: {
    title: 'Log eerst in',
    message:
      'Je hebt een account nodig om te rapporteren, verbergen of blokkeren.',
    action: 'Inloggen',
  },
  report: {
    action: 'Rapporteren',
    title: 'Wat is het probleem?',
    hint: 'Het projectteam kijkt ernaar. De melder hoort niet van wie het komt.',
    send: 'Naar team sturen',
    done: 'Bedankt. Het projectteam kijkt ernaar.',
    reasons: {
      offensive: 'Kwetsend of schadelijk',
      personal_information: 'Toont persoonlijke gegevens',
      spam: 'Spam of verzonnen',
      other: 'Iets anders',
    },
  },
  hide: {
    action: 'Melding verbergen',
    done: 'Melding verborgen. Je kunt dit ongedaan maken in Profiel.',
  },
  block: {
    action: 'Alias blokkeren',
    title: '{{alias}} blokkeren?',
    message:
      'Je ziet geen meldingen meer die onder deze alias zijn gedeeld, en de melder hoort dat niet. Je kunt dit ongedaan maken in Profiel.',
    confirm: 'Blokkeren',
    done: 'Je hebt {{alias}} geblokkeerd.',
  },
  blocked: {
    title: 'Geblokkeerd en verborgen',
    aliases: 'Geblokkeerde aliassen',
    unblock: 'Deblokkeren',
    unblockAlias: '{{alias}} deblokkeren',
    hiddenReports: 'Verborgen meldingen',
    showAgain: 'Weer tonen',
    emptyTitle: 'Niets geblokkeerd of verborgen',
    emptyMessage:
      'Open een melding in Community om die te verbergen of de alias te blokkeren.',
  },
};
