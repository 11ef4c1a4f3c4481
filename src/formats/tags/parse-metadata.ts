import { parseFromTokenizer, type IAudioMetadata, type IOptions } from 'music-metadata';
import { AbstractRandomAccessTokenizer, EndOfStreamError, type IRandomAccessFileInfo } from 'strtok3';

import { createBufferedReader } from '../buffered-reader';
import type { ByteReader } from '../byte-reader';

class ReaderTokenizer extends AbstractRandomAccessTokenizer {
  readonly fileInfo: IRandomAccessFileInfo;
  private readonly reader: ByteReader;

  constructor(reader: ByteReader) {
    super();
    this.reader = reader;
    this.fileInfo = { size: reader.byteCount };
  }

  protected async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: { position: number; length: number; mayBeLess: boolean },
  ): Promise<number> {
    const bytes = await this.reader.read(position, length);
    if (bytes.length < length && !mayBeLess) throw new EndOfStreamError();
    target.set(bytes);
    return bytes.length;
  }
}

/** Runs music-metadata on a reader, with buffered reads. Rejects with that library's own errors. */
export function parseMetadata(
  reader: ByteReader,
  { signal, ...options }: IOptions = {},
): Promise<IAudioMetadata> {
  // The reader handles `signal`: the library calls `throwIfAborted`, which React Native does not implement.
  return parseFromTokenizer(new ReaderTokenizer(createBufferedReader(reader, signal)), options);
}
