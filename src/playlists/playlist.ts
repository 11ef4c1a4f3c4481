import type { PlaylistFileItem } from '@/formats/playlist/playlist-file';

export interface Playlist {
  id: string;
  name: string;
  /** ISO 8601. */
  updatedAt: string;
  /** The hash of the file that the items came from. Empty once they change, and if made on this phone. */
  fileHash: string;
}

export interface PlaylistItem extends PlaylistFileItem {
  id: number;
  /** Null while the library has no work with `contentHash`. */
  workId: string | null;
}

export interface PlaylistSummary extends Playlist {
  itemCount: number;
  unavailableCount: number;
  /** Of the available items. */
  durationMs: number;
}
