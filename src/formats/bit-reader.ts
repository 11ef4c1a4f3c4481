import { AppError } from '@/errors/app-error';

export interface BitReader {
  /** Reads up to 53 bits, most significant first. Throws `corruptFile` past the end. */
  readBits(bitCount: number): number;
  getRemainingBitCount(): number;
}

export function createBitReader(bytes: Uint8Array): BitReader {
  let bitOffset = 0;
  return {
    readBits(bitCount) {
      const endBitOffset = bitOffset + bitCount;
      if (endBitOffset > bytes.length * 8) {
        throw new AppError(
          'corruptFile',
          `bit offset ${endBitOffset} exceeds a structure of ${bytes.length} bytes`,
        );
      }
      let value = 0;
      for (; bitOffset < endBitOffset; bitOffset++) {
        value = value * 2 + ((bytes[bitOffset >> 3] >> (7 - (bitOffset & 7))) & 1);
      }
      return value;
    },
    getRemainingBitCount: () => bytes.length * 8 - bitOffset,
  };
}
