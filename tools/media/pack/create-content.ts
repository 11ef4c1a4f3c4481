import type { AudioSource } from '@/formats/audio-program';
import { EMPTY_TAGS, type MediaTags } from '@/formats/probed-media';

import type { ReadFile } from '../../wasm/wasm-instance';
import type { Description } from './description';
import { createStemReader, listUsedTracks, type Stem } from './stems';
import type { PackageContent } from './write-package-file';

function listSources(stems: readonly Stem[]): AudioSource[] {
  const sources: AudioSource[] = [];
  let firstTrackIndex = 0;
  for (const stem of stems) {
    const usedTracks = listUsedTracks(stem);
    for (const source of stem.sources) {
      const trackIndex = firstTrackIndex + usedTracks.indexOf(source.trackIndex);
      sources.push({ ...source, id: `${source.kind}-${sources.length + 1}`, trackIndex });
    }
    firstTrackIndex += usedTracks.length;
  }
  return sources;
}

function mergeTags(description: Description, masterTags: MediaTags): MediaTags {
  return {
    title: description.title ?? masterTags.title,
    artist: description.artist ?? masterTags.artist,
    album: description.album ?? masterTags.album,
    trackNumber: description.trackNumber ?? masterTags.trackNumber,
    genre: description.genre ?? masterTags.genre,
    year: description.year ?? masterTags.year,
    credits: description.credits.length > 0 ? description.credits : masterTags.credits,
  };
}

/** Returns the sound of a package. What `description` leaves out is taken from its master, if it has one. */
export function createContent(
  description: Description,
  stems: readonly Stem[],
  readFile: ReadFile,
): PackageContent {
  const master = description.master ? stems[0].media : null;
  const readers = stems.map((stem) => createStemReader(stem, readFile));
  return {
    tags: mergeTags(description, master?.tags ?? EMPTY_TAGS),
    sampleRate: stems[0].input.program.sampleRate,
    bitDepth: stems.every(({ media }) => (media.format.bitDepth ?? Infinity) <= 16) ? 16 : 24,
    frameCount: Math.max(...stems.map(({ startFrame, input }) => startFrame + input.program.frameCount)),
    trackCount: stems.reduce((count, stem) => count + listUsedTracks(stem).length, 0),
    sources: listSources(stems),
    hasDistanceAttenuation:
      description.hasDistanceAttenuation ?? master?.program.hasDistanceAttenuation ?? true,
    readTracks: async (frameOffset, frameCount) =>
      readers.flatMap((readStem) => readStem(frameOffset, frameCount)),
    artwork: master?.artwork ?? null,
    videos: [],
  };
}
