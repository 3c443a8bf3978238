export const eggCases = {
  'smallspotted-catshark': {
    description:
      'Una bolsita estrecha, de pared delgada, con un fino rizo en cada esquina. Suele aparecer en marañas.',
    distinction: 'Pequeña y estrecha, con zarcillos finos',
  },
  nursehound: {
    description:
      'Una bolsita robusta, de lados gruesos con finas estrías y zarcillos fuertes y rizados.',
    distinction: 'El doble de grande que la de pintarroja',
  },
  'blackmouth-catshark': {
    description:
      'Una bolsita menuda de aguas profundas. Comprueba que los zarcillos no se hayan roto sin más.',
    distinction: 'Ganchos diminutos en vez de zarcillos',
  },
  'thornback-ray': {
    description:
      'Una cápsula robusta, casi cuadrada, con cuatro cuernos de longitud parecida.',
    distinction: 'Casi cuadrada, con quillas anchas y cuernos iguales',
  },
  'spotted-ray': {
    description:
      'Un rectángulo pequeño y regular con cuatro cuernos parecidos, tan fino que deja pasar la luz.',
    distinction: 'Pequeña y delicada, sin quillas',
  },
  'undulate-ray': {
    description:
      'Un rectángulo resistente sin quillas. De sus bordes suelen colgar fibras, y los cuernos superiores se abren.',
    distinction: 'Mayor que la de raya pintada, con bordes deshilachados',
  },
  'blonde-ray': {
    description:
      'Una cápsula como la palma de la mano, con quillas marcadas y una amplia membrana en cada extremo. Sus largos cuernos superiores suelen romperse.',
    distinction: 'Lisa y como la palma de la mano, con dos cuernos más largos',
  },
  'small-eyed-ray': {
    description:
      'Los cuernos superiores acaban en hilos y los inferiores son ganchos cortos. Solo en costas atlánticas.',
    distinction: 'Se estrecha hacia dos cuernos cortos y ganchudos',
  },
  'cuckoo-ray': {
    description:
      'Una cápsula pequeña y abombada, sin quillas. Enteros, los cuernos superiores son más largos que ella y suelen cruzarse.',
    distinction: 'Redondeada, con dos cuernos curvos muy largos',
  },
  'starry-skate': {
    description:
      'Una cápsula muy pequeña, casi cuadrada y abombada por una cara. Sobre todo en costas del mar del Norte.',
    distinction: 'Muy pequeña y áspera al tacto',
  },
  'blue-skate': {
    description:
      'Una cápsula grande, marrón claro, con una capa como de corteza y cuernos cortos curvados hacia dentro.',
    distinction: 'Como de corteza, de solo 7 u 8 cm de ancho',
  },
  'flapper-skate': {
    description:
      'Una cápsula enorme, con quillas anchas y una capa que se pela como corteza. Sobre todo en Escocia e Irlanda.',
    distinction: 'Como de corteza, de al menos 10 cm de ancho',
  },
  'white-skate': {
    description:
      'Una cápsula muy grande y ancha. Los cuernos superiores son cintas largas y planas; los inferiores, ganchos cortos.',
    distinction: 'Muy grande, de superficie finamente granulada',
  },
  rabbitfish: {
    description:
      'Una cápsula larga y estrecha, en forma de maza, de aguas profundas. Rara vez llega a la orilla.',
    distinction: 'Se afina hasta acabar en un solo hilo',
  },
  'mediterranean-starry-ray': {
    description:
      'Una cápsula mediterránea pequeña, de pared delgada. Cuesta distinguirla de la de raya manchada, así que añade una foto.',
    distinction: 'Pequeña, de pared delgada y quillas estrechas',
  },
  'brown-ray': {
    description:
      'Una cápsula mediterránea pequeña y lisa, con cuatro cuernos parecidos.',
    distinction: 'Sin quillas y menor que la de raya pintada',
  },
  'speckled-ray': {
    description:
      'Un rectángulo pequeño del Mediterráneo occidental. Cuesta distinguirlo de la cápsula de raya estrellada, así que añade una foto.',
    distinction: 'Un rectángulo pequeño con quillas estrechas',
  },
  'rough-ray': {
    description:
      'Una cápsula mediterránea pequeña que solo confirma un ojo experto, así que añade una foto.',
    distinction: 'Algo mayor que la de raya de espejos o estrellada',
  },
  'longnosed-skate': {
    description:
      'Una cápsula grande y rígida, de quillas anchas. Fresca, la cubre un fieltro de fibras amarillentas.',
    distinction: 'Grande y fibrosa, con cuernos muy cortos',
  },
  'port-jackson-shark': {
    description:
      'Un cono marrón oscuro envuelto en dos volantes anchos, como la rosca de un tornillo.',
    distinction: 'Volantes anchos, sin zarcillos largos',
  },
  'crested-hornshark': {
    description:
      'Un sacacorchos de seis o siete vueltas, a menudo anudado a las algas. Nueva Gales del Sur y sur de Queensland.',
    distinction: 'Volantes estrechos y zarcillos largos en la punta',
  },
  'draughtboard-shark': {
    description:
      'Un frasco de color crema con zarcillos rizados, de las costas del sur y de Tasmania.',
    distinction: 'La atraviesan crestas marcadas',
  },
  'varied-carpetshark': {
    description:
      'Una cápsula larga y plana de los arrecifes del sur. La clave no la distingue de la de alfombrera mohosa, así que añade una foto.',
    distinction: 'Larga y plana, con zarcillos rizados',
  },
  'rusty-carpetshark': {
    description:
      'Una cápsula plana de arrecifes y praderas del sur. La clave no la distingue de la de alfombrera colarina, así que añade una foto.',
    distinction: 'Pequeña y plana, a menudo prendida a las algas',
  },
  'whitefin-swellshark': {
    description: 'Un frasco grande y liso de las aguas profundas del sureste.',
    distinction: 'Como la de pejegato australiano, pero sin crestas',
  },
  'grey-spotted-catshark': {
    description:
      'Un jarrón pequeño, plano y pardo amarillento de la costa este.',
    distinction: 'Pequeña, con rizos largos; costa este',
  },
  'orange-spotted-catshark': {
    description: 'Un jarrón pequeño, plano y de color canela de la costa este.',
    distinction: 'Cuernos y zarcillos cortos',
  },
  'gulf-catshark': {
    description:
      'Una bolsita pequeña y lisa con zarcillos largos. Hay poco publicado sobre ella, así que añade una foto.',
    distinction: 'Pequeña, con zarcillos largos; costa sur',
  },
  'sawtail-catshark': {
    description: 'Un jarrón estrecho, plano y amarillento de aguas profundas.',
    distinction: 'Los cuernos inferiores no sobresalen',
  },
  'brownbanded-bamboo-shark': {
    description:
      'Un saquito plano de esquinas redondeadas y fibras como pelos, de las costas del norte.',
    distinction: 'Algo más ancha que la de bamboa ocelada',
  },
  'epaulette-shark': {
    description:
      'Un saquito ovalado y estrecho con fibras pegajosas, de la costa de la Gran Barrera de Coral.',
    distinction: 'Algo más estrecha que la de bamboa estriada',
  },
  'zebra-shark': {
    description:
      'Un saco grueso, marrón oscuro o violáceo, con mechones de fibras a los lados. Costas del norte.',
    distinction: 'La mayor cápsula ovalada, con diferencia',
  },
  elephantfish: {
    description:
      'Un huso con un reborde ancho y acanalado. La cápsula es dorada cuando está fresca y casi negra con el tiempo.',
    distinction: 'Parece una gran hoja de cuero',
  },
  'melbourne-skate': {
    description:
      'Una cápsula grande con fibras en ambas caras y flecos en los extremos, de las costas del sur.',
    distinction: 'Grande y fibrosa, con quillas anchas',
  },
  'australian-thornback-skate': {
    description:
      'Una cápsula pequeña sin quillas. La membrana de un extremo mide unas tres veces la del otro.',
    distinction: 'Fibras tupidas en una sola cara',
  },
  'whitespotted-skate': {
    description:
      'Una cápsula pequeña sin quillas que se estrecha hacia un extremo.',
    distinction: 'Fibras tupidas en ambas caras',
  },
  'australian-longnose-skate': {
    description: 'Una cápsula de raya pequeña y desnuda, del sureste.',
    distinction: 'Con quillas, pero sin capa tupida de fibras',
  },
  'peacock-skate': {
    description: 'Una cápsula diminuta y fibrosa, sin quillas, del sureste.',
    distinction: 'Diminuta, con un par de cuernos muy largos',
  },
};
