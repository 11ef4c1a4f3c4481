import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/use-formatters';

export function useFormatBitrate(): (kbps: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (kbps) =>
    kbps < 1000
      ? t('video.kilobitsPerSecond', { value: formatNumber(kbps) })
      : t('video.megabitsPerSecond', { value: formatNumber(kbps / 1000, { fractionDigits: 1 }) });
}
