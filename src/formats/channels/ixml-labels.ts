import { createAmbisonicsError } from '../format-errors';
import type { StatedLabel } from './resolve-labels';

/** Lower-case track names of Nuendo, Pro Tools and the iXML function dictionary. */
const TRACK_NAMES: readonly [StatedLabel, ...string[]][] = [
  ['L', 'l', 'left', 'fl'],
  ['R', 'r', 'right', 'fr'],
  ['C', 'c', 'center', 'centre', 'fc'],
  ['LFE', 'lfe'],
  ['Ls', 'ls'],
  ['Rs', 'rs'],
  ['Lss', 'lss', 'sl'],
  ['Rss', 'rss', 'sr'],
  ['Lrs', 'lrs', 'lsr', 'bl'],
  ['Rrs', 'rrs', 'rsr', 'br'],
  ['Cs', 'cs', 's'],
  ['Lc', 'lc'],
  ['Rc', 'rc'],
  ['Lw', 'lw'],
  ['Rw', 'rw'],
  ['Ltf', 'ltf', 'tl', 'tfl'],
  ['Rtf', 'rtf', 'tr', 'tfr'],
  ['Ltm', 'ltm', 'lts', 'tsl'],
  ['Rtm', 'rtm', 'rts', 'tsr'],
  ['Ltr', 'ltr', 'trl'],
  ['Rtr', 'rtr', 'trr'],
];

const B_FORMAT_NAMES = ['w', 'x', 'y', 'z'];

function getElementText(xml: string, elementName: string): string {
  return new RegExp(`<${elementName}>([^<]*)<`).exec(xml)?.[1].trim() ?? '';
}

/** Returns the FUNCTION and NAME of each track in interleave order, without a suffix such as `-GENERIC`. */
function readTrackNames(xml: string): string[][] {
  return xml
    .split('<TRACK>')
    .slice(1)
    .map((text) => text.split('</TRACK>')[0])
    .sort(
      (first, second) =>
        Number(getElementText(first, 'INTERLEAVE_INDEX')) -
        Number(getElementText(second, 'INTERLEAVE_INDEX')),
    )
    .map((track) =>
      ['FUNCTION', 'NAME'].map((name) => getElementText(track, name).split('-')[0].toLowerCase()),
    );
}

/**
 * Returns no labels unless every track has a speaker name, because recorders write free text there. The text
 * is matched, not parsed: recorders also write iXML that is not well-formed.
 */
export function readIxmlLabels(xml: string): StatedLabel[] {
  const tracks = readTrackNames(xml);
  const names = tracks.flat();
  if (names.includes('acn0') || B_FORMAT_NAMES.every((name) => names.includes(name))) {
    throw createAmbisonicsError('an iXML track name');
  }
  const labels = tracks.map(
    (track) =>
      TRACK_NAMES.find(([, ...aliases]) => track.some((name) => aliases.includes(name)))?.[0] ?? null,
  );
  return labels.includes(null) ? [] : labels;
}
