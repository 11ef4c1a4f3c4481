import fs from 'node:fs';
import path from 'node:path';

import { createMemoryReader } from '@/formats/byte-reader';
import { probeMedia } from '@/formats/probe-media';
import type { ProbedMedia } from '@/formats/probed-media';
import type { AudioInput } from '@/services/audio-input';

import { createMemoryFileSystem } from '../../dev/fakes/memory-file-system';
import { createTrackDecoder } from '../../tools/wasm/track-decoder';

export const FILE_URI = 'file:///audio';

export function readFixture(name: string) {
  return new Uint8Array(fs.readFileSync(path.join(__dirname, 'fixtures', name)));
}

export function probeBytes(bytes: Uint8Array) {
  return probeMedia(createMemoryReader(bytes));
}

export function createFileInput({ program }: ProbedMedia): AudioInput {
  const { encoding } = program;
  if (encoding.type === 'platform') throw new Error('the engine does not decode M4A');
  return { program: { ...program, encoding }, bytes: { type: 'file', uri: FILE_URI } };
}

/** Probes the file and returns every track as the engine decodes it. */
export async function decodeBytes(bytes: Uint8Array) {
  const media = await probeBytes(bytes);
  const { readInto } = createMemoryFileSystem(new Map([[FILE_URI, bytes]]));
  const tracks = createTrackDecoder(createFileInput(media), readInto).read(media.program.frameCount);
  return tracks.map((samples) => Array.from(samples));
}

export function createSilence(channelCount: number, frameCount = 4) {
  return Array.from({ length: channelCount }, () => new Float32Array(frameCount));
}
