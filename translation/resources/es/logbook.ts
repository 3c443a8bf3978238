export const logbook = {
  search: 'Buscar',
  retryNow: 'Reintentar',
  reason: 'Motivo: {{reason}}',
  notEntered: 'Sin indicar',
  sort: {
    title: 'Ordenar por',
    newest: 'Más recientes',
    oldest: 'Más antiguos',
    species: 'Especie, de la A a la Z',
    count: 'Mayor cantidad',
  },
  empty: {
    title: 'Aún no hay hallazgos',
    message:
      'Recorre la línea de pleamar o mira al mar. Tu primer hallazgo desbloquea tu primera carta.',
  },
  signedOut: {
    title: 'Aquí van tus hallazgos',
    message: 'Inicia sesión para ver tu cuaderno y enviar lo que encuentres.',
    drafts: 'Inicia sesión para enviar tus borradores.',
  },
  noMatch: {
    title: 'Ningún hallazgo coincide',
    message:
      'Prueba con otra especie, otro proyecto o una palabra de tus notas.',
    clear: 'Ver todos',
  },
  storageFailed: {
    title: 'Tu cuaderno no se ha abierto',
    message: 'Tu móvil no ha podido leerlo. No se ha eliminado nada.',
  },
  refreshFailed:
    'Puede que esta lista no esté al día. Desliza hacia abajo para reintentar.',
  unreadable_one:
    'No se puede leer {{count, number}} entrada de este móvil. Se ha conservado, y quizá vuelva al actualizar la aplicación.',
  unreadable_other:
    'No se pueden leer {{count, number}} entradas de este móvil. Se han conservado, y quizá vuelvan al actualizar la aplicación.',
  sync: {
    offlineTitle: 'No tienes conexión.',
    offlineIdle: 'Puedes seguir registrando hallazgos.',
    offline_one:
      '{{count, number}} hallazgo se enviará cuando vuelva la conexión.',
    offline_other:
      '{{count, number}} hallazgos se enviarán cuando vuelva la conexión.',
    sending_one: 'Enviando {{count, number}} hallazgo.',
    sending_other: 'Enviando {{count, number}} hallazgos.',
    waiting_one: '{{count, number}} hallazgo en espera.',
    waiting_other: '{{count, number}} hallazgos en espera.',
    keepOpen: 'Los envíos se hacen con la aplicación abierta.',
    attention_one: '{{count, number}} hallazgo necesita tu atención.',
    attention_other: '{{count, number}} hallazgos necesitan tu atención.',
    review: 'Revisar',
  },
  problems: {
    version_conflict: {
      title: 'Modificado en otro sitio.',
      message:
        'El equipo u otro móvil lo cambió antes de que llegara tu edición. «Enviar la mía» envía solo lo que cambiaste. «Dejar la otra» descarta tu edición.',
    },
    record_rejected: {
      title: 'Rechazado antes de que llegara tu edición.',
      message: 'Puedes conservar tu versión como borrador nuevo.',
    },
    record_deleted: {
      title: 'Eliminado en otro móvil.',
      message: 'Puedes conservar tu versión como borrador nuevo.',
    },
    refused: {
      title: 'Hay algo que corregir.',
      message: 'Edítalo para ver qué cambiar y vuelve a enviarlo.',
    },
    upload_failed: {
      title: 'Una foto no se ha subido.',
      message:
        'Vuelve a intentarlo o quita la foto para enviar el hallazgo sin ella.',
    },
  },
  map: {
    title: 'Tus hallazgos',
    open: 'Mapa de tus hallazgos',
    marker_one: '{{count, number}} hallazgo',
    marker_other: '{{count, number}} hallazgos',
    empty: 'No hay hallazgos con ubicación.',
  },
  status: {
    draft: 'Aún sin enviar',
    queued: 'Pendiente de envío',
    sending: 'Enviando',
    submitted: 'Pendiente de revisión',
    verified: 'Revisado por el equipo',
    rejected: 'No aceptado',
  },
  detail: {
    accuracy: 'precisión de {{distance}}',
    timeWithOffset: '{{time}} (UTC{{offset}})',
    otherVersion: 'Qué dice la otra versión',
    queued:
      'Está a salvo en este móvil. Se enviará cuando tengas cobertura y la aplicación esté abierta.',
    unsentEdit: 'Estos cambios aún no se han enviado.',
    rejected:
      'Conservas las cartas que ganaste con él. Para corregirlo, cópialo como borrador nuevo.',
    missing: {
      title: 'No está en tu cuaderno',
      message:
        'Puede que se haya eliminado. Conservas las cartas que ganaste con él.',
    },
  },
  visibility: {
    title: 'Quién puede verlo',
    unsent: 'Solo tú, hasta que se envíe.',
    public:
      'Todo el mundo ve la especie, la fecha y las fotos, con la ubicación redondeada a 1 km aproximadamente. Solo el equipo del proyecto ve tus notas.',
    count_only:
      'Para proteger a los animales, el mapa de la comunidad solo lo muestra como un recuento en una cuadrícula de unos 10 km.',
    rejected:
      'Solo tú y el equipo del proyecto. Los registros rechazados nunca son públicos.',
    removed:
      'Solo tú y el equipo del proyecto, que lo ha retirado de la vista pública.',
    suspended:
      'Solo tú y el equipo del proyecto, mientras tu cuenta esté suspendida.',
  },
  history: {
    title: 'Historial',
    submitted: 'Lo enviaste',
    verified: 'Verificado por el equipo',
    rejected: 'Rechazado: {{reason}}',
    speciesChanged: 'Especie cambiada de «{{previous}}» a «{{species}}»',
    undone: 'Decisión anulada',
  },
  survey: {
    title: 'Búsqueda en playa',
    foundNothing: 'Sin hallazgos',
    duration: 'Duración',
    minutes: '{{minutes, number}} min',
    searchers: 'Participantes',
    finds: 'Hallazgos de esta búsqueda',
    related: 'De la misma búsqueda',
  },
  actions: {
    editRecord: 'Editar registro',
    editSurvey: 'Editar búsqueda',
    editDraft: 'Terminar borrador',
    returnToDraft: 'Volver a borrador',
    alreadySent: 'Ya está en camino. Podrás editarlo cuando llegue.',
    removePhoto: 'Quitar foto {{number}}',
    sendMine: 'Enviar la mía',
    keepTheirs: 'Dejar la otra',
    discardChanges: 'Descartar mis cambios',
    copyAsDraft: 'Copiar como borrador',
  },
  dialogs: {
    deleteRecord: {
      title: '¿Eliminar este registro?',
      message:
        'Desaparecerá de tu cuaderno y del mapa de la comunidad, junto con sus fotos. Conservas tus cartas.',
      confirm: 'Eliminar registro',
    },
    deleteSurvey: {
      title: '¿Eliminar esta búsqueda?',
      message:
        'Los hallazgos que registraste en ella siguen en tu cuaderno. Si la búsqueda ya se envió, no podrás añadir otra en su lugar.',
      confirm: 'Eliminar búsqueda',
    },
    editVerified: {
      title: '¿Editar un registro verificado?',
      message:
        'Si envías cambios, volverá a «Enviado» hasta que el equipo lo revise de nuevo.',
      confirm: 'Editar igualmente',
    },
    discardChanges: {
      title: '¿Descartar tus cambios?',
      message: 'Se perderá lo que has editado en este móvil.',
      confirm: 'Descartar',
    },
    removePhoto: {
      title: '¿Quitar esta foto?',
      message:
        'El hallazgo se enviará sin ella y se eliminará la copia de la foto que guarda Strandline.',
      confirm: 'Quitar',
    },
    copyWithoutPhotos: {
      title: '¿Copiar sin las fotos?',
      message:
        'Las fotos ya enviadas no se pueden copiar. Puedes añadir fotos al borrador nuevo.',
      confirm: 'Copiar',
    },
  },
};
