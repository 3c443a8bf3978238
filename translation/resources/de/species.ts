export const species = {
  'smallspotted-catshark': {
    otherNames: 'Kleiner Katzenhai',
    features:
      'Schlank und sandfarben, übersät mit kleinen dunklen Flecken. Die Nasenklappen reichen bis zum Maul.',
  },
  nursehound: {
    otherNames: 'Großer Katzenhai',
    features:
      'Ein gedrungener Katzenhai mit großen, teils rosettenartigen Flecken. Die Nasenklappen enden vor dem Maul.',
  },
  'blackmouth-catshark': {
    otherNames: 'Schwarzmaul-Katzenhai',
    features:
      'Hell gerandete braune Flecken, ein innen schwarzes Maul und ein Sägekamm oben auf dem Schwanz.',
  },
  'port-jackson-shark': {
    otherNames: 'Port-Jackson-Hai',
    features:
      'Dunkle Bänder bilden auf jeder Seite ein Geschirr. Stumpfer Kopf, flache Augenwülste und ein Stachel an jeder Rückenflosse.',
  },
  'crested-hornshark': {
    otherNames: '',
    features:
      'Hohe Augenwülste, die hinter den Augen abrupt enden. Breite, verwaschene Sattelflecken statt eines Geschirrs.',
  },
  'draughtboard-shark': {
    otherNames: '',
    features:
      'Gedrungen und breitköpfig, mit dunklen Flecken und hellen Tupfen gescheckt. Unter jedem Auge liegt ein dunkler Fleck.',
  },
  'whitefin-swellshark': {
    otherNames: '',
    features:
      'Gedrungen und breitköpfig, mit neun oder zehn dunklen Sattelflecken und schmalen hellen Flossenrändern.',
  },
  'grey-spotted-catshark': {
    otherNames: '',
    features:
      'Klein, schlank und gräulich, mit blassen Sattelflecken, locker verteilten braunen Flecken und weißlichen Sprenkeln.',
  },
  'orange-spotted-catshark': {
    otherNames: '',
    features:
      'Klein und hellbraun. Die dunkelbraunen Flecken haben verwaschene orange Ränder.',
  },
  'gulf-catshark': {
    otherNames: '',
    features:
      'Klein und schokoladenbraun meliert, mit blassen Sattelflecken und vielen weißen Pünktchen.',
  },
  'sawtail-catshark': {
    otherNames: '',
    features:
      'Schlank und grau, mit hell gerandeten dunklen Sattelflecken. Sägekämme säumen beide Schwanzkanten.',
  },
  'australian-marbled-catshark': {
    otherNames: '',
    features:
      'Sehr schlank und hell, mit grauen Sattelflecken, die von schwarzen Pünktchen umrandet sind.',
  },
  'varied-carpetshark': {
    otherNames: '',
    features:
      'Lang und schlank, mit schwarzem, dicht weiß gepunktetem Kragen und schwarzen Flecken auf den Flossen.',
  },
  'rusty-carpetshark': {
    otherNames: '',
    features:
      'Lang, schlank und graubraun, mit blassem Kragen und vielen dunkelbraunen Flecken.',
  },
  'collared-carpetshark': {
    otherNames: '',
    features:
      'Lang und schlank, mit scharf begrenztem, ungeflecktem braunem Kragen und wenigen großen dunklen Flecken.',
  },
  'brownbanded-bamboo-shark': {
    otherNames: 'Braunband-Bambushai',
    features:
      'Jungtiere sind kräftig gebändert, erwachsene einfarbig braun. Kurze Barteln und Rückenflossen mit eingebuchtetem Hinterrand.',
  },
  'epaulette-shark': {
    otherNames: '',
    features:
      'Hinter jeder Brustflosse sitzt ein großer schwarzer, weiß umrandeter Fleck. Schlank, mit sehr langem Schwanz.',
  },
  'zebra-shark': {
    otherNames: 'Leopardenhai, Stegostoma fasciatum',
    features:
      'Gelblich, mit dunklen Flecken und Längsleisten am Körper. Der Schwanz macht fast die halbe Länge aus.',
  },
  'basking-shark': {
    otherNames: '',
    features:
      'Riesig und graubraun, mit Kiemenspalten fast rund um den Kopf. Schnauze, Rückenflosse und Schwanzspitze ragen oft zugleich aus dem Wasser.',
  },
  'whale-shark': {
    otherNames: '',
    features:
      'Riesig, mit breitem, flachem Kopf und einem Gitter aus weißen Punkten und Linien auf dunklem Rücken.',
  },
  'white-shark': {
    otherNames: 'Weißhai',
    features:
      'Massiger Körper, kegelförmige Schnauze, schwarze Augen. Eine scharfe, gezackte Linie trennt den grauen Rücken vom weißen Bauch.',
  },
  'shortfin-mako': {
    otherNames: 'Makohai, Mako',
    features:
      'Metallisch blau, mit spitzer Schnauze, Halbmondschwanz und Zähnen, die auch bei geschlossenem Maul zu sehen sind.',
  },
  porbeagle: {
    otherNames: '',
    features:
      'Gedrungen und blaugrau, mit weißem Fleck hinten an der Basis der ersten Rückenflosse.',
  },
  'common-thresher': {
    otherNames: 'Drescherhai, Fuchshai',
    features:
      'Der Schwanz ist so lang wie der Körper. Das Weiß des Bauchs reicht bis über die Brustflossen.',
  },
  'bigeye-thresher': {
    otherNames: 'Großäugiger Fuchshai',
    features:
      'Sehr langer Schwanz, riesige, nach oben gerichtete Augen und eine tiefe Furche an jeder Kopfseite.',
  },
  'pelagic-thresher': {
    otherNames: 'Pelagischer Fuchshai',
    features:
      'Sehr langer Schwanz und gerade Brustflossen mit runden Spitzen, darüber kein Weiß.',
  },
  'sand-tiger-shark': {
    otherNames: 'Sandhai, Grauer Ammenhai',
    features:
      'Massig und bronzefarben, oft mit rostigen Flecken. Nadelzähne ragen heraus, beide Rückenflossen sind etwa gleich groß.',
  },
  'blue-shark': {
    otherNames: '',
    features:
      'Schlank und indigoblau, mit langer Schnauze und sehr langen, schmalen Brustflossen.',
  },
  'tiger-shark': {
    otherNames: '',
    features:
      'Breite, kantige Schnauze und dunkle Flankenstreifen, die im Alter verblassen.',
  },
  'bull-shark': {
    otherNames: 'Stierhai, Sambesihai',
    features:
      'Gedrungen und einfarbig grau, mit sehr kurzer, stumpfer Schnauze, kleinen Augen und ohne Kamm zwischen den Rückenflossen.',
  },
  'oceanic-whitetip-shark': {
    otherNames: 'Hochsee-Weißflossenhai, Longimanus',
    features:
      'Große runde Rückenflosse und lange, paddelartige Brustflossen, alle mit weiß gescheckten Spitzen.',
  },
  'silky-shark': {
    otherNames: '',
    features:
      'Schlank und glänzend. Die niedrige, runde erste Rückenflosse beginnt hinter den langen Brustflossen.',
  },
  'bronze-whaler': {
    otherNames: 'Kupferhai',
    features:
      'Bronzefarben bis olivgrau, mit hellem Flankenstreif und meist ohne Kamm zwischen den Rückenflossen.',
  },
  'dusky-shark': {
    otherNames: 'Düsterer Hai',
    features:
      'Groß und grau, mit runder Schnauze, gebogenen Brustflossen und niedrigem Kamm zwischen den Rückenflossen.',
  },
  'sandbar-shark': {
    otherNames: 'Atlantischer Braunhai',
    features:
      'Eine sehr hohe erste Rückenflosse, weit vorn über den Brustflossen.',
  },
  'blacktip-shark': {
    otherNames: 'Schwarzspitzenhai',
    features:
      'Spitze Schnauze und weißes Flankenband. Die meisten Flossen haben schwarze Spitzen, die Afterflosse meist nicht.',
  },
  'blacktip-reef-shark': {
    otherNames: '',
    features:
      'Sandbraun. Die Rückenflosse hat eine tiefschwarze Spitze mit hellem Band darunter.',
  },
  'grey-reef-shark': {
    otherNames: '',
    features:
      'Grau, mit breitem schwarzem Band am ganzen Hinterrand der Schwanzflosse.',
  },
  'galapagos-shark': {
    otherNames: '',
    features:
      'Graubraun, mit hoher, recht gerader erster Rückenflosse, einem Kamm dahinter und ohne auffällige Zeichnung.',
  },
  'whitetip-reef-shark': {
    otherNames: '',
    features:
      'Schlank und stumpfköpfig, mit leuchtend weißen Spitzen an erster Rückenflosse und Schwanz. Ruht oft am Grund.',
  },
  'lemon-shark': {
    otherNames: '',
    features:
      'Gedrungen und gelbbraun, mit kurzer Schnauze und zwei fast gleich großen Rückenflossen.',
  },
  'scalloped-hammerhead': {
    otherNames: 'Gekerbter Hammerhai',
    features:
      'Der Vorderrand des Hammers ist gewölbt und gewellt, mit einer Kerbe in der Mitte.',
  },
  'great-hammerhead': {
    otherNames: '',
    features:
      'Ein fast gerader Hammer mit Mittelkerbe und eine sehr hohe, sichelförmige Rückenflosse.',
  },
  'smooth-hammerhead': {
    otherNames: 'Gemeiner Hammerhai',
    features:
      'Der Vorderrand des Hammers ist ein einziger weiter Bogen ohne Mittelkerbe.',
  },
  tope: {
    otherNames: 'Suppenflossenhai',
    features:
      'Schlank und einfarbig grau, mit langer Schnauze, kleiner zweiter Rückenflosse und tief gekerbtem Schwanz.',
  },
  'starry-smoothhound': {
    otherNames: 'Nördlicher Glatthai',
    features:
      'Grau, meist mit kleinen weißen Punkten, manchmal ohne. Zwei große Rückenflossen und flache Zähne.',
  },
  'common-smoothhound': {
    otherNames: 'Gewöhnlicher Glatthai, Südlicher Glatthai',
    features:
      'Einfarbig grau, mit zwei großen Rückenflossen und flachen Zähnen. In Nordeuropa sind ungefleckte Tiere fast immer Weißgefleckte Glatthaie.',
  },
  'gummy-shark': {
    otherNames: '',
    features:
      'Schlank und bronzegrau, mit kleinen weißen Punkten, zwei großen Rückenflossen und flachen Zähnen.',
  },
  'leopard-shark': {
    otherNames: 'Kalifornischer Leopardenhai',
    features:
      'Silbrig bronzefarben, mit kräftigen schwarzen Sattelflecken und Tupfen. Lebt an der Pazifikküste Nordamerikas.',
  },
  spurdog: {
    otherNames: 'Gemeiner Dornhai, Gefleckter Dornhai',
    features:
      'Grau, mit verstreuten weißen Punkten. Vor jeder Rückenflosse steht ein Stachel, die Afterflosse fehlt.',
  },
  'velvet-belly-lanternshark': {
    otherNames: 'Samtbauchhai, Laternenhai',
    features:
      'Klein und braun, mit scharf abgesetztem schwarzem Bauch, großen grünen Augen und einem Stachel an jeder Rückenflosse.',
  },
  'greenland-shark': {
    otherNames: 'Eishai',
    features:
      'Massig und graubraun meliert, mit runder Schnauze, winzigen Augen und zwei kleinen, niedrigen Rückenflossen.',
  },
  angelshark: {
    otherNames: 'Engelhai, Gemeiner Engelhai',
    features:
      'Flach und sandfarben, mit dem Maul ganz vorn. Anders als bei Rochen sind die Flügel vom Kopf getrennt.',
  },
  'australian-angelshark': {
    otherNames: '',
    features:
      'Flach und sandfarben, mit weißen Tupfen, gefransten Barteln und dunklen Flecken am unteren Schwanzlappen.',
  },
  'bluntnose-sixgill-shark': {
    otherNames: 'Grauhai',
    features:
      'Sechs Kiemenspalten, grüne Augen und eine einzige, weit hinten sitzende Rückenflosse.',
  },
  'broadnose-sevengill-shark': {
    otherNames: '',
    features:
      'Sieben Kiemenspalten, breiter stumpfer Kopf, dunkle Sprenkel und eine einzige, weit hinten sitzende Rückenflosse.',
  },
  'common-sawshark': {
    otherNames: '',
    features:
      'Eine gezähnte Säge mit zwei langen Barteln etwa auf halber Länge. Die Kiemenspalten liegen seitlich am Kopf.',
  },
  'spotted-wobbegong': {
    otherNames: 'Gemeiner Teppichhai, Gefleckter Wobbegong',
    features:
      'Flach, mit Hautlappen am Maul und dunklen Sattelflecken mit weißen Ringen.',
  },
  'ornate-wobbegong': {
    otherNames: 'Ornament-Wobbegong',
    features:
      'Ein kleiner Teppichhai mit gezackten, schwarz gerandeten Sattelflecken und nur wenigen Hautlappen.',
  },
  'gulf-wobbegong': {
    otherNames: '',
    features:
      'Ein großer Teppichhai mit schwarz gerandeten Sattelflecken, bläulichen Partien und zwei Höckerchen über jedem Auge.',
  },
  'tasselled-wobbegong': {
    otherNames: 'Fransen-Wobbegong',
    features:
      'Sehr flach, mit feinem Mosaikmuster und einem durchgehenden Bart aus verzweigten Fransen.',
  },
  'nurse-shark': {
    otherNames: 'Ammenhai',
    features:
      'Einfarbig braun, mit zwei Barteln, winzigen Augen und zwei runden, weit hinten sitzenden Rückenflossen.',
  },
  'tawny-nurse-shark': {
    otherNames: 'Gelbbrauner Ammenhai',
    features:
      'Einfarbig sandbraun, mit zwei Barteln, spitzen Rückenflossen und sichelförmigen Brustflossen.',
  },
  'thornback-ray': {
    otherNames: 'Keulenrochen',
    features:
      'Rautenförmig, gescheckt und stachelig, mit großen Dornen auf knopfartigen Sockeln und gebändertem Schwanz.',
  },
  'spotted-ray': {
    otherNames: 'Gefleckter Rochen, Fleckrochen',
    features:
      'Die dunklen Flecken reichen nicht bis zum Flügelrand. Oft bildet ein Fleckenring auf jedem Flügel einen Augenfleck.',
  },
  'blonde-ray': {
    otherNames: 'Kurzschwanzrochen, Blonde',
    features:
      'Sandfarben, mit kleinen dunklen Flecken bis an den Flügelrand und einigen hellen Stellen.',
  },
  'undulate-ray': {
    otherNames: 'Wellenlinienrochen, Perlrochen',
    features:
      'Dunkle Wellenlinien, von weißen Punkten gesäumt wie von Perlenschnüren.',
  },
  'small-eyed-ray': {
    otherNames: 'Hellfleckiger Rochen',
    features:
      'Auffallend kleine Augen und helle Linien parallel zu den Flügelrändern.',
  },
  'mediterranean-starry-ray': {
    otherNames: '',
    features:
      'Braun, dicht schwarz gepunktet und mit größeren gelblichen Flecken bestreut.',
  },
  'brown-ray': {
    otherNames: 'Vieräugiger Spiegelrochen',
    features:
      'Jeder Flügel trägt einen leuchtend blauen Augenfleck, erst dunkelblau, dann gelb umringt.',
  },
  'speckled-ray': {
    otherNames: '',
    features:
      'Kleine dunkle Punkte zwischen hellen Flecken, oft mit einem kleinen Augenfleck auf jedem Flügel.',
  },
  'rough-ray': {
    otherNames: '',
    features:
      'Rundlich, mit rauem Rücken. Jeder Flügel trägt einen dunklen Augenfleck mit gelbem Ring.',
  },
  'cuckoo-ray': {
    otherNames: '',
    features:
      'Jeder der runden Flügel trägt einen großen schwarzen, gelb marmorierten Augenfleck.',
  },
  'sandy-ray': {
    otherNames: '',
    features:
      'Rundlich und rotbraun, mit vier bis sechs kleinen cremefarbenen Flecken, spiegelgleich auf jedem Flügel.',
  },
  'shagreen-ray': {
    otherNames: 'Walkerrochen',
    features:
      'Einfarbig grau und rau, mit spitzer Schnauze und zwei Dornenreihen auf dem Schwanz.',
  },
  'starry-skate': {
    otherNames: 'Atlantischer Sternrochen',
    features:
      'Kurze Schnauze, kurzer Schwanz, bedeckt mit Dornen auf gerippten, sternförmigen Sockeln.',
  },
  'blue-skate': {
    otherNames: 'Gewöhnlicher Glattrochen',
    features:
      'Lange, spitze Schnauze und hellgelbe Augen. Jeder Flügel trägt einen dunklen Fleck in gelblichem Ring.',
  },
  'flapper-skate': {
    otherNames: 'Glattrochen',
    features:
      'Sehr groß, mit langer, spitzer Schnauze und olivgrünen Augen. Jeder Flügel trägt eine Gruppe heller Flecken.',
  },
  'longnosed-skate': {
    otherNames: 'Langnasenrochen',
    features:
      'Äußerst lange, schmale Schnauze, tief eingebuchtete Vorderränder und eine dunkle Unterseite.',
  },
  'white-skate': {
    otherNames: 'Saumrochen, Bandrochen',
    features:
      'Sehr groß, mit abrupt zugespitzter Schnauze. Unten weiß, bei Jungtieren mit dunklen Flügelrändern.',
  },
  'melbourne-skate': {
    otherNames: '',
    features:
      'Australiens größter Echter Rochen: graubraun mit weißen Tupfen, breiter Schnauze und ohne Dornen um die Augen.',
  },
  'australian-thornback-skate': {
    otherNames: '',
    features:
      'Klein, rundlich und stachelig, mit kurzer Schnauze, deren Spitze unten dunkel ist.',
  },
  'whitespotted-skate': {
    otherNames: '',
    features:
      'Gelbbraun, mit kleinen weißen Punkten und mäßig langer, spitzer Schnauze.',
  },
  'australian-longnose-skate': {
    otherNames: '',
    features:
      'Lange, schmale Schnauze und ein bräunlicher Rücken mit Punkten und Flecken.',
  },
  'peacock-skate': {
    otherNames: '',
    features:
      'Ein sehr kleiner, herzförmiger Rochen mit Gruppen feiner weißer Punkte und langem Schwanz.',
  },
  'oceanic-manta-ray': {
    otherNames: 'Mantarochen, Manta birostris',
    features:
      'Riesig, mit dem Maul ganz vorn. Weiße Schulterflecken umrahmen ein schwarzes T, zwischen den Kiemen fehlen Flecken.',
  },
  'reef-manta-ray': {
    otherNames: 'Manta alfredi',
    features:
      'Helle Schulterflecken umrahmen ein schwarzes Y. Zwischen den Kiemen sitzen meist dunkle Flecken.',
  },
  'spinetail-devil-ray': {
    otherNames: 'Meeresteufel, Mobula',
    features:
      'Wie ein kleiner Manta mit unterständigem Maul, dunklem Band über dem Kopf und einem Stachel an der Schwanzwurzel.',
  },
  'common-stingray': {
    otherNames: 'Stachelrochen, Gemeiner Stechrochen',
    features:
      'Eine glatte, einfarbig olive oder graue Raute. Der Peitschenschwanz trägt einen Giftstachel, aber keine Rückenflosse.',
  },
  'pelagic-stingray': {
    otherNames: 'Pelagischer Stechrochen',
    features:
      'Oben und unten dunkelviolett, mit breit gerundetem Vorderrand. Schwimmt im offenen Wasser.',
  },
  'smooth-stingray': {
    otherNames: '',
    features:
      'Riesig und dunkel, mit einer Reihe weißer Punkte auf jedem Flügel und kurzem, dickem Schwanz.',
  },
  'southern-stingray': {
    otherNames: 'Südlicher Stechrochen, Dasyatis americana',
    features:
      'Eine graue oder braune Raute mit eckigen Flügelspitzen, einer Reihe kleiner Rückendornen und langem Schwanz.',
  },
  'bluespotted-ribbontail-ray': {
    otherNames: 'Blaupunkt-Stechrochen',
    features:
      'Oval und gelblich, mit leuchtend blauen Punkten und einem blauen Streifen auf jeder Schwanzseite.',
  },
  'common-eagle-ray': {
    otherNames: 'Gemeiner Adlerrochen',
    features:
      'Einfarbig dunkelbraun, mit spitzen Flügeln, erhöhtem Kopf, kurzer runder Schnauze und Peitschenschwanz.',
  },
  'southern-eagle-ray': {
    otherNames: 'Myliobatis australis',
    features:
      'Oliv oder gelblich, mit blaugrauen Streifen und Flecken, spitzen Flügeln und stumpfem Kopf.',
  },
  'bull-ray': {
    otherNames: 'Afrikanischer Adlerrochen',
    features:
      'Spitze Flügel, eine Schnauze wie ein Entenschnabel und blassblaue Querstreifen auf dem Rücken.',
  },
  'whitespotted-eagle-ray': {
    otherNames: '',
    features:
      'Dunkel, mit weißen Punkten oder Ringen, Entenschnauze und sehr langem Schwanz. Lebt im Atlantik.',
  },
  'ocellated-eagle-ray': {
    otherNames: 'Gefleckter Adlerrochen',
    features:
      'Dunkel, mit weißen Punkten, Entenschnauze und sehr langem Schwanz. Lebt im Indischen Ozean und im Pazifik.',
  },
  'spiny-butterfly-ray': {
    otherNames: 'Schmetterlingsrochen',
    features:
      'Eine sehr flache, marmorierte Raute, etwa doppelt so breit wie lang, mit winzigem Schwanz.',
  },
  'marbled-electric-ray': {
    otherNames: 'Marmorierter Zitterrochen',
    features:
      'Rund, weich und braun marmoriert, mit dickem Schwanz. Kann Stromschläge austeilen.',
  },
  'common-torpedo': {
    otherNames: 'Augenfleck-Zitterrochen',
    features:
      'Rund und rostbraun, meist mit fünf blauen Augenflecken. Kann Stromschläge austeilen.',
  },
  'atlantic-torpedo-ray': {
    otherNames: 'Schwarzer Zitterrochen',
    features:
      'Groß, rund und einfarbig schiefergrau oder dunkelbraun, mit Paddelschwanz. Kann heftige Stromschläge austeilen.',
  },
  'common-stingaree': {
    otherNames: '',
    features:
      'Klein, rundlich und einfarbig braun. Der kurze Schwanz trägt einen Giftstachel und endet in einer blattförmigen Flosse.',
  },
  'southern-fiddler-ray': {
    otherNames: '',
    features:
      'Ovale Körperscheibe und haiartiger Schwanz. Zu den dunkel gerandeten hellen Bändern gehören drei kurze Streifen hinter den Augen.',
  },
  'eastern-shovelnose-ray': {
    otherNames: '',
    features:
      'Lange, dreieckige Schnauze mit durchscheinenden Seiten und ein haiartiger Schwanz mit zwei Rückenflossen.',
  },
  'common-guitarfish': {
    otherNames: 'Gitarrenrochen',
    features:
      'Khakifarben und keilförmig, mit einer Reihe kleiner Rückendornen und haiartigem Schwanz.',
  },
  'bottlenose-wedgefish': {
    otherNames: '',
    features:
      'Haiartig, mit spitzem, flachem Kopf und hohen Flossen. Über einem dunklen Schulterfleck liegen oft drei weiße Punkte in einer Reihe.',
  },
  'largetooth-sawfish': {
    otherNames: 'Sägefisch',
    features:
      'Eine breite Säge mit gleichmäßig verteilten Zähnen, ohne Barteln. Die erste Rückenflosse beginnt deutlich vor den Bauchflossen.',
  },
  elephantfish: {
    otherNames: 'Elefantenfisch',
    features:
      'Silbrig, mit dunklen Flecken, großen flügelartigen Flossen und hackenförmiger Schnauze.',
  },
  rabbitfish: {
    otherNames: 'Seeratte, Spöke',
    features:
      'Silbern und braun marmoriert, mit riesigen Augen, hohem Rückenstachel und fadenförmig auslaufendem Schwanz.',
  },
};
