export const cardFacts = {
  'smallspotted-catshark': {
    diet: 'Crabes et vers',
    firstFact:
      'Sa peau est si rêche qu’elle servait autrefois à polir le bois.',
    secondFact:
      'La femelle tourne autour des algues pour y enrouler les vrilles de chaque capsule.',
  },
  'basking-shark': {
    diet: 'Plancton',
    firstFact:
      'C’est le deuxième plus grand poisson du monde. Seul le requin-baleine le dépasse.',
    secondFact:
      'Il nage la gueule grande ouverte et filtre de minuscules animaux avec ses peignes branchiaux.',
  },
  'common-thresher': {
    diet: 'Poissons en bancs',
    firstFact:
      'Sa queue fait près de la moitié de sa longueur. Il la manie comme un fouet pour assommer les poissons.',
    secondFact: 'Il peut bondir entièrement hors de l’eau, queue comprise.',
  },
  'thornback-ray': {
    diet: 'Crabes et crevettes',
    firstFact:
      'Ses plus grosses épines, à la base ronde comme un bouton, s’appellent des boucles.',
    secondFact:
      'Elle appartient à un groupe de raies qui pondent des œufs. Les autres donnent naissance à des petits déjà formés.',
  },
  'blue-shark': {
    diet: 'Calmars et poissons',
    firstFact:
      'Ses longues nageoires lui servent d’ailes pour traverser l’Atlantique au fil des courants.',
    secondFact:
      'Une portée compte d’ordinaire une trentaine de petits, et parfois plus de 100.',
  },
  'port-jackson-shark': {
    diet: 'Oursins et coquillages',
    firstFact:
      'Il a des dents pointues à l’avant pour saisir, et plates à l’arrière pour broyer.',
    secondFact:
      'Les adultes migrent sur des centaines de kilomètres, puis reviennent chaque hiver se reproduire sur le même récif.',
  },
  nursehound: {
    diet: 'Poulpes, crabes et poissons',
    firstFact:
      'Chacune a son propre motif de taches, ce qui permet de la reconnaître sur photo.',
    secondFact: 'Le petit passe jusqu’à un an dans sa capsule avant d’éclore.',
  },
  spurdog: {
    diet: 'Poissons et calmars',
    firstFact:
      'Un aiguillon légèrement venimeux protège l’avant de chaque nageoire dorsale.',
    secondFact:
      'Sa gestation dure jusqu’à deux ans, à peu près comme celle de l’éléphant.',
  },
  'spotted-ray': {
    diet: 'Crevettes et crabes',
    firstFact:
      'Elle aspire l’eau par des orifices situés derrière les yeux, ce qui lui permet de respirer dans le sable.',
    secondFact:
      'Ses petits éclosent après cinq ou six mois, copies miniatures de leurs parents.',
  },
  'starry-smoothhound': {
    diet: 'Crabes',
    firstFact:
      'Ses dents, plates comme des pavés, sont faites pour briser les carapaces.',
    secondFact:
      'Certaines passent l’été en mer du Nord et descendent en hiver jusqu’au golfe de Gascogne.',
  },
  'blacktip-reef-shark': {
    diet: 'Poissons de récif',
    firstFact:
      'Le contour de la tache noire de sa dorsale est aussi unique qu’une empreinte digitale.',
    secondFact:
      'Les petits grandissent là où l’eau arrive à peine à la cheville, hors de portée des grands requins.',
  },
  'undulate-ray': {
    diet: 'Crabes',
    firstFact:
      'Les lignes ondulées de son dos brouillent sa silhouette sur le sable et le gravier.',
    secondFact:
      'Elle est casanière : les plongeurs retrouvent les mêmes raies au même endroit, année après année.',
  },
  tope: {
    diet: 'Poissons et calmars',
    firstFact: 'Il grandit lentement et peut vivre plus de 50 ans.',
    secondFact:
      'Des individus marqués autour de la Grande-Bretagne ont été revus en Islande et aux Canaries.',
  },
  'draughtboard-shark': {
    diet: 'Crabes et poulpes',
    firstFact:
      'Menacée, elle avale de l’eau et se gonfle : difficile alors de la déloger de sa faille.',
    secondFact:
      'Surnommée « Sleepy Joe », elle peut rester immobile des jours entiers.',
  },
  'blackmouth-catshark': {
    diet: 'Crevettes et petits poissons',
    firstFact: 'L’intérieur de sa bouche est tout noir.',
    secondFact:
      'La plupart des roussettes portent deux œufs à la fois. Cette espèce peut en porter une douzaine.',
  },
  'common-stingray': {
    diet: 'Crabes et crevettes',
    firstFact:
      'Son aiguillon barbelé ne sert qu’à se défendre, et il repousse si elle le perd.',
    secondFact:
      'Avant de naître, les petits se nourrissent d’un « lait » riche produit dans l’utérus de leur mère.',
  },
  'whitetip-reef-shark': {
    diet: 'Poissons et poulpes',
    firstFact:
      'Il pompe l’eau sur ses branchies et peut ainsi se reposer toute la journée dans une grotte.',
    secondFact:
      'La nuit, il se faufile dans les fissures du corail pour atteindre les poissons cachés.',
  },
  porbeagle: {
    diet: 'Poissons et calmars',
    firstFact:
      'Ses muscles restent plus chauds que la mer de plusieurs degrés : il est rapide même en eau froide.',
    secondFact:
      'On en a vu se rouler dans les laminaires et se poursuivre, apparemment par jeu.',
  },
  'blonde-ray': {
    diet: 'Lançons et crevettes',
    firstFact:
      'Les pores de son museau captent la faible électricité des proies cachées dans le sable.',
    secondFact:
      'Sa capsule remplit la paume d’un adulte et abrite l’embryon pendant environ sept mois.',
  },
  elephantfish: {
    diet: 'Coquillages',
    firstFact:
      'Son museau en forme de houe détecte les animaux enfouis dans la vase.',
    secondFact:
      'C’est une chimère. Ses ancêtres se sont séparés des requins il y a environ 400 millions d’années.',
  },
  'varied-carpetshark': {
    diet: 'Coquillages',
    firstFact: 'Il doit son nom à son collier noir constellé de points blancs.',
    secondFact:
      'Il ne vit qu’au sud de l’Australie, caché le jour et en chasse la nuit.',
  },
  'common-torpedo': {
    diet: 'Petits poissons',
    firstFact:
      'Dans son disque, deux organes en forme de rein délivrent des décharges allant jusqu’à 200 volts.',
    secondFact:
      'Les médecins romains prescrivaient la décharge d’une torpille vivante contre les maux de tête et la goutte.',
  },
  'bluespotted-ribbontail-ray': {
    diet: 'Vers et coquillages',
    firstFact:
      'Son bleu vient de structures microscopiques de la peau, et non d’un pigment.',
    secondFact:
      'Elle suit la marée montante pour se nourrir sur le sable, puis s’abrite sous le corail quand l’eau baisse.',
  },
  'largetooth-sawfish': {
    diet: 'Poissons et crevettes',
    firstFact:
      'Sa scie détecte et frappe les proies, mais se prend très facilement dans les filets.',
    secondFact:
      'Les jeunes passent leurs premières années en rivière, parfois à des centaines de kilomètres de la mer.',
  },
  'cuckoo-ray': {
    diet: 'Crevettes et petits poissons',
    firstFact:
      'Les deux grosses taches de ses ailes évoquent peut-être les yeux d’un animal bien plus grand.',
    secondFact: 'Une femelle peut pondre une centaine d’œufs par an.',
  },
  'epaulette-shark': {
    diet: 'Vers et crabes',
    firstFact:
      'Il marche sur ses nageoires en forme de pagaie, même sur le récif découvert à marée basse.',
    secondFact:
      'Il peut tenir des heures dans une flaque très pauvre en oxygène.',
  },
  'common-sawshark': {
    diet: 'Petits poissons et crevettes',
    firstFact:
      'Les deux longs barbillons de sa scie frôlent le fond quand il cherche à manger.',
    secondFact:
      'Les petits naissent avec les dents de la scie repliées, ce qui protège leur mère.',
  },
  'crested-hornshark': {
    diet: 'Oursins',
    firstFact:
      'À force de manger des oursins violets, ses dents peuvent se teinter de rose.',
    secondFact:
      'Il mange parfois les œufs de son cousin, le requin de Port Jackson.',
  },
  'shortfin-mako': {
    diet: 'Poissons et calmars',
    firstFact:
      'Des muscles chauds et une queue en croissant en font le plus rapide des requins.',
    secondFact: 'Il chasse d’autres sprinteurs, dont le thon et l’espadon.',
  },
  'small-eyed-ray': {
    diet: 'Petits poissons',
    firstFact: 'Ses lignes claires semblent tracées au pinceau.',
    secondFact:
      'Elle se cantonne à quelques baies et estuaires sableux. Le canal de Bristol est l’un de ses bastions.',
  },
  'spotted-wobbegong': {
    diet: 'Poissons et poulpes',
    firstFact:
      'Autour de sa bouche, des lobes semblables à des algues masquent ses mâchoires.',
    secondFact:
      'Immobile comme un tapis, il aspire en une fraction de seconde le poisson qui passe.',
  },
  'zebra-shark': {
    diet: 'Escargots de mer et crabes',
    firstFact: 'Il naît rayé comme un zèbre et finit tacheté comme un léopard.',
    secondFact: 'En aquarium, des femelles ont eu des petits sans mâle.',
  },
  'broadnose-sevengill-shark': {
    diet: 'Requins, raies et phoques',
    firstFact:
      'La plupart des requins ont cinq fentes branchiales de chaque côté. Lui en a sept.',
    secondFact: 'Ils s’y mettent parfois à plusieurs pour encercler un phoque.',
  },
  'sand-tiger-shark': {
    diet: 'Poissons et raies',
    firstFact:
      'Il avale de l’air en surface pour flotter presque immobile entre deux eaux.',
    secondFact:
      'Dans chacun des deux utérus, le plus gros embryon mange les autres : il naît deux petits au plus.',
  },
  'brownbanded-bamboo-shark': {
    diet: 'Crabes et vers',
    firstFact:
      'Les rayures vives du jeune font place à un brun uni avec l’âge.',
    secondFact:
      'Dans sa capsule, l’embryon se fige quand il perçoit le champ électrique d’un prédateur.',
  },
  rabbitfish: {
    diet: 'Crabes et coquillages',
    firstFact:
      'Elle grignote avec des plaques dentaires à croissance continue, qui rappellent des dents de lapin.',
    secondFact:
      'Elle bat de ses grandes nageoires comme avec des ailes, souvent à des centaines de mètres de fond.',
  },
  'southern-fiddler-ray': {
    diet: 'Crabes et crevettes',
    firstFact:
      'Sa silhouette et ses motifs évoquent un violon ou, pour bien des Australiens, un banjo.',
    secondFact:
      'Ses œufs éclosent dans le ventre de la mère : vous ne trouverez jamais sa capsule sur la plage.',
  },
  'whitespotted-eagle-ray': {
    diet: 'Palourdes et escargots de mer',
    firstFact:
      'Il n’y en a pas deux qui portent le même motif de points et d’anneaux.',
    secondFact:
      'Elle déterre les coquillages avec son museau, les broie et recrache les coquilles.',
  },
  'velvet-belly-lanternshark': {
    diet: 'Krill et petits poissons',
    firstFact:
      'Son ventre émet une lueur bleu-vert qui cache sa silhouette aux prédateurs situés plus bas.',
    secondFact:
      'Il éclaire aussi les aiguillons de son dos, sans doute en guise d’avertissement.',
  },
  'bull-shark': {
    diet: 'Poissons et autres requins',
    firstFact:
      'Ses reins s’adaptent pour lui permettre de passer de la mer à l’eau douce.',
    secondFact:
      'On l’a trouvé au Pérou, après plus de 3 500 km de remontée de l’Amazone.',
  },
  'scalloped-hammerhead': {
    diet: 'Poissons et calmars',
    firstFact:
      'En plongée profonde, il semble retenir son souffle : il ferme ses branchies pour rester chaud.',
    secondFact:
      'Le jour, ils se rassemblent parfois par centaines autour des monts sous-marins.',
  },
  'flapper-skate': {
    diet: 'Poissons et crabes',
    firstFact:
      'C’est la plus grande raie ovipare du monde : jusqu’à deux mètres d’envergure.',
    secondFact:
      'Sa capsule géante repose environ 18 mois sur le fond avant d’éclore.',
  },
  'oceanic-whitetip-shark': {
    diet: 'Poissons et calmars',
    firstFact:
      'Son nom scientifique, longimanus, signifie « longues mains », à cause de ses immenses nageoires.',
    secondFact: 'Des poissons-pilotes rayés l’escortent souvent en haute mer.',
  },
  'tiger-shark': {
    diet: 'Presque tout',
    firstFact:
      'Ses dents échancrées et crénelées peuvent trancher une carapace de tortue.',
    secondFact:
      'Des requins-tigres équipés de caméras ont aidé à cartographier un immense herbier aux Bahamas.',
  },
  angelshark: {
    diet: 'Poissons plats',
    firstFact:
      'Enfoui dans le sable jusqu’aux yeux, il happe en une fraction de seconde le poisson qui passe.',
    secondFact:
      'Il était autrefois commun de la Norvège à l’Afrique du Nord. Les Canaries sont désormais son principal refuge.',
  },
  'oceanic-manta-ray': {
    diet: 'Plancton',
    firstFact:
      'C’est la plus grande des raies, et aucun poisson n’a un plus gros cerveau.',
    secondFact:
      'Elle enchaîne les culbutes pour rester dans un nuage de plancton.',
  },
  'great-hammerhead': {
    diet: 'Pastenagues',
    firstFact:
      'Il nage souvent incliné sur le côté, sa haute dorsale lui servant d’aile.',
    secondFact: 'Il plaque les pastenagues au fond avec son marteau.',
  },
  'greenland-shark': {
    diet: 'Poissons et phoques',
    firstFact:
      'Il pourrait vivre 270 ans ou plus, davantage que tout autre vertébré.',
    secondFact:
      'Sous la banquise arctique, il nage moins vite que vous ne marchez.',
  },
  'white-shark': {
    diet: 'Poissons et phoques',
    firstFact:
      'L’huile de son énorme foie lui fournit l’énergie pour traverser des océans entiers.',
    secondFact:
      'Une femelle a fait l’aller-retour entre l’Afrique du Sud et l’Australie en neuf mois.',
  },
  'whale-shark': {
    diet: 'Plancton',
    firstFact:
      'Le plus grand poisson du monde a de minuscules denticules jusque sur les yeux.',
    secondFact:
      'Les scientifiques comparent ses points avec une méthode inventée pour les étoiles.',
  },
};
