import { useEffect, useState } from 'react';

import { startFrameLoop } from '@/monitor/frame-loop';
import { useRuntime } from '@/runtime/runtime-context';

const NO_VALUES = new Float32Array();

/** Returns `RenderSnapshot.sources`, refreshed slowly enough for figures to be read. */
export function useSourceValues(intervalMs: number, isActive: boolean): Float32Array {
  const { monitor, services } = useRuntime();
  const [values, setValues] = useState(NO_VALUES);

  useEffect(() => {
    if (!isActive) return undefined;
    let ageMs = 0;
    return startFrameLoop(services.device, (elapsedMs) => {
      ageMs += elapsedMs;
      if (ageMs < intervalMs) return;
      ageMs = 0;
      setValues(monitor.getFrameState().snapshot?.sources.slice() ?? NO_VALUES);
    });
  }, [intervalMs, isActive, monitor, services.device]);

  return values;
}
