export const species = {
  'smallspotted-catshark': {
    otherNames: 'Kleingevlekte kathaai',
    features:
      'Slank en zandkleurig, bezaaid met donkere stipjes. De neusflappen reiken tot de bek.',
  },
  nursehound: {
    otherNames: 'Grootgevlekte kathaai',
    features:
      'Een forse kathaai met grote vlekken, soms als rozetten. De neusflappen reiken niet tot de bek.',
  },
  'blackmouth-catshark': {
    otherNames: 'Spaanse hondshaai, zwartmondhondshaai',
    features:
      'Bruine vlekken met een lichte rand, een vanbinnen zwarte bek en een zaagkam boven op de staart.',
  },
  'port-jackson-shark': {
    otherNames: 'Port Jacksonhaai',
    features:
      'Donkere banden vormen een tuigje op elke flank. Stompe kop, lage oogrichels en een stekel aan elke rugvin.',
  },
  'crested-hornshark': {
    otherNames: '',
    features:
      'Hoge oogrichels die abrupt achter de ogen eindigen. Brede, vage zadelvlekken in plaats van een tuigje.',
  },
  'draughtboard-shark': {
    otherNames: '',
    features:
      'Fors en breedkoppig, geblokt met donkere vlekken en lichte spikkels. Onder elk oog zit een donkere vlek.',
  },
  'whitefin-swellshark': {
    otherNames: '',
    features:
      'Fors en breedkoppig, met negen of tien donkere zadelvlekken en smalle lichte vinranden.',
  },
  'grey-spotted-catshark': {
    otherNames: '',
    features:
      'Klein, slank en grijzig, met vage zadelvlekken, verspreide bruine stippen en wittige spikkels.',
  },
  'orange-spotted-catshark': {
    otherNames: '',
    features:
      'Klein en lichtbruin. De donkerbruine vlekken hebben een vage oranje rand.',
  },
  'gulf-catshark': {
    otherNames: '',
    features:
      'Klein en chocoladebruin gemêleerd, met vage zadelvlekken en veel witte stipjes.',
  },
  'sawtail-catshark': {
    otherNames: '',
    features:
      'Slank en grijs, met licht omrande donkere zadelvlekken. Langs beide staartranden loopt een zaagkam.',
  },
  'australian-marbled-catshark': {
    otherNames: '',
    features:
      'Heel slank en licht, met grijze zadelvlekken omlijnd door zwarte stipjes.',
  },
  'varied-carpetshark': {
    otherNames: '',
    features:
      'Lang en slank, met een zwarte kraag vol witte stippen en zwarte vlekken op de vinnen.',
  },
  'rusty-carpetshark': {
    otherNames: '',
    features:
      'Lang, slank en grijsbruin, met een vage kraag en veel donkerbruine vlekken.',
  },
  'collared-carpetshark': {
    otherNames: '',
    features:
      'Lang en slank, met een scherp begrensde, effen bruine kraag en een paar grote donkere vlekken.',
  },
  'brownbanded-bamboo-shark': {
    otherNames: 'Bamboehaai',
    features:
      'Jongen zijn fel gebandeerd, volwassen dieren effen bruin. Korte baarddraden en rugvinnen met een holle achterrand.',
  },
  'epaulette-shark': {
    otherNames: 'Epaulettenhaai',
    features:
      'Achter elke borstvin zit een grote zwarte vlek met een witte ring. Slank, met een heel lange staart.',
  },
  'zebra-shark': {
    otherNames: 'Luipaardhaai, Stegostoma fasciatum',
    features:
      'Gelig, met donkere vlekken en richels over het lijf. De staart is bijna de helft van de lengte.',
  },
  'basking-shark': {
    otherNames: '',
    features:
      'Enorm en grijsbruin, met kieuwspleten bijna rondom de kop. Snuit, rugvin en staartpunt kunnen tegelijk boven water komen.',
  },
  'whale-shark': {
    otherNames: '',
    features:
      'Enorm, met een brede, platte kop en een raster van witte stippen en lijnen op een donkere rug.',
  },
  'white-shark': {
    otherNames: 'Mensenhaai, grote witte haai',
    features:
      'Zwaar lijf, kegelvormige snuit en zwarte ogen. Een scherpe, grillige lijn scheidt de grijze rug van de witte buik.',
  },
  'shortfin-mako': {
    otherNames: 'Mako, makohaai',
    features:
      'Metaalblauw, met een spitse snuit, een halvemaanstaart en tanden die je ook bij een gesloten bek ziet.',
  },
  porbeagle: {
    otherNames: 'Neushaai',
    features:
      'Fors en blauwgrijs, met een witte vlek achteraan de basis van de eerste rugvin.',
  },
  'common-thresher': {
    otherNames: 'Gewone voshaai',
    features:
      'De staart is zo lang als het lijf. Het wit van de buik loopt door tot boven de borstvinnen.',
  },
  'bigeye-thresher': {
    otherNames: '',
    features:
      'Een heel lange staart, enorme, omhoog gerichte ogen en een diepe groef aan elke kant van de kop.',
  },
  'pelagic-thresher': {
    otherNames: '',
    features:
      'Een heel lange staart en rechte borstvinnen met ronde punten, zonder wit erboven.',
  },
  'sand-tiger-shark': {
    otherNames: 'Grijze verpleegsterhaai',
    features:
      'Zwaar en bronskleurig, vaak met roestvlekken. Naaldtanden steken uit en beide rugvinnen zijn ongeveer even groot.',
  },
  'blue-shark': {
    otherNames: 'Grote blauwe haai',
    features:
      'Rank en indigoblauw, met een lange snuit en heel lange, smalle borstvinnen.',
  },
  'tiger-shark': {
    otherNames: '',
    features:
      'Een brede, hoekige snuit en donkere flankstrepen, die met de jaren vervagen.',
  },
  'bull-shark': {
    otherNames: 'Zambezihaai',
    features:
      'Gedrongen en effen grijs, met een heel korte, stompe snuit, kleine ogen en geen richel tussen de rugvinnen.',
  },
  'oceanic-whitetip-shark': {
    otherNames: 'Witpunthaai',
    features:
      'Een grote ronde rugvin en lange, peddelvormige borstvinnen, alle met vlekkerig witte punten.',
  },
  'silky-shark': {
    otherNames: '',
    features:
      'Slank en glanzend. De lage, ronde eerste rugvin begint achter de lange borstvinnen.',
  },
  'bronze-whaler': {
    otherNames: '',
    features:
      'Brons tot olijfgrijs, met een lichte flankstreep en meestal geen richel tussen de rugvinnen.',
  },
  'dusky-shark': {
    otherNames: 'Donkere haai',
    features:
      'Groot en grijs, met een ronde snuit, gebogen borstvinnen en een lage richel tussen de rugvinnen.',
  },
  'sandbar-shark': {
    otherNames: 'Grootvinhaai',
    features:
      'Een heel hoge eerste rugvin, ver naar voren boven de borstvinnen.',
  },
  'blacktip-shark': {
    otherNames: '',
    features:
      'Een spitse snuit en een witte flankband. De meeste vinnen hebben een zwarte punt, de aarsvin meestal niet.',
  },
  'blacktip-reef-shark': {
    otherNames: '',
    features:
      'Zandbruin. De rugvin heeft een diepzwarte punt met een lichte band eronder.',
  },
  'grey-reef-shark': {
    otherNames: '',
    features:
      'Grijs, met een brede zwarte band langs de hele achterrand van de staart.',
  },
  'galapagos-shark': {
    otherNames: '',
    features:
      'Grijsbruin, met een hoge, vrij rechte eerste rugvin, een richel erachter en geen opvallende tekening.',
  },
  'whitetip-reef-shark': {
    otherNames: '',
    features:
      'Slank, met een stompe kop en helderwitte punten aan de eerste rugvin en de staart. Rust vaak op de bodem.',
  },
  'lemon-shark': {
    otherNames: '',
    features:
      'Gedrongen en geelbruin, met een korte snuit en twee bijna even grote rugvinnen.',
  },
  'scalloped-hammerhead': {
    otherNames: '',
    features:
      'De voorrand van de hamer is gebogen en golvend, met een inkeping in het midden.',
  },
  'great-hammerhead': {
    otherNames: '',
    features:
      'Een bijna rechte hamer met een inkeping in het midden, en een heel hoge, sikkelvormige rugvin.',
  },
  'smooth-hammerhead': {
    otherNames: 'Gewone hamerhaai',
    features:
      'De voorrand van de hamer is één brede boog, zonder inkeping in het midden.',
  },
  tope: {
    otherNames: '',
    features:
      'Slank en effen grijs, met een lange snuit, een kleine tweede rugvin en een diep ingekeepte staart.',
  },
  'starry-smoothhound': {
    otherNames: 'Gevlekte toonhaai',
    features:
      'Grijs, meestal met witte stipjes, soms zonder. Twee grote rugvinnen en platte tanden.',
  },
  'common-smoothhound': {
    otherNames: 'Toonhaai, gewone gladde haai',
    features:
      'Effen grijs, met twee grote rugvinnen en platte tanden. In Noord-Europa zijn ongevlekte dieren bijna altijd gevlekte gladde haaien.',
  },
  'gummy-shark': {
    otherNames: '',
    features:
      'Slank en bronsgrijs, met witte stipjes, twee grote rugvinnen en platte tanden.',
  },
  'leopard-shark': {
    otherNames: '',
    features:
      'Zilverig brons, met opvallende zwarte zadelvlekken en stippen. Leeft aan de Pacifische kust van Noord-Amerika.',
  },
  spurdog: {
    otherNames: 'Speerhaai',
    features:
      'Grijs, met verspreide witte stippen. Voor elke rugvin staat een stekel en de aarsvin ontbreekt.',
  },
  'velvet-belly-lanternshark': {
    otherNames: 'Donkerbuiklantaarnhaai',
    features:
      'Klein en bruin, met een scherp afgetekende zwarte buik, grote groene ogen en een stekel aan elke rugvin.',
  },
  'greenland-shark': {
    otherNames: 'IJshaai',
    features:
      'Massief en grijsbruin gemêleerd, met een ronde snuit, piepkleine ogen en twee kleine, lage rugvinnen.',
  },
  angelshark: {
    otherNames: 'Gewone zee-engel, engelhaai',
    features:
      'Plat en zandkleurig, met de bek helemaal vooraan. Anders dan bij een rog zitten de vleugels los van de kop.',
  },
  'australian-angelshark': {
    otherNames: '',
    features:
      'Plat en zandkleurig met witte spikkels, gefranjerde baarddraden en donkere vlekken op de onderste staartlob.',
  },
  'bluntnose-sixgill-shark': {
    otherNames: 'Grauwe haai',
    features: 'Zes kieuwspleten, groene ogen en één rugvin, ver naar achteren.',
  },
  'broadnose-sevengill-shark': {
    otherNames: 'Breedsnuitzevenkieuwshaai',
    features:
      'Zeven kieuwspleten, een brede, stompe kop, donkere spikkels en één rugvin, ver naar achteren.',
  },
  'common-sawshark': {
    otherNames: '',
    features:
      'Een getande zaag met ongeveer halverwege twee lange baarddraden. De kieuwspleten zitten opzij van de kop.',
  },
  'spotted-wobbegong': {
    otherNames: 'Gevlekte bakerhaai',
    features:
      'Plat, met huidflapjes rond de bek en donkere zadelvlekken met witte ringen.',
  },
  'ornate-wobbegong': {
    otherNames: '',
    features:
      'Een kleine wobbegong met gekartelde, zwart omrande zadelvlekken en maar een paar huidflapjes.',
  },
  'gulf-wobbegong': {
    otherNames: '',
    features:
      'Een grote wobbegong met zwart omrande zadelvlekken, blauwige plekken en twee bultjes boven elk oog.',
  },
  'tasselled-wobbegong': {
    otherNames: 'Franjebakerhaai',
    features:
      'Heel plat, met een fijn mozaïekpatroon en een doorlopende baard van vertakte franjes.',
  },
  'nurse-shark': {
    otherNames: '',
    features:
      'Effen bruin, met twee baarddraden, piepkleine ogen en twee ronde rugvinnen, ver naar achteren.',
  },
  'tawny-nurse-shark': {
    otherNames: '',
    features:
      'Effen zandbruin, met twee baarddraden, puntige rugvinnen en sikkelvormige borstvinnen.',
  },
  'thornback-ray': {
    otherNames: 'Gewone rog',
    features:
      'Ruitvormig, gevlekt en stekelig, met grote stekels op knoopvormige voetjes en een gebandeerde staart.',
  },
  'spotted-ray': {
    otherNames: 'Gladde rog',
    features:
      'De donkere stippen reiken niet tot de vleugelrand. Vaak vormt een kring stippen een oogvlek op elke vleugel.',
  },
  'blonde-ray': {
    otherNames: '',
    features:
      'Zandkleurig, met donkere stipjes tot aan de vleugelrand en een paar lichte vlekken.',
  },
  'undulate-ray': {
    otherNames: '',
    features:
      'Donkere golflijnen, afgezet met witte stippen als een parelsnoer.',
  },
  'small-eyed-ray': {
    otherNames: '',
    features:
      'Opvallend kleine ogen en lichte lijnen evenwijdig aan de vleugelranden.',
  },
  'mediterranean-starry-ray': {
    otherNames: '',
    features:
      'Bruin, dicht zwart gestippeld en bestrooid met grotere gelige vlekken.',
  },
  'brown-ray': {
    otherNames: '',
    features:
      'Elke vleugel heeft een felblauwe oogvlek met eerst een donkerblauwe en dan een gele ring.',
  },
  'speckled-ray': {
    otherNames: '',
    features:
      'Donkere stipjes tussen lichte vlekken, vaak met één kleine oogvlek op elke vleugel.',
  },
  'rough-ray': {
    otherNames: '',
    features:
      'Rond, met een ruwe rug. Elke vleugel heeft een donkere oogvlek met een gele ring.',
  },
  'cuckoo-ray': {
    otherNames: 'Koekoeksrog',
    features:
      'Elke ronde vleugel heeft een grote zwarte, geel gemarmerde oogvlek.',
  },
  'sandy-ray': {
    otherNames: '',
    features:
      'Rond en roodbruin, met op elke vleugel vier tot zes gespiegelde roomwitte vlekjes.',
  },
  'shagreen-ray': {
    otherNames: '',
    features:
      'Effen grijs en ruw, met een spitse snuit en twee rijen stekels op de staart.',
  },
  'starry-skate': {
    otherNames: 'Keilrog',
    features:
      'Korte snuit en korte staart, bedekt met stekels op geribde, stervormige voetjes.',
  },
  'blue-skate': {
    otherNames: 'Blauwe vleet',
    features:
      'Een lange, spitse snuit en lichtgele ogen. Elke vleugel heeft een donkere vlek in een gelige ring.',
  },
  'flapper-skate': {
    otherNames: 'Vleet',
    features:
      'Heel groot, met een lange, spitse snuit en olijfgroene ogen. Elke vleugel heeft een groepje lichte vlekken.',
  },
  'longnosed-skate': {
    otherNames: '',
    features:
      'Een extreem lange, smalle snuit, sterk holle voorranden en een donkere onderkant.',
  },
  'white-skate': {
    otherNames: 'Spitsneusrog',
    features:
      'Heel groot, met een snuit die abrupt in een punt toeloopt. Wit vanonder, bij jonge dieren met donkere vleugelranden.',
  },
  'melbourne-skate': {
    otherNames: '',
    features:
      'De grootste echte rog van Australië: grijsbruin met witte spikkels, een brede snuit en geen stekels rond de ogen.',
  },
  'australian-thornback-skate': {
    otherNames: '',
    features:
      'Klein, rond en stekelig, met een korte snuit waarvan de punt vanonder donker is.',
  },
  'whitespotted-skate': {
    otherNames: '',
    features: 'Geelbruin, met witte stipjes en een vrij lange, spitse snuit.',
  },
  'australian-longnose-skate': {
    otherNames: '',
    features:
      'Een lange, smalle snuit en een bruinige rug met stippen en vlekken.',
  },
  'peacock-skate': {
    otherNames: '',
    features:
      'Een heel kleine, hartvormige rog met groepjes fijne witte stippen en een lange staart.',
  },
  'oceanic-manta-ray': {
    otherNames: 'Oceanische manta, Manta birostris',
    features:
      'Enorm, met de bek vooraan. Witte schoudervlekken omlijnen een zwarte T, en tussen de kieuwen zitten geen vlekken.',
  },
  'reef-manta-ray': {
    otherNames: 'Manta alfredi',
    features:
      'Lichte schoudervlekken omlijnen een zwarte Y. Tussen de kieuwen zitten meestal donkere vlekken.',
  },
  'spinetail-devil-ray': {
    otherNames: 'Mobula',
    features:
      'Als een kleine manta met de bek aan de onderkant, een donkere band over de kop en een stekel aan de staartbasis.',
  },
  'common-stingray': {
    otherNames: 'Gewone pijlstaartrog',
    features:
      'Een gladde, effen olijfkleurige of grijze ruit. De zweepstaart heeft een gifstekel en geen rugvin.',
  },
  'pelagic-stingray': {
    otherNames: 'Pelagische pijlstaartrog',
    features:
      'Boven en onder donkerpaars, met een breed afgeronde voorrand. Zwemt in open water.',
  },
  'smooth-stingray': {
    otherNames: '',
    features:
      'Enorm en donker, met een rij witte stippen op elke vleugel en een korte, dikke staart.',
  },
  'southern-stingray': {
    otherNames: 'Dasyatis americana',
    features:
      'Een grijze of bruine ruit met hoekige vleugelpunten, een rij stekeltjes over de rug en een lange staart.',
  },
  'bluespotted-ribbontail-ray': {
    otherNames: 'Blauwgevlekte pijlstaartrog',
    features:
      'Ovaal en gelig, met felblauwe stippen en een blauwe streep aan elke kant van de staart.',
  },
  'common-eagle-ray': {
    otherNames: 'Arendskoprog',
    features:
      'Effen donkerbruin, met puntige vleugels, een verhoogde kop, een korte ronde snuit en een zweepstaart.',
  },
  'southern-eagle-ray': {
    otherNames: 'Myliobatis australis',
    features:
      'Olijfkleurig of gelig, met blauwgrijze strepen en vlekken, puntige vleugels en een stompe kop.',
  },
  'bull-ray': {
    otherNames: '',
    features:
      'Puntige vleugels, een snuit als een eendensnavel en lichtblauwe dwarsstrepen op de rug.',
  },
  'whitespotted-eagle-ray': {
    otherNames: '',
    features:
      'Donker, met witte stippen of ringen, een eendensnuit en een heel lange staart. Leeft in de Atlantische Oceaan.',
  },
  'ocellated-eagle-ray': {
    otherNames: 'Gevlekte adelaarsrog',
    features:
      'Donker, met witte stippen, een eendensnuit en een heel lange staart. Leeft in de Indische en de Grote Oceaan.',
  },
  'spiny-butterfly-ray': {
    otherNames: 'Vlinderrog',
    features:
      'Een heel platte, gemarmerde ruit, ongeveer twee keer zo breed als lang, met een piepkleine staart.',
  },
  'marbled-electric-ray': {
    otherNames: 'Marmersidderrog',
    features:
      'Rond, zacht en bruin gemarmerd, met een dikke staart. Kan een stroomstoot geven.',
  },
  'common-torpedo': {
    otherNames: 'Oogvleksidderrog',
    features:
      'Rond en roestbruin, meestal met vijf blauwe oogvlekken. Kan een stroomstoot geven.',
  },
  'atlantic-torpedo-ray': {
    otherNames: 'Atlantische sidderrog',
    features:
      'Groot, rond en effen leigrijs of donkerbruin, met een peddelstaart. Kan een krachtige stroomstoot geven.',
  },
  'common-stingaree': {
    otherNames: '',
    features:
      'Klein, rond en effen bruin. De korte staart heeft een gifstekel en eindigt in een bladvormige vin.',
  },
  'southern-fiddler-ray': {
    otherNames: '',
    features:
      'Een ovale schijf en een haaienstaart. Bij de donker omrande lichte banden horen drie korte strepen achter de ogen.',
  },
  'eastern-shovelnose-ray': {
    otherNames: '',
    features:
      'Een lange, driehoekige snuit met doorschijnende zijkanten en een haaienstaart met twee rugvinnen.',
  },
  'common-guitarfish': {
    otherNames: 'Vioolrog',
    features:
      'Kakikleurig en wigvormig, met een rij stekeltjes over de rug en een haaienstaart.',
  },
  'bottlenose-wedgefish': {
    otherNames: '',
    features:
      'Haaiachtig, met een spitse, platte kop en hoge vinnen. Boven een donkere schoudervlek staan vaak drie witte stippen op een rij.',
  },
  'largetooth-sawfish': {
    otherNames: 'Zaagrog',
    features:
      'Een brede zaag met gelijkmatig verdeelde tanden, zonder baarddraden. De eerste rugvin begint ruim voor de buikvinnen.',
  },
  elephantfish: {
    otherNames: 'Olifantsvis',
    features:
      'Zilverig, met donkere vlekken, grote vleugelachtige vinnen en een snuit als een schoffel.',
  },
  rabbitfish: {
    otherNames: 'Zeerat',
    features:
      'Zilver en bruin gemarmerd, met enorme ogen, een hoge rugstekel en een staart die uitloopt in een draad.',
  },
};
