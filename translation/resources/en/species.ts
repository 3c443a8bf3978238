/** By species id. `otherNames` is a comma-separated list of the names used in this language, and may be empty. */
export const species = {
  'smallspotted-catshark': {
    otherNames: 'Lesser spotted dogfish, rough hound',
    features:
      'Slim and sandy, peppered with small dark spots. The nostril flaps reach the mouth.',
  },
  nursehound: {
    otherNames: 'Bull huss, greater spotted dogfish',
    features:
      'A stocky catshark with large spots, some like rosettes. The nostril flaps stop short of the mouth.',
  },
  'blackmouth-catshark': {
    otherNames: 'Blackmouth dogfish',
    features:
      'Pale-edged brown blotches, a black lining to the mouth and a saw-like crest along the top of the tail.',
  },
  'port-jackson-shark': {
    otherNames: 'Oyster crusher, tabbigaw',
    features:
      'Dark bands form a harness on each side. Blunt head, low brow ridges and a spine on each dorsal fin.',
  },
  'crested-hornshark': {
    otherNames: 'Crested bullhead shark',
    features:
      'Tall brow ridges that end abruptly behind the eyes. Broad, smudgy saddles instead of a harness.',
  },
  'draughtboard-shark': {
    otherNames: 'Australian swellshark, sleepy Joe',
    features:
      'Stout and broad-headed, chequered with dark blotches and pale flecks. A dark patch lies below each eye.',
  },
  'whitefin-swellshark': {
    otherNames: '',
    features:
      'Stout and broad-headed, with nine or ten dark saddles and narrow pale edges to the fins.',
  },
  'grey-spotted-catshark': {
    otherNames: 'Australian spotted catshark',
    features:
      'Small, slim and greyish, with faint saddles, well-spaced brown spots and whitish specks.',
  },
  'orange-spotted-catshark': {
    otherNames: '',
    features:
      'Small and pale brown. Its dark brown spots have blurred orange borders.',
  },
  'gulf-catshark': {
    otherNames: '',
    features:
      'Small and mottled chocolate brown, with faint saddles and many little white spots.',
  },
  'sawtail-catshark': {
    otherNames: 'Banded shark',
    features:
      'Slim and grey with pale-edged dark saddles. Saw-like crests line both edges of the tail.',
  },
  'australian-marbled-catshark': {
    otherNames: 'Marbled catshark',
    features:
      'Very slim and pale, with grey saddles outlined by small black spots.',
  },
  'varied-carpetshark': {
    otherNames: 'Necklace carpetshark',
    features:
      'Long and slim, with a black collar crowded with white dots, and black blotches on the fins.',
  },
  'rusty-carpetshark': {
    otherNames: 'Tasmanian carpetshark',
    features:
      'Long, slim and grey-brown, with a faint collar and many dark brown spots.',
  },
  'collared-carpetshark': {
    otherNames: '',
    features:
      'Long and slim, with a sharp-edged, unspotted brown collar and a few large dark spots.',
  },
  'brownbanded-bamboo-shark': {
    otherNames: 'Grey carpetshark',
    features:
      'Young are boldly banded and adults plain brown. Short barbels, and dorsal fins with concave rear edges.',
  },
  'epaulette-shark': {
    otherNames: 'Walking shark',
    features:
      'A large black spot ringed with white sits behind each pectoral fin. Slim, with a very long tail.',
  },
  'zebra-shark': {
    otherNames: 'Leopard shark, Stegostoma fasciatum',
    features:
      'Yellowish with dark spots and ridges along the body. The tail is almost half its length.',
  },
  'basking-shark': {
    otherNames: 'Sailfish, bone shark',
    features:
      'Huge and grey-brown, with gill slits that almost circle the head. Snout, dorsal fin and tail tip may all break the surface.',
  },
  'whale-shark': {
    otherNames: '',
    features:
      'Huge, with a wide flat head and a grid of white spots and lines on a dark back.',
  },
  'white-shark': {
    otherNames: 'Great white, white pointer',
    features:
      'Heavy body, conical snout and black eyes. A sharp, ragged line divides the grey back from the white belly.',
  },
  'shortfin-mako': {
    otherNames: 'Blue pointer',
    features:
      'Metallic blue, with a pointed snout, a crescent tail and teeth that show when the mouth is shut.',
  },
  porbeagle: {
    otherNames: 'Mackerel shark',
    features:
      'Stout and blue-grey, with a white patch at the rear base of the first dorsal fin.',
  },
  'common-thresher': {
    otherNames: 'Thresher shark, fox shark',
    features:
      'The tail is as long as the body. The white of the belly extends above the pectoral fins.',
  },
  'bigeye-thresher': {
    otherNames: 'False thresher',
    features:
      'A very long tail, huge eyes that look upwards and a deep groove on each side of the head.',
  },
  'pelagic-thresher': {
    otherNames: 'Smalltooth thresher',
    features:
      'A very long tail and straight, round-tipped pectoral fins with no white above them.',
  },
  'sand-tiger-shark': {
    otherNames: 'Grey nurse shark, ragged-tooth shark',
    features:
      'Bulky and bronze, often with rusty spots. Needle teeth stick out, and both dorsal fins are about the same size.',
  },
  'blue-shark': {
    otherNames: 'Blue whaler',
    features:
      'Slender and indigo blue, with a long snout and very long, narrow pectoral fins.',
  },
  'tiger-shark': {
    otherNames: 'Sea tiger',
    features:
      'A broad, square snout and dark bars on the flanks, which fade with age.',
  },
  'bull-shark': {
    otherNames: 'Zambezi shark, river whaler',
    features:
      'Stocky and plain grey, with a very short, blunt snout, small eyes and no ridge between the dorsal fins.',
  },
  'oceanic-whitetip-shark': {
    otherNames: 'Whitetip whaler',
    features:
      'A large rounded dorsal fin and long, paddle-like pectoral fins, all with mottled white tips.',
  },
  'silky-shark': {
    otherNames: 'Sickle shark',
    features:
      'Slim and glossy. The low, rounded first dorsal fin starts behind the long pectoral fins.',
  },
  'bronze-whaler': {
    otherNames: 'Copper shark, narrowtooth shark',
    features:
      'Bronze to olive grey, with a pale flank stripe and usually no ridge between the dorsal fins.',
  },
  'dusky-shark': {
    otherNames: 'Black whaler, dusky whaler',
    features:
      'Large and grey, with a rounded snout, curved pectoral fins and a low ridge between the dorsal fins.',
  },
  'sandbar-shark': {
    otherNames: 'Thickskin shark, brown shark',
    features:
      'A very tall first dorsal fin, set far forward over the pectoral fins.',
  },
  'blacktip-shark': {
    otherNames: 'Common blacktip, blacktip whaler',
    features:
      'A pointed snout and a white flank band. Most fins are tipped black, but the anal fin is usually plain.',
  },
  'blacktip-reef-shark': {
    otherNames: 'Reef blacktip',
    features:
      'Sandy brown. The dorsal fin has a bold black tip with a pale band below it.',
  },
  'grey-reef-shark': {
    otherNames: 'Gray reef shark, black-vee whaler',
    features:
      'Grey, with a broad black band down the whole rear edge of the tail.',
  },
  'galapagos-shark': {
    otherNames: 'Galapagos whaler',
    features:
      'Grey-brown, with a tall, fairly straight first dorsal fin, a ridge behind it and no bold markings.',
  },
  'whitetip-reef-shark': {
    otherNames: 'Blunthead shark',
    features:
      'Slim and blunt-headed, with bright white tips on the first dorsal fin and tail. Often rests on the bottom.',
  },
  'lemon-shark': {
    otherNames: '',
    features:
      'Stocky and yellowish brown, with a short snout and two dorsal fins of almost equal size.',
  },
  'scalloped-hammerhead': {
    otherNames: 'Kidney-headed shark',
    features:
      'The front of the hammer is arched and wavy, with a notch in the middle.',
  },
  'great-hammerhead': {
    otherNames: 'Squat-headed hammerhead',
    features:
      'An almost straight hammer with a central notch, and a very tall, sickle-shaped dorsal fin.',
  },
  'smooth-hammerhead': {
    otherNames: 'Common hammerhead',
    features:
      'The front of the hammer is one broad curve, with no notch in the middle.',
  },
  tope: {
    otherNames: 'School shark, soupfin shark',
    features:
      'Slim and plain grey, with a long snout, a small second dorsal fin and a deeply notched tail.',
  },
  'starry-smoothhound': {
    otherNames: 'Smut',
    features:
      'Grey, usually with small white spots, though some have none. Two large dorsal fins and flat teeth.',
  },
  'common-smoothhound': {
    otherNames: 'Smooth dogfish',
    features:
      'Plain grey, with two large dorsal fins and flat teeth. In northern Europe, unspotted fish are nearly always starry smoothhounds.',
  },
  'gummy-shark': {
    otherNames: 'Australian smoothhound, flake',
    features:
      'Slim and bronze-grey with small white spots, two large dorsal fins and flat teeth.',
  },
  'leopard-shark': {
    otherNames: 'California leopard shark',
    features:
      'Silvery bronze, with bold black saddles and spots. Lives on the Pacific coast of North America.',
  },
  spurdog: {
    otherNames: 'Spiny dogfish, piked dogfish',
    features:
      'Grey with scattered white spots. A spine stands in front of each dorsal fin, and there is no anal fin.',
  },
  'velvet-belly-lanternshark': {
    otherNames: 'Velvet belly',
    features:
      'Small and brown with a sharply black belly, large green eyes and a spine on each dorsal fin.',
  },
  'greenland-shark': {
    otherNames: 'Sleeper shark, gurry shark',
    features:
      'Massive and mottled grey-brown, with a rounded snout, tiny eyes and two small, low dorsal fins.',
  },
  angelshark: {
    otherNames: 'Monkfish',
    features:
      'Flat and sand-coloured, with the mouth at the very front. Unlike a ray’s, its wings are separate from the head.',
  },
  'australian-angelshark': {
    otherNames: 'Monkfish',
    features:
      'Flat and sandy with white flecks, fringed barbels and dark spots on the lower lobe of the tail.',
  },
  'bluntnose-sixgill-shark': {
    otherNames: 'Cow shark',
    features:
      'Six gill slits, green eyes and a single dorsal fin set far back.',
  },
  'broadnose-sevengill-shark': {
    otherNames: 'Spotted cow shark',
    features:
      'Seven gill slits, a wide blunt head, dark speckles and a single dorsal fin set far back.',
  },
  'common-sawshark': {
    otherNames: 'Longnose sawshark',
    features:
      'A toothed saw with two long barbels about halfway along. The gill slits are on the sides of the head.',
  },
  'spotted-wobbegong': {
    otherNames: 'Common wobbegong',
    features:
      'Flat, with skin flaps around the mouth and dark saddles marked with white rings.',
  },
  'ornate-wobbegong': {
    otherNames: 'Dwarf ornate wobbegong',
    features:
      'A small wobbegong with jagged, black-edged saddles and only a few skin flaps.',
  },
  'gulf-wobbegong': {
    otherNames: 'Banded wobbegong',
    features:
      'A large wobbegong with black-edged saddles, bluish patches and two small bumps above each eye.',
  },
  'tasselled-wobbegong': {
    otherNames: 'Ogilby’s wobbegong',
    features:
      'Very flat, with a fine mosaic pattern and an unbroken beard of branching tassels.',
  },
  'nurse-shark': {
    otherNames: 'Atlantic nurse shark',
    features:
      'Plain brown, with two barbels, tiny eyes and two rounded dorsal fins set far back.',
  },
  'tawny-nurse-shark': {
    otherNames: 'Tawny shark, sleepy shark',
    features:
      'Plain sandy brown, with two barbels, pointed dorsal fins and sickle-shaped pectoral fins.',
  },
  'thornback-ray': {
    otherNames: 'Roker, thornback skate',
    features:
      'Diamond-shaped, mottled and prickly, with large thorns on button-like bases and a banded tail.',
  },
  'spotted-ray': {
    otherNames: 'Homelyn ray',
    features:
      'Dark spots stop short of the wing edges. A ring of spots often forms an eyespot on each wing.',
  },
  'blonde-ray': {
    otherNames: 'Blonde skate',
    features:
      'Sandy, with small dark spots right up to the wing edges and a few pale blotches.',
  },
  'undulate-ray': {
    otherNames: 'Undulate skate',
    features:
      'Wavy dark lines, each edged with white dots like a string of pearls.',
  },
  'small-eyed-ray': {
    otherNames: 'Painted ray',
    features:
      'Noticeably small eyes, and pale lines that run parallel to the wing edges.',
  },
  'mediterranean-starry-ray': {
    otherNames: 'Starry ray',
    features:
      'Brown, densely dotted with black and scattered with larger yellowish spots.',
  },
  'brown-ray': {
    otherNames: 'Twineye skate',
    features:
      'Each wing has a bright blue eyespot, ringed with dark blue and then yellow.',
  },
  'speckled-ray': {
    otherNames: 'Speckled skate',
    features:
      'Small dark dots mixed with pale spots, often with one small eyespot on each wing.',
  },
  'rough-ray': {
    otherNames: 'Rough skate',
    features:
      'Rounded and rough-backed. Each wing has a dark eyespot with a yellow ring.',
  },
  'cuckoo-ray': {
    otherNames: 'Butterfly skate',
    features:
      'Each rounded wing has a large black eyespot marbled with yellow.',
  },
  'sandy-ray': {
    otherNames: 'Sandy skate',
    features:
      'Rounded and reddish brown, with four to six small cream spots mirrored on each wing.',
  },
  'shagreen-ray': {
    otherNames: 'Fuller’s ray',
    features:
      'Plain grey and rough, with a pointed snout and two rows of thorns along the tail.',
  },
  'starry-skate': {
    otherNames: 'Thorny skate, starry ray',
    features:
      'Short-snouted and short-tailed, covered in thorns with ribbed, star-shaped bases.',
  },
  'blue-skate': {
    otherNames: 'Common skate, common blue skate',
    features:
      'A long pointed snout and pale yellow eyes. Each wing has a dark spot in a yellowish ring.',
  },
  'flapper-skate': {
    otherNames: 'Common skate',
    features:
      'Very large, with a long pointed snout and olive-green eyes. Each wing has a cluster of pale spots.',
  },
  'longnosed-skate': {
    otherNames: '',
    features:
      'An extremely long, narrow snout, deeply curved front edges and a dark underside.',
  },
  'white-skate': {
    otherNames: 'Bottlenose skate, spearnose skate',
    features:
      'Very large, with a snout that narrows abruptly to a point. White below, with dark wing edges when young.',
  },
  'melbourne-skate': {
    otherNames: 'Whitley’s skate, wedgenose skate',
    features:
      'Australia’s largest skate: grey-brown with white flecks, a broad snout and no thorns around the eyes.',
  },
  'australian-thornback-skate': {
    otherNames: 'Thornback skate',
    features:
      'Small, rounded and prickly, with a short snout whose tip is dark underneath.',
  },
  'whitespotted-skate': {
    otherNames: '',
    features:
      'Yellowish brown with small white spots and a moderately long, pointed snout.',
  },
  'australian-longnose-skate': {
    otherNames: 'Longnose skate',
    features:
      'A long, narrow snout and a brownish back patterned with spots and blotches.',
  },
  'peacock-skate': {
    otherNames: 'Graceful skate',
    features:
      'A very small, heart-shaped skate with clusters of fine white spots and a long tail.',
  },
  'oceanic-manta-ray': {
    otherNames: 'Giant manta, Manta birostris',
    features:
      'Huge, with the mouth at the front. White shoulder patches outline a black T, and there are no spots between the gills.',
  },
  'reef-manta-ray': {
    otherNames: 'Alfred manta, Manta alfredi',
    features:
      'Pale shoulder patches outline a black Y. There are usually dark spots between the gills.',
  },
  'spinetail-devil-ray': {
    otherNames: 'Giant devil ray, devil fish',
    features:
      'Like a small manta with its mouth underneath, a dark band across the head and a spine at the tail base.',
  },
  'common-stingray': {
    otherNames: 'Fire flaire',
    features:
      'A plain, smooth, olive or grey diamond. The whip-like tail has a venomous spine and no dorsal fin.',
  },
  'pelagic-stingray': {
    otherNames: 'Violet stingray',
    features:
      'Dark purple above and below, with a broadly rounded front edge. Swims in open water.',
  },
  'smooth-stingray': {
    otherNames: 'Short-tail stingray',
    features:
      'Huge and dark, with a row of white dots on each wing and a short, thick tail.',
  },
  'southern-stingray': {
    otherNames: 'Dasyatis americana',
    features:
      'A grey or brown diamond with angular wing tips, a row of small thorns down the back and a long tail.',
  },
  'bluespotted-ribbontail-ray': {
    otherNames: 'Bluespotted fantail ray, lagoon ray',
    features:
      'Oval and yellowish with electric blue spots, and a blue stripe along each side of the tail.',
  },
  'common-eagle-ray': {
    otherNames: 'Whip ray',
    features:
      'Plain dark brown, with pointed wings, a raised head, a short rounded snout and a whip-like tail.',
  },
  'southern-eagle-ray': {
    otherNames: 'New Zealand eagle ray, Myliobatis australis',
    features:
      'Olive or yellowish with blue-grey bars and blotches, pointed wings and a blunt head.',
  },
  'bull-ray': {
    otherNames: 'Duckbill eagle ray',
    features:
      'Pointed wings, a snout like a duck’s bill and pale bluish stripes across the back.',
  },
  'whitespotted-eagle-ray': {
    otherNames: 'Spotted eagle ray',
    features:
      'Dark with white spots or rings, a duck-like snout and a very long tail. Lives in the Atlantic.',
  },
  'ocellated-eagle-ray': {
    otherNames: 'Spotted eagle ray',
    features:
      'Dark with white spots, a duck-like snout and a very long tail. Lives in the Indian and Pacific Oceans.',
  },
  'spiny-butterfly-ray': {
    otherNames: 'Giant butterfly ray',
    features:
      'A very flat, marbled diamond, about twice as wide as it is long, with a tiny tail.',
  },
  'marbled-electric-ray': {
    otherNames: 'Marbled torpedo',
    features:
      'Round, soft and marbled brown, with a thick tail. It can give an electric shock.',
  },
  'common-torpedo': {
    otherNames: 'Ocellate torpedo, eyed electric ray',
    features:
      'Round and rusty brown, usually with five blue eyespots. It can give an electric shock.',
  },
  'atlantic-torpedo-ray': {
    otherNames: 'Great torpedo ray, dark electric ray',
    features:
      'Large, round and plain slate or dark brown, with a paddle-like tail. It can give a powerful shock.',
  },
  'common-stingaree': {
    otherNames: 'Stingaree',
    features:
      'Small, rounded and plain brown. The short tail has a venomous spine and ends in a leaf-shaped fin.',
  },
  'southern-fiddler-ray': {
    otherNames: 'Banjo shark, banjo ray',
    features:
      'An oval disc and a shark-like tail. Dark-edged pale bands include three short stripes behind the eyes.',
  },
  'eastern-shovelnose-ray': {
    otherNames: 'Shovelnose shark',
    features:
      'A long, triangular snout with translucent sides, and a shark-like tail with two dorsal fins.',
  },
  'common-guitarfish': {
    otherNames: 'Violinfish',
    features:
      'Khaki and wedge-shaped, with a row of small thorns down the back and a shark-like tail.',
  },
  'bottlenose-wedgefish': {
    otherNames: 'Whitespotted guitarfish',
    features:
      'Shark-like, with a pointed, flat head and tall fins. A row of three white spots often lies above a dark shoulder spot.',
  },
  'largetooth-sawfish': {
    otherNames: 'Freshwater sawfish',
    features:
      'A broad saw with evenly spaced teeth and no barbels. The first dorsal fin starts well ahead of the pelvic fins.',
  },
  elephantfish: {
    otherNames: 'Australian ghost shark, elephant shark',
    features:
      'Silvery with dark blotches, large wing-like fins and a snout shaped like a hoe.',
  },
  rabbitfish: {
    otherNames: 'Rat fish',
    features:
      'Marbled silver and brown, with huge eyes, a tall dorsal spine and a tail that tapers to a thread.',
  },
};
