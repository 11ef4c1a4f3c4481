export interface Playlists {
  /**
   * Adds the playlist in the file at `uri`, or opens the conflict sheet if its name exists. The file is not
   * needed once the promise settles. Rejects with `invalidPlaylist`, `playlistTooLarge` or `newerVersion`.
   */
  importFile(uri: string): Promise<void>;
}
