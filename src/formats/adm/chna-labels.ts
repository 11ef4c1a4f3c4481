import type { StatedLabel } from '../channels/resolve-labels';
import { createAmbisonicsError } from '../format-errors';
import { resolveSpeaker } from './adm-speakers';
import { parseChna } from './parse-chna';

/** Labels the tracks of a file that has `chna` without `axml`, and so can only use the common definitions. */
export function readChnaLabels(bytes: Uint8Array, trackCount: number): StatedLabel[] {
  const labels: StatedLabel[] = [];
  for (const { trackIndex, formatId } of parseChna(bytes, trackCount)) {
    const typeLabel = formatId.slice(3, 7);
    if (typeLabel === '0004') throw createAmbisonicsError(`the chna format ${formatId}`);
    if (typeLabel === '0001')
      labels[trackIndex] = resolveSpeaker(formatId.slice(0, 11), undefined)?.label ?? null;
  }
  return labels;
}
