import { loadCatalogue } from '../catalogues';
import { LANGUAGES, type Language } from '../languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenCatalogue(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

function readTexts(language: Language): Map<string, string> {
  return new Map(flattenCatalogue(loadCatalogue(language)));
}

const english = readTexts('en');

function listExpectedKeys(language: Language): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...english.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : [key],
  );
  return [...new Set(keys)].sort();
}

/** The forms for zero, one and two may spell the count as a word. */
function listPlaceholders(key: string, text: string): string {
  const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
  return [...new Set(names)]
    .filter((name) => name !== 'count' || !/_(zero|one|two)$/.test(key))
    .sort()
    .join();
}

const getEnglishText = (key: string) => english.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';

describe.each(LANGUAGES)('the %s catalogue', (language) => {
  it('has every key and plural form, and no other', () => {
    expect([...readTexts(language).keys()].sort()).toEqual(listExpectedKeys(language));
  });

  it('keeps every placeholder', () => {
    const mismatches = [...readTexts(language)].filter(
      ([key, text]) => listPlaceholders(key, text) !== listPlaceholders(key, getEnglishText(key)),
    );
    expect(mismatches).toEqual([]);
  });

  it('has no blank text', () => {
    expect([...readTexts(language)].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

it.each(LANGUAGES.filter((language) => language !== 'en'))('leaves no English sentence in %s', (language) => {
  const isSentence = (text: string) =>
    (text.replace(/{{.*?}}|https:\S+/g, '').match(/\b[a-z]{3,}\b/g) ?? []).length >= 3;
  expect(
    [...readTexts(language)].filter(([key, text]) => text === english.get(key) && isSentence(text)),
  ).toEqual([]);
});
