import { createRandom } from '../../../dev/samples/synthesis/generators';
import { createClick } from '../click';
import { combineDetections, detectClick } from '../click-detector';

const click = createClick();
const FRAMES_PER_MS = 48;

/** Gaussian noise by the Box-Muller transform. */
function createNoise(rms, seed) {
  const getUniform = createRandom(seed);
  return Float32Array.from(
    { length: 540 * FRAMES_PER_MS },
    () => rms * Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform()),
  );
}

function addEcho(recording, delayMs, gain) {
  click.forEach((sample, index) => (recording[Math.round(delayMs * FRAMES_PER_MS) + index] += gain * sample));
  return recording;
}

const detectSeven = (record) =>
  combineDetections([1, 2, 3, 4, 5, 6, 7].map((seed) => detectClick(record(seed), click)));

it('finds every delay from 20 to 400 ms within 2 ms, in noise as strong as the click', () => {
  // A sine of peak 0.5 under a half-sine window has an RMS of 0.25, so a gain of 0.2 matches the noise.
  const errorsMs = [];
  for (let delayMs = 20; delayMs <= 400; delayMs += 4.75) {
    const detection = detectClick(addEcho(createNoise(0.05, errorsMs.length + 1), delayMs, 0.2), click);
    errorsMs.push(Math.abs((detection.delayMs ?? Infinity) - delayMs));
  }
  expect(errorsMs).toHaveLength(81);
  expect(Math.max(...errorsMs)).toBeLessThanOrEqual(2);
});

it('finds an inverted click before its reflection', () => {
  const recording = addEcho(addEcho(createNoise(0.01, 1), 180, -0.2), 195, 0.1);
  expect(detectClick(recording, click).delayMs).toBeCloseTo(180, 0);
});

it('finds a click under mains hum ten times as strong', () => {
  const hum = createNoise(0.001, 1).map(
    (sample, frame) => sample + 0.25 * Math.sin((2 * Math.PI * 50 * frame) / 48_000),
  );
  expect(detectClick(addEcho(hum, 250, 0.05), click).delayMs).toBeCloseTo(250, 0);
});

it('reports no click in digital silence', () => {
  expect(detectSeven(() => new Float32Array(25_920))).toEqual({ type: 'failed', failure: 'noClick' });
});

it('reports no click in a quiet room', () => {
  expect(detectSeven((seed) => createNoise(0.002, seed))).toEqual({ type: 'failed', failure: 'noClick' });
});

it('reports noise when it masks the click', () => {
  const roundTrip = detectSeven((seed) => addEcho(createNoise(0.2, seed), 150, 0.01));
  expect(roundTrip).toEqual({ type: 'failed', failure: 'tooNoisy' });
});

it('fails when click-like sounds come at different delays', () => {
  expect(detectSeven((seed) => addEcho(createNoise(0.002, seed), 50 * seed, 0.5)).type).toBe('failed');
});

it('takes the median of the agreeing clicks and ignores the others', () => {
  const detections = [null, 12, 161, 163, 164, 162, 162.5].map((delayMs) => ({ delayMs, rms: 0 }));
  expect(combineDetections(detections)).toEqual({ type: 'found', delayMs: 162.5 });
});
