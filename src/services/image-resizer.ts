export interface ImageResizer {
  /**
   * Writes a JPEG whose longer side is at most `maxSidePixels`. Resolves with false if the system cannot
   * decode the source. The directory of `outputUri` must exist.
   */
  writeDownscaledJpeg(sourceUri: string, outputUri: string, maxSidePixels: number): Promise<boolean>;
}

export function fitWithin(
  { width, height }: { width: number; height: number },
  maxSidePixels: number,
): { width: number; height: number } {
  const scale = Math.min(1, maxSidePixels / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
