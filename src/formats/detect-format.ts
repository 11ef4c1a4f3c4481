import { AppError } from '@/errors/app-error';

import type { ByteReader } from './byte-reader';
import { decodeAscii } from './bytes';
import { createUnsupportedCodecError } from './format-errors';
import { findFrame, type MpegFrame } from './mp3/scan-frames';
import { isPackage } from './package/read-package';

export type DetectedFormat =
  | { type: 'package' }
  | { type: 'wav' | 'aiff' | 'caf' | 'mp4' }
  | { type: 'flac'; offset: number }
  | { type: 'mp3'; firstFrame: MpegFrame };

const SIGNATURE_BYTE_COUNT = 64;
const ID3_HEADER_BYTE_COUNT = 10;
const ID3_FOOTER_FLAG = 0x10;

const CONTAINER_SIGNATURES = [
  ['wav', /^(RIFF|RIFX|RF64|BW64).{4}WAVE/s],
  ['aiff', /^FORM.{4}AIF[FC]/s],
  ['caf', /^caff\0/],
  ['mp4', /^.{4}(ftyp|moov|mdat|wide)/s],
] as const;

/** Formats that are refused by name. Some can hold MP3 frames, and must not be taken for an MP3 file. */
const UNSUPPORTED_SIGNATURES = [
  ['Opus', /^OggS.*OpusHead/s],
  ['Ogg', /^OggS/],
  ['Matroska (WebM)', /^\cZE\xdf\xa3/],
  ['AVI', /^RIFF.{4}AVI /s],
  ['Wave64', /^riff\.\x91/],
  ['WMA', /^0&\xb2u/],
  ['WavPack', /^wvpk/],
  ["Monkey's Audio", /^MAC /],
  ['DSD', /^(DSD |FRM8)/],
  ['DTS', /^(\x7f\xfe\x80|DTSHDHDR)/],
  ['E-AC-3 (Dolby Digital Plus)', /^\vw.{3}[X-\x87]/s],
  ['AC-3 (Dolby Digital)', /^\vw/],
  ['AAC (ADTS)', /^\xff[\xf0\xf1\xf8\xf9]/],
] as const;

/** Returns the offset after any ID3v2 tags at the start. */
async function skipId3Tags(reader: ByteReader): Promise<number> {
  let offset = 0;
  for (;;) {
    const header = await reader.read(offset, ID3_HEADER_BYTE_COUNT);
    if (header.length < ID3_HEADER_BYTE_COUNT || decodeAscii(header, 0, 3) !== 'ID3') return offset;
    const size = header.subarray(6).reduce((value, byte) => value * 128 + (byte & 0x7f), 0);
    offset += size + ID3_HEADER_BYTE_COUNT * (header[5] & ID3_FOOTER_FLAG ? 2 : 1);
  }
}

/** Identifies a media file by its content alone. */
export async function detectFormat(reader: ByteReader): Promise<DetectedFormat> {
  if (reader.byteCount === 0) throw new AppError('emptyFile', 'file size is 0');
  const head = await reader.read(0, SIGNATURE_BYTE_COUNT);
  if (isPackage(head)) return { type: 'package' };
  const container = CONTAINER_SIGNATURES.find(([, pattern]) =>
    pattern.test(decodeAscii(head, 0, head.length)),
  );
  if (container) return { type: container[0] };

  const offset = await skipId3Tags(reader);
  if (offset >= reader.byteCount) {
    throw new AppError('truncatedFile', `ID3 tag size ${offset} reaches file size ${reader.byteCount}`);
  }
  const signature = decodeAscii(await reader.read(offset, SIGNATURE_BYTE_COUNT), 0, SIGNATURE_BYTE_COUNT);
  if (signature.startsWith('fLaC')) return { type: 'flac', offset };
  const unsupported = UNSUPPORTED_SIGNATURES.find(([, pattern]) => pattern.test(signature));
  if (unsupported) throw createUnsupportedCodecError(unsupported[0]);

  const firstFrame = await findFrame(reader, offset);
  if (firstFrame) return { type: 'mp3', firstFrame };
  throw new AppError('unknownFormat', `no known signature at offset ${offset}`);
}
