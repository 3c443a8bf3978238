export const legal = {
  contact: {
    title: 'Contacto',
    operator: 'O Strandline é gerido por {{name}}.',
    unavailable: 'Liga-te à internet para ver o endereço de contacto.',
  },
  terms: {
    title: 'Termos de utilização',
    sections: [
      {
        heading: 'Participar',
        text: 'Regista só o que realmente encontraste ou viste, e junta só fotos tiradas por ti. Cuida de ti e dos animais, e cumpre a lei local. Um registo no Strandline não é um pedido de socorro. Se tens menos de 16 anos, pede primeiro autorização aos teus pais ou a quem é responsável por ti.',
      },
      {
        heading: 'O que fica público',
        text: 'Os registos de cápsulas, avistamentos e tubarões-frade mostram a espécie, a data, uma localização arredondada a cerca de 1 km e as tuas fotos. A tua alcunha só aparece se a ativares. A pesca, os animais enredados e as espécies sensíveis só aparecem como contagem por quadrícula de cerca de 10 km de lado.',
      },
      {
        heading: 'Dados abertos',
        text: 'Os registos públicos verificados são publicados para investigação com a licença Creative Commons Atribuição 4.0 (CC BY 4.0). Os dados publicados incluem ainda a quantidade, o teu grau de certeza, se a cápsula estava eclodida, vazia ou submersa, o tamanho, o comportamento, o tamanho do grupo, o rumo, e a duração e o número de participantes de uma busca. Uma busca sem achados é publicada com a data e uma localização arredondada a cerca de 1 km. As cópias que outras pessoas já descarregaram não podem ser retiradas.',
      },
      {
        heading: 'Bom ambiente',
        text: 'Não são tolerados conteúdos ofensivos, ilegais ou enganosos, nem fotos que identifiquem outras pessoas. Podes denunciar ou ocultar qualquer registo, ou bloquear a sua alcunha. A equipa pode corrigir ou rejeitar um registo, retirá-lo da vista pública ou suspender a conta que o enviou.',
      },
    ],
  },
  privacy: {
    title: 'Aviso de privacidade',
    sections: [
      {
        heading: 'O que guardamos',
        text: 'O teu identificador de início de sessão, alcunha, região, idioma, e-mail de contacto opcional e cartas; os registos, buscas e fotos que envias; e o que denuncias, ocultas ou bloqueias. Não há anúncios nem rastreadores.',
      },
      {
        heading: 'A tua localização',
        text: 'A aplicação só usa a tua localização enquanto está aberta. Só tu e a equipa do projeto veem as posições exatas, as horas e as notas. Os dados ocultos das fotos, como as etiquetas GPS, são removidos. Os mapas são fornecidos pela Google, que vê a zona que consultas.',
      },
      {
        heading: 'O teu e-mail',
        text: 'Se indicares um, a equipa pode usá-lo para te fazer perguntas sobre um achado, e escrevemos-te quando um registo é rejeitado ou a sua espécie é alterada. Nunca é público.',
      },
      {
        heading: 'Eliminar os teus dados',
        text: 'Podes eliminar qualquer registo no teu diário, e a tua conta no Perfil. Eliminar a conta apaga o teu perfil, as cartas e as fotos. Tu escolhes se os registos também são eliminados ou se ficam para a ciência, sem o teu nome e as tuas notas. Contacta-nos para obter uma cópia dos teus dados.',
      },
    ],
  },
};
