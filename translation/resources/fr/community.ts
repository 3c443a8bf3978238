export const community = {
  list: 'Liste',
  mapLabel: 'Carte des observations de la communauté',
  radius: 'Rayon de recherche',
  allProjects: 'Tous les projets',
  allSpecies: 'Toutes les espèces',
  reportCount_one: '{{count, number}} observation',
  reportCount_other: '{{count, number}} observations',
  searchArea: 'Chercher ici',
  useLocation: 'Utiliser ma position',
  roundedLocations: 'Les positions sont arrondies à environ {{distance}}.',
  outdated:
    'Mise à jour impossible pour le moment. Ces observations datent peut-être.',
  nearby: {
    title: 'Récemment près de vous',
    fallbackTitle: 'Observations récentes',
    seeMap: 'Voir la carte',
    empty:
      'Aucune observation à moins de {{distance}}. La vôtre pourrait être la première.',
    unavailable:
      'Les observations s’afficheront ici dès que vous aurez une connexion.',
  },
  fallback: {
    lastMapCenter: 'Sans votre position, voici la dernière zone consultée.',
    defaultCoast: 'Sans votre position, voici une côte en {{region}}.',
  },
  locationDenied: {
    title: 'La localisation est désactivée',
    message:
      'Autorisez Strandline à utiliser votre position dans les réglages, ou déplacez la carte pour chercher ailleurs.',
    openSettings: 'Ouvrir les réglages',
  },
  markers: {
    user: 'Votre position',
    cluster_one: 'Zoomer sur {{count, number}} observation',
    cluster_other: 'Zoomer sur {{count, number}} observations',
    pin_one: '{{project}} : {{count, number}} observation',
    pin_other: '{{project}} : {{count, number}} observations',
    gridCell_one: '{{project}} : {{count, number}} observation dans ce carré',
    gridCell_other:
      '{{project}} : {{count, number}} observations dans ce carré',
  },
  pinCard: {
    dateAndDistance: '{{date}} · à environ {{distance}}',
    position: '{{number, number}} sur {{total, number}}',
    previous: 'Observation précédente',
    next: 'Observation suivante',
  },
  counts: {
    cellTitle: 'Dans ce carré',
    areaTitle: 'Décompte dans cette zone',
    explanation:
      'Pour protéger les animaux, les prises, les animaux empêtrés et les espèces sensibles n’apparaissent que sous forme de total par carré d’environ {{distance}} de côté.',
  },
  empty: {
    title: 'Aucune observation à moins de {{distance}}',
    message:
      'Personne n’a encore partagé d’observation ici. La vôtre pourrait être la première.',
    filteredMessage: 'Rien ici ne correspond à vos filtres.',
    widenRadius: 'Élargir à {{distance}}',
    clearFilters: 'Effacer les filtres',
  },
  report: {
    date: 'Date',
    distance: 'Distance',
    approximateDistance: 'Environ {{distance}}',
    author: 'Notée par',
    unverified: 'Pas encore validée',
    aboutSpecies: 'Fiche de l’espèce',
    openInLogbook: 'Ouvrir dans le carnet',
  },
};
