export const legal = {
  contact: {
    title: 'Contact',
    operator: 'Strandline est géré par {{name}}.',
    unavailable: 'Connectez-vous à Internet pour voir l’adresse de contact.',
  },
  terms: {
    title: 'Conditions d’utilisation',
    sections: [
      {
        heading: 'Participer',
        text: 'Ne notez que ce que vous avez réellement trouvé ou vu, et n’ajoutez que vos propres photos. Prenez soin de vous et de la faune, et respectez la loi locale. Une observation dans Strandline n’alerte pas les secours. Si vous avez moins de 16 ans, demandez d’abord l’accord d’un parent ou d’un tuteur.',
      },
      {
        heading: 'Ce qui devient public',
        text: 'Les observations de capsules, les rencontres et les requins pèlerins indiquent l’espèce, la date, une position arrondie à environ 1 km et vos photos. Votre pseudo n’apparaît que si vous l’activez. Les prises, les animaux empêtrés et les espèces sensibles n’apparaissent que sous forme de total par carré d’environ 10 km de côté.',
      },
      {
        heading: 'Données ouvertes',
        text: 'Les observations publiques validées sont publiées pour la recherche sous licence Creative Commons Attribution 4.0 (CC BY 4.0). Les données publiées précisent aussi le nombre, votre degré de certitude, si la capsule était éclose, vide ou sous l’eau, la taille, le comportement, la taille du groupe, la direction suivie, ainsi que la durée et le nombre de participants d’une prospection. Une prospection sans résultat est publiée avec sa date et une position arrondie à environ 1 km. Les copies déjà téléchargées par d’autres ne peuvent pas être retirées.',
      },
      {
        heading: 'Rester courtois',
        text: 'Les contenus offensants, illicites ou trompeurs ne sont pas tolérés, pas plus que les photos permettant d’identifier d’autres personnes. Vous pouvez signaler ou masquer toute observation, ou bloquer son pseudo. L’équipe peut corriger ou refuser une observation, la retirer de la vue du public ou suspendre le compte associé.',
      },
    ],
  },
  privacy: {
    title: 'Confidentialité',
    sections: [
      {
        heading: 'Ce que nous conservons',
        text: 'Votre identifiant de connexion, votre pseudo, votre région, votre langue, votre e-mail de contact facultatif et vos cartes, les observations, prospections et photos que vous envoyez, et ce que vous signalez, masquez ou bloquez. Il n’y a ni publicité ni traceur.',
      },
      {
        heading: 'Votre position',
        text: 'L’application n’utilise votre position que lorsqu’elle est ouverte. Les positions exactes, les heures et les notes ne sont visibles que par vous et l’équipe du projet. Les données cachées des photos, comme les balises GPS, sont supprimées. Les fonds de carte sont fournis par Google, qui voit la zone que vous consultez.',
      },
      {
        heading: 'Votre adresse e-mail',
        text: 'Si vous en donnez une, l’équipe peut s’en servir pour vous interroger sur une observation, et nous vous écrivons quand une observation est refusée ou que son espèce est modifiée. Elle n’est jamais publique.',
      },
      {
        heading: 'Supprimer vos données',
        text: 'Vous pouvez supprimer toute observation dans votre carnet, et votre compte dans Profil. La suppression du compte efface votre profil, vos cartes et vos photos. Vous choisissez si vos observations sont supprimées aussi, ou conservées pour la science sans votre nom ni vos notes. Contactez-nous pour obtenir une copie de vos données.',
      },
    ],
  },
};
