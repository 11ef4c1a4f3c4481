import { ne } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { works } from '@/db/tables/works';
import { listVideoVariants } from '@/db/video-variants-repository';
import { selectWorks } from '@/db/works-repository';
import { AppError, throwIfCancelled, toAppError } from '@/errors/app-error';
import type { Library } from '@/library/library';
import type { Work } from '@/library/work';
import { DOWNLOADS_PATH, getDocumentUri, getDownloadPath } from '@/library/work-storage';
import type { Network } from '@/services/network';
import { chooseVariant, getSizeCap, type SizeCap } from '@/video/size-choice';

import { downloadPackage } from './download-package';
import type { BlockDependencies } from './download-parts';
import { exportPackage } from './export-package';
import { getDirectoryByteCount } from './file-assembly';
import { AUDIO_FILE_NAME, getVideoFileName, readStoredHeader } from './streamed-package';
import type { Downloads, DownloadsState, Streams, TransferOptions } from './streaming-types';
import type { VideoVariant } from './video-variant';

/** The share of the progress of `prepareFile` that the download takes, when there has to be one. */
const DOWNLOAD_SHARE = 0.9;

export interface DownloadsDependencies {
  services: BlockDependencies & { network: Network };
  database: Database;
  library: Library;
  settings: { store: StoreApi<{ capWifi: SizeCap; capMobile: SizeCap }> };
  streams: Pick<Streams, 'sendRequest' | 'loadArtwork'>;
}

/** Resumes the downloads that the last run of the app left unfinished. */
export function createDownloads({
  services,
  database,
  library,
  settings,
  streams,
}: DownloadsDependencies): Downloads {
  const { fileSystem, network } = services;
  const store = createStore<DownloadsState>(() => ({ errorsByWorkId: {} }));
  const controllersByWorkId = new Map<string, AbortController>();
  const getDirectoryUri = (workId: string): string => getDocumentUri(fileSystem, getDownloadPath(workId));

  function setError(workId: string, error: AppError | null): void {
    const { [workId]: _previous, ...others } = store.getState().errorsByWorkId;
    store.setState({ errorsByWorkId: error ? { ...others, [workId]: error } : others });
  }

  function removeEntries(workId: string, pattern: RegExp): void {
    for (const name of fileSystem.listDirectory(getDirectoryUri(workId))) {
      if (pattern.test(name)) fileSystem.remove(`${getDirectoryUri(workId)}/${name}`);
    }
  }

  /** A download that has begun keeps its variant, even if the cap or the network has changed since. */
  function selectVariant(workId: string): VideoVariant | null {
    const variants = listVideoVariants(database, workId);
    const names = fileSystem.listDirectory(getDirectoryUri(workId));
    const partialVariant = variants.find(({ id }) =>
      names.some((name) => name.startsWith(getVideoFileName(id))),
    );
    const cap = getSizeCap(settings.store.getState(), network.getType() === 'mobile');
    return partialVariant ?? chooseVariant(variants, { cap, throughputKbps: null });
  }

  async function runDownload(work: Work, signal: AbortSignal): Promise<void> {
    let reportedPercent = Math.floor(work.downloadProgress * 100);
    fileSystem.excludeFromBackup(getDocumentUri(fileSystem, DOWNLOADS_PATH));
    removeEntries(work.id, /\.partial$/);
    await downloadPackage(
      { ...services, sendRequest: streams.sendRequest },
      {
        work,
        header: await readStoredHeader(fileSystem, work.id),
        variant: selectVariant(work.id),
        signal,
        onProgress(fraction) {
          const percent = Math.floor(fraction * 100);
          if (percent <= reportedPercent || signal.aborted) return;
          reportedPercent = percent;
          library.updateWork(work.id, { downloadProgress: percent / 100 });
        },
      },
    );
    await streams.loadArtwork(work.id);
    throwIfCancelled(signal);
    removeEntries(work.id, /\.parts$/);
    const localPath = `${getDownloadPath(work.id)}/${AUDIO_FILE_NAME}`;
    library.updateWork(work.id, { downloadState: 'done', downloadProgress: 1, localPath });
    library.notifyAudioChanged(work.id);
  }

  function start(workId: string): void {
    const work = library.getWork(workId);
    if (work?.source !== 'stream' || work.downloadState === 'done') return;
    if (work.downloadState === 'downloading' && controllersByWorkId.has(workId)) return;
    const controller = new AbortController();
    controllersByWorkId.set(workId, controller);
    setError(workId, null);
    library.updateWork(workId, { downloadState: 'downloading' });
    void runDownload(work, controller.signal)
      .catch((thrown: unknown) => {
        if (controller.signal.aborted) {
          // A step that was under way may have written a file after the directory was removed.
          if (!controllersByWorkId.has(workId)) fileSystem.remove(getDirectoryUri(workId));
          return;
        }
        const error = toAppError(thrown);
        setError(workId, error);
        library.updateWork(workId, {
          downloadState: 'failed',
          ...(error.code === 'packageChanged' && { downloadProgress: 0 }),
        });
      })
      .finally(() => {
        if (controllersByWorkId.get(workId) === controller) controllersByWorkId.delete(workId);
      });
  }

  function abortDownload(workId: string): void {
    controllersByWorkId.get(workId)?.abort();
    controllersByWorkId.delete(workId);
    setError(workId, null);
  }

  // The row changes first: a kill then leaves files without a download, which the next start removes.
  function clear(workId: string): void {
    const work = library.getWork(workId);
    if (work?.source !== 'stream') return;
    abortDownload(workId);
    library.updateWork(workId, { downloadState: 'none', downloadProgress: 0, localPath: null });
    if (work.localPath !== null) library.notifyAudioChanged(workId);
    fileSystem.remove(getDirectoryUri(workId));
  }

  /** Cancelling the wait also cancels the download, unless it had been started before. */
  function completeDownload(workId: string, { signal, onProgress }: TransferOptions): Promise<void> {
    const isOwnDownload = library.getWork(workId)?.downloadState === 'none';
    start(workId);
    return new Promise((resolve, reject) => {
      const unsubscribe = library.subscribe(checkState);
      signal?.addEventListener('abort', checkState);
      checkState();

      function checkState(): void {
        const work = library.getWork(workId);
        if (work?.downloadState === 'downloading' && !signal?.aborted)
          return onProgress?.(work.downloadProgress);
        unsubscribe();
        signal?.removeEventListener('abort', checkState);
        if (work?.downloadState === 'done') return resolve();
        if (signal?.aborted && isOwnDownload) clear(workId);
        reject(
          store.getState().errorsByWorkId[workId] ??
            new AppError('cancelled', `download ${workId} was cancelled`),
        );
      }
    });
  }

  function recoverDownloads(): void {
    const downloadedWorks = selectWorks(database, ne(works.downloadState, 'none'));
    for (const workId of fileSystem.listDirectory(getDocumentUri(fileSystem, DOWNLOADS_PATH))) {
      if (!downloadedWorks.some(({ id }) => id === workId)) fileSystem.remove(getDirectoryUri(workId));
    }
    for (const { id, downloadState, localPath } of downloadedWorks) {
      if (downloadState === 'downloading') start(id);
      // A restored backup has the row but not the files.
      if (localPath && fileSystem.getByteCount(getDocumentUri(fileSystem, localPath)) === null) clear(id);
    }
  }

  library.subscribe((event) => {
    if (event.type === 'deleted') abortDownload(event.workId);
  });
  // Mobile data is not spent without the user asking again.
  network.subscribe((type) => {
    for (const [workId, { code }] of Object.entries(store.getState().errorsByWorkId)) {
      if (type === 'wifi' && code === 'offline') start(workId);
    }
  });
  recoverDownloads();

  return {
    store,
    start,
    clear,
    getByteCount: (workId) => getDirectoryByteCount(fileSystem, getDirectoryUri(workId)),
    async prepareFile(work, { signal, onProgress } = {}) {
      const share = work.downloadState === 'done' ? 0 : DOWNLOAD_SHARE;
      await completeDownload(work.id, { signal, onProgress: (fraction) => onProgress?.(share * fraction) });
      return exportPackage(fileSystem, work.id, {
        signal,
        onProgress: (fraction) => onProgress?.(share + (1 - share) * fraction),
      });
    },
  };
}
