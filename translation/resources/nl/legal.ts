export const legal = {
  contact: {
    title: 'Contact',
    operator: 'Strandline wordt beheerd door {{name}}.',
    unavailable: 'Maak verbinding met internet om het contactadres te zien.',
  },
  terms: {
    title: 'Gebruiksvoorwaarden',
    sections: [
      {
        heading: 'Meedoen',
        text: 'Meld alleen wat je echt hebt gevonden of gezien, en voeg alleen foto’s toe die je zelf hebt gemaakt. Let op jezelf en op de dieren, en houd je aan de lokale wet. Een melding in Strandline is geen noodoproep. Ben je jonger dan 16, vraag het dan eerst aan een ouder of voogd.',
      },
      {
        heading: 'Wat openbaar wordt',
        text: 'Meldingen van eikapsels, waarnemingen en reuzenhaaien tonen de soort, de datum, een op ongeveer 1 km afgeronde locatie en je foto’s. Je alias verschijnt alleen als je dat aanzet. Vangsten, verstrikte dieren en gevoelige soorten verschijnen alleen als aantal per vak van ongeveer 10 km breed.',
      },
      {
        heading: 'Open data',
        text: 'Goedgekeurde openbare meldingen worden voor onderzoek gepubliceerd onder de licentie Creative Commons Naamsvermelding 4.0 (CC BY 4.0). De gepubliceerde gegevens bevatten ook het aantal, hoe zeker je was, of een kapsel uitgekomen, leeg of onder water was, grootte, gedrag, groepsgrootte, zwemrichting, en de duur en het aantal zoekers van een zoektocht. Een zoektocht zonder vondsten wordt gepubliceerd met de datum en een op ongeveer 1 km afgeronde locatie. Kopieën die anderen al hebben gedownload, kunnen we niet terughalen.',
      },
      {
        heading: 'Houd het vriendelijk',
        text: 'Kwetsende, onwettige of misleidende inhoud is niet toegestaan, net zomin als foto’s waarop anderen herkenbaar zijn. Je kunt elke melding rapporteren of verbergen, of de alias blokkeren. Het projectteam kan een melding verbeteren, afkeuren of uit de openbaarheid halen, of de melder schorsen.',
      },
    ],
  },
  privacy: {
    title: 'Privacyverklaring',
    sections: [
      {
        heading: 'Wat we bewaren',
        text: 'Je inlog-ID, alias, thuisregio, taal, optionele e-mailadres en kaarten, de meldingen, zoektochten en foto’s die je verstuurt, en wat je rapporteert, verbergt of blokkeert. Er zijn geen advertenties of trackers.',
      },
      {
        heading: 'Je locatie',
        text: 'De app gebruikt je locatie alleen als hij open is. Alleen jij en het projectteam zien exacte posities, tijden en notities. Verborgen gegevens in foto’s, zoals gps-tags, worden verwijderd. Het kaartmateriaal komt van Google, dat ziet welk gebied je bekijkt.',
      },
      {
        heading: 'Je e-mailadres',
        text: 'Als je er een opgeeft, kan het projectteam je iets vragen over een vondst, en mailen we je als een melding is afgekeurd of de soort is gewijzigd. Het is nooit openbaar.',
      },
      {
        heading: 'Je gegevens verwijderen',
        text: 'Je kunt elke melding in je logboek verwijderen, en je account in Profiel. Met je account verdwijnen je profiel, kaarten en foto’s. Je kiest zelf of je meldingen ook worden verwijderd, of zonder je naam en notities bewaard blijven voor de wetenschap. Neem contact op voor een kopie van je gegevens.',
      },
    ],
  },
};
