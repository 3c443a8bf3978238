export const cardFacts = {
  'smallspotted-catshark': {
    diet: 'Krabben en wormen',
    firstFact: 'Zijn huid is zo ruw dat er vroeger hout mee werd geschuurd.',
    secondFact:
      'Het vrouwtje zwemt rondjes om zeewier om elk eikapsel met de hechtdraden vast te wikkelen.',
  },
  'basking-shark': {
    diet: 'Plankton',
    firstFact:
      'Het is de op een na grootste vis ter wereld. Alleen de walvishaai wordt groter.',
    secondFact:
      'Hij zwemt met wijd open bek en zeeft met zijn kieuwzeef piepkleine diertjes uit zee.',
  },
  'common-thresher': {
    diet: 'Scholenvissen',
    firstFact:
      'Deze haai bestaat voor ongeveer de helft uit staart. Daarmee slaat hij als met een zweep om vissen te verdoven.',
    secondFact: 'Hij kan helemaal uit het water springen, met staart en al.',
  },
  'thornback-ray': {
    diet: 'Krabben en garnalen',
    firstFact:
      'Zijn grootste stekels staan op ronde voetjes die op knopen lijken.',
    secondFact:
      'Hij hoort bij de echte roggen, die eieren leggen. Andere roggen baren levende jongen.',
  },
  'blue-shark': {
    diet: 'Inktvis en vis',
    firstFact:
      'Met zijn lange, vleugelachtige vinnen zweeft hij op de stroming de Atlantische Oceaan over.',
    secondFact:
      'Een worp van zo’n 30 jongen is gewoon, en er zijn er al meer dan 100 geteld.',
  },
  'port-jackson-shark': {
    diet: 'Zee-egels en schelpdieren',
    firstFact:
      'Voorin heeft hij puntige tanden om te grijpen, achterin platte om te kraken.',
    secondFact:
      'Volwassen dieren trekken honderden kilometers en keren elke winter terug naar hetzelfde rif om te paren.',
  },
  nursehound: {
    diet: 'Octopus, krabben en vis',
    firstFact:
      'Elk dier heeft een eigen vlekkenpatroon, dus onderzoekers herkennen het van een foto.',
    secondFact:
      'Een jong zit tot een jaar in zijn eikapsel voordat het uitkomt.',
  },
  spurdog: {
    diet: 'Vis en inktvis',
    firstFact: 'Voor elke rugvin staat een licht giftige stekel.',
    secondFact:
      'De dracht duurt tot twee jaar, ongeveer even lang als bij een olifant.',
  },
  'spotted-ray': {
    diet: 'Garnalen en krabben',
    firstFact:
      'Hij zuigt water aan door openingen achter zijn ogen en kan zo ademen terwijl hij in het zand ligt.',
    secondFact:
      'De jongen komen na vijf of zes maanden uit, als minikopieën van hun ouders.',
  },
  'starry-smoothhound': {
    diet: 'Krabben',
    firstFact:
      'Zijn tanden zijn plat als straatstenen en gemaakt om schalen te kraken.',
    secondFact:
      'Sommige brengen de zomer door in de Noordzee en trekken in de winter tot in de Golf van Biskaje.',
  },
  'blacktip-reef-shark': {
    diet: 'Rifvissen',
    firstFact:
      'De rand van de zwarte vlek op zijn rugvin is zo uniek als een vingerafdruk.',
    secondFact:
      'De jongen groeien op in amper enkeldiep water, waar grotere haaien niet kunnen komen.',
  },
  'undulate-ray': {
    diet: 'Krabben',
    firstFact:
      'Door de golflijnen op zijn rug valt zijn omtrek weg tegen zand en grind.',
    secondFact:
      'Hij is honkvast: duikers zien jaar na jaar dezelfde roggen op dezelfde plek.',
  },
  tope: {
    diet: 'Vis en inktvis',
    firstFact: 'Hij groeit langzaam en kan ouder worden dan 50 jaar.',
    secondFact:
      'Ruwe haaien die rond Groot-Brittannië zijn gemerkt, doken op bij IJsland en de Canarische Eilanden.',
  },
  'draughtboard-shark': {
    diet: 'Krabben en octopus',
    firstFact:
      'Bij gevaar slikt hij water in en zwelt hij op. Dan krijg je hem amper uit een spleet.',
    secondFact:
      'Zijn bijnaam is ‘Sleepy Joe’, want hij kan dagenlang stilliggen.',
  },
  'blackmouth-catshark': {
    diet: 'Garnalen en visjes',
    firstFact: 'De binnenkant van zijn bek is echt zwart.',
    secondFact:
      'De meeste kathaaien dragen twee eieren tegelijk. Deze kan er wel twaalf dragen.',
  },
  'common-stingray': {
    diet: 'Krabben en garnalen',
    firstFact:
      'Zijn stekel met weerhaken dient alleen ter verdediging en groeit na verlies weer aan.',
    secondFact:
      'Ongeboren jongen krijgen een voedzame ‘melk’ die in de baarmoeder wordt gemaakt.',
  },
  'whitetip-reef-shark': {
    diet: 'Vis en octopus',
    firstFact:
      'Hij pompt water langs zijn kieuwen en kan zo de hele dag in een grot rusten.',
    secondFact:
      'In de nacht wurmt hij zich diep in koraalspleten om bij verstopte vissen te komen.',
  },
  porbeagle: {
    diet: 'Vis en inktvis',
    firstFact:
      'Hij houdt zijn spieren een aantal graden warmer dan de zee en blijft zo snel in koud water.',
    secondFact:
      'Haringhaaien zijn gezien terwijl ze door kelp rolden en elkaar achternazaten, kennelijk als spel.',
  },
  'blonde-ray': {
    diet: 'Zandspiering en garnalen',
    firstFact:
      'Poriën rond zijn snuit voelen de zwakke elektriciteit van prooien in het zand.',
    secondFact:
      'Zijn eikapsel vult een handpalm en beschermt het embryo zo’n zeven maanden.',
  },
  elephantfish: {
    diet: 'Schelpdieren',
    firstFact:
      'Met zijn schoffelvormige snuit spoort hij dieren op in de modder.',
    secondFact:
      'Het is een draakvis. Zijn voorouders splitsten zich zo’n 400 miljoen jaar geleden af van de haaien.',
  },
  'varied-carpetshark': {
    diet: 'Schelpdieren',
    firstFact: 'Zijn zwarte kraag vol witte stippen lijkt op een halsketting.',
    secondFact:
      'Hij leeft alleen bij het zuiden van Australië, schuilt overdag en jaagt ’s nachts.',
  },
  'common-torpedo': {
    diet: 'Visjes',
    firstFact:
      'Twee niervormige organen in zijn schijf geven schokken tot 200 volt.',
    secondFact:
      'Romeinse artsen schreven de schok van een levende sidderrog voor tegen hoofdpijn en jicht.',
  },
  'bluespotted-ribbontail-ray': {
    diet: 'Wormen en schelpdieren',
    firstFact:
      'Zijn blauw komt van microscopische structuren in de huid, niet van een pigment.',
    secondFact:
      'Met de vloed trekt hij de zandplaten op om te eten, en bij eb schuilt hij onder koraal.',
  },
  'largetooth-sawfish': {
    diet: 'Vis en garnalen',
    firstFact:
      'Met zijn zaag vindt en slaat hij prooien, maar die raakt heel snel verstrikt in netten.',
    secondFact:
      'De jongen leven hun eerste jaren in rivieren, soms honderden kilometers van zee.',
  },
  'cuckoo-ray': {
    diet: 'Garnalen en visjes',
    firstFact:
      'De twee opvallende vlekken op zijn vleugels lijken misschien de ogen van een veel groter dier.',
    secondFact: 'Een vrouwtje kan zo’n 100 eieren per jaar leggen.',
  },
  'epaulette-shark': {
    diet: 'Wormen en krabben',
    firstFact:
      'Hij loopt op zijn peddelvormige vinnen, zelfs over drooggevallen rif.',
    secondFact: 'Hij houdt het uren vol in een poel met heel weinig zuurstof.',
  },
  'common-sawshark': {
    diet: 'Visjes en garnalen',
    firstFact:
      'De twee lange baarddraden aan zijn zaag slepen over de bodem als hij voedsel zoekt.',
    secondFact:
      'Bij de geboorte liggen de zaagtanden van de jongen plat. Dat beschermt hun moeder.',
  },
  'crested-hornshark': {
    diet: 'Zee-egels',
    firstFact: 'Van paarse zee-egels kunnen zijn tanden roze worden.',
    secondFact:
      'Soms eet hij de eieren van zijn verwant, de Port Jacksonstierkophaai.',
  },
  'shortfin-mako': {
    diet: 'Vis en inktvis',
    firstFact:
      'Warme spieren en een halvemaanstaart maken hem de snelste van alle haaien.',
    secondFact: 'Hij jaagt op andere sprinters, zoals tonijn en zwaardvis.',
  },
  'small-eyed-ray': {
    diet: 'Visjes',
    firstFact: 'Zijn lichte lijnen lijken met een penseel getrokken.',
    secondFact:
      'Hij houdt van een paar zandige baaien en riviermondingen. Het Kanaal van Bristol is een van zijn bolwerken.',
  },
  'spotted-wobbegong': {
    diet: 'Vis en octopus',
    firstFact:
      'Wierachtige flapjes rond zijn bek verbergen de omtrek van zijn kaken.',
    secondFact:
      'Hij ligt zo stil als een kleed en zuigt dan in een flits een passerende vis naar binnen.',
  },
  'zebra-shark': {
    diet: 'Slakken en krabben',
    firstFact:
      'Hij komt uit het ei met zebrastrepen en krijgt later luipaardvlekken.',
    secondFact: 'In aquaria hebben vrouwtjes jongen gekregen zonder mannetje.',
  },
  'broadnose-sevengill-shark': {
    diet: 'Haaien, roggen en zeehonden',
    firstFact:
      'De meeste haaien hebben aan elke kant vijf kieuwspleten. Deze heeft er zeven.',
    secondFact: 'Soms werken er een paar samen om een zeehond in te sluiten.',
  },
  'sand-tiger-shark': {
    diet: 'Vis en roggen',
    firstFact:
      'Hij hapt lucht aan het oppervlak, zodat hij bijna roerloos kan zweven.',
    secondFact:
      'In elk van de twee baarmoeders eet het grootste embryo de andere op. Er worden dus hooguit twee jongen geboren.',
  },
  'brownbanded-bamboo-shark': {
    diet: 'Krabben en wormen',
    firstFact: 'De felle strepen van de jongen vervagen later tot effen bruin.',
    secondFact:
      'In het eikapsel houdt het embryo zich doodstil als het het elektrische veld van een roofdier voelt.',
  },
  rabbitfish: {
    diet: 'Krabben en schelpdieren',
    firstFact:
      'Hij knabbelt met steeds doorgroeiende tandplaten die op konijnentanden lijken.',
    secondFact:
      'Hij slaat met zijn grote vinnen als met vleugels, meestal honderden meters diep.',
  },
  'southern-fiddler-ray': {
    diet: 'Krabben en garnalen',
    firstFact:
      'Zijn vorm en tekening doen denken aan een viool, of volgens veel Australiërs aan een banjo.',
    secondFact:
      'De eieren komen uit in de moeder, dus zijn eikapsel vind je nooit op het strand.',
  },
  'whitespotted-eagle-ray': {
    diet: 'Schelpdieren en slakken',
    firstFact: 'Geen twee hebben hetzelfde patroon van stippen en ringen.',
    secondFact:
      'Hij graaft schelpdieren op met zijn snuit, kraakt ze en spuugt de schelpen uit.',
  },
  'velvet-belly-lanternshark': {
    diet: 'Krill en visjes',
    firstFact:
      'Zijn buik gloeit blauwgroen en verbergt zo zijn silhouet voor jagers onder hem.',
    secondFact:
      'Hij verlicht ook de stekels op zijn rug, waarschijnlijk als waarschuwing.',
  },
  'bull-shark': {
    diet: 'Vis en andere haaien',
    firstFact:
      'Zijn nieren passen zich aan, zodat hij kan wisselen tussen zee en zoet water.',
    secondFact: 'Hij is gevonden in Peru, ruim 3500 km de Amazone op.',
  },
  'scalloped-hammerhead': {
    diet: 'Vis en inktvis',
    firstFact:
      'Bij diepe duiken lijkt hij zijn adem in te houden: hij sluit zijn kieuwen om warm te blijven.',
    secondFact:
      'Overdag scholen er soms honderden samen rond onderzeese bergen.',
  },
  'flapper-skate': {
    diet: 'Vis en krabben',
    firstFact:
      'Met een spanwijdte tot twee meter is het de grootste echte rog ter wereld.',
    secondFact:
      'Zijn reusachtige eikapsel ligt zo’n 18 maanden op de zeebodem voordat het uitkomt.',
  },
  'oceanic-whitetip-shark': {
    diet: 'Vis en inktvis',
    firstFact:
      'Zijn wetenschappelijke naam, longimanus, betekent ‘lange handen’, naar zijn enorme vinnen.',
    secondFact:
      'Gestreepte loodsmannetjes begeleiden hem vaak over de open oceaan.',
  },
  'tiger-shark': {
    diet: 'Bijna alles',
    firstFact:
      'Zijn ingekeepte zaagtanden snijden door het schild van een schildpad.',
    secondFact:
      'Tijgerhaaien met camera’s hielpen een enorm zeegrasveld in de Bahama’s in kaart te brengen.',
  },
  angelshark: {
    diet: 'Platvis',
    firstFact:
      'Tot zijn ogen ingegraven in het zand grijpt hij in een flits een passerende vis.',
    secondFact:
      'Ooit was hij algemeen van Noorwegen tot Noord-Afrika. Nu zijn de Canarische Eilanden zijn belangrijkste toevlucht.',
  },
  'oceanic-manta-ray': {
    diet: 'Plankton',
    firstFact:
      'Het is de grootste rog, met de grootste hersenen van alle vissen.',
    secondFact: 'Hij maakt salto’s om in een dichte wolk plankton te blijven.',
  },
  'great-hammerhead': {
    diet: 'Pijlstaartroggen',
    firstFact:
      'Hij zwemt vaak schuin op zijn zij en gebruikt zijn hoge rugvin als vleugel.',
    secondFact: 'Met zijn hamer drukt hij pijlstaartroggen tegen de bodem.',
  },
  'greenland-shark': {
    diet: 'Vis en zeehonden',
    firstFact:
      'Hij wordt misschien 270 jaar of ouder, ouder dan elk ander gewerveld dier.',
    secondFact: 'Onder het poolijs zwemt hij langzamer dan jij loopt.',
  },
  'white-shark': {
    diet: 'Vis en zeehonden',
    firstFact:
      'De olie in zijn enorme lever is brandstof voor reizen over hele oceanen.',
    secondFact:
      'Eén vrouwtje zwom in negen maanden van Zuid-Afrika naar Australië en terug.',
  },
  'whale-shark': {
    diet: 'Plankton',
    firstFact:
      'De grootste vis ter wereld heeft zelfs op zijn oogbollen piepkleine huidtandjes.',
    secondFact:
      'Onderzoekers vergelijken zijn stippen met een methode die is bedacht voor sterrenpatronen.',
  },
};
