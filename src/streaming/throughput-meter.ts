/** A shorter and smaller transfer says more about buffers on the way than about the link. */
const MIN_SAMPLE_DURATION_MS = 250;
const MIN_SAMPLE_BYTE_COUNT = 256 * 1024;
const SAMPLE_WEIGHT = 0.3;

export interface ThroughputMeter {
  /** Records `byteCount` bytes of a response body that took `durationMs` to arrive. */
  record(byteCount: number, durationMs: number): void;
  /** Returns the exponential moving average, or null before the first sample. */
  getKbps(): number | null;
  reset(): void;
}

export function createThroughputMeter(): ThroughputMeter {
  let sample = { byteCount: 0, durationMs: 0 };
  // Time per byte is averaged instead of its inverse, so that one fast burst does not hide a slow link.
  let msPerByte: number | null = null;
  return {
    record(byteCount, durationMs) {
      sample = { byteCount: sample.byteCount + byteCount, durationMs: sample.durationMs + durationMs };
      if (sample.durationMs < MIN_SAMPLE_DURATION_MS && sample.byteCount < MIN_SAMPLE_BYTE_COUNT) return;
      const sampleMsPerByte = Math.max(1, sample.durationMs) / sample.byteCount;
      msPerByte =
        msPerByte === null ? sampleMsPerByte : msPerByte + SAMPLE_WEIGHT * (sampleMsPerByte - msPerByte);
      sample = { byteCount: 0, durationMs: 0 };
    },
    getKbps: () => (msPerByte === null ? null : 8 / msPerByte),
    reset() {
      sample = { byteCount: 0, durationMs: 0 };
      msPerByte = null;
    },
  };
}
