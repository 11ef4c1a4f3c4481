import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { LANGUAGES, type Language } from '../src/i18n/languages';

interface UsageDescriptions {
  NSMicrophoneUsageDescription: string;
  NSMotionUsageDescription: string;
}

export function readUsageDescriptions(language: Language): UsageDescriptions {
  const cataloguePath = path.join(__dirname, `../src/i18n/locales/${language}.json`);
  const { microphone, motion } = JSON.parse(readFileSync(cataloguePath, 'utf8')).permissions;
  return { NSMicrophoneUsageDescription: microphone, NSMotionUsageDescription: motion };
}

/** Under `ios`, because Android's release lint rejects a translated string that has no default. */
export const translatedPrompts: ExpoConfig['locales'] = Object.fromEntries(
  LANGUAGES.map((language) => [language, { ios: readUsageDescriptions(language) }]),
);
