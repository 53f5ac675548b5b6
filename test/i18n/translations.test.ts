import {createTranslator, TRANSLATIONS} from 'i18n/translator';

function listPlaceholders(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [`${prefix}${key}: ${(value.match(/%\{\w+\}/g) ?? []).sort()}`]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test.each(['de', 'fr', 'es'])(
  '%s has the keys and placeholders of English',
  language => {
    expect(listPlaceholders(TRANSLATIONS[language])).toEqual(
      listPlaceholders(TRANSLATIONS.en),
    );
  },
);

test.each([
  ['de', 'Hinausstellung'],
  ['fr', 'Exclusion'],
  ['es', 'Exclusión'],
])("%s names a suspension in its federation's word", (language, expected) => {
  expect(createTranslator(language, []).t('event.suspension2')).toBe(expected);
});

test('falls back to English for an unsupported device language', () => {
  expect(createTranslator('device', ['ja-JP']).t('common.back')).toBe('Back');
});

test("takes the device's region for dates in the same language", () => {
  expect(createTranslator('fr', ['de-CH', 'fr-CH']).locale).toBe('fr-CH');
});

test('does not expand a placeholder inside a value', () => {
  const {t} = createTranslator('en', []);

  expect(t('match.goalAdded', {team: '%{score}', score: '1 : 0'})).toBe(
    'Goal %{score}. 1 : 0',
  );
});
