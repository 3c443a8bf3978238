import eggCaseSources from '../../catalog/egg-case-sources.json';
import {
  PROJECTS,
  SPECIES,
  findSpecies,
  getProject,
  getSpecies,
} from '../../models/catalog';
import {
  BEACH_FREQUENCIES,
  CHARACTERS,
  CHARACTER_OPTIONS,
  EGG_CASES,
  findEggCase,
  getOptionValue,
} from '../../models/identification-characters';
import {REGION_IDS} from '../../models/regions';

describe('the species catalog', () => {
  it.each(['id', 'scientificName', 'commonName', 'aphiaId'] as const)(
    'has a unique %s for every species',
    field => {
      expect(new Set(SPECIES.map(species => species[field])).size).toBe(
        SPECIES.length,
      );
    },
  );

  it.each([
    ['group', ['shark', 'ray', 'skate', 'chimaera']],
    ['iucnCategory', ['LC', 'NT', 'VU', 'EN', 'CR']],
    ['lengthType', ['total_length', 'disc_width']],
    ['regionIds', REGION_IDS],
  ] as const)('uses the declared values of %s', (field, expectedValues) => {
    expect(new Set(SPECIES.flatMap(species => species[field]))).toEqual(
      new Set(expectedValues),
    );
  });

  it.each(PROJECTS)('contains every species of project $id', ({speciesIds}) => {
    expect(speciesIds.filter(id => !findSpecies(id))).toEqual([]);
  });

  it('names an unknown id in the lookup error', () => {
    expect(() => getSpecies('megalodon')).toThrow('"megalodon"');
  });
});

describe('the egg case catalog', () => {
  it.each(CHARACTERS)('has a key option for every value of %s', name => {
    const values = EGG_CASES.flatMap(eggCase => eggCase[name] ?? []).map(
      getOptionValue,
    );

    expect(new Set(values)).toEqual(new Set(CHARACTER_OPTIONS[name]));
  });

  it('uses the declared beach frequencies', () => {
    expect(
      new Set(EGG_CASES.map(({beachFrequency}) => beachFrequency)),
    ).toEqual(new Set(BEACH_FREQUENCIES));
  });

  it('lists only species that the egg case form accepts', () => {
    expect(getProject('eggcase').speciesIds).toEqual(
      expect.arrayContaining(EGG_CASES.map(({speciesId}) => speciesId)),
    );
  });

  it('lists an egg case only in regions where its species lives', () => {
    for (const {speciesId, regionIds} of EGG_CASES) {
      expect(getSpecies(speciesId).regionIds).toEqual(
        expect.arrayContaining(regionIds),
      );
    }
  });

  it('lists similar species in both directions', () => {
    for (const {speciesId, similarSpeciesIds} of EGG_CASES) {
      for (const similarSpeciesId of similarSpeciesIds) {
        expect(findEggCase(similarSpeciesId)?.similarSpeciesIds).toContain(
          speciesId,
        );
      }
    }
  });

  it('states the evidence for every egg case', () => {
    expect(Object.keys(eggCaseSources).sort()).toEqual(
      EGG_CASES.map(({speciesId}) => speciesId).sort(),
    );
  });
});
