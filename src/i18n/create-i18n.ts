import { createInstance, type i18n } from 'i18next';

import { loadCatalogue } from './catalogues';
import type { Language } from './languages';

/** Switches synchronously: every catalogue is in the bundle. */
export function applyLanguage(instance: i18n, language: Language): void {
  instance.addResourceBundle(language, 'translation', loadCatalogue(language));
  void instance.changeLanguage(language);
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources: {},
    lng: language,
    // A test keeps every catalogue complete, so only the current one is loaded.
    fallbackLng: false,
    initAsync: false,
    showSupportNotice: false,
    // React Native renders text, not markup.
    interpolation: { escapeValue: false },
  });
  applyLanguage(instance, language);
  return instance;
}
