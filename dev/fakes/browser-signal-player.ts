import { PROBE_SAMPLE_RATE, type LatencyProbe } from '@/services/latency-probe';

export function createBrowserSignalPlayer(): LatencyProbe['playSignal'] {
  let context: AudioContext | undefined;
  return async (signal) => {
    context ??= new AudioContext();
    await context.resume();
    const buffer = context.createBuffer(1, signal.length, PROBE_SAMPLE_RATE);
    buffer.getChannelData(0).set(signal);
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(context.destination);
    source.start();
  };
}
