import { createChannelSource, type AudioSource, type Keyframe } from '@/formats/audio-program';
import { EMPTY_TAGS, type MediaTags } from '@/formats/probed-media';
import type { ChannelLabel } from '@/formats/speakers';

import type { PackageContent } from '../../tools/media/pack/write-package-file';
import { SAMPLE_RATE } from './synthesis/generators';
import { masterTracks, mixTracks, renderReverb } from './synthesis/mixing';

export const SAMPLE_ARTIST = 'Periphon Samples';
export const SAMPLE_YEAR = 2027;

export interface SoundObject {
  name: string;
  keyframes: Keyframe[];
  track: Float32Array;
}

export interface ObjectMix {
  tags: Partial<MediaTags>;
  objects: SoundObject[];
  /** The bed channels that carry the reverberation of the objects. */
  reverbLabels: ChannelLabel[];
  peakDbfs: number;
}

export function createPackageContent({ tags, objects, reverbLabels, peakDbfs }: ObjectMix): PackageContent {
  const objectTracks = objects.map(({ track }) => track);
  const tracks = [...objectTracks, ...renderReverb(mixTracks(objectTracks), reverbLabels.length, 0.1)];
  masterTracks(tracks, peakDbfs);
  const sources: AudioSource[] = [
    ...objects.map(({ name, keyframes }, trackIndex): AudioSource => {
      return { id: `object-${trackIndex + 1}`, name, kind: 'object', trackIndex, keyframes };
    }),
    ...reverbLabels.map((label, index) => createChannelSource(label, objects.length + index)),
  ];
  return {
    tags: {
      ...EMPTY_TAGS,
      artist: SAMPLE_ARTIST,
      year: SAMPLE_YEAR,
      credits: [{ role: 'Synthesis', name: SAMPLE_ARTIST }],
      ...tags,
    },
    sampleRate: SAMPLE_RATE,
    bitDepth: 16,
    frameCount: tracks[0].length,
    trackCount: tracks.length,
    sources,
    hasDistanceAttenuation: true,
    readTracks: async (frameOffset, frameCount) =>
      tracks.map((track) => track.subarray(frameOffset, frameOffset + frameCount)),
    artwork: null,
    videos: [],
  };
}
