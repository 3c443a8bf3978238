export const speciesGuide = {
  title: 'Guía de especies',
  search: 'Buscar especies',
  allRegions: 'Todas las regiones',
  otherRegions: 'Otras regiones',
  unknown: 'Desconocida o no incluida',
  about: 'Ficha: {{name}}',
  choose: 'Elegir esta especie',
  noResults: {
    title: 'No hay resultados',
    message:
      'Revisa la ortografía, o prueba con un nombre más corto o con el científico.',
  },
  sizes: {
    upTo: 'Hasta {{size}}',
    between: '{{min}}–{{max}}',
    over: 'Más de {{size}}',
    about: 'Aprox. {{size}}',
  },
  undocumented: 'Se desconoce',
  status: 'Estado',
  family: 'Familia',
  otherNames: 'Otros nombres',
  recognition: 'Cómo reconocerla',
  sensitive:
    'Para proteger a esta especie, el mapa solo muestra recuentos de los animales vivos y de las cápsulas bajo el agua.',
  iucnCategories: {
    LC: 'Preocupación menor',
    NT: 'Casi amenazada',
    VU: 'Vulnerable',
    EN: 'En peligro',
    CR: 'En peligro crítico',
  },
  adult: 'Adulto, no a escala',
  eggCase: {
    title: 'Cápsula de huevo',
    capsule: 'Cápsula',
    keels: 'Quillas',
    tendrils: 'Zarcillos',
    similar: 'Suele confundirse con',
    keelValues: {
      absent: 'No tiene',
      present: 'Presentes',
      narrow: 'Estrechas',
      broad: 'Anchas',
      spiral_flanges: 'Volantes en espiral',
    },
  },
};
