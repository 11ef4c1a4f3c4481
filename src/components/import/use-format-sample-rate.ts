import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/use-formatters';

/** Gives `48 kHz`, `44.1 kHz` or `11.025 kHz`. */
export function useFormatSampleRate(): (sampleRate: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (sampleRate) => {
    const fractionDigits = [1000, 100, 10, 1].findIndex((divisor) => sampleRate % divisor === 0);
    return t('format.kilohertz', { value: formatNumber(sampleRate / 1000, { fractionDigits }) });
  };
}
