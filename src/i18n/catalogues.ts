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
  fr: () => require('./locales/fr.json'),
  es: () => require('./locales/es.json'),
  it: () => require('./locales/it.json'),
  'pt-BR': () => require('./locales/pt-BR.json'),
  nl: () => require('./locales/nl.json'),
  sv: () => require('./locales/sv.json'),
  pl: () => require('./locales/pl.json'),
  cs: () => require('./locales/cs.json'),
  ru: () => require('./locales/ru.json'),
  uk: () => require('./locales/uk.json'),
  tr: () => require('./locales/tr.json'),
  ar: () => require('./locales/ar.json'),
  hi: () => require('./locales/hi.json'),
  id: () => require('./locales/id.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/ko.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
  'zh-Hant': () => require('./locales/zh-Hant.json'),
};

export function loadCatalogue(language: Language): object {
  return LOADERS[language]();
}
