import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAnimationFrames } from '@/components/ui/use-animation-frames';

/** A vertical swipe that starts on the curve must still reach the screen behind it. */
const DRAG_THRESHOLD = 4;

export interface ScrubHandlers {
  getPositionMs(): number;
  onScrubStart?(): void;
  onScrub?(positionMs: number): void;
  /** Follows every `onScrubStart`, also for a tap or a screen reader's adjustment. Seek here. */
  onScrubEnd(positionMs: number): void;
}

interface Scrubbing {
  gesture: ComposedGesture;
  playheadX: DerivedValue<number>;
  /** The playing or dragged position, rounded down to a second. */
  shownPositionMs: number;
  isDragging: boolean;
  jumpTo(positionMs: number): void;
}

/** The playhead follows the finger on the UI thread, and otherwise the playback position. */
export function useScrubbing(handlers: ScrubHandlers, durationMs: number, width: number): Scrubbing {
  const { getPositionMs, onScrubStart, onScrub, onScrubEnd } = handlers;
  const playingX = useSharedValue(0);
  const dragX = useSharedValue<number | null>(null);
  const playheadX = useDerivedValue(() => dragX.get() ?? playingX.get());
  const [playingSeconds, setPlayingSeconds] = useState(0);
  const [dragSeconds, setDragSeconds] = useState<number | null>(null);
  const lastPlayingX = useRef(0);

  useAnimationFrames(() => {
    const positionMs = clamp(getPositionMs(), 0, durationMs);
    setPlayingSeconds(Math.floor(positionMs / 1000));
    // In steps of half a dp, a long work redraws only a few times per second.
    const x = Math.round((2 * width * positionMs) / Math.max(1, durationMs)) / 2;
    if (x !== lastPlayingX.current) playingX.set(x);
    lastPlayingX.current = x;
  });

  const convertToMs = (x: number): number => (durationMs * x) / Math.max(1, width);

  function jumpTo(positionMs: number): void {
    onScrubStart?.();
    onScrubEnd(clamp(positionMs, 0, durationMs));
  }

  function reportDrag(x: number): void {
    setDragSeconds(Math.floor(convertToMs(x) / 1000));
    onScrub?.(convertToMs(x));
  }

  function finishDrag(x: number): void {
    onScrubEnd(convertToMs(x));
    setPlayingSeconds(Math.floor(convertToMs(x) / 1000));
    setDragSeconds(null);
    playingX.set(x);
    dragX.set(null);
  }

  // A rotation can unmount the curve under the finger, and the gesture then never ends.
  const finishOpenDrag = useEffectEvent(() => {
    const x = dragX.get();
    if (x !== null) onScrubEnd(convertToMs(x));
  });
  useEffect(() => () => finishOpenDrag(), []);

  const startDrag = (): void => onScrubStart?.();
  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => scheduleOnRN(startDrag))
    .onUpdate(({ x }) => {
      dragX.set(clamp(x, 0, width));
      scheduleOnRN(reportDrag, clamp(x, 0, width));
    })
    .onEnd(({ x }) => scheduleOnRN(finishDrag, clamp(x, 0, width)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(2 * DRAG_THRESHOLD)
    .onStart(({ x }) => jumpTo(convertToMs(x)));

  return {
    gesture: Gesture.Race(drag, tap),
    playheadX,
    shownPositionMs: 1000 * (dragSeconds ?? playingSeconds),
    isDragging: dragSeconds !== null,
    jumpTo,
  };
}
