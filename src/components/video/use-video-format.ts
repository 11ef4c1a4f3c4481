import { useTranslation } from 'react-i18next';

import { useVideoActuals } from './use-video-actuals';

/** Returns the tallest probed picture of a work as `1080p H.264`, or null if none has been probed. */
export function useVideoFormat(workId: string): string | null {
  const { t } = useTranslation();
  const actual = useVideoActuals(workId).rows.at(0);
  return actual ? `${t('video.size.height', { height: actual.height })} ${actual.codec}` : null;
}
