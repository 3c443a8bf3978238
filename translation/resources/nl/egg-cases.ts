export const eggCases = {
  'smallspotted-catshark': {
    description:
      'Een slank, dunwandig beursje met een fijne krul aan elke hoek. Vaak in kluwens te vinden.',
    distinction: 'Klein en slank, met fijne hechtdraden',
  },
  nursehound: {
    description:
      'Een stevig beursje met dikke, fijn gegroefde zijkanten en sterke, krullende hechtdraden.',
    distinction: 'Twee keer zo groot als bij de hondshaai',
  },
  'blackmouth-catshark': {
    description:
      'Een fijn beursje uit diep water. Kijk of de hechtdraden niet gewoon zijn afgebroken.',
    distinction: 'Kleine haakjes in plaats van hechtdraden',
  },
  'thornback-ray': {
    description:
      'Een stevig, bijna vierkant kapsel met vier ongeveer even lange hoorns.',
    distinction: 'Bijna vierkant, met brede zijzomen en gelijke hoorns',
  },
  'spotted-ray': {
    description:
      'Een kleine, nette rechthoek met vier gelijke hoorns, zo dun dat er licht doorheen schijnt.',
    distinction: 'Klein en teer, zonder zijzomen',
  },
  'undulate-ray': {
    description:
      'Een taaie rechthoek zonder zijzomen. Aan de randen hangen vaak vezels en de bovenste hoorns wijken uiteen.',
    distinction: 'Groter dan bij de gevlekte rog, met rafelige randen',
  },
  'blonde-ray': {
    description:
      'Een handpalmgroot kapsel met duidelijke zijzomen en een breed vlies aan beide uiteinden. De lange bovenste hoorns breken vaak af.',
    distinction: 'Handpalmgroot en glad, met twee langere hoorns',
  },
  'small-eyed-ray': {
    description:
      'De bovenste hoorns lopen uit in draden, de onderste zijn korte haken. Alleen aan Atlantische kusten.',
    distinction: 'Versmalt naar twee korte, haakvormige hoorns',
  },
  'cuckoo-ray': {
    description:
      'Een klein, bol kapsel zonder zijzomen. Gave bovenste hoorns zijn langer dan het kapsel en kruisen elkaar vaak.',
    distinction: 'Rond, met twee heel lange, gebogen hoorns',
  },
  'starry-skate': {
    description:
      'Een heel klein, vrij vierkant kapsel, aan één kant bol. Vooral aan de Noordzeekust.',
    distinction: 'Heel klein en voelt ruw aan',
  },
  'blue-skate': {
    description:
      'Een groot, lichtbruin kapsel met een laag als boomschors en korte, naar binnen gekrulde hoorns.',
    distinction: 'Schorsachtig en maar zo’n 7 tot 8 cm breed',
  },
  'flapper-skate': {
    description:
      'Een enorm kapsel met een afbladderende, schorsachtige laag en brede zijzomen. Vooral in Schotland en Ierland.',
    distinction: 'Schorsachtig en minstens 10 cm breed',
  },
  'white-skate': {
    description:
      'Een heel groot, breed kapsel. De bovenste hoorns zijn lange, platte linten, de onderste korte haken.',
    distinction: 'Heel groot, met een fijnkorrelig oppervlak',
  },
  rabbitfish: {
    description:
      'Een lang, slank, knotsvormig kapsel uit diep water dat zelden aanspoelt.',
    distinction: 'Loopt uit in één draad',
  },
  'mediterranean-starry-ray': {
    description:
      'Een klein, dunwandig kapsel uit de Middellandse Zee. Lastig te onderscheiden van dat van de gespikkelde rog, dus voeg een foto toe.',
    distinction: 'Klein en dunwandig, met smalle zijzomen',
  },
  'brown-ray': {
    description:
      'Een klein, glad kapsel uit de Middellandse Zee met vier gelijke hoorns.',
    distinction: 'Geen zijzomen, en kleiner dan bij de gevlekte rog',
  },
  'speckled-ray': {
    description:
      'Een kleine rechthoek uit de westelijke Middellandse Zee. Lastig te onderscheiden van het kapsel van de mediterrane sterrog, dus voeg een foto toe.',
    distinction: 'Een kleine rechthoek met smalle zijzomen',
  },
  'rough-ray': {
    description:
      'Een klein kapsel uit de Middellandse Zee dat alleen een kenner kan bevestigen, dus voeg een foto toe.',
    distinction: 'Iets groter dan bij de spiegelrog of mediterrane sterrog',
  },
  'longnosed-skate': {
    description:
      'Een groot, stijf kapsel met brede zijzomen, vers bedekt met een vilt van gelige vezels.',
    distinction: 'Groot en vezelig, met heel korte hoorns',
  },
  'port-jackson-shark': {
    description:
      'Een donkerbruine kegel met twee brede kragen eromheen, als schroefdraad.',
    distinction: 'Brede kragen, geen lange hechtdraden',
  },
  'crested-hornshark': {
    description:
      'Een kurkentrekker met zes of zeven windingen, vaak vastgeknoopt in wier. New South Wales en het zuiden van Queensland.',
    distinction: 'Smalle kragen en lange hechtdraden aan de punt',
  },
  'draughtboard-shark': {
    description:
      'Een crèmekleurig flesje met krullende hechtdraden, te vinden aan de zuidkust en op Tasmanië.',
    distinction: 'Sterke dwarsribbels',
  },
  'varied-carpetshark': {
    description:
      'Een lang, plat kapsel van zuidelijke riffen. De sleutel onderscheidt het niet van dat van de roestige tapijthaai, dus voeg een foto toe.',
    distinction: 'Lang en plat, met gekrulde hechtdraden',
  },
  'rusty-carpetshark': {
    description:
      'Een plat kapsel van zuidelijke riffen en zeegras. De sleutel onderscheidt het niet van dat van de halsbandtapijthaai, dus voeg een foto toe.',
    distinction: 'Klein en plat, zit vaak aan wier',
  },
  'whitefin-swellshark': {
    description: 'Een groot, glad flesje uit diep water voor de zuidoostkust.',
    distinction: 'Als bij de Australische zwelhaai, maar zonder ribbels',
  },
  'grey-spotted-catshark': {
    description: 'Een klein, plat, geelbruin vaasje van de oostkust.',
    distinction: 'Klein, met lange krullen; oostkust',
  },
  'orange-spotted-catshark': {
    description: 'Een klein, plat, lichtbruin vaasje van de oostkust.',
    distinction: 'Korte hoorns en korte hechtdraden',
  },
  'gulf-catshark': {
    description:
      'Een klein, glad beursje met lange hechtdraden. Er is weinig over gepubliceerd, dus voeg een foto toe.',
    distinction: 'Klein, met lange hechtdraden; zuidkust',
  },
  'sawtail-catshark': {
    description: 'Een slank, plat, gelig vaasje uit diep water.',
    distinction: 'De onderste hoorns steken niet uit',
  },
  'brownbanded-bamboo-shark': {
    description:
      'Een platte buidel met ronde hoeken en haarachtige vezels, te vinden aan de noordkust.',
    distinction: 'Iets breder dan bij de epaulethaai',
  },
  'epaulette-shark': {
    description:
      'Een slanke, ovale buidel met kleverige vezels, te vinden langs het Groot Barrièrerif.',
    distinction: 'Iets smaller dan bij de bamboehaai',
  },
  'zebra-shark': {
    description:
      'Een dikke, donkerbruine of paarsige buidel met plukjes vezels langs de zijkanten. Noordkust.',
    distinction: 'Veruit het grootste ovale kapsel',
  },
  elephantfish: {
    description:
      'Een spoel met een brede, geribde rand. Vers goudgeel, oud bijna zwart.',
    distinction: 'Lijkt op een groot, leerachtig blad',
  },
  'melbourne-skate': {
    description:
      'Een groot kapsel met vezels aan beide kanten en franje aan de uiteinden, te vinden aan de zuidkust.',
    distinction: 'Groot en vezelig, met brede zijzomen',
  },
  'australian-thornback-skate': {
    description:
      'Een klein kapsel zonder zijzomen. Het vlies is aan het ene uiteinde zo’n drie keer zo breed als aan het andere.',
    distinction: 'Dichte vezels aan maar één kant',
  },
  'whitespotted-skate': {
    description:
      'Een klein kapsel zonder zijzomen dat naar één uiteinde versmalt.',
    distinction: 'Dichte vezels aan beide kanten',
  },
  'australian-longnose-skate': {
    description: 'Een klein, kaal roggenkapsel uit het zuidoosten.',
    distinction: 'Wel zijzomen, geen dikke vezellaag',
  },
  'peacock-skate': {
    description:
      'Een piepklein, vezelig kapsel zonder zijzomen, uit het zuidoosten.',
    distinction: 'Piepklein, met één paar heel lange hoorns',
  },
};
