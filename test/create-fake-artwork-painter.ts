import type { ArtworkPainter } from '@/artwork/artwork';

/** Writes the size as text instead of painting, and sees one red pixel in every image. */
export function createFakeArtworkPainter(): ArtworkPainter {
  return {
    paintContourArt: async (_art, sizePixels) => new TextEncoder().encode(`${sizePixels} pixels`),
    samplePixels: () => Uint8Array.of(255, 0, 0, 255),
  };
}
