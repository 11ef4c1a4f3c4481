import type { AppError } from '@/errors/app-error';

import type { AudioInput } from './audio-input';
import type { Unsubscribe } from './subscription';

/**
 * Rotation of the head in the room. Axes: x to the front, y to the left, z up (right-handed), so a head
 * turned left is a positive rotation about z.
 */
export interface Quaternion {
  w: number;
  x: number;
  y: number;
  z: number;
}

/** `binaural` is for headphones. `stereo` pans to two loudspeakers and ignores the head orientation. */
export type OutputMode = 'binaural' | 'stereo';

export interface ItemGain {
  /** Takes effect within a few milliseconds. */
  loudnessGainDb: number;
  /** A change moves at no more than 1 dB per second while the item sounds. */
  headroomTrimDb: number;
}

export interface RenderItem {
  /** A positive integer that is never reused. Events, the clock and snapshots carry it. */
  id: number;
  input: AudioInput;
  gain: ItemGain;
  /** Plays a mono or stereo work without the HRTF. */
  isUnprocessed: boolean;
}

export interface AudioClock {
  /** 0 when nothing is loaded. */
  itemId: number;
  /** Media position of the last rendered frame, interpolated to now. Output latency is not subtracted. */
  positionMs: number;
  /** False while paused, buffering or ended. */
  isRunning: boolean;
}

/** Values per source in `RenderSnapshot.sources`. */
export const SOURCE_STRIDE = 4;

/** What the listener hears now: the rendered state, delayed by the output latency. */
export interface RenderSnapshot {
  itemId: number;
  positionMs: number;
  /** The smoothed orientation that the engine rendered with. */
  headOrientation: Quaternion;
  /** Linear peak of each output channel over about 50 ms. Its length is the output channel count. */
  outputPeaks: number[];
  /**
   * For each source of the program, in order: x (front), y (left) and z (up) in metres in the room, and
   * the linear peak over about 50 ms after keyframe gain, before mute and volume.
   */
  sources: Float32Array;
}

export interface RenderStats {
  /** Encoded bytes that the decoder has read for the current item. */
  byteCount: number;
  underrunCount: number;
}

export type RendererEvent =
  /** The item passed to `setNext` took over, without a gap. */
  | { type: 'advanced'; itemId: number }
  /** The last frame was rendered and there is no next item. */
  | { type: 'ended'; itemId: number }
  /** Bytes are missing. While they are, it repeats once per second, in the background too. */
  | { type: 'buffering'; itemId: number; isBuffering: boolean }
  /** Sent once per second of rendered audio. It arrives in the background too, where JS timers stop. */
  | { type: 'progress'; itemId: number; positionMs: number }
  /** The item cannot be decoded. */
  | { type: 'error'; itemId: number; error: AppError }
  /** The audio output did not start, as during a phone call. The item is intact. */
  | { type: 'outputError'; itemId: number; error: AppError };

export interface SpatialRenderer {
  /** Replaces the current and the next item, without a click. Keeps the play or pause state. */
  load(item: RenderItem, startMs: number): void;
  /** Sets or clears the item that follows the current one without a gap. */
  setNext(item: RenderItem | null): void;
  /** Stops and closes every file. */
  unload(): void;
  play(): void;
  pause(): void;
  seek(positionMs: number): void;
  setItemGain(itemId: number, gain: ItemGain): void;
  /** Linear, from 0 to 1. */
  setVolume(volume: number): void;
  setOutputMode(mode: OutputMode): void;
  /** The engine smooths towards this orientation and rotates the scene inversely. */
  setHeadOrientation(orientation: Quaternion): void;
  /** Indices into the current program's sources. Reset when another item starts. */
  setMutedSources(sourceIndices: readonly number[]): void;
  setOutputLatencyMs(latencyMs: number): void;
  getClock(): AudioClock;
  getSnapshot(): RenderSnapshot;
  getStats(): RenderStats;
  subscribe(listener: (event: RendererEvent) => void): Unsubscribe;
}
