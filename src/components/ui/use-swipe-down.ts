import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withDelay, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPRINGS } from '@/theme/tokens';

const DISMISS_DISTANCE = 120;
/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.15;
/** Long enough for the closing transition to finish before the view springs back. */
const RESET_DELAY_MS = 500;

interface SwipeDown {
  gesture: PanGesture;
  /** How far the view is dragged down, in dp. */
  offset: SharedValue<number>;
}

/** Destructure the result: a worklet copies all of a variable that it captures, and cannot copy a gesture. */
export function useSwipeDown(onDismiss: () => void): SwipeDown {
  const offset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .activeOffsetY(8)
    .failOffsetX([-24, 24])
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissed = translationY + velocityY * PROJECTION_SECONDS > DISMISS_DISTANCE;
      if (isDismissed) scheduleOnRN(onDismiss);
      offset.set(withDelay(isDismissed ? RESET_DELAY_MS : 0, withSpring(0, SPRINGS.fullScreen)));
    });
  return { gesture, offset };
}
