export const cardFacts = {
  'smallspotted-catshark': {
    diet: 'Krabben und Würmer',
    firstFact: 'Seine Haut ist so rau, dass man früher Holz damit polierte.',
    secondFact:
      'Das Weibchen umkreist Algen, um jede Eikapsel mit ihren Haftfäden daran festzuwickeln.',
  },
  'basking-shark': {
    diet: 'Plankton',
    firstFact:
      'Er ist der zweitgrößte Fisch der Welt. Nur der Walhai wird größer.',
    secondFact:
      'Er schwimmt mit weit offenem Maul und siebt mit seinen Kiemenreusen winzige Tiere aus dem Meer.',
  },
  'common-thresher': {
    diet: 'Schwarmfische',
    firstFact:
      'Er besteht etwa zur Hälfte aus Schwanz. Den schwingt er wie eine Peitsche, um Fische zu betäuben.',
    secondFact: 'Er kann ganz aus dem Wasser springen, samt Schwanz.',
  },
  'thornback-ray': {
    diet: 'Krabben und Garnelen',
    firstFact: 'Seine größten Dornen sitzen auf runden, knopfartigen Sockeln.',
    secondFact:
      'Er gehört zu den Echten Rochen, die Eier legen. Alle anderen Rochen gebären lebende Junge.',
  },
  'blue-shark': {
    diet: 'Kalmare und Fische',
    firstFact:
      'Mit seinen langen, flügelartigen Flossen gleitet er auf Strömungen quer über den Atlantik.',
    secondFact:
      'Etwa 30 Junge pro Wurf sind üblich, gezählt wurden schon über 100.',
  },
  'port-jackson-shark': {
    diet: 'Seeigel und Schalentiere',
    firstFact:
      'Vorn hat er spitze Zähne zum Packen, hinten flache zum Knacken.',
    secondFact:
      'Erwachsene Tiere wandern Hunderte Kilometer und kehren jeden Winter zur Paarung ans selbe Riff zurück.',
  },
  nursehound: {
    diet: 'Kraken, Krabben und Fische',
    firstFact:
      'Jeder hat sein eigenes Fleckenmuster. So erkennen Forschende ihn auf Fotos wieder.',
    secondFact:
      'Ein Jungtier verbringt bis zu ein Jahr in seiner Eikapsel, bevor es schlüpft.',
  },
  spurdog: {
    diet: 'Fische und Kalmare',
    firstFact: 'Vor jeder Rückenflosse sitzt ein schwach giftiger Stachel.',
    secondFact:
      'Seine Tragzeit dauert bis zu zwei Jahre, etwa so lange wie beim Elefanten.',
  },
  'spotted-ray': {
    diet: 'Garnelen und Krabben',
    firstFact:
      'Er saugt Wasser durch Öffnungen hinter den Augen an und kann so auch im Sand liegend atmen.',
    secondFact:
      'Die Jungen schlüpfen nach fünf bis sechs Monaten als Miniaturausgaben ihrer Eltern.',
  },
  'starry-smoothhound': {
    diet: 'Krabben',
    firstFact:
      'Seine Zähne sind flach wie Pflastersteine und wie gemacht zum Panzerknacken.',
    secondFact:
      'Manche verbringen den Sommer in der Nordsee und ziehen im Winter bis in die Biskaya.',
  },
  'blacktip-reef-shark': {
    diet: 'Rifffische',
    firstFact:
      'Der Rand des schwarzen Flecks auf seiner Rückenflosse ist so einmalig wie ein Fingerabdruck.',
    secondFact:
      'Die Jungen wachsen in kaum knöcheltiefem Wasser auf, wohin größere Haie nicht folgen können.',
  },
  'undulate-ray': {
    diet: 'Krabben',
    firstFact:
      'Die Wellenlinien auf seinem Rücken lösen seinen Umriss auf Sand und Kies auf.',
    secondFact:
      'Er ist ortstreu: Beim Tauchen trifft man Jahr für Jahr dieselben Rochen an derselben Stelle.',
  },
  tope: {
    diet: 'Fische und Kalmare',
    firstFact: 'Er wächst langsam und kann über 50 Jahre alt werden.',
    secondFact:
      'Vor Großbritannien markierte Hundshaie sind vor Island und den Kanaren wieder aufgetaucht.',
  },
  'draughtboard-shark': {
    diet: 'Krabben und Kraken',
    firstFact:
      'Bei Gefahr pumpt er sich mit Wasser auf und lässt sich kaum noch aus seiner Spalte ziehen.',
    secondFact:
      'Sein Spitzname ist „Sleepy Joe“, denn er kann tagelang still liegen.',
  },
  'blackmouth-catshark': {
    diet: 'Garnelen und kleine Fische',
    firstFact: 'Sein Maul ist innen tatsächlich schwarz.',
    secondFact:
      'Die meisten Katzenhaie tragen zwei Eier zugleich. Bei ihm kann es ein Dutzend sein.',
  },
  'common-stingray': {
    diet: 'Krabben und Garnelen',
    firstFact:
      'Sein Stachel mit Widerhaken dient nur der Abwehr und wächst nach, wenn er verloren geht.',
    secondFact:
      'Die ungeborenen Jungen bekommen in der Gebärmutter eine nahrhafte „Milch“.',
  },
  'whitetip-reef-shark': {
    diet: 'Fische und Kraken',
    firstFact:
      'Er pumpt Wasser über seine Kiemen und kann so den ganzen Tag in einer Höhle ruhen.',
    secondFact:
      'Nachts zwängt er sich tief in Korallenspalten, um an versteckte Fische zu kommen.',
  },
  porbeagle: {
    diet: 'Fische und Kalmare',
    firstFact:
      'Er hält seine Muskeln einige Grad wärmer als das Meer und bleibt so auch in kaltem Wasser schnell.',
    secondFact:
      'Heringshaie wälzen sich im Tang und jagen einander, offenbar im Spiel.',
  },
  'blonde-ray': {
    diet: 'Sandaale und Garnelen',
    firstFact:
      'Poren an seiner Schnauze spüren die schwachen elektrischen Felder von Beute im Sand.',
    secondFact:
      'Seine Eikapsel füllt eine Handfläche und schützt den Embryo etwa sieben Monate lang.',
  },
  elephantfish: {
    diet: 'Schalentiere',
    firstFact:
      'Mit ihrer hackenförmigen Schnauze spürt sie Tiere im Schlamm auf.',
    secondFact:
      'Sie ist eine Chimäre. Ihre Vorfahren trennten sich vor etwa 400 Millionen Jahren von den Haien.',
  },
  'varied-carpetshark': {
    diet: 'Schalentiere',
    firstFact:
      'Sein schwarzer Kragen mit weißen Punkten sieht aus wie eine Halskette.',
    secondFact:
      'Er lebt nur vor dem Süden Australiens, versteckt sich am Tag und jagt in der Nacht.',
  },
  'common-torpedo': {
    diet: 'Kleine Fische',
    firstFact:
      'Zwei nierenförmige Organe in seiner Körperscheibe erzeugen Schläge von bis zu 200 Volt.',
    secondFact:
      'Römische Ärzte verordneten den Schlag eines lebenden Zitterrochens gegen Kopfweh und Gicht.',
  },
  'bluespotted-ribbontail-ray': {
    diet: 'Würmer und Schalentiere',
    firstFact:
      'Sein Blau entsteht durch winzige Strukturen in der Haut, nicht durch einen Farbstoff.',
    secondFact:
      'Mit der Flut zieht er zum Fressen auf Sandflächen, bei Ebbe sucht er Schutz unter Korallen.',
  },
  'largetooth-sawfish': {
    diet: 'Fische und Garnelen',
    firstFact:
      'Mit der Säge ortet und erlegt er Beute, doch sie verfängt sich sehr leicht in Netzen.',
    secondFact:
      'Die Jungen verbringen ihre ersten Jahre in Flüssen, manchmal Hunderte Kilometer vom Meer entfernt.',
  },
  'cuckoo-ray': {
    diet: 'Garnelen und kleine Fische',
    firstFact:
      'Die zwei auffälligen Flecken auf den Flügeln wirken vielleicht wie die Augen eines viel größeren Tiers.',
    secondFact: 'Ein Weibchen kann etwa 100 Eier im Jahr legen.',
  },
  'epaulette-shark': {
    diet: 'Würmer und Krabben',
    firstFact:
      'Er läuft auf seinen paddelförmigen Flossen, sogar über trockengefallene Riffe.',
    secondFact:
      'In einem Tümpel mit sehr wenig Sauerstoff hält er es stundenlang aus.',
  },
  'common-sawshark': {
    diet: 'Kleine Fische und Garnelen',
    firstFact:
      'Bei der Futtersuche streifen die zwei langen Barteln seiner Säge über den Grund.',
    secondFact:
      'Bei der Geburt liegen die Sägezähne der Jungen flach an. Das schützt die Mutter.',
  },
  'crested-hornshark': {
    diet: 'Seeigel',
    firstFact: 'Violette Seeigel können seine Zähne rosa färben.',
    secondFact:
      'Manchmal frisst er die Eier seines Verwandten, des Port-Jackson-Stierkopfhais.',
  },
  'shortfin-mako': {
    diet: 'Fische und Kalmare',
    firstFact:
      'Warme Muskeln und ein Halbmondschwanz machen ihn zum schnellsten aller Haie.',
    secondFact:
      'Er jagt andere Sprinter, darunter Thunfische und Schwertfische.',
  },
  'small-eyed-ray': {
    diet: 'Kleine Fische',
    firstFact: 'Seine hellen Linien sehen aus wie mit dem Pinsel gemalt.',
    secondFact:
      'Er bevorzugt wenige sandige Buchten und Mündungen. Der Bristolkanal ist eine seiner Hochburgen.',
  },
  'spotted-wobbegong': {
    diet: 'Fische und Kraken',
    firstFact:
      'Algenartige Hautlappen am Maul verbergen den Umriss seiner Kiefer.',
    secondFact:
      'Er liegt still wie ein Teppich und saugt dann blitzschnell einen vorbeischwimmenden Fisch ein.',
  },
  'zebra-shark': {
    diet: 'Schnecken und Krabben',
    firstFact:
      'Er schlüpft gestreift wie ein Zebra und ist später gefleckt wie ein Leopard.',
    secondFact:
      'In Aquarien haben Weibchen schon ohne Männchen Nachwuchs bekommen.',
  },
  'broadnose-sevengill-shark': {
    diet: 'Haie, Rochen und Robben',
    firstFact:
      'Die meisten Haie haben fünf Kiemenspalten auf jeder Seite. Er hat sieben.',
    secondFact: 'Manchmal kreisen mehrere gemeinsam eine Robbe ein.',
  },
  'sand-tiger-shark': {
    diet: 'Fische und Rochen',
    firstFact:
      'Er schluckt an der Oberfläche Luft, um fast reglos schweben zu können.',
    secondFact:
      'In jeder der zwei Gebärmütter frisst der größte Embryo die anderen. So kommen höchstens zwei Junge zur Welt.',
  },
  'brownbanded-bamboo-shark': {
    diet: 'Krabben und Würmer',
    firstFact:
      'Die kräftigen Streifen der Jungen verblassen später zu schlichtem Braun.',
    secondFact:
      'Der Embryo erstarrt in der Eikapsel, wenn er das elektrische Feld eines Räubers spürt.',
  },
  rabbitfish: {
    diet: 'Krabben und Schalentiere',
    firstFact:
      'Sie knabbert mit stetig nachwachsenden Zahnplatten, die an Hasenzähne erinnern.',
    secondFact:
      'Sie schlägt ihre großen Flossen wie Flügel, meist Hunderte Meter unter der Oberfläche.',
  },
  'southern-fiddler-ray': {
    diet: 'Krabben und Garnelen',
    firstFact:
      'Umriss und Muster erinnern an eine Geige, in Australien viele eher an ein Banjo.',
    secondFact:
      'Die Jungen schlüpfen im Mutterleib. Seine Eikapsel findest du also nie am Strand.',
  },
  'whitespotted-eagle-ray': {
    diet: 'Muscheln und Schnecken',
    firstFact: 'Keine zwei tragen dasselbe Muster aus Punkten und Ringen.',
    secondFact:
      'Er gräbt Muscheln mit der Schnauze aus, knackt sie und spuckt die Schalen aus.',
  },
  'velvet-belly-lanternshark': {
    diet: 'Krill und kleine Fische',
    firstFact:
      'Sein Bauch leuchtet blaugrün und verbirgt so seinen Umriss vor Jägern unter ihm.',
    secondFact:
      'Auch seine Rückenstacheln beleuchtet er, vermutlich als Warnung.',
  },
  'bull-shark': {
    diet: 'Fische und andere Haie',
    firstFact:
      'Seine Nieren passen sich an, sodass er zwischen Meer und Süßwasser wechseln kann.',
    secondFact:
      'Er wurde schon in Peru gefunden, über 3500 km den Amazonas hinauf.',
  },
  'scalloped-hammerhead': {
    diet: 'Fische und Kalmare',
    firstFact:
      'Beim Tieftauchen hält er offenbar den Atem an: Er schließt die Kiemen, um warm zu bleiben.',
    secondFact: 'Tagsüber sammeln sich manchmal Hunderte an Unterwasserbergen.',
  },
  'flapper-skate': {
    diet: 'Fische und Krabben',
    firstFact:
      'Mit bis zu zwei Metern Spannweite ist er der größte Echte Rochen der Welt.',
    secondFact:
      'Seine riesige Eikapsel liegt etwa 18 Monate am Meeresgrund, bis das Junge schlüpft.',
  },
  'oceanic-whitetip-shark': {
    diet: 'Fische und Kalmare',
    firstFact:
      'Sein Artname longimanus bedeutet „lange Hände“, nach seinen riesigen Flossen.',
    secondFact: 'Oft begleiten ihn gestreifte Lotsenfische über die Hochsee.',
  },
  'tiger-shark': {
    diet: 'Fast alles',
    firstFact:
      'Seine gekerbten Sägezähne können einen Schildkrötenpanzer durchtrennen.',
    secondFact:
      'Tigerhaie mit Kameras halfen, eine riesige Seegraswiese auf den Bahamas zu kartieren.',
  },
  angelshark: {
    diet: 'Plattfische',
    firstFact:
      'Bis zu den Augen im Sand vergraben, schnappt er in Sekundenbruchteilen nach Fischen.',
    secondFact:
      'Einst war er von Norwegen bis Nordafrika häufig. Heute sind die Kanaren seine wichtigste Zuflucht.',
  },
  'oceanic-manta-ray': {
    diet: 'Plankton',
    firstFact:
      'Er ist der größte Rochen und hat das größte Gehirn aller Fische.',
    secondFact:
      'Er schlägt Purzelbäume, um in einer dichten Planktonwolke zu bleiben.',
  },
  'great-hammerhead': {
    diet: 'Stechrochen',
    firstFact:
      'Er schwimmt oft in Schräglage und nutzt seine hohe Rückenflosse als Tragfläche.',
    secondFact: 'Mit seinem Hammer drückt er Stechrochen auf den Grund.',
  },
  'greenland-shark': {
    diet: 'Fische und Robben',
    firstFact:
      'Er wird vielleicht 270 Jahre alt oder mehr, älter als jedes andere Wirbeltier.',
    secondFact: 'Unter dem arktischen Eis schwimmt er langsamer, als du gehst.',
  },
  'white-shark': {
    diet: 'Fische und Robben',
    firstFact:
      'Das Öl in seiner riesigen Leber liefert Energie für Reisen über ganze Ozeane.',
    secondFact:
      'Ein Weibchen schwamm in neun Monaten von Südafrika nach Australien und zurück.',
  },
  'whale-shark': {
    diet: 'Plankton',
    firstFact:
      'Der größte Fisch der Welt trägt sogar auf den Augäpfeln winzige Hautzähnchen.',
    secondFact:
      'Forschende vergleichen seine Punkte mit einem Verfahren, das für Sternmuster erfunden wurde.',
  },
};
