export const community = {
  list: 'Lista',
  mapLabel: 'Mapa de registos da comunidade',
  radius: 'Raio de pesquisa',
  allProjects: 'Todos os projetos',
  allSpecies: 'Todas as espécies',
  reportCount_one: '{{count, number}} registo',
  reportCount_other: '{{count, number}} registos',
  searchArea: 'Pesquisar aqui',
  useLocation: 'Usar localização',
  roundedLocations: 'As localizações são arredondadas a cerca de {{distance}}.',
  outdated:
    'Não é possível atualizar agora. Estes registos podem estar desatualizados.',
  nearby: {
    title: 'Recentes perto de ti',
    fallbackTitle: 'Registos recentes',
    seeMap: 'Ver mapa',
    empty:
      'Ainda não há registos num raio de {{distance}}. O teu pode ser o primeiro.',
    unavailable: 'Os registos aparecem aqui quando tiveres ligação.',
  },
  fallback: {
    lastMapCenter: 'Sem a tua localização, mostramos a última zona que viste.',
    defaultCoast:
      'Sem a tua localização, mostramos uma costa desta região: {{region}}.',
  },
  locationDenied: {
    title: 'A localização está desligada',
    message:
      'Permite nas definições que o Strandline use a tua localização, ou move o mapa e pesquisa aí.',
    openSettings: 'Abrir definições',
  },
  markers: {
    user: 'A tua localização',
    cluster_one: 'Aproximar de {{count, number}} registo',
    cluster_other: 'Aproximar de {{count, number}} registos',
    pin_one: '{{project}}: {{count, number}} registo',
    pin_other: '{{project}}: {{count, number}} registos',
    gridCell_one: '{{project}}: {{count, number}} registo nesta quadrícula',
    gridCell_other: '{{project}}: {{count, number}} registos nesta quadrícula',
  },
  pinCard: {
    dateAndDistance: '{{date}} · a cerca de {{distance}}',
    position: '{{number, number}} de {{total, number}}',
    previous: 'Registo anterior',
    next: 'Registo seguinte',
  },
  counts: {
    cellTitle: 'Nesta quadrícula',
    areaTitle: 'Contagem nesta zona',
    explanation:
      'Para proteger os animais, a pesca, os animais enredados e as espécies sensíveis só aparecem como contagem por quadrícula de cerca de {{distance}} de lado.',
  },
  empty: {
    title: 'Sem registos num raio de {{distance}}',
    message:
      'Ainda ninguém partilhou um achado aqui. O teu pode ser o primeiro.',
    filteredMessage: 'Nada aqui corresponde aos teus filtros.',
    widenRadius: 'Alargar para {{distance}}',
    clearFilters: 'Limpar filtros',
  },
  report: {
    date: 'Data',
    distance: 'Distância',
    approximateDistance: 'Cerca de {{distance}}',
    author: 'Registado por',
    unverified: 'Por verificar',
    aboutSpecies: 'Sobre esta espécie',
    openInLogbook: 'Abrir no teu diário',
  },
};
