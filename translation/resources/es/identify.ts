export const identify = {
  title: 'Identificar',
  next: 'Siguiente',
  cannotTell: 'No lo sé',
  progress: 'Pregunta {{number}} de {{total}}',
  speciesCount_one: '{{count}} especie en esta clave',
  speciesCount_other: '{{count}} especies en esta clave',
  matchCount_one: 'Aún encaja {{count}} especie',
  matchCount_other: 'Aún encajan {{count}} especies',
  partialKey: 'La clave de esta región solo incluye las especies más comunes.',
  region: {
    title: '¿Dónde la has encontrado?',
    hint: 'Cada región tiene sus propias cápsulas de huevo.',
    change: 'Región: {{name}}',
    useLocation: 'Usar mi ubicación',
    locating: 'Buscando tu ubicación',
    placePin: 'Poner un marcador',
    permission_denied:
      'El acceso a la ubicación está desactivado. Elige una región o pon un marcador.',
    unavailable:
      'No hemos encontrado tu ubicación. Elige una región o pon un marcador.',
  },
  unsupported: {
    title: 'La identificación aún no está disponible aquí',
    message:
      'Llegarán más regiones. Tu hallazgo cuenta igual: regístralo con una foto y nuestro equipo lo revisará.',
    record: 'Registrar sin identificar',
    changeRegion: 'Elegir otra región',
  },
  questions: {
    shape: {
      title: '¿Qué forma tiene la cápsula?',
      hint: 'Fíjate en el contorno. El color varía demasiado.',
    },
    tendrils: {
      title: '¿Tiene zarcillos?',
      hint: 'Los zarcillos son hilos flexibles que atan la cápsula a las algas. Las puntas rígidas son cuernos.',
    },
    horns: {
      title: '¿Cómo son los cuernos?',
      hint: 'Los cuernos son las puntas rígidas de las esquinas. Si parecen rotos, elige «No lo sé».',
    },
    keels: {
      title: '¿Tiene quillas?',
      hint: 'Las quillas son bordes finos y planos que recorren los dos lados largos de la cápsula.',
    },
    surface: {
      title: '¿Cómo es la superficie?',
      hint: 'Quita la arena y toca las dos caras.',
    },
    length: {
      title: '¿Cuánto mide de largo?',
      hint: 'Mide por el centro. Incluye las membranas de los extremos, pero no los cuernos ni los zarcillos.',
    },
  },
  options: {
    shape: {
      rectangular: {
        label: 'Cojín',
        description: 'Con cuatro cuernos',
      },
      purse: {
        label: 'Bolsita',
        description: 'Como un jarrón fino',
      },
      spiral: {
        label: 'Espiral',
        description: 'Como un sacacorchos',
      },
      oval: {
        label: 'Óvalo',
        description: 'Un saquito redondo',
      },
      spindle: {
        label: 'Huso',
        description: 'Como una hoja',
      },
    },
    tendrils: {
      long_curled: {
        label: 'Largos',
        description: 'Hilos rizados',
      },
      short: {
        label: 'Cortos',
        description: 'Pequeñas hebras',
      },
      fibres: {
        label: 'Fibras',
        description: 'Como mechones',
      },
      none: {
        label: 'Ninguno',
        description: 'Sin hilos',
      },
    },
    horns: {
      medium_subequal: {
        label: 'Todos iguales',
        description: 'Longitud media',
      },
      one_pair_long: {
        label: 'Dos más largos',
        description: 'Un par largo',
      },
      short: {
        label: 'Cortos',
        description: 'Puntitas o ganchos',
      },
      none: {
        label: 'Ninguno',
        description: 'Sin puntas rígidas',
      },
    },
    keels: {
      present: {
        label: 'Con quillas',
        description: 'Bordes planos',
      },
      absent: {
        label: 'Sin quillas',
        description: 'Lados redondeados',
      },
      spiral_flanges: {
        label: 'Volantes',
        description: 'En espiral',
      },
    },
    surface: {
      smooth: {
        label: 'Lisa',
        description: 'Como cuero',
      },
      fibrous: {
        label: 'Fibrosa',
        description: 'Corteza o fieltro',
      },
      rough_lattice: {
        label: 'Áspera',
        description: 'De grano fino',
      },
      transverse_ridges: {
        label: 'Con crestas',
        description: 'De lado a lado',
      },
    },
  },
  length: {
    condition: '¿Está mojada o seca?',
    soaked: 'Mojada',
    dry: 'Seca',
    soakedHint:
      'Las cápsulas encogen al secarse. Si la tuya está quebradiza, elige «Seca».',
    dryHint:
      'Estas medidas cuentan con que ha encogido. Es más fiable dejar una cápsula vacía dos horas en remojo.',
  },
  result: {
    title_one: '{{count}} especie probable',
    title_other: '{{count}} especies probables',
    uncertainTitle: '{{total}} especies parecidas',
    startAgain: 'Empezar de nuevo',
    bestMatch: 'La más probable',
    bestGuess: 'Probable, sin certeza',
    alsoPossible: 'También posible',
    uncertain:
      'Tus respuestas encajan con {{total}} especies. Compara las imágenes y añade una foto a tu registro.',
    noneOfThese: 'Ninguna de estas',
    unsure: 'Con dudas',
    record: 'Registrar',
  },
  notEggCase: {
    title: '¿No es una cápsula?',
    introduction:
      'Las cápsulas de huevo de tiburones y rayas son resistentes, correosas y simétricas. Estos hallazgos se confunden a menudo con ellas y no hace falta registrarlos.',
    whelkEggs: {
      name: 'Puesta de bocina',
      description:
        'Una bola pálida y muy ligera de muchas celdillas como de papel.',
    },
    seaweed: {
      name: 'Algas',
      description:
        'El fuco seco también se vuelve negro. Busca un nervio central, ramas y vesículas redondas.',
    },
    cuttlefishEggs: {
      name: 'Huevos de sepia',
      description:
        'Un racimo de uvas negras, blandas y puntiagudas. Devuélvelas al mar.',
    },
    squidEggs: {
      name: 'Huevos de calamar',
      description: 'Un manojo de dedos blancos y gelatinosos.',
    },
    moonSnailEggs: {
      name: 'Puesta de caracol luna',
      description:
        'Un collar de arena o, en Australia, una salchicha curva de gelatina transparente.',
    },
  },
  liveEmbryo: {
    title: '¿Hay un embrión vivo?',
    introduction:
      'Una cápsula eclosionada es ligera y tiene una ranura en un extremo. Si la tuya está cerrada y pesa, puede que dentro crezca una cría de tiburón o de raya.',
    keepWet:
      'Mantenla mojada con agua de mar. No la abras, no te la lleves ni la metas en agua dulce.',
    leaveAttached: 'Si está sujeta a un alga o a una roca, déjala donde está.',
    returnToSea:
      'Si está suelta, devuélvela al mar con cuidado, pero solo si no corres peligro.',
    record:
      'Haz una foto rápida y regístrala como sin eclosionar y con embrión.',
  },
};
