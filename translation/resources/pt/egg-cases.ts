export const eggCases = {
  'smallspotted-catshark': {
    description:
      'Uma bolsa estreita, de parede fina, com um fio encaracolado em cada canto. Aparece muitas vezes em novelos.',
    distinction: 'Pequena e estreita, com gavinhas finas',
  },
  nursehound: {
    description:
      'Uma bolsa robusta, de lados grossos com estrias finas e gavinhas fortes e encaracoladas.',
    distinction: 'O dobro do tamanho da cápsula de pata-roxa',
  },
  'blackmouth-catshark': {
    description:
      'Uma bolsinha de águas profundas. Confirma que as gavinhas não se partiram simplesmente.',
    distinction: 'Ganchos minúsculos em vez de gavinhas',
  },
  'thornback-ray': {
    description:
      'Uma cápsula robusta, quase quadrada, com quatro hastes de comprimento parecido.',
    distinction: 'Quase quadrada, com quilhas largas e hastes iguais',
  },
  'spotted-ray': {
    description:
      'Um retângulo pequeno e regular com quatro hastes parecidas, tão fino que deixa passar a luz.',
    distinction: 'Pequena e delicada, sem quilhas',
  },
  'undulate-ray': {
    description:
      'Um retângulo resistente sem quilhas. Os bordos têm muitas vezes fibras, e as hastes superiores afastam-se.',
    distinction: 'Maior do que a de raia-manchada, com bordos desfiados',
  },
  'blonde-ray': {
    description:
      'Uma cápsula do tamanho da palma da mão, com quilhas nítidas e uma ampla membrana em cada ponta. As longas hastes superiores partem-se muitas vezes.',
    distinction:
      'Lisa e do tamanho da palma da mão, com duas hastes mais longas',
  },
  'small-eyed-ray': {
    description:
      'As hastes superiores acabam em fios e as inferiores são ganchos curtos. Só em costas atlânticas.',
    distinction: 'Estreita para duas hastes curtas, em gancho',
  },
  'cuckoo-ray': {
    description:
      'Uma cápsula pequena e bojuda, sem quilhas. Inteiras, as hastes superiores são mais longas do que ela e costumam cruzar-se.',
    distinction: 'Arredondada, com duas hastes curvas muito longas',
  },
  'starry-skate': {
    description:
      'Uma cápsula muito pequena, quase quadrada, abaulada numa face. Sobretudo nas costas do mar do Norte.',
    distinction: 'Muito pequena e áspera ao toque',
  },
  'blue-skate': {
    description:
      'Uma cápsula grande, castanho-clara, com uma capa como casca de árvore e hastes curtas curvadas para dentro.',
    distinction: 'Como casca de árvore, com só 7 a 8 cm de largura',
  },
  'flapper-skate': {
    description:
      'Uma cápsula enorme, de quilhas largas, com uma capa que se solta como casca de árvore. Sobretudo na Escócia e na Irlanda.',
    distinction: 'Como casca de árvore, com pelo menos 10 cm de largura',
  },
  'white-skate': {
    description:
      'Uma cápsula muito grande e larga. As hastes superiores são fitas longas e achatadas; as inferiores, ganchos curtos.',
    distinction: 'Muito grande, de superfície finamente granulada',
  },
  rabbitfish: {
    description:
      'Uma cápsula longa e estreita, em forma de clava, de águas profundas. Raramente dá à costa.',
    distinction: 'Afunila até um único fio',
  },
  'mediterranean-starry-ray': {
    description:
      'Uma pequena cápsula mediterrânica, de parede fina. É difícil distingui-la da de raia-pintalgada, por isso junta uma foto.',
    distinction: 'Pequena, de parede fina e quilhas estreitas',
  },
  'brown-ray': {
    description:
      'Uma cápsula mediterrânica pequena e lisa, com quatro hastes parecidas.',
    distinction: 'Sem quilhas e menor do que a de raia-manchada',
  },
  'speckled-ray': {
    description:
      'Um pequeno retângulo do Mediterrâneo ocidental. É difícil distingui-lo da cápsula de raia-pintada, por isso junta uma foto.',
    distinction: 'Um pequeno retângulo com quilhas estreitas',
  },
  'rough-ray': {
    description:
      'Uma pequena cápsula mediterrânica que só especialistas confirmam, por isso junta uma foto.',
    distinction:
      'Um pouco maior do que a de raia-de-quatro-olhos ou de raia-pintada',
  },
  'longnosed-skate': {
    description:
      'Uma cápsula grande e rígida, de quilhas largas. Fresca, tem um feltro de fibras amareladas.',
    distinction: 'Grande e fibrosa, com hastes muito curtas',
  },
  'port-jackson-shark': {
    description:
      'Um cone castanho-escuro envolto em dois folhos largos, como a rosca de um parafuso.',
    distinction: 'Folhos largos, sem gavinhas longas',
  },
  'crested-hornshark': {
    description:
      'Um saca-rolhas de seis ou sete voltas, muitas vezes preso às algas. Nova Gales do Sul e sul de Queensland.',
    distinction: 'Folhos estreitos e gavinhas longas na ponta',
  },
  'draughtboard-shark': {
    description:
      'Um frasco de cor creme com gavinhas encaracoladas, das costas do sul e da Tasmânia.',
    distinction: 'Atravessada por cristas fortes',
  },
  'varied-carpetshark': {
    description:
      'Uma cápsula longa e achatada dos recifes do sul. A chave não a distingue da de tubarão-tapete-ferrugíneo, por isso junta uma foto.',
    distinction: 'Longa e achatada, com gavinhas encaracoladas',
  },
  'rusty-carpetshark': {
    description:
      'Uma cápsula achatada dos recifes e pradarias do sul. A chave não a distingue da de tubarão-tapete-de-colar, por isso junta uma foto.',
    distinction: 'Pequena e achatada, muitas vezes presa a algas',
  },
  'whitefin-swellshark': {
    description: 'Um frasco grande e liso das águas profundas do sudeste.',
    distinction: 'Como a de tubarão-balão-australiano, mas sem cristas',
  },
  'grey-spotted-catshark': {
    description:
      'Uma jarra pequena, achatada e castanho-amarelada da costa leste.',
    distinction: 'Pequena, com longas espirais; costa leste',
  },
  'orange-spotted-catshark': {
    description: 'Uma jarra pequena, achatada e cor de canela da costa leste.',
    distinction: 'Hastes e gavinhas curtas',
  },
  'gulf-catshark': {
    description:
      'Uma bolsa pequena e lisa com gavinhas longas. Há pouco publicado sobre ela, por isso junta uma foto.',
    distinction: 'Pequena, com gavinhas longas; costa sul',
  },
  'sawtail-catshark': {
    description: 'Uma jarra estreita, achatada e amarelada de águas profundas.',
    distinction: 'As hastes inferiores não sobressaem',
  },
  'brownbanded-bamboo-shark': {
    description:
      'Um saco achatado de cantos redondos e fibras como cabelos, das costas do norte.',
    distinction: 'Um pouco mais larga do que a de tubarão-de-dragonas',
  },
  'epaulette-shark': {
    description:
      'Um saco oval e estreito com fibras pegajosas, da costa da Grande Barreira de Coral.',
    distinction: 'Um pouco mais estreita do que a de tubarão-bambu',
  },
  'zebra-shark': {
    description:
      'Um saco espesso, castanho-escuro ou arroxeado, com tufos de fibras dos lados. Costas do norte.',
    distinction: 'De longe a maior cápsula oval',
  },
  elephantfish: {
    description:
      'Um fuso com uma aba larga e canelada. A cápsula é dourada em fresca e quase negra com o tempo.',
    distinction: 'Parece uma grande folha de couro',
  },
  'melbourne-skate': {
    description:
      'Uma cápsula grande com fibras nas duas faces e pontas franjadas, das costas do sul.',
    distinction: 'Grande e fibrosa, com quilhas largas',
  },
  'australian-thornback-skate': {
    description:
      'Uma cápsula pequena sem quilhas. A membrana de uma ponta mede cerca do triplo da outra.',
    distinction: 'Fibras densas só numa face',
  },
  'whitespotted-skate': {
    description:
      'Uma cápsula pequena sem quilhas, que estreita numa das pontas.',
    distinction: 'Fibras densas nas duas faces',
  },
  'australian-longnose-skate': {
    description: 'Uma cápsula de raia pequena e nua, do sudeste.',
    distinction: 'Com quilhas, mas sem capa densa de fibras',
  },
  'peacock-skate': {
    description: 'Uma cápsula minúscula e fibrosa, sem quilhas, do sudeste.',
    distinction: 'Minúscula, com um par de hastes muito longas',
  },
};
