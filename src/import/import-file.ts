import type { Database } from '@/db/database';
import { throwIfCancelled, toAppError } from '@/errors/app-error';
import type { ProbedPackage } from '@/formats/package/read-package';
import { describeRawPcm, hasRawPcmExtension, type RawPcmFormat } from '@/formats/pcm/raw-pcm';
import { isPlaylistFile } from '@/formats/playlist/playlist-file';
import { probeMedia } from '@/formats/probe-media';
import type { ProbedMedia, ProbeOptions } from '@/formats/probed-media';
import type { Library } from '@/library/library';
import type { Work } from '@/library/work';
import { getDocumentUri, getWorkPath } from '@/library/work-storage';
import type { AudioDecoder } from '@/services/audio-decoder';
import type { Device } from '@/services/device';
import type { SourceFile } from '@/services/file-picker';
import { withReader, type FileSystem } from '@/services/file-system';
import type { ImageResizer } from '@/services/image-resizer';
import { chooseContentHash } from '@/streaming/content-hash';

import type { ImportOutcome, ImportProgress, RawFormatRequest } from './importer-types';
import { insertProbedWork } from './insert-probed-work';
import { createNewWork } from './new-work';
import { stageFile } from './stage-file';
import { storeArtwork } from './store-artwork';
import { verifyDecoder } from './verify-decoder';

export interface ImportDependencies {
  services: {
    fileSystem: FileSystem;
    audioDecoder: AudioDecoder;
    imageResizer: ImageResizer;
    device: Pick<Device, 'createId'>;
  };
  database: Database;
  library: Library;
  playlists: { importFile(uri: string): Promise<unknown> };
}

export interface ImportControls {
  signal: AbortSignal;
  reportProgress(step: ImportProgress['step'], fraction: number): void;
  requestRawFormat(request: RawFormatRequest): Promise<RawPcmFormat | null>;
}

const PLAYLIST_SNIFF_BYTE_COUNT = 4096;
const EXTENSIONS: Partial<Record<string, string>> = {
  'ADM BWF': 'wav',
  RF64: 'wav',
  BW64: 'wav',
  RAW: 'pcm',
};

/** Content decides first. Only a file that is no known media can be a playlist or headerless PCM. */
function identifyFile(
  fileSystem: FileSystem,
  uri: string,
  fileName: string,
  options: ProbeOptions,
): Promise<ProbedMedia | ProbedPackage | 'playlist' | 'rawPcm'> {
  return withReader(fileSystem, uri, async (reader) => {
    try {
      return await probeMedia(reader, options);
    } catch (error) {
      const { code } = toAppError(error);
      // Samples can begin with the short sync word of another codec by chance.
      if (hasRawPcmExtension(fileName) && (code === 'unknownFormat' || code === 'unsupportedCodec'))
        return 'rawPcm';
      if (
        code === 'unknownFormat' &&
        isPlaylistFile(await reader.read(0, PLAYLIST_SNIFF_BYTE_COUNT), fileName)
      )
        return 'playlist';
      throw error;
    }
  });
}

/** Importing a file again also repairs a work whose own copy is gone. */
async function reuseWork(
  { services, library }: ImportDependencies,
  work: Work,
  stagedUri: string,
): Promise<ImportOutcome> {
  const { fileSystem } = services;
  const workFileUri = work.source === 'local' && work.localPath && getDocumentUri(fileSystem, work.localPath);
  if (workFileUri && fileSystem.getByteCount(workFileUri) === null) {
    await fileSystem.moveFile(stagedUri, workFileUri);
    library.notifyAudioChanged(work.id);
  }
  return { type: 'existing', workId: work.id };
}

async function importIntoDirectory(
  dependencies: ImportDependencies,
  file: SourceFile,
  workId: string,
  { signal, reportProgress, requestRawFormat }: ImportControls,
): Promise<ImportOutcome> {
  const { services, library, playlists } = dependencies;
  const { fileSystem } = services;
  const stagedUri = getDocumentUri(fileSystem, `${getWorkPath(workId)}/staged`);
  await stageFile(fileSystem, file, stagedUri, {
    onProgress: (fraction) => reportProgress('copying', fraction),
  });
  throwIfCancelled(signal);

  reportProgress('reading', 0);
  const [content, byteHash] = await Promise.all([
    identifyFile(fileSystem, stagedUri, file.name, {
      signal,
      onProgress: (fraction) => reportProgress('reading', fraction),
    }),
    fileSystem.hashFile(stagedUri),
  ]);
  throwIfCancelled(signal);
  if (content === 'playlist') {
    await playlists.importFile(stagedUri);
    return { type: 'playlist' };
  }
  const byteCount = fileSystem.getByteCount(stagedUri) ?? 0;
  const declaredHash = content !== 'rawPcm' && 'declaredHash' in content ? content.declaredHash : null;
  const contentHash = await chooseContentHash(dependencies, { byteHash, byteCount, declaredHash });
  const existingWork = library.findWorkByHash(contentHash);
  if (existingWork) return reuseWork(dependencies, existingWork, stagedUri);

  let media: ProbedMedia;
  if (content === 'rawPcm') {
    const rawFormat = await requestRawFormat({ fileName: file.name, byteCount });
    if (!rawFormat) return { type: 'cancelled' };
    media = describeRawPcm(byteCount, rawFormat);
  } else {
    media = await verifyDecoder(services, stagedUri, content);
  }

  reportProgress('saving', 1);
  const { container } = media.format;
  const localPath = `${getWorkPath(workId)}/audio.${EXTENSIONS[container] ?? container.toLowerCase()}`;
  await fileSystem.moveFile(stagedUri, getDocumentUri(fileSystem, localPath));
  const artworkPath = await storeArtwork(services, workId, media.artwork);
  throwIfCancelled(signal);
  const location = {
    id: workId,
    source: 'local',
    uri: file.name,
    localPath,
    contentHash,
    byteCount,
    artworkPath,
  } as const;
  await insertProbedWork(dependencies, createNewWork(media, location, file.name), media);
  return { type: 'added', workId };
}

/**
 * Everything is written below the new work's directory, and the row is inserted last. An interruption can
 * therefore leave only a directory without a row, which the library removes at the next start.
 */
export async function importFile(
  dependencies: ImportDependencies,
  file: SourceFile,
  controls: ImportControls,
): Promise<ImportOutcome> {
  const { fileSystem, device } = dependencies.services;
  const workId = device.createId();
  try {
    throwIfCancelled(controls.signal);
    return await importIntoDirectory(dependencies, file, workId, controls);
  } finally {
    if (!dependencies.library.getWork(workId))
      fileSystem.remove(getDocumentUri(fileSystem, getWorkPath(workId)));
    if (file.isTemporary) fileSystem.remove(file.uri);
  }
}
