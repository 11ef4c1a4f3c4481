import { AppError } from '@/errors/app-error';

import type { ByteReader } from './byte-reader';

export function concatBytes(parts: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/**
 * Decodes one character per byte, for at most 32 KiB. The result is shorter than `length` where `bytes` ends
 * first. `Reflect.apply` reads the bytes as an array, where a spread would run their iterator.
 */
export function decodeAscii(bytes: Uint8Array, offset: number, length: number): string {
  return Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + length));
}

/** Decodes text whose format states no encoding: as UTF-8 if it is valid as such, or else as Latin-1. */
export function decodeLegacyText(bytes: Uint8Array): string {
  const text = new TextDecoder().decode(bytes);
  return text.includes('\uFFFD') ? Array.from(bytes, (byte) => String.fromCharCode(byte)).join('') : text;
}

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Exact up to 2^53, which is far beyond any file size. */
export function getUint64(view: DataView, offset: number, isLittleEndian = false): number {
  const first = view.getUint32(offset, isLittleEndian);
  const second = view.getUint32(offset + 4, isLittleEndian);
  return isLittleEndian ? second * 2 ** 32 + first : first * 2 ** 32 + second;
}

/** Throws `truncatedFile`, without reading, if the range ends after the data. */
export async function readExactly(reader: ByteReader, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > reader.byteCount) {
    throw new AppError(
      'truncatedFile',
      `range of ${length} bytes at offset ${offset} exceeds file size ${reader.byteCount}`,
    );
  }
  return reader.read(offset, length);
}
