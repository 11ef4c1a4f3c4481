import { useTranslation } from 'react-i18next';

import { describeError } from '@/i18n/describe-error';

import { usePlayback } from './use-playback';

export interface PlaybackProblem {
  kind: 'error' | 'offline' | 'slowLink' | 'buffering';
  text: string;
}

/** Returns why the current work is silent although the user wants it to play, or null. */
export function usePlaybackProblem(): PlaybackProblem | null {
  const { t } = useTranslation();
  const error = usePlayback((state) => state.error);
  const obstacle = usePlayback((state) => state.inputStatus?.obstacle);
  const isWaiting = usePlayback((state) => state.isPlaying && state.isBuffering);
  if (error) return { kind: error.code === 'offline' ? 'offline' : 'error', text: describeError(t, error) };
  if (obstacle === 'offline') return { kind: 'offline', text: t('errors.offline') };
  if (obstacle === 'slowLink') return { kind: 'slowLink', text: t('player.slowLink') };
  return isWaiting ? { kind: 'buffering', text: t('player.buffering') } : null;
}
