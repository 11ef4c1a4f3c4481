import { useSyncExternalStore } from 'react';

import { useRuntime } from '@/runtime/runtime-context';
import type { WorkActuals } from '@/video/video-actuals';

export function useVideoActuals(workId: string): WorkActuals {
  const { actuals } = useRuntime().video;
  return useSyncExternalStore(actuals.subscribe, () => actuals.getActuals(workId));
}
