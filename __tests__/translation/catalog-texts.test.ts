import regionsJson from '../../catalog/regions.json';
import {CARDS, PROJECTS, SPECIES} from '../../models/catalog';
import {EGG_CASES} from '../../models/identification-characters';
import {LANGUAGES} from '../../models/settings';
import {createI18n} from '../../translation';
import {loadTranslation} from '../../translation/resources';

const DETAIL_FIELDS = PROJECTS.flatMap(({detailFields}) => detailFields);

const KEYS_BY_SUBJECT = {
  species: SPECIES.flatMap(({id}) => [
    `speciesNames.${id}`,
    `species.${id}.features`,
  ]),
  'egg case': EGG_CASES.map(
    ({speciesId}) => `eggCases.${speciesId}.description`,
  ),
  card: CARDS.map(({speciesId}) => `cardFacts.${speciesId}.firstFact`),
  region: regionsJson.features.map(({id}) => `common.regions.${id}`),
  project: PROJECTS.map(({id}) => `projects.${id}.name`),
  'detail field': DETAIL_FIELDS.map(({name}) => `records.details.${name}`),
  choice: DETAIL_FIELDS.flatMap(field =>
    field.type === 'choice'
      ? field.choices.map(choice => `records.choices.${field.name}.${choice}`)
      : [],
  ),
};

describe.each(LANGUAGES)('%s catalog texts', language => {
  test.each(Object.entries(KEYS_BY_SUBJECT))('every %s has text', (_, keys) => {
    const i18n = createI18n(language, language);

    expect(keys.filter(key => !i18n.exists(key))).toEqual([]);
  });

  test('species names are unique', () => {
    const names = Object.values(loadTranslation(language).speciesNames);

    expect(new Set(names).size).toBe(SPECIES.length);
  });
});
