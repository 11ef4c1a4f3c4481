import type { AudioFormat, Credit, WorkKind } from '@/library/work';

import type { AudioProgram } from './audio-program';
import type { ChannelLabel } from './speakers';

/** Where the channel labels come from. `assumed` means that only the channel count is known. */
export type LayoutOrigin = 'file' | 'assumed' | 'user';

export interface MediaTags {
  title: string | null;
  artist: string | null;
  album: string | null;
  trackNumber: number | null;
  genre: string | null;
  year: number | null;
  credits: Credit[];
}

export const EMPTY_TAGS: MediaTags = {
  title: null,
  artist: null,
  album: null,
  trackNumber: null,
  genre: null,
  year: null,
  credits: [],
};

/** What a container says about its audio. */
export interface AudioDescription {
  kind: WorkKind;
  program: AudioProgram;
  format: AudioFormat;
  /** Such as `2.0` or `7.1.4`. For an object work, the layout of its bed, or empty without a bed. */
  channelLayout: string;
  /** In file order. For an object work, the channels of its beds. */
  channelLabels: ChannelLabel[];
  layoutOrigin: LayoutOrigin;
  objectCount: number;
  /** ADM element names, such as `diffuse`, that the file uses and the renderer does not apply. */
  ignoredAdmParameters: string[];
}

export interface ProbedMedia extends AudioDescription {
  tags: MediaTags;
  /** The encoded image, as the file holds it. */
  artwork: Uint8Array | null;
}

export interface ProbeOptions {
  signal?: AbortSignal;
  /** Reports a fraction from 0 to 1 during a long scan. */
  onProgress?: (fraction: number) => void;
}
