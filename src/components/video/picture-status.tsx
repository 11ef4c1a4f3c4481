import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { useRuntime } from '@/runtime/runtime-context';
import { MEDIA_COLORS, SPACING } from '@/theme/tokens';
import type { PictureFailure } from '@/video/picture-state';

/** A seek or a size switch is over before the spinner appears. */
const SPINNER_DELAY_MS = 500;

function FailureMessage({ failure }: { failure: PictureFailure }): ReactElement {
  const { t } = useTranslation();
  const { video } = useRuntime();
  const canRetry = failure !== 'notIncluded' && failure !== 'offline';
  return (
    <View role="alert" style={styles.message}>
      <View style={styles.heading}>
        <Icon name={failure === 'offline' ? 'offline' : 'videoOff'} size={20} color={MEDIA_COLORS.content} />
        <Text variant="title" style={styles.primary}>
          {t('video.failed.title')}
        </Text>
      </View>
      <Text isCentered style={styles.secondary}>
        {t(`video.failed.${failure}`)}
      </Text>
      {canRetry && <Chip icon="retry" label={t('common.retry')} variant="mediaTonal" onPress={video.retry} />}
    </View>
  );
}

function FetchProgress({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation();
  const label = t('video.fetching', { percent: useFormatters().formatPercent(progress) });
  return (
    <View style={styles.message}>
      <Text variant="label" isTabular isCentered style={styles.secondary}>
        {label}
      </Text>
      <ProgressBar progress={progress} label={label} isOverMedia style={styles.progress} />
    </View>
  );
}

/** Returns what to say about a picture that is absent for more than a moment, or null. */
export function usePictureMessage(): ReactElement | null {
  const { t } = useTranslation();
  const { video } = useRuntime();
  const picture = useStore(video.store, (state) => state.picture);
  const isOnExternalDisplay = useStore(video.store, (state) => state.activeView?.isExternal === true);

  if (picture.status === 'failed') return <FailureMessage failure={picture.failure} />;
  if (picture.status === 'fetching' && picture.progress !== null) {
    return <FetchProgress progress={picture.progress} />;
  }
  if (!isOnExternalDisplay) return null;
  return (
    <View style={styles.message}>
      <Icon name="display" size={32} color={MEDIA_COLORS.secondaryContent} />
      <Text isCentered style={styles.secondary}>
        {t('video.onExternalDisplay')}
      </Text>
    </View>
  );
}

/** Covers a PictureSurface with the reason why it shows no moving picture. */
export function PictureStatus(): ReactElement | null {
  const { t } = useTranslation();
  const message = usePictureMessage();
  const isShowing = useStore(useRuntime().video.store, ({ picture }) => picture.status === 'showing');

  if (message) {
    return (
      <ScrollView style={styles.fill} contentContainerStyle={styles.centered}>
        {message}
      </ScrollView>
    );
  }
  if (isShowing) return null;
  return (
    <Animated.View
      entering={FadeIn.delay(SPINNER_DELAY_MS)}
      style={[styles.fill, styles.centered, styles.spinner]}
    >
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={MEDIA_COLORS.secondaryContent}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  spinner: { pointerEvents: 'none' },
  message: { alignItems: 'center', gap: SPACING.xs, maxWidth: 320, padding: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  primary: { color: MEDIA_COLORS.content },
  secondary: { color: MEDIA_COLORS.secondaryContent },
  progress: { width: 180, marginTop: SPACING.xs },
});
