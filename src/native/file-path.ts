/** Converts a `file://` URI to the path that POSIX and the platforms' path-based APIs expect. */
export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}
