export const onboarding = {
  tagline:
    'Cada cápsula y cada aleta ayudan a saber dónde viven los tiburones y las rayas.',
  recordPrompt:
    'Inicia sesión para registrar tu hallazgo y empezar tu colección de cartas.',
  signIn: 'Iniciar sesión',
  continueSignedOut: 'Seguir sin iniciar sesión',
  accountNote: 'Solo necesitas una cuenta para enviar hallazgos.',
  saveDraft: 'Guardar borrador y entrar luego',
  unreachable:
    'No podemos conectar con Strandline. Comprueba la cobertura y vuelve a intentarlo.',
  signInFailed: 'No se ha podido iniciar sesión. Vuelve a intentarlo.',
  sessionExpired: {
    title: 'Se ha cerrado tu sesión.',
    message:
      'Tus borradores y hallazgos sin enviar volverán cuando inicies sesión.',
  },
  setup: {
    title: 'Configura tu perfil',
    introduction: '¡Ya estás a bordo! Podrás cambiar todo esto más adelante.',
    agreement:
      'Tus hallazgos se comparten para la ciencia con licencia CC BY 4.0 y ubicaciones redondeadas a 1 km aproximadamente. Al continuar, aceptas las condiciones.',
    submit: 'Aceptar y continuar',
    signOut: 'Cerrar sesión',
  },
  fields: {
    alias: 'Alias',
    aliasHint: 'El nombre que quieras. No tiene que ser el real.',
    aliasError: 'Escribe un alias de {{min}} a {{max}} caracteres.',
    contactEmail: 'Correo de contacto',
    optional: 'Opcional',
    contactEmailHint:
      'Solo lo ve el equipo del proyecto, para consultarte sobre un hallazgo.',
    contactEmailError:
      'Escribe una dirección como nombre@example.org o déjalo vacío.',
    homeRegion: 'Tu región',
    homeRegionPlaceholder: 'Elige una región',
    showAlias: 'Mostrar mi alias en público',
    showAliasHint: 'Si lo desactivas, en tus registros pondrá «Anónimo».',
    saveFailed:
      'Tu perfil no se ha guardado. Comprueba la cobertura y vuelve a intentarlo.',
  },
};
