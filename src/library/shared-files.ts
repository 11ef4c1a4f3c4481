import type { FileSystem } from '@/services/file-system';

/** At 4 bytes each in UTF-8, these and an extension fit the 255 bytes of a file name. */
const MAX_NAME_CHARACTER_COUNT = 60;
const FALLBACK_NAME = 'Periphon';

/** Reserved in a path on iOS, Android or Windows, or invisible: control and text direction characters. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g;

/** Turns a title into one path segment that any receiving device accepts. */
export function createFileName(title: string, extension: string): string {
  const cleanTitle = title
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const name = [...cleanTitle]
    .filter((character) => !/^[\ud800-\udfff]$/.test(character))
    .slice(0, MAX_NAME_CHARACTER_COUNT)
    .join('')
    .replace(/[. ]+$/, '');
  return `${name || FALLBACK_NAME}.${extension}`;
}

function getSharedDirectoryUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}/shared`;
}

export function removeSharedFiles(fileSystem: FileSystem): void {
  fileSystem.remove(getSharedDirectoryUri(fileSystem));
}

/**
 * Returns where to put the next file to share, and removes the previous one. That is not done when the share
 * sheet closes, because on Android the receiving app reads the file later.
 */
export function prepareSharedFileUri(fileSystem: FileSystem, title: string, extension: string): string {
  removeSharedFiles(fileSystem);
  return `${getSharedDirectoryUri(fileSystem)}/${encodeURIComponent(createFileName(title, extension))}`;
}
