import type { LayoutOrigin } from '../probed-media';
import type { ChannelLabel } from '../speakers';
import { findLayouts, LAYOUTS } from './layouts';

/** A speaker as a file names it. `Lc` and `Rc` are the extra front pair; null is a speaker without a label. */
export type StatedLabel = ChannelLabel | 'Lc' | 'Rc' | null;

export interface ResolvedLabels {
  labels: ChannelLabel[];
  origin: LayoutOrigin;
}

type Renaming = Partial<Record<NonNullable<StatedLabel>, ChannelLabel>>;

/** Formats disagree on the surround names, but not on which of two pairs is the rear one. */
function getSurroundRenaming(labels: readonly StatedLabel[]): Renaming {
  const pairCount = (['Ls', 'Lss', 'Lrs'] as const).filter((label) => labels.includes(label)).length;
  if (pairCount === 1) return { Lss: 'Ls', Rss: 'Rs', Lrs: 'Ls', Rrs: 'Rs' };
  if (pairCount !== 2) return {};
  return labels.includes('Lss') ? { Ls: 'Lrs', Rs: 'Rrs' } : { Ls: 'Lss', Rs: 'Rss' };
}

/**
 * In 9.1 layouts, Nuendo stores the wide speakers as Lc and Rc. In a cinema 7.1 layout, Lc and Rc are the
 * inner pair, at 30 degrees, and L and R are the outer pair (ISO/IEC 23091-3, configuration 7).
 */
function getFrontRenaming(labels: readonly StatedLabel[]): Renaming {
  if (!labels.includes('Lc')) return {};
  const isNineChannelBed = labels.includes('Lss') && labels.includes('Lrs');
  return isNineChannelBed ? { Lc: 'Lw', Rc: 'Rw' } : { Lc: 'L', Rc: 'R', L: 'Lw', R: 'Rw' };
}

function renameLabels(labels: readonly StatedLabel[], renaming: Renaming): StatedLabel[] {
  return labels.map((label) => (label === null ? null : (renaming[label] ?? label)));
}

/** Returns one entry per channel: its label, or null where the stated one is missing or repeated. */
function normalizeLabels(stated: readonly StatedLabel[], channelCount: number): (ChannelLabel | null)[] {
  const present = Array.from({ length: channelCount }, (_, index) => stated[index] ?? null);
  const withSurrounds = renameLabels(present, getSurroundRenaming(present));
  const labels = renameLabels(withSurrounds, getFrontRenaming(withSurrounds));
  return labels.map((label, index) =>
    label === 'Lc' || label === 'Rc' || labels.indexOf(label) !== index ? null : label,
  );
}

/** Takes the missing labels from the first layout that contains the known ones. */
function completeLabels(partial: readonly (ChannelLabel | null)[]): ChannelLabel[] {
  const layouts: ChannelLabel[][] = findLayouts(partial.length).map((name) => LAYOUTS[name]);
  const layout = layouts.find((labels) => partial.every((label) => label === null || labels.includes(label)));
  const candidates: ChannelLabel[] = layout ?? ['Ltm', 'Rtm', ...LAYOUTS['9.1.6']];
  const unused = [...new Set(candidates)].filter((label) => !partial.includes(label));
  let unusedIndex = 0;
  return partial.map((label) => label ?? unused[unusedIndex++]);
}

/**
 * `statements` are the label lists found in a file, by descending precedence. The first that names any
 * channel applies, and a later one that agrees with it names the rest. Channels that remain are assumed.
 */
export function resolveLabels(
  channelCount: number,
  statements: readonly (readonly StatedLabel[])[],
): ResolvedLabels {
  if (channelCount === 1) return { labels: [...LAYOUTS['1.0']], origin: 'file' };
  const candidates = statements.map((stated) => normalizeLabels(stated, channelCount));
  const primary =
    candidates.find((labels) => labels.some((label) => label !== null)) ?? normalizeLabels([], channelCount);
  const complete = candidates.find((labels) =>
    labels.every((label, index) => label !== null && (primary[index] ?? label) === label),
  );
  return {
    labels: completeLabels(complete ?? primary),
    origin: complete || channelCount === 2 ? 'file' : 'assumed',
  };
}
