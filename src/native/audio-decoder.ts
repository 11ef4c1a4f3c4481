import { requireNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { AppError } from '@/errors/app-error';
import { createUnsupportedCodecError } from '@/formats/format-errors';
import { getCodecName } from '@/formats/mp4/codec-config';
import type { AudioDecoder, DecodeRequest, DecodeResult } from '@/services/audio-decoder';

import { toFilePath } from './file-path';

interface NativeDecodeRequest {
  inputPath: string;
  outputPath: string;
  codec: string;
  sampleRate: number;
  channelCount: number;
  framesPerPacket: number;
  bitDepth: number;
  decoderConfig: number[];
  packetOffsets: number[];
  packetSizes: number[];
  skipFrameCount: number;
  frameCount: number;
}

interface AudioDecoderModule {
  /** Resolves with null if the device has no decoder for the request. */
  decodeWindow(request: NativeDecodeRequest): Promise<DecodeResult | null>;
}

const nativeModule = requireNativeModule<AudioDecoderModule>('AudioDecoder');

function createNativeRequest({ config, packets, ...request }: DecodeRequest): NativeDecodeRequest {
  return {
    inputPath: toFilePath(request.fileUri),
    outputPath: toFilePath(request.outputUri),
    codec: config.codec,
    sampleRate: config.sampleRate,
    channelCount: config.channelCount,
    framesPerPacket: config.framesPerPacket,
    bitDepth: config.bitDepth ?? 0,
    decoderConfig: Array.from(Platform.OS === 'ios' ? config.magicCookie : config.specificConfig),
    packetOffsets: packets.map(({ offset }) => offset),
    packetSizes: packets.map(({ length }) => length),
    skipFrameCount: request.skipFrameCount,
    frameCount: request.frameCount,
  };
}

export const nativeAudioDecoder: AudioDecoder = {
  getChannelOrder: (codec) => (Platform.OS === 'android' && codec !== 'alac' ? 'fdk' : 'bitstream'),

  async decodeWindow(request) {
    const outputByteCount = request.frameCount * request.config.channelCount * Float32Array.BYTES_PER_ELEMENT;
    if (outputByteCount > Paths.availableDiskSpace) {
      throw new AppError('storageFull', `no space to write ${outputByteCount} bytes to ${request.outputUri}`);
    }
    new File(request.outputUri).parentDirectory.create({ intermediates: true, idempotent: true });
    const result = await nativeModule.decodeWindow(createNativeRequest(request)).catch((cause: unknown) => {
      throw new AppError('corruptFile', `the platform decoder failed on ${request.fileUri}`, {}, { cause });
    });
    if (!result) throw createUnsupportedCodecError(getCodecName(request.config.codec));
    return result;
  },
};
