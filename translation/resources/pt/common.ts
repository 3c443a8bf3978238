export const common = {
  appName: 'Strandline',
  all: 'Tudo',
  anonymous: 'Anónimo',
  back: 'Voltar',
  cancel: 'Cancelar',
  clearSearch: 'Limpar pesquisa',
  close: 'Fechar',
  delete: 'Eliminar',
  done: 'Concluir',
  loading: 'A carregar',
  no: 'Não',
  ok: 'OK',
  profile: 'Perfil',
  retry: 'Tentar de novo',
  save: 'Guardar',
  today: 'Hoje',
  yes: 'Sim',
  yesterday: 'Ontem',
  regions: {
    nw_europe: 'Noroeste da Europa',
    sw_europe: 'Sudoeste da Europa',
    australia: 'Austrália',
    elsewhere: 'Outro local',
  },
  tabs: {
    home: 'Início',
    identify: 'Identifica',
    community: 'Comunidade',
    logbook: 'Diário',
    cards: 'Cartas',
  },
  offline: {
    title: 'Estás sem ligação',
    message:
      'Isto precisa de ligação. Podes continuar a identificar e registar achados.',
  },
  loadFailed: {
    title: 'Não foi possível carregar',
    message:
      'Não conseguimos ligar ao Strandline. Verifica a rede e tenta de novo.',
  },
  saveFailed: {
    title: 'Não ficou guardado',
    message:
      'O telemóvel não conseguiu guardar a alteração. Liberta espaço e tenta de novo.',
  },
  crash: {
    title: 'Algo correu mal',
    message:
      'Os teus rascunhos e achados por enviar continuam neste telemóvel.',
  },
  photos: {
    position: '{{number}} de {{total}}',
    open: 'Abrir foto {{number}} de {{total}}',
    unavailable: 'Foto indisponível de momento',
  },
};
