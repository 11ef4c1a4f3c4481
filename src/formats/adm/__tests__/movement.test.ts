import {
  buildAdmFile,
  buildBlock,
  buildDolbyBlocks,
  type AdmTrack,
} from '../../../../test/formats/build-adm';
import { probeBytes } from '../../../../test/formats/probe-bytes';
import { evaluateKeyframes } from '../../../../tools/corpus/adm-positions';

async function readKeyframes(track: AdmTrack, durationMs = 1000) {
  return (await probeBytes(buildAdmFile([track], { durationMs }))).program.sources[0].keyframes;
}

/** Returns the rounded azimuth and the gain at each time. */
async function sampleTrack(track: AdmTrack, timesMs: number[]) {
  const keyframes = await readKeyframes(track);
  const states = timesMs.map((timeMs) => evaluateKeyframes(keyframes, timeMs));
  return {
    azimuths: states.map(([x, y]) => Math.round((Math.atan2(y, x) * 180) / Math.PI) + 0),
    gains: states.map((state) => Number(state[3].toFixed(2))),
  };
}

const FRONT = buildBlock({ azimuth: 0, elevation: 0 }, [0, 200]);

it('moves across the whole block without jumpPosition', async () => {
  const blocks = FRONT + buildBlock({ azimuth: 120, elevation: 0 }, [200, 800]);
  expect((await sampleTrack({ blocks }, [200, 400, 600, 1000])).azimuths).toEqual([0, 30, 60, 120]);
});

it('moves within interpolationLength and then holds', async () => {
  const blocks =
    FRONT +
    buildBlock({ azimuth: 90 }, [200, 800], '<jumpPosition interpolationLength="0.1">1</jumpPosition>');
  expect((await sampleTrack({ blocks }, [200, 250, 300, 900])).azimuths).toEqual([0, 45, 90, 90]);
});

it('jumps when jumpPosition has no interpolationLength', async () => {
  const blocks = FRONT + buildBlock({ azimuth: 90 }, [200, 800], '<jumpPosition>1</jumpPosition>');
  expect((await sampleTrack({ blocks }, [199, 200])).azimuths).toEqual([0, 90]);
});

it('passes behind the listener from 170 to -170 degrees', async () => {
  const blocks = buildBlock({ azimuth: 170 }, [0, 200]) + buildBlock({ azimuth: -170 }, [200, 800]);
  expect((await sampleTrack({ blocks }, [400, 800])).azimuths).toEqual([175, -175]);
});

it('follows the wall between two Cartesian positions', async () => {
  const blocks = buildBlock({ X: -1, Y: 1 }, [0, 200]) + buildBlock({ X: -1, Y: -1 }, [200, 800]);
  expect((await sampleTrack({ blocks }, [200, 400, 600, 1000])).azimuths).toEqual([30, 51, 70, 110]);
});

it('counts block times from the start of the object', async () => {
  const track = { blocks: FRONT, objectAttributes: 'start="00:00:00.50000"' };
  expect((await sampleTrack(track, [499, 501, 699, 701])).gains).toEqual([0, 1, 1, 0]);
});

it('ends a block without times with its object', async () => {
  const track = { blocks: buildBlock({ azimuth: 0 }), objectAttributes: 'duration="00:00:00.12000S48000"' };
  expect((await sampleTrack(track, [249, 251])).gains).toEqual([1, 0]);
});

it('is silent between blocks', async () => {
  const blocks = FRONT + buildBlock({ azimuth: 90 }, [600, 400]);
  expect((await sampleTrack({ blocks }, [199, 400, 601])).gains).toEqual([1, 0, 1]);
});

it('plays through a rounding gap', async () => {
  const blocks = FRONT + buildBlock({ azimuth: 0 }, [200.02, 799.98]);
  expect((await sampleTrack({ blocks }, [200.01])).gains).toEqual([1]);
});

it('multiplies the gains of the block and the object', async () => {
  const track = {
    blocks: buildBlock({ azimuth: 0 }, undefined, '<gain>0.5</gain>'),
    objectChildren: '<gain gainUnit="dB">-6.02</gain>',
  };
  expect((await sampleTrack(track, [500])).gains).toEqual([0.25]);
});

describe('a Dolby master that crosses the front wall in 10 s', () => {
  const blocks = buildDolbyBlocks(10_000, (timeMs) => ({ X: timeMs / 5000 - 1, Y: 1 }));

  it('keeps fewer than 20 of its 938 blocks', async () => {
    expect((await readKeyframes({ blocks }, 10_000)).length).toBeLessThan(20);
  });

  it.each([
    [0, 30],
    [2500, 15],
    [5000, 0],
    [7500, -15],
  ])('is within 0.5 degrees at %d ms', async (timeMs, azimuth) => {
    const [x, y] = evaluateKeyframes(await readKeyframes({ blocks }, 10_000), timeMs);
    expect(Math.abs((Math.atan2(y, x) * 180) / Math.PI - azimuth)).toBeLessThan(0.5);
  });
});

it.each([
  ['in a form that needs the XML parser', (blocks: string) => blocks.replaceAll('"', "'")],
  [
    'with nested elements',
    (blocks: string) =>
      blocks.replaceAll('<cartesian>', '<zoneExclusion><zone>ZB</zone></zoneExclusion><cartesian>'),
  ],
  [
    'with commented-out blocks',
    (blocks: string) =>
      blocks.replaceAll(
        '</audioBlockFormat>',
        `$&<!-- ${buildBlock({ X: 0, Y: -1 }, [999, 1]).repeat(2)} -->`,
      ),
  ],
])('reads the same movement from blocks %s', async (_, rewrite) => {
  const blocks = buildDolbyBlocks(1000, (timeMs) => ({ X: Math.sin(timeMs / 100), Y: 1 }));
  expect(await readKeyframes({ blocks: rewrite(blocks) })).toEqual(await readKeyframes({ blocks }));
});
