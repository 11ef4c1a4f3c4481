import { useIsFocused, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DisplayContentButton } from '@/components/output/display-content-button';
import { HeadTrackingButton } from '@/components/output/head-tracking-button';
import { usePlayback } from '@/components/player/use-playback';
import { usePlaybackProblem } from '@/components/player/use-playback-problem';
import { IconButton } from '@/components/ui/icon-button';
import { useGoBack } from '@/components/ui/screen';
import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';
import { DarkScheme } from '@/theme/theme-provider';
import { MEDIA_COLORS } from '@/theme/tokens';
import { useWindowLayout } from '@/theme/use-window-layout';

import { PictureStatus, usePictureMessage } from './picture-status';
import { PictureSurface } from './picture-surface';
import { SizePicker } from './size-picker';
import { useOverlayVisibility } from './use-overlay-visibility';
import { useKeepAwake, useLandscapeLock } from './use-video-screen-mode';
import { VideoOverlay } from './video-overlay';

function FullScreenPicture({ work, isFocused }: { work: Work; isFocused: boolean }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { isLandscape } = useWindowLayout();
  const isPlaying = usePlayback((state) => state.isPlaying);
  const hasSoundProblem = (usePlaybackProblem()?.kind ?? 'buffering') !== 'buffering';
  const message = usePictureMessage();
  const [isSizePickerOpen, setIsSizePickerOpen] = useState(false);
  const isScrubbing = useStore(useRuntime().video.store, (state) => state.scrubPositionMs !== null);
  const overlay = useOverlayVisibility(isPlaying && isFocused && !isSizePickerOpen && !isScrubbing);
  const landscapeLock = useLandscapeLock();
  const isOverlayVisible = overlay.isVisible || message !== null || hasSoundProblem;
  useKeepAwake(isFocused && isPlaying);

  // A dark chip would vanish on the black around a letterboxed or absent picture.
  const variant = isLandscape && message === null ? 'media' : 'mediaTonal';
  const tools = (
    <>
      <SizePicker variant={variant} isOpen={isSizePickerOpen} onOpenChange={setIsSizePickerOpen} />
      <DisplayContentButton />
      <HeadTrackingButton variant={variant} />
      <IconButton
        icon="monitor"
        label={t('video.openMonitor')}
        variant={variant}
        onPress={() => router.push('/monitor')}
      />
      {(!isLandscape || landscapeLock.isLocked) && (
        <IconButton
          role="switch"
          aria-checked={landscapeLock.isLocked}
          icon="rotate"
          label={t('video.lockLandscape')}
          variant={landscapeLock.isLocked ? 'filled' : variant}
          onPress={landscapeLock.toggle}
        />
      )}
    </>
  );

  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponderCapture={() => {
        overlay.registerTouch();
        return false;
      }}
    >
      {isFocused && <StatusBar style="light" hidden={isLandscape || !isOverlayVisible} />}
      <PictureSurface isVisible={isFocused} />
      {isOverlayVisible ? (
        <VideoOverlay
          work={work}
          tools={tools}
          message={message}
          variant={variant}
          onDismiss={overlay.toggle}
        />
      ) : (
        <Pressable
          role="button"
          aria-label={t('video.showControls')}
          style={StyleSheet.absoluteFill}
          onPress={overlay.toggle}
        >
          <PictureStatus />
        </Pressable>
      )}
    </View>
  );
}

/** Video mode. It closes when the queue reaches a work without picture. */
export function VideoScreen(): ReactElement {
  const work = usePlayback((state) => (state.work?.kind === 'objectVideo' ? state.work : null));
  const isFocused = useIsFocused();
  const close = useEffectEvent(useGoBack());
  const shouldClose = isFocused && work === null;

  useEffect(() => {
    if (shouldClose) close();
  }, [shouldClose]);

  return (
    <View style={styles.screen}>
      <DarkScheme>{work && <FullScreenPicture work={work} isFocused={isFocused} />}</DarkScheme>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: MEDIA_COLORS.background } });
