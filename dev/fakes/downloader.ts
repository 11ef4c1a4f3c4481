import type { Downloader } from '@/services/downloader';
import type { FileSystem } from '@/services/file-system';
import type { Http } from '@/services/http';

export function createFakeDownloader(http: Http, fileSystem: FileSystem): Downloader {
  return {
    async download({ url, headers, destinationUri, signal, onProgress }) {
      const response = await http.send({ method: 'GET', url, headers, signal });
      if (response.status >= 300) throw new Error(`HTTP ${response.status}`);
      const writer = fileSystem.openWriter(destinationUri);
      try {
        let writtenByteCount = 0;
        for (let bytes = await response.readBody(); bytes; bytes = await response.readBody()) {
          writer.write(bytes);
          writtenByteCount += bytes.length;
          onProgress(writtenByteCount);
        }
      } finally {
        writer.close();
      }
    },
  };
}
