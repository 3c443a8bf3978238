import {findMatches, rankCandidates} from '../../models/identification';
import type {KeyAnswers} from '../../models/identification';
import {CHARACTERS, EGG_CASES} from '../../models/identification-characters';

function findMatchIds(regionId: string, keyAnswers: KeyAnswers) {
  return findMatches(regionId, keyAnswers).map(({speciesId}) => speciesId);
}

describe('rankCandidates', () => {
  it.each(
    EGG_CASES.flatMap(eggCase =>
      eggCase.regionIds.map(regionId => ({...eggCase, regionId})),
    ),
  )(
    'ranks $speciesId in the top three of $regionId from its own characters',
    eggCase => {
      const keyAnswers = {
        ...Object.fromEntries(
          CHARACTERS.map(name => [name, eggCase[name] ?? undefined]),
        ),
        lengthMm: eggCase.maxLengthMm ?? eggCase.minLengthMm ?? undefined,
      };

      const candidates = rankCandidates(eggCase.regionId, keyAnswers).slice(
        0,
        3,
      );

      expect(candidates.map(({speciesId}) => speciesId)).toContain(
        eggCase.speciesId,
      );
    },
  );

  it('breaks a tie by beach frequency', () => {
    expect(findMatchIds('nw_europe', {surface: 'fibrous'})).toEqual([
      'flapper-skate',
      'blue-skate',
    ]);
  });

  it('ranks a better fit above a more frequent species', () => {
    expect(
      findMatchIds('nw_europe', {surface: 'fibrous', keels: 'narrow'}),
    ).toEqual(['blue-skate', 'flapper-skate']);
  });

  it('matches narrow and broad keels equally with "present"', () => {
    const matches = findMatches('nw_europe', {
      surface: 'fibrous',
      keels: 'present',
    });

    expect(matches.map(({cost}) => cost)).toEqual([0, 0]);
  });

  it.each(['present', 'absent'] as const)(
    'matches undocumented keels with %s',
    keels => {
      expect(findMatchIds('sw_europe', {keels})).toContain('rough-ray');
    },
  );

  it('matches a length 10% outside the published range', () => {
    expect(findMatchIds('nw_europe', {lengthMm: 99})).toContain(
      'thornback-ray',
    );
  });

  it('matches a length 20% from a typical value', () => {
    expect(findMatchIds('australia', {lengthMm: 156})).toContain(
      'draughtboard-shark',
    );
  });

  it('ranks the closest species first when every species is contradicted', () => {
    const [best] = rankCandidates('nw_europe', {
      shape: 'purse',
      tendrils: 'long_curled',
      surface: 'fibrous',
      lengthMm: 110,
    });

    expect(best).toMatchObject({speciesId: 'nursehound', isMatch: false});
  });

  it('excludes the species of other regions', () => {
    expect(findMatchIds('nw_europe', {shape: 'spiral'})).toEqual([]);
  });

  it('returns no candidates for an unsupported region', () => {
    expect(rankCandidates('elsewhere', {})).toEqual([]);
  });

  it.each([0, -5, NaN, Infinity])('rejects a lengthMm of %d', lengthMm => {
    expect(() => rankCandidates('nw_europe', {lengthMm})).toThrow('lengthMm');
  });
});
