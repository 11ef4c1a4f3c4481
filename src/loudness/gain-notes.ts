import { formatLevel, type Wording } from './figures';
import type { GainPlan } from './gain-plan';

/** A smaller difference would be shown as 0.0. */
const MIN_SHOWN_DB = 0.05;

interface GainContext {
  targetLufs: number;
  isMeasured: boolean;
}

/** Returns sentences that say which gain is applied and why. */
export function listGainNotes(
  { loudnessGainDb, headroomTrimDb, reason, shortfallLu }: GainPlan,
  { targetLufs, isMeasured }: GainContext,
  { t, formatters }: Wording,
): string[] {
  const target = formatLevel(formatters, targetLufs, 'LUFS', 0);
  const notes: string[] = [
    t(`info.gain.${reason}`, { gain: formatLevel(formatters, loudnessGainDb, 'dB'), target }),
  ];
  if (headroomTrimDb <= -MIN_SHOWN_DB) {
    const trim = formatLevel(formatters, headroomTrimDb, 'dB');
    notes.push(t(isMeasured ? 'info.gain.trim' : 'info.gain.provisionalTrim', { trim }));
  }
  if (shortfallLu >= MIN_SHOWN_DB) {
    notes.push(t('info.gain.shortfall', { shortfall: formatLevel(formatters, shortfallLu, 'LU'), target }));
  }
  return notes;
}
