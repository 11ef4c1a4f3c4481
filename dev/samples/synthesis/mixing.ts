import { addSignal, SAMPLE_RATE } from './generators';

/** Mutually prime, so that the echoes of the lines never coincide. */
const DELAY_FRAME_COUNTS = [1733, 2111, 2549, 2903, 3371, 3797, 4259, 4721];
const LINE_MASK = 8191;
const REVERBERATION_SECONDS = 2.6;
/** One-pole low-pass coefficient in each line: high frequencies die away first, as in a hall. */
const DAMPING = 0.45;
const FADE_OUT_SECONDS = 1.5;

export function mixTracks(tracks: readonly Float32Array[]): Float32Array {
  const mix = new Float32Array(tracks[0].length);
  for (const track of tracks) addSignal(mix, track);
  return mix;
}

/** Returns up to eight decorrelated reverberation signals, from a Householder feedback delay network. */
export function renderReverb(input: Float32Array, outputCount: number, level: number): Float32Array[] {
  const lineCount = DELAY_FRAME_COUNTS.length;
  const lines = DELAY_FRAME_COUNTS.map(() => new Float32Array(LINE_MASK + 1));
  const gains = DELAY_FRAME_COUNTS.map(
    (frameCount) => 0.001 ** (frameCount / SAMPLE_RATE / REVERBERATION_SECONDS),
  );
  const filtered = new Float64Array(lineCount);
  const outputs = Array.from({ length: outputCount }, () => new Float32Array(input.length));
  for (let index = 0; index < input.length; index++) {
    let sum = 0;
    for (let line = 0; line < lineCount; line++) {
      const delayed = lines[line][(index - DELAY_FRAME_COUNTS[line]) & LINE_MASK];
      filtered[line] += DAMPING * (delayed * gains[line] - filtered[line]);
      sum += filtered[line];
    }
    for (let line = 0; line < lineCount; line++) {
      const drive = line % 2 === 0 ? input[index] : -input[index];
      lines[line][index & LINE_MASK] = drive + filtered[line] - (2 / lineCount) * sum;
      if (line < outputCount) outputs[line][index] = filtered[line] * level;
    }
  }
  return outputs;
}

function findPeak(signal: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < signal.length; index++) peak = Math.max(peak, Math.abs(signal[index]));
  return peak;
}

function applyGainAndFade(track: Float32Array, gain: number): void {
  const fadeFrameCount = FADE_OUT_SECONDS * SAMPLE_RATE;
  for (let index = 0; index < track.length; index++) track[index] *= gain;
  for (let count = 1; count <= fadeFrameCount; count++) track[track.length - count] *= count / fadeFrameCount;
}

/** Scales `tracks` in place so that their sum peaks at `peakDbfs`, and fades out their end. */
export function masterTracks(tracks: readonly Float32Array[], peakDbfs: number): void {
  const gain = 10 ** (peakDbfs / 20) / findPeak(mixTracks(tracks));
  for (const track of tracks) applyGainAndFade(track, gain);
}
