import { AppError } from '@/errors/app-error';
import { concatBytes } from '@/formats/bytes';
import { createUnsupportedCodecError } from '@/formats/format-errors';
import { getCodecName } from '@/formats/mp4/codec-config';
import type { AudioDecoder as AudioDecoderService, DecodeRequest } from '@/services/audio-decoder';
import { withReader, writeFile, type FileSystem } from '@/services/file-system';

async function decodePackets(
  fileSystem: FileSystem,
  { fileUri, config, packets }: DecodeRequest,
): Promise<AudioData[]> {
  const decoderConfig = {
    codec: config.codec === 'alac' ? 'alac' : 'mp4a.40.2',
    sampleRate: config.sampleRate,
    numberOfChannels: config.channelCount,
    description: config.specificConfig,
  };
  if (!(await AudioDecoder.isConfigSupported(decoderConfig)).supported) {
    throw createUnsupportedCodecError(getCodecName(config.codec));
  }
  const payloads = await withReader(fileSystem, fileUri, (reader) =>
    Promise.all(packets.map(({ offset, length }) => reader.read(offset, length))),
  );
  const outputs: AudioData[] = [];
  await new Promise<void>((resolve, reject) => {
    const fail = (cause: unknown): void =>
      reject(new AppError('corruptFile', `cannot decode ${fileUri}`, {}, { cause }));
    const decoder = new AudioDecoder({ output: (data) => outputs.push(data), error: fail });
    decoder.configure(decoderConfig);
    payloads.forEach((data) => decoder.decode(new EncodedAudioChunk({ type: 'key', timestamp: 0, data })));
    decoder.flush().then(() => resolve(decoder.close()), fail);
  });
  return outputs;
}

function takeInterleavedBytes(data: AudioData): Uint8Array {
  const options = { planeIndex: 0, format: 'f32' } as const;
  const bytes = new Uint8Array(data.allocationSize(options));
  data.copyTo(bytes, options);
  data.close();
  return bytes;
}

/** Decodes with WebCodecs, which has AAC but, like stock Android, no ALAC. */
export function createBrowserAudioDecoder(fileSystem: FileSystem): AudioDecoderService {
  return {
    getChannelOrder: () => 'wav',
    async decodeWindow(request) {
      const outputs = await decodePackets(fileSystem, request);
      const { sampleRate = request.config.sampleRate, numberOfChannels = request.config.channelCount } =
        outputs[0] ?? {};
      const frameByteCount = numberOfChannels * Float32Array.BYTES_PER_ELEMENT;
      const window = new Uint8Array(request.frameCount * frameByteCount);
      const decoded = concatBytes(outputs.map(takeInterleavedBytes))
        .subarray(request.skipFrameCount * frameByteCount)
        .subarray(0, window.length);
      window.set(decoded);
      writeFile(fileSystem, request.outputUri, window);
      return { sampleRate, channelCount: numberOfChannels, frameCount: decoded.length / frameByteCount };
    },
  };
}
