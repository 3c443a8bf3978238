export const species = {
  'smallspotted-catshark': {
    otherNames: 'Pintarroja común, gato marino',
    features:
      'Esbelta y de color arena, salpicada de pequeñas manchas oscuras. Las solapas nasales llegan a la boca.',
  },
  nursehound: {
    otherNames: 'Gata',
    features:
      'Una pintarroja robusta de manchas grandes, algunas como rosetas. Las solapas nasales no llegan a la boca.',
  },
  'blackmouth-catshark': {
    otherNames: 'Olayo, bocanegra',
    features:
      'Manchas pardas de borde claro, boca negra por dentro y una cresta serrada sobre la cola.',
  },
  'port-jackson-shark': {
    otherNames: 'Dormilón toro',
    features:
      'Unas bandas oscuras dibujan un arnés en cada costado. Cabeza roma, crestas bajas sobre los ojos y una espina en cada dorsal.',
  },
  'crested-hornshark': {
    otherNames: '',
    features:
      'Crestas altas que acaban de golpe tras los ojos. Bandas dorsales anchas y difusas en vez de arnés.',
  },
  'draughtboard-shark': {
    otherNames: '',
    features:
      'Robusto y de cabeza ancha, ajedrezado de manchas oscuras y motas claras. Tiene una mancha oscura bajo cada ojo.',
  },
  'whitefin-swellshark': {
    otherNames: '',
    features:
      'Robusto y de cabeza ancha, con nueve o diez bandas dorsales oscuras y un fino borde claro en las aletas.',
  },
  'grey-spotted-catshark': {
    otherNames: '',
    features:
      'Pequeño, esbelto y grisáceo, con bandas dorsales tenues, lunares pardos espaciados y motas blanquecinas.',
  },
  'orange-spotted-catshark': {
    otherNames: '',
    features:
      'Pequeño y marrón claro. Sus manchas marrón oscuro tienen un halo naranja.',
  },
  'gulf-catshark': {
    otherNames: '',
    features:
      'Pequeño y jaspeado de color chocolate, con bandas dorsales tenues y muchos puntitos blancos.',
  },
  'sawtail-catshark': {
    otherNames: '',
    features:
      'Esbelta y gris, con bandas dorsales oscuras de borde claro. Tiene crestas serradas en ambos bordes de la cola.',
  },
  'australian-marbled-catshark': {
    otherNames: '',
    features:
      'Muy esbelto y pálido, con bandas dorsales grises perfiladas por puntitos negros.',
  },
  'varied-carpetshark': {
    otherNames: '',
    features:
      'Larga y esbelta, con un collar negro cuajado de puntos blancos y manchas negras en las aletas.',
  },
  'rusty-carpetshark': {
    otherNames: '',
    features:
      'Larga, esbelta y pardo grisácea, con un collar tenue y muchas manchas marrón oscuro.',
  },
  'collared-carpetshark': {
    otherNames: '',
    features:
      'Larga y esbelta, con un collar marrón liso y bien definido y unas pocas manchas oscuras grandes.',
  },
  'brownbanded-bamboo-shark': {
    otherNames: 'Tiburón bambú',
    features:
      'Los jóvenes tienen bandas marcadas y los adultos son marrón liso. Barbillones cortos y dorsales de borde trasero cóncavo.',
  },
  'epaulette-shark': {
    otherNames: 'Tiburón charretera, pintarroja colilarga ocelada',
    features:
      'Una gran mancha negra con aro blanco tras cada pectoral. Esbelta y de cola muy larga.',
  },
  'zebra-shark': {
    otherNames: 'Tiburón acebrado, Stegostoma fasciatum',
    features:
      'Amarillento, con manchas oscuras y crestas a lo largo del cuerpo. La cola es casi la mitad de su longitud.',
  },
  'basking-shark': {
    otherNames: 'Peregrino, marrajo gigante',
    features:
      'Enorme y pardo grisáceo, con hendiduras branquiales que casi rodean la cabeza. Pueden asomar a la vez hocico, dorsal y punta de la cola.',
  },
  'whale-shark': {
    otherNames: '',
    features:
      'Enorme, de cabeza ancha y plana, con una cuadrícula de puntos y líneas blancas sobre el dorso oscuro.',
  },
  'white-shark': {
    otherNames: 'Jaquetón blanco, gran blanco',
    features:
      'Cuerpo macizo, hocico cónico y ojos negros. Una línea nítida e irregular separa el dorso gris del vientre blanco.',
  },
  'shortfin-mako': {
    otherNames: 'Marrajo dientuso, mako',
    features:
      'Azul metálico, con hocico puntiagudo, cola de media luna y dientes visibles con la boca cerrada.',
  },
  porbeagle: {
    otherNames: 'Marrajo sardinero',
    features:
      'Robusto y gris azulado, con una mancha blanca en la parte trasera de la base de la primera dorsal.',
  },
  'common-thresher': {
    otherNames: 'Zorro, pez zorro',
    features:
      'La cola es tan larga como el cuerpo. El blanco del vientre sube por encima de las pectorales.',
  },
  'bigeye-thresher': {
    otherNames: 'Zorro negro',
    features:
      'Cola muy larga, ojos enormes que miran hacia arriba y un surco profundo a cada lado de la cabeza.',
  },
  'pelagic-thresher': {
    otherNames: '',
    features:
      'Cola muy larga y pectorales rectas de punta redondeada, sin blanco por encima.',
  },
  'sand-tiger-shark': {
    otherNames: 'Toro bacota',
    features:
      'Corpulento y bronceado, a menudo con manchas rojizas. Le asoman dientes como agujas y sus dos dorsales son casi iguales.',
  },
  'blue-shark': {
    otherNames: 'Tiburón azul, quenlla',
    features:
      'Estilizada y azul añil, de hocico largo y pectorales muy largas y estrechas.',
  },
  'tiger-shark': {
    otherNames: 'Tintorera tigre',
    features:
      'Hocico ancho y cuadrado, y barras oscuras en los costados que se borran con la edad.',
  },
  'bull-shark': {
    otherNames: 'Lamia, tiburón del Zambeze',
    features:
      'Robusto y gris liso, de hocico muy corto y romo, ojos pequeños y sin cresta entre las dorsales.',
  },
  'oceanic-whitetip-shark': {
    otherNames: 'Jaquetón de ley, tiburón oceánico de puntas blancas',
    features:
      'Gran dorsal redondeada y largas pectorales como remos, todas con la punta jaspeada de blanco.',
  },
  'silky-shark': {
    otherNames: 'Tiburón jaquetón',
    features:
      'Esbelto y lustroso. La primera dorsal, baja y redondeada, nace por detrás de las largas pectorales.',
  },
  'bronze-whaler': {
    otherNames: 'Jaquetón cobre',
    features:
      'De bronce a gris oliva, con una franja clara en el costado y normalmente sin cresta entre las dorsales.',
  },
  'dusky-shark': {
    otherNames: 'Jaquetón lobo',
    features:
      'Grande y gris, con hocico redondeado, pectorales curvas y una cresta baja entre las dorsales.',
  },
  'sandbar-shark': {
    otherNames: 'Tiburón gris, jaquetón de Milberto',
    features: 'Primera dorsal muy alta y adelantada, sobre las pectorales.',
  },
  'blacktip-shark': {
    otherNames: 'Jaquetón manchado',
    features:
      'Hocico puntiagudo y banda blanca en el costado. Casi todas las aletas tienen la punta negra, pero la anal no suele tenerla.',
  },
  'blacktip-reef-shark': {
    otherNames: 'Tiburón de arrecife de puntas negras',
    features:
      'Pardo arenoso. La dorsal tiene la punta muy negra, con una banda clara debajo.',
  },
  'grey-reef-shark': {
    otherNames: 'Tiburón de arrecifes',
    features:
      'Gris, con una ancha banda negra en todo el borde trasero de la cola.',
  },
  'galapagos-shark': {
    otherNames: '',
    features:
      'Pardo grisáceo, con la primera dorsal alta y bastante recta, una cresta detrás y sin marcas llamativas.',
  },
  'whitetip-reef-shark': {
    otherNames: 'Tiburón coralero ñato',
    features:
      'Esbelto y de cabeza roma, con puntas muy blancas en la primera dorsal y la cola. Suele reposar en el fondo.',
  },
  'lemon-shark': {
    otherNames: 'Tiburón galano',
    features:
      'Robusto y pardo amarillento, de hocico corto y con dos dorsales casi iguales.',
  },
  'scalloped-hammerhead': {
    otherNames: 'Tiburón martillo común',
    features:
      'El frente del martillo es arqueado y ondulado, con una muesca en el centro.',
  },
  'great-hammerhead': {
    otherNames: 'Tiburón martillo gigante',
    features:
      'Martillo casi recto con muesca central, y una dorsal muy alta en forma de hoz.',
  },
  'smooth-hammerhead': {
    otherNames: 'Tiburón martillo liso, pez martillo',
    features:
      'El frente del martillo es una sola curva amplia, sin muesca en el centro.',
  },
  tope: {
    otherNames: 'Tollo',
    features:
      'Esbelto y gris liso, con hocico largo, segunda dorsal pequeña y cola muy escotada.',
  },
  'starry-smoothhound': {
    otherNames: 'Musola dentuda, musola estrellada',
    features:
      'Gris, casi siempre con puntitos blancos, aunque pueden faltar. Dos dorsales grandes y dientes planos.',
  },
  'common-smoothhound': {
    otherNames: 'Musola lisa',
    features:
      'Gris lisa, con dos dorsales grandes y dientes planos. En el norte de Europa, los ejemplares sin puntos son casi siempre musolas pintas.',
  },
  'gummy-shark': {
    otherNames: '',
    features:
      'Esbelta y gris bronce, con puntitos blancos, dos dorsales grandes y dientes planos.',
  },
  'leopard-shark': {
    otherNames: 'Tollo leopardo',
    features:
      'Bronce plateado, con bandas dorsales y manchas negras muy marcadas. Vive en la costa pacífica de Norteamérica.',
  },
  spurdog: {
    otherNames: 'Galludo',
    features:
      'Gris, con puntos blancos dispersos. Tiene una espina delante de cada dorsal y carece de aleta anal.',
  },
  'velvet-belly-lanternshark': {
    otherNames: 'Tiburón linterna',
    features:
      'Pequeño y pardo, de vientre negro bien delimitado, grandes ojos verdes y una espina en cada dorsal.',
  },
  'greenland-shark': {
    otherNames: 'Tollo de Groenlandia, tiburón boreal',
    features:
      'Macizo y jaspeado de gris y pardo, con hocico redondeado, ojos diminutos y dos dorsales pequeñas y bajas.',
  },
  angelshark: {
    otherNames: 'Tiburón ángel, pez ángel',
    features:
      'Plano y de color arena, con la boca justo al frente. A diferencia de las rayas, sus alas están separadas de la cabeza.',
  },
  'australian-angelshark': {
    otherNames: '',
    features:
      'Plano y de color arena con motas blancas, barbillones con flecos y manchas oscuras en el lóbulo inferior de la cola.',
  },
  'bluntnose-sixgill-shark': {
    otherNames: 'Tiburón de seis branquias',
    features:
      'Seis hendiduras branquiales, ojos verdes y una sola dorsal, muy retrasada.',
  },
  'broadnose-sevengill-shark': {
    otherNames: 'Gatopardo, tiburón de siete branquias',
    features:
      'Siete hendiduras branquiales, cabeza ancha y roma, motas oscuras y una sola dorsal, muy retrasada.',
  },
  'common-sawshark': {
    otherNames: '',
    features:
      'Una sierra dentada con dos largos barbillones hacia la mitad. Las hendiduras branquiales están a los lados de la cabeza.',
  },
  'spotted-wobbegong': {
    otherNames: 'Tiburón alfombra manchado',
    features:
      'Plano, con flecos de piel en torno a la boca y bandas dorsales oscuras con anillos blancos.',
  },
  'ornate-wobbegong': {
    otherNames: '',
    features:
      'Un tapicero pequeño, con bandas dorsales dentadas de borde negro y pocos flecos de piel.',
  },
  'gulf-wobbegong': {
    otherNames: '',
    features:
      'Un tapicero grande, con bandas dorsales de borde negro, zonas azuladas y dos bultitos sobre cada ojo.',
  },
  'tasselled-wobbegong': {
    otherNames: '',
    features:
      'Muy plano, con un fino mosaico y una barba continua de flecos ramificados.',
  },
  'nurse-shark': {
    otherNames: 'Gata nodriza',
    features:
      'Marrón liso, con dos barbillones, ojos diminutos y dos dorsales redondeadas muy retrasadas.',
  },
  'tawny-nurse-shark': {
    otherNames: 'Gata nodriza atezada',
    features:
      'Pardo arenoso liso, con dos barbillones, dorsales puntiagudas y pectorales en forma de hoz.',
  },
  'thornback-ray': {
    otherNames: 'Raya común',
    features:
      'Romboidal, jaspeada y espinosa, con grandes espinas de base en botón y cola con bandas.',
  },
  'spotted-ray': {
    otherNames: '',
    features:
      'Los puntos oscuros no llegan al borde de las alas. Un corro de puntos suele formar un ocelo en cada ala.',
  },
  'blonde-ray': {
    otherNames: '',
    features:
      'De color arena, con puntitos oscuros hasta el mismo borde de las alas y algunas manchas claras.',
  },
  'undulate-ray': {
    otherNames: 'Raya mosaica, raya ondulada',
    features:
      'Líneas oscuras onduladas, bordeadas de puntos blancos como sartas de perlas.',
  },
  'small-eyed-ray': {
    otherNames: 'Raya colorada',
    features:
      'Ojos llamativamente pequeños y líneas claras paralelas al borde de las alas.',
  },
  'mediterranean-starry-ray': {
    otherNames: '',
    features:
      'Parda, densamente punteada de negro y salpicada de manchas amarillentas mayores.',
  },
  'brown-ray': {
    otherNames: '',
    features:
      'Cada ala tiene un ocelo azul vivo, con un aro azul oscuro y otro amarillo.',
  },
  'speckled-ray': {
    otherNames: '',
    features:
      'Puntitos oscuros entre manchas claras, a menudo con un pequeño ocelo en cada ala.',
  },
  'rough-ray': {
    otherNames: 'Raya peluda',
    features:
      'Redondeada y de dorso áspero. Cada ala tiene un ocelo oscuro con aro amarillo.',
  },
  'cuckoo-ray': {
    otherNames: 'Raya santiaguesa',
    features:
      'Cada ala, redondeada, tiene un gran ocelo negro veteado de amarillo.',
  },
  'sandy-ray': {
    otherNames: '',
    features:
      'Redondeada y pardo rojiza, con entre cuatro y seis manchitas crema simétricas en cada ala.',
  },
  'shagreen-ray': {
    otherNames: '',
    features:
      'Gris uniforme y áspera, con hocico puntiagudo y dos hileras de espinas en la cola.',
  },
  'starry-skate': {
    otherNames: '',
    features:
      'De hocico y cola cortos, cubierta de espinas con base estriada en forma de estrella.',
  },
  'blue-skate': {
    otherNames: 'Raya noruega',
    features:
      'Hocico largo y puntiagudo y ojos amarillo pálido. Cada ala tiene una mancha oscura en un aro amarillento.',
  },
  'flapper-skate': {
    otherNames: 'Noriega',
    features:
      'Muy grande, de hocico largo y puntiagudo y ojos verde oliva. Cada ala tiene un grupo de manchas claras.',
  },
  'longnosed-skate': {
    otherNames: 'Picón',
    features:
      'Hocico larguísimo y estrecho, bordes delanteros muy cóncavos y cara inferior oscura.',
  },
  'white-skate': {
    otherNames: 'Raya blanca',
    features:
      'Muy grande, con un hocico que se afila de golpe. Blanca por debajo, con el borde de las alas oscuro de joven.',
  },
  'melbourne-skate': {
    otherNames: '',
    features:
      'La mayor raya ovípara de Australia: pardo grisácea con motas blancas, hocico ancho y sin espinas junto a los ojos.',
  },
  'australian-thornback-skate': {
    otherNames: '',
    features:
      'Pequeña, redondeada y espinosa, con un hocico corto de punta oscura por debajo.',
  },
  'whitespotted-skate': {
    otherNames: '',
    features:
      'Pardo amarillenta, con puntitos blancos y un hocico puntiagudo más bien largo.',
  },
  'australian-longnose-skate': {
    otherNames: '',
    features: 'Hocico largo y estrecho, y dorso pardusco con puntos y manchas.',
  },
  'peacock-skate': {
    otherNames: '',
    features:
      'Una raya muy pequeña, en forma de corazón, con grupos de finos puntos blancos y cola larga.',
  },
  'oceanic-manta-ray': {
    otherNames: 'Mantarraya, manta oceánica, Manta birostris',
    features:
      'Enorme, con la boca al frente. Los hombros blancos perfilan una T negra, y no hay manchas entre las branquias.',
  },
  'reef-manta-ray': {
    otherNames: 'Manta alfredi',
    features:
      'Los hombros claros perfilan una Y negra. Suele tener manchas oscuras entre las branquias.',
  },
  'spinetail-devil-ray': {
    otherNames: 'Diablo de mar, manta mediterránea',
    features:
      'Como una manta pequeña con la boca debajo, una banda oscura en la cabeza y un aguijón en la base de la cola.',
  },
  'common-stingray': {
    otherNames: 'Raya látigo común, chucho',
    features:
      'Un rombo liso, oliva o gris uniforme. La cola, como un látigo, tiene un aguijón venenoso y carece de dorsal.',
  },
  'pelagic-stingray': {
    otherNames: 'Raya látigo violeta',
    features:
      'Morado oscuro por encima y por debajo, con el borde delantero muy redondeado. Nada en mar abierto.',
  },
  'smooth-stingray': {
    otherNames: '',
    features:
      'Enorme y oscura, con una hilera de puntos blancos en cada ala y una cola corta y gruesa.',
  },
  'southern-stingray': {
    otherNames: 'Dasyatis americana',
    features:
      'Un rombo gris o pardo de alas angulosas, con una hilera de espinitas en el dorso y cola larga.',
  },
  'bluespotted-ribbontail-ray': {
    otherNames: 'Raya de arrecife, raya de manchas azules',
    features:
      'Ovalada y amarillenta, con puntos azul eléctrico y una franja azul a cada lado de la cola.',
  },
  'common-eagle-ray': {
    otherNames: 'Raya águila, ratón',
    features:
      'Marrón oscuro liso, con alas puntiagudas, cabeza elevada, hocico corto y redondeado y cola de látigo.',
  },
  'southern-eagle-ray': {
    otherNames: 'Myliobatis australis',
    features:
      'Oliva o amarillenta, con barras y manchas gris azulado, alas puntiagudas y cabeza roma.',
  },
  'bull-ray': {
    otherNames: 'Chucho vaca',
    features:
      'Alas puntiagudas, hocico como un pico de pato y franjas azuladas de lado a lado del dorso.',
  },
  'whitespotted-eagle-ray': {
    otherNames: 'Raya águila moteada',
    features:
      'Oscuro, con puntos o anillos blancos, hocico de pato y cola muy larga. Vive en el Atlántico.',
  },
  'ocellated-eagle-ray': {
    otherNames: 'Raya águila moteada',
    features:
      'Oscuro, con puntos blancos, hocico de pato y cola muy larga. Vive en el Índico y el Pacífico.',
  },
  'spiny-butterfly-ray': {
    otherNames: 'Mantelina',
    features:
      'Un rombo jaspeado y muy plano, casi el doble de ancho que de largo, con una cola diminuta.',
  },
  'marbled-electric-ray': {
    otherNames: 'Tremolina mármol, tremielga',
    features:
      'Redonda, blanda y jaspeada de pardo, con cola gruesa. Puede dar descargas eléctricas.',
  },
  'common-torpedo': {
    otherNames: 'Tremolina, torpedo',
    features:
      'Redonda y pardo rojiza, normalmente con cinco ocelos azules. Puede dar descargas eléctricas.',
  },
  'atlantic-torpedo-ray': {
    otherNames: 'Tremolina negra',
    features:
      'Grande, redonda y de color pizarra o marrón oscuro liso, con cola de remo. Puede dar fuertes descargas.',
  },
  'common-stingaree': {
    otherNames: '',
    features:
      'Pequeña, redondeada y marrón lisa. La cola, corta, tiene un aguijón venenoso y acaba en una aleta con forma de hoja.',
  },
  'southern-fiddler-ray': {
    otherNames: '',
    features:
      'Disco ovalado y cola de tiburón. Entre sus bandas claras de borde oscuro hay tres franjas cortas tras los ojos.',
  },
  'eastern-shovelnose-ray': {
    otherNames: '',
    features:
      'Hocico largo y triangular de lados translúcidos, y cola de tiburón con dos dorsales.',
  },
  'common-guitarfish': {
    otherNames: 'Guitarra',
    features:
      'De color caqui y en forma de cuña, con una hilera de espinitas en el dorso y cola de tiburón.',
  },
  'bottlenose-wedgefish': {
    otherNames: '',
    features:
      'Parece un tiburón, de cabeza plana y puntiaguda y aletas altas. Suele tener tres puntos blancos en fila sobre una mancha oscura del hombro.',
  },
  'largetooth-sawfish': {
    otherNames: '',
    features:
      'Una sierra ancha, de dientes equidistantes y sin barbillones. La primera dorsal nace muy por delante de las pélvicas.',
  },
  elephantfish: {
    otherNames: 'Quimera elefante',
    features:
      'Plateado con manchas oscuras, grandes aletas como alas y hocico en forma de azada.',
  },
  rabbitfish: {
    otherNames: 'Borrico',
    features:
      'Jaspeada de plata y pardo, con ojos enormes, una alta espina dorsal y una cola que acaba en un hilo.',
  },
};
