export const cardFacts = {
  'smallspotted-catshark': {
    diet: 'Caranguejos e vermes',
    firstFact: 'A sua pele é tão áspera que já serviu para polir madeira.',
    secondFact:
      'A fêmea nada à volta das algas para prender cada cápsula pelas gavinhas.',
  },
  'basking-shark': {
    diet: 'Plâncton',
    firstFact:
      'É o segundo maior peixe do mundo. Só o tubarão-baleia cresce mais.',
    secondFact:
      'Nada de boca bem aberta e filtra animais minúsculos com as branquispinhas.',
  },
  'common-thresher': {
    diet: 'Peixes de cardume',
    firstFact:
      'Cerca de metade deste tubarão é cauda, que usa como um chicote para atordoar peixes.',
    secondFact: 'Consegue saltar todo para fora de água, com cauda e tudo.',
  },
  'thornback-ray': {
    diet: 'Caranguejos e camarões',
    firstFact: 'Os seus maiores espinhos nascem de bases redondas como botões.',
    secondFact:
      'Pertence a um grupo de raias que põem ovos. As outras dão à luz crias já formadas.',
  },
  'blue-shark': {
    diet: 'Lulas e peixes',
    firstFact:
      'Com barbatanas longas como asas, atravessa o Atlântico a planar nas correntes.',
    secondFact:
      'São habituais ninhadas de cerca de 30 crias, e já se contaram mais de 100.',
  },
  'port-jackson-shark': {
    diet: 'Ouriços e marisco',
    firstFact:
      'Tem dentes pontiagudos à frente, para agarrar, e achatados atrás, para triturar.',
    secondFact:
      'Os adultos migram centenas de quilómetros e voltam todos os invernos ao mesmo recife para se reproduzirem.',
  },
  nursehound: {
    diet: 'Polvos, caranguejos e peixes',
    firstFact:
      'Cada uma tem o seu padrão de manchas, por isso é possível reconhecê-la numa foto.',
    secondFact: 'A cria passa até um ano na cápsula antes de eclodir.',
  },
  spurdog: {
    diet: 'Peixes e lulas',
    firstFact:
      'Um espinho ligeiramente venenoso protege a frente de cada barbatana dorsal.',
    secondFact:
      'A gestação dura até dois anos, mais ou menos como a de um elefante.',
  },
  'spotted-ray': {
    diet: 'Camarões e caranguejos',
    firstFact:
      'Aspira água por aberturas atrás dos olhos, e assim respira deitada na areia.',
    secondFact:
      'As crias eclodem ao fim de cinco ou seis meses, como miniaturas dos pais.',
  },
  'starry-smoothhound': {
    diet: 'Caranguejos',
    firstFact:
      'Os dentes, achatados como pedras de calçada, são feitos para partir carapaças.',
    secondFact:
      'Alguns passam o verão no mar do Norte e no inverno descem até ao golfo da Biscaia.',
  },
  'blacktip-reef-shark': {
    diet: 'Peixes de recife',
    firstFact:
      'O contorno da mancha negra da sua dorsal é tão único como uma impressão digital.',
    secondFact:
      'As crias crescem onde a água mal dá pelo tornozelo e os tubarões maiores não entram.',
  },
  'undulate-ray': {
    diet: 'Caranguejos',
    firstFact:
      'As linhas onduladas do dorso disfarçam-lhe o contorno na areia e no cascalho.',
    secondFact:
      'É muito caseira: quem mergulha encontra as mesmas raias no mesmo sítio, ano após ano.',
  },
  tope: {
    diet: 'Peixes e lulas',
    firstFact: 'Cresce devagar e pode viver mais de 50 anos.',
    secondFact:
      'Animais marcados na Grã-Bretanha já apareceram na Islândia e nas Canárias.',
  },
  'draughtboard-shark': {
    diet: 'Caranguejos e polvos',
    firstFact:
      'Quando ameaçado, engole água e incha, e fica difícil tirá-lo de uma fenda.',
    secondFact:
      'Chamam-lhe «Sleepy Joe», porque pode passar dias sem se mexer.',
  },
  'blackmouth-catshark': {
    diet: 'Camarões e pequenos peixes',
    firstFact: 'O interior da sua boca é todo negro.',
    secondFact:
      'Quase todas as patas-roxas transportam dois ovos de cada vez. Esta espécie pode levar uma dúzia.',
  },
  'common-stingray': {
    diet: 'Caranguejos e camarões',
    firstFact:
      'O ferrão serrilhado serve só de defesa e, se o perder, cresce outro.',
    secondFact:
      'Antes de nascer, as crias alimentam-se de um «leite» rico produzido no útero da mãe.',
  },
  'whitetip-reef-shark': {
    diet: 'Peixes e polvos',
    firstFact:
      'Bombeia água pelas brânquias, por isso pode descansar o dia todo numa gruta.',
    secondFact:
      'À noite, enfia-se nas fendas do coral para chegar aos peixes escondidos.',
  },
  porbeagle: {
    diet: 'Peixes e lulas',
    firstFact:
      'Mantém os músculos vários graus mais quentes do que o mar, e assim é veloz em água fria.',
    secondFact:
      'Já foram vistos a rebolar nas algas e a perseguir-se, ao que parece por brincadeira.',
  },
  'blonde-ray': {
    diet: 'Galeotas e camarões',
    firstFact:
      'Os poros do focinho sentem a fraca eletricidade das presas escondidas na areia.',
    secondFact:
      'A sua cápsula enche a palma da mão e abriga o embrião durante cerca de sete meses.',
  },
  elephantfish: {
    diet: 'Marisco',
    firstFact:
      'O focinho em forma de enxada é um detetor de animais enterrados no lodo.',
    secondFact:
      'É uma quimera. Os seus antepassados separaram-se dos tubarões há cerca de 400 milhões de anos.',
  },
  'varied-carpetshark': {
    diet: 'Marisco',
    firstFact: 'Deve o nome ao colar negro salpicado de pontos brancos.',
    secondFact:
      'Só vive no sul da Austrália, onde se esconde de dia e caça de noite.',
  },
  'common-torpedo': {
    diet: 'Pequenos peixes',
    firstFact:
      'Dois órgãos em forma de rim, no disco, dão choques de até 200 volts.',
    secondFact:
      'Os médicos romanos receitavam o choque de uma tremelga viva para as dores de cabeça e a gota.',
  },
  'bluespotted-ribbontail-ray': {
    diet: 'Vermes e marisco',
    firstFact:
      'O seu azul vem de estruturas microscópicas da pele, e não de um pigmento.',
    secondFact:
      'Sobe com a maré para comer nos bancos de areia e abriga-se sob o coral quando a água desce.',
  },
  'largetooth-sawfish': {
    diet: 'Peixes e camarões',
    firstFact:
      'A serra deteta e golpeia as presas, mas prende-se muito facilmente nas redes.',
    secondFact:
      'Os juvenis passam os primeiros anos em rios, por vezes a centenas de quilómetros do mar.',
  },
  'cuckoo-ray': {
    diet: 'Camarões e pequenos peixes',
    firstFact:
      'As duas manchas vistosas das asas talvez pareçam os olhos de um animal muito maior.',
    secondFact: 'Uma fêmea pode pôr cerca de 100 ovos por ano.',
  },
  'epaulette-shark': {
    diet: 'Vermes e caranguejos',
    firstFact:
      'Anda sobre as barbatanas em forma de remo, até pelo recife que a maré deixa a seco.',
    secondFact: 'Aguenta horas numa poça com muito pouco oxigénio.',
  },
  'common-sawshark': {
    diet: 'Pequenos peixes e camarões',
    firstFact:
      'Os dois longos barbilhos da serra roçam o fundo enquanto procura comida.',
    secondFact:
      'As crias nascem com os dentes da serra dobrados, o que protege a mãe.',
  },
  'crested-hornshark': {
    diet: 'Ouriços-do-mar',
    firstFact: 'Comer ouriços roxos pode tingir-lhe os dentes de cor-de-rosa.',
    secondFact:
      'Às vezes come os ovos do seu parente, o tubarão-de-port-jackson.',
  },
  'shortfin-mako': {
    diet: 'Peixes e lulas',
    firstFact:
      'Músculos quentes e uma cauda em meia-lua fazem dele o tubarão mais rápido.',
    secondFact: 'Caça outros velocistas, como o atum e o espadarte.',
  },
  'small-eyed-ray': {
    diet: 'Pequenos peixes',
    firstFact: 'As suas linhas claras parecem feitas a pincel.',
    secondFact:
      'Prefere algumas baías e estuários arenosos. O canal de Bristol é um dos seus redutos.',
  },
  'spotted-wobbegong': {
    diet: 'Peixes e polvos',
    firstFact:
      'As franjas da boca, parecidas com algas, escondem o contorno das maxilas.',
    secondFact:
      'Fica quieto como um tapete e, numa fração de segundo, suga o peixe que passa.',
  },
  'zebra-shark': {
    diet: 'Búzios e caranguejos',
    firstFact:
      'Nasce com riscas de zebra e, em adulto, tem pintas de leopardo.',
    secondFact: 'Em aquários, já houve fêmeas que tiveram crias sem macho.',
  },
  'broadnose-sevengill-shark': {
    diet: 'Tubarões, raias e focas',
    firstFact:
      'Quase todos os tubarões têm cinco fendas branquiais de cada lado. Este tem sete.',
    secondFact: 'Por vezes, juntam-se vários para cercar uma foca.',
  },
  'sand-tiger-shark': {
    diet: 'Peixes e raias',
    firstFact: 'Engole ar à superfície para conseguir pairar quase imóvel.',
    secondFact:
      'Em cada um dos dois úteros, o maior embrião come os outros: nascem no máximo duas crias.',
  },
  'brownbanded-bamboo-shark': {
    diet: 'Caranguejos e vermes',
    firstFact:
      'As riscas vivas da cria dão lugar a um castanho liso com a idade.',
    secondFact:
      'Dentro da cápsula, o embrião fica imóvel quando sente o campo elétrico de um predador.',
  },
  rabbitfish: {
    diet: 'Caranguejos e moluscos',
    firstFact:
      'Mordisca com placas dentárias que nunca param de crescer e lembram dentes de coelho.',
    secondFact:
      'Bate as grandes barbatanas como asas, em geral a centenas de metros de profundidade.',
  },
  'southern-fiddler-ray': {
    diet: 'Caranguejos e camarões',
    firstFact:
      'O contorno e o padrão lembram um violino ou, para muitos australianos, um banjo.',
    secondFact:
      'Os ovos eclodem dentro da mãe, por isso nunca vais encontrar a sua cápsula na praia.',
  },
  'whitespotted-eagle-ray': {
    diet: 'Amêijoas e búzios',
    firstFact: 'Não há dois com o mesmo padrão de pintas e anéis.',
    secondFact:
      'Desenterra moluscos com o focinho, tritura-os e cospe as conchas.',
  },
  'velvet-belly-lanternshark': {
    diet: 'Krill e pequenos peixes',
    firstFact:
      'O ventre emite uma luz azul-esverdeada que esconde a sua silhueta de quem caça por baixo.',
    secondFact:
      'Também ilumina os espinhos do dorso, provavelmente como aviso.',
  },
  'bull-shark': {
    diet: 'Peixes e outros tubarões',
    firstFact:
      'Os rins adaptam-se para que possa passar do mar para a água doce.',
    secondFact: 'Já foi encontrado no Peru, mais de 3500 km Amazonas acima.',
  },
  'scalloped-hammerhead': {
    diet: 'Peixes e lulas',
    firstFact:
      'Nos mergulhos profundos, parece suster a respiração: fecha as brânquias para não arrefecer.',
    secondFact:
      'De dia, podem juntar-se às centenas em redor de montes submarinos.',
  },
  'flapper-skate': {
    diet: 'Peixes e caranguejos',
    firstFact:
      'É a maior raia ovípara do mundo, com até dois metros de envergadura.',
    secondFact:
      'A sua cápsula gigante fica cerca de 18 meses no fundo antes de eclodir.',
  },
  'oceanic-whitetip-shark': {
    diet: 'Peixes e lulas',
    firstFact:
      'O nome científico, longimanus, significa «mãos longas», pelas suas enormes barbatanas.',
    secondFact:
      'Peixes-piloto listrados escoltam-no muitas vezes em mar aberto.',
  },
  'tiger-shark': {
    diet: 'Quase tudo',
    firstFact:
      'Os dentes, serrilhados e com entalhe, cortam a carapaça de uma tartaruga.',
    secondFact:
      'Tubarões-tigre com câmaras ajudaram a mapear uma imensa pradaria marinha nas Baamas.',
  },
  angelshark: {
    diet: 'Peixes chatos',
    firstFact:
      'Enterrado na areia até aos olhos, ataca numa fração de segundo o peixe que passa.',
    secondFact:
      'Já foi comum da Noruega ao Norte de África. Hoje, as Canárias são o seu principal refúgio.',
  },
  'oceanic-manta-ray': {
    diet: 'Plâncton',
    firstFact: 'É a maior das raias e tem o maior cérebro de todos os peixes.',
    secondFact: 'Dá cambalhotas para não sair de uma boa nuvem de plâncton.',
  },
  'great-hammerhead': {
    diet: 'Uges',
    firstFact:
      'Nada muitas vezes de lado, usando a alta barbatana dorsal como asa.',
    secondFact: 'Prende as uges contra o fundo com o martelo.',
  },
  'greenland-shark': {
    diet: 'Peixes e focas',
    firstFact:
      'Poderá viver 270 anos ou mais, mais do que qualquer outro vertebrado.',
    secondFact: 'Nada sob o gelo do Ártico mais devagar do que tu andas.',
  },
  'white-shark': {
    diet: 'Peixes e focas',
    firstFact:
      'O óleo do seu enorme fígado dá-lhe energia para atravessar oceanos inteiros.',
    secondFact:
      'Uma fêmea foi da África do Sul à Austrália e voltou em nove meses.',
  },
  'whale-shark': {
    diet: 'Plâncton',
    firstFact:
      'O maior peixe do mundo tem dentículos minúsculos até nos olhos.',
    secondFact:
      'As suas pintas são comparadas com um método inventado para as estrelas.',
  },
};
