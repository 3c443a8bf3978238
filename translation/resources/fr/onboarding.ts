export const onboarding = {
  tagline:
    'Chaque capsule et chaque aileron aide à savoir où vivent les requins et les raies.',
  recordPrompt:
    'Connectez-vous pour noter votre observation et commencer votre collection de cartes.',
  signIn: 'Se connecter',
  continueSignedOut: 'Continuer sans compte',
  accountNote: 'Un compte n’est nécessaire que pour envoyer des observations.',
  saveDraft: 'Garder un brouillon pour plus tard',
  unreachable:
    'Strandline est injoignable. Vérifiez votre réseau et réessayez.',
  signInFailed: 'La connexion a échoué. Veuillez réessayer.',
  sessionExpired: {
    title: 'Votre session a pris fin.',
    message:
      'Vous retrouverez vos brouillons et observations non envoyées en vous connectant.',
  },
  setup: {
    title: 'Créez votre profil',
    introduction: 'Bienvenue à bord ! Vous pourrez tout modifier plus tard.',
    agreement:
      'Vos observations sont partagées pour la science sous licence CC BY 4.0, avec des positions arrondies à environ 1 km. En continuant, vous acceptez les conditions.',
    submit: 'Accepter et continuer',
    signOut: 'Se déconnecter',
  },
  fields: {
    alias: 'Pseudo',
    aliasHint: 'Le nom de votre choix, pas forcément le vrai.',
    aliasError: 'Saisissez un pseudo de {{min}} à {{max}} caractères.',
    contactEmail: 'E-mail de contact',
    optional: 'Facultatif',
    contactEmailHint:
      'Seule l’équipe du projet le voit, pour vous écrire au sujet d’une observation.',
    contactEmailError:
      'Saisissez une adresse comme nom@example.org, ou laissez ce champ vide.',
    homeRegion: 'Votre région',
    homeRegionPlaceholder: 'Choisir une région',
    showAlias: 'Afficher mon pseudo',
    showAliasHint: 'Sinon, vos observations portent la mention « Anonyme ».',
    saveFailed:
      'Votre profil n’a pas été enregistré. Vérifiez votre réseau et réessayez.',
  },
};
