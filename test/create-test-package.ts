import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { AudioSource } from '@/formats/audio-program';
import { EMPTY_TAGS } from '@/formats/probed-media';

import { createRandom } from '../dev/samples/synthesis/generators';
import { writePackageFile, type PackageContent } from '../tools/media/pack/write-package-file';

/** Seeded noise at half of full scale whose samples are exact at `bitDepth`. */
export function createNoise(seed: number, frameCount: number, bitDepth = 16): Float32Array {
  const getRandom = createRandom(seed + 1);
  const fullScale = 2 ** (bitDepth - 1);
  return new Float32Array(frameCount).map(
    () => (Math.floor(getRandom() * fullScale) - fullScale / 2) / fullScale,
  );
}

export function createObjectSource(trackIndex: number): AudioSource {
  return {
    id: `object-${trackIndex}`,
    name: `Object ${trackIndex}`,
    kind: 'object',
    trackIndex,
    keyframes: [
      {
        timeMs: 0,
        azimuthDegrees: trackIndex,
        elevationDegrees: 0,
        distanceMeters: 1,
        gain: 1,
        curve: 'orbit',
      },
      {
        timeMs: 2000,
        azimuthDegrees: 720,
        elevationDegrees: 45,
        distanceMeters: 2.5,
        gain: 0.5,
        curve: 'hold',
      },
    ],
  };
}

/** Objects of noise. At the default 8 kHz, a second of one object takes about 15 kB. */
export function createTestContent({
  seconds = 3,
  trackCount = 1,
  sampleRate = 8000,
  seed = 0,
  ...overrides
}: Partial<PackageContent> & { seconds?: number; seed?: number } = {}): PackageContent {
  const sources = Array.from({ length: trackCount }, (_, index) => createObjectSource(index));
  return {
    tags: { ...EMPTY_TAGS, title: 'Noise' },
    sampleRate,
    bitDepth: 16,
    frameCount: seconds * sampleRate,
    trackCount,
    sources,
    hasDistanceAttenuation: true,
    readTracks: async (offset, count) => sources.map((_, index) => createNoise(seed + offset + index, count)),
    artwork: null,
    videos: [],
    ...overrides,
  };
}

export function createTemporaryDirectory(): { directory: string; remove(): void } {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'periphon-test-'));
  return { directory, remove: () => fs.rmSync(directory, { recursive: true, force: true }) };
}

export async function encodeTestPackage(content: PackageContent): Promise<Uint8Array> {
  const { directory, remove } = createTemporaryDirectory();
  try {
    await writePackageFile(content, path.join(directory, 'test.smxd'));
    return new Uint8Array(fs.readFileSync(path.join(directory, 'test.smxd')));
  } finally {
    remove();
  }
}
