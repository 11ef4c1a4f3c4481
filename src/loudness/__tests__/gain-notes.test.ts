import { listGainNotes } from '../gain-notes';
import type { GainPlan } from '../gain-plan';
import { createWording, normalizeSpaces } from './create-wording';

function listNotes(plan: Partial<GainPlan>, isMeasured = true) {
  const defaults = {
    loudnessGainDb: 0,
    headroomTrimDb: 0,
    reason: 'onTarget',
    shortfallLu: 0,
    isUnprocessed: false,
  } as const;
  return listGainNotes({ ...defaults, ...plan }, { targetLufs: -16, isMeasured }, createWording()).map(
    normalizeSpaces,
  );
}

it('states only the gain when the target is reached', () => {
  expect(listNotes({ loudnessGainDb: -4.2 })).toEqual(['Gain −4.2 dB for your target of −16 LUFS.']);
});

it('states the gain, the trim and the shortfall', () => {
  expect(
    listNotes({ loudnessGainDb: 3, headroomTrimDb: -2, reason: 'limitedByPeak', shortfallLu: 7 }),
  ).toEqual([
    'Gain +3.0 dB: as far as its peak allows.',
    "Headroom trim −2.0 dB, so that the output doesn't clip.",
    'Plays 7.0 LU below your target of −16 LUFS.',
  ]);
});

it('calls the trim of an unmeasured work provisional', () => {
  expect(listNotes({ headroomTrimDb: -12, reason: 'unmeasured' }, false)).toContain(
    'Headroom trim −12.0 dB until its peak is known.',
  );
});
