/** Random access to the bytes of a local file or a remote package. */
export interface ByteReader {
  readonly byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the data. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export function createMemoryReader(bytes: Uint8Array): ByteReader {
  return {
    byteCount: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
