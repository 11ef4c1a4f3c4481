import type { SkPaint } from '@shopify/react-native-skia';

import type { Graphics, MonitorCanvas } from '@/monitor/draw/graphics';

export interface CountingCanvas {
  canvas: MonitorCanvas;
  graphics: Graphics;
  /** Returns the number of calls so far that would have crossed into Skia. */
  getCallCount(): number;
}

/** Accepts the monitor's drawing calls without Skia, for tests and for `node --jitless`, which has no WebAssembly. */
export function createCountingCanvas(): CountingCanvas {
  let callCount = 0;
  const countCall = (): number => ++callCount;
  const paint: Partial<SkPaint> = { setAlphaf: countCall };
  const getPaint = (): SkPaint => paint as SkPaint;
  return {
    canvas: {
      save: countCall,
      restore: countCall,
      translate: countCall,
      scale: countCall,
      concat: countCall,
      drawArc: countCall,
      drawCircle: countCall,
      drawLine: countCall,
      drawOval: countCall,
      drawRect: countCall,
      drawRRect: countCall,
    },
    graphics: {
      createFill: getPaint,
      createStroke: getPaint,
      createRadialFill: getPaint,
      createLinearFill: getPaint,
      getListenerFill: getPaint,
    },
    getCallCount: () => callCount,
  };
}
