import { getDurationMs } from '@/formats/audio-program';
import { readHeader, type PackageHeader } from '@/formats/package/header';
import type { Manifest } from '@/formats/package/manifest';
import type { Work } from '@/library/work';
import { getDocumentUri, getDownloadPath, getWorkPath } from '@/library/work-storage';
import { withReader, type FileSystem } from '@/services/file-system';

import type { RemoteFile } from './remote-file';

/** A download keeps each payload of the package as a file of its own, so that each can be hashed natively. */
export const AUDIO_FILE_NAME = 'audio';
export const ARTWORK_FILE_NAME = 'artwork';

export function getVideoFileName(variantId: string): string {
  return `video-${variantId}.mp4`;
}

export function getDownloadedFileUri(fileSystem: FileSystem, workId: string, fileName: string): string {
  return getDocumentUri(fileSystem, `${getDownloadPath(workId)}/${fileName}`);
}

/** The header that was fetched when the work was added. Every later byte is checked against it. */
export function getHeaderUri(fileSystem: FileSystem, workId: string): string {
  return getDocumentUri(fileSystem, `${getWorkPath(workId)}/header`);
}

export function readStoredHeader(fileSystem: FileSystem, workId: string): Promise<PackageHeader> {
  return withReader(fileSystem, getHeaderUri(fileSystem, workId), readHeader);
}

export function getRemotePackage(work: Work): RemoteFile {
  return { url: work.uri, byteCount: work.byteCount };
}

export function computeAudioBitrateKbps(audio: Manifest['audio']): number {
  return (audio.length * 8) / getDurationMs(audio);
}
