import { useEffect, useId, useState } from 'react';

import { useRuntime } from '@/runtime/runtime-context';

export interface LandscapeLock {
  isLocked: boolean;
  toggle(): void;
}

/** Keeps the display on while `isActive`. */
export function useKeepAwake(isActive: boolean): void {
  const { services, notices } = useRuntime();
  const tag = useId();
  useEffect(() => {
    if (!isActive) return;
    services.screen.setKeepAwake(tag, true).catch(notices.showError);
    return () => void services.screen.setKeepAwake(tag, false).catch(notices.showError);
  }, [services, notices, tag, isActive]);
}

/** Lets the user force landscape until the calling screen closes. */
export function useLandscapeLock(): LandscapeLock {
  const { services, notices } = useRuntime();
  const [isLocked, setIsLocked] = useState(false);
  useEffect(() => {
    if (!isLocked) return;
    services.screen.setLandscapeLocked(true).catch(notices.showError);
    return () => void services.screen.setLandscapeLocked(false).catch(notices.showError);
  }, [services, notices, isLocked]);
  return { isLocked, toggle: () => setIsLocked(!isLocked) };
}
