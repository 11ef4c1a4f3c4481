import type { AudioFormat } from '@/library/work';

import type { Measurement } from './measurement';

export type DeliveryStandard = 'immersiveMusic' | 'ebuR128';
export type DeliveryQuantity = 'loudness' | 'truePeak' | 'sampleRate' | 'bitDepth';

/** In LUFS, dBTP, Hz or bits, by the quantity. */
export type DeliveryLimit = { maximum: number } | { target: number; tolerance: number };

export interface DeliveryCriterion {
  quantity: DeliveryQuantity;
  /** Null for a figure that is undefined, which fails. */
  value: number | null;
  limit: DeliveryLimit;
  isPassed: boolean;
}

export interface DeliveryResult {
  standard: DeliveryStandard;
  criteria: DeliveryCriterion[];
  isPassed: boolean;
}

function isWithinLimit(value: number, limit: DeliveryLimit): boolean {
  return 'maximum' in limit ? value <= limit.maximum : Math.abs(value - limit.target) <= limit.tolerance;
}

function checkCriterion(
  quantity: DeliveryQuantity,
  value: number | null,
  limit: DeliveryLimit,
): DeliveryCriterion {
  return { quantity, value, limit, isPassed: value !== null && isWithinLimit(value, limit) };
}

function createResult(standard: DeliveryStandard, criteria: DeliveryCriterion[]): DeliveryResult {
  return { standard, criteria, isPassed: criteria.every((criterion) => criterion.isPassed) };
}

export function checkImmersiveMusic({ surroundRender }: Measurement, format: AudioFormat): DeliveryResult {
  return createResult('immersiveMusic', [
    checkCriterion('loudness', surroundRender.integratedLufs, { maximum: -18 }),
    checkCriterion('truePeak', surroundRender.truePeakDbtp, { maximum: -1 }),
    checkCriterion('sampleRate', format.sampleRate, { target: 48_000, tolerance: 0 }),
    checkCriterion('bitDepth', format.bitDepth, { target: 24, tolerance: 0 }),
  ]);
}

export function checkEbuR128({ integratedLufs, truePeakDbtp }: Measurement): DeliveryResult {
  return createResult('ebuR128', [
    checkCriterion('loudness', integratedLufs, { target: -23, tolerance: 0.5 }),
    checkCriterion('truePeak', truePeakDbtp, { maximum: -1 }),
  ]);
}
