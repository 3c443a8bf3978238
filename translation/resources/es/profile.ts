export const profile = {
  edit: 'Editar perfil',
  saved: 'Perfil guardado',
  signedOut:
    'Inicia sesión para enviar hallazgos, llevar un cuaderno y coleccionar cartas de tiburones.',
  suspended: {
    title: 'Tu cuenta está suspendida.',
    message:
      'Puedes seguir registrando hallazgos, pero no se muestran al público. Escribe al equipo del proyecto si crees que es un error.',
  },
  totals: {
    finds: 'Hallazgos',
    verified: 'Verificados',
    cards: 'Cartas',
  },
  findsByMonth: 'Hallazgos por mes',
  namedCount_one: '{{name}}: {{count, number}} hallazgo',
  namedCount_other: '{{name}}: {{count, number}} hallazgos',
  settings: 'Ajustes',
  notSet: 'Sin definir',
  units: {
    title: 'Unidades',
    metric: 'Métricas',
    imperial: 'Imperiales',
  },
  language: {
    title: 'Idioma',
    device: 'El de mi móvil',
  },
  about: 'Acerca de',
  userId: 'ID de usuario',
  userIdHint:
    'El equipo del proyecto puede pedírtelo. Mantén pulsado para copiarlo.',
  discard: {
    title: '¿Descartar tus cambios?',
    message: 'Tu perfil se quedará como estaba.',
    confirm: 'Descartar',
  },
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Tu cuaderno y tus cartas volverán cuando inicies sesión de nuevo.',
    unsent_one:
      '{{count, number}} hallazgo aún no se ha enviado. Se queda en este móvil y solo podrá enviarse cuando vuelvas a iniciar sesión con esta cuenta.',
    unsent_other:
      '{{count, number}} hallazgos aún no se han enviado. Se quedan en este móvil y solo podrán enviarse cuando vuelvas a iniciar sesión con esta cuenta.',
    unsentDeletions_one:
      '{{count, number}} eliminación aún no se ha enviado. Otras personas podrían seguir viendo ese hallazgo hasta que vuelvas a iniciar sesión aquí.',
    unsentDeletions_other:
      '{{count, number}} eliminaciones aún no se han enviado. Otras personas podrían seguir viendo esos hallazgos hasta que vuelvas a iniciar sesión aquí.',
    confirm: 'Sí, cerrar sesión',
    confirmUnsent: 'Cerrar igualmente',
    done: 'Has cerrado sesión',
  },
  deletion: {
    title: 'Eliminar cuenta',
    introduction: 'Esto no se puede deshacer. Siempre eliminamos:',
    profile: 'Tu perfil, tu correo de contacto y tus cartas',
    photos: 'Todas tus fotos y notas',
    device:
      'Todo lo guardado en este móvil, incluidos borradores y hallazgos sin enviar',
    question: '¿Qué hacemos con tus registros?',
    keep: {
      label: 'Conservarlos para la ciencia',
      description:
        'Qué encontraste, cuándo y dónde sigue en los datos, sin vínculo contigo.',
      warning:
        'Se eliminarán tu cuenta y tus fotos. Tus registros se conservarán de forma anónima.',
    },
    delete: {
      label: 'Eliminar mis registros',
      description:
        'Desaparecen del mapa de la comunidad y de los futuros datos de investigación. Las copias ya publicadas no se pueden retirar.',
      warning: 'Se eliminarán tu cuenta, tus fotos y todos tus registros.',
    },
    submit: 'Eliminar mi cuenta',
    confirmTitle: '¿Eliminar tu cuenta?',
    confirm: 'Eliminar para siempre',
    failed:
      'No hemos podido confirmar que tu cuenta se haya eliminado. Comprueba la cobertura y vuelve a intentarlo.',
    done: 'Tu cuenta se ha eliminado',
  },
};
