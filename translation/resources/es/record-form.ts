export const recordForm = {
  titles: {
    eggcase: 'Registrar cápsula',
    sighting: 'Registrar avistamiento',
    basking: 'Registrar peregrinos',
    angling: 'Registrar captura',
    entanglement: 'Registrar animal enredado',
    edit: 'Editar registro',
  },
  saveDraft: 'Guardar borrador',
  submit: 'Enviar',
  draftSaved: 'Borrador guardado en tu cuaderno.',
  saved: 'Guardado en tu cuaderno.',
  required: 'Obligatorio',
  unanswered: 'Sin responder',
  decrease: 'Uno menos: {{label}}',
  increase: 'Uno más: {{label}}',
  slider: 'Deslizador: {{label}}',
  openSettings: 'Abrir ajustes',
  notesPlaceholder: '¿Has notado algo más?',
  usage: '{{used, number}} de {{max, number}}',
  notices: {
    verified:
      'Este registro está verificado. Si lo cambias, se revisará de nuevo.',
    refused: 'No se ha aceptado. Revisa tus respuestas y vuelve a enviarlo.',
    signedOut:
      'No has iniciado sesión. Esto se queda en tu móvil hasta que lo hagas.',
  },
  leave: {
    title: '¿Conservar lo que has anotado?',
    message: 'El borrador se queda en tu cuaderno hasta que quieras enviarlo.',
    discard: 'Descartar cambios',
    stay: 'Seguir editando',
  },
  species: {
    identify: 'Identificar',
    unlistedName: 'Nombre, si lo sabes',
    unlistedHint:
      'Para una especie que no está en la lista. Solo lo ve el equipo del proyecto.',
  },
  time: {
    pickerTitle: 'Fecha y hora',
    zone: 'Zona horaria',
    zoneHint:
      'Elige la zona horaria en la que estabas. La fecha y la hora que has puesto no cambian. Este móvil está en {{offset}}.',
  },
  location: {
    accuracy: '{{coordinates}} · precisión de {{distance}}',
    adjust: 'Toca para ajustar',
    move: 'Mover el marcador',
    place: 'Poner el marcador',
    useGps: 'Usar mi posición',
    searching: 'Buscando tu posición. Sin cobertura puede tardar un minuto.',
    unavailable:
      'Aún no hay posición GPS. Comprueba que la ubicación esté activada o pon tú el marcador.',
    permission_denied:
      'Strandline no tiene permiso para usar tu ubicación. Pon tú el marcador o dale permiso en los ajustes del móvil.',
    confirmation: {
      title: '¿Son correctos el lugar y la hora?',
      message:
        'El marcador indica dónde estaba tu móvil al rellenar esto. Si el hallazgo fue en otro sitio o antes, corrígelo primero.\n\nDónde: {{coordinates}}\nCuándo: {{time}}',
      confirm: 'Sí, enviar',
      changeTime: 'Cambiar la fecha',
    },
  },
  photos: {
    camera: 'Cámara',
    library: 'Galería',
    remove: 'Quitar foto {{number}}',
    removal: {
      title: '¿Quitar esta foto?',
      message: 'Las fotos hechas en Strandline no se guardan en tu galería.',
      confirm: 'Quitar',
    },
    permission_denied:
      'Strandline no tiene permiso para usar la cámara o tus fotos. Puedes dárselo en los ajustes del móvil.',
    unavailable:
      'No se ha podido abrir la cámara o la galería. Vuelve a intentarlo.',
    failed_one:
      'No se ha podido añadir {{count, number}} foto. Puede que esté dañada o que tu móvil esté lleno.',
    failed_other:
      'No se han podido añadir {{count, number}} fotos. Puede que estén dañadas o que tu móvil esté lleno.',
  },
  errors: {
    count: 'Escribe una cantidad entre {{min, number}} y {{max, number}}.',
    integer:
      'Escribe un número entero entre {{min, number}} y {{max, number}}.',
    decimal: 'Escribe un número entre {{min, number}} y {{max, number}}.',
    choice: 'Elige una respuesta de la lista.',
    text: 'Quita los caracteres extraños de este texto.',
    date: 'Vuelve a elegir la fecha y la hora.',
    location: 'Pon el marcador para indicar dónde fue.',
    photo: 'No se ha podido usar una foto. Quítala y vuelve a añadirla.',
    ambiguous_number:
      'Podrían ser dos números distintos. Escríbelo como 1200 o como 1,2.',
    exceeds_count: 'El grupo no puede superar el total indicado en «Cantidad».',
    in_future:
      'Eso está en el futuro. Revisa la fecha, la hora y la zona horaria.',
    too_old: 'Elige una fecha de los últimos {{max, number}} años.',
    too_long: 'Acórtalo a {{max, number}} caracteres o menos.',
    too_many: 'Deja {{max, number}} fotos como máximo.',
  },
  survey: {
    title: 'Sobre esta búsqueda',
    introduction:
      'Saber cuánto tiempo buscaste permite a la ciencia comparar unas playas con otras.',
    foundNothingTitle: 'No había cápsulas',
    foundNothingIntroduction:
      'Una playa vacía le dice a la ciencia adónde no llegan las cápsulas. Cuéntanos cómo fue tu búsqueda.',
    duration: 'Tiempo de búsqueda',
    minuteUnit: 'min',
    searcherCount: 'Participantes',
  },
  unfinished: {
    record: 'Dejaste un registro sin terminar.',
    survey: 'Dejaste una búsqueda en playa sin terminar.',
    message: 'Lo que anotaste sigue aquí.',
    resume: 'Continuar',
    discard: 'Descartar',
    discardPrompt: {
      title: '¿Descartar lo que has anotado?',
      message: 'Se perderá todo lo que no hayas guardado.',
      confirm: 'Descartar cambios',
    },
  },
  result: {
    sending: {
      title: 'Enviando…',
      message:
        'Ya está a salvo en tu móvil, así que no hace falta que esperes aquí.',
    },
    submitted: {
      title: 'Registro enviado',
      eggCases_one: '{{count, number}} cápsula registrada. ¡Gracias!',
      eggCases_other: '{{count, number}} cápsulas registradas. ¡Gracias!',
      animals_one: '{{count, number}} animal registrado. ¡Gracias!',
      animals_other: '{{count, number}} animales registrados. ¡Gracias!',
      surveyTitle: 'Búsqueda enviada',
      surveyMessage: 'No encontrar nada también cuenta. ¡Gracias!',
    },
    queued: {
      title: 'Guardado y en cola',
      message:
        'Está a salvo en tu móvil y se enviará cuando tengas cobertura y Strandline esté abierto.',
    },
    refused: {
      title: 'Hay que cambiar algo',
      message:
        'No se ha aceptado tal como está. No se pierde nada: es un borrador en tu cuaderno.',
    },
    signedOut: {
      title: 'Guardado en tu móvil',
      message:
        'Aún no se ha enviado. Inicia sesión cuando tengas cobertura para enviarlo.',
    },
    logbook: 'Ir al cuaderno',
    correct: 'Revisar y corregir',
    addSpecies: 'Añadir otra especie de esta búsqueda',
    addSurvey: 'Añadir el tiempo de búsqueda',
  },
};
