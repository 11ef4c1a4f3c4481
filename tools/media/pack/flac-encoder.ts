import createFlac from 'libflacjs';

import { concatBytes } from '@/formats/bytes';

/** libFLAC's default. */
const COMPRESSION_LEVEL = 5;

export type BitDepth = 16 | 24;

/** Returns a complete mono FLAC stream. */
export type FlacEncoder = (
  samples: Int32Array<ArrayBuffer>,
  sampleRate: number,
  bitDepth: BitDepth,
) => Uint8Array;

/** The Wasm build predates Node's `fetch`: when it sees one, it passes it a file path and fails to load. */
function loadLibrary(): createFlac.Flac {
  const { fetch } = globalThis;
  Object.assign(globalThis, { fetch: undefined });
  try {
    return createFlac('wasm');
  } finally {
    Object.assign(globalThis, { fetch });
  }
}

export async function loadFlacEncoder(): Promise<FlacEncoder> {
  const flac = loadLibrary();
  if (!flac.isReady()) await new Promise((resolve) => flac.on('ready', resolve));

  return (samples, sampleRate, bitDepth) => {
    const parts: Uint8Array[] = [];
    const encoder = flac.create_libflac_encoder(
      sampleRate,
      1,
      bitDepth,
      COMPRESSION_LEVEL,
      samples.length,
      false,
    );
    const isEncoded =
      flac.init_encoder_stream(encoder, (bytes) => void parts.push(bytes.slice())) === 0 &&
      flac.FLAC__stream_encoder_process_interleaved(encoder, samples, samples.length) &&
      flac.FLAC__stream_encoder_finish(encoder);
    flac.FLAC__stream_encoder_delete(encoder);
    if (!isEncoded) throw new Error(`FLAC encoding failed at sampleRate ${sampleRate}, bitDepth ${bitDepth}`);
    return concatBytes(parts);
  };
}
