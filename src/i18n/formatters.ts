import type { TFunction } from 'i18next';

import { isolateLeftToRight } from './bidirectional-text';
import { isRightToLeft } from './languages';

export interface NumberOptions {
  fractionDigits?: number;
  /** Shows `+` before a positive value. */
  isSigned?: boolean;
}

export interface Formatters {
  /** Returns a dash for null, NaN and infinity. */
  formatNumber(value: number | null, options?: NumberOptions): string;
  /** `1:05` or `1:02:05`; a negative duration gets a minus sign. */
  formatDuration(durationMs: number): string;
  /** In decimal units, as both systems' storage screens count. */
  formatByteCount(byteCount: number): string;
  /** `fraction` is from 0 to 1. */
  formatPercent(fraction: number): string;
}

const MINUS_SIGN = '\u2212';
const NO_VALUE = '\u2013';
const BYTE_UNITS = ['kilobytes', 'megabytes', 'gigabytes'] as const;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createFormatters(language: string, t: TFunction): Formatters {
  // Constructing a NumberFormat is slow on Hermes, and meters format many values per second.
  const formatsByFractionDigits: Intl.NumberFormat[] = [];
  // Latin digits in every language match the time codes and unit symbols beside them.
  const locale = `${language}-u-nu-latn`;
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });

  /** Keeps a sign on the left of its digits in right-to-left text. */
  function prependSign(sign: string, digits: string): string {
    return sign && isRightToLeft(language) ? isolateLeftToRight(sign + digits) : `${sign}${digits}`;
  }

  function formatNumber(value: number | null, options: NumberOptions = {}): string {
    if (value === null || !Number.isFinite(value)) return NO_VALUE;
    const { fractionDigits = 0, isSigned = false } = options;
    formatsByFractionDigits[fractionDigits] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    const rounded = Number(value.toFixed(fractionDigits));
    const positiveSign = isSigned && rounded > 0 ? '+' : '';
    const digits = formatsByFractionDigits[fractionDigits].format(Math.abs(rounded));
    return prependSign(rounded < 0 ? MINUS_SIGN : positiveSign, digits);
  }

  function formatDuration(durationMs: number): string {
    const totalSeconds = Math.floor(Math.abs(durationMs) / 1000);
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const leadingPart = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : String(minutes);
    return prependSign(durationMs < 0 ? MINUS_SIGN : '', `${leadingPart}:${padTwoDigits(totalSeconds % 60)}`);
  }

  function formatByteCount(byteCount: number): string {
    const exponent = byteCount >= 1e9 ? 3 : byteCount >= 1e6 ? 2 : 1;
    const value = byteCount / 1000 ** exponent;
    const fractionDigits = exponent > 1 && value < 100 ? 1 : 0;
    return t(`units.${BYTE_UNITS[exponent - 1]}`, { value: formatNumber(value, { fractionDigits }) });
  }

  return {
    formatNumber,
    formatDuration,
    formatByteCount,
    formatPercent: (fraction) => percentFormat.format(fraction),
  };
}
