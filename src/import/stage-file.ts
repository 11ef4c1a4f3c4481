import type { ProbeOptions } from '@/formats/probed-media';
import type { SourceFile } from '@/services/file-picker';
import { assertFreeSpace, type FileSystem } from '@/services/file-system';

const PROGRESS_INTERVAL_MS = 200;

/** Moves a temporary file, or copies any other, to `stagedUri`. The user's original is only read. */
export async function stageFile(
  fileSystem: FileSystem,
  file: SourceFile,
  stagedUri: string,
  { onProgress }: Pick<ProbeOptions, 'onProgress'>,
): Promise<void> {
  if (file.isTemporary) return fileSystem.moveFile(file.uri, stagedUri);
  // A content provider may not know the size.
  const byteCount = fileSystem.getByteCount(file.uri) ?? 0;
  assertFreeSpace(fileSystem, byteCount);
  const timer = setInterval(() => {
    if (byteCount > 0) onProgress?.((fileSystem.getByteCount(stagedUri) ?? 0) / byteCount);
  }, PROGRESS_INTERVAL_MS);
  try {
    await fileSystem.copyFile(file.uri, stagedUri);
  } finally {
    clearInterval(timer);
  }
}
