import { decode } from 'saxen';

import { AppError } from '@/errors/app-error';
import { convertDbToAmplitude } from '@/math/scalars';

import { decodeLegacyText, encodeAscii } from '../bytes';

/** Far beyond any position, gain or time in seconds. Larger values would overflow the engine's floats. */
const MAX_MAGNITUDE = 1e9;

export function parseNumber(text: string, parameterName: string): number {
  const value = Number(text);
  if (!(Math.abs(value) < MAX_MAGNITUDE)) {
    throw new AppError(
      'corruptFile',
      `ADM ${parameterName} value "${text.slice(0, 40)}" is not a valid number`,
    );
  }
  return value;
}

/** Accepts `hh:mm:ss.fffff`, `hh:mm:ss.nnnnnSdddddd` (a fraction nnnnn/dddddd), `nnnnnSdddddd` and seconds. */
export function parseTimeMs(text: string): number {
  const fields = text.split(':');
  let secondsText = fields[fields.length - 1];
  let seconds = fields.length === 3 ? Number(fields[0]) * 3600 + Number(fields[1]) * 60 : 0;
  if (secondsText.includes('S')) {
    const [, whole = '0', numerator, denominator] = /^(?:(\d+)\.)?(\d+)S(\d+)$/.exec(secondsText) ?? [];
    seconds += Number(numerator) / Number(denominator);
    secondsText = whole;
  }
  seconds += Number(secondsText);
  if (!(seconds >= 0 && seconds < MAX_MAGNITUDE)) {
    throw new AppError('corruptFile', `ADM time "${text.slice(0, 40)}" is not valid`);
  }
  return seconds * 1000;
}

/** The largest linear gain that is applied: +40 dB. */
const MAX_GAIN = 100;

export function parseGain(text: string, gainUnit: string | undefined): number {
  if (gainUnit !== 'dB') return Math.min(Math.abs(parseNumber(text, 'gain')), MAX_GAIN);
  return /^\s*-inf/i.test(text) ? 0 : Math.min(convertDbToAmplitude(parseNumber(text, 'gain')), MAX_GAIN);
}

/** `text` holds one character per byte. */
export function decodeName(text: string): string {
  return decode(decodeLegacyText(encodeAscii(text))).trim();
}

/** The hexadecimal digits of an id appear in either case, even within one file. */
export function normalizeId(id: string): string {
  return id.trim().toUpperCase();
}
