import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { PressableSurface } from '@/components/ui/pressable-surface';
import { Text } from '@/components/ui/text';
import { ROOM_COLORS } from '@/monitor/palette';
import { useRuntime } from '@/runtime/runtime-context';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';

/** Shows that a solo or a mute is changing the mix, and clears both. It is empty otherwise. */
export function SilencedChip(): ReactElement | null {
  const { t } = useTranslation();
  const { monitor } = useRuntime();
  const count = useStore(monitor.store, (state) => state.silencedIndices.size);
  if (count === 0) return null;
  const text = t('monitor.silenced', { count });
  return (
    <PressableSurface
      aria-label={text}
      accessibilityHint={t('monitor.clearSoloAndMute')}
      onPress={monitor.clearSoloAndMute}
      style={styles.target}
    >
      <View style={styles.chip}>
        <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.text}>
          {text}
        </Text>
        <Icon name="close" size={16} color={ROOM_COLORS.background} />
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', flexShrink: 1 },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: ROOM_COLORS.solo,
  },
  text: { flexShrink: 1, fontWeight: '600', color: ROOM_COLORS.background },
});
