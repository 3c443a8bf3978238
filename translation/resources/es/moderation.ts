export const moderation = {
  title: '¿Algo va mal?',
  failed:
    'No se ha podido completar. Comprueba la cobertura y vuelve a intentarlo.',
  unavailable: 'Este registro ha cambiado o ya no es público.',
  signIn: {
    title: 'Inicia sesión primero',
    message: 'Necesitas una cuenta para denunciar, ocultar o bloquear.',
    action: 'Iniciar sesión',
  },
  report: {
    action: 'Denunciar',
    title: '¿Cuál es el problema?',
    hint: 'El equipo del proyecto lo revisará. Quien lo registró no sabrá quién nos ha avisado.',
    send: 'Enviar al equipo',
    done: 'Gracias. El equipo lo revisará.',
    reasons: {
      offensive: 'Ofensivo o dañino',
      personal_information: 'Muestra datos personales',
      spam: 'Spam o inventado',
      other: 'Otra cosa',
    },
  },
  hide: {
    action: 'Ocultar este registro',
    done: 'Registro oculto. Puedes deshacerlo en Perfil.',
  },
  block: {
    action: 'Bloquear este alias',
    title: '¿Bloquear a {{alias}}?',
    message:
      'Dejarás de ver los registros compartidos con este alias, y no se le avisará. Puedes deshacerlo en Perfil.',
    confirm: 'Bloquear',
    done: 'Has bloqueado a {{alias}}.',
  },
  blocked: {
    title: 'Bloqueados y ocultos',
    aliases: 'Alias bloqueados',
    unblock: 'Desbloquear',
    unblockAlias: 'Desbloquear a {{alias}}',
    hiddenReports: 'Registros ocultos',
    showAgain: 'Mostrar',
    emptyTitle: 'Nada bloqueado ni oculto',
    emptyMessage:
      'Abre un registro en Comunidad para ocultarlo o bloquear su alias.',
  },
};
