import { useIsFocused } from 'expo-router';
import { useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useAnimationFrames } from '@/components/ui/use-animation-frames';
import { advanceMeter, RESTING_METER, type MeterState } from '@/loudness/meter-ballistics';

export interface Meters {
  /** For drawing on the UI thread. */
  states: SharedValue<MeterState[]>;
  /** For readouts on the JS thread. */
  getStates(): MeterState[];
}

/** Runs one meter per linear peak that `readPeaks` returns, on every display frame and without a render. */
export function useMeters(readPeaks: () => readonly number[]): Meters {
  const states = useSharedValue<MeterState[]>([]);
  const latestStates = useRef<MeterState[]>([]);
  const isFocused = useIsFocused();

  useAnimationFrames((elapsedMs) => {
    const previous = latestStates.current;
    const next = readPeaks().map((peak, index) =>
      advanceMeter(previous[index] ?? RESTING_METER, peak, elapsedMs),
    );
    const hasMoved =
      next.length !== previous.length ||
      next.some(
        ({ levelDb, holdDb }, index) =>
          levelDb !== previous[index].levelDb || holdDb !== previous[index].holdDb,
      );
    if (hasMoved) states.set(next);
    latestStates.current = next;
  }, isFocused);

  return { states, getStates: () => latestStates.current };
}
