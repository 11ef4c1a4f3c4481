import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState, BackHandler, Platform } from 'react-native';

import type { Device } from '@/services/device';

export function createNativeDevice(): Device {
  void SplashScreen.preventAutoHideAsync();
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: Constants.expoConfig?.version ?? '',
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    createId: randomUUID,
    // iOS is `inactive` while Control Centre or a system dialog covers an app that is still visible.
    isInForeground: () => AppState.currentState !== 'background',
    subscribeToForeground(listener) {
      let wasInForeground = AppState.currentState !== 'background';
      const subscription = AppState.addEventListener('change', (state) => {
        const isInForeground = state !== 'background';
        if (isInForeground !== wasInForeground) listener(isInForeground);
        wasInForeground = isInForeground;
      });
      return () => subscription.remove();
    },
    subscribeToBack(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
    playSelectionHaptic: () => void selectionAsync(),
    openSystemSettings: openSettings,
    setAppearance({ colorMode, backgroundColor }) {
      Appearance.setColorScheme(colorMode === 'system' ? 'unspecified' : colorMode);
      void setBackgroundColorAsync(backgroundColor);
    },
    hideSplashScreen: SplashScreen.hide,
  };
}
