import { createView } from '../bytes';
import { createAmbisonicsError } from '../format-errors';
import { getMaskLabels, MASK_LABELS } from './channel-mask';
import { LAYOUTS } from './layouts';
import type { StatedLabel } from './resolve-labels';

const USE_DESCRIPTIONS_TAG = 0;
const USE_BITMAP_TAG = 1;
const AMBISONIC_TAGS = [107, 190, 191];
const HEADER_BYTE_COUNT = 12;
const DESCRIPTION_BYTE_COUNT = 20;

/** Keyed by the upper 16 bits of the layout tag. */
const TAG_LABELS: Record<number, readonly StatedLabel[] | undefined> = {
  108: LAYOUTS['4.0'],
  109: ['L', 'R', 'Ls', 'Rs', 'C'],
  110: ['L', 'R', 'Ls', 'Rs', 'C', 'Cs'],
  112: ['L', 'R', 'Ls', 'Rs', 'Ltf', 'Rtf', 'Ltr', 'Rtr'],
  113: LAYOUTS['3.0'],
  114: ['C', 'L', 'R'],
  115: ['L', 'R', 'C', 'Cs'],
  116: ['C', 'L', 'R', 'Cs'],
  117: LAYOUTS['5.0'],
  118: ['L', 'R', 'Ls', 'Rs', 'C'],
  119: ['L', 'C', 'R', 'Ls', 'Rs'],
  120: ['C', 'L', 'R', 'Ls', 'Rs'],
  121: LAYOUTS['5.1'],
  122: ['L', 'R', 'Ls', 'Rs', 'C', 'LFE'],
  123: ['L', 'C', 'R', 'Ls', 'Rs', 'LFE'],
  124: ['C', 'L', 'R', 'Ls', 'Rs', 'LFE'],
  125: ['L', 'R', 'C', 'LFE', 'Ls', 'Rs', 'Cs'],
  126: ['L', 'R', 'C', 'LFE', 'Ls', 'Rs', 'Lc', 'Rc'],
  127: ['C', 'Lc', 'Rc', 'L', 'R', 'Ls', 'Rs', 'LFE'],
  128: LAYOUTS['7.1'],
  129: ['L', 'R', 'Ls', 'Rs', 'C', 'LFE', 'Lc', 'Rc'],
  131: ['L', 'R', 'Cs'],
  132: LAYOUTS['4.0'],
  133: LAYOUTS['2.1'],
  135: LAYOUTS['4.1'],
  136: LAYOUTS['3.1'],
  137: ['L', 'R', 'C', 'LFE', 'Cs'],
  139: ['L', 'R', 'Ls', 'Rs', 'C', 'Cs'],
  140: ['L', 'R', 'Lss', 'Rss', 'C', 'Lrs', 'Rrs'],
  141: ['C', 'L', 'R', 'Ls', 'Rs', 'Cs'],
  142: ['C', 'L', 'R', 'Ls', 'Rs', 'Cs', 'LFE'],
  143: ['C', 'L', 'R', 'Lss', 'Rss', 'Lrs', 'Rrs'],
  160: ['L', 'C', 'R', 'Lss', 'Rss', 'LFE', 'Lrs', 'Rrs'],
  183: ['C', 'L', 'R', 'Lss', 'Rss', 'Lrs', 'Rrs', 'LFE'],
  185: LAYOUTS['4.0'],
  186: LAYOUTS['5.0'],
  187: LAYOUTS['5.1'],
  188: LAYOUTS['6.1'],
  189: ['L', 'R', 'C', 'LFE', 'Lrs', 'Rrs', 'Lss', 'Rss'],
  192: LAYOUTS['7.1.4'],
  193: LAYOUTS['9.1.6'],
  194: LAYOUTS['5.1.2'],
  195: LAYOUTS['5.1.4'],
  196: LAYOUTS['7.1.2'],
};

/** Labels 1 to 18 follow the bits of the WAV mask, except that 5 and 6 are the sides when 33 and 34 exist. */
const DESCRIPTION_LABELS: Record<number, StatedLabel | undefined> = {
  5: 'Ls',
  6: 'Rs',
  33: 'Lrs',
  34: 'Rrs',
  35: 'Lw',
  36: 'Rw',
  49: 'Ltm',
  51: 'Rtm',
  52: 'Ltr',
  54: 'Rtr',
  55: 'Lss',
  56: 'Rss',
};

function getDescriptionLabel(labelId: number): StatedLabel {
  const isBFormat = labelId >= 200 && labelId <= 203;
  const isAcn = labelId === 500 || labelId >>> 16 === 2;
  if (isBFormat || isAcn) throw createAmbisonicsError(`channel label ${labelId}`);
  return DESCRIPTION_LABELS[labelId] ?? MASK_LABELS[labelId - 1] ?? null;
}

/** Reads the AudioChannelLayout structure of an AIFF `CHAN` or CAF `chan` chunk. */
export function readCoreAudioLabels(bytes: Uint8Array): readonly StatedLabel[] {
  if (bytes.length < HEADER_BYTE_COUNT) return [];
  const view = createView(bytes);
  const tag = view.getUint16(0);
  if (AMBISONIC_TAGS.includes(tag)) throw createAmbisonicsError(`channel layout tag ${tag}`);
  if (tag === USE_BITMAP_TAG) return getMaskLabels(view.getUint32(4));
  if (tag !== USE_DESCRIPTIONS_TAG) return TAG_LABELS[tag] ?? [];
  const descriptionCount = Math.floor((bytes.length - HEADER_BYTE_COUNT) / DESCRIPTION_BYTE_COUNT);
  return Array.from({ length: descriptionCount }, (_, index) =>
    getDescriptionLabel(view.getUint32(HEADER_BYTE_COUNT + index * DESCRIPTION_BYTE_COUNT)),
  );
}
