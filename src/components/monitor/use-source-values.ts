import { useRef, useState } from 'react';

import { useAnimationFrames } from '@/components/ui/use-animation-frames';
import { useRuntime } from '@/runtime/runtime-context';

const NO_VALUES = new Float32Array();

/** Returns `RenderSnapshot.sources`, refreshed slowly enough for figures to be read. */
export function useSourceValues(intervalMs: number, isActive: boolean): Float32Array {
  const { monitor } = useRuntime();
  const [values, setValues] = useState(NO_VALUES);
  const ageMs = useRef(intervalMs);

  useAnimationFrames((elapsedMs) => {
    ageMs.current += elapsedMs;
    if (ageMs.current < intervalMs) return;
    ageMs.current = 0;
    setValues(monitor.getFrameState().snapshot?.sources.slice() ?? NO_VALUES);
  }, isActive);

  return values;
}
