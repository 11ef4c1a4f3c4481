/** Each language's name in that language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  'pt-BR': 'Português (Brasil)',
  nl: 'Nederlands',
  sv: 'Svenska',
  pl: 'Polski',
  cs: 'Čeština',
  ru: 'Русский',
  uk: 'Українська',
  tr: 'Türkçe',
  ar: 'العربية',
  hi: 'हिन्दी',
  id: 'Bahasa Indonesia',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

function matchLanguage(languageTag: string): Language | undefined {
  const [languageCode, ...subtags] = languageTag.split('-');
  if (languageCode !== 'zh') return LANGUAGES.find((language) => language.split('-')[0] === languageCode);
  if (subtags.includes('Hans')) return 'zh-Hans';
  const isTraditional = subtags.some((tag) => tag === 'Hant' || TRADITIONAL_CHINESE_REGIONS.includes(tag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first of the device's BCP 47 tags that the app ships, or English. */
export function selectStartLanguage(deviceLanguageTags: readonly string[]): Language {
  return deviceLanguageTags.map(matchLanguage).find((language) => language !== undefined) ?? 'en';
}

export function isRightToLeft(language: string): boolean {
  return language === 'ar';
}
