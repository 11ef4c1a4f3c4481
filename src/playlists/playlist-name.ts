import type { Playlist } from './playlist';

export type NameProblem = 'empty' | 'taken';

/** Makes a name one line with single spaces, in composed form. */
function cleanPlaylistName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/[\s\u0000-\u001f]+/g, ' ')
    .trim();
}

/** Names that differ only in case or spacing are the same name. */
export function findPlaylistByName(playlists: readonly Playlist[], name: string): Playlist | null {
  const key = cleanPlaylistName(name).toLowerCase();
  return playlists.find((playlist) => playlist.name.toLowerCase() === key) ?? null;
}

export function findNameProblem(otherPlaylists: readonly Playlist[], name: string): NameProblem | null {
  if (cleanPlaylistName(name) === '') return 'empty';
  return findPlaylistByName(otherPlaylists, name) ? 'taken' : null;
}

/** Returns the first of "Name", "Name (2)", "Name (3)" and so on that no playlist has. */
export function createUniqueName(playlists: readonly Playlist[], name: string): string {
  const baseName = cleanPlaylistName(name);
  let uniqueName = baseName;
  for (let number = 2; findPlaylistByName(playlists, uniqueName); number++) {
    uniqueName = `${baseName} (${number})`;
  }
  return uniqueName;
}
