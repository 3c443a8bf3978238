export const speciesGuide = {
  title: 'Soortengids',
  search: 'Soort zoeken',
  allRegions: 'Alle regio’s',
  otherRegions: 'Andere regio’s',
  unknown: 'Onbekend of niet in de lijst',
  about: 'Soortinfo: {{name}}',
  choose: 'Deze soort kiezen',
  noResults: {
    title: 'Geen soorten gevonden',
    message:
      'Controleer de spelling, of probeer een kortere of wetenschappelijke naam.',
  },
  sizes: {
    upTo: 'Tot {{size}}',
    between: '{{min}}–{{max}}',
    over: 'Meer dan {{size}}',
    about: 'Ongeveer {{size}}',
  },
  undocumented: 'Niet bekend',
  status: 'Status',
  family: 'Familie',
  otherNames: 'Ook wel',
  recognition: 'Zo herken je hem',
  sensitive:
    'Om deze soort te beschermen toont de kaart levende dieren en eikapsels onder water alleen als aantal.',
  iucnCategories: {
    LC: 'Niet bedreigd',
    NT: 'Gevoelig',
    VU: 'Kwetsbaar',
    EN: 'Bedreigd',
    CR: 'Ernstig bedreigd',
  },
  adult: 'Volwassen, niet op schaal',
  eggCase: {
    title: 'Eikapsel',
    capsule: 'Kapsel',
    keels: 'Zijzomen',
    tendrils: 'Hechtdraden',
    similar: 'Vaak verward met',
    keelValues: {
      absent: 'Geen',
      present: 'Aanwezig',
      narrow: 'Smal',
      broad: 'Breed',
      spiral_flanges: 'Spiraalkragen',
    },
  },
};
