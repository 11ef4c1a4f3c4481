import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/runtime/runtime-context';

/** Tells the user about each work that the queue skips. */
export function useFailureNotices(): void {
  const { t } = useTranslation();
  const { playback, notices } = useRuntime();
  useEffect(
    () =>
      playback.subscribeToFailures(({ work, error }) =>
        notices.show({ text: t('player.skipped', { title: work.title }), error }),
      ),
    [notices, playback, t],
  );
}
