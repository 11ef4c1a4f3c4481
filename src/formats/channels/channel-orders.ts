import type { ChannelLabel } from '../speakers';
import { LAYOUTS, type LayoutName } from './layouts';

/** `wav` is the order of the WAV channel mask, as Nuendo writes it. `film` is the order of Pro Tools. */
export type ChannelOrder = 'dolby' | 'wav' | 'film';

// prettier-ignore
const SORT_ORDERS: Record<Exclude<ChannelOrder, 'dolby'>, readonly ChannelLabel[]> = {
  wav: ['L', 'R', 'C', 'LFE', 'Lrs', 'Rrs', 'Lw', 'Rw', 'Cs', 'Ls', 'Rs', 'Lss', 'Rss', 'Ltf', 'Rtf', 'Ltr', 'Rtr', 'Ltm', 'Rtm'],
  film: ['L', 'C', 'R', 'Lw', 'Rw', 'Lss', 'Rss', 'Lrs', 'Rrs', 'Ls', 'Cs', 'Rs', 'LFE', 'Ltf', 'Rtf', 'Ltm', 'Rtm', 'Ltr', 'Rtr'],
};

export function getOrderedLabels(layoutName: LayoutName, order: ChannelOrder): ChannelLabel[] {
  const labels: ChannelLabel[] = LAYOUTS[layoutName];
  return order === 'dolby' ? [...labels] : SORT_ORDERS[order].filter((label) => labels.includes(label));
}

/** Returns the orders that differ from each other for this layout. */
export function findChannelOrders(layoutName: LayoutName): ChannelOrder[] {
  const orders: ChannelOrder[] = ['dolby', 'wav', 'film'];
  const sequences = orders.map((order) => getOrderedLabels(layoutName, order).join());
  return orders.filter((_, index) => sequences.indexOf(sequences[index]) === index);
}

export function swapLabels(
  labels: readonly ChannelLabel[],
  firstIndex: number,
  secondIndex: number,
): ChannelLabel[] {
  const swapped = [...labels];
  swapped[firstIndex] = labels[secondIndex];
  swapped[secondIndex] = labels[firstIndex];
  return swapped;
}
