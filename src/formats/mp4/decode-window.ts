import type { AudioDecoder, DecodeResult } from '@/services/audio-decoder';

import type { ByteReader } from '../byte-reader';
import type { AudioTrack } from './audio-track';
import type { CodecConfig } from './codec-config';
import { locatePackets } from './packet-index';

export interface DecodeSource {
  fileUri: string;
  reader: ByteReader;
  track: AudioTrack;
  /** Of the decoder's output. */
  sampleRate: number;
}

/** Each AAC packet overlaps the one before it, and a decoder holds back some frames until the next one. */
const OVERLAP_PACKET_COUNT = 2;
/** Spectral band replication starts at its next header, which encoders repeat within about a second. */
const SBR_PREROLL_PACKET_COUNT = 32;
/** A stream at or below this rate can be HE-AAC without saying so. */
const MAX_IMPLICIT_SBR_SAMPLE_RATE = 24_000;

function getPrerollPacketCount({ codec, sampleRate }: CodecConfig): number {
  if (codec === 'alac') return 0;
  const canHaveSbr = codec !== 'aac-lc' || sampleRate <= MAX_IMPLICIT_SBR_SAMPLE_RATE;
  return canHaveSbr ? SBR_PREROLL_PACKET_COUNT : OVERLAP_PACKET_COUNT;
}

/**
 * Decodes the frames from `startFrame`, counted from the first packet. Decoding starts early enough for the
 * result to equal that of an uninterrupted decode, so windows join without a click.
 */
export async function decodeWindow(
  audioDecoder: AudioDecoder,
  { fileUri, reader, track, sampleRate }: DecodeSource,
  window: { startFrame: number; frameCount: number; outputUri: string },
): Promise<DecodeResult> {
  const { config } = track;
  const { startFrame, frameCount, outputUri } = window;
  const framesPerPacket = Math.round((config.framesPerPacket * sampleRate) / config.sampleRate);
  const startIndex = Math.max(0, Math.floor(startFrame / framesPerPacket) - getPrerollPacketCount(config));
  const endIndex = Math.ceil((startFrame + frameCount) / framesPerPacket) + OVERLAP_PACKET_COUNT;
  const packets = await locatePackets(reader, track.packets, startIndex, endIndex);
  const skipFrameCount = startFrame - startIndex * framesPerPacket;
  return audioDecoder.decodeWindow({ fileUri, config, packets, skipFrameCount, frameCount, outputUri });
}
