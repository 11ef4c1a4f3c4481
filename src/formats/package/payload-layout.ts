import type { Manifest, ManifestVariant } from './manifest';

/**
 * Returns `manifest` with the offsets of a file that holds the audio, the artwork and then each variant
 * without a `uri`, back to back. The audio comes first so that it follows the header.
 */
export function assignPayloadOffsets(manifest: Manifest): Manifest {
  let endOffset = 0;
  function assignOffset<Entry extends { length: number }>(entry: Entry): Entry & { offset: number } {
    endOffset += entry.length;
    return { ...entry, offset: endOffset - entry.length };
  }
  return {
    ...manifest,
    audio: assignOffset(manifest.audio),
    artwork: manifest.artwork && assignOffset(manifest.artwork),
    video: manifest.video.map((variant) => (variant.uri === undefined ? assignOffset(variant) : variant)),
  };
}

/** Returns the manifest of the same work with `variants` embedded and every other variant left out. */
export function embedVariants(manifest: Manifest, variants: readonly ManifestVariant[]): Manifest {
  return assignPayloadOffsets({ ...manifest, video: variants.map(({ uri, offset, ...variant }) => variant) });
}
