export const species = {
  'smallspotted-catshark': {
    otherNames: 'Caneja, pata-roxa-pequena',
    features:
      'Esguia e cor de areia, salpicada de pequenas pintas escuras. As abas nasais chegam à boca.',
  },
  nursehound: {
    otherNames: 'Pata-roxa-denisa, gata',
    features:
      'Uma pata-roxa robusta de manchas grandes, algumas em roseta. As abas nasais não chegam à boca.',
  },
  'blackmouth-catshark': {
    otherNames: 'Litão',
    features:
      'Manchas castanhas de orla clara, boca negra por dentro e uma crista serrilhada no cimo da cauda.',
  },
  'port-jackson-shark': {
    otherNames: '',
    features:
      'Faixas escuras desenham um arnês em cada flanco. Cabeça romba, cristas baixas sobre os olhos e um espinho em cada dorsal.',
  },
  'crested-hornshark': {
    otherNames: '',
    features:
      'Cristas altas que acabam de repente atrás dos olhos. Selas largas e esbatidas em vez de um arnês.',
  },
  'draughtboard-shark': {
    otherNames: '',
    features:
      'Robusto e de cabeça larga, axadrezado de manchas escuras e salpicos claros. Tem uma mancha escura sob cada olho.',
  },
  'whitefin-swellshark': {
    otherNames: '',
    features:
      'Robusto e de cabeça larga, com nove ou dez selas escuras e uma fina orla clara nas barbatanas.',
  },
  'grey-spotted-catshark': {
    otherNames: '',
    features:
      'Pequena, esguia e acinzentada, com selas ténues, pintas castanhas espaçadas e salpicos esbranquiçados.',
  },
  'orange-spotted-catshark': {
    otherNames: '',
    features:
      'Pequena e castanho-clara. As pintas castanho-escuras têm um halo cor de laranja.',
  },
  'gulf-catshark': {
    otherNames: '',
    features:
      'Pequena e mosqueada de cor de chocolate, com selas ténues e muitas pintinhas brancas.',
  },
  'sawtail-catshark': {
    otherNames: '',
    features:
      'Esguio e cinzento, com selas escuras de orla clara. Tem cristas serrilhadas nos dois bordos da cauda.',
  },
  'australian-marbled-catshark': {
    otherNames: '',
    features:
      'Muito esguia e clara, com selas cinzentas contornadas por pintinhas pretas.',
  },
  'varied-carpetshark': {
    otherNames: '',
    features:
      'Longo e esguio, com um colar negro cheio de pontos brancos e manchas negras nas barbatanas.',
  },
  'rusty-carpetshark': {
    otherNames: '',
    features:
      'Longo, esguio e castanho-acinzentado, com um colar ténue e muitas pintas castanho-escuras.',
  },
  'collared-carpetshark': {
    otherNames: '',
    features:
      'Longo e esguio, com uma gola castanha lisa e bem definida e algumas manchas escuras grandes.',
  },
  'brownbanded-bamboo-shark': {
    otherNames: 'Tubarão-bambu',
    features:
      'Os juvenis têm faixas vivas e os adultos são castanhos e lisos. Barbilhos curtos e dorsais de bordo posterior côncavo.',
  },
  'epaulette-shark': {
    otherNames: 'Tubarão-epaulette',
    features:
      'Uma grande mancha negra orlada de branco atrás de cada peitoral. Esguio, de cauda muito longa.',
  },
  'zebra-shark': {
    otherNames: 'Stegostoma fasciatum',
    features:
      'Amarelado, com pintas escuras e cristas ao longo do corpo. A cauda é quase metade do comprimento.',
  },
  'basking-shark': {
    otherNames: 'Peixe-frade, tubarão-peregrino',
    features:
      'Enorme e castanho-acinzentado, com fendas branquiais quase à volta da cabeça. Focinho, dorsal e ponta da cauda podem vir juntos à tona.',
  },
  'whale-shark': {
    otherNames: 'Pintado',
    features:
      'Enorme, de cabeça larga e achatada, com uma grelha de pintas e linhas brancas no dorso escuro.',
  },
  'white-shark': {
    otherNames: 'Grande-tubarão-branco',
    features:
      'Corpo maciço, focinho cónico e olhos negros. Uma linha nítida e irregular separa o dorso cinzento do ventre branco.',
  },
  'shortfin-mako': {
    otherNames: 'Rinquim, mako',
    features:
      'Azul-metálico, de focinho pontiagudo, cauda em meia-lua e dentes visíveis com a boca fechada.',
  },
  porbeagle: {
    otherNames: 'Sardo',
    features:
      'Robusto e cinzento-azulado, com uma mancha branca na parte de trás da base da primeira dorsal.',
  },
  'common-thresher': {
    otherNames: 'Zorro, peixe-zorro',
    features:
      'A cauda é tão longa como o corpo. O branco do ventre sobe acima das peitorais.',
  },
  'bigeye-thresher': {
    otherNames: '',
    features:
      'Cauda muito longa, olhos enormes virados para cima e um sulco fundo de cada lado da cabeça.',
  },
  'pelagic-thresher': {
    otherNames: 'Tubarão-raposo-pelágico',
    features:
      'Cauda muito longa e peitorais direitas de ponta redonda, sem branco por cima.',
  },
  'sand-tiger-shark': {
    otherNames: 'Tubarão-toiro, mangona',
    features:
      'Corpulento e cor de bronze, muitas vezes com manchas ferrugentas. Dentes salientes como agulhas e duas dorsais quase iguais.',
  },
  'blue-shark': {
    otherNames: 'Tubarão-azul, guelha',
    features:
      'Esbelta e azul-anil, de focinho longo e peitorais muito longas e estreitas.',
  },
  'tiger-shark': {
    otherNames: '',
    features:
      'Focinho largo e quadrado, e barras escuras nos flancos, que se esbatem com a idade.',
  },
  'bull-shark': {
    otherNames: 'Tubarão-de-cabeça-chata, tubarão-do-zambeze',
    features:
      'Robusto e cinzento liso, de focinho muito curto e rombo, olhos pequenos e sem crista entre as dorsais.',
  },
  'oceanic-whitetip-shark': {
    otherNames: 'Galha-branca-oceânico',
    features:
      'Grande dorsal arredondada e longas peitorais como remos, todas de ponta mosqueada de branco.',
  },
  'silky-shark': {
    otherNames: 'Tubarão-sedoso, marracho-sedoso',
    features:
      'Esguio e lustroso. A primeira dorsal, baixa e arredondada, nasce atrás das longas peitorais.',
  },
  'bronze-whaler': {
    otherNames: '',
    features:
      'De bronze a cinzento-azeitona, com uma faixa clara no flanco e em geral sem crista entre as dorsais.',
  },
  'dusky-shark': {
    otherNames: '',
    features:
      'Grande e cinzento, de focinho arredondado, peitorais curvas e uma crista baixa entre as dorsais.',
  },
  'sandbar-shark': {
    otherNames: 'Tubarão-cinzento',
    features: 'Primeira dorsal muito alta e adiantada, por cima das peitorais.',
  },
  'blacktip-shark': {
    otherNames: 'Galha-preta',
    features:
      'Focinho pontiagudo e faixa branca no flanco. Quase todas as barbatanas têm a ponta negra, mas a anal em geral não.',
  },
  'blacktip-reef-shark': {
    otherNames: '',
    features:
      'Castanho cor de areia. A dorsal tem a ponta bem negra, com uma faixa clara por baixo.',
  },
  'grey-reef-shark': {
    otherNames: '',
    features:
      'Cinzento, com uma larga faixa negra em todo o bordo posterior da cauda.',
  },
  'galapagos-shark': {
    otherNames: '',
    features:
      'Castanho-acinzentado, com a primeira dorsal alta e bastante direita, uma crista atrás dela e sem marcas vistosas.',
  },
  'whitetip-reef-shark': {
    otherNames: '',
    features:
      'Esguio e de cabeça romba, com pontas muito brancas na primeira dorsal e na cauda. Repousa muitas vezes no fundo.',
  },
  'lemon-shark': {
    otherNames: '',
    features:
      'Robusto e castanho-amarelado, de focinho curto e com duas dorsais quase iguais.',
  },
  'scalloped-hammerhead': {
    otherNames: '',
    features:
      'A frente do martelo é arqueada e ondulada, com um entalhe ao meio.',
  },
  'great-hammerhead': {
    otherNames: '',
    features:
      'Martelo quase direito com entalhe central, e uma dorsal muito alta, em foice.',
  },
  'smooth-hammerhead': {
    otherNames: 'Cornuda, peixe-martelo',
    features: 'A frente do martelo é uma só curva ampla, sem entalhe ao meio.',
  },
  tope: {
    otherNames: 'Cação',
    features:
      'Corpo esguio e cinzento liso, com focinho longo, segunda dorsal pequena e cauda muito recortada.',
  },
  'starry-smoothhound': {
    otherNames: '',
    features:
      'Cinzento, quase sempre com pintinhas brancas, que podem faltar. Duas dorsais grandes e dentes achatados.',
  },
  'common-smoothhound': {
    otherNames: 'Caneja',
    features:
      'Cinzento liso, com duas dorsais grandes e dentes achatados. No norte da Europa, os exemplares sem pintas são quase sempre cações-pintados.',
  },
  'gummy-shark': {
    otherNames: '',
    features:
      'Esguio e cinzento-bronze, com pintinhas brancas, duas dorsais grandes e dentes achatados.',
  },
  'leopard-shark': {
    otherNames: '',
    features:
      'Bronze prateado, com selas e manchas negras bem marcadas. Vive na costa do Pacífico da América do Norte.',
  },
  spurdog: {
    otherNames: 'Melga, galhudo',
    features:
      'Cinzento, com pintas brancas dispersas. Tem um espinho à frente de cada dorsal e não tem barbatana anal.',
  },
  'velvet-belly-lanternshark': {
    otherNames: 'Lixinha',
    features:
      'Pequena e castanha, de ventre negro bem delimitado, grandes olhos verdes e um espinho em cada dorsal.',
  },
  'greenland-shark': {
    otherNames: '',
    features:
      'Maciço e mosqueado de cinzento e castanho, de focinho arredondado, olhos minúsculos e duas dorsais pequenas e baixas.',
  },
  angelshark: {
    otherNames: 'Anjo, peixe-anjo',
    features:
      'Achatado e cor de areia, com a boca mesmo à frente. Ao contrário das raias, tem as asas separadas da cabeça.',
  },
  'australian-angelshark': {
    otherNames: '',
    features:
      'Achatado e cor de areia com salpicos brancos, barbilhos franjados e pintas escuras no lobo inferior da cauda.',
  },
  'bluntnose-sixgill-shark': {
    otherNames: 'Albafar, albafora',
    features:
      'Seis fendas branquiais, olhos verdes e uma só dorsal, muito recuada.',
  },
  'broadnose-sevengill-shark': {
    otherNames: '',
    features:
      'Sete fendas branquiais, cabeça larga e romba, salpicos escuros e uma só dorsal, muito recuada.',
  },
  'common-sawshark': {
    otherNames: '',
    features:
      'Uma serra dentada com dois longos barbilhos a meio. As fendas branquiais ficam dos lados da cabeça.',
  },
  'spotted-wobbegong': {
    otherNames: 'Wobbegong',
    features:
      'Achatado, com franjas de pele à volta da boca e selas escuras com anéis brancos.',
  },
  'ornate-wobbegong': {
    otherNames: '',
    features:
      'Um tubarão-tapete pequeno, com selas recortadas de orla negra e poucas franjas de pele.',
  },
  'gulf-wobbegong': {
    otherNames: '',
    features:
      'Um tubarão-tapete grande, com selas de orla negra, zonas azuladas e duas pequenas saliências sobre cada olho.',
  },
  'tasselled-wobbegong': {
    otherNames: '',
    features:
      'Muito achatado, com um mosaico fino e uma barba contínua de franjas ramificadas.',
  },
  'nurse-shark': {
    otherNames: 'Tubarão-dormedor, tubarão-lixa',
    features:
      'Castanho liso, com dois barbilhos, olhos minúsculos e duas dorsais arredondadas muito recuadas.',
  },
  'tawny-nurse-shark': {
    otherNames: '',
    features:
      'Cor de areia liso, com dois barbilhos, dorsais pontiagudas e peitorais em foice.',
  },
  'thornback-ray': {
    otherNames: 'Raia-pinta',
    features:
      'Em losango, mosqueada e espinhosa, com grandes espinhos de base em botão e cauda com faixas.',
  },
  'spotted-ray': {
    otherNames: '',
    features:
      'As pintas escuras não chegam ao bordo das asas. Um anel de pintas forma muitas vezes um ocelo em cada asa.',
  },
  'blonde-ray': {
    otherNames: '',
    features:
      'Cor de areia, com pintinhas escuras até ao bordo das asas e algumas manchas claras.',
  },
  'undulate-ray': {
    otherNames: 'Raia-riscada',
    features:
      'Linhas escuras onduladas, orladas de pontos brancos como fios de pérolas.',
  },
  'small-eyed-ray': {
    otherNames: '',
    features:
      'Olhos muito pequenos e linhas claras paralelas ao bordo das asas.',
  },
  'mediterranean-starry-ray': {
    otherNames: '',
    features:
      'Castanha, densamente ponteada de preto e salpicada de manchas amareladas maiores.',
  },
  'brown-ray': {
    otherNames: '',
    features:
      'Cada asa tem um ocelo azul-vivo, com um anel azul-escuro e outro amarelo.',
  },
  'speckled-ray': {
    otherNames: '',
    features:
      'Pontinhos escuros entre manchas claras, muitas vezes com um pequeno ocelo em cada asa.',
  },
  'rough-ray': {
    otherNames: '',
    features:
      'Arredondada e de dorso áspero. Cada asa tem um ocelo escuro com um anel amarelo.',
  },
  'cuckoo-ray': {
    otherNames: '',
    features:
      'Cada asa, arredondada, tem um grande ocelo negro marmoreado de amarelo.',
  },
  'sandy-ray': {
    otherNames: '',
    features:
      'Arredondada e castanho-avermelhada, com quatro a seis pintas creme simétricas em cada asa.',
  },
  'shagreen-ray': {
    otherNames: '',
    features:
      'Cinzenta uniforme e áspera, de focinho pontiagudo e com duas filas de espinhos na cauda.',
  },
  'starry-skate': {
    otherNames: '',
    features:
      'De focinho e cauda curtos, coberta de espinhos com base estriada em estrela.',
  },
  'blue-skate': {
    otherNames: '',
    features:
      'Focinho longo e pontiagudo e olhos amarelo-claros. Cada asa tem uma mancha escura num anel amarelado.',
  },
  'flapper-skate': {
    otherNames: 'Raia-oirega',
    features:
      'Muito grande, de focinho longo e pontiagudo e olhos verde-azeitona. Cada asa tem um grupo de pintas claras.',
  },
  'longnosed-skate': {
    otherNames: '',
    features:
      'Focinho extremamente longo e estreito, bordos anteriores muito côncavos e face inferior escura.',
  },
  'white-skate': {
    otherNames: 'Raia-branca',
    features:
      'Muito grande, com um focinho que afunila de repente. Branca por baixo, com o bordo das asas escuro nos juvenis.',
  },
  'melbourne-skate': {
    otherNames: '',
    features:
      'A maior raia ovípara da Austrália: castanho-acinzentada com salpicos brancos, focinho largo e sem espinhos junto aos olhos.',
  },
  'australian-thornback-skate': {
    otherNames: '',
    features:
      'Pequena, arredondada e espinhosa, com um focinho curto de ponta escura por baixo.',
  },
  'whitespotted-skate': {
    otherNames: '',
    features:
      'Castanho-amarelada, com pintinhas brancas e um focinho pontiagudo algo longo.',
  },
  'australian-longnose-skate': {
    otherNames: '',
    features:
      'Focinho longo e estreito, e dorso acastanhado com pintas e manchas.',
  },
  'peacock-skate': {
    otherNames: '',
    features:
      'Uma raia muito pequena, em forma de coração, com grupos de finas pintas brancas e cauda longa.',
  },
  'oceanic-manta-ray': {
    otherNames: 'Manta-gigante, Manta birostris',
    features:
      'Enorme, com a boca à frente. Os ombros brancos desenham um T negro, e não há manchas entre as brânquias.',
  },
  'reef-manta-ray': {
    otherNames: 'Manta alfredi',
    features:
      'Os ombros claros desenham um Y negro. Costuma ter manchas escuras entre as brânquias.',
  },
  'spinetail-devil-ray': {
    otherNames: 'Diabo-do-mar',
    features:
      'Como uma pequena manta de boca ventral, com uma faixa escura na cabeça e um ferrão na base da cauda.',
  },
  'common-stingray': {
    otherNames: 'Uge, uja',
    features:
      'Um losango liso, cor de azeitona ou cinzento. A cauda em chicote tem um ferrão venenoso e não tem dorsal.',
  },
  'pelagic-stingray': {
    otherNames: '',
    features:
      'Roxo-escura por cima e por baixo, com o bordo anterior muito arredondado. Nada em mar aberto.',
  },
  'smooth-stingray': {
    otherNames: '',
    features:
      'Enorme e escura, com uma fila de pontos brancos em cada asa e uma cauda curta e grossa.',
  },
  'southern-stingray': {
    otherNames: 'Dasyatis americana',
    features:
      'Um losango cinzento ou castanho de asas angulosas, com uma fila de pequenos espinhos no dorso e cauda longa.',
  },
  'bluespotted-ribbontail-ray': {
    otherNames: 'Uge-de-manchas-azuis',
    features:
      'Oval e amarelada, com pintas azul-elétrico e uma risca azul de cada lado da cauda.',
  },
  'common-eagle-ray': {
    otherNames: 'Ratão, raia-águia',
    features:
      'Castanho-escuro liso, de asas pontiagudas, cabeça saliente, focinho curto e redondo e cauda em chicote.',
  },
  'southern-eagle-ray': {
    otherNames: 'Myliobatis australis',
    features:
      'Cor de azeitona ou amarelado, com barras e manchas cinzento-azuladas, asas pontiagudas e cabeça romba.',
  },
  'bull-ray': {
    otherNames: '',
    features:
      'Asas pontiagudas, focinho em bico de pato e riscas azuladas a atravessar o dorso.',
  },
  'whitespotted-eagle-ray': {
    otherNames: 'Raia-águia-pintada',
    features:
      'Escuro, com pintas ou anéis brancos, focinho de pato e cauda muito longa. Vive no Atlântico.',
  },
  'ocellated-eagle-ray': {
    otherNames: 'Raia-águia-pintada',
    features:
      'Escuro, com pintas brancas, focinho de pato e cauda muito longa. Vive no Índico e no Pacífico.',
  },
  'spiny-butterfly-ray': {
    otherNames: 'Raia-borboleta',
    features:
      'Um losango marmoreado e muito achatado, com cerca do dobro da largura em relação ao comprimento e uma cauda minúscula.',
  },
  'marbled-electric-ray': {
    otherNames: 'Raia-elétrica',
    features:
      'Redonda, mole e marmoreada de castanho, de cauda grossa. Pode dar choques elétricos.',
  },
  'common-torpedo': {
    otherNames: 'Tremelga',
    features:
      'Redonda e cor de ferrugem, em geral com cinco ocelos azuis. Pode dar choques elétricos.',
  },
  'atlantic-torpedo-ray': {
    otherNames: '',
    features:
      'Grande, redonda e cor de ardósia ou castanho-escura, com cauda em remo. Pode dar choques fortes.',
  },
  'common-stingaree': {
    otherNames: '',
    features:
      'Pequena, arredondada e castanha lisa. A cauda curta tem um ferrão venenoso e acaba numa barbatana em forma de folha.',
  },
  'southern-fiddler-ray': {
    otherNames: '',
    features:
      'Disco oval e cauda de tubarão. Entre as faixas claras de orla escura há três riscas curtas atrás dos olhos.',
  },
  'eastern-shovelnose-ray': {
    otherNames: '',
    features:
      'Focinho longo e triangular de lados translúcidos, e cauda de tubarão com duas dorsais.',
  },
  'common-guitarfish': {
    otherNames: 'Peixe-viola, peixe-guitarra',
    features:
      'Cor de caqui e em forma de cunha, com uma fila de pequenos espinhos no dorso e cauda de tubarão.',
  },
  'bottlenose-wedgefish': {
    otherNames: '',
    features:
      'Parece um tubarão, de cabeça achatada e pontiaguda e barbatanas altas. Tem muitas vezes três pintas brancas em fila sobre uma mancha escura no ombro.',
  },
  'largetooth-sawfish': {
    otherNames: 'Espadarte-serra',
    features:
      'Uma serra larga, de dentes a espaços regulares e sem barbilhos. A primeira dorsal nasce bem à frente das pélvicas.',
  },
  elephantfish: {
    otherNames: 'Quimera-elefante',
    features:
      'Prateado com manchas escuras, grandes barbatanas como asas e focinho em forma de enxada.',
  },
  rabbitfish: {
    otherNames: 'Ratazana, peixe-rato',
    features:
      'Marmoreada de prata e castanho, de olhos enormes, espinho dorsal alto e cauda que acaba num fio.',
  },
};
