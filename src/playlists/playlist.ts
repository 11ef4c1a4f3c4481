export interface Playlist {
  id: string;
  name: string;
  /** ISO 8601. */
  updatedAt: string;
  /** The hash of the file that the playlist was last imported from or exported to. Empty if neither. */
  fileHash: string;
}

export interface PlaylistSummary extends Playlist {
  itemCount: number;
  /** The items whose work is in the library. */
  availableCount: number;
  /** Of the available items. */
  durationMs: number;
}

export interface PlaylistEntry {
  itemId: number;
  /** Null while the library has no work with the item's content hash. */
  workId: string | null;
}

export function getAvailableWorkIds(entries: readonly PlaylistEntry[]): string[] {
  return entries.map(({ workId }) => workId).filter((workId) => workId !== null);
}
