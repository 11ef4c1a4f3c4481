import type { Library } from '@/library/library';
import { getDocumentUri } from '@/library/work-storage';
import type { FileSystem } from '@/services/file-system';

import { getHeaderUri } from './streamed-package';

export interface ContentIdentity {
  /** The SHA-256 of an imported file, or of the header of a stream. */
  byteHash: string;
  byteCount: number;
  /** The hash that a package's manifest gives, which is the same for every form of the work. */
  declaredHash: string | null;
}

/**
 * Returns the `contentHash` under which the library has, or should add, a work. The first form of a package
 * takes the declared hash, so that playlists from other phones find it. A form with other bytes takes the
 * hash of those: a stream must not stand in for a file, nor a damaged copy for an intact one.
 */
export async function chooseContentHash(
  { services: { fileSystem }, library }: { services: { fileSystem: FileSystem }; library: Library },
  { byteHash, byteCount, declaredHash }: ContentIdentity,
): Promise<string> {
  if (declaredHash === null || library.findWorkByHash(byteHash)) return byteHash;
  const work = library.findWorkByHash(declaredHash);
  if (!work) return declaredHash;
  const uri =
    work.source === 'local' && work.localPath
      ? getDocumentUri(fileSystem, work.localPath)
      : getHeaderUri(fileSystem, work.id);
  // Importing a file again repairs a work whose own copy is gone.
  const isSameForm =
    fileSystem.getByteCount(uri) === null
      ? work.byteCount === byteCount
      : (await fileSystem.hashFile(uri)) === byteHash;
  return isSameForm ? declaredHash : byteHash;
}
