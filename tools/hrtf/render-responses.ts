import type { AudioProgram, AudioSource, Keyframe, PcmEncoding } from '@/formats/audio-program';

import { createOfflineEngine } from '../wasm/offline-engine';
import { EARS, mapEars, SAMPLE_RATE, type Direction, type EarPair } from './measurement';

/** The probe source jumps to the next direction in each slot, and plays an impulse once the jump is complete. */
const SLOT_FRAME_COUNT = 1024;
const IMPULSE_FRAME_INDEX = 300;
const RESPONSE_FRAME_COUNT = 256;
/** Silent slots that let the player's fade-in finish. */
const LEAD_IN_SLOT_COUNT = 8;
const TRACK_COUNT = 2;
const ORBIT_DEGREES_PER_SECOND = 90;
const GOLDEN_ANGLE_DEGREES = 137.50776;

function createKeyframe(frameIndex: number, direction: Direction, curve: Keyframe['curve']): Keyframe {
  const { azimuthDegrees, elevationDegrees } = direction;
  const timeMs = (frameIndex * 1000) / SAMPLE_RATE;
  return { timeMs, azimuthDegrees, elevationDegrees, distanceMeters: 1, gain: 1, curve };
}

function getSlotStart(directionIndex: number): number {
  return (LEAD_IN_SLOT_COUNT + directionIndex) * SLOT_FRAME_COUNT;
}

/** Source 0 is the probe, on track 0. The others orbit and play track 1. */
function createProgram(directions: Direction[], sourceCount: number): AudioProgram<PcmEncoding> {
  const frameCount = getSlotStart(directions.length + 1);
  const probeKeyframes = directions.map((direction, index) =>
    createKeyframe(getSlotStart(index), direction, 'hold'),
  );
  const createOrbit = (index: number): Keyframe[] =>
    [0, frameCount].map((frameIndex) => {
      const azimuthDegrees =
        index * GOLDEN_ANGLE_DEGREES + (ORBIT_DEGREES_PER_SECOND * frameIndex) / SAMPLE_RATE;
      return createKeyframe(frameIndex, { azimuthDegrees, elevationDegrees: 35 * Math.sin(index) }, 'orbit');
    });
  const sources = Array.from({ length: sourceCount }, (_, index): AudioSource => ({
    id: String(index),
    name: String(index),
    kind: 'object',
    trackIndex: Math.min(index, 1),
    keyframes: index === 0 ? probeKeyframes : createOrbit(index),
  }));
  const range = { offset: 0, length: frameCount * TRACK_COUNT * Float32Array.BYTES_PER_ELEMENT };
  return {
    encoding: { type: 'pcm', range, sampleFormat: 'f32', isBigEndian: false },
    sampleRate: SAMPLE_RATE,
    frameCount,
    trackCount: TRACK_COUNT,
    sources,
    hasDistanceAttenuation: false,
  };
}

function renderProgram(program: AudioProgram<PcmEncoding>, samples: Float32Array): EarPair<Float32Array> {
  const bytes = new Uint8Array(samples.buffer);
  const engine = createOfflineEngine((_uri, offset, target) => {
    const source = bytes.subarray(offset, offset + target.length);
    target.set(source);
    return source.length;
  });
  const input = { program, bytes: { type: 'file', uri: 'file:///probe.pcm' } } as const;
  engine.spatialRenderer.load(
    { id: 1, input, gain: { loudnessGainDb: 0, headroomTrimDb: 0 }, isUnprocessed: false },
    0,
  );
  engine.spatialRenderer.play();
  return engine.render(program.frameCount);
}

/**
 * Returns the engine's impulse response for each direction, while `sourceCount` - 1 moving sources play noise.
 * A second rendering without the impulses is subtracted.
 */
export function renderResponses(directions: Direction[], sourceCount: number): EarPair<Float64Array>[] {
  const program = createProgram(directions, sourceCount);
  const samples = new Float32Array(program.frameCount * TRACK_COUNT);
  for (let index = 1; index < samples.length; index += TRACK_COUNT)
    samples[index] = 0.01 * (Math.random() - 0.5);
  const background = renderProgram(program, samples);

  const impulseFrames = directions.map((_, index) => getSlotStart(index) + IMPULSE_FRAME_INDEX);
  for (const frame of impulseFrames) samples[frame * TRACK_COUNT] = 1;
  const output = renderProgram(program, samples);
  return impulseFrames.map((start) =>
    mapEars(EARS, (ear) =>
      Float64Array.from(
        { length: RESPONSE_FRAME_COUNT },
        (_, index) => output[ear][start + index] - background[ear][start + index],
      ),
    ),
  );
}
