export const common = {
  appName: 'Strandline',
  all: 'Todo',
  anonymous: 'Anónimo',
  back: 'Atrás',
  cancel: 'Cancelar',
  clearSearch: 'Borrar búsqueda',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  loading: 'Cargando',
  no: 'No',
  ok: 'Aceptar',
  profile: 'Perfil',
  retry: 'Reintentar',
  save: 'Guardar',
  today: 'Hoy',
  yes: 'Sí',
  yesterday: 'Ayer',
  regions: {
    nw_europe: 'Noroeste de Europa',
    sw_europe: 'Suroeste de Europa',
    australia: 'Australia',
    elsewhere: 'Otro lugar',
  },
  tabs: {
    home: 'Inicio',
    identify: 'Identifica',
    community: 'Comunidad',
    logbook: 'Cuaderno',
    cards: 'Cartas',
  },
  offline: {
    title: 'No tienes conexión',
    message:
      'Para esto hace falta conexión. Aun así, puedes identificar y registrar hallazgos.',
  },
  loadFailed: {
    title: 'No se ha podido cargar',
    message:
      'No hemos podido conectar con Strandline. Comprueba la cobertura y vuelve a intentarlo.',
  },
  saveFailed: {
    title: 'No se ha guardado',
    message:
      'Tu móvil no ha podido guardar el cambio. Libera espacio y vuelve a intentarlo.',
  },
  crash: {
    title: 'Algo ha salido mal',
    message: 'Tus borradores y hallazgos sin enviar siguen en este móvil.',
  },
  photos: {
    position: '{{number}} de {{total}}',
    open: 'Abrir foto {{number}} de {{total}}',
    unavailable: 'Foto no disponible ahora',
  },
};
