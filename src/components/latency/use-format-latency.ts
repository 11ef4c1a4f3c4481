import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/use-formatters';

export function useFormatLatency(): (latencyMs: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (latencyMs) => t('units.milliseconds', { value: formatNumber(latencyMs) });
}
