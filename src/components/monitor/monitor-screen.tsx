import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DisplayContentButton } from '@/components/output/display-content-button';
import { HeadTrackingButton } from '@/components/output/head-tracking-button';
import { NothingPlayingScreen } from '@/components/player/nothing-playing-screen';
import { IconButton } from '@/components/ui/icon-button';
import { useGoBack } from '@/components/ui/screen';
import { ROOM_COLORS } from '@/monitor/palette';
import { useRuntime } from '@/runtime/runtime-context';
import { DarkScheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';
import { useWindowLayout } from '@/theme/use-window-layout';

import { ZOOM_STEP } from './interactive-room';
import { MonitorStage } from './monitor-stage';
import { SourceList } from './source-list';
import { WorkCaption } from './work-caption';

function MonitorHeader(): ReactElement {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const isPlaying = useStore(playback.store, (state) => state.isPlaying);
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton
        icon="exitFullScreen"
        label={t('monitor.exitFullScreen')}
        variant="surface"
        onPress={goBack}
      />
      <WorkCaption />
      <HeadTrackingButton variant="surface" />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'player.pause' : 'player.play')}
        variant="filled"
        onPress={() => playback.togglePlay()}
      />
    </View>
  );
}

function FullScreenMonitor(): ReactElement {
  const { t } = useTranslation();
  const { monitor } = useRuntime();
  const { isLandscape } = useWindowLayout();
  const isFocused = useIsFocused();
  // In portrait the room is as wide as the screen either way, so the list costs it nothing.
  const [isListOpen, setListOpen] = useState(!isLandscape);
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <MonitorHeader />
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <MonitorStage
          isVisible={isFocused}
          style={styles.stage}
          actions={
            <>
              <DisplayContentButton />
              <IconButton
                icon="zoomOut"
                label={t('monitor.zoomOut')}
                variant="media"
                onPress={() => monitor.zoomBy(1 / ZOOM_STEP)}
              />
              <IconButton
                icon="zoomIn"
                label={t('monitor.zoomIn')}
                variant="media"
                onPress={() => monitor.zoomBy(ZOOM_STEP)}
              />
              <IconButton
                icon="list"
                role="switch"
                aria-checked={isListOpen}
                label={t('monitor.sources')}
                variant={isListOpen ? 'tonal' : 'media'}
                onPress={() => setListOpen(!isListOpen)}
              />
            </>
          }
        />
        {isListOpen && (
          <View style={[styles.list, isLandscape && styles.sideList]}>
            <SourceList isVisible={isFocused} />
          </View>
        )}
      </View>
    </SafeAreaView>
  );
}

export function MonitorScreen(): ReactElement {
  const { t } = useTranslation();
  const hasWork = useStore(useRuntime().playback.store, (state) => state.work !== null);
  if (hasWork) {
    return (
      <DarkScheme>
        <FullScreenMonitor />
      </DarkScheme>
    );
  }
  return <NothingPlayingScreen title={t('monitor.title')} icon="monitor" />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: ROOM_COLORS.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  body: { flex: 1, gap: SPACING.sm, padding: SPACING.sm },
  landscapeBody: { flexDirection: 'row' },
  stage: { flex: 3, borderRadius: RADII.sheet },
  list: {
    flex: 2,
    borderRadius: RADII.sheet,
    overflow: 'hidden',
    backgroundColor: ROOM_COLORS.card,
  },
  sideList: { flex: 2.4, maxWidth: 380 },
});
