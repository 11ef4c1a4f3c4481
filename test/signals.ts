export function createSine(frequencyHz: number, frameCount: number, sampleRate = 48000, peak = 0.5) {
  return Float32Array.from(
    { length: frameCount },
    (_, index) => peak * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
  );
}

export function createConstant(value: number, durationMs: number) {
  return new Float32Array(durationMs * 48).fill(value);
}

export function computeLevelDb(samples: Float32Array) {
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

export function findMaxDifference(actual: Float32Array, expected: ArrayLike<number>) {
  return actual.reduce((max, sample, index) => Math.max(max, Math.abs(sample - expected[index])), 0);
}

export function findMaxStep(samples: Float32Array) {
  return findMaxDifference(samples.subarray(1), samples);
}

/** The amplitude of one frequency in 48 kHz samples. */
export function measureAmplitude(samples: Float32Array, frequencyHz: number): number {
  let [real, imaginary] = [0, 0];
  samples.forEach((sample, index) => {
    real += sample * Math.cos((2 * Math.PI * frequencyHz * index) / 48000);
    imaginary += sample * Math.sin((2 * Math.PI * frequencyHz * index) / 48000);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}
