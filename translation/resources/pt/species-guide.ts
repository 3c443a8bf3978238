export const speciesGuide = {
  title: 'Guia de espécies',
  search: 'Pesquisar espécies',
  allRegions: 'Todas as regiões',
  otherRegions: 'Outras regiões',
  unknown: 'Desconhecida ou fora da lista',
  about: 'Ficha: {{name}}',
  choose: 'Escolher esta espécie',
  noResults: {
    title: 'Nenhuma espécie encontrada',
    message:
      'Confirma a ortografia, ou tenta um nome mais curto ou o científico.',
  },
  sizes: {
    upTo: 'Até {{size}}',
    between: '{{min}}–{{max}}',
    over: 'Mais de {{size}}',
    about: 'Cerca de {{size}}',
  },
  undocumented: 'Sem dados',
  status: 'Estatuto',
  family: 'Família',
  otherNames: 'Outros nomes',
  recognition: 'Como reconhecer',
  sensitive:
    'Para proteger esta espécie, o mapa só mostra contagens dos animais vivos e das cápsulas submersas.',
  iucnCategories: {
    LC: 'Pouco preocupante',
    NT: 'Quase ameaçada',
    VU: 'Vulnerável',
    EN: 'Em perigo',
    CR: 'Criticamente em perigo',
  },
  adult: 'Adulto, sem escala',
  eggCase: {
    title: 'Cápsula de ovo',
    capsule: 'Cápsula',
    keels: 'Quilhas',
    tendrils: 'Gavinhas',
    similar: 'Confunde-se com',
    keelValues: {
      absent: 'Não tem',
      present: 'Presentes',
      narrow: 'Estreitas',
      broad: 'Largas',
      spiral_flanges: 'Folhos em espiral',
    },
  },
};
