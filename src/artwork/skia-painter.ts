import {
  AlphaType,
  BlendMode,
  ColorType,
  ImageFormat,
  PaintStyle,
  Skia,
  TileMode,
  type SkCanvas,
  type SkColor,
  type SkImage,
  type SkPaint,
  type SkSurface,
} from '@shopify/react-native-skia';

import { AppError } from '@/errors/app-error';

import type { ArtworkPainter } from './artwork';
import type { Contour, ContourArt, Point } from './contour-art';

const JPEG_QUALITY = 92;
const GLOW_RADIUS = 0.66;
const LINE_WIDTH = 0.0036;
/** Keeps the lines visible where a thumbnail is shown at a fraction of its size. */
const MIN_LINE_WIDTH_PIXELS = 2.3;
/** The background is painted in strips of this height, so that no step blocks the JS thread for long. */
const STRIP_HEIGHT_PIXELS = 32;
const SAMPLE_SIZE_PIXELS = 12;

function createColor(hue: number, saturation: number, lightness: number, alpha = 1): SkColor {
  return Skia.Color(`hsla(${hue}, ${saturation}%, ${lightness}%, ${alpha})`);
}

function createBackgroundPaint({ hues: { glow, base, shadow }, centre }: ContourArt): SkPaint {
  const baseShader = Skia.Shader.MakeLinearGradient(
    { x: 0, y: 0 },
    { x: 1, y: 1 },
    [createColor(base, 70, 28), createColor(base, 64, 17), createColor(shadow, 80, 7)],
    [0, 0.55, 1],
    TileMode.Clamp,
  );
  const glowShader = Skia.Shader.MakeRadialGradient(
    centre,
    GLOW_RADIUS,
    [
      createColor(glow, 78, 60),
      createColor(glow, 74, 48, 0.72),
      createColor(base, 72, 42, 0.32),
      createColor(base, 70, 34, 0),
    ],
    [0, 0.22, 0.56, 1],
    TileMode.Clamp,
  );
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setShader(Skia.Shader.MakeBlend(BlendMode.SrcOver, baseShader, glowShader));
  return paint;
}

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Joins the midpoints with quadratic curves, which leaves no corner. */
function drawContour(canvas: SkCanvas, { points, opacity }: Contour, hue: number, lineWidth: number): void {
  const start = getMidpoint(points[points.length - 1], points[0]);
  const builder = Skia.PathBuilder.Make().moveTo(start.x, start.y);
  points.forEach((point, index) => {
    const end = getMidpoint(point, points[(index + 1) % points.length]);
    builder.quadTo(point.x, point.y, end.x, end.y);
  });
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(lineWidth);
  paint.setColor(createColor(hue, 95, 86, opacity));
  canvas.drawPath(builder.close().detach(), paint);
}

/** Its canvas spans the unit square. It is a raster surface, since iOS refuses GPU work in the background. */
function createSurface(sizePixels: number): SkSurface {
  const surface = Skia.Surface.Make(sizePixels, sizePixels);
  if (!surface) throw new Error(`Skia made no surface of ${sizePixels} pixels`);
  surface.getCanvas().scale(sizePixels, sizePixels);
  return surface;
}

/** Frees the pixels at once instead of leaving megabytes to the garbage collector. */
function consumeSurface<Result>(surface: SkSurface, read: (image: SkImage) => Result): Result {
  const image = surface.makeImageSnapshot();
  const result = read(image);
  image.dispose();
  surface.dispose();
  return result;
}

export const skiaPainter: ArtworkPainter = {
  async paintContourArt(art, sizePixels, yieldIfDue) {
    const surface = createSurface(sizePixels);
    const canvas = surface.getCanvas();
    const backgroundPaint = createBackgroundPaint(art);
    for (let top = 0; top < sizePixels; top += STRIP_HEIGHT_PIXELS) {
      canvas.drawRect(
        Skia.XYWHRect(0, top / sizePixels, 1, STRIP_HEIGHT_PIXELS / sizePixels),
        backgroundPaint,
      );
      await yieldIfDue();
    }
    const lineWidth = Math.max(LINE_WIDTH, MIN_LINE_WIDTH_PIXELS / sizePixels);
    for (const contour of art.contours) {
      drawContour(canvas, contour, art.hues.glow, lineWidth);
      await yieldIfDue();
    }
    return consumeSurface(surface, (image) => image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY));
  },

  samplePixels(encodedImage) {
    const source = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(encodedImage));
    if (!source) throw new AppError('corruptFile', `artwork of ${encodedImage.length} bytes does not decode`);
    const surface = createSurface(SAMPLE_SIZE_PIXELS);
    const sourceRect = Skia.XYWHRect(0, 0, source.width(), source.height());
    surface.getCanvas().drawImageRect(source, sourceRect, Skia.XYWHRect(0, 0, 1, 1), Skia.Paint());
    source.dispose();
    const imageInfo = {
      width: SAMPLE_SIZE_PIXELS,
      height: SAMPLE_SIZE_PIXELS,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    };
    return Uint8Array.from(consumeSurface(surface, (image) => image.readPixels(0, 0, imageInfo)) ?? []);
  },
};
