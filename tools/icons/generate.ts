// Draws the app icon, the Android adaptive layers and the splash images into assets/images/.
import { writeFileSync } from 'node:fs';

import initCanvasKit, { type Canvas, type CanvasKit, type Paint } from 'canvaskit-wasm';

const SIZE = 1024;
const BACKGROUND_COLORS = ['#17406B', '#081316'];

interface MarkColors {
  ring: string;
  listener: string;
  objects: [string, string, string];
}

const ON_DARK: MarkColors = {
  ring: '#82D3E0',
  listener: '#FFFFFF',
  objects: ['#F5BD63', '#D3BBFF', '#9EEFFD'],
};
const ON_LIGHT: MarkColors = {
  ring: '#006874',
  listener: '#0E1415',
  objects: ['#C98A1B', '#7352C7', '#00A6B8'],
};
const MONOCHROME: MarkColors = {
  ring: '#FFFFFF',
  listener: '#FFFFFF',
  objects: ['#FFFFFF', '#FFFFFF', '#FFFFFF'],
};

/** `radius` is the mark's, as a fraction of the image size. Android masks all but the inner 0.305. */
const IMAGES = [
  { name: 'icon', colors: ON_DARK, radius: 0.33, hasBackground: true },
  { name: 'adaptive-foreground', colors: ON_DARK, radius: 0.225, hasBackground: false },
  { name: 'adaptive-monochrome', colors: MONOCHROME, radius: 0.225, hasBackground: false },
  { name: 'splash-light', colors: ON_LIGHT, radius: 0.36, hasBackground: false },
  { name: 'splash-dark', colors: ON_DARK, radius: 0.36, hasBackground: false },
];

function createPaint(kit: CanvasKit, color: string, strokeWidth?: number): Paint {
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(kit.parseColorString(color));
  if (strokeWidth) {
    paint.setStyle(kit.PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
  }
  return paint;
}

/** A listener inside a unit sphere, with one sound above and two on the horizon. */
function drawMark(kit: CanvasKit, canvas: Canvas, colors: MarkColors): void {
  const horizonHeight = 0.42;
  const eraser = createPaint(kit, '#000000');
  eraser.setBlendMode(kit.BlendMode.Clear);
  const objects = [
    { angle: -1.05, height: 1, radius: 0.17 },
    { angle: 2.25, height: horizonHeight, radius: 0.14 },
    { angle: -0.85, height: horizonHeight, radius: 0.09 },
  ];
  canvas.saveLayer();
  canvas.rotate(-16, 0, 0);
  canvas.drawCircle(0, 0, 1, createPaint(kit, colors.ring, 0.075));
  canvas.drawOval(kit.LTRBRect(-1, -horizonHeight, 1, horizonHeight), createPaint(kit, colors.ring, 0.055));
  canvas.drawCircle(0, 0, 0.21, createPaint(kit, colors.listener));
  objects.forEach(({ angle, height, radius }, index) => {
    const [x, y] = [Math.cos(angle), height * Math.sin(angle)];
    canvas.drawCircle(x, y, radius + 0.06, eraser);
    canvas.drawCircle(x, y, radius, createPaint(kit, colors.objects[index]));
  });
  canvas.restore();
}

function drawBackground(kit: CanvasKit, canvas: Canvas): void {
  const paint = new kit.Paint();
  const colors = BACKGROUND_COLORS.map((color) => kit.parseColorString(color));
  paint.setShader(
    kit.Shader.MakeRadialGradient([0.6 * SIZE, 0.25 * SIZE], SIZE, colors, null, kit.TileMode.Clamp),
  );
  canvas.drawPaint(paint);
}

void initCanvasKit().then((kit) => {
  for (const { name, colors, radius, hasBackground } of IMAGES) {
    const surface = kit.MakeSurface(SIZE, SIZE);
    if (!surface) throw new Error(`cannot create a surface of ${SIZE} pixels`);
    const canvas = surface.getCanvas();
    if (hasBackground) drawBackground(kit, canvas);
    canvas.translate(SIZE / 2, SIZE / 2);
    canvas.scale(radius * SIZE, radius * SIZE);
    drawMark(kit, canvas, colors);
    const bytes = surface.makeImageSnapshot().encodeToBytes();
    if (!bytes) throw new Error(`cannot encode ${name} as PNG`);
    writeFileSync(`assets/images/${name}.png`, bytes);
  }
});
