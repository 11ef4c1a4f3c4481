import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity } from '@/theme/color-schemes';
import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';

import { MINI_PLAYER_HEIGHT, MiniPlayer } from '../player/mini-player';
import { usePlayback } from '../player/use-playback';
import { DockHeightContext } from '../ui/screen';
import { NAVIGATION_BAR_HEIGHT, NavigationBar } from './navigation-bar';

const DOCK_GAP = SPACING.sm;

export function useDockHeight(hasNavigationBar: boolean): number {
  const hasMiniPlayer = usePlayback((state) => state.work !== null);
  return (
    (hasMiniPlayer ? MINI_PLAYER_HEIGHT + DOCK_GAP : 0) +
    (hasNavigationBar ? NAVIGATION_BAR_HEIGHT + DOCK_GAP : 0)
  );
}

interface DockProps {
  hasNavigationBar: boolean;
  onOpenPlayer(): void;
}

/** The mini player and the navigation bar, floating over a fade at the bottom of their parent. */
export function Dock({ hasNavigationBar, onOpenPlayer }: DockProps): ReactElement {
  const { colors } = useTheme();
  const { bottom, left, right } = useSafeAreaInsets();
  const dockHeight = useDockHeight(hasNavigationBar);
  return (
    <>
      <LinearGradient
        colors={[applyOpacity(colors.surface, 0), applyOpacity(colors.surface, 0.96), colors.surface]}
        locations={[0, 0.45, 0.7]}
        style={[styles.fade, { height: dockHeight && dockHeight + bottom + SPACING.lg }]}
      />
      <View
        style={[
          styles.dock,
          { bottom: bottom + DOCK_GAP, left: left + SPACING.md, right: right + SPACING.md },
        ]}
      >
        <MiniPlayer onPress={onOpenPlayer} />
        {hasNavigationBar && <NavigationBar />}
      </View>
    </>
  );
}

interface DockLayoutProps {
  hasNavigationBar: boolean;
  /** For a screen that was opened from Now Playing, to which the mini player then returns. */
  isAbovePlayer?: boolean;
  children: ReactNode;
}

/** Floats the dock over a screen, and tells the screen how much it covers. */
export function DockLayout({ hasNavigationBar, isAbovePlayer, children }: DockLayoutProps): ReactElement {
  const openPlayer = (): void => (isAbovePlayer ? router.dismissTo('/player') : router.navigate('/player'));
  return (
    <View style={styles.screen}>
      <DockHeightContext value={useDockHeight(hasNavigationBar)}>{children}</DockHeightContext>
      <Dock hasNavigationBar={hasNavigationBar} onOpenPlayer={openPlayer} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  dock: { position: 'absolute', gap: DOCK_GAP, pointerEvents: 'box-none' },
});
