import { getDurationMs } from '@/formats/audio-program';
import type { ProbedPackage } from '@/formats/package/read-package';
import type { ProbedMedia } from '@/formats/probed-media';
import type { Work } from '@/library/work';

export type WorkLocation = Pick<
  Work,
  'id' | 'source' | 'uri' | 'localPath' | 'contentHash' | 'byteCount' | 'artworkPath'
>;

/** Removes an extension, but not the end of a name such as `Mix 7.1.4`. iOS delivers decomposed accents. */
export function getTitleFromFileName(fileName: string): string {
  return fileName.replace(/(?<=.)\.[a-z][a-z\d]{1,4}$/i, '').normalize('NFC');
}

/** `fileName` gives the title of a work without one. */
export function createNewWork(
  media: ProbedMedia | ProbedPackage,
  location: WorkLocation,
  fileName: string,
): Work {
  const { title, artist, ...tags } = media.tags;
  return {
    ...tags,
    ...location,
    kind: media.kind,
    declaredHash: 'declaredHash' in media ? media.declaredHash : null,
    title: title || getTitleFromFileName(fileName),
    artist: artist ?? '',
    durationMs: getDurationMs(media.program),
    channelLayout: media.channelLayout,
    objectCount: media.objectCount,
    format: media.format,
    addedAt: new Date().toISOString(),
    lastPlayedAt: null,
    playCount: 0,
    resumePositionMs: 0,
    favourite: false,
    downloadState: 'none',
    downloadProgress: 0,
  };
}
