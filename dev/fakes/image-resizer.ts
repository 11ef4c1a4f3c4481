import { withReader, writeFile, type FileSystem } from '@/services/file-system';
import { fitWithin, type ImageResizer } from '@/services/image-resizer';

export function createBrowserImageResizer(fileSystem: FileSystem): ImageResizer {
  return {
    async writeDownscaledJpeg(sourceUri, outputUri, maxSidePixels) {
      const bytes = await withReader(fileSystem, sourceUri, (reader) => reader.read(0, reader.byteCount));
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)])).catch(() => null);
      if (!image) return false;
      const { width, height } = fitWithin(image, maxSidePixels);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
      writeFile(fileSystem, outputUri, new Uint8Array(await jpeg.arrayBuffer()));
      return true;
    },
  };
}
