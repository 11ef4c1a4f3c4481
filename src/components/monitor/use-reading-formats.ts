import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/use-formatters';

interface ReadingFormats {
  formatAzimuth(degrees: number): string;
  formatElevation(degrees: number): string;
  formatDistance(meters: number): string;
  formatLevel(levelDb: number | null): string;
}

const MINUS_INFINITY = '\u2212\u221E';

type AngleKey = `monitor.degrees${'Left' | 'Right' | 'Up' | 'Down'}`;

/** Names the side of an angle in words, because tools disagree on the sign of azimuth. */
export function useReadingFormats(): ReadingFormats {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function formatAngle(degrees: number, positiveKey: AngleKey, negativeKey: AngleKey): string {
    const magnitude = Math.round(Math.abs(degrees));
    const value = formatNumber(magnitude);
    if (magnitude % 180 === 0) return t('monitor.degrees', { value });
    return t(degrees > 0 ? positiveKey : negativeKey, { value });
  }

  return {
    formatAzimuth: (degrees) => formatAngle(degrees, 'monitor.degreesLeft', 'monitor.degreesRight'),
    formatElevation: (degrees) => formatAngle(degrees, 'monitor.degreesUp', 'monitor.degreesDown'),
    formatDistance: (meters) => t('monitor.meters', { value: formatNumber(meters, { fractionDigits: 1 }) }),
    formatLevel: (levelDb) =>
      t('monitor.decibels', { value: levelDb === null ? MINUS_INFINITY : formatNumber(levelDb) }),
  };
}
