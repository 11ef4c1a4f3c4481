/** The catalogue has one plain-language line per code, under `errors.<code>`. */
export type ErrorCode =
  // Media files
  | 'emptyFile'
  | 'unknownFormat'
  | 'truncatedFile'
  | 'corruptFile'
  | 'noAudio'
  | 'unsupportedCodec'
  | 'protectedContent'
  | 'ambisonics'
  | 'tooManyChannels'
  | 'tooManyTracks'
  | 'tooManyObjects'
  | 'unsupportedSampleRate'
  | 'manifestTooLarge'
  | 'admTooLarge'
  | 'artworkTooLarge'
  | 'newerVersion'
  // Playlist files
  | 'invalidPlaylist'
  | 'playlistEncoding'
  | 'playlistTooLarge'
  // Storage
  | 'fileMissing'
  | 'storageFull'
  // Addresses and streams
  | 'invalidAddress'
  | 'insecureAddress'
  | 'addressHasCredentials'
  | 'foreignRedirect'
  | 'wrongContentType'
  | 'serverRefused'
  | 'rangeUnsupported'
  | 'packageChanged'
  | 'offline'
  // Anything else
  | 'cancelled'
  | 'unexpected';

/** Values for the placeholders of the translated line, such as `codec` or `limit`. */
export type ErrorDetails = Readonly<Record<string, string | number>>;

export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const message = error instanceof Error ? error.message : String(error);
  return new AppError('unexpected', message, {}, { cause: error });
}

/** Stands in for `AbortSignal.throwIfAborted`, which React Native does not implement. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('cancelled', 'the operation was cancelled');
}
