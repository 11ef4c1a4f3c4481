import { getDocumentUri, getWorkPath } from '@/library/work-storage';
import { writeFile, type FileSystem } from '@/services/file-system';
import type { ImageResizer } from '@/services/image-resizer';

/** Fills the width of a large phone at three pixels per point. */
const MAX_ARTWORK_SIDE_PIXELS = 1280;

/** Returns the work's `artworkPath`, or null if there is no image that the system can decode. */
export async function storeArtwork(
  { fileSystem, imageResizer }: { fileSystem: FileSystem; imageResizer: ImageResizer },
  workId: string,
  artwork: Uint8Array | null,
): Promise<string | null> {
  if (!artwork) return null;
  const sourceUri = getDocumentUri(fileSystem, `${getWorkPath(workId)}/artwork-original`);
  const artworkPath = `${getWorkPath(workId)}/artwork.jpg`;
  try {
    writeFile(fileSystem, sourceUri, artwork);
    const outputUri = getDocumentUri(fileSystem, artworkPath);
    return (await imageResizer.writeDownscaledJpeg(sourceUri, outputUri, MAX_ARTWORK_SIDE_PIXELS))
      ? artworkPath
      : null;
  } finally {
    fileSystem.remove(sourceUri);
  }
}
