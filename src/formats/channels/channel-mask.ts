import type { StatedLabel } from './resolve-labels';

/** The speaker of each bit of `dwChannelMask`, from bit 0. The three top centre speakers have no label. */
// prettier-ignore
export const MASK_LABELS: readonly StatedLabel[] = [
  'L', 'R', 'C', 'LFE', 'Lrs', 'Rrs', 'Lc', 'Rc', 'Cs', 'Lss', 'Rss',
  null, 'Ltf', null, 'Rtf', 'Ltr', null, 'Rtr',
];

export function getMaskLabels(channelMask: number): StatedLabel[] {
  return MASK_LABELS.filter((_, bitIndex) => (channelMask >>> bitIndex) & 1);
}
