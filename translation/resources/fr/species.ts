export const species = {
  'smallspotted-catshark': {
    otherNames: 'Saumonette, chien de mer',
    features:
      'Élancée, couleur sable, criblée de petites taches sombres. Les valvules nasales atteignent la bouche.',
  },
  nursehound: {
    otherNames: 'Chat rochier',
    features:
      'Une roussette trapue à grandes taches, parfois en rosettes. Les valvules nasales n’atteignent pas la bouche.',
  },
  'blackmouth-catshark': {
    otherNames: 'Pristiure à bouche noire',
    features:
      'Taches brunes bordées de clair, intérieur de la bouche noir et crête en dents de scie sur le dessus de la queue.',
  },
  'port-jackson-shark': {
    otherNames: 'Requin dormeur taureau',
    features:
      'Des bandes sombres dessinent un harnais sur chaque flanc. Tête obtuse, arcades basses et un aiguillon à chaque dorsale.',
  },
  'crested-hornshark': {
    otherNames: '',
    features:
      'De hautes arcades qui s’arrêtent net derrière les yeux. De larges selles floues au lieu d’un harnais.',
  },
  'draughtboard-shark': {
    otherNames: '',
    features:
      'Trapue, à tête large, avec un damier de taches sombres et de mouchetures claires. Une tache sombre sous chaque œil.',
  },
  'whitefin-swellshark': {
    otherNames: '',
    features:
      'Trapue, à tête large, avec neuf ou dix selles sombres et un fin liseré clair aux nageoires.',
  },
  'grey-spotted-catshark': {
    otherNames: '',
    features:
      'Petit, élancé et grisâtre, à selles discrètes, taches brunes espacées et points blanchâtres.',
  },
  'orange-spotted-catshark': {
    otherNames: '',
    features: 'Petit et brun clair. Ses taches brun foncé ont un halo orange.',
  },
  'gulf-catshark': {
    otherNames: '',
    features:
      'Petit, marbré de brun chocolat, à selles discrètes et nombreux petits points blancs.',
  },
  'sawtail-catshark': {
    otherNames: '',
    features:
      'Élancé et gris, à selles sombres bordées de clair. Des crêtes en dents de scie longent les deux bords de la queue.',
  },
  'australian-marbled-catshark': {
    otherNames: '',
    features:
      'Très élancé et pâle, à selles grises soulignées de petits points noirs.',
  },
  'varied-carpetshark': {
    otherNames: '',
    features:
      'Long et mince, à collier noir couvert de points blancs et taches noires sur les nageoires.',
  },
  'rusty-carpetshark': {
    otherNames: '',
    features:
      'Long, mince et gris-brun, à collier discret et nombreuses taches brun foncé.',
  },
  'collared-carpetshark': {
    otherNames: '',
    features:
      'Long et mince, à collier brun uni bien net et quelques grandes taches sombres.',
  },
  'brownbanded-bamboo-shark': {
    otherNames: 'Requin bambou',
    features:
      'Les jeunes sont nettement rayés, les adultes brun uni. Barbillons courts et dorsales à bord arrière concave.',
  },
  'epaulette-shark': {
    otherNames: 'Requin épaulette, requin marcheur',
    features:
      'Une grande tache noire cerclée de blanc derrière chaque pectorale. Élancé, à très longue queue.',
  },
  'zebra-shark': {
    otherNames: 'Requin-léopard, Stegostoma fasciatum',
    features:
      'Jaunâtre à taches sombres, avec des crêtes le long du corps. La queue fait presque la moitié de sa longueur.',
  },
  'basking-shark': {
    otherNames: 'Pèlerin',
    features:
      'Énorme et gris-brun, à fentes branchiales faisant presque le tour de la tête. Museau, aileron et bout de la queue peuvent émerger ensemble.',
  },
  'whale-shark': {
    otherNames: '',
    features:
      'Énorme, à tête large et plate, avec un quadrillage de points et de lignes blanches sur un dos sombre.',
  },
  'white-shark': {
    otherNames: 'Requin blanc',
    features:
      'Corps massif, museau conique et yeux noirs. Une ligne nette et irrégulière sépare le dos gris du ventre blanc.',
  },
  'shortfin-mako': {
    otherNames: 'Taupe bleue, requin-taupe bleu',
    features:
      'Bleu métallique, à museau pointu, queue en croissant et dents visibles bouche fermée.',
  },
  porbeagle: {
    otherNames: 'Maraîche, veau de mer',
    features:
      'Trapu et gris-bleu, avec une tache blanche à l’arrière de la base de la première dorsale.',
  },
  'common-thresher': {
    otherNames: 'Renard de mer',
    features:
      'La queue est aussi longue que le corps. Le blanc du ventre remonte au-dessus des pectorales.',
  },
  'bigeye-thresher': {
    otherNames: '',
    features:
      'Très longue queue, yeux énormes tournés vers le haut et profond sillon de chaque côté de la tête.',
  },
  'pelagic-thresher': {
    otherNames: '',
    features:
      'Très longue queue et pectorales droites à bout arrondi, sans blanc au-dessus.',
  },
  'sand-tiger-shark': {
    otherNames: 'Requin-tigre des sables',
    features:
      'Massif et bronze, souvent taché de rouille. Dents effilées saillantes et deux dorsales de taille voisine.',
  },
  'blue-shark': {
    otherNames: 'Requin bleu',
    features:
      'Svelte et bleu indigo, à long museau et pectorales très longues et étroites.',
  },
  'tiger-shark': {
    otherNames: '',
    features:
      'Museau large et carré, et barres sombres sur les flancs, qui s’estompent avec l’âge.',
  },
  'bull-shark': {
    otherNames: 'Requin du Zambèze',
    features:
      'Trapu et gris uni, à museau très court et obtus, à petits yeux et sans crête entre les dorsales.',
  },
  'oceanic-whitetip-shark': {
    otherNames: 'Requin longimane',
    features:
      'Grande dorsale arrondie et longues pectorales en pagaie, toutes marbrées de blanc au bout.',
  },
  'silky-shark': {
    otherNames: '',
    features:
      'Élancé et luisant. La première dorsale, basse et arrondie, naît derrière les longues pectorales.',
  },
  'bronze-whaler': {
    otherNames: 'Requin cuivré',
    features:
      'Bronze à gris olive, avec une bande claire sur le flanc, en général sans crête entre les dorsales.',
  },
  'dusky-shark': {
    otherNames: 'Requin de sable, requin obscur',
    features:
      'Grand et gris, à museau arrondi, pectorales courbes et crête basse entre les dorsales.',
  },
  'sandbar-shark': {
    otherNames: '',
    features:
      'Une première dorsale très haute, placée très en avant, au-dessus des pectorales.',
  },
  'blacktip-shark': {
    otherNames: '',
    features:
      'Museau pointu et bande blanche sur le flanc. La plupart des nageoires ont la pointe noire, mais rarement l’anale.',
  },
  'blacktip-reef-shark': {
    otherNames: '',
    features:
      'Brun sable. La dorsale a une pointe noire bien marquée, soulignée d’une bande claire.',
  },
  'grey-reef-shark': {
    otherNames: 'Requin dagsit',
    features:
      'Gris, avec une large bande noire sur tout le bord arrière de la queue.',
  },
  'galapagos-shark': {
    otherNames: '',
    features:
      'Gris-brun, à première dorsale haute et assez droite, suivie d’une crête, sans marque voyante.',
  },
  'whitetip-reef-shark': {
    otherNames: 'Aileron blanc de lagon',
    features:
      'Élancé, à tête obtuse, avec des pointes blanc vif à la première dorsale et à la queue. Se pose souvent au fond.',
  },
  'lemon-shark': {
    otherNames: '',
    features:
      'Trapu et brun jaunâtre, à museau court et deux dorsales presque égales.',
  },
  'scalloped-hammerhead': {
    otherNames: 'Requin-marteau à festons',
    features:
      'L’avant du marteau est arqué et festonné, avec une encoche au milieu.',
  },
  'great-hammerhead': {
    otherNames: '',
    features:
      'Un marteau presque droit à encoche centrale, et une très haute dorsale en faucille.',
  },
  'smooth-hammerhead': {
    otherNames: 'Requin-marteau lisse',
    features:
      'L’avant du marteau forme une seule large courbe, sans encoche au milieu.',
  },
  tope: {
    otherNames: 'Hâ, milandre',
    features:
      'Élancé et gris uni, à long museau, petite seconde dorsale et queue très échancrée.',
  },
  'starry-smoothhound': {
    otherNames: '',
    features:
      'Grise, le plus souvent à petits points blancs, parfois sans. Deux grandes dorsales et des dents plates.',
  },
  'common-smoothhound': {
    otherNames: '',
    features:
      'Gris uni, à deux grandes dorsales et dents plates. En Europe du Nord, les individus sans points sont presque toujours des émissoles tachetées.',
  },
  'gummy-shark': {
    otherNames: '',
    features:
      'Élancée et gris bronze, à petits points blancs, deux grandes dorsales et dents plates.',
  },
  'leopard-shark': {
    otherNames: 'Requin-léopard',
    features:
      'Bronze argenté, à selles et taches noires bien marquées. Vit sur la côte pacifique de l’Amérique du Nord.',
  },
  spurdog: {
    otherNames: 'Chien de mer, aiguillat tacheté',
    features:
      'Gris, parsemé de points blancs. Un aiguillon devant chaque dorsale, et pas de nageoire anale.',
  },
  'velvet-belly-lanternshark': {
    otherNames: 'Épineux noir, requin-lanterne',
    features:
      'Petit et brun, à ventre nettement noir, grands yeux verts et un aiguillon à chaque dorsale.',
  },
  'greenland-shark': {
    otherNames: 'Laimargue du Groenland',
    features:
      'Massif et marbré de gris-brun, à museau arrondi, yeux minuscules et deux petites dorsales basses.',
  },
  angelshark: {
    otherNames: 'Requin-ange',
    features:
      'Plat, couleur sable, la bouche tout à l’avant. À la différence des raies, ses ailes sont séparées de la tête.',
  },
  'australian-angelshark': {
    otherNames: '',
    features:
      'Plat, couleur sable moucheté de blanc, à barbillons frangés et taches sombres sur le lobe inférieur de la queue.',
  },
  'bluntnose-sixgill-shark': {
    otherNames: 'Griset',
    features:
      'Six fentes branchiales, des yeux verts et une seule dorsale, très en arrière.',
  },
  'broadnose-sevengill-shark': {
    otherNames: 'Platnez',
    features:
      'Sept fentes branchiales, une tête large et obtuse, des mouchetures sombres et une seule dorsale, très en arrière.',
  },
  'common-sawshark': {
    otherNames: '',
    features:
      'Une scie dentée portant deux longs barbillons vers le milieu. Les fentes branchiales sont sur les côtés de la tête.',
  },
  'spotted-wobbegong': {
    otherNames: 'Wobbegong tacheté',
    features:
      'Plat, avec des lobes de peau autour de la bouche et des selles sombres ornées d’anneaux blancs.',
  },
  'ornate-wobbegong': {
    otherNames: 'Wobbegong orné',
    features:
      'Un petit requin-tapis à selles dentelées bordées de noir, avec peu de lobes de peau.',
  },
  'gulf-wobbegong': {
    otherNames: '',
    features:
      'Un grand requin-tapis à selles bordées de noir, plages bleuâtres et deux petites bosses au-dessus de chaque œil.',
  },
  'tasselled-wobbegong': {
    otherNames: '',
    features:
      'Très plat, à fine mosaïque, avec une barbe continue de franges ramifiées.',
  },
  'nurse-shark': {
    otherNames: 'Requin-nourrice atlantique',
    features:
      'Brun uni, à deux barbillons, yeux minuscules et deux dorsales arrondies, très en arrière.',
  },
  'tawny-nurse-shark': {
    otherNames: '',
    features:
      'Brun sable uni, à deux barbillons, dorsales pointues et pectorales en faucille.',
  },
  'thornback-ray': {
    otherNames: 'Clavelade',
    features:
      'En losange, marbrée et épineuse, à grosses épines sur une base en bouton et queue barrée.',
  },
  'spotted-ray': {
    otherNames: '',
    features:
      'Les points sombres n’atteignent pas le bord des ailes. Un cercle de points forme souvent un ocelle sur chaque aile.',
  },
  'blonde-ray': {
    otherNames: 'Raie blonde',
    features:
      'Couleur sable, à petits points sombres jusqu’au bord des ailes, avec quelques taches claires.',
  },
  'undulate-ray': {
    otherNames: 'Raie ondulée',
    features:
      'Des lignes sombres ondulées, bordées de points blancs comme des rangs de perles.',
  },
  'small-eyed-ray': {
    otherNames: 'Raie bâtarde, raie à petits yeux',
    features:
      'Des yeux remarquablement petits et des lignes claires parallèles au bord des ailes.',
  },
  'mediterranean-starry-ray': {
    otherNames: '',
    features:
      'Brune, densément pointillée de noir et parsemée de taches jaunâtres plus grandes.',
  },
  'brown-ray': {
    otherNames: 'Miraillet',
    features:
      'Chaque aile porte un ocelle bleu vif, cerclé de bleu foncé puis de jaune.',
  },
  'speckled-ray': {
    otherNames: '',
    features:
      'De petits points sombres mêlés de taches claires, souvent avec un petit ocelle sur chaque aile.',
  },
  'rough-ray': {
    otherNames: '',
    features:
      'Arrondie, à dos rugueux. Chaque aile porte un ocelle sombre cerclé de jaune.',
  },
  'cuckoo-ray': {
    otherNames: 'Raie coucou',
    features:
      'Chaque aile, arrondie, porte un grand ocelle noir marbré de jaune.',
  },
  'sandy-ray': {
    otherNames: 'Raie ronde',
    features:
      'Arrondie et brun-roux, avec quatre à six petites taches crème symétriques sur chaque aile.',
  },
  'shagreen-ray': {
    otherNames: '',
    features:
      'Gris uni et rugueuse, à museau pointu, avec deux rangées d’épines sur la queue.',
  },
  'starry-skate': {
    otherNames: 'Raie épineuse',
    features:
      'Museau et queue courts. Couverte d’épines à base cannelée en étoile.',
  },
  'blue-skate': {
    otherNames: '',
    features:
      'Long museau pointu et yeux jaune pâle. Chaque aile porte une tache sombre dans un anneau jaunâtre.',
  },
  'flapper-skate': {
    otherNames: 'Grand pocheteau gris',
    features:
      'Très grand, à long museau pointu et yeux vert olive. Chaque aile porte un groupe de taches claires.',
  },
  'longnosed-skate': {
    otherNames: 'Raie capucin',
    features:
      'Museau extrêmement long et étroit, bords avant très concaves et face ventrale sombre.',
  },
  'white-skate': {
    otherNames: 'Raie bordée',
    features:
      'Très grande, à museau brusquement effilé. Blanche dessous, avec le bord des ailes sombre chez les jeunes.',
  },
  'melbourne-skate': {
    otherNames: '',
    features:
      'La plus grande raie ovipare d’Australie : gris-brun moucheté de blanc, à museau large, sans épines autour des yeux.',
  },
  'australian-thornback-skate': {
    otherNames: '',
    features:
      'Petite, arrondie et épineuse, à museau court dont la pointe est sombre dessous.',
  },
  'whitespotted-skate': {
    otherNames: '',
    features:
      'Brun jaunâtre à petits points blancs, avec un museau pointu assez long.',
  },
  'australian-longnose-skate': {
    otherNames: '',
    features:
      'Museau long et étroit, dos brunâtre orné de points et de taches.',
  },
  'peacock-skate': {
    otherNames: '',
    features:
      'Une très petite raie en forme de cœur, à groupes de fins points blancs et longue queue.',
  },
  'oceanic-manta-ray': {
    otherNames: 'Mante géante, Manta birostris',
    features:
      'Énorme, la bouche à l’avant. Les épaules blanches dessinent un T noir, et il n’y a pas de taches entre les branchies.',
  },
  'reef-manta-ray': {
    otherNames: 'Manta alfredi',
    features:
      'Les épaules claires dessinent un Y noir. Il y a en général des taches sombres entre les branchies.',
  },
  'spinetail-devil-ray': {
    otherNames: 'Mante, raie mobula',
    features:
      'Comme une petite manta à bouche ventrale, avec une bande sombre sur la tête et un aiguillon à la base de la queue.',
  },
  'common-stingray': {
    otherNames: 'Raie pastenague, terre',
    features:
      'Un losange lisse, olive ou gris uni. La queue en fouet porte un aiguillon venimeux, mais pas de dorsale.',
  },
  'pelagic-stingray': {
    otherNames: 'Raie pélagique',
    features:
      'Violet foncé dessus comme dessous, à bord avant largement arrondi. Nage en pleine eau.',
  },
  'smooth-stingray': {
    otherNames: '',
    features:
      'Énorme et sombre, avec une rangée de points blancs sur chaque aile et une queue courte et épaisse.',
  },
  'southern-stingray': {
    otherNames: 'Dasyatis americana',
    features:
      'Un losange gris ou brun aux ailes anguleuses, avec une rangée de petites épines sur le dos et une longue queue.',
  },
  'bluespotted-ribbontail-ray': {
    otherNames: 'Pastenague queue à ruban, raie à points bleus',
    features:
      'Ovale et jaunâtre à points bleu électrique, avec une bande bleue de chaque côté de la queue.',
  },
  'common-eagle-ray': {
    otherNames: 'Raie aigle, mourine',
    features:
      'Brun foncé uni, à ailes pointues, tête saillante, museau court et arrondi et queue en fouet.',
  },
  'southern-eagle-ray': {
    otherNames: 'Myliobatis australis',
    features:
      'Olive ou jaunâtre, à barres et taches gris-bleu, ailes pointues et tête obtuse.',
  },
  'bull-ray': {
    otherNames: 'Mourine vachette',
    features:
      'Ailes pointues, museau en bec de canard et rayures bleu pâle en travers du dos.',
  },
  'whitespotted-eagle-ray': {
    otherNames: 'Aigle de mer léopard, raie léopard',
    features:
      'Sombre, à points ou anneaux blancs, museau de canard et très longue queue. Vit dans l’Atlantique.',
  },
  'ocellated-eagle-ray': {
    otherNames: 'Raie léopard',
    features:
      'Sombre, à points blancs, museau de canard et très longue queue. Vit dans les océans Indien et Pacifique.',
  },
  'spiny-butterfly-ray': {
    otherNames: '',
    features:
      'Un losange marbré très plat, environ deux fois plus large que long, à queue minuscule.',
  },
  'marbled-electric-ray': {
    otherNames: 'Raie électrique marbrée',
    features:
      'Ronde, molle et marbrée de brun, à queue épaisse. Peut donner une décharge électrique.',
  },
  'common-torpedo': {
    otherNames: 'Torpille commune',
    features:
      'Ronde et brun rouille, en général à cinq ocelles bleus. Peut donner une décharge électrique.',
  },
  'atlantic-torpedo-ray': {
    otherNames: '',
    features:
      'Grande, ronde, ardoise ou brun foncé uni, à queue en pagaie. Peut donner une forte décharge.',
  },
  'common-stingaree': {
    otherNames: '',
    features:
      'Petite, arrondie et brun uni. La queue courte porte un aiguillon venimeux et finit par une nageoire en forme de feuille.',
  },
  'southern-fiddler-ray': {
    otherNames: '',
    features:
      'Un disque ovale et une queue de requin. Parmi ses bandes claires bordées de sombre, trois courtes rayures derrière les yeux.',
  },
  'eastern-shovelnose-ray': {
    otherNames: '',
    features:
      'Un long museau triangulaire aux côtés translucides, et une queue de requin à deux dorsales.',
  },
  'common-guitarfish': {
    otherNames: 'Guitare de mer commune, poisson-guitare',
    features:
      'Kaki, en forme de coin, avec une rangée de petites épines sur le dos et une queue de requin.',
  },
  'bottlenose-wedgefish': {
    otherNames: '',
    features:
      'Une allure de requin, à tête plate et pointue et hautes nageoires. Trois points blancs surmontent souvent une tache sombre à l’épaule.',
  },
  'largetooth-sawfish': {
    otherNames: '',
    features:
      'Une large scie à dents régulièrement espacées, sans barbillons. La première dorsale naît bien en avant des pelviennes.',
  },
  elephantfish: {
    otherNames: 'Masca laboureur',
    features:
      'Argentée à taches sombres, avec de grandes nageoires en ailes et un museau en forme de houe.',
  },
  rabbitfish: {
    otherNames: 'Rat de mer',
    features:
      'Marbrée d’argent et de brun, à yeux énormes, grand aiguillon dorsal et queue effilée en filament.',
  },
};
