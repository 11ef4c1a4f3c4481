import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';

import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { usePlayback } from './use-playback';
import { usePlaybackProblem } from './use-playback-problem';

/** Says why the current work cannot play, and offers the next step. */
export function ProblemBanner({ work }: { work: Work }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { playback, downloads } = useRuntime();
  const problem = usePlaybackProblem();
  const errorCode = usePlayback((state) => state.error?.code);
  if (!problem || problem.kind === 'buffering') return null;

  const isError = problem.kind === 'error';
  const isDownloadHelpful = !isError || errorCode === 'rangeUnsupported';
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.surfaceContainerHigh }]}>
      <View style={styles.message}>
        <Icon name={isError ? 'error' : 'offline'} color={isError ? colors.error : colors.warning} />
        <Text style={styles.text}>{problem.text}</Text>
      </View>
      {isDownloadHelpful ? (
        <Button
          label={t('player.download')}
          variant="text"
          size="small"
          isBusy={work.downloadState === 'downloading'}
          onPress={() => downloads.start(work.id)}
        />
      ) : (
        <Button label={t('common.retry')} variant="text" size="small" onPress={playback.play} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The button moves to its own line when it would squeeze the message.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: SPACING.sm,
    paddingStart: SPACING.lg,
    borderRadius: RADII.card,
  },
  message: {
    flexGrow: 1,
    flexBasis: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, paddingEnd: SPACING.sm },
});
