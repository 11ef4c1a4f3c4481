import { createStore, type StoreApi } from 'zustand';

import { throwIfCancelled } from '@/errors/app-error';
import { getMimeType } from '@/formats/mime-types';
import { assertFreeSpace, type FileSystem } from '@/services/file-system';
import type { Sharing } from '@/services/sharing';
import type { Downloads, TransferOptions } from '@/streaming/streaming-types';

import { prepareSharedFileUri } from './shared-files';
import type { Work } from './work';
import { getDocumentUri } from './work-storage';

export interface SharePreparation {
  title: string;
  /** From 0 to 1, or null while a local file is copied, which reports no progress. */
  fraction: number | null;
}

export interface WorkSharing {
  store: StoreApi<{ preparation: SharePreparation | null }>;
  /** Prepares one file under the work's artist and title, then opens the system's share sheet. */
  shareWork(work: Work): Promise<void>;
  /** Makes the pending `shareWork` reject with `cancelled`. */
  cancel(): void;
}

export interface WorkSharingDependencies {
  downloads: Pick<Downloads, 'prepareFile'>;
  services: { fileSystem: FileSystem; sharing: Sharing };
}

function getExtension(uri: string): string {
  return uri.slice(uri.lastIndexOf('.') + 1).toLowerCase();
}

export function createWorkSharing({ downloads, services }: WorkSharingDependencies): WorkSharing {
  const { fileSystem, sharing } = services;
  const store = createStore<{ preparation: SharePreparation | null }>(() => ({ preparation: null }));
  let activeController: AbortController | null = null;

  async function prepareFile(work: Work, options: TransferOptions): Promise<string> {
    const name = work.artist ? `${work.artist} - ${work.title}` : work.title;
    if (work.source === 'stream' || work.localPath === null) {
      const packageUri = await downloads.prepareFile(work, options);
      const uri = prepareSharedFileUri(fileSystem, name, getExtension(packageUri));
      await fileSystem.moveFile(packageUri, uri);
      return uri;
    }
    const uri = prepareSharedFileUri(fileSystem, name, getExtension(work.localPath));
    assertFreeSpace(fileSystem, work.byteCount);
    await fileSystem.copyFile(getDocumentUri(fileSystem, work.localPath), uri);
    return uri;
  }

  function cancel(): void {
    activeController?.abort();
    activeController = null;
    store.setState({ preparation: null });
  }

  return {
    store,
    cancel,

    async shareWork(work) {
      cancel();
      const controller = new AbortController();
      const { signal } = controller;
      activeController = controller;
      const onProgress = (fraction: number | null): void => {
        if (!signal.aborted) store.setState({ preparation: { title: work.title, fraction } });
      };
      onProgress(null);
      const uri = await prepareFile(work, { signal, onProgress }).finally(() => {
        if (!signal.aborted) store.setState({ preparation: null });
      });
      throwIfCancelled(signal);
      await sharing.shareFile(uri, getMimeType(getExtension(uri)));
    },
  };
}
