export const verification = {
  title: 'Cola de verificación',
  staff: 'Equipo',
  waiting_one: '{{count, number}} registro en espera',
  waiting_other: '{{count, number}} registros en espera',
  failed:
    'No se ha podido completar. Comprueba la cobertura y vuelve a intentarlo.',
  staffOnly: {
    title: 'Solo para el equipo del proyecto',
    message: 'Tu cuenta ya no puede verificar registros.',
  },
  queue: {
    allSpecies: 'Todas las especies',
    upNext: 'A continuación',
    emptyTitle: 'Todo al día',
    emptyMessage: 'Los registros nuevos aparecen aquí según llegan.',
    emptyFilterMessage:
      'No hay nada en espera de este proyecto y esta especie.',
    showAll: 'Ver toda la cola',
  },
  record: {
    byline: '{{recorder}} · {{date}}',
    deletedAccount: 'Cuenta eliminada',
    unlistedSpecies: 'Nombre escrito al registrar',
    contact: 'Correo de contacto',
    openMap: 'Ver la posición exacta',
    exactPosition: 'Posición exacta',
    missingTitle: 'Ya no está aquí',
  },
  warnings: {
    outsideRegions: 'No consta esta especie en esta región.',
    lengthAboveMaximum:
      'Supera el máximo conocido de la especie, que es de {{length}}.',
    poorAccuracy: 'La precisión del GPS es de solo {{distance}}.',
    noPhoto: 'No hay foto.',
    count_one: '{{count, number}} aviso',
    count_other: '{{count, number}} avisos',
  },
  actions: {
    verify: 'Verificar',
    reject: 'Rechazar',
    changeSpecies: 'Cambiar especie',
    skip: 'Saltar',
    dismiss: 'Dejar público',
    remove: 'Retirar del público',
    suspend: 'Suspender',
  },
  done: {
    verify: 'Registro verificado: {{name}}',
    reject: 'Registro rechazado: {{name}}',
    changeSpecies: 'Especie cambiada: {{name}}',
    dismiss: 'El registro sigue público: {{name}}',
    remove: 'Registro retirado de la vista pública: {{name}}',
    suspend: 'Cuenta suspendida',
  },
  conflict: {
    changed:
      'Este registro ha cambiado mientras lo mirabas. Revísalo de nuevo antes de decidir.',
    verified:
      'Este registro se ha verificado entretanto. Esa decisión se mantiene.',
    rejected:
      'Este registro se ha rechazado entretanto. Esa decisión se mantiene.',
    deleted: 'Quien envió este registro lo ha eliminado.',
    showChanges: 'Ver la última versión',
    next: 'Siguiente registro',
  },
  reject: {
    title: '¿Por qué lo rechazas?',
    hint: 'Quien lo envió leerá estos motivos en su idioma.',
    otherReason: 'O escribe el tuyo',
    confirm: 'Rechazar por este motivo',
    required: 'Elige un motivo o escribe uno.',
    tooLong: 'Usa {{limit, number}} caracteres como máximo.',
  },
  moderation: {
    reported: 'Denunciado',
    reportedBy_one: 'Denunciado por {{count, number}} persona.',
    reportedBy_other: 'Denunciado por {{count, number}} personas.',
    removed: 'No público',
    suspended: 'Cuenta suspendida',
    remove: {
      title: '¿Retirar de la vista pública?',
      message:
        'El registro y sus fotos desaparecen del mapa de la comunidad y de los datos públicos. Sigue en el cuaderno de quien lo envió. Podrás revertirlo.',
      confirm: 'Retirar registro',
    },
    suspend: {
      title: '¿Suspender esta cuenta?',
      message:
        'Podrá seguir registrando hallazgos, pero ninguno de sus registros será público. Podrás revertirlo.',
      confirm: 'Suspender cuenta',
    },
  },
  batch: {
    title: 'Verificar varios',
    hint: 'Marca los registros que tengas claros.',
    selectSeen: 'Marcar los vistos',
    clear: 'Desmarcar',
    open: 'Detalles: {{name}}',
    verify_one: 'Verificar {{count, number}} registro',
    verify_other: 'Verificar {{count, number}} registros',
    verified_one: '{{count, number}} registro verificado',
    verified_other: '{{count, number}} registros verificados',
    skipped_one:
      'Se ha omitido {{count, number}} registro porque cambió entretanto.',
    skipped_other:
      'Se han omitido {{count, number}} registros porque cambiaron entretanto.',
  },
  decisions: {
    title: 'Decisiones recientes',
    shortTitle: 'Decididos',
    hint: 'Si deshaces enseguida, también se cancela el correo a quien lo envió.',
    undo: 'Deshacer',
    undone: 'Decisión anulada',
    undoRefused:
      'El registro ha cambiado desde entonces, así que no se ha deshecho nada.',
    emptyTitle: 'Aún no hay decisiones',
    emptyMessage: 'Tus decisiones aparecen aquí para que puedas deshacerlas.',
  },
  restrictions: {
    title: 'Retirados y suspendidos',
    shortTitle: 'Retirados',
    hint: 'Registros y cuentas que el equipo mantiene fuera de la vista pública.',
    restore: 'Restablecer',
    restored: 'Restablecido',
    emptyTitle: 'Nada retirado',
    emptyMessage:
      'Aquí aparecen los registros retirados y las cuentas suspendidas.',
  },
};
