// Lets this file import the TypeScript modules below.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { androidIntentFilters, iosFileAssociations } from './config/file-associations';
import { readUsageDescriptions, translatedPrompts } from './config/permission-prompts';
import { version } from './package.json';

/** Each variant has its own identifier, so all three can be installed side by side. */
const VARIANTS: Record<string, { name: string; identifier: string; scheme: string } | undefined> = {
  production: { name: 'Periphon', identifier: 'app.periphon', scheme: 'periphon' },
  preview: { name: 'Periphon Preview', identifier: 'app.periphon.preview', scheme: 'periphon-preview' },
  development: { name: 'Periphon Dev', identifier: 'app.periphon.dev', scheme: 'periphon-dev' },
};

const variantName = process.env.APP_VARIANT ?? 'production';
const variant = VARIANTS[variantName];
if (!variant)
  throw new Error(`APP_VARIANT "${variantName}" is not one of ${Object.keys(VARIANTS).join(', ')}`);

const usageDescriptions = readUsageDescriptions('en');

const config: ExpoConfig = {
  name: variant.name,
  slug: 'periphon',
  version,
  scheme: variant.scheme,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: translatedPrompts,
  ios: {
    bundleIdentifier: variant.identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...iosFileAssociations, ...usageDescriptions, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: variant.identifier,
    adaptiveIcon: {
      backgroundColor: '#102A42',
      foregroundImage: './assets/images/adaptive-foreground.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    intentFilters: androidIntentFilters,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-dev-client', { addGeneratedScheme: variantName === 'development' }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#F5FAFB',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#0E1415' },
      },
    ],
    // The app mirrors its layout by its own language setting, which may differ from the system's.
    ['expo-localization', { supportsRTL: false }],
    // Background audio. The two options leave out LGPL code and downloads at build time.
    ['react-native-audio-api', { disableFFmpeg: true, disableStaticExternalLibs: true }],
    // Used for the microphone permission alone.
    ['expo-audio', { enableBackgroundPlayback: false }],
    './plugins/external-display-scene.ts',
    './plugins/backup-rules.ts',
  ],
  experiments: { reactCompiler: true },
};

export default config;
