import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getAdjacentEntry } from '@/playback/queue';
import { useRuntime } from '@/runtime/runtime-context';
import { SPACING } from '@/theme/tokens';

import type { ControlVariant } from '../ui/control-colors';
import { IconButton } from '../ui/icon-button';
import { LeftToRightView } from '../ui/layout-direction';
import { PlayButton } from './play-button';
import { usePlayback } from './use-playback';

const SKIP_BUTTON_SIZE = 56;

interface SkipButtonProps {
  direction: 'previous' | 'next';
  iconSize: number;
  size?: number;
  variant?: ControlVariant;
}

export function SkipButton({ direction, ...appearance }: SkipButtonProps): ReactElement {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const hasNext = usePlayback((state) => getAdjacentEntry(state.queue, 1, state.repeatMode) !== undefined);
  const isNext = direction === 'next';
  return (
    <IconButton
      {...appearance}
      icon={isNext ? 'skipNext' : 'skipPrevious'}
      label={t(`player.${direction}`)}
      disabled={isNext && !hasNext}
      onPress={isNext ? playback.skipToNext : playback.skipToPrevious}
    />
  );
}

/** Previous, play and next as dark chips, for use over the picture or the room. */
export function MediaTransportControls(): ReactElement {
  return (
    <LeftToRightView style={styles.mediaRow}>
      <SkipButton direction="previous" variant="media" size={SKIP_BUTTON_SIZE} iconSize={30} />
      <PlayButton variant="media" />
      <SkipButton direction="next" variant="media" size={SKIP_BUTTON_SIZE} iconSize={30} />
    </LeftToRightView>
  );
}

export function TransportControls(): ReactElement {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const isShuffled = usePlayback((state) => state.queue.unshuffledEntries !== null);
  const repeatMode = usePlayback((state) => state.repeatMode);
  return (
    <LeftToRightView style={styles.row}>
      <IconButton
        role="switch"
        aria-checked={isShuffled}
        icon="shuffle"
        label={t('player.shuffle')}
        variant={isShuffled ? 'tonal' : 'plain'}
        onPress={playback.toggleShuffle}
      />
      <SkipButton direction="previous" size={SKIP_BUTTON_SIZE} iconSize={36} />
      <PlayButton variant="filled" />
      <SkipButton direction="next" size={SKIP_BUTTON_SIZE} iconSize={36} />
      <IconButton
        icon={repeatMode === 'one' ? 'repeatOne' : 'repeat'}
        label={t(`player.repeat.${repeatMode}`)}
        variant={repeatMode === 'off' ? 'plain' : 'tonal'}
        onPress={playback.cycleRepeatMode}
      />
    </LeftToRightView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.sm,
    marginHorizontal: -SPACING.sm,
  },
  mediaRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxl },
});
