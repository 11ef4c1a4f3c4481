export type WorkKind = 'object' | 'objectVideo' | 'multichannel' | 'plain';
export type DownloadState = 'none' | 'downloading' | 'done' | 'failed';

export interface Credit {
  role: string;
  name: string;
}

export interface AudioFormat {
  /** Display name, such as `WAV`, `ADM BWF` or `SMXD`. */
  container: string;
  /** Display name, such as `PCM`, `FLAC` or `AAC`. */
  codec: string;
  sampleRate: number;
  /** Null for lossy codecs. */
  bitDepth: number | null;
}

export interface Work {
  id: string;
  kind: WorkKind;
  source: 'local' | 'stream';
  /** The https address of a streamed work, or the original file name of an imported one. */
  uri: string;
  /** Relative to the document directory. Null for a streamed work that is not downloaded. */
  localPath: string | null;
  /** Identifies the same content on any phone. */
  contentHash: string;
  /** The hash in a package's manifest. It differs from `contentHash` for a second form of the package. */
  declaredHash: string | null;
  byteCount: number;

  title: string;
  /** Empty when unknown. */
  artist: string;
  album: string | null;
  trackNumber: number | null;
  genre: string | null;
  year: number | null;
  credits: Credit[];
  /** Relative to the document directory. Null when the work has no artwork of its own. */
  artworkPath: string | null;

  durationMs: number;
  /** Such as `2.0` or `7.1.4`. For an object work, the layout of its bed, or empty without a bed. */
  channelLayout: string;
  objectCount: number;
  format: AudioFormat;

  /** ISO 8601. */
  addedAt: string;
  /** ISO 8601. */
  lastPlayedAt: string | null;
  playCount: number;
  resumePositionMs: number;
  favourite: boolean;

  downloadState: DownloadState;
  /** From 0 to 1. */
  downloadProgress: number;
}
