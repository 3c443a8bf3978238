export const projects = {
  pickerTitle: 'O que vais registar?',
  whatToRecord: 'O que registar',
  safety: 'Protege-te e não faças mal',
  record: 'Registar',
  foundNothing: 'Procurei e não encontrei nada',
  foundNothingHint: 'Uma praia sem cápsulas também é um dado útil.',
  recordCount_one: 'Tens {{count, number}} registo neste projeto',
  recordCount_other: 'Tens {{count, number}} registos neste projeto',
  noRecords: 'Ainda não tens registos neste projeto',
  eggcase: {
    name: 'Cápsulas de ovos',
    shortName: 'Cápsulas',
    recordName: 'Cápsula',
    summary: 'Na praia ou debaixo de água',
    description:
      'Muitas raias e alguns tubarões põem os ovos em pequenas cápsulas resistentes. As vazias dão à costa e apontam para os berçários que é preciso proteger.',
    checklist: [
      'Um registo por espécie, com o número de cápsulas que encontraste.',
      'Uma foto de cima, ao lado de uma régua ou de uma moeda.',
      'O local onde as encontraste, mesmo que as ponhas de molho em casa.',
    ],
    advice: [
      'Consulta as marés, afasta-te das arribas e diz a alguém aonde vais. As crianças devem ir com um adulto.',
      'Uma cápsula fechada e pesada pode ter um embrião. Mantém-na molhada, não a abras e devolve-a ao mar se for seguro.',
      'Nunca arranques uma cápsula presa a algas ou a uma rocha.',
    ],
  },
  sighting: {
    name: 'Avistamentos',
    shortName: 'Avistamento',
    recordName: 'Avistamento',
    summary: 'Qualquer tubarão ou raia que vejas',
    description:
      'A mergulhar, a navegar ou num pontão, cada tubarão ou raia que vês acrescenta um ponto ao mapa de onde vivem.',
    checklist: [
      'A espécie, se souberes, e quantos viste.',
      'O tamanho aproximado e o que estava a fazer.',
      'Qualquer foto, mesmo desfocada.',
    ],
    advice: [
      'Dá espaço ao animal e deixa-lhe uma saída. Não o persigas, não lhe toques nem o alimentes.',
      'Move-te devagar e, se não te sentires à vontade, sai da água com calma.',
      'Um tubarão arrojado ainda pode morder. Mantém a distância e liga para o serviço local de resgate de animais marinhos.',
    ],
  },
  basking: {
    name: 'Tubarões-frade',
    shortName: 'Frades',
    recordName: 'Tubarão-frade',
    summary: 'Vistos de terra ou no mar',
    description:
      'O segundo maior peixe do mundo segue o plâncton até à costa na primavera e no verão. Os teus avistamentos mostram onde estes gigantes em perigo se alimentam e se juntam.',
    checklist: [
      'Quantos viste ao todo e qual era o maior grupo.',
      'Para onde iam e a que distância da costa.',
      'Uma foto lateral da barbatana dorsal, que pode identificar o indivíduo.',
    ],
    advice: [
      'De barco, reduz para menos de 6 nós e põe em ponto morto a menos de 100 m. Fica a 500 m de grupos grandes ou em corte.',
      'Fica a 100 m de caiaque e a 500 m de mota de água. Há muitas vezes mais tubarões logo abaixo da superfície.',
      'Na água, fica a pelo menos 4 m e longe da cauda. Perturbar um tubarão-frade é ilegal em muitos países.',
    ],
  },
  angling: {
    name: 'Pesca lúdica',
    shortName: 'Pesca',
    recordName: 'Pesca',
    summary: 'Uma captura de terra ou de barco',
    description:
      'Quem pesca encontra espécies que escapam aos estudos. Os teus pesqueiros ficam em segredo: os outros só veem uma contagem por quadrícula de cerca de 10 km de lado.',
    checklist: [
      'A espécie e como estavas a pescar.',
      'O comprimento, ou a envergadura de uma raia, se conseguires medir depressa.',
      'Se libertaste o animal.',
    ],
    advice: [
      'Usa anzóis circulares ou sem barbela, e prepara as ferramentas e a câmara antes de o peixe chegar.',
      'Se puderes, tira o anzol dentro de água. Apoia-lhe o corpo, nunca uses bicheiro nem o levantes pela cauda ou pelas brânquias.',
      'As espécies protegidas variam de país para país. Nunca as procures pescar e liberta-as de imediato.',
    ],
  },
  entanglement: {
    name: 'Animais enredados',
    shortName: 'Enredados',
    recordName: 'Animal enredado',
    summary: 'Em lixo ou artes de pesca perdidas',
    description:
      'Redes perdidas, linhas e cintas de plástico ferem tubarões e raias. Os registos mostram que lixo causa danos, e onde. Os outros só veem uma contagem por quadrícula de cerca de 10 km de lado.',
    checklist: [
      'Em que é que o animal estava preso. As artes de pesca em uso não contam.',
      'Se estava vivo e que parte do corpo estava presa.',
      'Uma foto, se a puderes tirar a uma distância segura.',
    ],
    advice: [
      'Um registo aqui não é um pedido de socorro. Se o animal estiver vivo, liga primeiro para o serviço local de resgate de animais marinhos ou para a autoridade marítima.',
      'Não entres na água nem tentes soltar o animal por tua conta.',
      'Nunca cortes nem desloques artes de pesca em uso.',
    ],
  },
};
