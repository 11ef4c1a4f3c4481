import type { FileSystem } from '@/services/file-system';

/** Holds one directory per work, with its imported file and its artwork. */
const WORKS_PATH = 'works';
/** Holds one directory per downloaded work. Excluded from backups. */
export const DOWNLOADS_PATH = 'downloads';

export function getWorkPath(workId: string): string {
  return `${WORKS_PATH}/${workId}`;
}

export function getDownloadPath(workId: string): string {
  return `${DOWNLOADS_PATH}/${workId}`;
}

/** Resolves a path that is relative to the document directory. */
export function getDocumentUri(fileSystem: FileSystem, path: string): string {
  return `${fileSystem.documentDirectoryUri}/${path}`;
}

/** The directory for anything that can be derived or fetched again. */
export function getWorkCacheUri(fileSystem: FileSystem, workId: string): string {
  return `${fileSystem.cacheDirectoryUri}/${getWorkPath(workId)}`;
}

/** The directories that hold one subdirectory per work id. */
function getStorageRootUris(fileSystem: FileSystem): string[] {
  return [
    getDocumentUri(fileSystem, WORKS_PATH),
    getDocumentUri(fileSystem, DOWNLOADS_PATH),
    `${fileSystem.cacheDirectoryUri}/${WORKS_PATH}`,
  ];
}

/** Returns the id of every work that has files, whether or not it is in the library. */
export function listStoredWorkIds(fileSystem: FileSystem): Set<string> {
  return new Set(getStorageRootUris(fileSystem).flatMap((uri) => fileSystem.listDirectory(uri)));
}

export function removeWorkFiles(fileSystem: FileSystem, workId: string): void {
  for (const rootUri of getStorageRootUris(fileSystem)) fileSystem.remove(`${rootUri}/${workId}`);
}
