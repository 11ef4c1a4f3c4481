import { AppError } from '@/errors/app-error';
import type { ByteReader } from '@/formats/byte-reader';

export interface FileReader extends ByteReader {
  close(): void;
}

export interface FileWriter {
  write(bytes: Uint8Array): void;
  close(): void;
}

/**
 * Files are addressed by URI, with percent-encoded names. Every method that creates a file also creates its parent directories and
 * replaces an existing file. A missing source throws `fileMissing`; a full disk throws `storageFull`.
 */
export interface FileSystem {
  /** Without a trailing slash. It changes when iOS updates the app, so store paths relative to it. */
  readonly documentDirectoryUri: string;
  /** Without a trailing slash. The system may empty it while the app is not running. */
  readonly cacheDirectoryUri: string;
  /** Returns null if no file is at `uri`. */
  getByteCount(uri: string): number | null;
  getFreeByteCount(): number;
  openReader(uri: string): FileReader;
  openWriter(uri: string): FileWriter;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Atomic within the app's own storage. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Removes a file, or a directory with its content. Does nothing if there is neither. */
  remove(uri: string): void;
  /** Returns the names of the entries, or an empty array if the directory does not exist. */
  listDirectory(uri: string): string[];
  /** Returns the lower-case hexadecimal SHA-256 of every byte, computed off the JS thread. */
  hashFile(uri: string): Promise<string>;
  /** Creates the directory and keeps its content out of iCloud backups. Android uses static backup rules. */
  excludeFromBackup(directoryUri: string): void;
  /** Returns a URI from which an image or video view can load the file. */
  getDisplayUri(uri: string): string;
}

export async function withReader<Result>(
  fileSystem: FileSystem,
  uri: string,
  consume: (reader: ByteReader) => Promise<Result>,
): Promise<Result> {
  const reader = fileSystem.openReader(uri);
  try {
    return await consume(reader);
  } finally {
    reader.close();
  }
}

export function writeFile(fileSystem: FileSystem, uri: string, bytes: Uint8Array): void {
  const writer = fileSystem.openWriter(uri);
  try {
    writer.write(bytes);
  } finally {
    writer.close();
  }
}

export function assertFreeSpace(fileSystem: FileSystem, byteCount: number): void {
  const freeByteCount = fileSystem.getFreeByteCount();
  if (byteCount > freeByteCount) {
    throw new AppError('storageFull', `${byteCount} bytes are needed and ${freeByteCount} are free`);
  }
}
