import { selectStartLanguage } from '../languages';

it.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hant-SG'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['fi-FI', 'sv-FI', 'en-US'], 'sv'],
  [['fi-FI'], 'en'],
])('starts a device set to %j in %s', (languageTags, expected) => {
  expect(selectStartLanguage(languageTags)).toBe(expected);
});
