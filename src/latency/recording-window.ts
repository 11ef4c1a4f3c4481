import { PROBE_SAMPLE_RATE, RECORDING_DURATION_MS } from '@/services/latency-probe';

const RECORDING_FRAME_COUNT = (RECORDING_DURATION_MS * PROBE_SAMPLE_RATE) / 1000;

/** Far above full scale, so that no microphone sample can be mistaken for the marker. */
export const END_MARKER_AMPLITUDE = 16;

/**
 * Cuts a recording out of a snapshot of the microphone, into which the audio graph has added one marker
 * sample `RECORDING_DURATION_MS` after the signal's start. The marker ties the snapshot to the graph's frame
 * clock. If the snapshot was taken late, the frames that it has lost at the start are zero.
 */
export function cutRecording(snapshot: Float32Array): Float32Array {
  const endFrame = snapshot.findIndex((sample) => sample > END_MARKER_AMPLITUDE / 4);
  if (endFrame < 0) throw new Error(`the snapshot of ${snapshot.length} frames holds no end marker`);
  const captured = snapshot.subarray(Math.max(0, endFrame - RECORDING_FRAME_COUNT), endFrame);
  const recording = new Float32Array(RECORDING_FRAME_COUNT);
  recording.set(captured, RECORDING_FRAME_COUNT - captured.length);
  return recording;
}
