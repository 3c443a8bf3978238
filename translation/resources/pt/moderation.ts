export const moderation = {
  title: 'Algo está mal?',
  failed: 'Não foi possível concluir. Verifica a rede e tenta de novo.',
  unavailable: 'Este registo foi alterado ou já não é público.',
  signIn: {
    title: 'Inicia sessão primeiro',
    message: 'Precisas de uma conta para denunciar, ocultar ou bloquear.',
    action: 'Iniciar sessão',
  },
  report: {
    action: 'Denunciar',
    title: 'Qual é o problema?',
    hint: 'A equipa do projeto vai analisar. Quem fez o registo não saberá quem nos avisou.',
    send: 'Enviar à equipa',
    done: 'Obrigado. A equipa vai analisar.',
    reasons: {
      offensive: 'Ofensivo ou prejudicial',
      personal_information: 'Mostra dados pessoais',
      spam: 'Spam ou inventado',
      other: 'Outra coisa',
    },
  },
  hide: {
    action: 'Ocultar este registo',
    done: 'Registo ocultado. Podes anular no Perfil.',
  },
  block: {
    action: 'Bloquear esta alcunha',
    title: 'Bloquear {{alias}}?',
    message:
      'Deixas de ver os registos partilhados com esta alcunha, e a pessoa não é avisada. Podes anular no Perfil.',
    confirm: 'Bloquear',
    done: 'Bloqueaste {{alias}}.',
  },
  blocked: {
    title: 'Bloqueados e ocultos',
    aliases: 'Alcunhas bloqueadas',
    unblock: 'Desbloquear',
    unblockAlias: 'Desbloquear {{alias}}',
    hiddenReports: 'Registos ocultos',
    showAgain: 'Mostrar',
    emptyTitle: 'Nada bloqueado nem oculto',
    emptyMessage:
      'Abre um registo na Comunidade para o ocultar ou bloquear a sua alcunha.',
  },
};
