export const community = {
  list: 'Lista',
  mapLabel: 'Mapa de registros de la comunidad',
  radius: 'Radio de búsqueda',
  allProjects: 'Todos los proyectos',
  allSpecies: 'Todas las especies',
  reportCount_one: '{{count, number}} registro',
  reportCount_other: '{{count, number}} registros',
  searchArea: 'Buscar aquí',
  useLocation: 'Usar mi ubicación',
  roundedLocations: 'Las ubicaciones se redondean a {{distance}} aprox.',
  outdated:
    'Ahora no se puede actualizar. Puede que estos registros no estén al día.',
  nearby: {
    title: 'Lo último cerca de ti',
    fallbackTitle: 'Registros recientes',
    seeMap: 'Ver mapa',
    empty:
      'Aún no hay registros a menos de {{distance}}. El tuyo podría ser el primero.',
    unavailable: 'Los registros aparecerán aquí cuando tengas conexión.',
  },
  fallback: {
    lastMapCenter: 'Sin tu ubicación, te mostramos la última zona que viste.',
    defaultCoast:
      'Sin tu ubicación, te mostramos una costa de esta región: {{region}}.',
  },
  locationDenied: {
    title: 'La ubicación está desactivada',
    message:
      'Permite en los ajustes que Strandline use tu ubicación, o mueve el mapa y busca allí.',
    openSettings: 'Abrir ajustes',
  },
  markers: {
    user: 'Tu ubicación',
    cluster_one: 'Acercar a {{count, number}} registro',
    cluster_other: 'Acercar a {{count, number}} registros',
    pin_one: '{{project}}: {{count, number}} registro',
    pin_other: '{{project}}: {{count, number}} registros',
    gridCell_one: '{{project}}: {{count, number}} registro en esta cuadrícula',
    gridCell_other:
      '{{project}}: {{count, number}} registros en esta cuadrícula',
  },
  pinCard: {
    dateAndDistance: '{{date}} · a {{distance}} aprox.',
    position: '{{number, number}} de {{total, number}}',
    previous: 'Registro anterior',
    next: 'Registro siguiente',
  },
  counts: {
    cellTitle: 'En esta cuadrícula',
    areaTitle: 'Recuento en esta zona',
    explanation:
      'Para proteger a los animales, la pesca, los animales enredados y las especies sensibles solo aparecen como un recuento por cuadrícula de aproximadamente {{distance}} de lado.',
  },
  empty: {
    title: 'No hay registros a menos de {{distance}}',
    message:
      'Nadie ha compartido aún un hallazgo aquí. El tuyo podría ser el primero.',
    filteredMessage: 'Aquí nada coincide con tus filtros.',
    widenRadius: 'Ampliar a {{distance}}',
    clearFilters: 'Quitar filtros',
  },
  report: {
    date: 'Fecha',
    distance: 'Distancia',
    approximateDistance: 'Aprox. {{distance}}',
    author: 'Registrado por',
    unverified: 'Aún sin revisar',
    aboutSpecies: 'Sobre esta especie',
    openInLogbook: 'Abrir en tu cuaderno',
  },
};
