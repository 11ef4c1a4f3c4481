import {
  BlendMode,
  PaintStyle,
  Skia,
  TileMode,
  type SkColor,
  type SkPaint,
  type SkShader,
} from '@shopify/react-native-skia';

import type { GradientStop, Graphics } from './graphics';
import { LISTENER_SHADER } from './listener-shader';

function createColor(color: string, alpha: number): SkColor {
  const [red, green, blue] = Skia.Color(color);
  return Float32Array.of(red, green, blue, alpha);
}

function createFill(color: string, alpha: number): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(createColor(color, alpha));
  return paint;
}

function createShaderFill(shader: SkShader): SkPaint {
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setDither(true);
  return paint;
}

function splitStops(stops: readonly GradientStop[]): [colors: SkColor[], offsets: number[]] {
  return [stops.map(([, color, alpha]) => createColor(color, alpha)), stops.map(([offset]) => offset)];
}

function createSkiaGraphics(): Graphics {
  const listenerEffect = Skia.RuntimeEffect.Make(LISTENER_SHADER);
  if (!listenerEffect) throw new Error('LISTENER_SHADER does not compile');
  const listenerFill = Skia.Paint();

  return {
    createFill,
    createStroke(color, alpha, width) {
      const paint = createFill(color, alpha);
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(width);
      return paint;
    },
    createRadialFill(stops, { centre: [x, y] = [0, 0], isAdditive = false } = {}) {
      const paint = createShaderFill(
        Skia.Shader.MakeRadialGradient({ x, y }, 1, ...splitStops(stops), TileMode.Clamp),
      );
      if (isAdditive) paint.setBlendMode(BlendMode.Screen);
      return paint;
    },
    createLinearFill: (stops) =>
      createShaderFill(
        Skia.Shader.MakeLinearGradient({ x: 0, y: 0 }, { x: 0, y: 1 }, ...splitStops(stops), TileMode.Clamp),
      ),
    getListenerFill(uniforms) {
      const shader = listenerEffect.makeShader(uniforms);
      listenerFill.setShader(shader);
      shader.dispose();
      return listenerFill;
    },
  };
}

let sharedGraphics: Graphics | undefined;

/** Compiles the listener's shader on first use, and only once. */
export function getSkiaGraphics(): Graphics {
  sharedGraphics ??= createSkiaGraphics();
  return sharedGraphics;
}
