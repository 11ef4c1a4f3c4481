import { buf as updateCrc32 } from 'crc-32';

import { AppError } from '@/errors/app-error';
import type { SegmentEntry } from '@/formats/package/tables';

/** A segment starts with the CRC-32 of its other bytes. */
const CHECKSUM_BYTE_COUNT = 4;

/** Cuts the bytes of consecutive segments into whole, verified segments. */
export interface SegmentAssembler {
  /** The segment that the next bytes belong to. */
  getIndex(): number;
  /** How much of that segment has arrived, so that a dropped transfer continues where it stopped. */
  getFilledByteCount(): number;
  push(bytes: Uint8Array): Promise<void>;
}

export function createSegmentAssembler(
  segments: readonly SegmentEntry[],
  startIndex: number,
  onSegment: (index: number, bytes: Uint8Array) => Promise<void>,
): SegmentAssembler {
  let index = startIndex;
  let buffer = new Uint8Array(0);
  let filledByteCount = 0;
  let runningCrc32 = 0;

  async function completeSegment(): Promise<void> {
    const crc32 = runningCrc32 >>> 0;
    if (crc32 !== segments[index].crc32) {
      throw new AppError(
        'packageChanged',
        `segment ${index} has CRC-32 ${crc32}, expected ${segments[index].crc32}`,
      );
    }
    await onSegment(index, buffer);
    index++;
    filledByteCount = 0;
    runningCrc32 = 0;
  }

  return {
    getIndex: () => index,
    getFilledByteCount: () => filledByteCount,
    async push(bytes) {
      for (let offset = 0; offset < bytes.length;) {
        if (filledByteCount === 0) buffer = new Uint8Array(segments[index].length);
        const part = bytes.subarray(offset, offset + buffer.length - filledByteCount);
        buffer.set(part, filledByteCount);
        // Updated as the bytes arrive, so that a large segment does not block the JS thread.
        const checksumByteCount = Math.max(0, CHECKSUM_BYTE_COUNT - filledByteCount);
        runningCrc32 = updateCrc32(part.subarray(checksumByteCount), runningCrc32);
        filledByteCount += part.length;
        offset += part.length;
        if (filledByteCount === buffer.length) await completeSegment();
      }
    },
  };
}
