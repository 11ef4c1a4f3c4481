import type { ChannelLabel } from '../speakers';

/** The channel count of 9.1.6, the largest channel-based layout. */
export const MAX_CHANNEL_COUNT = 16;

/**
 * Channel order of each layout in a file that states none: the Dolby order. Among layouts with the same
 * channel count, the first is the one that is assumed.
 */
export const LAYOUTS = {
  '1.0': ['C'],
  '2.0': ['L', 'R'],
  '3.0': ['L', 'R', 'C'],
  '2.1': ['L', 'R', 'LFE'],
  '4.0': ['L', 'R', 'Ls', 'Rs'],
  '3.1': ['L', 'R', 'C', 'LFE'],
  '5.0': ['L', 'R', 'C', 'Ls', 'Rs'],
  '4.1': ['L', 'R', 'LFE', 'Ls', 'Rs'],
  '5.1': ['L', 'R', 'C', 'LFE', 'Ls', 'Rs'],
  '6.0': ['L', 'R', 'C', 'Cs', 'Ls', 'Rs'],
  '7.0': ['L', 'R', 'C', 'Lss', 'Rss', 'Lrs', 'Rrs'],
  '6.1': ['L', 'R', 'C', 'LFE', 'Cs', 'Ls', 'Rs'],
  '7.1': ['L', 'R', 'C', 'LFE', 'Lss', 'Rss', 'Lrs', 'Rrs'],
  '5.1.2': ['L', 'R', 'C', 'LFE', 'Ls', 'Rs', 'Ltm', 'Rtm'],
  '7.0.2': ['L', 'R', 'C', 'Lss', 'Rss', 'Lrs', 'Rrs', 'Ltm', 'Rtm'],
  '5.0.4': ['L', 'R', 'C', 'Ls', 'Rs', 'Ltf', 'Rtf', 'Ltr', 'Rtr'],
  '7.1.2': ['L', 'R', 'C', 'LFE', 'Lss', 'Rss', 'Lrs', 'Rrs', 'Ltm', 'Rtm'],
  '5.1.4': ['L', 'R', 'C', 'LFE', 'Ls', 'Rs', 'Ltf', 'Rtf', 'Ltr', 'Rtr'],
  '7.0.4': ['L', 'R', 'C', 'Lss', 'Rss', 'Lrs', 'Rrs', 'Ltf', 'Rtf', 'Ltr', 'Rtr'],
  '7.1.4': ['L', 'R', 'C', 'LFE', 'Lss', 'Rss', 'Lrs', 'Rrs', 'Ltf', 'Rtf', 'Ltr', 'Rtr'],
  '9.1.2': ['L', 'R', 'C', 'LFE', 'Lss', 'Rss', 'Lrs', 'Rrs', 'Lw', 'Rw', 'Ltm', 'Rtm'],
  '9.0.4': ['L', 'R', 'C', 'Lss', 'Rss', 'Lrs', 'Rrs', 'Lw', 'Rw', 'Ltf', 'Rtf', 'Ltr', 'Rtr'],
  '9.1.4': ['L', 'R', 'C', 'LFE', 'Lss', 'Rss', 'Lrs', 'Rrs', 'Lw', 'Rw', 'Ltf', 'Rtf', 'Ltr', 'Rtr'],
  '7.1.6': ['L', 'R', 'C', 'LFE', 'Lss', 'Rss', 'Lrs', 'Rrs', 'Ltf', 'Rtf', 'Ltm', 'Rtm', 'Ltr', 'Rtr'],
  // prettier-ignore
  '9.0.6': ['L', 'R', 'C', 'Lss', 'Rss', 'Lrs', 'Rrs', 'Lw', 'Rw', 'Ltf', 'Rtf', 'Ltm', 'Rtm', 'Ltr', 'Rtr'],
  // prettier-ignore
  '9.1.6': ['L', 'R', 'C', 'LFE', 'Lss', 'Rss', 'Lrs', 'Rrs', 'Lw', 'Rw', 'Ltf', 'Rtf', 'Ltm', 'Rtm', 'Ltr', 'Rtr'],
} satisfies Record<string, ChannelLabel[]>;

export type LayoutName = keyof typeof LAYOUTS;

export const LAYOUT_NAMES = Object.keys(LAYOUTS) as LayoutName[];

const HEIGHT_LABELS: readonly ChannelLabel[] = ['Ltf', 'Rtf', 'Ltm', 'Rtm', 'Ltr', 'Rtr'];

export function findLayouts(channelCount: number): LayoutName[] {
  return LAYOUT_NAMES.filter((name) => LAYOUTS[name].length === channelCount);
}

/** Returns a name such as `5.1` or `7.1.4`, or an empty string for no labels. A repeated label counts once. */
export function getLayoutName(labels: readonly ChannelLabel[]): string {
  const distinctLabels = [...new Set(labels)];
  if (distinctLabels.length === 0) return '';
  const lfeCount = distinctLabels.includes('LFE') ? 1 : 0;
  const heightCount = distinctLabels.filter((label) => HEIGHT_LABELS.includes(label)).length;
  const name = `${distinctLabels.length - lfeCount - heightCount}.${lfeCount}`;
  return heightCount > 0 ? `${name}.${heightCount}` : name;
}
