export const projects = {
  pickerTitle: 'Wat wil je melden?',
  whatToRecord: 'Wat je vastlegt',
  safety: 'Veilig voor jou en het dier',
  record: 'Melden',
  foundNothing: 'Gezocht en niets gevonden',
  foundNothingHint: 'Ook een strand zonder eikapsels is een nuttig gegeven.',
  recordCount_one: 'Je hebt {{count, number}} melding in dit project',
  recordCount_other: 'Je hebt {{count, number}} meldingen in dit project',
  noRecords: 'Je hebt nog geen meldingen in dit project',
  eggcase: {
    name: 'Eikapsels',
    shortName: 'Eikapsels',
    recordName: 'Eikapsel',
    summary: 'Op het strand of onder water',
    description:
      'Echte roggen en sommige haaien leggen hun eieren in taaie kapseltjes. Lege spoelen aan, en hun vindplaats wijst naar de kraamkamers die bescherming nodig hebben.',
    checklist: [
      'Eén melding per soort, met het aantal gevonden kapsels.',
      'Een foto van bovenaf, naast een liniaal of munt.',
      'De plek waar je ze vond, ook als je ze thuis laat weken.',
    ],
    advice: [
      'Bekijk de getijden, blijf weg van kliffen en vertel iemand waar je heen gaat. Kinderen gaan met een volwassene.',
      'Is een kapsel dicht en zwaar, dan zit er misschien een embryo in. Houd het nat, maak het niet open en leg het terug in zee als dat veilig kan.',
      'Trek nooit een kapsel los dat aan wier of steen vastzit.',
    ],
  },
  sighting: {
    name: 'Waarnemingen',
    shortName: 'Waarneming',
    recordName: 'Waarneming',
    summary: 'Elke haai of rog die je ziet',
    description:
      'Of je nu duikt, zeilt of op een pier staat: elke haai of rog die je ziet, is een stip erbij op hun verspreidingskaart.',
    checklist: [
      'De soort, als je die weet, en hoeveel je er zag.',
      'Hoe groot het dier ongeveer was en wat het deed.',
      'Een foto, ook als die wazig is.',
    ],
    advice: [
      'Geef het dier ruimte en een vrije uitweg. Jaag het niet op, raak het niet aan en voer het niet.',
      'Beweeg langzaam en ga rustig het water uit als het niet goed voelt.',
      'Een gestrande haai kan nog bijten. Houd afstand en bel de lokale hulpdienst voor zeedieren.',
    ],
  },
  basking: {
    name: 'Reuzenhaaien',
    shortName: 'Reuzenhaai',
    recordName: 'Reuzenhaai',
    summary: 'Gezien vanaf land of op zee',
    description:
      'De op een na grootste vis ter wereld volgt in de lente en zomer het plankton naar de kust. Je waarnemingen laten zien waar deze bedreigde reuzen eten en samenkomen.',
    checklist: [
      'Hoeveel je er in totaal zag, en de grootste groep.',
      'Welke kant ze op gingen en hoe ver uit de kust.',
      'Een foto van de rugvin van opzij. Daaraan is het dier te herkennen.',
    ],
    advice: [
      'Vaar langzamer dan 6 knopen en zet de motor binnen 100 m in zijn vrij. Blijf 500 m van grote of baltsende groepen.',
      'Blijf met een kajak op 100 m en met een jetski op 500 m. Vaak zwemmen er meer haaien vlak onder het oppervlak.',
      'Houd in het water minstens 4 m afstand en blijf weg van de staart. Een reuzenhaai verstoren is in veel landen verboden.',
    ],
  },
  angling: {
    name: 'Sportvissen',
    shortName: 'Sportvissen',
    recordName: 'Vangst',
    summary: 'Een vangst vanaf de kant of een boot',
    description:
      'Sportvissers zien soorten die onderzoekers missen. Je stekken blijven geheim: anderen zien alleen een aantal per vak van ongeveer 10 km breed.',
    checklist: [
      'De soort en hoe je viste.',
      'De lengte, of bij een rog de spanwijdte, als je snel kunt meten.',
      'Of je de vis hebt teruggezet.',
    ],
    advice: [
      'Gebruik cirkelhaken of haken zonder weerhaak, en leg je gereedschap en camera klaar voordat de vis er is.',
      'Onthaak de vis zo mogelijk in het water. Ondersteun het lijf, gebruik nooit een gaf en til hem nooit op aan staart of kieuwen.',
      'Beschermde soorten verschillen per land. Vis er nooit gericht op en zet ze meteen terug.',
    ],
  },
  entanglement: {
    name: 'Verstrikte dieren',
    shortName: 'Verstrikt',
    recordName: 'Verstrikt dier',
    summary: 'In afval of verloren vistuig',
    description:
      'Verloren netten, lijnen en plastic banden verwonden haaien en roggen. Meldingen laten zien welk afval waar schade aanricht. Anderen zien alleen een aantal per vak van ongeveer 10 km breed.',
    checklist: [
      'Waarin het dier vastzat. Vistuig dat nog in gebruik is, telt niet mee.',
      'Of het leefde en welk lichaamsdeel vastzat.',
      'Een foto, als dat van veilige afstand kan.',
    ],
    advice: [
      'Een melding hier is geen noodoproep. Leeft het dier, bel dan eerst de lokale hulpdienst voor zeedieren of de kustwacht.',
      'Ga het water niet in en probeer het dier niet zelf los te snijden.',
      'Snijd nooit in vistuig dat in gebruik is en verplaats het niet.',
    ],
  },
};
