export const projects = {
  pickerTitle: 'Was möchtest du melden?',
  whatToRecord: 'Was du erfassen kannst',
  safety: 'Sicher für dich und die Tiere',
  record: 'Melden',
  foundNothing: 'Gesucht und nichts gefunden',
  foundNothingHint: 'Auch ein Strand ohne Eikapseln liefert nützliche Daten.',
  recordCount_one: 'Du hast {{count, number}} Meldung in diesem Projekt',
  recordCount_other: 'Du hast {{count, number}} Meldungen in diesem Projekt',
  noRecords: 'Du hast noch keine Meldungen in diesem Projekt',
  eggcase: {
    name: 'Eikapseln',
    shortName: 'Eikapseln',
    recordName: 'Eikapsel',
    summary: 'Am Strand oder unter Wasser',
    description:
      'Echte Rochen und manche Haie legen ihre Eier in zähen kleinen Kapseln ab. Leere werden angespült, und ihr Fundort verrät, wo Kinderstuben Schutz brauchen.',
    checklist: [
      'Eine Meldung pro Art, mit der Zahl der gefundenen Kapseln.',
      'Ein Foto von oben, neben einem Lineal oder einer Münze.',
      'Den Fundort, auch wenn du die Kapseln zu Hause einweichst.',
    ],
    advice: [
      'Prüfe die Gezeiten, halte Abstand zu Steilküsten und sag jemandem, wohin du gehst. Kinder gehen nur mit Erwachsenen.',
      'Ist eine Kapsel geschlossen und schwer, steckt vielleicht ein Embryo darin. Halte sie feucht, öffne sie nicht und leg sie zurück ins Meer, wenn das gefahrlos geht.',
      'Reiß nie eine Kapsel ab, die an Algen oder Fels hängt.',
    ],
  },
  sighting: {
    name: 'Sichtungen',
    shortName: 'Sichtungen',
    recordName: 'Sichtung',
    summary: 'Jeder Hai oder Rochen, den du siehst',
    description:
      'Ob beim Tauchen, beim Segeln oder von der Mole: Jeder Hai und jeder Rochen, den du siehst, ist ein Punkt mehr auf ihrer Verbreitungskarte.',
    checklist: [
      'Die Art, falls du sie kennst, und wie viele es waren.',
      'Wie groß das Tier etwa war und was es tat.',
      'Ein Foto, auch wenn es unscharf ist.',
    ],
    advice: [
      'Lass dem Tier Platz und einen freien Fluchtweg. Verfolge, berühre und füttere es nicht.',
      'Beweg dich langsam und verlass ruhig das Wasser, wenn dir unwohl ist.',
      'Auch ein gestrandeter Hai kann beißen. Halte Abstand und ruf die örtliche Meerestierrettung an.',
    ],
  },
  basking: {
    name: 'Riesenhaie',
    shortName: 'Riesenhaie',
    recordName: 'Riesenhai',
    summary: 'Von Land oder auf See gesehen',
    description:
      'Der zweitgrößte Fisch der Welt folgt im Frühling und Sommer dem Plankton an die Küste. Deine Sichtungen zeigen, wo diese stark gefährdeten Riesen fressen und sich sammeln.',
    checklist: [
      'Wie viele es insgesamt waren und wie groß die größte Gruppe war.',
      'Wohin sie schwammen und wie weit vor der Küste.',
      'Ein Foto der Rückenflosse von der Seite. Daran lässt sich das Tier wiedererkennen.',
    ],
    advice: [
      'Fahr mit dem Boot unter 6 Knoten und kupple ab 100 m Abstand aus. Halte 500 m Abstand zu großen oder balzenden Gruppen.',
      'Halte mit dem Kajak 100 m Abstand, mit dem Jetski 500 m. Oft sind weitere Haie dicht unter der Oberfläche.',
      'Halte im Wasser mindestens 4 m Abstand und bleib dem Schwanz fern. Riesenhaie zu stören ist in vielen Ländern verboten.',
    ],
  },
  angling: {
    name: 'Angeln',
    shortName: 'Angeln',
    recordName: 'Angelfang',
    summary: 'Ein Fang vom Ufer oder Boot',
    description:
      'Wer angelt, trifft Arten, die der Forschung entgehen. Deine Angelplätze bleiben geheim: Andere sehen nur eine Anzahl für ein Quadrat von etwa 10 km Seitenlänge.',
    checklist: [
      'Die Art und deine Angelmethode.',
      'Die Länge, bei Rochen die Spannweite, wenn du schnell messen kannst.',
      'Ob du das Tier zurückgesetzt hast.',
    ],
    advice: [
      'Nimm Kreishaken oder Schonhaken und leg Werkzeug und Kamera bereit, bevor der Fisch kommt.',
      'Hake ihn möglichst im Wasser ab. Stütze seinen Körper, benutze nie ein Gaff und heb ihn nie an Schwanz oder Kiemen an.',
      'Welche Arten geschützt sind, ist von Land zu Land verschieden. Angle nie gezielt darauf und setze sie sofort zurück.',
    ],
  },
  entanglement: {
    name: 'Verfangene Tiere',
    shortName: 'Verfangen',
    recordName: 'Verfangenes Tier',
    summary: 'In Müll oder verlorenem Fanggerät',
    description:
      'Verlorene Netze, Leinen und Plastikbänder verletzen Haie und Rochen. Meldungen zeigen, welcher Müll wo Schaden anrichtet. Andere sehen nur eine Anzahl für ein Quadrat von etwa 10 km Seitenlänge.',
    checklist: [
      'Worin sich das Tier verfangen hat. Fanggerät im Einsatz zählt nicht.',
      'Ob es lebte und welcher Körperteil festhing.',
      'Ein Foto, wenn das aus sicherem Abstand geht.',
    ],
    advice: [
      'Eine Meldung hier ist kein Notruf. Lebt das Tier, ruf zuerst die örtliche Meerestierrettung oder die Küstenwache an.',
      'Geh nicht ins Wasser und versuch nicht, das Tier selbst freizuschneiden.',
      'Zerschneide oder bewege nie Fanggerät, das im Einsatz ist.',
    ],
  },
};
