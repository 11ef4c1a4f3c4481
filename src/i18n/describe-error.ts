import type { TFunction } from 'i18next';

import type { AppError } from '@/errors/app-error';

/** Returns one plain line on the cause of `error`. */
export function describeError(t: TFunction, error: AppError): string {
  return t(`errors.${error.code}`, { replace: error.details });
}
