export interface VideoVariant {
  workId: string;
  /** Unique within the work. Letters, digits, `-` and `_` only. */
  id: string;
  declaredHeight: number;
  declaredBitrateKbps: number;
  minBandwidthKbps: number | null;
  /** The MP4's path relative to the package's address if it is linked, or null if it is embedded. */
  uri: string | null;
  /** The MP4's offset in the package file if it is embedded, or null if it is linked. */
  offset: number | null;
  byteCount: number;
  sha256: string;
}
