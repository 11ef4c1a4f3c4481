// Regenerates the committed sample films and their artwork.
// Needs ffmpeg with libx264: npx tsx dev/samples/films/generate.ts
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { AURORA_DURATION_MS } from '../works/aurora-paths';
import { FRAME_HEIGHT, FRAME_WIDTH, renderAuroraFrame } from './aurora-frame';

const FRAME_RATE = 24;
const FILMS = [
  { width: 854, height: 480, bitrateKbps: 220 },
  { width: 1280, height: 720, bitrateKbps: 420 },
  { width: 1920, height: 1080, bitrateKbps: 800 },
];
const FONT_PATH = require.resolve('@expo-google-fonts/space-grotesk/500Medium/SpaceGrotesk_500Medium.ttf');
const DIGIT_PITCH = 30;
const ARTWORK_TIME_MS = 15_700;

/** Draws `mm:ss:ff`, each character in a cell of its own because the font's digits are proportional. */
function createTimecodeFilter(): string {
  const formatDigits = (expression: string): string[] =>
    [`trunc((${expression})/10)`, `mod(${expression},10)`].map((digit) => `%{eif\\:${digit}\\:d}`);
  const characters = [
    ...formatDigits(`trunc(n/${60 * FRAME_RATE})`),
    '\\:',
    ...formatDigits(`mod(trunc(n/${FRAME_RATE}),60)`),
    '\\:',
    ...formatDigits(`mod(n,${FRAME_RATE})`),
  ];
  return characters
    .map((text, index) => {
      const centerX = FRAME_WIDTH / 2 + (index - (characters.length - 1) / 2) * DIGIT_PITCH;
      const position = `x=${centerX}-tw/2:y=130-max_glyph_a`;
      return `drawtext=fontfile='${FONT_PATH}':text='${text}':fontsize=46:fontcolor=white@0.85:${position}`;
    })
    .join(',');
}

function createOutputArguments({ height, bitrateKbps }: (typeof FILMS)[number]): string[] {
  const options = [
    `-map [film${height}] -c:v libx264 -preset medium -b:v ${bitrateKbps}k -pix_fmt yuv420p`,
    '-colorspace bt709 -color_primaries bt709 -color_trc bt709',
    // One keyframe per second keeps seeks short.
    `-g ${FRAME_RATE} -movflags +faststart`,
  ];
  return [...options.join(' ').split(' '), path.join(__dirname, `aurora-${height}.mp4`)];
}

function* renderFrames(): Generator<Uint8Array> {
  const frameCount = (AURORA_DURATION_MS * FRAME_RATE) / 1000;
  for (let index = 0; index < frameCount; index += 1) yield renderAuroraFrame((index * 1000) / FRAME_RATE);
}

async function encodeFrames(frames: Iterable<Uint8Array>, outputArguments: string[]): Promise<void> {
  const input = `-y -v error -f rawvideo -pix_fmt rgb24 -s ${FRAME_WIDTH}x${FRAME_HEIGHT} -r ${FRAME_RATE} -i -`;
  const ffmpeg = spawn('ffmpeg', [...input.split(' '), ...outputArguments], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[exitCode]] = await Promise.all([once(ffmpeg, 'close'), pipeline(frames, ffmpeg.stdin)]);
  if (exitCode !== 0) throw new Error(`ffmpeg exited with status ${exitCode}`);
}

async function generateFilms(): Promise<void> {
  const artworkArguments = ['-vf', 'scale=1280:-1', '-q:v', '4', path.join(__dirname, 'aurora.jpg')];
  await encodeFrames([renderAuroraFrame(ARTWORK_TIME_MS)], artworkArguments);

  const filters = [
    `${createTimecodeFilter()},split=${FILMS.length}${FILMS.map(({ height }) => `[copy${height}]`).join('')}`,
    ...FILMS.map(
      ({ width, height }) => `[copy${height}]scale=${width}:${height}:out_color_matrix=bt709[film${height}]`,
    ),
  ];
  await encodeFrames(renderFrames(), [
    '-filter_complex',
    filters.join(';'),
    ...FILMS.flatMap(createOutputArguments),
  ]);
}

void generateFilms();
