export const eggCases = {
  'smallspotted-catshark': {
    description:
      'Ein schlankes, dünnwandiges Täschchen mit einem feinen Kringel an jeder Ecke. Oft in Knäueln zu finden.',
    distinction: 'Klein und schlank, mit feinen Haftfäden',
  },
  nursehound: {
    description:
      'Ein festes Täschchen mit dicken, fein gerillten Seiten und kräftigen, gekringelten Haftfäden.',
    distinction: 'Doppelt so groß wie beim Kleingefleckten Katzenhai',
  },
  'blackmouth-catshark': {
    description:
      'Ein zierliches Täschchen aus tiefem Wasser. Prüfe, ob die Haftfäden nicht bloß abgerissen sind.',
    distinction: 'Winzige Haken statt Haftfäden',
  },
  'thornback-ray': {
    description:
      'Eine feste, fast quadratische Kapsel mit vier etwa gleich langen Hörnern.',
    distinction:
      'Fast quadratisch, mit breiten Kielen und gleich langen Hörnern',
  },
  'spotted-ray': {
    description:
      'Ein kleines, ebenmäßiges Rechteck mit vier ähnlichen Hörnern, so dünn, dass Licht durchscheint.',
    distinction: 'Klein und zart, ohne Kiele',
  },
  'undulate-ray': {
    description:
      'Ein zähes Rechteck ohne Kiele. An den Rändern hängen oft Fasern, die oberen Hörner spreizen sich.',
    distinction: 'Größer als beim Fleckenrochen, mit fransigen Rändern',
  },
  'blonde-ray': {
    description:
      'Eine handtellergroße Kapsel mit deutlichen Kielen und breitem Saum an beiden Enden. Die langen oberen Hörner brechen oft ab.',
    distinction: 'Handtellergroß und glatt, mit zwei längeren Hörnern',
  },
  'small-eyed-ray': {
    description:
      'Die oberen Hörner laufen in Fäden aus, die unteren sind kurze Haken. Nur an Atlantikküsten.',
    distinction: 'Verjüngt sich zu zwei kurzen, hakigen Hörnern',
  },
  'cuckoo-ray': {
    description:
      'Eine kleine, bauchige Kapsel ohne Kiele. Intakte obere Hörner sind länger als die Kapsel und kreuzen sich oft.',
    distinction: 'Rundlich, mit zwei sehr langen, gebogenen Hörnern',
  },
  'starry-skate': {
    description:
      'Eine sehr kleine, fast quadratische Kapsel, auf einer Seite gewölbt. Vor allem an Nordseeküsten.',
    distinction: 'Sehr klein und fühlbar rau',
  },
  'blue-skate': {
    description:
      'Eine große, hellbraune Kapsel mit rindenartiger Hülle und kurzen, einwärts gebogenen Hörnern.',
    distinction: 'Rindenartig und nur etwa 7 bis 8 cm breit',
  },
  'flapper-skate': {
    description:
      'Eine riesige Kapsel mit abblätternder, rindenartiger Hülle und breiten Kielen. Vor allem in Schottland und Irland.',
    distinction: 'Rindenartig und mindestens 10 cm breit',
  },
  'white-skate': {
    description:
      'Eine sehr große, breite Kapsel. Die oberen Hörner sind lange, flache Bänder, die unteren kurze Haken.',
    distinction: 'Sehr groß, mit fein gekörnter Oberfläche',
  },
  rabbitfish: {
    description:
      'Eine lange, schlanke, keulenförmige Kapsel aus tiefem Wasser, die selten angespült wird.',
    distinction: 'Läuft in einen einzigen Faden aus',
  },
  'mediterranean-starry-ray': {
    description:
      'Eine kleine, dünnwandige Kapsel aus dem Mittelmeer. Schwer von der des Gesprenkelten Rochens zu unterscheiden, füge also ein Foto hinzu.',
    distinction: 'Klein und dünnwandig, mit schmalen Kielen',
  },
  'brown-ray': {
    description:
      'Eine kleine, glatte Kapsel aus dem Mittelmeer mit vier ähnlichen Hörnern.',
    distinction: 'Ohne Kiele und kleiner als beim Fleckenrochen',
  },
  'speckled-ray': {
    description:
      'Ein kleines Rechteck aus dem westlichen Mittelmeer. Schwer von der Kapsel des Mittelmeer-Sternrochens zu unterscheiden, füge also ein Foto hinzu.',
    distinction: 'Ein kleines Rechteck mit schmalen Kielen',
  },
  'rough-ray': {
    description:
      'Eine kleine Kapsel aus dem Mittelmeer, die nur Fachleute sicher bestimmen. Füge also ein Foto hinzu.',
    distinction:
      'Etwas größer als beim Spiegelrochen oder Mittelmeer-Sternrochen',
  },
  'longnosed-skate': {
    description:
      'Eine große, steife Kapsel mit breiten Kielen, frisch mit gelblichem Faserfilz bedeckt.',
    distinction: 'Groß und faserig, mit sehr kurzen Hörnern',
  },
  'port-jackson-shark': {
    description:
      'Ein dunkelbrauner Kegel, um den sich zwei breite Leisten winden wie ein Schraubengewinde.',
    distinction: 'Breite Leisten, keine langen Haftfäden',
  },
  'crested-hornshark': {
    description:
      'Ein Korkenzieher mit sechs oder sieben Windungen, oft in Algen verknotet. New South Wales und südliches Queensland.',
    distinction: 'Schmale Leisten und lange Haftfäden an der Spitze',
  },
  'draughtboard-shark': {
    description:
      'Ein cremefarbenes Fläschchen mit gekringelten Haftfäden, an Südküsten und in Tasmanien zu finden.',
    distinction: 'Kräftige Querrippen',
  },
  'varied-carpetshark': {
    description:
      'Eine lange, flache Kapsel von südlichen Riffen. Der Schlüssel trennt sie nicht von der des Rostfarbenen Kragenteppichhais, füge also ein Foto hinzu.',
    distinction: 'Lang und flach, mit gekringelten Haftfäden',
  },
  'rusty-carpetshark': {
    description:
      'Eine flache Kapsel von südlichen Riffen und Seegraswiesen. Der Schlüssel trennt sie nicht von der des Halsband-Teppichhais, füge also ein Foto hinzu.',
    distinction: 'Klein und flach, hängt oft an Algen',
  },
  'whitefin-swellshark': {
    description:
      'Ein großes, glattes Fläschchen aus tiefem Wasser vor der Südostküste.',
    distinction: 'Wie beim Australischen Schwellhai, aber ohne Rippen',
  },
  'grey-spotted-catshark': {
    description: 'Eine kleine, flache, gelbbraune Vase von der Ostküste.',
    distinction: 'Klein, mit langen Kringeln; Ostküste',
  },
  'orange-spotted-catshark': {
    description: 'Eine kleine, flache, hellbraune Vase von der Ostküste.',
    distinction: 'Kurze Hörner und kurze Haftfäden',
  },
  'gulf-catshark': {
    description:
      'Ein kleines, glattes Täschchen mit langen Haftfäden. Es ist kaum beschrieben, füge also ein Foto hinzu.',
    distinction: 'Klein, mit langen Haftfäden; Südküste',
  },
  'sawtail-catshark': {
    description: 'Eine schlanke, flache, gelbliche Vase aus tiefem Wasser.',
    distinction: 'Die unteren Hörner stehen nicht ab',
  },
  'brownbanded-bamboo-shark': {
    description:
      'Ein flacher Beutel mit runden Ecken und haarartigen Fasern, an Nordküsten zu finden.',
    distinction: 'Etwas breiter als beim Epaulettenhai',
  },
  'epaulette-shark': {
    description:
      'Ein schlanker, ovaler Beutel mit klebrigen Fasern, an der Küste des Great Barrier Reef zu finden.',
    distinction: 'Etwas schmaler als beim Bambushai',
  },
  'zebra-shark': {
    description:
      'Ein dicker, dunkelbrauner oder violetter Beutel mit Faserbüscheln an den Seiten. Nordküsten.',
    distinction: 'Die mit Abstand größte ovale Kapsel',
  },
  elephantfish: {
    description:
      'Eine Spindel mit breiter, gerippter Krempe. Frisch goldgelb, alt fast schwarz.',
    distinction: 'Sieht aus wie ein großes, ledriges Blatt',
  },
  'melbourne-skate': {
    description:
      'Eine große Kapsel mit Fasern auf beiden Seiten und fransigen Enden, an Südküsten zu finden.',
    distinction: 'Groß und faserig, mit breiten Kielen',
  },
  'australian-thornback-skate': {
    description:
      'Eine kleine Kapsel ohne Kiele. Der Saum ist an einem Ende etwa dreimal so breit wie am anderen.',
    distinction: 'Dichte Fasern nur auf einer Seite',
  },
  'whitespotted-skate': {
    description:
      'Eine kleine Kapsel ohne Kiele, die sich zu einem Ende hin verjüngt.',
    distinction: 'Dichte Fasern auf beiden Seiten',
  },
  'australian-longnose-skate': {
    description: 'Eine kleine, kahle Rochenkapsel aus dem Südosten.',
    distinction: 'Mit Kielen, aber ohne dichte Faserhülle',
  },
  'peacock-skate': {
    description: 'Eine winzige, faserige Kapsel ohne Kiele aus dem Südosten.',
    distinction: 'Winzig, mit einem Paar sehr langer Hörner',
  },
};
