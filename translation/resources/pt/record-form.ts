export const recordForm = {
  titles: {
    eggcase: 'Registar cápsula',
    sighting: 'Registar avistamento',
    basking: 'Registar tubarões-frade',
    angling: 'Registar captura',
    entanglement: 'Registar animal enredado',
    edit: 'Editar registo',
  },
  saveDraft: 'Guardar rascunho',
  submit: 'Enviar',
  draftSaved: 'Rascunho guardado no teu diário.',
  saved: 'Guardado no teu diário.',
  required: 'Obrigatório',
  unanswered: 'Sem resposta',
  decrease: 'Menos um: {{label}}',
  increase: 'Mais um: {{label}}',
  slider: 'Cursor: {{label}}',
  openSettings: 'Abrir definições',
  notesPlaceholder: 'Reparaste em mais alguma coisa?',
  usage: '{{used, number}} de {{max, number}}',
  notices: {
    verified:
      'Este registo está verificado. Se o alterares, volta para verificação.',
    refused: 'Não foi aceite. Revê as tuas respostas e volta a enviar.',
    signedOut: 'Não tens sessão iniciada. Até lá, isto fica no teu telemóvel.',
  },
  leave: {
    title: 'Guardar o que preencheste?',
    message: 'O rascunho fica no teu diário até o quereres enviar.',
    discard: 'Descartar alterações',
    stay: 'Continuar a editar',
  },
  species: {
    identify: 'Identificar',
    unlistedName: 'Nome, se souberes',
    unlistedHint:
      'Para uma espécie que não está na lista. Só a equipa do projeto o vê.',
  },
  time: {
    pickerTitle: 'Data e hora',
    zone: 'Fuso horário',
    zoneHint:
      'Escolhe o fuso horário em que estavas. A data e a hora que indicaste não mudam. Este telemóvel está em {{offset}}.',
  },
  location: {
    accuracy: '{{coordinates}} · precisão de {{distance}}',
    adjust: 'Toca para ajustar',
    move: 'Mover o marcador',
    place: 'Pôr o marcador',
    useGps: 'A minha posição',
    searching: 'A obter a tua posição. Sem rede, pode demorar um minuto.',
    unavailable:
      'Ainda sem posição GPS. Confirma que a localização está ligada ou põe tu o marcador.',
    permission_denied:
      'O Strandline não tem permissão para usar a tua localização. Põe tu o marcador ou dá permissão nas definições do telemóvel.',
    confirmation: {
      title: 'O local e a hora estão certos?',
      message:
        'O marcador mostra onde estava o telemóvel quando preencheste isto. Se o achado foi noutro sítio ou mais cedo, corrige primeiro.\n\nOnde: {{coordinates}}\nQuando: {{time}}',
      confirm: 'Sim, enviar',
      changeTime: 'Mudar a data',
    },
  },
  photos: {
    camera: 'Câmara',
    library: 'Galeria',
    remove: 'Remover foto {{number}}',
    removal: {
      title: 'Remover esta foto?',
      message: 'As fotos tiradas no Strandline não ficam na tua galeria.',
      confirm: 'Remover',
    },
    permission_denied:
      'O Strandline não tem permissão para usar a câmara ou as tuas fotos. Podes dá-la nas definições do telemóvel.',
    unavailable: 'A câmara ou a galeria não abriu. Tenta de novo.',
    failed_one:
      'Não foi possível juntar {{count, number}} foto. Pode estar danificada, ou o telemóvel pode estar cheio.',
    failed_other:
      'Não foi possível juntar {{count, number}} fotos. Podem estar danificadas, ou o telemóvel pode estar cheio.',
  },
  errors: {
    count: 'Indica uma quantidade entre {{min, number}} e {{max, number}}.',
    integer:
      'Indica um número inteiro entre {{min, number}} e {{max, number}}.',
    decimal: 'Indica um número entre {{min, number}} e {{max, number}}.',
    choice: 'Escolhe uma resposta da lista.',
    text: 'Remove os caracteres invulgares deste texto.',
    date: 'Escolhe de novo a data e a hora.',
    location: 'Põe o marcador para mostrar onde foi.',
    photo: 'Não foi possível usar uma foto. Remove-a e volta a juntá-la.',
    ambiguous_number:
      'Podem ser dois números diferentes. Escreve como 1200 ou como 1,2.',
    exceeds_count: 'O grupo não pode ser maior do que o total em «Quantidade».',
    in_future: 'Isso é no futuro. Confirma a data, a hora e o fuso horário.',
    too_old: 'Escolhe uma data dos últimos {{max, number}} anos.',
    too_long: 'Encurta para {{max, number}} caracteres ou menos.',
    too_many: 'Mantém no máximo {{max, number}} fotos.',
  },
  survey: {
    title: 'Sobre esta busca',
    introduction:
      'Saber quanto tempo procuraste permite aos cientistas comparar praias.',
    foundNothingTitle: 'Nenhuma cápsula encontrada',
    foundNothingIntroduction:
      'Uma praia vazia mostra aos cientistas onde as cápsulas não dão à costa. Conta-nos como foi a tua busca.',
    duration: 'Duração da busca',
    minuteUnit: 'min',
    searcherCount: 'Participantes',
  },
  unfinished: {
    record: 'Deixaste um registo por acabar.',
    survey: 'Deixaste uma busca na praia por acabar.',
    message: 'O que preencheste continua aqui.',
    resume: 'Continuar',
    discard: 'Descartar',
    discardPrompt: {
      title: 'Descartar o que preencheste?',
      message: 'Tudo o que não guardaste vai perder-se.',
      confirm: 'Descartar alterações',
    },
  },
  result: {
    sending: {
      title: 'A enviar…',
      message:
        'Já está a salvo no teu telemóvel, por isso não precisas de esperar neste ecrã.',
    },
    submitted: {
      title: 'Registo enviado',
      eggCases_one: '{{count, number}} cápsula registada. Obrigado!',
      eggCases_other: '{{count, number}} cápsulas registadas. Obrigado!',
      animals_one: '{{count, number}} animal registado. Obrigado!',
      animals_other: '{{count, number}} animais registados. Obrigado!',
      surveyTitle: 'Busca enviada',
      surveyMessage: 'Não encontrar nada também conta. Obrigado!',
    },
    queued: {
      title: 'Guardado e em espera',
      message:
        'Está a salvo no teu telemóvel e será enviado quando tiveres rede e o Strandline estiver aberto.',
    },
    refused: {
      title: 'É preciso mudar algo',
      message:
        'Não foi aceite como está. Nada se perdeu: é um rascunho no teu diário.',
    },
    signedOut: {
      title: 'Guardado no teu telemóvel',
      message:
        'Ainda não foi enviado. Inicia sessão quando tiveres rede para o enviar.',
    },
    logbook: 'Ir para o diário',
    correct: 'Rever e corrigir',
    addSpecies: 'Juntar outra espécie desta busca',
    addSurvey: 'Indicar a duração da busca',
  },
};
