export const logbook = {
  search: 'Pesquisar',
  retryNow: 'Tentar agora',
  reason: 'Motivo: {{reason}}',
  notEntered: 'Não indicado',
  sort: {
    title: 'Ordenar por',
    newest: 'Mais recentes',
    oldest: 'Mais antigos',
    species: 'Espécie, de A a Z',
    count: 'Maior quantidade',
  },
  empty: {
    title: 'Ainda sem achados',
    message:
      'Percorre a linha da maré alta ou observa o mar. O primeiro achado desbloqueia a tua primeira carta.',
  },
  signedOut: {
    title: 'Os teus achados ficam aqui',
    message: 'Inicia sessão para ver o teu diário e enviar o que encontras.',
    drafts: 'Inicia sessão para enviar os teus rascunhos.',
  },
  noMatch: {
    title: 'Nenhum achado corresponde',
    message:
      'Experimenta outra espécie, outro projeto ou uma palavra das tuas notas.',
    clear: 'Ver todos',
  },
  storageFailed: {
    title: 'O teu diário não abriu',
    message: 'O telemóvel não o conseguiu ler. Nada foi eliminado.',
  },
  refreshFailed:
    'Esta lista pode estar desatualizada. Puxa para baixo para tentar de novo.',
  unreadable_one:
    'Não é possível ler {{count, number}} entrada neste telemóvel. Ficou guardada, e atualizar a aplicação pode recuperá-la.',
  unreadable_other:
    'Não é possível ler {{count, number}} entradas neste telemóvel. Ficaram guardadas, e atualizar a aplicação pode recuperá-las.',
  sync: {
    offlineTitle: 'Estás sem ligação.',
    offlineIdle: 'Podes continuar a registar achados.',
    offline_one:
      '{{count, number}} achado será enviado quando tiveres ligação.',
    offline_other:
      '{{count, number}} achados serão enviados quando tiveres ligação.',
    sending_one: 'A enviar {{count, number}} achado.',
    sending_other: 'A enviar {{count, number}} achados.',
    waiting_one: '{{count, number}} achado em espera.',
    waiting_other: '{{count, number}} achados em espera.',
    keepOpen: 'Os envios decorrem com a aplicação aberta.',
    attention_one: '{{count, number}} achado precisa da tua atenção.',
    attention_other: '{{count, number}} achados precisam da tua atenção.',
    review: 'Rever',
  },
  problems: {
    version_conflict: {
      title: 'Alterado noutro lado.',
      message:
        'A equipa ou outro telemóvel alterou isto antes de a tua edição chegar. «Enviar a minha» envia só o que alteraste. «Manter a outra» descarta a tua edição.',
    },
    record_rejected: {
      title: 'Rejeitado antes de a tua edição chegar.',
      message: 'Podes guardar a tua versão como novo rascunho.',
    },
    record_deleted: {
      title: 'Eliminado noutro telemóvel.',
      message: 'Podes guardar a tua versão como novo rascunho.',
    },
    refused: {
      title: 'Há algo a corrigir.',
      message: 'Edita para ver o que mudar e volta a enviar.',
    },
    upload_failed: {
      title: 'Uma foto não foi enviada.',
      message: 'Tenta de novo ou remove a foto para enviar o achado sem ela.',
    },
  },
  map: {
    title: 'Os teus achados',
    open: 'Mapa dos teus achados',
    marker_one: '{{count, number}} achado',
    marker_other: '{{count, number}} achados',
    empty: 'Não há achados com localização.',
  },
  status: {
    draft: 'Por enviar',
    queued: 'À espera de envio',
    sending: 'A enviar',
    submitted: 'À espera de verificação',
    verified: 'Analisado pela equipa',
    rejected: 'Não aceite',
  },
  detail: {
    accuracy: 'precisão de {{distance}}',
    timeWithOffset: '{{time}} (UTC{{offset}})',
    otherVersion: 'O que diz a outra versão',
    queued:
      'Está a salvo neste telemóvel. Será enviado quando tiveres rede e a aplicação estiver aberta.',
    unsentEdit: 'Estas alterações ainda não foram enviadas.',
    rejected:
      'Ficas com as cartas que ganhaste. Para o corrigir, copia-o como novo rascunho.',
    missing: {
      title: 'Não está no teu diário',
      message: 'Pode ter sido eliminado. Ficas com as cartas que ganhaste.',
    },
  },
  visibility: {
    title: 'Quem pode ver',
    unsent: 'Só tu, até ser enviado.',
    public:
      'Todos veem a espécie, a data e as fotos, com a localização arredondada a cerca de 1 km. Só a equipa do projeto vê as tuas notas.',
    count_only:
      'Para proteger os animais, o mapa da comunidade só o mostra como contagem numa quadrícula de cerca de 10 km.',
    rejected:
      'Só tu e a equipa do projeto. Os registos rejeitados nunca são públicos.',
    removed: 'Só tu e a equipa do projeto, que o retirou da vista pública.',
    suspended:
      'Só tu e a equipa do projeto, enquanto a tua conta estiver suspensa.',
  },
  history: {
    title: 'Histórico',
    submitted: 'Enviado por ti',
    verified: 'Verificado pela equipa',
    rejected: 'Rejeitado: {{reason}}',
    speciesChanged: 'Espécie alterada de «{{previous}}» para «{{species}}»',
    undone: 'Decisão anulada',
  },
  survey: {
    title: 'Busca na praia',
    foundNothing: 'Sem achados',
    duration: 'Duração',
    minutes: '{{minutes, number}} min',
    searchers: 'Participantes',
    finds: 'Achados desta busca',
    related: 'Da mesma busca',
  },
  actions: {
    editRecord: 'Editar registo',
    editSurvey: 'Editar busca',
    editDraft: 'Acabar rascunho',
    returnToDraft: 'Voltar a rascunho',
    alreadySent: 'Já vai a caminho. Podes editar quando chegar.',
    removePhoto: 'Remover foto {{number}}',
    sendMine: 'Enviar a minha',
    keepTheirs: 'Manter a outra',
    discardChanges: 'Descartar alterações',
    copyAsDraft: 'Copiar como rascunho',
  },
  dialogs: {
    deleteRecord: {
      title: 'Eliminar este registo?',
      message:
        'Sai do teu diário e do mapa da comunidade, com as respetivas fotos. Ficas com as tuas cartas.',
      confirm: 'Eliminar registo',
    },
    deleteSurvey: {
      title: 'Eliminar esta busca?',
      message:
        'Os achados que registaste nela ficam no teu diário. Se a busca já foi enviada, não podes adicionar outra no seu lugar.',
      confirm: 'Eliminar busca',
    },
    editVerified: {
      title: 'Editar um registo verificado?',
      message:
        'Se enviares alterações, volta a «Enviado» até a equipa o verificar de novo.',
      confirm: 'Editar na mesma',
    },
    discardChanges: {
      title: 'Descartar as alterações?',
      message: 'A edição que fizeste neste telemóvel vai perder-se.',
      confirm: 'Descartar',
    },
    removePhoto: {
      title: 'Remover esta foto?',
      message:
        'O achado será enviado sem ela, e a cópia da foto no Strandline será eliminada.',
      confirm: 'Remover',
    },
    copyWithoutPhotos: {
      title: 'Copiar sem as fotos?',
      message:
        'As fotos já enviadas não podem ser copiadas. Podes juntar fotos ao novo rascunho.',
      confirm: 'Copiar',
    },
  },
};
