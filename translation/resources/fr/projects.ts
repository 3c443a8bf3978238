export const projects = {
  pickerTitle: 'Que voulez-vous noter ?',
  whatToRecord: 'Quoi noter',
  safety: 'Prudence et respect',
  record: 'Noter',
  foundNothing: 'J’ai cherché sans rien trouver',
  foundNothingHint: 'Une plage sans capsules est aussi une donnée utile.',
  recordCount_one: 'Vous avez {{count, number}} observation dans ce projet',
  recordCount_other: 'Vous avez {{count, number}} observations dans ce projet',
  noRecords: 'Vous n’avez pas encore d’observation dans ce projet',
  eggcase: {
    name: 'Capsules d’œufs',
    shortName: 'Capsules',
    recordName: 'Capsule d’œuf',
    summary: 'Sur la plage ou sous l’eau',
    description:
      'De nombreuses raies et certains requins pondent dans de petites capsules coriaces. Vides, elles s’échouent, et révèlent ainsi les nourriceries à protéger.',
    checklist: [
      'Une observation par espèce, avec le nombre de capsules trouvées.',
      'Une photo prise de dessus, à côté d’une règle ou d’une pièce.',
      'Le lieu de la découverte, même si vous les faites tremper chez vous.',
    ],
    advice: [
      'Consultez les horaires des marées, évitez les falaises et dites à quelqu’un où vous allez. Les enfants doivent être accompagnés d’un adulte.',
      'Une capsule fermée et lourde peut abriter un embryon. Gardez-la humide, ne l’ouvrez pas et remettez-la à la mer si c’est sans danger.',
      'N’arrachez jamais une capsule fixée à une algue ou à un rocher.',
    ],
  },
  sighting: {
    name: 'Rencontres',
    shortName: 'Rencontres',
    recordName: 'Rencontre',
    summary: 'Un requin ou une raie en vue',
    description:
      'En plongée, en bateau ou depuis une jetée, chaque requin ou raie que vous voyez ajoute un point à leur carte de répartition.',
    checklist: [
      'L’espèce, si vous la connaissez, et le nombre d’individus.',
      'Sa taille approximative et ce que faisait l’animal.',
      'Une photo, même floue.',
    ],
    advice: [
      'Laissez à l’animal de l’espace et une issue. Ne le poursuivez pas, ne le touchez pas, ne le nourrissez pas.',
      'Bougez lentement, et sortez calmement de l’eau en cas de doute.',
      'Un requin échoué peut encore mordre. Restez à distance et appelez le service local de secours à la faune marine.',
    ],
  },
  basking: {
    name: 'Requins pèlerins',
    shortName: 'Pèlerins',
    recordName: 'Pèlerin',
    summary: 'Vus de la côte ou en mer',
    description:
      'Au printemps et en été, le deuxième plus grand poisson du monde suit le plancton vers les côtes. Vos observations montrent où ces géants en danger se nourrissent et se rassemblent.',
    checklist: [
      'Le nombre total d’individus, et le plus grand groupe.',
      'Leur direction et leur distance à la côte.',
      'Une photo de l’aileron dorsal de profil, qui peut permettre de reconnaître l’individu.',
    ],
    advice: [
      'En bateau, ralentissez sous 6 nœuds et passez au point mort à moins de 100 m. Restez à 500 m des groupes nombreux ou en parade.',
      'Restez à 100 m en kayak et à 500 m en jet-ski. D’autres requins nagent souvent juste sous la surface.',
      'Dans l’eau, restez à 4 m au moins et loin de la queue. Déranger un requin pèlerin est interdit dans de nombreux pays.',
    ],
  },
  angling: {
    name: 'Pêche de loisir',
    shortName: 'Pêche',
    recordName: 'Pêche',
    summary: 'Une prise du bord ou en bateau',
    description:
      'À la pêche, on croise des espèces qui échappent aux suivis scientifiques. Vos coins restent secrets : les autres ne voient qu’un total par carré d’environ 10 km de côté.',
    checklist: [
      'L’espèce et votre technique de pêche.',
      'La longueur, ou l’envergure pour une raie, si vous pouvez mesurer vite.',
      'Si vous avez relâché l’animal.',
    ],
    advice: [
      'Utilisez des hameçons circulaires ou sans ardillon, et préparez outils et appareil photo avant l’arrivée du poisson.',
      'Décrochez-le dans l’eau si possible. Soutenez son corps, ne le gaffez jamais et ne le soulevez ni par la queue ni par les branchies.',
      'Les espèces protégées varient selon les pays. Ne les ciblez jamais et relâchez-les aussitôt.',
    ],
  },
  entanglement: {
    name: 'Animaux empêtrés',
    shortName: 'Empêtrés',
    recordName: 'Animal empêtré',
    summary: 'Dans des déchets ou des engins perdus',
    description:
      'Filets perdus, lignes et sangles en plastique blessent requins et raies. Les observations montrent quels déchets sont en cause, et où. Les autres ne voient qu’un total par carré d’environ 10 km de côté.',
    checklist: [
      'Ce dans quoi l’animal était pris. Les engins en action de pêche ne comptent pas.',
      'S’il était vivant, et quelle partie du corps était prise.',
      'Une photo, si vous pouvez la prendre à bonne distance.',
    ],
    advice: [
      'Une observation ici n’alerte pas les secours. Si l’animal est vivant, appelez d’abord le service local de secours à la faune marine ou les secours en mer.',
      'N’entrez pas dans l’eau et n’essayez pas de libérer l’animal vous-même.',
      'Ne coupez et ne déplacez jamais un engin de pêche en service.',
    ],
  },
};
