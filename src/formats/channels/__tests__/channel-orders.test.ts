import fc from 'fast-check';

import { getMaskLabels } from '../channel-mask';
import { findChannelOrders, getOrderedLabels } from '../channel-orders';
import { getLayoutName, LAYOUT_NAMES, LAYOUTS } from '../layouts';
import { resolveLabels } from '../resolve-labels';

it('gives the film order of Pro Tools', () => {
  expect(getOrderedLabels('7.1', 'film').join(' ')).toBe('L C R Lss Rss Lrs Rrs LFE');
});

it('gives the WAV order of Nuendo', () => {
  expect(getOrderedLabels('9.1.6', 'wav').join(' ')).toBe(
    'L R C LFE Lrs Rrs Lw Rw Lss Rss Ltf Rtf Ltr Rtr Ltm Rtm',
  );
});

it('offers no order twice', () => {
  expect(findChannelOrders('5.1')).toEqual(['dolby', 'film']);
});

it('names every layout after its speakers', () => {
  expect(LAYOUT_NAMES.map((name) => getLayoutName(LAYOUTS[name]))).toEqual(LAYOUT_NAMES);
});

it('gives every channel its own speaker, whatever the mask', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 16 }),
      fc.integer({ min: 0, max: 0x3ffff }),
      (channelCount, mask) => {
        const { labels } = resolveLabels(channelCount, [getMaskLabels(mask)]);
        expect(new Set(labels.filter(Boolean)).size).toBe(channelCount);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
