import {SPECIES} from '../../models/catalog';
import {createSpeciesIndex, searchSpecies} from '../../models/species-search';
import {species} from '../../translation/resources/en/species';

const index = createSpeciesIndex(
  SPECIES,
  ({id, commonName}) => ({
    displayName: id === 'thornback-ray' ? 'Raie bouclée' : commonName,
    alternativeNames: species[id as keyof typeof species].otherNames.split(','),
  }),
  'en',
);

function searchIds(query: string) {
  return searchSpecies(index, query, null).otherSpecies.map(({id}) => id);
}

describe('searchSpecies', () => {
  it.each([
    ['a common name in any case', ' BASKING ', 'basking-shark'],
    ['a name typed without accents', 'bouclee', 'thornback-ray'],
    ['the English name in another language', 'thornback ray', 'thornback-ray'],
    ['a scientific name', 'raja clav', 'thornback-ray'],
    ['an abbreviated genus', 'R. clavata', 'thornback-ray'],
    ['an alternative name', 'bull huss', 'nursehound'],
    ['a name with an added hyphen', 'small-spotted', 'smallspotted-catshark'],
    ['a name with an added space', 'angel shark', 'angelshark'],
    ['words in another order', 'ray cuckoo', 'cuckoo-ray'],
  ])('ranks %s first', (_description, query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('ranks a display name above an equal alternative name', () => {
    expect(searchIds('leopard shark')).toEqual([
      'leopard-shark',
      'zebra-shark',
    ]);
  });

  it('returns every species once for an empty query', () => {
    expect(searchIds('')).toHaveLength(SPECIES.length);
  });

  it('does not rank a species without alternative names first for an empty query', () => {
    expect(searchIds('')[0]).toBe('angelshark');
  });

  it('sorts equally relevant species by display name', () => {
    expect(searchIds('sphyrna')).toEqual([
      'great-hammerhead',
      'scalloped-hammerhead',
      'smooth-hammerhead',
    ]);
  });

  it('treats regular expression syntax as text', () => {
    expect(searchIds('[a-z]*')).toEqual([]);
  });

  it('separates the species of the given region from the others', () => {
    const {regionSpecies, otherSpecies} = searchSpecies(
      index,
      'squatina',
      'australia',
    );

    expect(regionSpecies.map(({id}) => id)).toEqual(['australian-angelshark']);
    expect(otherSpecies.map(({id}) => id)).toEqual(['angelshark']);
  });
});
