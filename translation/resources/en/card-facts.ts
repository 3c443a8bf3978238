/** By species id. */
export const cardFacts = {
  'smallspotted-catshark': {
    diet: 'Crabs and worms',
    firstFact: 'Its skin is so rough that it was once used to polish wood.',
    secondFact:
      'A mother swims in circles around seaweed to wind each egg case on by its tendrils.',
  },
  'basking-shark': {
    diet: 'Plankton',
    firstFact:
      'It is the second-largest fish in the world. Only the whale shark grows bigger.',
    secondFact:
      'It cruises with its mouth wide open, straining tiny animals from the sea with its gill rakers.',
  },
  'common-thresher': {
    diet: 'Shoaling fish',
    firstFact:
      'About half of this shark is tail, which it swings like a whip to stun fish.',
    secondFact: 'It can leap right out of the water, tail and all.',
  },
  'thornback-ray': {
    diet: 'Crabs and shrimps',
    firstFact:
      'Its largest thorns grow from round, button-like bases called bucklers.',
    secondFact:
      'Despite its name it is a skate. Skates lay eggs, while true rays give birth to live young.',
  },
  'blue-shark': {
    diet: 'Squid and fish',
    firstFact:
      'Its long, wing-like fins let it glide on currents right across the Atlantic.',
    secondFact:
      'Litters of about 30 pups are usual, and more than 100 have been counted.',
  },
  'port-jackson-shark': {
    diet: 'Urchins and shellfish',
    firstFact:
      'It has pointed teeth at the front for gripping and flat ones at the back for crushing.',
    secondFact:
      'Adults migrate hundreds of kilometres, then return to the same reef to breed each winter.',
  },
  nursehound: {
    diet: 'Octopus, crabs and fish',
    firstFact:
      'Each one has its own pattern of spots, so researchers can recognise it from a photo.',
    secondFact: 'A pup spends up to a year in its egg case before it hatches.',
  },
  spurdog: {
    diet: 'Fish and squid',
    firstFact: 'A mildly venomous spine guards the front of each dorsal fin.',
    secondFact:
      'Its pregnancy lasts up to two years, about as long as an elephant’s.',
  },
  'spotted-ray': {
    diet: 'Shrimps and crabs',
    firstFact:
      'It draws in water through openings behind its eyes, so it can breathe while lying in sand.',
    secondFact:
      'Its young hatch after five or six months, as miniature copies of their parents.',
  },
  'starry-smoothhound': {
    diet: 'Crabs',
    firstFact:
      'Its teeth are flat, like paving stones, and made for cracking shells.',
    secondFact:
      'Some spend summer in the North Sea and winter as far south as the Bay of Biscay.',
  },
  'blacktip-reef-shark': {
    diet: 'Reef fish',
    firstFact:
      'The edge of the black mark on its dorsal fin is as individual as a fingerprint.',
    secondFact:
      'Pups grow up in water barely ankle-deep, where bigger sharks can’t follow.',
  },
  'undulate-ray': {
    diet: 'Crabs',
    firstFact:
      'The wavy lines on its back break up its outline on sand and gravel.',
    secondFact:
      'It is a homebody: divers meet the same rays on the same patch of seabed year after year.',
  },
  tope: {
    diet: 'Fish and squid',
    firstFact: 'It grows slowly and can live for more than 50 years.',
    secondFact:
      'Tope tagged around Britain have turned up off Iceland and the Canary Islands.',
  },
  'draughtboard-shark': {
    diet: 'Crabs and octopus',
    firstFact:
      'When threatened, it gulps water and swells up, so it is hard to pull from a crevice.',
    secondFact: 'Nicknamed sleepy Joe, it can lie still for days at a time.',
  },
  'blackmouth-catshark': {
    diet: 'Shrimps and small fish',
    firstFact: 'The inside of its mouth really is black.',
    secondFact:
      'Most catsharks carry two eggs at a time. This one can carry a dozen.',
  },
  'common-stingray': {
    diet: 'Crabs and shrimps',
    firstFact:
      'Its barbed spine is only for defence, and a lost one grows back.',
    secondFact:
      'Unborn pups are fed on a rich “milk” made inside their mother’s womb.',
  },
  'whitetip-reef-shark': {
    diet: 'Fish and octopus',
    firstFact:
      'It pumps water over its gills, so it can rest all day in a cave.',
    secondFact:
      'At night it wriggles deep into cracks in the coral to reach hiding fish.',
  },
  porbeagle: {
    diet: 'Fish and squid',
    firstFact:
      'It keeps its muscles several degrees warmer than the sea, so it stays fast in cold water.',
    secondFact:
      'Porbeagles have been seen rolling in kelp and chasing each other, apparently in play.',
  },
  'blonde-ray': {
    diet: 'Sand eels and shrimps',
    firstFact:
      'Pores around its snout sense the faint electricity of prey hidden in the sand.',
    secondFact:
      'Its egg case fills an adult’s palm and shelters the embryo for about seven months.',
  },
  elephantfish: {
    diet: 'Shellfish',
    firstFact: 'Its hoe-shaped snout is a detector for animals buried in mud.',
    secondFact:
      'It is a chimaera. Its ancestors parted from the sharks about 400 million years ago.',
  },
  'varied-carpetshark': {
    diet: 'Shellfish',
    firstFact:
      'Its black collar, studded with white dots, gives it the name necklace carpetshark.',
    secondFact:
      'It lives only off southern Australia, hiding by day and hunting at night.',
  },
  'common-torpedo': {
    diet: 'Small fish',
    firstFact:
      'Two kidney-shaped organs in its disc can deliver a shock of up to 200 volts.',
    secondFact:
      'Roman doctors prescribed the shock of a live torpedo ray for headaches and gout.',
  },
  'bluespotted-ribbontail-ray': {
    diet: 'Worms and shellfish',
    firstFact:
      'Its blue comes from microscopic structures in the skin, not from a pigment.',
    secondFact:
      'It follows the rising tide onto sand flats to feed, then shelters under coral as the water falls.',
  },
  'largetooth-sawfish': {
    diet: 'Fish and prawns',
    firstFact:
      'Its saw both senses prey and strikes it, but is very easily tangled in nets.',
    secondFact:
      'The young spend their first years in rivers, sometimes hundreds of kilometres from the sea.',
  },
  'cuckoo-ray': {
    diet: 'Shrimps and small fish',
    firstFact:
      'The two bold spots on its wings may look like a much larger animal’s eyes.',
    secondFact: 'A female can lay about 100 eggs in a year.',
  },
  'epaulette-shark': {
    diet: 'Worms and crabs',
    firstFact:
      'It walks on its paddle-shaped fins, even across reef left bare by the tide.',
    secondFact: 'It can last for hours in a pool with very little oxygen.',
  },
  'common-sawshark': {
    diet: 'Small fish and shrimps',
    firstFact:
      'The two long barbels on its saw trail over the seabed as it searches for food.',
    secondFact:
      'Pups are born with their saw teeth folded flat, which protects their mother.',
  },
  'crested-hornshark': {
    diet: 'Sea urchins',
    firstFact: 'Eating purple sea urchins can stain its teeth pink.',
    secondFact:
      'It sometimes eats the eggs of its relative, the Port Jackson shark.',
  },
  'shortfin-mako': {
    diet: 'Fish and squid',
    firstFact:
      'Warm muscles and a crescent tail make it the fastest of all sharks.',
    secondFact: 'It hunts other sprinters, including tuna and swordfish.',
  },
  'small-eyed-ray': {
    diet: 'Small fish',
    firstFact:
      'Pale lines like brush strokes give it its other name, the painted ray.',
    secondFact:
      'It favours a few sandy bays and estuaries. The Bristol Channel is one of its strongholds.',
  },
  'spotted-wobbegong': {
    diet: 'Fish and octopus',
    firstFact: 'The weedy flaps around its mouth hide the outline of its jaws.',
    secondFact:
      'It lies as still as a rug, then sucks in a passing fish in a fraction of a second.',
  },
  'zebra-shark': {
    diet: 'Snails and crabs',
    firstFact:
      'It hatches with a zebra’s stripes and grows up to have a leopard’s spots.',
    secondFact: 'Females in aquariums have produced pups without a male.',
  },
  'broadnose-sevengill-shark': {
    diet: 'Sharks, rays and seals',
    firstFact:
      'Most sharks have five gill slits on each side. This one has seven.',
    secondFact: 'Several will sometimes work together to surround a seal.',
  },
  'sand-tiger-shark': {
    diet: 'Fish and rays',
    firstFact:
      'It gulps air at the surface so that it can hover almost motionless.',
    secondFact:
      'The largest embryo in each of its two wombs eats the others, so at most two pups are born.',
  },
  'brownbanded-bamboo-shark': {
    diet: 'Crabs and worms',
    firstFact: 'Its bold baby stripes fade to plain brown as it grows.',
    secondFact:
      'Inside the egg case, an embryo freezes when it senses a predator’s electric field.',
  },
  rabbitfish: {
    diet: 'Crabs and shellfish',
    firstFact:
      'It nibbles with ever-growing tooth plates that look like a rabbit’s front teeth.',
    secondFact:
      'It flaps its large fins like wings, usually hundreds of metres below the surface.',
  },
  'southern-fiddler-ray': {
    diet: 'Crabs and shrimps',
    firstFact:
      'Its outline and markings recall a violin, or to many Australians a banjo.',
    secondFact:
      'Its eggs hatch inside the mother, so you will never find its egg case on a beach.',
  },
  'whitespotted-eagle-ray': {
    diet: 'Clams and snails',
    firstFact: 'No two have the same pattern of spots and rings.',
    secondFact:
      'It digs up shellfish with its snout, crushes them and spits out the shells.',
  },
  'velvet-belly-lanternshark': {
    diet: 'Krill and small fish',
    firstFact:
      'Its belly glows blue-green, hiding its silhouette from hunters below.',
    secondFact:
      'It also lights up the spines on its back, probably as a warning.',
  },
  'bull-shark': {
    diet: 'Fish and other sharks',
    firstFact:
      'Its kidneys adjust to let it move between the sea and fresh water.',
    secondFact: 'It has been found in Peru, more than 3,500 km up the Amazon.',
  },
  'scalloped-hammerhead': {
    diet: 'Fish and squid',
    firstFact:
      'On deep dives it seems to hold its breath, closing its gills to stay warm.',
    secondFact:
      'By day, hundreds may gather in schools around underwater mountains.',
  },
  'flapper-skate': {
    diet: 'Fish and crabs',
    firstFact:
      'It is the world’s largest skate, with wings up to two metres across.',
    secondFact:
      'Its giant egg case lies on the seabed for about 18 months before it hatches.',
  },
  'oceanic-whitetip-shark': {
    diet: 'Fish and squid',
    firstFact:
      'Its scientific name, longimanus, means “long hands”, after its huge fins.',
    secondFact: 'Striped pilot fish often escort it across the open ocean.',
  },
  'tiger-shark': {
    diet: 'Almost anything',
    firstFact: 'Its notched, saw-edged teeth can cut through a turtle’s shell.',
    secondFact:
      'Tiger sharks carrying cameras helped to map a vast seagrass meadow in the Bahamas.',
  },
  angelshark: {
    diet: 'Flatfish',
    firstFact:
      'Buried up to its eyes in sand, it strikes at passing fish in a fraction of a second.',
    secondFact:
      'It was once common from Norway to North Africa. The Canary Islands are now its main refuge.',
  },
  'oceanic-manta-ray': {
    diet: 'Plankton',
    firstFact:
      'It is the largest ray, and it has the largest brain of any fish.',
    secondFact: 'It turns somersaults to stay inside a rich patch of plankton.',
  },
  'great-hammerhead': {
    diet: 'Stingrays',
    firstFact:
      'It often swims tilted on its side, using its tall dorsal fin as a wing.',
    secondFact: 'It pins stingrays to the seabed with its hammer.',
  },
  'greenland-shark': {
    diet: 'Fish and seals',
    firstFact:
      'It may live for 270 years or more, longer than any other animal with a backbone.',
    secondFact: 'It cruises beneath the Arctic ice more slowly than you walk.',
  },
  'white-shark': {
    diet: 'Fish and seals',
    firstFact:
      'Oil stored in its enormous liver fuels journeys across whole oceans.',
    secondFact:
      'One female swam from South Africa to Australia and back in nine months.',
  },
  'whale-shark': {
    diet: 'Plankton',
    firstFact:
      'The world’s largest fish has tiny tooth-like scales even on its eyeballs.',
    secondFact:
      'Researchers match its spots with a method first invented for patterns of stars.',
  },
};
