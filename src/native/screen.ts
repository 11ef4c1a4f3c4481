import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { AccessibilityInfo } from 'react-native';

import type { Screen } from '@/services/screen';

export function createNativeScreen(): Screen {
  return {
    setKeepAwake: (tag, isKeptAwake) =>
      isKeptAwake ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag),
    setLandscapeLocked: (isLocked) => (isLocked ? lockAsync(OrientationLock.LANDSCAPE) : unlockAsync()),
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  };
}
