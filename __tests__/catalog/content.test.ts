import {habitatImages} from '../../assets/images/habitats.generated';
import {findOptionImage} from '../../components/identify/key-images';
import {
  findAdultImage,
  findEggCaseImage,
} from '../../components/species-guide/species-images';
import {CARDS, SPECIES} from '../../models/catalog';
import {
  CHARACTERS,
  CHARACTER_OPTIONS,
  EGG_CASES,
} from '../../models/identification-characters';
import {REGION_IDS} from '../../models/regions';
import {en} from '../../translation/resources/en';

const speciesIds = SPECIES.map(({id}) => id);
const eggCaseSpeciesIds = EGG_CASES.map(({speciesId}) => speciesId);

describe('the English text', () => {
  it.each([
    ['species', en.species, speciesIds],
    ['egg case', en.eggCases, eggCaseSpeciesIds],
    ['card', en.cardFacts, CARDS.map(({speciesId}) => speciesId)],
    ['region', en.common.regions, [...REGION_IDS, 'elsewhere']],
  ])('has an entry for every %s', (_name, texts, expectedIds) => {
    expect(new Set(Object.keys(texts))).toEqual(new Set(expectedIds));
  });

  it.each(CHARACTERS)('has an entry for every option of %s', character => {
    expect(Object.keys(en.identify.options[character])).toEqual(
      CHARACTER_OPTIONS[character],
    );
  });
});

describe('the artwork', () => {
  it('has an image for every species', () => {
    expect(speciesIds.filter(id => !findAdultImage(id))).toEqual([]);
  });

  it('has an image for every egg case', () => {
    expect(eggCaseSpeciesIds.filter(id => !findEggCaseImage(id))).toEqual([]);
  });

  it('has an image for the habitat of every card', () => {
    expect(CARDS.filter(({habitat}) => !habitatImages[habitat])).toEqual([]);
  });

  it.each(CHARACTERS)('has an image for every option of %s', character => {
    expect(
      CHARACTER_OPTIONS[character].filter(
        value => !findOptionImage(character, value),
      ),
    ).toEqual([]);
  });
});
