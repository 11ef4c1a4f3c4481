import type { AudioProgram, EngineEncoding } from '@/formats/audio-program';

export interface FileBytes {
  type: 'file';
  uri: string;
}

/**
 * Bytes that arrive piece by piece: the segments of a stream, or windows from the platform decoder.
 * Chunk `index` is the file `<directoryUri>/<index>`, which its provider creates by an atomic rename and
 * may delete at any time. The engine retries a missing chunk until it exists.
 */
export interface ChunkedBytes {
  type: 'chunks';
  directoryUri: string;
  /** Chunk `index` holds the bytes from `boundaries[index]` up to `boundaries[index + 1]`. */
  boundaries: number[];
  /** Called each time the decoder moves to another chunk, whether or not that chunk exists yet. */
  onChunkRequested(index: number): void;
}

export interface AudioInput {
  program: AudioProgram<EngineEncoding>;
  bytes: FileBytes | ChunkedBytes;
}
