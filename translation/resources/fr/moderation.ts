export const moderation = {
  title: 'Un problème ?',
  failed: 'Cela n’a pas abouti. Vérifiez votre réseau et réessayez.',
  unavailable: 'Cette observation a été modifiée ou n’est plus publique.',
  signIn: {
    title: 'Connectez-vous d’abord',
    message: 'Il faut un compte pour signaler, masquer ou bloquer.',
    action: 'Se connecter',
  },
  report: {
    action: 'Signaler un problème',
    title: 'Quel est le problème ?',
    hint: 'L’équipe du projet va vérifier. La personne ne saura pas qui nous a prévenus.',
    send: 'Envoyer à l’équipe',
    done: 'Merci. L’équipe va vérifier.',
    reasons: {
      offensive: 'Offensant ou nuisible',
      personal_information: 'Montre des données personnelles',
      spam: 'Spam ou invention',
      other: 'Autre chose',
    },
  },
  hide: {
    action: 'Masquer l’observation',
    done: 'Observation masquée. Vous pouvez annuler dans Profil.',
  },
  block: {
    action: 'Bloquer ce pseudo',
    title: 'Bloquer {{alias}} ?',
    message:
      'Vous ne verrez plus les observations partagées sous ce pseudo, et la personne n’en saura rien. Vous pouvez annuler dans Profil.',
    confirm: 'Bloquer',
    done: 'Vous avez bloqué {{alias}}.',
  },
  blocked: {
    title: 'Blocages et masquages',
    aliases: 'Pseudos bloqués',
    unblock: 'Débloquer',
    unblockAlias: 'Débloquer {{alias}}',
    hiddenReports: 'Observations masquées',
    showAgain: 'Réafficher',
    emptyTitle: 'Rien de bloqué ni de masqué',
    emptyMessage:
      'Ouvrez une observation dans Communauté pour la masquer ou bloquer son pseudo.',
  },
};
