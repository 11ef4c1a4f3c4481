import { createI18n } from '@/i18n/create-i18n';
import { createFormatters } from '@/i18n/formatters';

export function createWording() {
  const { t } = createI18n('en');
  return { t, formatters: createFormatters('en', t) };
}

/** Replaces no-break spaces, so that an expected text can be typed. */
export const normalizeSpaces = (text: string) => text.replaceAll('\u00a0', ' ');
