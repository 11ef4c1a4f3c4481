import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { useReducedMotion, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { createChangeDetector } from '@/monitor/change-detector';
import type { MonitorCanvas } from '@/monitor/draw/graphics';
import { startFrameLoop } from '@/monitor/frame-loop';
import type { FrameState, RoomView, Viewport } from '@/monitor/room-view';
import { useRuntime } from '@/runtime/runtime-context';

import type { LabelRegistry } from './label-registry';

/** A function is read on every frame. A constant state is drawn once, and null draws nothing. */
export type FrameSource = (() => FrameState) | FrameState | null;

export interface RoomGeometry {
  width: number;
  height: number;
  /** Heights that controls cover. Labels keep out of them, and the room's empty corners may reach in. */
  topInset: number;
  bottomInset: number;
}

const MARGIN = 6;
const WIDE_ASPECT_RATIO = 1.4;

function recordPicture(draw: (canvas: MonitorCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

function createViewport(geometry: RoomGeometry, registry: LabelRegistry, isMotionReduced: boolean): Viewport {
  const { width, height, topInset, bottomInset } = geometry;
  const createBox = (insetFraction: number): Viewport['roomBox'] => ({
    x: MARGIN,
    y: MARGIN + topInset * insetFraction,
    width: width - 2 * MARGIN,
    height: height - 2 * MARGIN - (topInset + bottomInset) * insetFraction,
  });
  // In a wide box the room fits between the controls, which are in the corners.
  const roomBox = createBox(width > WIDE_ASPECT_RATIO * height ? 0 : 0.6);
  // The front's label may reach into the gap between the top controls.
  const landmarkBounds = { ...roomBox, y: 0, height: height - MARGIN - bottomInset };
  return {
    roomBox,
    labels: { bounds: createBox(1), landmarkBounds, getSize: registry.getSize },
    isMotionReduced,
  };
}

/** Records the room into a shared value, which the canvas draws without a React render. */
export function useRoomPicture(
  view: RoomView,
  source: FrameSource,
  { width, height, topInset, bottomInset }: RoomGeometry,
  registry: LabelRegistry,
): SharedValue<SkPicture> {
  const { device } = useRuntime().services;
  const isMotionReduced = useReducedMotion();
  const [emptyPicture] = useState(() => recordPicture(() => undefined));
  const picture = useSharedValue(emptyPicture);

  useEffect(() => {
    if (source === null || width === 0 || height === 0) return undefined;
    const viewport = createViewport({ width, height, topInset, bottomInset }, registry, isMotionReduced);
    const drawFrame = (state: FrameState, elapsedMs: number): void =>
      picture.set(
        recordPicture((canvas) => registry.applyLayout(view.drawFrame(canvas, state, viewport, elapsedMs))),
      );

    if (typeof source !== 'function') {
      drawFrame(source, Infinity);
      return registry.subscribe(() => drawFrame(source, Infinity));
    }

    let needsDrawing = createChangeDetector();
    const unsubscribe = registry.subscribe(() => {
      needsDrawing = createChangeDetector();
    });
    const stopLoop = startFrameLoop(device, (elapsedMs) => {
      const state = source();
      if (needsDrawing(state, elapsedMs)) drawFrame(state, elapsedMs);
    });
    return () => {
      unsubscribe();
      stopLoop();
    };
  }, [view, source, width, height, topInset, bottomInset, registry, isMotionReduced, device, picture]);

  return picture;
}
