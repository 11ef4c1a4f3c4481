import type { ByteReader } from './byte-reader';
import { createTimeSlicer } from './time-slicer';

const BUFFER_BYTE_COUNT = 64 * 1024;

/**
 * Serves the many small reads of a parser from one buffer. Every read is also a point at which the parser
 * yields to the event loop and can be cancelled, so no parser needs its own check.
 */
export function createBufferedReader(reader: ByteReader, signal?: AbortSignal): ByteReader {
  const yieldIfDue = createTimeSlicer(signal);
  let buffer: Uint8Array = new Uint8Array(0);
  let bufferOffset = 0;
  return {
    byteCount: reader.byteCount,
    async read(offset, length) {
      await yieldIfDue();
      const endOffset = Math.min(offset + length, reader.byteCount);
      if (endOffset <= offset) return new Uint8Array(0);
      if (offset < bufferOffset || endOffset > bufferOffset + buffer.length) {
        const bufferLength = Math.min(Math.max(length, BUFFER_BYTE_COUNT), reader.byteCount - offset);
        buffer = await reader.read(offset, bufferLength);
        bufferOffset = offset;
      }
      return buffer.subarray(offset - bufferOffset, endOffset - bufferOffset);
    },
  };
}
