import type { Device } from '@/services/device';
import { createEmitter } from '@/services/subscription';

import { version } from '../../package.json';

export interface FakeDevice extends Device {
  setInForeground(isInForeground: boolean): void;
  pressBack(): void;
}

export function createFakeDevice(languageTags: readonly string[] = ['en-GB']): FakeDevice {
  const foregroundChanges = createEmitter<boolean>();
  let isInForeground = true;
  let backListeners: (() => void)[] = [];
  return {
    platform: 'android',
    appVersion: version,
    getLanguageTags: () => [...languageTags],
    createId: () => crypto.randomUUID(),
    isInForeground: () => isInForeground,
    subscribeToForeground: foregroundChanges.subscribe,
    setInForeground(value) {
      isInForeground = value;
      foregroundChanges.emit(value);
    },
    subscribeToBack(listener) {
      backListeners.push(listener);
      return () => {
        backListeners = backListeners.filter((other) => other !== listener);
      };
    },
    pressBack: () => backListeners.at(-1)?.(),
    playSelectionHaptic: () => {},
    openSystemSettings: async () => {},
    setAppearance: () => {},
    hideSplashScreen: () => {},
  };
}
