import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PressableSurface } from '@/components/ui/pressable-surface';
import { Text } from '@/components/ui/text';
import { ROOM_COLORS } from '@/monitor/palette';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

/** Mixing desks carry these letters in every language. */
const KEY_LETTERS = { solo: 'S', mute: 'M' } as const;

interface DeskKeyProps {
  kind: keyof typeof KEY_LETTERS;
  name: string;
  isOn: boolean;
  onToggle(): void;
}

function DeskKey({ kind, name, isOn, onToggle }: DeskKeyProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { device } = useRuntime().services;
  return (
    <PressableSurface
      role="switch"
      aria-checked={isOn}
      aria-label={t(`monitor.${kind}`, { name })}
      onPress={() => {
        device.playSelectionHaptic();
        onToggle();
      }}
      style={styles.target}
    >
      <View
        style={[styles.key, { backgroundColor: isOn ? ROOM_COLORS[kind] : colors.surfaceContainerHighest }]}
      >
        <Text variant="label" maxFontSizeMultiplier={1.4} style={isOn && styles.litLetter}>
          {KEY_LETTERS[kind]}
        </Text>
      </View>
    </PressableSurface>
  );
}

export function SoloMuteButtons({ index, name }: { index: number; name: string }): ReactElement {
  const { monitor } = useRuntime();
  const isSoloed = useStore(monitor.store, (state) => state.soloedIndices.has(index));
  const isMuted = useStore(monitor.store, (state) => state.mutedIndices.has(index));
  return (
    <View style={styles.row}>
      <DeskKey kind="solo" name={name} isOn={isSoloed} onToggle={() => monitor.toggleSolo(index)} />
      <DeskKey kind="mute" name={name} isOn={isMuted} onToggle={() => monitor.toggleMute(index)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  key: { width: 36, height: 34, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  litLetter: { color: ROOM_COLORS.background },
});
