import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { fitWithin, type ImageResizer } from '@/services/image-resizer';

const JPEG_QUALITY = 0.88;

export const nativeImageResizer: ImageResizer = {
  async writeDownscaledJpeg(sourceUri, outputUri, maxSidePixels) {
    const context = ImageManipulator.manipulate(sourceUri);
    let original: ImageRef | null = null;
    let resized: ImageRef | null = null;
    try {
      // The first render loads the image, so its failure means that the image cannot be decoded.
      original = await context.renderAsync().catch(() => null);
      if (!original) return false;
      resized = await context.resize(fitWithin(original, maxSidePixels)).renderAsync();
      const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      await new File(uri).move(new File(outputUri), { overwrite: true });
      return true;
    } finally {
      [resized, original, context].forEach((nativeObject) => nativeObject?.release());
    }
  },
};
