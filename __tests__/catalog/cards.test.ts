import {CARDS, PROJECT_IDS, getSpecies} from '../../models/catalog';
import type {Species, UnlockRule} from '../../models/catalog';
import {REGION_IDS} from '../../models/regions';

const rules = CARDS.map(({unlockRule}) => unlockRule);

/** Vulnerable, Endangered or Critically Endangered, as the IUCN defines it. */
function isThreatened({iucnCategory}: Species) {
  return ['VU', 'EN', 'CR'].includes(iucnCategory);
}

/** Counts neither catches, entanglements nor basking sharks, which not everyone can record. */
function isReachable(rule: UnlockRule, regionId: string) {
  if (rule.type === 'species_recorded') {
    return getSpecies(rule.speciesId).regionIds.includes(regionId);
  }
  return (
    rule.type !== 'project_count' ||
    ['eggcase', 'sighting'].includes(rule.projectId)
  );
}

describe('the card catalog', () => {
  it('numbers its cards from 1 to 50', () => {
    expect(CARDS.map(({number}) => number)).toEqual(
      Array.from({length: 50}, (_, index) => index + 1),
    );
  });

  it('shows a different catalog species on every card', () => {
    expect(
      new Set(CARDS.map(({speciesId}) => getSpecies(speciesId))).size,
    ).toBe(50);
  });

  it('gives only card 1 the rule for a first record of any project and species', () => {
    expect(
      CARDS.filter(({unlockRule}) => unlockRule.type === 'first_any').map(
        ({number, unlockRule}) => ({number, unlockRule}),
      ),
    ).toEqual([{number: 1, unlockRule: {type: 'first_any', threshold: 1}}]);
  });

  it('uses all four rule types', () => {
    expect(new Set(rules.map(({type}) => type))).toEqual(
      new Set([
        'first_any',
        'project_count',
        'species_recorded',
        'total_count',
      ]),
    );
  });

  it('has a card for every project', () => {
    const projectIds = rules.flatMap(rule =>
      rule.type === 'project_count' ? rule.projectId : [],
    );

    expect(new Set(projectIds)).toEqual(new Set(PROJECT_IDS));
  });

  it('has no duplicate rule', () => {
    expect(new Set(rules.map(rule => JSON.stringify(rule))).size).toBe(50);
  });

  it.each(REGION_IDS)(
    'has at least 40 cards that can be earned in %s',
    regionId => {
      expect(
        rules.filter(rule => isReachable(rule, regionId)).length,
      ).toBeGreaterThanOrEqual(40);
    },
  );

  it('requires no record of a threatened or sensitive species', () => {
    const requiredSpecies = rules.flatMap(rule =>
      rule.type === 'species_recorded' ? getSpecies(rule.speciesId) : [],
    );

    expect(
      requiredSpecies.filter(
        species => isThreatened(species) || species.isSensitive,
      ),
    ).toEqual([]);
  });

  it.each(['angling', 'basking', 'entanglement'])(
    'rewards only the first %s record',
    projectId => {
      expect(
        rules.filter(
          rule => rule.type === 'project_count' && rule.projectId === projectId,
        ),
      ).toMatchObject([{threshold: 1}]);
    },
  );
});
