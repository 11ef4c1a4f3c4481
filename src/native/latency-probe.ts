import { requestRecordingPermissionsAsync } from 'expo-audio';
import { AudioManager, AudioRecorder, type AudioContext, type AudioNode } from 'react-native-audio-api';

import { cutRecording, END_MARKER_AMPLITUDE } from '@/latency/recording-window';
import type { AudioRoute } from '@/services/audio-route';
import {
  PROBE_SAMPLE_RATE,
  RECORDING_DURATION_MS,
  type LatencyProbe,
  type Loopback,
} from '@/services/latency-probe';

import { acquireAudioContext } from './audio-context';
import { configurePlaybackSession } from './audio-session';

/** The longest snapshot that an AnalyserNode keeps: 683 ms. */
const SNAPSHOT_FRAME_COUNT = 32_768;
/** Sources are scheduled this far ahead, so that the audio thread has them before their start time. */
const SCHEDULING_DELAY_SECONDS = 0.15;
const POLL_INTERVAL_MS = 15;
const CLOCK_TIMEOUT_MS = 3000;
/** Longer than the pause between two clicks, so that the output stream does not restart for each. */
const SIGNAL_HOLD_MS = 5000;
/** Two render quanta, of which only the first sample is not zero. */
const END_MARKER = Float32Array.from({ length: 256 }, (_, frame) => (frame === 0 ? END_MARKER_AMPLITUDE : 0));

function startSource(context: AudioContext, signal: Float32Array, target: AudioNode, seconds: number): void {
  const buffer = context.createBuffer(1, signal.length, PROBE_SAMPLE_RATE);
  buffer.copyToChannel(new Float32Array(signal), 0);
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.connect(target);
  source.start(seconds);
}

async function waitForContextTime(context: AudioContext, seconds: number): Promise<void> {
  const deadlineMs = performance.now() + CLOCK_TIMEOUT_MS;
  while (context.currentTime < seconds) {
    if (performance.now() > deadlineMs) {
      throw new Error(`the audio clock stopped at ${context.currentTime} s, before ${seconds} s`);
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/** Recorder timestamps share no clock with the output, so the microphone is fed into the output's graph. */
async function openLoopback(audioRoute: Pick<AudioRoute, 'getInputLatencyMs'>): Promise<Loopback> {
  const { context, release } = await acquireAudioContext();
  const recorder = new AudioRecorder();
  const microphone = context.createRecorderAdapter();
  const analyser = context.createAnalyser();
  analyser.fftSize = SNAPSHOT_FRAME_COUNT;
  // A node runs only if the destination pulls it, and this gain keeps the microphone inaudible.
  const silence = context.createGain();
  silence.gain.value = 0;

  async function close(): Promise<void> {
    try {
      if (recorder.isRecording()) await recorder.stop();
    } finally {
      recorder.disconnect();
      silence.disconnect();
      configurePlaybackSession();
      release();
    }
  }

  async function record(signal: Float32Array): Promise<Float32Array> {
    const startSeconds = context.currentTime + SCHEDULING_DELAY_SECONDS;
    const endSeconds = startSeconds + RECORDING_DURATION_MS / 1000;
    startSource(context, signal, context.destination, startSeconds);
    startSource(context, END_MARKER, analyser, endSeconds);
    await waitForContextTime(context, endSeconds + END_MARKER.length / PROBE_SAMPLE_RATE);
    const snapshot = new Float32Array(SNAPSHOT_FRAME_COUNT);
    analyser.getFloatTimeDomainData(snapshot);
    return cutRecording(snapshot);
  }

  try {
    // Without the hands-free option Bluetooth stays on A2DP and the phone's own microphone records. The
    // measurement mode turns echo cancellation and gain control off.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playAndRecord',
      iosMode: 'measurement',
      iosOptions: ['allowBluetoothA2DP', 'allowAirPlay', 'defaultToSpeaker'],
    });
    microphone.connect(analyser).connect(silence).connect(context.destination);
    recorder.connect(microphone);
    const result = await recorder.start();
    if (result.status === 'error') throw new Error(`the recorder did not start: ${result.message}`);
  } catch (error) {
    await close();
    throw error;
  }
  return { inputLatencyMs: audioRoute.getInputLatencyMs() ?? 0, record, close };
}

export function createNativeLatencyProbe(audioRoute: Pick<AudioRoute, 'getInputLatencyMs'>): LatencyProbe {
  return {
    openLoopback: () => openLoopback(audioRoute),

    async requestPermission() {
      const { granted, canAskAgain } = await requestRecordingPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'denied' : 'blocked';
    },

    async playSignal(signal) {
      const { context, release } = await acquireAudioContext();
      setTimeout(release, SIGNAL_HOLD_MS);
      startSource(context, signal, context.destination, 0);
    },
  };
}
