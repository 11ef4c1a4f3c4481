import { createI18n } from '../create-i18n';
import { createFormatters } from '../formatters';
import type { Language } from '../languages';

const getFormatters = (language: Language) => createFormatters(language, createI18n(language).t);

describe('formatNumber', () => {
  it('uses the decimal separator of the language and a true minus sign', () => {
    expect(getFormatters('de').formatNumber(-16.04, { fractionDigits: 1 })).toBe('−16,0');
  });

  it('signs a positive value on request', () => {
    expect(getFormatters('en').formatNumber(3, { fractionDigits: 1, isSigned: true })).toBe('+3.0');
  });

  it('gives no sign to a value that rounds to zero', () => {
    expect(getFormatters('en').formatNumber(-0.04, { fractionDigits: 1, isSigned: true })).toBe('0.0');
  });

  it.each([null, NaN, -Infinity])('shows a dash for %s', (value) => {
    expect(getFormatters('en').formatNumber(value)).toBe('–');
  });

  it('isolates a negative number in Arabic, so that its sign stays on the left', () => {
    expect(getFormatters('ar').formatNumber(-16)).toBe('\u2066−16\u2069');
  });
});

it.each([
  [0, '0:00'],
  [65_900, '1:05'],
  [3_725_000, '1:02:05'],
  [-146_000, '−2:26'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(getFormatters('en').formatDuration(durationMs)).toBe(expected);
});

it.each([
  [12_300, '12 kB'],
  [38_200_000, '38.2 MB'],
  [640_000_000, '640 MB'],
  [5_400_000_000, '5.4 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(getFormatters('en').formatByteCount(byteCount)).toBe(expected);
});
