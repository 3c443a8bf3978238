export const identify = {
  title: 'Identificar',
  next: 'Seguinte',
  cannotTell: 'Não sei',
  progress: 'Pergunta {{number}} de {{total}}',
  speciesCount_one: '{{count}} espécie nesta chave',
  speciesCount_other: '{{count}} espécies nesta chave',
  matchCount_one: '{{count}} espécie ainda possível',
  matchCount_other: '{{count}} espécies ainda possíveis',
  partialKey: 'A chave desta região só inclui as espécies mais comuns.',
  region: {
    title: 'Onde a encontraste?',
    hint: 'Cada região tem as suas cápsulas de ovos.',
    change: 'Região: {{name}}',
    useLocation: 'Usar localização',
    locating: 'A obter a tua localização',
    placePin: 'Pôr um marcador',
    permission_denied:
      'O acesso à localização está desligado. Escolhe uma região ou põe um marcador.',
    unavailable:
      'Não encontrámos a tua localização. Escolhe uma região ou põe um marcador.',
  },
  unsupported: {
    title: 'A identificação ainda não está disponível aqui',
    message:
      'Virão mais regiões. O teu achado conta na mesma: regista-o com uma foto e a nossa equipa vai analisá-lo.',
    record: 'Registar sem identificar',
    changeRegion: 'Escolher outra região',
  },
  questions: {
    shape: {
      title: 'Que forma tem a cápsula?',
      hint: 'Guia-te pelo contorno. A cor varia demasiado.',
    },
    tendrils: {
      title: 'Tem gavinhas?',
      hint: 'As gavinhas são fios flexíveis que prendem a cápsula às algas. As pontas rígidas são hastes.',
    },
    horns: {
      title: 'Como são as hastes?',
      hint: 'As hastes são as pontas rígidas dos cantos. Se parecerem partidas, escolhe «Não sei».',
    },
    keels: {
      title: 'Tem quilhas?',
      hint: 'As quilhas são bordos finos e achatados ao longo dos dois lados maiores da cápsula.',
    },
    surface: {
      title: 'Como é a superfície?',
      hint: 'Sacode a areia e passa o dedo pelas duas faces.',
    },
    length: {
      title: 'Qual é o comprimento?',
      hint: 'Mede a cápsula pelo meio. Inclui as membranas das pontas, mas não as hastes nem as gavinhas.',
    },
  },
  options: {
    shape: {
      rectangular: {
        label: 'Almofada',
        description: 'Com quatro hastes',
      },
      purse: {
        label: 'Bolsa',
        description: 'Como uma jarra fina',
      },
      spiral: {
        label: 'Espiral',
        description: 'Como um saca-rolhas',
      },
      oval: {
        label: 'Oval',
        description: 'Um saco redondo',
      },
      spindle: {
        label: 'Fuso',
        description: 'Como uma folha',
      },
    },
    tendrils: {
      long_curled: {
        label: 'Longas',
        description: 'Fios encaracolados',
      },
      short: {
        label: 'Curtas',
        description: 'Pequenos fiapos',
      },
      fibres: {
        label: 'Fibras',
        description: 'Tufos como cabelo',
      },
      none: {
        label: 'Nenhuma',
        description: 'Sem fios',
      },
    },
    horns: {
      medium_subequal: {
        label: 'Todas iguais',
        description: 'Tamanho médio',
      },
      one_pair_long: {
        label: 'Duas maiores',
        description: 'Um par longo',
      },
      short: {
        label: 'Curtas',
        description: 'Cotos ou ganchos',
      },
      none: {
        label: 'Nenhuma',
        description: 'Sem pontas rígidas',
      },
    },
    keels: {
      present: {
        label: 'Com quilhas',
        description: 'Bordos achatados',
      },
      absent: {
        label: 'Sem quilhas',
        description: 'Lados redondos',
      },
      spiral_flanges: {
        label: 'Folhos',
        description: 'Em espiral',
      },
    },
    surface: {
      smooth: {
        label: 'Lisa',
        description: 'Como couro',
      },
      fibrous: {
        label: 'Fibrosa',
        description: 'Casca ou feltro',
      },
      rough_lattice: {
        label: 'Áspera',
        description: 'De grão fino',
      },
      transverse_ridges: {
        label: 'Com cristas',
        description: 'De lado a lado',
      },
    },
  },
  length: {
    condition: 'Está molhada ou seca?',
    soaked: 'Molhada',
    dry: 'Seca',
    soakedHint:
      'As cápsulas encolhem ao secar. Se a tua estiver quebradiça, escolhe «Seca».',
    dryHint:
      'Estas medidas já contam com o encolhimento. É mais fiável deixar uma cápsula vazia de molho por duas horas.',
  },
  result: {
    title_one: '{{count}} espécie provável',
    title_other: '{{count}} espécies prováveis',
    uncertainTitle: '{{total}} espécies parecidas',
    startAgain: 'Recomeçar',
    bestMatch: 'A mais provável',
    bestGuess: 'Provável, sem certeza',
    alsoPossible: 'Também possível',
    uncertain:
      'As tuas respostas servem para {{total}} espécies. Compara as imagens e junta uma foto ao registo.',
    noneOfThese: 'Nenhuma destas',
    unsure: 'Com dúvidas',
    record: 'Registar',
  },
  notEggCase: {
    title: 'Não é uma cápsula?',
    introduction:
      'As cápsulas de ovos de tubarões e raias são resistentes, coriáceas e simétricas. Estes achados confundem-se muitas vezes com elas e não precisam de registo.',
    whelkEggs: {
      name: 'Ovos de búzio',
      description:
        'Uma bola clara e muito leve, com muitos alvéolos que parecem papel.',
    },
    seaweed: {
      name: 'Algas',
      description:
        'A bodelha seca também fica preta. Procura uma nervura central, ramos e vesículas redondas.',
    },
    cuttlefishEggs: {
      name: 'Ovos de choco',
      description:
        'Um cacho de uvas pretas, moles e pontiagudas. Devolve-as ao mar.',
    },
    squidEggs: {
      name: 'Ovos de lula',
      description: 'Um molho de dedos brancos e gelatinosos.',
    },
    moonSnailEggs: {
      name: 'Ovos de caracol-lua',
      description:
        'Um colar de areia ou, na Austrália, uma salsicha curva de gelatina transparente.',
    },
  },
  liveEmbryo: {
    title: 'Há um embrião vivo?',
    introduction:
      'Uma cápsula eclodida é leve e tem uma fenda numa ponta. Se a tua estiver fechada e pesada, pode ter lá dentro uma cria de tubarão ou de raia.',
    keepWet:
      'Mantém-na molhada com água do mar. Não a abras, não a leves para casa nem a ponhas em água doce.',
    leaveAttached:
      'Se estiver presa a algas ou a uma rocha, deixa-a onde está.',
    returnToSea:
      'Se estiver solta, devolve-a ao mar com cuidado, mas só se for seguro.',
    record: 'Tira uma foto rápida e regista-a como por eclodir, com embrião.',
  },
};
