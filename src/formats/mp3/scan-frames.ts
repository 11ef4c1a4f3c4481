import type { ByteReader } from '../byte-reader';
import type { ProbeOptions } from '../probed-media';
import { HEADER_BYTE_COUNT, isSameStream, parseFrameHeader, type FrameHeader } from './frame-header';

export interface MpegFrame {
  offset: number;
  header: FrameHeader;
}

/** Other data matches one header by chance, but not this many in a row. */
const CONFIRMING_FRAME_COUNT = 4;
const MAX_FRAME_BYTE_COUNT = 1730;
const SCAN_BYTE_COUNT = 64 * 1024;
const LOOKAHEAD_BYTE_COUNT = CONFIRMING_FRAME_COUNT * MAX_FRAME_BYTE_COUNT;

/** A shorter run counts if it ends exactly at the end of `bytes`. */
function isFrameRun(bytes: Uint8Array, startIndex: number, first: FrameHeader): boolean {
  let index = startIndex;
  for (let frameIndex = 0; frameIndex < CONFIRMING_FRAME_COUNT && index !== bytes.length; frameIndex++) {
    const header = parseFrameHeader(bytes, index);
    if (!isSameStream(first, header)) return false;
    index += header.byteCount;
  }
  return true;
}

/** Finds the first run of frames that starts within 64 KiB of `offset`. */
export async function findFrame(reader: ByteReader, offset: number): Promise<MpegFrame | null> {
  const bytes = await reader.read(offset, SCAN_BYTE_COUNT + LOOKAHEAD_BYTE_COUNT);
  for (
    let index = bytes.indexOf(0xff);
    index >= 0 && index < SCAN_BYTE_COUNT;
    index = bytes.indexOf(0xff, index + 1)
  ) {
    const header = parseFrameHeader(bytes, index);
    if (header && isFrameRun(bytes, index, header)) return { offset: offset + index, header };
  }
  return null;
}

/**
 * Counts the complete frames from `first`, skipping tags and damage between them. A count in a Xing tag is
 * not enough: it is missing from many files and wrong in any that was cut or joined.
 */
export async function countFrames(
  reader: ByteReader,
  first: MpegFrame,
  options: ProbeOptions,
): Promise<{ mpegFrameCount: number; endOffset: number }> {
  let mpegFrameCount = 0;
  let endOffset = first.offset;
  let offset = first.offset;
  while (offset + HEADER_BYTE_COUNT <= reader.byteCount) {
    const bytes = await reader.read(offset, SCAN_BYTE_COUNT);
    let index = 0;
    let header = parseFrameHeader(bytes, index);
    while (isSameStream(first.header, header) && index + header.byteCount <= bytes.length) {
      mpegFrameCount++;
      index += header.byteCount;
      header = parseFrameHeader(bytes, index);
    }
    if (index > 0) {
      offset += index;
      endOffset = offset;
    } else {
      const next = await findFrame(reader, offset + 1);
      offset = next && isSameStream(first.header, next.header) ? next.offset : offset + SCAN_BYTE_COUNT;
    }
    options.onProgress?.(endOffset / reader.byteCount);
  }
  return { mpegFrameCount, endOffset };
}
