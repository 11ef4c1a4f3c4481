import { createChannelSource, type AudioSource, type Keyframe } from '@/formats/audio-program';
import type { ChannelLabel } from '@/formats/speakers';
import type { AudioInput } from '@/services/audio-input';

import { createOfflineEngine } from '../../../tools/wasm/offline-engine';

export const SAMPLE_RATE = 48_000;

/** A duration in seconds and a peak level in dBFS. */
export type Section = [seconds: number, levelDbfs: number];

export function createTone(
  sections: Section[],
  { sampleRate = SAMPLE_RATE, frequencyHz = 1000, phase = 0 } = {},
) {
  const frameCounts = sections.map(([seconds]) => Math.round(seconds * sampleRate));
  const samples = new Float32Array(frameCounts.reduce((sum, count) => sum + count));
  const radiansPerFrame = (2 * Math.PI * frequencyHz) / sampleRate;
  let frame = 0;
  sections.forEach(([, levelDbfs], index) => {
    const amplitude = 10 ** (levelDbfs / 20);
    for (const end = frame + frameCounts[index]; frame < end; frame++) {
      samples[frame] = amplitude * Math.sin(radiansPerFrame * frame + phase);
    }
  });
  return samples;
}

/** Applies linear fades of 10 ms, in place, so that the ends add no peak. */
export function fadeEnds(samples: Float32Array) {
  const fadeFrameCount = SAMPLE_RATE / 100;
  for (let frame = 0; frame < fadeFrameCount; frame++) {
    samples[frame] *= frame / fadeFrameCount;
    samples[samples.length - 1 - frame] *= frame / fadeFrameCount;
  }
  return samples;
}

/** A 110 Hz tone with 40 harmonics that fall by 6 dB per octave, about as the spectrum of music does. */
export function createHarmonicTone(seconds: number, levelDbfs: number, detuneHz = 0) {
  const samples = new Float32Array(seconds * SAMPLE_RATE);
  for (let order = 1; order <= 40; order++) {
    const options = { frequencyHz: order * (110 + detuneHz), phase: order * order };
    const harmonic = createTone([[seconds, levelDbfs - 20 * Math.log10(order)]], options);
    for (let frame = 0; frame < samples.length; frame++) samples[frame] += harmonic[frame];
  }
  return fadeEnds(samples);
}

export function createObject(trackIndex: number, ...keyframes: Partial<Keyframe>[]): AudioSource {
  const defaults = { timeMs: 0, azimuthDegrees: 0, elevationDegrees: 0, distanceMeters: 1, gain: 1 };
  return {
    id: `object-${trackIndex}`,
    name: `Object ${trackIndex}`,
    kind: 'object',
    trackIndex,
    keyframes: keyframes.map((keyframe) => ({ ...defaults, curve: 'hold', ...keyframe })),
  };
}

export function createChannels(labels: readonly ChannelLabel[]) {
  return labels.map((label, index) => createChannelSource(label, index));
}

/** Returns the real engine and its input for float tracks. A null track is silent. */
export function openTracks(
  sources: AudioSource[],
  tracks: (Float32Array | null)[],
  sampleRate = SAMPLE_RATE,
) {
  const frameCount = Math.max(...tracks.map((track) => track?.length ?? 0));
  const interleaved = new Float32Array(frameCount * tracks.length);
  tracks.forEach((track, index) => {
    for (let frame = 0; track && frame < track.length; frame++)
      interleaved[frame * tracks.length + index] = track[frame];
  });
  const bytes = new Uint8Array(interleaved.buffer);
  const engine = createOfflineEngine((_uri, offset, target) => {
    const slice = bytes.subarray(offset, offset + target.length);
    target.set(slice);
    return slice.length;
  });
  const input: AudioInput = {
    program: {
      encoding: {
        type: 'pcm',
        range: { offset: 0, length: bytes.length },
        sampleFormat: 'f32',
        isBigEndian: false,
      },
      sampleRate,
      frameCount,
      trackCount: tracks.length,
      sources,
      hasDistanceAttenuation: true,
    },
    bytes: { type: 'file', uri: 'file:///signal' },
  };
  return { engine, input };
}

export function measureTracks(...args: Parameters<typeof openTracks>) {
  const { engine, input } = openTracks(...args);
  return engine.loudnessAnalyzer.analyze(input);
}

export function measureStereo(samples: Float32Array, sampleRate = SAMPLE_RATE) {
  return measureTracks(createChannels(['L', 'R']), [samples, samples], sampleRate);
}

export function expectWithin(value: number | null, expected: number, tolerance: number) {
  expect(value).toBeGreaterThanOrEqual(expected - tolerance);
  expect(value).toBeLessThanOrEqual(expected + tolerance);
}

export function findPeakDbfs(...channels: Float32Array[]) {
  let peak = 0;
  for (const samples of channels) {
    for (let frame = 0; frame < samples.length; frame++) peak = Math.max(peak, Math.abs(samples[frame]));
  }
  return 20 * Math.log10(peak);
}
