import type { ByteReader } from '../byte-reader';
import { describeChannels } from '../channels/describe-channels';
import type { AudioDescription } from '../probed-media';
import type { EncoderGaps } from '../tags/stream-tags';
import { readAudioTrack, type AudioTrack } from './audio-track';
import { getCodecName } from './codec-config';
import { getTrackLabels } from './decoder-channels';
import { locatePackets } from './packet-index';

/** Returns the audible part in the track's timescale: by the iTunSMPB tag, or else by the edit list. */
function getAudibleSpan(
  { packets, edit }: AudioTrack,
  gaps: EncoderGaps | null,
): { start: number; end: number } {
  if (gaps && gaps.delayFrameCount + gaps.paddingFrameCount < packets.duration) {
    return { start: gaps.delayFrameCount, end: packets.duration - gaps.paddingFrameCount };
  }
  if (!edit) return { start: 0, end: packets.duration };
  const editEnd = edit.start + edit.duration;
  const isEndTrimmed = edit.duration > 0 && packets.duration - editEnd > edit.resolution;
  return { start: edit.start, end: isEndTrimmed ? editEnd : packets.duration };
}

export async function readMp4(reader: ByteReader, taggedGaps: EncoderGaps | null): Promise<AudioDescription> {
  const track = await readAudioTrack(reader);
  const { config, packets, timescale } = track;
  // Locating the last packet shows a file that was cut short inside an `mdat` box of open size.
  await locatePackets(reader, packets, Math.max(0, packets.packetCount - 1), packets.packetCount);

  const { start, end } = getAudibleSpan(track, taggedGaps);
  const skipFrameCount = Math.round((start * config.sampleRate) / timescale);
  const endFrame = Math.min(
    Math.round((end * config.sampleRate) / timescale),
    packets.packetCount * config.framesPerPacket,
  );
  const description = describeChannels(
    {
      container: 'M4A',
      codec: getCodecName(config.codec),
      sampleRate: config.sampleRate,
      bitDepth: config.bitDepth,
      frameCount: endFrame - skipFrameCount,
      trackCount: config.channelCount,
      encoding: { type: 'platform', codec: config.codec === 'alac' ? 'alac' : 'aac', skipFrameCount },
    },
    [getTrackLabels(config)],
  );
  // Decoders differ in how they order the channels of a program config element.
  const isProgramConfig =
    config.codec !== 'alac' && config.channelConfiguration === 0 && config.channelCount > 2;
  return isProgramConfig ? { ...description, layoutOrigin: 'assumed' } : description;
}
