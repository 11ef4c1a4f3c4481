import { LAYOUTS } from '@/formats/channels/layouts';
import { SPEAKER_DIRECTIONS, type ChannelLabel, type SpeakerLabel } from '@/formats/speakers';

import { computePlrLu, ENERGY_DIRECTIONS } from '../measurement';
import {
  createChannels,
  createObject,
  createTone,
  expectWithin,
  measureStereo,
  measureTracks,
  openTracks,
} from './test-signals';

const TONE = createTone([[1, -20]]);
/** BS.1770: a full-scale 1 kHz tone in one front channel reads -3.01 LUFS, and 1.41 adds 1.49 LU. */
const FRONT_LUFS = -23.01;
const LATERAL_LUFS = -21.52;
const LATERAL_LABELS: ChannelLabel[] = ['Lw', 'Rw', 'Lss', 'Rss'];

const getExpectedLufs = (label: ChannelLabel) => (LATERAL_LABELS.includes(label) ? LATERAL_LUFS : FRONT_LUFS);
const listSpeakers = (labels: ChannelLabel[]) =>
  labels.filter((label): label is SpeakerLabel => label !== 'LFE');

function measureChannelAlone(labels: ChannelLabel[], soundingLabel: ChannelLabel) {
  return measureTracks(
    createChannels(labels),
    labels.map((label) => (label === soundingLabel ? TONE : null)),
  );
}

describe('channels', () => {
  it.each(listSpeakers(LAYOUTS['9.1.6']))('reads %s of 9.1.6 with its own weight', async (label) => {
    const { integratedLufs } = await measureChannelAlone(LAYOUTS['9.1.6'], label);
    expectWithin(integratedLufs, getExpectedLufs(label), 0.02);
  });

  it('counts LFE for the peak and not for the loudness', async () => {
    expect(await measureChannelAlone(LAYOUTS['9.1.6'], 'LFE')).toMatchObject({
      integratedLufs: null,
      truePeakDbtp: expect.closeTo(-20, 1),
      highestPeak: { channel: 'LFE' },
    });
  });

  it('sums two beds in the loudspeaker that they share', async () => {
    const { integratedLufs } = await measureTracks(createChannels(['L', 'L']), [TONE, TONE]);
    expectWithin(integratedLufs, FRONT_LUFS + 6.02, 0.02);
  });

  it('lists the silent channels', async () => {
    expect((await measureChannelAlone(LAYOUTS['5.1'], 'C')).silentSourceIndices).toEqual([0, 1, 3, 4, 5]);
  });

  it('finds the time and channel of the highest peak', async () => {
    const burst = createTone([
      [1.5, -30],
      [0.004, -6],
      [1, -30],
    ]);
    const { highestPeak } = await measureTracks(createChannels(['L', 'R', 'C']), [TONE, burst, TONE]);
    expect(highestPeak?.channel).toBe('R');
    expectWithin(highestPeak!.timeMs, 1500, 6);
  });

  it('folds a rear channel into a surround channel of the 5.1 render', async () => {
    const { surroundRender } = await measureChannelAlone(LAYOUTS['7.1.4'], 'Lrs');
    expectWithin(surroundRender.integratedLufs, LATERAL_LUFS, 0.02);
  });
});

describe('objects', () => {
  it.each(listSpeakers(LAYOUTS['7.1.4']))('reads an object at %s like that channel', async (label) => {
    const measurement = await measureTracks([createObject(0, SPEAKER_DIRECTIONS[label])], [TONE]);
    expect(measurement).toMatchObject({ isMeasuredOnRender: true, highestPeak: { channel: label } });
    expectWithin(measurement.integratedLufs, getExpectedLufs(label), 0.02);
  });

  it('applies keyframe gain and distance', async () => {
    const { integratedLufs } = await measureTracks(
      [createObject(0, { gain: 0.5, distanceMeters: 2 })],
      [TONE],
    );
    expectWithin(integratedLufs, FRONT_LUFS - 12.04, 0.02);
  });

  it('lists an object whose gain is 0 as silent', async () => {
    const sources = [createObject(0, {}), createObject(1, { gain: 0 })];
    expect((await measureTracks(sources, [TONE, TONE])).silentSourceIndices).toEqual([1]);
  });
});

describe('curves', () => {
  it.each([
    ['left', { azimuthDegrees: 90 }],
    ['right', { azimuthDegrees: -90 }],
    ['front', { azimuthDegrees: 0 }],
    ['back', { azimuthDegrees: 180 }],
    ['up', { elevationDegrees: 90 }],
    ['down', { elevationDegrees: -90 }],
  ])('raises only the %s energy for an object there', async (expectedDirection, position) => {
    const { energy } = await measureTracks([createObject(0, position)], [TONE]);
    for (const direction of ENERGY_DIRECTIONS) {
      expectWithin(energy[direction][250], direction === expectedDirection ? 1 : 0, 0.05);
    }
  });

  it('follows an object from left to right', async () => {
    const object = createObject(0, { azimuthDegrees: 90 }, { timeMs: 500, azimuthDegrees: -90 });
    const { energy } = await measureTracks([object], [TONE]);
    expect([energy.left[260], energy.right[240]]).toEqual([0, 0]);
    expect(Math.min(energy.left[240], energy.right[260])).toBeGreaterThan(0.95);
  });

  it('gives the short-term loudness of each part', async () => {
    const { shortTermLufs } = await measureStereo(
      createTone([
        [5, -30],
        [5, -20],
      ]),
    );
    expect([shortTermLufs[240], shortTermLufs[490]]).toEqual([-30, -20]);
  });
});

describe('undefined figures', () => {
  it('gives silence no figures and flat curves', async () => {
    const measurement = await measureStereo(new Float32Array(4 * 48_000));
    expect(measurement).toMatchObject({
      integratedLufs: null,
      truePeakDbtp: null,
      lraLu: null,
      highestPeak: null,
    });
    expect(new Set(Object.values(measurement.energy).flat())).toEqual(new Set([0]));
  });

  it('gives a 100 ms file a peak and no loudness', async () => {
    const measurement = await measureStereo(createTone([[0.1, -20]]));
    expect([measurement.integratedLufs, measurement.lraLu, computePlrLu(measurement)]).toEqual([
      null,
      null,
      null,
    ]);
    expectWithin(measurement.truePeakDbtp, -20, 0.1);
  });

  it('keeps every figure finite for float samples whose squares overflow', async () => {
    const measurement = await measureStereo(createTone([[4, 700]]));
    expect(JSON.parse(JSON.stringify(measurement))).toEqual(measurement);
  });
});

it('reports progress that rises to 1', async () => {
  const { engine, input } = openTracks(createChannels(['C']), [createTone([[60, -20]])]);
  const reports: number[] = [];
  await engine.loudnessAnalyzer.analyze(input, { onProgress: (progress) => reports.push(progress) });
  expect(reports).toEqual([...reports].sort((first, second) => first - second));
  expect(reports.at(-1)).toBe(1);
});
