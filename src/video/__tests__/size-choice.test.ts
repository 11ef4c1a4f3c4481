import { adaptVariant, MIN_SWITCH_INTERVAL_MS } from '../auto-size';
import { chooseVariant, getSizeCap } from '../size-choice';

const VARIANTS = [
  { id: '1080', declaredHeight: 1080, declaredBitrateKbps: 3000, minBandwidthKbps: 4000 },
  { id: '480', declaredHeight: 480, declaredBitrateKbps: 400, minBandwidthKbps: 500 },
  { id: '720', declaredHeight: 720, declaredBitrateKbps: 1200, minBandwidthKbps: 1600 },
];
const [LARGE, , MEDIUM] = VARIANTS;

describe('chooseVariant', () => {
  it('lets a manual choice win over the cap', () => {
    expect(chooseVariant(VARIANTS, { cap: 480, throughputKbps: 1, manualVariantId: '1080' }).id).toBe('1080');
  });

  it('ignores a manual choice that the work does not have', () => {
    expect(chooseVariant(VARIANTS, { cap: 720, throughputKbps: 1, manualVariantId: '2160' }).id).toBe('720');
  });

  it.each([
    [2160, '1080'],
    [720, '720'],
    [719, '480'],
    [360, '480'],
  ])('under a cap of %d takes %s', (cap, expectedId) => {
    expect(chooseVariant(VARIANTS, { cap, throughputKbps: 0 }).id).toBe(expectedId);
  });

  it.each([
    [5000, '1080'],
    [4999, '720'],
    [2000, '720'],
    [1999, '480'],
    [100, '480'],
  ])('with Auto at %d kbit/s takes %s', (throughputKbps, expectedId) => {
    expect(chooseVariant(VARIANTS, { cap: 'auto', throughputKbps }).id).toBe(expectedId);
  });

  it('takes the largest with Auto when there are no thresholds', () => {
    const variants = VARIANTS.map((variant) => ({ ...variant, minBandwidthKbps: null }));
    expect(chooseVariant(variants, { cap: 'auto', throughputKbps: 0 }).id).toBe('1080');
  });

  it('takes the largest with Auto when no link limits it', () => {
    expect(chooseVariant(VARIANTS, { cap: 'auto', throughputKbps: null }).id).toBe('1080');
  });

  it('returns null without variants', () => {
    expect(chooseVariant([], { cap: 'auto', throughputKbps: null })).toBeNull();
  });
});

it('takes the cap of the current network type', () => {
  const caps = { capWifi: 1080, capMobile: 480 };
  expect([getSizeCap(caps, false), getSizeCap(caps, true)]).toEqual([1080, 480]);
});

describe('adaptVariant', () => {
  const adapt = (current, throughputKbps, elapsedMs = MIN_SWITCH_INTERVAL_MS) =>
    adaptVariant(VARIANTS, { current, elapsedMs, throughputKbps }).id;

  it('switches down as soon as the threshold is not met', () => {
    expect(adapt(LARGE, 4999)).toBe('720');
  });

  it('switches up only with a margin of 25 percent', () => {
    expect([adapt(MEDIUM, 6249), adapt(MEDIUM, 6250)]).toEqual(['720', '1080']);
  });

  it('keeps a size within the margin', () => {
    expect(adapt(LARGE, 5000)).toBe('1080');
  });

  it('keeps a size that was chosen moments ago', () => {
    expect(adapt(LARGE, 100, MIN_SWITCH_INTERVAL_MS - 1)).toBe('1080');
  });
});
