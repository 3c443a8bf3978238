export const cardFacts = {
  'smallspotted-catshark': {
    diet: 'Cangrejos y gusanos',
    firstFact: 'Su piel es tan áspera que antes se usaba para pulir madera.',
    secondFact:
      'La hembra nada en círculos alrededor de las algas para atar cada cápsula con sus zarcillos.',
  },
  'basking-shark': {
    diet: 'Plancton',
    firstFact:
      'Es el segundo pez más grande del mundo. Solo lo supera el tiburón ballena.',
    secondFact:
      'Nada con la boca muy abierta y filtra animales diminutos con sus branquiespinas.',
  },
  'common-thresher': {
    diet: 'Peces de cardumen',
    firstFact:
      'Casi la mitad de este tiburón es cola, y la sacude como un látigo para aturdir a los peces.',
    secondFact: 'Puede saltar entero fuera del agua, con cola y todo.',
  },
  'thornback-ray': {
    diet: 'Cangrejos y camarones',
    firstFact:
      'Sus espinas más grandes nacen de bases redondas como botones: son sus «clavos».',
    secondFact:
      'Pertenece a un grupo de rayas que ponen huevos. Las demás paren crías ya formadas.',
  },
  'blue-shark': {
    diet: 'Calamares y peces',
    firstFact:
      'Con sus aletas largas como alas, cruza el Atlántico planeando en las corrientes.',
    secondFact:
      'Lo normal son camadas de unas 30 crías, pero se han contado más de 100.',
  },
  'port-jackson-shark': {
    diet: 'Erizos y marisco',
    firstFact:
      'Tiene dientes puntiagudos delante, para sujetar, y planos detrás, para triturar.',
    secondFact:
      'Los adultos migran cientos de kilómetros y cada invierno vuelven a criar al mismo arrecife.',
  },
  nursehound: {
    diet: 'Pulpos, cangrejos y peces',
    firstFact:
      'Cada uno tiene su propio dibujo de manchas, así que se le puede reconocer en una foto.',
    secondFact: 'La cría pasa hasta un año en su cápsula antes de nacer.',
  },
  spurdog: {
    diet: 'Peces y calamares',
    firstFact:
      'Una espina algo venenosa protege la parte delantera de cada aleta dorsal.',
    secondFact:
      'Su gestación dura hasta dos años, más o menos como la de una elefanta.',
  },
  'spotted-ray': {
    diet: 'Camarones y cangrejos',
    firstFact:
      'Toma agua por unos orificios situados tras los ojos, y así respira tumbada en la arena.',
    secondFact:
      'Sus crías nacen a los cinco o seis meses, como copias en miniatura de sus padres.',
  },
  'starry-smoothhound': {
    diet: 'Cangrejos',
    firstFact:
      'Sus dientes, planos como adoquines, están hechos para romper caparazones.',
    secondFact:
      'Algunas pasan el verano en el mar del Norte y en invierno bajan hasta el golfo de Vizcaya.',
  },
  'blacktip-reef-shark': {
    diet: 'Peces de arrecife',
    firstFact:
      'El borde de la mancha negra de su aleta dorsal es tan único como una huella dactilar.',
    secondFact:
      'Las crías crecen donde el agua apenas llega al tobillo y no entran los tiburones grandes.',
  },
  'undulate-ray': {
    diet: 'Cangrejos',
    firstFact:
      'Las líneas onduladas del dorso desdibujan su silueta sobre la arena y la grava.',
    secondFact:
      'Es muy casera: quienes bucean ven a las mismas rayas en el mismo sitio año tras año.',
  },
  tope: {
    diet: 'Peces y calamares',
    firstFact: 'Crece despacio y puede vivir más de 50 años.',
    secondFact:
      'Cazones marcados en Gran Bretaña han aparecido en Islandia y en Canarias.',
  },
  'draughtboard-shark': {
    diet: 'Cangrejos y pulpos',
    firstFact:
      'Si se siente amenazado, traga agua y se hincha, y cuesta mucho sacarlo de su grieta.',
    secondFact:
      'Lo apodan «Sleepy Joe» porque puede pasar días enteros sin moverse.',
  },
  'blackmouth-catshark': {
    diet: 'Camarones y pececillos',
    firstFact: 'El interior de su boca es negro de verdad.',
    secondFact:
      'Casi todas las pintarrojas llevan dos huevos a la vez. Esta puede llevar una docena.',
  },
  'common-stingray': {
    diet: 'Cangrejos y camarones',
    firstFact:
      'Su aguijón serrado solo le sirve para defenderse, y si lo pierde le crece otro.',
    secondFact:
      'Antes de nacer, las crías se alimentan de una «leche» nutritiva que se produce en el útero.',
  },
  'whitetip-reef-shark': {
    diet: 'Peces y pulpos',
    firstFact:
      'Bombea agua sobre sus branquias, así que puede descansar todo el día en una cueva.',
    secondFact:
      'De noche se cuela por las grietas del coral para alcanzar a los peces escondidos.',
  },
  porbeagle: {
    diet: 'Peces y calamares',
    firstFact:
      'Mantiene los músculos varios grados más calientes que el mar, y así es veloz en agua fría.',
    secondFact:
      'Se los ha visto revolcarse entre las algas y perseguirse, al parecer jugando.',
  },
  'blonde-ray': {
    diet: 'Lanzones y camarones',
    firstFact:
      'Los poros de su hocico captan la débil electricidad de las presas ocultas en la arena.',
    secondFact:
      'Su cápsula llena la palma de una mano y protege al embrión durante unos siete meses.',
  },
  elephantfish: {
    diet: 'Marisco',
    firstFact:
      'Su hocico en forma de azada es un detector de animales enterrados en el fango.',
    secondFact:
      'Es una quimera. Sus antepasados se separaron de los tiburones hace unos 400 millones de años.',
  },
  'varied-carpetshark': {
    diet: 'Marisco',
    firstFact: 'Su banda negra salpicada de puntos blancos parece un collar.',
    secondFact:
      'Solo vive en el sur de Australia, donde se esconde de día y caza de noche.',
  },
  'common-torpedo': {
    diet: 'Pececillos',
    firstFact:
      'Dos órganos de su disco, con forma de riñón, dan descargas de hasta 200 voltios.',
    secondFact:
      'Los médicos romanos recetaban la descarga de una tembladera viva contra el dolor de cabeza y la gota.',
  },
  'bluespotted-ribbontail-ray': {
    diet: 'Gusanos y marisco',
    firstFact:
      'Su azul se debe a estructuras microscópicas de la piel, no a un pigmento.',
    secondFact:
      'Sube con la marea a comer en los arenales y se refugia bajo el coral cuando baja el agua.',
  },
  'largetooth-sawfish': {
    diet: 'Peces y gambas',
    firstFact:
      'Su sierra detecta y golpea a las presas, pero se enreda con mucha facilidad en las redes.',
    secondFact:
      'Los jóvenes pasan sus primeros años en ríos, a veces a cientos de kilómetros del mar.',
  },
  'cuckoo-ray': {
    diet: 'Camarones y pececillos',
    firstFact:
      'Las dos llamativas manchas de sus alas quizá parezcan los ojos de un animal mucho mayor.',
    secondFact: 'Una hembra puede poner unos 100 huevos al año.',
  },
  'epaulette-shark': {
    diet: 'Gusanos y cangrejos',
    firstFact:
      'Camina sobre sus aletas en forma de remo, incluso por el arrecife que la marea deja en seco.',
    secondFact: 'Puede aguantar horas en una charca con muy poco oxígeno.',
  },
  'common-sawshark': {
    diet: 'Pececillos y camarones',
    firstFact:
      'Los dos largos barbillones de su sierra rozan el fondo mientras busca comida.',
    secondFact:
      'Las crías nacen con los dientes de la sierra plegados, lo que protege a su madre.',
  },
  'crested-hornshark': {
    diet: 'Erizos de mar',
    firstFact: 'Comer erizos morados puede teñirle los dientes de rosa.',
    secondFact:
      'A veces se come los huevos de su pariente, el tiburón de Port Jackson.',
  },
  'shortfin-mako': {
    diet: 'Peces y calamares',
    firstFact:
      'Sus músculos calientes y su cola de media luna lo convierten en el tiburón más rápido.',
    secondFact: 'Caza a otros velocistas, como el atún y el pez espada.',
  },
  'small-eyed-ray': {
    diet: 'Pececillos',
    firstFact: 'Sus líneas claras parecen trazadas a pincel.',
    secondFact:
      'Prefiere unas pocas bahías y estuarios arenosos. El canal de Bristol es uno de sus bastiones.',
  },
  'spotted-wobbegong': {
    diet: 'Peces y pulpos',
    firstFact:
      'Los flecos de su boca, parecidos a algas, ocultan el contorno de las mandíbulas.',
    secondFact:
      'Espera quieto como una alfombra y succiona en una fracción de segundo al pez que pasa.',
  },
  'zebra-shark': {
    diet: 'Caracoles y cangrejos',
    firstFact: 'Nace con rayas de cebra y de adulto luce manchas de leopardo.',
    secondFact:
      'En acuarios, algunas hembras han tenido crías sin ningún macho.',
  },
  'broadnose-sevengill-shark': {
    diet: 'Tiburones, rayas y focas',
    firstFact:
      'Casi todos los tiburones tienen cinco hendiduras branquiales a cada lado. Este tiene siete.',
    secondFact: 'A veces colaboran en grupo para rodear a una foca.',
  },
  'sand-tiger-shark': {
    diet: 'Peces y rayas',
    firstFact:
      'Traga aire en la superficie para quedarse suspendido casi sin moverse.',
    secondFact:
      'En cada uno de sus dos úteros, el embrión mayor se come a los demás: nacen dos crías como mucho.',
  },
  'brownbanded-bamboo-shark': {
    diet: 'Cangrejos y gusanos',
    firstFact:
      'Sus marcadas bandas juveniles se vuelven de un marrón liso al crecer.',
    secondFact:
      'Dentro de la cápsula, el embrión se queda inmóvil si nota el campo eléctrico de un depredador.',
  },
  rabbitfish: {
    diet: 'Cangrejos y moluscos',
    firstFact:
      'Mordisquea con unas placas dentales que nunca dejan de crecer y parecen dientes de conejo.',
    secondFact:
      'Bate sus grandes aletas como alas, normalmente a cientos de metros de profundidad.',
  },
  'southern-fiddler-ray': {
    diet: 'Cangrejos y camarones',
    firstFact:
      'Su silueta y su dibujo recuerdan a un violín o, para mucha gente en Australia, a un banjo.',
    secondFact:
      'Sus huevos eclosionan dentro de la madre, así que nunca verás su cápsula en la playa.',
  },
  'whitespotted-eagle-ray': {
    diet: 'Almejas y caracoles',
    firstFact: 'No hay dos con el mismo dibujo de puntos y anillos.',
    secondFact:
      'Desentierra moluscos con el hocico, los tritura y escupe las conchas.',
  },
  'velvet-belly-lanternshark': {
    diet: 'Kril y pececillos',
    firstFact:
      'Su vientre emite una luz verde azulada que oculta su silueta a quien caza desde abajo.',
    secondFact:
      'También ilumina las espinas del dorso, seguramente como advertencia.',
  },
  'bull-shark': {
    diet: 'Peces y otros tiburones',
    firstFact:
      'Sus riñones se adaptan para que pueda pasar del mar al agua dulce.',
    secondFact: 'Se ha encontrado en Perú, más de 3500 km Amazonas arriba.',
  },
  'scalloped-hammerhead': {
    diet: 'Peces y calamares',
    firstFact:
      'En las inmersiones profundas parece aguantar la respiración: cierra las branquias para no enfriarse.',
    secondFact:
      'De día pueden reunirse por cientos en torno a los montes submarinos.',
  },
  'flapper-skate': {
    diet: 'Peces y cangrejos',
    firstFact:
      'Es la raya ovípara más grande del mundo, con hasta dos metros de envergadura.',
    secondFact:
      'Su cápsula gigante pasa unos 18 meses en el fondo antes de eclosionar.',
  },
  'oceanic-whitetip-shark': {
    diet: 'Peces y calamares',
    firstFact:
      'Su nombre científico, longimanus, significa «manos largas», por sus enormes aletas.',
    secondFact:
      'Los peces piloto, con sus franjas, suelen escoltarlo en mar abierto.',
  },
  'tiger-shark': {
    diet: 'Casi de todo',
    firstFact:
      'Sus dientes, serrados y con muesca, pueden cortar el caparazón de una tortuga.',
    secondFact:
      'Unos tiburones tigre con cámaras ayudaron a cartografiar una inmensa pradera marina en las Bahamas.',
  },
  angelshark: {
    diet: 'Peces planos',
    firstFact:
      'Enterrado en la arena hasta los ojos, atrapa en una fracción de segundo al pez que pasa.',
    secondFact:
      'Antes era común desde Noruega hasta el norte de África. Hoy su principal refugio es Canarias.',
  },
  'oceanic-manta-ray': {
    diet: 'Plancton',
    firstFact:
      'Es la mayor de las rayas y tiene el cerebro más grande de todos los peces.',
    secondFact: 'Da volteretas para no salirse de una buena nube de plancton.',
  },
  'great-hammerhead': {
    diet: 'Pastinacas',
    firstFact: 'Suele nadar ladeado y usa su alta aleta dorsal como un ala.',
    secondFact: 'Sujeta a las pastinacas contra el fondo con el martillo.',
  },
  'greenland-shark': {
    diet: 'Peces y focas',
    firstFact: 'Podría vivir 270 años o más, más que ningún otro vertebrado.',
    secondFact: 'Nada bajo el hielo ártico más despacio de lo que tú caminas.',
  },
  'white-shark': {
    diet: 'Peces y focas',
    firstFact:
      'El aceite de su enorme hígado le da energía para cruzar océanos enteros.',
    secondFact:
      'Una hembra nadó de Sudáfrica a Australia y volvió en nueve meses.',
  },
  'whale-shark': {
    diet: 'Plancton',
    firstFact:
      'El pez más grande del mundo tiene diminutos dentículos hasta en los ojos.',
    secondFact:
      'Sus puntos se comparan con un método que se inventó para las estrellas.',
  },
};
