/** `blocked` means that the system no longer shows its prompt, so only its settings can grant access. */
export type MicrophonePermission = 'granted' | 'denied' | 'blocked';

/** Of every signal and recording, in hertz. */
export const PROBE_SAMPLE_RATE = 48_000;

/** Length of one recording, and so the longest round trip that can be measured. */
export const RECORDING_DURATION_MS = 540;

/** An open microphone. Recordings exist in memory only. */
export interface Loopback {
  /** Microphone latency to subtract from a round trip, or 0 if the system reports none. */
  inputLatencyMs: number;
  /** Plays `signal`, and returns the microphone's samples from the frame at which its rendering began. */
  record(signal: Float32Array): Promise<Float32Array>;
  /** Releases the microphone and restores the playback audio session. */
  close(): Promise<void>;
}

export interface LatencyProbe {
  requestPermission(): Promise<MicrophonePermission>;
  openLoopback(): Promise<Loopback>;
  /** Starts to render `signal` now, on both channels. */
  playSignal(signal: Float32Array): Promise<void>;
}
