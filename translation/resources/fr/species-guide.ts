export const speciesGuide = {
  title: 'Guide des espèces',
  search: 'Chercher une espèce',
  allRegions: 'Toutes les régions',
  otherRegions: 'Autres régions',
  unknown: 'Inconnue ou hors liste',
  about: 'Fiche : {{name}}',
  choose: 'Choisir cette espèce',
  noResults: {
    title: 'Aucune espèce trouvée',
    message:
      'Vérifiez l’orthographe, ou essayez un nom plus court ou scientifique.',
  },
  sizes: {
    upTo: 'Jusqu’à {{size}}',
    between: '{{min}}–{{max}}',
    over: 'Plus de {{size}}',
    about: 'Environ {{size}}',
  },
  undocumented: 'Non documenté',
  status: 'Statut',
  family: 'Famille',
  otherNames: 'Autres noms',
  recognition: 'Comment la reconnaître',
  sensitive:
    'Pour protéger cette espèce, la carte n’indique que le total des animaux vivants et des capsules sous l’eau.',
  iucnCategories: {
    LC: 'Préoccupation mineure',
    NT: 'Quasi menacée',
    VU: 'Vulnérable',
    EN: 'En danger',
    CR: 'En danger critique',
  },
  adult: 'Adulte, échelle non respectée',
  eggCase: {
    title: 'Capsule d’œuf',
    capsule: 'Capsule',
    keels: 'Carènes',
    tendrils: 'Vrilles',
    similar: 'Souvent confondue avec',
    keelValues: {
      absent: 'Aucune',
      present: 'Présentes',
      narrow: 'Étroites',
      broad: 'Larges',
      spiral_flanges: 'Collerettes en spirale',
    },
  },
};
