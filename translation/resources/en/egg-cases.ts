/** By species id. `distinction` separates the egg case from its look-alikes. */
export const eggCases = {
  'smallspotted-catshark': {
    description:
      'A slim, thin-walled purse with a fine coil at each corner. Often found in tangled clumps.',
    distinction: 'Small and slim, with fine tendrils',
  },
  nursehound: {
    description:
      'A sturdy purse with thick, finely grooved sides and strong, curly tendrils.',
    distinction: 'Twice the size of a smallspotted catshark case',
  },
  'blackmouth-catshark': {
    description:
      'A neat little purse from deep water. Check that tendrils haven’t simply snapped off.',
    distinction: 'Tiny hooks instead of tendrils',
  },
  'thornback-ray': {
    description:
      'A sturdy, almost square case with four horns of about the same length.',
    distinction: 'Almost square, with broad keels and even horns',
  },
  'spotted-ray': {
    description:
      'A small, tidy oblong with four similar horns, thin enough for light to shine through.',
    distinction: 'Small and delicate, with no keels',
  },
  'undulate-ray': {
    description:
      'A tough oblong without keels. Its edges often trail fibres, and the upper horns spread apart.',
    distinction: 'Larger than a spotted ray case, with frayed edges',
  },
  'blonde-ray': {
    description:
      'A palm-sized case with clear keels and a deep web at each end. Its long upper horns often break.',
    distinction: 'Palm-sized and smooth, with two longer horns',
  },
  'small-eyed-ray': {
    description:
      'The upper horns draw out into threads and the lower ones are stubby hooks. Atlantic coasts only.',
    distinction: 'Narrows towards two short, hooked horns',
  },
  'cuckoo-ray': {
    description:
      'A small, plump case without keels. Unbroken upper horns are longer than the capsule and often cross.',
    distinction: 'Rounded, with two very long, curved horns',
  },
  'starry-skate': {
    description:
      'A very small, squarish case, domed on one face. Found mostly on North Sea coasts.',
    distinction: 'Very small and rough to the touch',
  },
  'blue-skate': {
    description:
      'A large, pale brown case with a coat like tree bark and short horns that curl inwards.',
    distinction: 'Bark-like, and only about 7 to 8 cm wide',
  },
  'flapper-skate': {
    description:
      'A huge case with a peeling, bark-like coat and wide keels. Found mostly in Scotland and Ireland.',
    distinction: 'Bark-like, and at least 10 cm wide',
  },
  'white-skate': {
    description:
      'A very large, broad case. The upper horns are long, flat ribbons and the lower ones short hooks.',
    distinction: 'Very large, with a finely beaded surface',
  },
  rabbitfish: {
    description:
      'A long, slim, club-shaped case from deep water that rarely reaches the shore.',
    distinction: 'Tapers to a single thread',
  },
  'mediterranean-starry-ray': {
    description:
      'A small, thin-walled Mediterranean case. It is hard to tell from a speckled ray’s, so add a photo.',
    distinction: 'Small and thin-walled, with slim keels',
  },
  'brown-ray': {
    description: 'A small, smooth Mediterranean case with four similar horns.',
    distinction: 'No keels, and smaller than a spotted ray case',
  },
  'speckled-ray': {
    description:
      'A small oblong from the western Mediterranean. It is hard to tell from a starry ray’s, so add a photo.',
    distinction: 'A small oblong with slim keels',
  },
  'rough-ray': {
    description:
      'A small Mediterranean case that takes an expert to confirm, so add a photo.',
    distinction: 'A little larger than a brown or starry ray case',
  },
  'longnosed-skate': {
    description:
      'A large, stiff case with wide keels, felted with yellowish fibres when fresh.',
    distinction: 'Large and fibrous, with very short horns',
  },
  'port-jackson-shark': {
    description:
      'A dark brown cone wrapped in two wide frills, like the thread of a screw.',
    distinction: 'Wide frills and no long tendrils',
  },
  'crested-hornshark': {
    description:
      'A corkscrew of six or seven turns, often knotted into weed. New South Wales and southern Queensland.',
    distinction: 'Narrow frills and long tendrils at the tip',
  },
  'draughtboard-shark': {
    description:
      'A cream-coloured flask with curly tendrils, found on southern coasts and in Tasmania.',
    distinction: 'Strong ridges run across it',
  },
  'varied-carpetshark': {
    description:
      'A long, flat case from southern reefs. The key can’t separate it from a rusty carpetshark’s, so add a photo.',
    distinction: 'Long and flat, with curled tendrils',
  },
  'rusty-carpetshark': {
    description:
      'A flat case from southern reefs and seagrass. The key can’t separate it from a varied carpetshark’s, so add a photo.',
    distinction: 'Small and flat, often clinging to weed',
  },
  'whitefin-swellshark': {
    description: 'A large, smooth flask from deep water off the south-east.',
    distinction: 'Like a draughtboard shark case without ridges',
  },
  'grey-spotted-catshark': {
    description: 'A small, flat, yellowish-brown vase from the east coast.',
    distinction: 'Small, with long coils; east coast',
  },
  'orange-spotted-catshark': {
    description: 'A small, flat, tan vase from the east coast.',
    distinction: 'Short horns and short tendrils',
  },
  'gulf-catshark': {
    description:
      'A small, smooth purse with long tendrils. Little is published about it, so add a photo.',
    distinction: 'Small, with long tendrils; south coast',
  },
  'sawtail-catshark': {
    description: 'A slim, flat, yellowish vase from deep water.',
    distinction: 'The lower horns don’t stick out',
  },
  'brownbanded-bamboo-shark': {
    description:
      'A flat pouch with rounded corners and hair-like fibres, found on northern coasts.',
    distinction: 'A little wider than an epaulette shark case',
  },
  'epaulette-shark': {
    description:
      'A slim oval pouch with sticky fibres, found along the Great Barrier Reef coast.',
    distinction: 'A little narrower than a bamboo shark case',
  },
  'zebra-shark': {
    description:
      'A thick, dark brown or purplish pouch with tufts of fibres along its sides. Northern coasts.',
    distinction: 'By far the largest oval case',
  },
  elephantfish: {
    description:
      'A spindle inside a wide, ribbed brim. Golden when fresh and nearly black when old.',
    distinction: 'Looks like a large, leathery leaf',
  },
  'melbourne-skate': {
    description:
      'A large case with fibres on both faces and fringed ends, found on southern coasts.',
    distinction: 'Large and fibrous, with wide keels',
  },
  'australian-thornback-skate': {
    description:
      'A small case without keels. The web at one end is about three times as deep as the other.',
    distinction: 'Thick fibres on one face only',
  },
  'whitespotted-skate': {
    description: 'A small case without keels that narrows towards one end.',
    distinction: 'Thick fibres on both faces',
  },
  'australian-longnose-skate': {
    description: 'A small, bare skate case from the south-east.',
    distinction: 'Has keels, but no thick coat of fibres',
  },
  'peacock-skate': {
    description: 'A tiny, fibrous case without keels, from the south-east.',
    distinction: 'Tiny, with one pair of very long horns',
  },
};
