import type { Language } from './languages';
import type english from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** All are in the bundle, but only the one in use is evaluated. */
const LOADERS: Record<Language, () => object> = {
  en: () => require('./locales/en.json'),
  de: () => require('./locales/de.json'),
  fr: () => require('./locales/en.json'),
  es: () => require('./locales/en.json'),
  it: () => require('./locales/en.json'),
  'pt-BR': () => require('./locales/en.json'),
  nl: () => require('./locales/en.json'),
  sv: () => require('./locales/en.json'),
  pl: () => require('./locales/en.json'),
  cs: () => require('./locales/en.json'),
  ru: () => require('./locales/en.json'),
  uk: () => require('./locales/en.json'),
  tr: () => require('./locales/en.json'),
  ar: () => require('./locales/ar.json'),
  hi: () => require('./locales/en.json'),
  id: () => require('./locales/en.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/en.json'),
  'zh-Hans': () => require('./locales/en.json'),
  'zh-Hant': () => require('./locales/en.json'),
};

export function loadCatalogue(language: Language): object {
  return LOADERS[language]();
}
