import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

export type MonitorCanvas = Pick<
  SkCanvas,
  | 'save'
  | 'restore'
  | 'translate'
  | 'scale'
  | 'concat'
  | 'drawArc'
  | 'drawCircle'
  | 'drawLine'
  | 'drawOval'
  | 'drawRect'
  | 'drawRRect'
>;

export type GradientStop = readonly [offset: number, color: string, alpha: number];

/** Creates paints. The drawing code depends on this rather than on Skia, which needs a device or WebAssembly. */
export interface Graphics {
  createFill(color: string, alpha: number): SkPaint;
  createStroke(color: string, alpha: number, width: number): SkPaint;
  /** Runs from `centre` to a radius of 1. An additive paint brightens what is below it. */
  createRadialFill(
    stops: readonly GradientStop[],
    options?: { centre?: [number, number]; isAdditive?: boolean },
  ): SkPaint;
  /** Runs from y = 0 to y = 1. */
  createLinearFill(stops: readonly GradientStop[]): SkPaint;
  /** Returns one shared paint, set to the uniforms of `LISTENER_SHADER`. */
  getListenerFill(uniforms: number[]): SkPaint;
}
