export const profile = {
  edit: 'Editar perfil',
  saved: 'Perfil guardado',
  signedOut:
    'Inicia sessão para enviar achados, ter um diário e colecionar cartas de tubarões.',
  suspended: {
    title: 'A tua conta está suspensa.',
    message:
      'Podes continuar a registar achados, mas não são mostrados ao público. Contacta a equipa do projeto se achares que é um engano.',
  },
  totals: {
    finds: 'Achados',
    verified: 'Verificados',
    cards: 'Cartas',
  },
  findsByMonth: 'Achados por mês',
  namedCount_one: '{{name}}: {{count, number}} achado',
  namedCount_other: '{{name}}: {{count, number}} achados',
  settings: 'Definições',
  notSet: 'Por definir',
  units: {
    title: 'Unidades',
    metric: 'Métricas',
    imperial: 'Imperiais',
  },
  language: {
    title: 'Idioma',
    device: 'O do telemóvel',
  },
  about: 'Sobre',
  userId: 'ID de utilizador',
  userIdHint: 'A equipa do projeto pode pedi-lo. Mantém premido para copiar.',
  discard: {
    title: 'Descartar as alterações?',
    message: 'O teu perfil fica como estava.',
    confirm: 'Descartar',
  },
  signOut: {
    label: 'Terminar sessão',
    title: 'Terminar sessão?',
    message:
      'O teu diário e as tuas cartas voltam quando iniciares sessão de novo.',
    unsent_one:
      '{{count, number}} achado ainda não foi enviado. Fica neste telemóvel e só pode ser enviado quando voltares a iniciar sessão nesta conta.',
    unsent_other:
      '{{count, number}} achados ainda não foram enviados. Ficam neste telemóvel e só podem ser enviados quando voltares a iniciar sessão nesta conta.',
    unsentDeletions_one:
      '{{count, number}} eliminação ainda não foi enviada. Esse achado pode continuar visível até voltares a iniciar sessão aqui.',
    unsentDeletions_other:
      '{{count, number}} eliminações ainda não foram enviadas. Esses achados podem continuar visíveis até voltares a iniciar sessão aqui.',
    confirm: 'Terminar agora',
    confirmUnsent: 'Terminar na mesma',
    done: 'Sessão terminada',
  },
  deletion: {
    title: 'Eliminar conta',
    introduction: 'Isto não pode ser anulado. Eliminamos sempre:',
    profile: 'O teu perfil, o e-mail de contacto e as cartas',
    photos: 'Todas as tuas fotos e notas',
    device:
      'Tudo o que está guardado neste telemóvel, incluindo rascunhos e achados por enviar',
    question: 'O que fazemos aos teus registos?',
    keep: {
      label: 'Mantê-los para a ciência',
      description:
        'O que encontraste, quando e onde fica nos dados, sem ligação a ti.',
      warning:
        'A tua conta e as tuas fotos serão eliminadas. Os registos ficam, de forma anónima.',
    },
    delete: {
      label: 'Eliminar os meus registos',
      description:
        'Saem do mapa da comunidade e dos futuros dados de investigação. As cópias já publicadas não podem ser retiradas.',
      warning:
        'A tua conta, as tuas fotos e todos os teus registos serão eliminados.',
    },
    submit: 'Eliminar a minha conta',
    confirmTitle: 'Eliminar a tua conta?',
    confirm: 'Eliminar de vez',
    failed:
      'Não conseguimos confirmar que a tua conta foi eliminada. Verifica a rede e tenta de novo.',
    done: 'A tua conta foi eliminada',
  },
};
