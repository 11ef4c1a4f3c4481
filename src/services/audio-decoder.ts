import type { ByteRange } from '@/formats/audio-program';
import type { CodecConfig } from '@/formats/mp4/codec-config';
import type { DecoderChannelOrder } from '@/formats/mp4/decoder-channels';

/** One time window. The app parses the container, so the timeline is the same on every platform. */
export interface DecodeRequest {
  fileUri: string;
  config: CodecConfig;
  /** Consecutive packets, for a decoder that is in its initial state. */
  packets: ByteRange[];
  /** Decoded frames to discard before the window. */
  skipFrameCount: number;
  frameCount: number;
  /** Receives exactly `frameCount` frames of interleaved little-endian 32-bit floats, padded with silence. */
  outputUri: string;
}

export interface DecodeResult {
  /** Of the decoder's output. These differ from `config` for HE-AAC that the file does not announce. */
  sampleRate: number;
  channelCount: number;
  /** The frames in the output file that are not padding. */
  frameCount: number;
}

/** The platform's AAC and ALAC decoders. */
export interface AudioDecoder {
  getChannelOrder(codec: CodecConfig['codec']): DecoderChannelOrder;
  /** Rejects with `unsupportedCodec` if the device has no such decoder, and `corruptFile` on a bad packet. */
  decodeWindow(request: DecodeRequest): Promise<DecodeResult>;
}
