import type {Language} from '../../models/api-types';
import {parseCoordinates} from '../../models/coordinates';
import {LANGUAGES} from '../../models/settings';
import {createI18n} from '../../translation';
import {loadTranslation} from '../../translation/resources';

const QUOTED_LABELS = [
  ['identify.questions.horns.hint', 'identify.cannotTell'],
  ['identify.length.soakedHint', 'identify.length.dry'],
  ['logbook.problems.version_conflict.message', 'logbook.actions.sendMine'],
  ['logbook.problems.version_conflict.message', 'logbook.actions.keepTheirs'],
  ['logbook.dialogs.editVerified.message', 'records.states.submitted'],
  ['moderation.hide.done', 'common.profile'],
  ['moderation.blocked.emptyMessage', 'common.tabs.community'],
  ['onboarding.fields.showAliasHint', 'common.anonymous'],
  ['recordForm.errors.exceeds_count', 'records.fields.count'],
] as const;

const LENGTH_LIMITS = [
  {keyPattern: /^common\.tabs\./, maxLength: 10},
  {keyPattern: /^projects\.\w+\.shortName$/, maxLength: 11},
  {keyPattern: /^logbook\.search$/, maxLength: 14},
];

function flattenTexts(group: object, prefix = ''): [string, string][] {
  return Object.entries(group).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value as object, `${prefix}${key}.`),
  );
}

/** Omits the plural forms derived from `_other`. */
function listTexts(language: Language) {
  const texts = flattenTexts(loadTranslation(language));
  const keys = new Set(texts.map(([key]) => key));
  return texts.filter(([key]) => {
    const sourceKey = key.replace(/_(zero|many)$/, '_other');
    return sourceKey === key || !keys.has(sourceKey);
  });
}

function listKeys(language: Language) {
  return listTexts(language)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(language: Language) {
  return Object.fromEntries(
    listTexts(language).map(([key, text]) => [
      key,
      text.match(/{{.*?}}|<\/?\w+>/g)?.sort(),
    ]),
  );
}

describe.each(LANGUAGES.filter(language => language !== 'en'))(
  '%s compared with English',
  language => {
    test('has the same keys and array lengths', () => {
      expect(listKeys(language)).toEqual(listKeys('en'));
    });

    test('has the same placeholders and tags', () => {
      expect(getPlaceholdersByKey(language)).toEqual(
        getPlaceholdersByKey('en'),
      );
    });
  },
);

describe.each(LANGUAGES)('%s texts', language => {
  const translation = loadTranslation(language);
  const texts = listTexts(language);
  const textsByKey = new Map(texts);

  test('only otherNames is ever empty', () => {
    const emptyTexts = texts.filter(
      ([key, text]) => text.trim() === '' && !key.endsWith('.otherNames'),
    );

    expect(emptyTexts).toEqual([]);
  });

  test.each([0, 1, 2, 1_000_000])(
    'every plural key resolves for count %d',
    count => {
      const i18n = createI18n(language, language);
      const pluralKeys = listKeys(language)
        .filter(key => key.endsWith('_other'))
        .map(key => key.replace(/_other$/, ''));

      expect(pluralKeys).toContain('community.reportCount');
      expect(pluralKeys.filter(key => !i18n.exists(key, {count}))).toEqual([]);
    },
  );

  test.each(QUOTED_LABELS)('%s quotes %s', (messageKey, labelKey) => {
    expect(textsByKey.get(messageKey)).toContain(textsByKey.get(labelKey));
  });

  test.each(LENGTH_LIMITS)(
    '$keyPattern has at most $maxLength characters',
    ({keyPattern, maxLength}) => {
      const labels = texts.filter(([key]) => keyPattern.test(key));

      expect(labels).not.toEqual([]);
      expect(labels.filter(([, text]) => text.length > maxLength)).toEqual([]);
    },
  );

  test('the home title fits two lines of 14 characters', () => {
    expect(translation.home.title).toMatch(/^.{1,14} .{1,14}$/);
  });

  test('the sign-out confirmation differs from the button that opens it', () => {
    const {label, confirm, confirmUnsent} = translation.profile.signOut;

    expect([confirm, confirmUnsent]).not.toContain(label);
  });

  test('both example coordinates parse to the same position', () => {
    const positions = translation.map.coordinatesExample
      .split(/ [a-z]+ /)
      .map(example => parseCoordinates(example, language).position)
      .map(position => [position?.lat.toFixed(1), position?.lng.toFixed(2)]);

    expect(positions).toEqual([
      ['50.4', '-5.15'],
      ['50.4', '-5.15'],
    ]);
  });
});

test.each([
  ['fr', 'fr-FR', 0, '0 observation'],
  ['pt', 'pt-PT', 0, '0 registos'],
  ['de', 'de-DE', 1, '1 Meldung'],
  ['nl', 'nl-BE', 2, '2 meldingen'],
  ['es', 'es-ES', 1_000_000, '1.000.000 registros'],
] as const)(
  '%s in %s formats count %d as "%s"',
  (language, languageTag, count, expected) => {
    const {t} = createI18n(language, languageTag);

    expect(t('community.reportCount', {count})).toBe(expected);
  },
);
