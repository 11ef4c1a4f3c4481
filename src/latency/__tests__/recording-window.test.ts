import { cutRecording, END_MARKER_AMPLITUDE } from '../recording-window';

/** 540 ms at 48 kHz. */
const FRAME_COUNT = 25_920;

function createSnapshot(markerFrame, echoDelayFrames) {
  const snapshot = new Float32Array(32_768);
  snapshot[markerFrame] = END_MARKER_AMPLITUDE;
  snapshot[markerFrame - FRAME_COUNT + echoDelayFrames] = 0.5;
  return snapshot;
}

it('starts the recording at the start of the signal', () => {
  expect(cutRecording(createSnapshot(31_000, 7200)).indexOf(0.5)).toBe(7200);
});

it('keeps the timing when the snapshot is taken late', () => {
  expect(cutRecording(createSnapshot(20_000, 7200)).indexOf(0.5)).toBe(7200);
});

it('leaves the marker out of the recording', () => {
  expect(cutRecording(createSnapshot(31_000, 7200))).not.toContain(END_MARKER_AMPLITUDE);
});

it('refuses a snapshot without the marker', () => {
  expect(() => cutRecording(new Float32Array(32_768))).toThrow('no end marker');
});
