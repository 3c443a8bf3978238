export const onboarding = {
  tagline:
    'Cada cápsula e cada barbatana ajudam a saber onde vivem os tubarões e as raias.',
  recordPrompt:
    'Inicia sessão para registar o teu achado e começar a tua coleção de cartas.',
  signIn: 'Iniciar sessão',
  continueSignedOut: 'Continuar sem sessão',
  accountNote: 'Só precisas de conta para enviar achados.',
  saveDraft: 'Guardar rascunho e entrar depois',
  unreachable:
    'Não conseguimos ligar ao Strandline. Verifica a rede e tenta de novo.',
  signInFailed: 'Não foi possível iniciar sessão. Tenta de novo.',
  sessionExpired: {
    title: 'A tua sessão terminou.',
    message:
      'Os teus rascunhos e achados por enviar voltam quando iniciares sessão.',
  },
  setup: {
    title: 'Configura o teu perfil',
    introduction: 'Já estás a bordo! Podes mudar tudo isto mais tarde.',
    agreement:
      'Os teus achados são partilhados para a ciência com a licença CC BY 4.0 e localizações arredondadas a cerca de 1 km. Ao continuar, aceitas os termos.',
    submit: 'Aceitar e continuar',
    signOut: 'Terminar sessão',
  },
  fields: {
    alias: 'Alcunha',
    aliasHint: 'O nome que quiseres. Não tem de ser o verdadeiro.',
    aliasError: 'Escreve uma alcunha com {{min}} a {{max}} caracteres.',
    contactEmail: 'E-mail de contacto',
    optional: 'Opcional',
    contactEmailHint:
      'Só a equipa do projeto o vê, para te contactar sobre um achado.',
    contactEmailError:
      'Escreve um endereço como nome@example.org ou deixa em branco.',
    homeRegion: 'A tua região',
    homeRegionPlaceholder: 'Escolhe uma região',
    showAlias: 'Mostrar a minha alcunha',
    showAliasHint: 'Se desligares, os teus registos dizem «Anónimo».',
    saveFailed:
      'O teu perfil não foi guardado. Verifica a rede e tenta de novo.',
  },
};
