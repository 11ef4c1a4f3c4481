import type { ChannelLabel } from '../speakers';
import type { CodecConfig } from './codec-config';

/**
 * The order in which a decoder delivers channels. `bitstream` is the order of the codec (Core Audio). `wav`
 * is the order of the WAV channel mask (FFmpeg and Chromium). `fdk` is Android's AAC decoder.
 */
export type DecoderChannelOrder = 'bitstream' | 'wav' | 'fdk';

interface ChannelOrders {
  bitstream: ChannelLabel[];
  wav: ChannelLabel[];
  /** Where it differs from `wav`. */
  fdk?: ChannelLabel[];
}

const AAC_7_1: ChannelOrders = {
  bitstream: ['C', 'L', 'R', 'Lss', 'Rss', 'Lrs', 'Rrs', 'LFE'],
  wav: ['L', 'R', 'C', 'LFE', 'Lrs', 'Rrs', 'Lss', 'Rss'],
};
const ALAC_7_1: ChannelOrders = {
  bitstream: ['C', 'L', 'R', 'Lw', 'Rw', 'Ls', 'Rs', 'LFE'],
  wav: ['Lw', 'Rw', 'C', 'LFE', 'Ls', 'Rs', 'L', 'R'],
};

/** By AAC channel configuration. */
const CONFIGURATIONS: Partial<Record<number, ChannelOrders>> = {
  3: { bitstream: ['C', 'L', 'R'], wav: ['L', 'R', 'C'] },
  4: { bitstream: ['C', 'L', 'R', 'Cs'], wav: ['L', 'R', 'C', 'Cs'] },
  5: { bitstream: ['C', 'L', 'R', 'Ls', 'Rs'], wav: ['L', 'R', 'C', 'Ls', 'Rs'] },
  6: { bitstream: ['C', 'L', 'R', 'Ls', 'Rs', 'LFE'], wav: ['L', 'R', 'C', 'LFE', 'Ls', 'Rs'] },
  // The standard has two front pairs here, but encoders store ordinary 7.1, and FFmpeg reads it so.
  7: { ...AAC_7_1, fdk: ['Lss', 'Rss', 'C', 'LFE', 'Lrs', 'Rrs', 'L', 'R'] },
  11: { bitstream: ['C', 'L', 'R', 'Ls', 'Rs', 'Cs', 'LFE'], wav: ['L', 'R', 'C', 'LFE', 'Ls', 'Rs', 'Cs'] },
  12: AAC_7_1,
  14: {
    bitstream: ['C', 'L', 'R', 'Ls', 'Rs', 'LFE', 'Ltf', 'Rtf'],
    wav: ['L', 'R', 'C', 'LFE', 'Ls', 'Rs', 'Ltf', 'Rtf'],
  },
};

function findChannelOrders({
  codec,
  channelCount,
  channelConfiguration,
}: CodecConfig): ChannelOrders | undefined {
  if (channelConfiguration !== 0) return CONFIGURATIONS[channelConfiguration];
  if (channelCount === 8) return codec === 'alac' ? ALAC_7_1 : AAC_7_1;
  if (channelCount === 7) return CONFIGURATIONS[11];
  return channelCount <= 6 ? CONFIGURATIONS[channelCount] : undefined;
}

/** Returns the labels in `wav` order, which is the order of a program's tracks. Empty for mono and stereo. */
export function getTrackLabels(config: CodecConfig): ChannelLabel[] {
  return findChannelOrders(config)?.wav ?? [];
}

/** Returns the channel in which a decoder with `order` delivers the program's track `trackIndex`. */
export function getDecodedChannelIndex(
  config: CodecConfig,
  order: DecoderChannelOrder,
  trackIndex: number,
): number {
  const orders = findChannelOrders(config);
  return orders ? (orders[order] ?? orders.wav).indexOf(orders.wav[trackIndex]) : trackIndex;
}
