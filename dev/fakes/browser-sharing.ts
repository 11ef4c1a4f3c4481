import type { FileSystem } from '@/services/file-system';
import type { Sharing } from '@/services/sharing';

/** Stands in for the share sheet with the browser's download. */
export function createBrowserSharing(fileSystem: FileSystem): Sharing {
  return {
    async shareFile(uri) {
      const link = document.createElement('a');
      link.href = fileSystem.getDisplayUri(uri);
      link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
      link.click();
    },
  };
}
