import { LAYOUTS, type LayoutName } from '@/formats/channels/layouts';
import type { ChannelLabel } from '@/formats/speakers';
import { encodeInfoChunk, encodeWav } from '@/formats/wav/write-wav';

import { SAMPLE_ARTIST, SAMPLE_YEAR } from './object-mix';
import { SAMPLE_RATE } from './synthesis/generators';
import { masterTracks, mixTracks, renderReverb } from './synthesis/mixing';
import type { Part, Score } from './synthesis/score';

/** The `dwChannelMask` of each sample layout, and the channel order that it implies. */
const MASKED_LAYOUTS = {
  '2.0': { mask: 0x3, labels: LAYOUTS['2.0'] },
  '5.1': { mask: 0x3f, labels: LAYOUTS['5.1'] },
  '7.1.4': { mask: 0x2d63f, labels: 'L R C LFE Lrs Rrs Lss Rss Ltf Rtf Ltr Rtr'.split(' ') },
  '9.1.6': { mask: 0x2d6ff, labels: 'L R C LFE Lrs Rrs Lw Rw Lss Rss Ltf Rtf Ltr Rtr Ltm Rtm'.split(' ') },
} satisfies Partial<Record<LayoutName, { mask: number; labels: string[] }>>;

export interface ChannelMix {
  title: string;
  album: string;
  genre: string;
  layout: keyof typeof MASKED_LAYOUTS;
  score: Score;
  /** The notes of each part go to its channels in turn. */
  parts: (Part & { labels: ChannelLabel[] })[];
  reverbLabels: ChannelLabel[];
  peakDbfs: number;
}

export function encodeChannelMix(mix: ChannelMix): Uint8Array {
  const { score, reverbLabels } = mix;
  const dryStems = mix.parts.flatMap((part) =>
    score
      .renderRoundRobin(part, part.labels.length)
      .map((track, index) => ({ label: part.labels[index], track })),
  );
  const reverbTracks = renderReverb(mixTracks(dryStems.map(({ track }) => track)), reverbLabels.length, 0.1);
  const stems = [...dryStems, ...reverbTracks.map((track, index) => ({ label: reverbLabels[index], track }))];
  const { mask, labels } = MASKED_LAYOUTS[mix.layout];
  const channels = labels.map((label) =>
    mixTracks(stems.filter((stem) => stem.label === label).map(({ track }) => track)),
  );
  masterTracks(channels, mix.peakDbfs);
  const tags = {
    INAM: mix.title,
    IART: SAMPLE_ARTIST,
    IPRD: mix.album,
    IGNR: mix.genre,
    ICRD: `${SAMPLE_YEAR}`,
  };
  return encodeWav({
    sampleRate: SAMPLE_RATE,
    sampleFormat: 's16',
    channels,
    channelMask: mask,
    chunks: [encodeInfoChunk(tags)],
  });
}
