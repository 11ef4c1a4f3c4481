import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/runtime/runtime-context';
import { SPACING } from '@/theme/tokens';

const PLAN_PRESETS = ['top', 'side'] as const;

export function ViewSwitch(): ReactElement {
  const { t } = useTranslation();
  const { monitor } = useRuntime();
  const value = useStore(monitor.store, (state) => (state.preset === 'head' ? 'head' : 'room'));
  const options = (['room', 'head'] as const).map((preset) => ({
    value: preset,
    label: t(`monitor.views.${preset}`),
  }));
  return (
    <SegmentedControl
      options={options}
      value={value}
      onChange={monitor.showPreset}
      variant="media"
      style={styles.shrinkable}
    />
  );
}

function HeadViewControl(): ReactElement {
  const { t } = useTranslation();
  const { headTracking } = useRuntime();
  const canRecentre = useStore(headTracking.store, (state) => state.isTracking || state.isTurnedManually);
  if (canRecentre)
    return (
      <Chip
        icon="recentre"
        label={t('headTracking.recentre')}
        variant="media"
        onPress={headTracking.recentre}
      />
    );
  return (
    <Text
      variant="meta"
      color="onSurfaceVariant"
      numberOfLines={2}
      maxFontSizeMultiplier={1.3}
      style={styles.hint}
    >
      {t('monitor.dragToTurn')}
    </Text>
  );
}

/** The top and side presets, or in head view the means to turn and recentre. */
export function PresetControls(): ReactElement {
  const { t } = useTranslation();
  const { monitor } = useRuntime();
  const currentPreset = useStore(monitor.store, (state) => state.preset);
  if (currentPreset === 'head') return <HeadViewControl />;
  return (
    <View style={styles.presets}>
      {PLAN_PRESETS.map((preset) => (
        <Chip
          key={preset}
          role="switch"
          aria-checked={preset === currentPreset}
          label={t(`monitor.views.${preset}`)}
          variant={preset === currentPreset ? 'filled' : 'media'}
          onPress={() => monitor.showPreset(preset === currentPreset ? 'room' : preset)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  presets: { flexDirection: 'row', gap: SPACING.xs },
  hint: { flexShrink: 1, paddingHorizontal: SPACING.md, pointerEvents: 'none' },
});
