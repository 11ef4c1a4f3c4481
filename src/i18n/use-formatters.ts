import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from './formatters';

const formattersByLanguage = new Map<string, Formatters>();

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const formatters = formattersByLanguage.get(i18n.language) ?? createFormatters(i18n.language, t);
  formattersByLanguage.set(i18n.language, formatters);
  return formatters;
}
