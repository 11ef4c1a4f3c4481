/** By lower-case file extension. config/file-associations.ts declares the app's own types to the system. */
export const MIME_TYPES = {
  aifc: 'audio/aiff',
  aiff: 'audio/aiff',
  caf: 'audio/x-caf',
  flac: 'audio/flac',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  smxd: 'application/vnd.periphon.smxd',
  smxp: 'application/vnd.periphon.smxp',
  smxv: 'application/vnd.periphon.smxv',
  wav: 'audio/wav',
};

export function getMimeType(extension: string): string {
  const mimeTypes: Partial<Record<string, string>> = MIME_TYPES;
  return mimeTypes[extension] ?? 'application/octet-stream';
}
