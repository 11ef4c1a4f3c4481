import type { Work } from './work';

/** The rows of Home, from top to bottom. */
export const LIBRARY_ROWS = ['recentlyPlayed', 'favourites', 'recentlyAdded', 'videos', 'packages'] as const;
export type LibraryRow = (typeof LIBRARY_ROWS)[number];

/** The number of cards in a row of Home. */
export const HOME_ROW_LIMIT = 12;

export const WORK_SORTS = ['addedAt', 'lastPlayedAt', 'title', 'album', 'playCount', 'durationMs'] as const;
export type WorkSort = (typeof WORK_SORTS)[number];

export interface WorkQuery {
  /** Defaults to every work. */
  row?: LibraryRow;
  /** Every word must occur in the title, artist, album or credits. Case and accents are ignored. */
  searchText?: string;
  /** Defaults to `getDefaultSort(row)`. */
  sort?: WorkSort;
  limit?: number;
}

export interface ArtistGroup {
  /** Empty for the works whose artist is unknown. */
  artist: string;
  workIds: string[];
}

export function isLibraryRow(value: unknown): value is LibraryRow {
  return LIBRARY_ROWS.some((row) => row === value);
}

export function getDefaultSort(row: LibraryRow | undefined): WorkSort {
  if (row === undefined) return 'title';
  return row === 'recentlyPlayed' ? 'lastPlayedAt' : 'addedAt';
}

/** Returns the fields whose change can alter the members or the order of the query's result. */
export function getQueryFields(query: WorkQuery): (keyof Work)[] {
  const fields: (keyof Work)[] = ['kind', 'title', 'artist', 'album', 'trackNumber', 'credits'];
  if (query.row === 'favourites') fields.push('favourite');
  if (query.row === 'recentlyPlayed') fields.push('lastPlayedAt');
  return [...fields, query.sort ?? getDefaultSort(query.row)];
}
