import { LAYOUTS } from '@/formats/channels/layouts';

import {
  createChannels,
  createTone,
  expectWithin,
  fadeEnds,
  measureStereo,
  measureTracks,
  SAMPLE_RATE,
  type Section,
} from './test-signals';

// prettier-ignore
const LOUDNESS_CASES: [caseNumber: number, expectedLufs: number, sections: Section[]][] = [
  [1, -23, [[20, -23]]],
  [2, -33, [[20, -33]]],
  [3, -23, [[10, -36], [60, -23], [10, -36]]],
  [4, -23, [[10, -72], [10, -36], [60, -23], [10, -36], [10, -72]]],
  [5, -23, [[20, -26], [20.1, -20], [20, -26]]],
];

describe.each([44_100, 48_000, 96_000])('EBU Tech 3341 at %d Hz', (sampleRate) => {
  it.each(LOUDNESS_CASES)('case %d reads %d LUFS', async (_, expectedLufs, sections) => {
    const { integratedLufs } = await measureStereo(createTone(sections, { sampleRate }), sampleRate);
    expectWithin(integratedLufs, expectedLufs, 0.1);
  });

  it('case 6 reads -23 LUFS in 5.0', async () => {
    const tracks = [-28, -28, -24, -30, -30].map((levelDbfs) =>
      createTone([[20, levelDbfs]], { sampleRate }),
    );
    const { integratedLufs } = await measureTracks(createChannels(LAYOUTS['5.0']), tracks, sampleRate);
    expectWithin(integratedLufs, -23, 0.1);
  });
});

describe('EBU Tech 3341 true peak', () => {
  it.each([
    [15, -6, 4, 0.5, 0],
    [16, -6, 4, 0.5, 45],
    [17, -6, 6, 0.5, 60],
    [18, -6, 8, 0.5, 67.5],
    [19, 3, 4, 1.41, 45],
  ])('case %d reads %d dBTP', async (_, expectedDbtp, framesPerCycle, amplitude, phaseDegrees) => {
    const options = { frequencyHz: SAMPLE_RATE / framesPerCycle, phase: (phaseDegrees * Math.PI) / 180 };
    const { truePeakDbtp } = await measureStereo(
      fadeEnds(createTone([[1, 20 * Math.log10(amplitude)]], options)),
    );
    expect(truePeakDbtp).toBeGreaterThanOrEqual(expectedDbtp - 0.4);
    expect(truePeakDbtp).toBeLessThanOrEqual(expectedDbtp + 0.2);
  });
});

describe.each([44_100, 48_000, 96_000])('EBU Tech 3342 at %d Hz', (sampleRate) => {
  it.each([
    [1, 10, [-20, -30]],
    [2, 5, [-20, -15]],
    [3, 20, [-40, -20]],
    [4, 15, [-50, -35, -20, -35, -50]],
  ])('case %d reads an LRA of %d LU', async (_, expectedLu, levelsDbfs) => {
    const tone = createTone(
      levelsDbfs.map((levelDbfs) => [20, levelDbfs]),
      { sampleRate },
    );
    expectWithin((await measureStereo(tone, sampleRate)).lraLu, expectedLu, 1);
  });
});
