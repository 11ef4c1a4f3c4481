import type { AudioSource } from '@/formats/audio-program';
import type { AudioFormat } from '@/library/work';

import {
  checkEbuR128,
  checkImmersiveMusic,
  type DeliveryCriterion,
  type DeliveryQuantity,
  type DeliveryResult,
} from './delivery-check';
import { formatLevel, listFigures, type Figure, type Wording } from './figures';
import type { Measurement } from './measurement';

/** Verdicts use the stored hundredths, so a figure that misses its limit must not be rounded onto it. */
const FRACTION_DIGITS = 2;

export interface CriterionSummary {
  label: string;
  value: string;
  limit: string;
  isPassed: boolean;
}

export interface StandardSummary {
  title: string;
  note: string | null;
  isPassed: boolean;
  criteria: CriterionSummary[];
}

/** The translated content that the delivery check screen and its report share. */
export interface DeliverySummary {
  figures: Figure[];
  renderNote: string | null;
  maxShortTermLoudness: string;
  highestPeak: { timeMs: number; description: string } | null;
  standards: StandardSummary[];
  silentSources: string[];
}

interface DeliveryInput {
  measurement: Measurement;
  format: AudioFormat;
  sources: readonly AudioSource[];
}

function formatQuantity(quantity: DeliveryQuantity, value: number | null, wording: Wording): string {
  const { t, formatters } = wording;
  if (value === null) return formatters.formatNumber(null);
  if (quantity === 'bitDepth') return t('delivery.bits', { value: formatters.formatNumber(value) });
  if (quantity === 'sampleRate') return t('delivery.hertz', { value: formatters.formatNumber(value) });
  return formatLevel(formatters, value, quantity === 'loudness' ? 'LUFS' : 'dBTP', FRACTION_DIGITS);
}

function describeLimit({ quantity, limit }: DeliveryCriterion, wording: Wording): string {
  const { t, formatters } = wording;
  const unit = quantity === 'loudness' ? 'LUFS' : 'dBTP';
  if ('maximum' in limit)
    return t('delivery.atMost', { value: formatLevel(formatters, limit.maximum, unit, 0) });
  if (limit.tolerance === 0)
    return t('delivery.exactly', { value: formatQuantity(quantity, limit.target, wording) });
  return t('delivery.within', {
    value: formatLevel(formatters, limit.target, unit, 0),
    tolerance: formatLevel(formatters, limit.tolerance, 'LU'),
  });
}

function summarizeStandard(
  { standard, criteria, isPassed }: DeliveryResult,
  wording: Wording,
): StandardSummary {
  const { t } = wording;
  return {
    title: standard === 'ebuR128' ? 'EBU R128' : t('delivery.immersiveMusic'),
    note: standard === 'ebuR128' ? null : t('delivery.estimateNote'),
    isPassed,
    criteria: criteria.map((criterion) => ({
      label: t(`loudness.figures.${criterion.quantity}`),
      value: formatQuantity(criterion.quantity, criterion.value, wording),
      limit: describeLimit(criterion, wording),
      isPassed: criterion.isPassed,
    })),
  };
}

export function summarizeDelivery(
  { measurement, format, sources }: DeliveryInput,
  wording: Wording,
): DeliverySummary {
  const { t, formatters } = wording;
  const { highestPeak, shortTermLufs, truePeakDbtp } = measurement;
  const maxShortTermLufs = Math.max(...shortTermLufs.map((lufs) => lufs ?? -Infinity));
  const silentIndices = new Set(measurement.silentSourceIndices);
  return {
    figures: listFigures(measurement),
    renderNote: measurement.isMeasuredOnRender ? t('loudness.measuredOnRender') : null,
    maxShortTermLoudness: formatLevel(formatters, maxShortTermLufs, 'LUFS'),
    highestPeak: highestPeak && {
      timeMs: highestPeak.timeMs,
      description: t('delivery.peakDescription', {
        level: formatLevel(formatters, truePeakDbtp, 'dBTP', FRACTION_DIGITS),
        time: formatters.formatDuration(highestPeak.timeMs),
        channel: highestPeak.channel,
      }),
    },
    standards: [checkImmersiveMusic(measurement, format), checkEbuR128(measurement)].map((result) =>
      summarizeStandard(result, wording),
    ),
    silentSources: sources.flatMap(({ name }, index) =>
      silentIndices.has(index) ? [`${index + 1} · ${name}`] : [],
    ),
  };
}
