import { createChannelSource, type AudioSource } from '@/formats/audio-program';
import { LAYOUTS } from '@/formats/channels/layouts';
import type { ProbedMedia } from '@/formats/probed-media';
import type { AudioInput } from '@/services/audio-input';

import { createTrackDecoder, type TrackDecoder } from '../../wasm/track-decoder';
import type { ReadFile } from '../../wasm/wasm-instance';
import type { Description } from './description';

export interface StemFile {
  media: ProbedMedia;
  input: AudioInput;
}

/** One input file on the package's timeline. The `trackIndex` of its sources refers to the file. */
export interface Stem extends StemFile {
  file: string;
  startFrame: number;
  sources: AudioSource[];
}

function createStem(file: string, stemFile: StemFile, startMs: number, sources: AudioSource[]): Stem {
  return {
    ...stemFile,
    file,
    startFrame: Math.round((startMs * stemFile.input.program.sampleRate) / 1000),
    sources,
  };
}

function createBedStem({ file, layout, startMs }: Description['beds'][number], stemFile: StemFile): Stem {
  const { trackCount, sources } = stemFile.input.program;
  if (stemFile.media.objectCount > 0) throw new Error(`${file} has objects; give it as master, not as a bed`);
  if (layout && LAYOUTS[layout].length !== trackCount) {
    throw new Error(`${file} has ${trackCount} channels, but layout ${layout} has ${LAYOUTS[layout].length}`);
  }
  return createStem(file, stemFile, startMs, layout ? LAYOUTS[layout].map(createChannelSource) : sources);
}

function createObjectStem(
  { name, file, channel, startMs, keyframes }: Description['objects'][number],
  stemFile: StemFile,
): Stem {
  const { trackCount } = stemFile.input.program;
  if (channel === undefined ? trackCount > 1 : channel > trackCount) {
    throw new Error(`object "${name}" needs a channel from 1 to ${trackCount}, the channel count of ${file}`);
  }
  const source: AudioSource = { id: name, name, kind: 'object', trackIndex: (channel ?? 1) - 1, keyframes };
  return createStem(file, stemFile, startMs, [source]);
}

export async function openStems(
  { master, beds, objects }: Description,
  openFile: (file: string) => Promise<StemFile>,
): Promise<Stem[]> {
  const stems: Stem[] = [];
  if (master) {
    const stemFile = await openFile(master);
    stems.push(createStem(master, stemFile, 0, stemFile.input.program.sources));
  }
  for (const bed of beds) stems.push(createBedStem(bed, await openFile(bed.file)));
  for (const object of objects) stems.push(createObjectStem(object, await openFile(object.file)));

  const getRate = (stem: Stem): number => stem.input.program.sampleRate;
  const odd = stems.find((stem) => getRate(stem) !== getRate(stems[0]));
  if (odd)
    throw new Error(
      `${odd.file} is at ${getRate(odd)} Hz, but ${stems[0].file} is at ${getRate(stems[0])} Hz`,
    );
  return stems;
}

/** The tracks of the stem's file that its sources use. */
export function listUsedTracks(stem: Stem): number[] {
  return [...new Set(stem.sources.map(({ trackIndex }) => trackIndex))].sort(
    (first, second) => first - second,
  );
}

/** Returns a function that reads consecutive spans of the timeline. A decoder lives only while its stem sounds. */
export function createStemReader(
  stem: Stem,
  readFile: ReadFile,
): (frameOffset: number, frameCount: number) => (Float32Array | null)[] {
  const usedTracks = listUsedTracks(stem);
  const endFrame = stem.startFrame + stem.input.program.frameCount;
  let decoder: TrackDecoder | null = null;
  return (frameOffset, frameCount) => {
    if (frameOffset >= endFrame || frameOffset + frameCount <= stem.startFrame) {
      decoder = null;
      return usedTracks.map(() => null);
    }
    decoder ??= createTrackDecoder(stem.input, readFile);
    const leadingFrameCount = Math.max(0, stem.startFrame - frameOffset);
    const decodedTracks = decoder.read(frameCount - leadingFrameCount);
    return usedTracks.map((trackIndex) => {
      const track = new Float32Array(frameCount);
      track.set(decodedTracks[trackIndex], leadingFrameCount);
      return track;
    });
  };
}
