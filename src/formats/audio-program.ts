import { SPEAKER_DIRECTIONS, type ChannelLabel } from './speakers';

/**
 * How a source moves from a keyframe to the next one. `linear` is a straight line through the room,
 * `orbit` interpolates azimuth (unwrapped), elevation and distance, and `hold` stays and then jumps.
 */
export type Curve = 'linear' | 'orbit' | 'hold';

/** The index of a curve is its code in a package, in the database and in cpp/render/scene.hpp. */
export const CURVES: readonly Curve[] = ['linear', 'orbit', 'hold'];

export interface Keyframe {
  timeMs: number;
  azimuthDegrees: number;
  elevationDegrees: number;
  distanceMeters: number;
  /** Linear factor, interpolated along the curve. */
  gain: number;
  curve: Curve;
}

export interface AudioSource {
  id: string;
  /** The channel label of a `speaker` or `lfe` source, and the author's name for an `object`. */
  name: string;
  kind: 'speaker' | 'lfe' | 'object';
  /** Zero-based index of the decoded track. Several sources may share a track. */
  trackIndex: number;
  /** At least one, ordered by time. The first applies before its time and the last after its time. */
  keyframes: Keyframe[];
}

export type SampleFormat = 'u8' | 's8' | 's16' | 's24' | 's32' | 'f32' | 'f64' | 'alaw' | 'ulaw';

export interface ByteRange {
  offset: number;
  length: number;
}

/** Interleaved samples. */
export interface PcmEncoding {
  type: 'pcm';
  range: ByteRange;
  sampleFormat: SampleFormat;
  isBigEndian: boolean;
}

/** MPEG audio frames, without tags and without the Xing, Info or VBRI frame. */
export interface Mp3Encoding {
  type: 'mp3';
  range: ByteRange;
  /** Decoded frames to discard at the start: encoder delay plus decoder delay. */
  skipFrameCount: number;
}

/** A FLAC stream, from its `fLaC` marker. */
export interface FlacEncoding {
  type: 'flac';
  range: ByteRange;
}

/** The audio segments of a package. Each but the last holds `segmentFrameCount` frames. */
export interface SegmentedEncoding {
  type: 'segments';
  segmentFrameCount: number;
  segments: ByteRange[];
}

/** AAC or ALAC in an MP4 container. The platform decodes it; the engine receives the result as PCM. */
export interface PlatformEncoding {
  type: 'platform';
  codec: 'aac' | 'alac';
  /** Decoded frames to discard at the start: the encoder delay. */
  skipFrameCount: number;
}

export type EngineEncoding = PcmEncoding | Mp3Encoding | FlacEncoding | SegmentedEncoding;

/** Everything that the engine needs to know about a work besides its bytes. */
export interface AudioProgram<Encoding = EngineEncoding | PlatformEncoding> {
  encoding: Encoding;
  sampleRate: number;
  /** Playable frames at `sampleRate`, after encoder delay and padding are trimmed. */
  frameCount: number;
  trackCount: number;
  sources: AudioSource[];
  /** Whether a source beyond 1 m is attenuated by 1 / distance. */
  hasDistanceAttenuation: boolean;
}

export function createChannelSource(label: ChannelLabel, trackIndex: number): AudioSource {
  const direction = SPEAKER_DIRECTIONS[label === 'LFE' ? 'C' : label];
  return {
    id: `channel-${trackIndex + 1}`,
    name: label,
    kind: label === 'LFE' ? 'lfe' : 'speaker',
    trackIndex,
    keyframes: [{ timeMs: 0, ...direction, distanceMeters: 1, gain: 1, curve: 'hold' }],
  };
}

export function getDurationMs(program: Pick<AudioProgram, 'frameCount' | 'sampleRate'>): number {
  return (program.frameCount * 1000) / program.sampleRate;
}
