import type { TFunction } from 'i18next';

import type { Formatters } from '@/i18n/formatters';

import { computePlrLu, type Measurement } from './measurement';

/** These symbols are the same in every language. */
export type LevelUnit = 'LUFS' | 'dBTP' | 'LU' | 'dB';

export interface Wording {
  t: TFunction;
  formatters: Formatters;
}

export interface Figure {
  name: 'loudness' | 'truePeak' | 'peakToLoudness' | 'loudnessRange';
  value: number | null;
  unit: LevelUnit;
}

/** Returns the four headline figures. Without a measurement, every value is null. */
export function listFigures(measurement: Measurement | null): Figure[] {
  return [
    { name: 'loudness', value: measurement && measurement.integratedLufs, unit: 'LUFS' },
    { name: 'truePeak', value: measurement && measurement.truePeakDbtp, unit: 'dBTP' },
    { name: 'peakToLoudness', value: measurement && computePlrLu(measurement), unit: 'LU' },
    { name: 'loudnessRange', value: measurement && measurement.lraLu, unit: 'LU' },
  ];
}

/** A gain or a peak above full scale shows its plus sign. An undefined level is a dash. */
export function formatLevelNumber(
  formatters: Formatters,
  value: number | null,
  unit: LevelUnit,
  fractionDigits = 1,
): string {
  return formatters.formatNumber(value, { fractionDigits, isSigned: unit !== 'LU' });
}

/** Appends the unit, except to a dash. */
export function formatLevel(
  formatters: Formatters,
  value: number | null,
  unit: LevelUnit,
  fractionDigits = 1,
): string {
  const number = formatLevelNumber(formatters, value, unit, fractionDigits);
  return Number.isFinite(value) ? `${number}\u00a0${unit}` : number;
}
