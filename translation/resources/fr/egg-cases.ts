export const eggCases = {
  'smallspotted-catshark': {
    description:
      'Une bourse étroite à paroi mince, avec une fine vrille à chaque coin. Souvent en paquets emmêlés.',
    distinction: 'Petite et étroite, à vrilles fines',
  },
  nursehound: {
    description:
      'Une bourse robuste aux bords épais finement striés, avec de fortes vrilles bouclées.',
    distinction: 'Deux fois plus grande que celle de la petite roussette',
  },
  'blackmouth-catshark': {
    description:
      'Une jolie petite bourse des eaux profondes. Vérifiez que les vrilles ne sont pas simplement cassées.',
    distinction: 'De minuscules crochets au lieu de vrilles',
  },
  'thornback-ray': {
    description:
      'Une capsule robuste, presque carrée, à quatre cornes de longueur voisine.',
    distinction: 'Presque carrée, à larges carènes et cornes égales',
  },
  'spotted-ray': {
    description:
      'Un petit rectangle régulier à quatre cornes semblables, assez fin pour laisser passer la lumière.',
    distinction: 'Petite et délicate, sans carènes',
  },
  'undulate-ray': {
    description:
      'Un rectangle coriace sans carènes. Ses bords portent souvent des fibres, et les cornes supérieures s’écartent.',
    distinction: 'Plus grande que celle de la raie douce, à bords effilochés',
  },
  'blonde-ray': {
    description:
      'Une capsule grande comme la paume, à carènes nettes, avec un large tablier à chaque bout. Ses longues cornes supérieures cassent souvent.',
    distinction: 'Grande comme la paume et lisse, à deux cornes plus longues',
  },
  'small-eyed-ray': {
    description:
      'Les cornes supérieures s’étirent en fils, les inférieures sont de petits crochets. Côtes atlantiques seulement.',
    distinction: 'Se resserre vers deux cornes courtes et crochues',
  },
  'cuckoo-ray': {
    description:
      'Une petite capsule bombée sans carènes. Intactes, les cornes supérieures dépassent la capsule en longueur et se croisent souvent.',
    distinction: 'Arrondie, à deux très longues cornes courbes',
  },
  'starry-skate': {
    description:
      'Une très petite capsule, plutôt carrée, bombée sur une face. Surtout sur les côtes de la mer du Nord.',
    distinction: 'Très petite et rugueuse au toucher',
  },
  'blue-skate': {
    description:
      'Une grande capsule brun clair, couverte comme d’une écorce, à cornes courtes recourbées vers l’intérieur.',
    distinction: 'Aspect d’écorce, large de 7 à 8 cm seulement',
  },
  'flapper-skate': {
    description:
      'Une énorme capsule à larges carènes, qui pèle comme une écorce. Surtout en Écosse et en Irlande.',
    distinction: 'Aspect d’écorce, large d’au moins 10 cm',
  },
  'white-skate': {
    description:
      'Une capsule très grande et large. Les cornes supérieures sont de longs rubans plats, les inférieures de courts crochets.',
    distinction: 'Très grande, à surface finement perlée',
  },
  rabbitfish: {
    description:
      'Une longue capsule étroite en forme de massue, venue des profondeurs, qui s’échoue rarement.',
    distinction: 'S’effile en un seul filament',
  },
  'mediterranean-starry-ray': {
    description:
      'Une petite capsule méditerranéenne à paroi mince. Difficile à distinguer de celle de la raie tachetée : ajoutez une photo.',
    distinction: 'Petite, à paroi mince et carènes étroites',
  },
  'brown-ray': {
    description:
      'Une petite capsule méditerranéenne lisse, à quatre cornes semblables.',
    distinction: 'Sans carènes, plus petite que celle de la raie douce',
  },
  'speckled-ray': {
    description:
      'Un petit rectangle de Méditerranée occidentale. Difficile à distinguer de la capsule de la raie étoilée : ajoutez une photo.',
    distinction: 'Un petit rectangle à carènes étroites',
  },
  'rough-ray': {
    description:
      'Une petite capsule méditerranéenne que seul un œil expert peut confirmer : ajoutez une photo.',
    distinction: 'Un peu plus grande que celles des raies miroir et étoilée',
  },
  'longnosed-skate': {
    description:
      'Une grande capsule rigide à larges carènes, feutrée de fibres jaunâtres quand elle est fraîche.',
    distinction: 'Grande et fibreuse, à cornes très courtes',
  },
  'port-jackson-shark': {
    description:
      'Un cône brun foncé entouré de deux larges collerettes, comme un pas de vis.',
    distinction: 'Larges collerettes, pas de longues vrilles',
  },
  'crested-hornshark': {
    description:
      'Un tire-bouchon à six ou sept tours, souvent noué aux algues. Nouvelle-Galles du Sud et sud du Queensland.',
    distinction: 'Collerettes étroites et longues vrilles à la pointe',
  },
  'draughtboard-shark': {
    description:
      'Une fiole couleur crème à vrilles bouclées, présente sur les côtes sud et en Tasmanie.',
    distinction: 'De fortes côtes transversales',
  },
  'varied-carpetshark': {
    description:
      'Une longue capsule plate des récifs du sud. La clé ne la distingue pas de celle du requin-carpette roux : ajoutez une photo.',
    distinction: 'Longue et plate, à vrilles bouclées',
  },
  'rusty-carpetshark': {
    description:
      'Une capsule plate des récifs et herbiers du sud. La clé ne la distingue pas de celle du requin-carpette à collier : ajoutez une photo.',
    distinction: 'Petite et plate, souvent accrochée aux algues',
  },
  'whitefin-swellshark': {
    description: 'Une grande fiole lisse des eaux profondes du sud-est.',
    distinction: 'Comme celle de l’holbiche gressouillette, sans côtes',
  },
  'grey-spotted-catshark': {
    description: 'Un petit vase plat, brun jaunâtre, de la côte est.',
    distinction: 'Petite, à longues vrilles ; côte est',
  },
  'orange-spotted-catshark': {
    description: 'Un petit vase plat, brun clair, de la côte est.',
    distinction: 'Cornes et vrilles courtes',
  },
  'gulf-catshark': {
    description:
      'Une petite bourse lisse à longues vrilles. Elle est peu documentée : ajoutez une photo.',
    distinction: 'Petite, à longues vrilles ; côte sud',
  },
  'sawtail-catshark': {
    description: 'Un vase étroit, plat et jaunâtre des eaux profondes.',
    distinction: 'Les cornes inférieures ne dépassent pas',
  },
  'brownbanded-bamboo-shark': {
    description:
      'Une poche plate aux coins arrondis, à fibres fines comme des cheveux, présente sur les côtes nord.',
    distinction: 'Un peu plus large que celle du requin-chabot ocellé',
  },
  'epaulette-shark': {
    description:
      'Une poche ovale et étroite à fibres collantes, présente le long de la Grande Barrière de corail.',
    distinction: 'Un peu plus étroite que celle du requin-chabot bambou',
  },
  'zebra-shark': {
    description:
      'Une poche épaisse, brun foncé ou violacée, bordée de touffes de fibres. Côtes nord.',
    distinction: 'De loin la plus grande capsule ovale',
  },
  elephantfish: {
    description:
      'Un fuseau entouré d’un large bord côtelé. Dorée quand elle est fraîche, la capsule devient presque noire.',
    distinction: 'Ressemble à une grande feuille coriace',
  },
  'melbourne-skate': {
    description:
      'Une grande capsule fibreuse sur les deux faces, aux extrémités frangées, présente sur les côtes sud.',
    distinction: 'Grande et fibreuse, à larges carènes',
  },
  'australian-thornback-skate': {
    description:
      'Une petite capsule sans carènes. L’un des tabliers est environ trois fois plus haut que l’autre.',
    distinction: 'Fibres épaisses sur une seule face',
  },
  'whitespotted-skate': {
    description: 'Une petite capsule sans carènes, qui se resserre à un bout.',
    distinction: 'Fibres épaisses sur les deux faces',
  },
  'australian-longnose-skate': {
    description: 'Une petite capsule de raie à surface nue, du sud-est.',
    distinction: 'Des carènes, mais pas d’épaisse couche de fibres',
  },
  'peacock-skate': {
    description: 'Une minuscule capsule fibreuse sans carènes, du sud-est.',
    distinction: 'Minuscule, avec une paire de très longues cornes',
  },
};
