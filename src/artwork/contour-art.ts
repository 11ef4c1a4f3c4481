/** Coordinates are fractions of the image's side. */
export interface Point {
  x: number;
  y: number;
}

export interface Contour {
  points: Point[];
  opacity: number;
}

/** In degrees on the HSL wheel. */
export interface ContourHues {
  glow: number;
  base: number;
  shadow: number;
}

export interface ContourArt {
  hues: ContourHues;
  centre: Point;
  /** From the innermost to the outermost. */
  contours: Contour[];
}

/** Neighbouring hues. Yellow is only ever a glow, since it turns olive when darkened. */
const PALETTES: ContourHues[] = [
  { glow: 188, base: 218, shadow: 280 },
  { glow: 142, base: 176, shadow: 222 },
  { glow: 312, base: 340, shadow: 290 },
  { glow: 35, base: 12, shadow: -30 },
  { glow: 232, base: 272, shadow: 325 },
  { glow: 170, base: 204, shadow: 255 },
  { glow: 18, base: -12, shadow: -70 },
  { glow: 322, base: 272, shadow: 228 },
  { glow: 204, base: 244, shadow: 296 },
];
const HUE_SPREAD_DEGREES = 16;
const CONTOUR_COUNT = 20;
const POINT_COUNT = 48;
const OUTER_RADIUS = 0.58;
/** Lobes per turn, and how far each set of lobes bends the outermost contour. */
const HARMONICS = [
  { lobeCount: 2, depth: 0.085 },
  { lobeCount: 3, depth: 0.095 },
  { lobeCount: 5, depth: 0.042 },
];

/** Returns a sequence of numbers from 0 to 1: FNV-1a of the seed, then Mulberry32. */
function createRandom(seed: string): () => number {
  let state = 0x811c9dc5;
  for (let index = 0; index < seed.length; index++)
    state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function getContourHues(seed: string): ContourHues {
  const random = createRandom(seed);
  const { glow, base, shadow } = PALETTES[Math.floor(random() * PALETTES.length)];
  const offset = 360 + (random() - 0.5) * HUE_SPREAD_DEGREES;
  const shiftHue = (hue: number): number => Math.round(hue + offset) % 360;
  return { glow: shiftHue(glow), base: shiftHue(base), shadow: shiftHue(shadow) };
}

/** Describes rings around a glow that bend more and fade as they spread. One seed always gives one image. */
export function createContourArt(seed: string): ContourArt {
  const random = createRandom(`${seed}:shape`);
  const centre = { x: 0.36 + 0.3 * random(), y: 0.36 + 0.2 * random() };
  const waves = HARMONICS.map(({ lobeCount, depth }) => ({
    lobeCount,
    depth: depth * (0.6 + 0.8 * random()),
    phase: 2 * Math.PI * random(),
    twist: 3 * (random() - 0.5),
  }));

  function getPoint(spread: number, angle: number): Point {
    let bend = 0;
    for (const { lobeCount, depth, phase, twist } of waves) {
      bend += depth * Math.sin(lobeCount * angle + phase + twist * spread);
    }
    const radius = OUTER_RADIUS * spread * (1 + bend * Math.sqrt(spread));
    return { x: centre.x + radius * Math.cos(angle), y: centre.y + radius * Math.sin(angle) };
  }

  const contours = Array.from({ length: CONTOUR_COUNT }, (_, contourIndex) => {
    const spread = (contourIndex + 1) / CONTOUR_COUNT;
    return {
      points: Array.from({ length: POINT_COUNT }, (_, index) =>
        getPoint(spread, (2 * Math.PI * index) / POINT_COUNT),
      ),
      opacity: 0.04 + 0.62 * (1 - spread) ** 1.15,
    };
  });
  return { hues: getContourHues(seed), centre, contours };
}
