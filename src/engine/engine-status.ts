import { AppError, type ErrorCode } from '@/errors/app-error';

/** `Status` of cpp/decode/status.hpp. Every value above `endOfStream` is an error. */
export const ENGINE_STATUS = { ok: 0, pending: 1, endOfStream: 2 } as const;

/** `kMaxSoundingTrackCount` of cpp/decode/frame_decoder.hpp. */
const MAX_SOUNDING_TRACK_COUNT = 256;

const ERROR_CODES: Record<number, ErrorCode | undefined> = {
  3: 'fileMissing',
  4: 'truncatedFile',
  5: 'corruptFile',
  6: 'tooManyObjects',
};

export function createEngineError(status: number): AppError {
  const code = ERROR_CODES[status] ?? 'unexpected';
  const details = code === 'tooManyObjects' ? { limit: MAX_SOUNDING_TRACK_COUNT } : undefined;
  return new AppError(code, `decoding failed with status ${status} (${code})`, details);
}
