import { useEffect, useState } from 'react';

import { useRuntime } from '@/runtime/runtime-context';
import { useSetting } from '@/settings/use-setting';

const HIDE_DELAY_MS = 3000;

interface OverlayVisibility {
  isVisible: boolean;
  toggle(): void;
  /** Restarts the delay after which the overlay hides. */
  registerTouch(): void;
}

/** The overlay hides after 3 s without a touch, but only if `canAutoHide` and no screen reader is on. */
export function useOverlayVisibility(canAutoHide: boolean): OverlayVisibility {
  const { services, notices } = useRuntime();
  const [isVisible, setIsVisible] = useState(true);
  const [touchCount, setTouchCount] = useState(0);
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);
  // A drag on the volume slider is a native gesture, which reaches this hook only as changes of the value.
  const volume = useSetting('volume');

  useEffect(() => {
    services.screen.isScreenReaderEnabled().then(setIsScreenReaderEnabled, notices.showError);
  }, [services, notices]);

  useEffect(() => {
    if (!isVisible || !canAutoHide || isScreenReaderEnabled) return;
    const timer = setTimeout(() => setIsVisible(false), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isVisible, canAutoHide, isScreenReaderEnabled, touchCount, volume]);

  return {
    isVisible,
    toggle: () => setIsVisible(!isVisible),
    registerTouch: () => setTouchCount((count) => count + 1),
  };
}
