import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/runtime-context';
import { DarkScheme } from '@/theme/theme-provider';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { InteractiveRoom } from './interactive-room';
import { SilencedChip } from './silenced-chip';
import { SourceCard } from './source-card';
import { useSources } from './use-live-room';
import { PresetControls, ViewSwitch } from './view-controls';

const BAR_HEIGHT = MIN_TOUCH_SIZE + SPACING.xs;

interface MonitorStageProps {
  isVisible: boolean;
  /** Buttons at the end of the top bar. */
  actions: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The room with the controls that the panel and the full screen share. */
export function MonitorStage({ isVisible, actions, style }: MonitorStageProps): ReactElement {
  const sources = useSources();
  const selectedIndex = useStore(useRuntime().monitor.store, (state) => state.selectedIndex);
  const selectedSource = selectedIndex === null ? undefined : sources[selectedIndex];
  return (
    <DarkScheme>
      <View style={[styles.stage, style]}>
        <InteractiveRoom isVisible={isVisible} topInset={BAR_HEIGHT} bottomInset={BAR_HEIGHT} />
        <View style={styles.bar}>
          <ViewSwitch />
          <View style={styles.actions}>{actions}</View>
        </View>
        <View style={styles.bar}>
          {selectedIndex !== null && selectedSource ? (
            <SourceCard source={selectedSource} index={selectedIndex} isVisible={isVisible} />
          ) : (
            <>
              <PresetControls />
              <SilencedChip />
            </>
          )}
        </View>
      </View>
    </DarkScheme>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'space-between', padding: SPACING.sm, overflow: 'hidden' },
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', gap: SPACING.xs },
});
