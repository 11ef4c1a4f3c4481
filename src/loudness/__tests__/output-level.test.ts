import { LAYOUTS } from '@/formats/channels/layouts';
import type { ChannelLabel } from '@/formats/speakers';
import { convertAnglesToQuaternion, IDENTITY } from '@/head-tracking/quaternion';
import type { OutputMode } from '@/services/spatial-renderer';

import { computeGainPlan } from '../gain-plan';
import {
  createChannels,
  createHarmonicTone,
  createTone,
  expectWithin,
  fadeEnds,
  findPeakDbfs,
  measureTracks,
  openTracks,
  SAMPLE_RATE,
} from './test-signals';

/** Poses that lie on no grid, up to lying on one side. */
const HEAD_POSES = Array.from({ length: 150 }, (_, index) =>
  convertAnglesToQuaternion({
    yawDegrees: (index * 137.5) % 360,
    pitchDegrees: ((index * 41.3) % 180) - 90,
    rollDegrees: ((index * 67.9) % 180) - 90,
  }),
);

/** Measures the tracks, plans their gain and returns a function that plays them through the real engine. */
async function prepareWork(
  labels: ChannelLabel[],
  tracks: Float32Array[],
  { targetLufs = -14, outputMode = 'binaural' as OutputMode, isUnprocessed = false } = {},
) {
  const { engine, input } = openTracks(createChannels(labels), tracks);
  const measurement = await engine.loudnessAnalyzer.analyze(input);
  const settings = { targetOn: true, targetLufs };
  const planGain = (targetOn: boolean) =>
    computeGainPlan({
      measurement,
      isUnprocessed,
      albumTracks: [],
      settings: { ...settings, targetOn },
      outputMode,
    });
  let itemId = 0;

  function play(gain: ReturnType<typeof planGain>, pose = IDENTITY) {
    const { spatialRenderer } = engine;
    spatialRenderer.setOutputMode(outputMode);
    spatialRenderer.setHeadOrientation(pose);
    spatialRenderer.load({ id: ++itemId, input, gain, isUnprocessed }, 0);
    spatialRenderer.play();
    const { left, right } = engine.render(tracks[0].length + SAMPLE_RATE / 20);
    return [left, right];
  }
  return { planGain, play };
}

describe('twelve correlated channels at -1 dBTP', () => {
  const createTracks = (frequencyHz: number) => {
    const tone = fadeEnds(createTone([[0.1, -1]], { frequencyHz }));
    return LAYOUTS['7.1.4'].map(() => tone);
  };

  async function findHighestPeakDbfs(frequencyHz: number) {
    const { planGain, play } = await prepareWork(LAYOUTS['7.1.4'], createTracks(frequencyHz));
    return Math.max(...HEAD_POSES.map((pose) => findPeakDbfs(...play(planGain(false), pose))));
  }

  it.each([60, 1000, 4000, 9000, 14_000, 18_000])(
    'do not clip at any head pose at %d Hz',
    async (frequencyHz) => {
      expect(await findHighestPeakDbfs(frequencyHz)).toBeLessThan(-0.9);
    },
  );

  it('are trimmed no more than needed at 500 Hz', async () => {
    expect(await findHighestPeakDbfs(500)).toBeGreaterThan(-1.5);
  });

  it('peak at -1 dBFS on loudspeakers', async () => {
    const { planGain, play } = await prepareWork(LAYOUTS['7.1.4'], createTracks(1000), {
      outputMode: 'stereo',
    });
    expectWithin(findPeakDbfs(...play(planGain(false))), -1, 0.1);
  });
});

it('does not clip a full-scale stereo work on virtual speakers', async () => {
  const tone = fadeEnds(createTone([[0.3, 0]], { frequencyHz: 3000 }));
  const { planGain, play } = await prepareWork(['L', 'R'], [tone, tone]);
  expect(Math.max(...HEAD_POSES.map((pose) => findPeakDbfs(...play(planGain(false), pose))))).toBeLessThan(0);
});

describe('a stereo and a 7.1.4 work at one target', () => {
  async function measureOutput(labels: ChannelLabel[], targetLufs: number) {
    const tracks = labels.map((label, index) =>
      createHarmonicTone(1, label === 'LFE' ? -60 : -30, 7 * index),
    );
    const { planGain, play } = await prepareWork(labels, tracks, {
      targetLufs,
      isUnprocessed: labels.length === 2,
    });
    const { integratedLufs } = await measureTracks(createChannels(['L', 'R']), play(planGain(true)));
    return { outputLufs: integratedLufs!, shortfallLu: planGain(true).shortfallLu };
  }

  it.each([-23, -14])('come out within 2 LU at %d LUFS, but for the stated shortfall', async (targetLufs) => {
    const stereo = await measureOutput(['L', 'R'], targetLufs);
    const immersive = await measureOutput(LAYOUTS['7.1.4'], targetLufs);
    expectWithin(stereo.outputLufs, targetLufs, 0.3);
    expectWithin(immersive.outputLufs + immersive.shortfallLu, stereo.outputLufs, 2);
  });
});
