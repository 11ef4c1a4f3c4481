import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { AccessibilityInfo } from 'react-native';

import type { Screen } from '@/services/screen';

const KEEP_AWAKE_TAG = 'video-mode';

export function createNativeScreen(): Screen {
  return {
    setKeepAwake: (isKeptAwake) =>
      isKeptAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    setLandscapeLocked: (isLocked) => (isLocked ? lockAsync(OrientationLock.LANDSCAPE) : unlockAsync()),
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  };
}
