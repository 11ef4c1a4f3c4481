import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Work } from '@/library/work';
import { SPACING } from '@/theme/tokens';
import { useWindowLayout } from '@/theme/use-window-layout';

import { InfoPanel } from '../info/info-panel';
import { Dock, useDockHeight } from '../navigation/dock-layout';
import { useColumnPadding } from '../ui/screen';
import { PlayerControls } from './player-controls';

const MAX_CONTROLS_WIDTH = 440;
/** The header and the smallest useful visual. Controls that leave less than this scroll. */
const MIN_STAGE_HEIGHT = 240;

interface PlayerLayoutProps {
  work: Work;
  isInfoShown: boolean;
  header: ReactElement;
  visual: ReactElement;
  onLeaveInfo(): void;
}

/**
 * The visual above the controls, or beside them in landscape. Both are one tree, so that turning the phone
 * closes no sheet and reloads no picture. In portrait, Info takes the place of both, above a mini player.
 */
export function PlayerLayout({
  work,
  isInfoShown,
  header,
  visual,
  onLeaveInfo,
}: PlayerLayoutProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { isLandscape, gutter } = useWindowLayout();
  const columnPadding = useColumnPadding();
  const dockHeight = useDockHeight(false);
  const hasDock = isInfoShown && !isLandscape;
  const frame = isLandscape
    ? [styles.row, { paddingHorizontal: Math.max(left, right, gutter) }]
    : columnPadding;
  const visualMargin = isLandscape ? Math.max(bottom, SPACING.lg) : SPACING.md;
  return (
    <>
      <View style={[styles.fill, frame, { paddingTop: top }]}>
        <View style={[styles.stage, !isInfoShown && { marginBottom: visualMargin }]}>
          {header}
          {isInfoShown ? (
            <InfoPanel work={work} bottomInset={bottom + SPACING.lg + (hasDock ? dockHeight : 0)} />
          ) : (
            visual
          )}
        </View>
        {!hasDock && (
          <View style={isLandscape ? styles.sideControls : styles.bottomControls}>
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={[
                styles.controls,
                { paddingBottom: bottom + SPACING.sm },
                isLandscape && styles.centered,
              ]}
            >
              <PlayerControls work={work} />
            </ScrollView>
          </View>
        )}
      </View>
      {hasDock && <Dock hasNavigationBar={false} onOpenPlayer={onLeaveInfo} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: SPACING.lg },
  stage: { flex: 1, minHeight: MIN_STAGE_HEIGHT },
  bottomControls: { flexShrink: 1 },
  sideControls: { flex: 1, maxWidth: MAX_CONTROLS_WIDTH },
  controls: { paddingHorizontal: SPACING.sm },
  centered: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.sm },
});
