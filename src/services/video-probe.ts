import type { ByteReader } from '@/formats/byte-reader';

/** What a video file holds, as opposed to what its name or a manifest declares. */
export interface VideoActual {
  width: number;
  height: number;
  /** Frames per second. Null if the file does not state it. */
  frameRate: number | null;
  /** Display name, such as `H.264` or `HEVC`. */
  codec: string;
}

export interface VideoProbe {
  /** Reads only the header. Rejects with an `AppError` if `reader` is not an MP4 with a video track. */
  probe(reader: ByteReader): Promise<VideoActual>;
}
