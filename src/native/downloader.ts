import { DownloadTask, File } from 'expo-file-system';

import type { Downloader } from '@/services/downloader';

export function createNativeDownloader(): Downloader {
  return {
    download({ url, headers, destinationUri, signal, onProgress }) {
      const destination = new File(destinationUri);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      const task = new DownloadTask(url, destination, {
        headers,
        signal,
        sessionType: 'background',
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return new Promise((resolve, reject) => {
        // On Android, a task that is cancelled between two reads of its body never settles.
        const rejectAsCancelled = (): void => reject(new Error(`the download of ${url} was cancelled`));
        signal.addEventListener('abort', rejectAsCancelled);
        void task
          .downloadAsync()
          .then(() => resolve(), reject)
          .finally(() => signal.removeEventListener('abort', rejectAsCancelled));
      });
    },
  };
}
