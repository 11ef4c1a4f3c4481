import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Group, Tile } from '@/components/ui/group';
import { IconButton } from '@/components/ui/icon-button';
import { LeftToRightView } from '@/components/ui/layout-direction';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { MAX_LATENCY_MS } from '@/latency/latency';
import { useRuntime } from '@/runtime/runtime-context';
import { MEDIA_COLORS, RADII, SPACING } from '@/theme/tokens';

import { useFlashAndClick } from './use-flash-and-click';
import { useFormatLatency } from './use-format-latency';

const STEP_MS = 5;
/** Covers every kind of headphones. Other outputs get the whole range. */
const MAX_HEADPHONE_LATENCY_MS = 600;

export function ManualAdjustment(): ReactElement {
  const { t } = useTranslation();
  const { latency, output } = useRuntime();
  const { latencyMs, isHeadphones } = useStore(output.store);
  const { isRunning, isFlashOn, toggle } = useFlashAndClick();
  const valueText = useFormatLatency()(latencyMs);
  const maximumMs =
    isHeadphones && latencyMs <= MAX_HEADPHONE_LATENCY_MS ? MAX_HEADPHONE_LATENCY_MS : MAX_LATENCY_MS;

  return (
    <Group title={t('latency.manual.title')} footer={t('latency.manual.hint')}>
      <Tile style={styles.preview}>
        <View aria-hidden style={styles.flashFrame}>
          <View style={[styles.flash, isFlashOn && styles.flashOn]} />
        </View>
        <Button
          label={t(isRunning ? 'latency.manual.stop' : 'latency.manual.start')}
          icon={isRunning ? 'pause' : 'play'}
          variant="tonal"
          style={styles.grow}
          onPress={toggle}
        />
      </Tile>
      <Tile>
        <Text variant="headline" isTabular isCentered>
          {valueText}
        </Text>
        <LeftToRightView style={styles.sliderRow}>
          <IconButton
            icon="minus"
            label={t('latency.manual.decrease')}
            variant="surface"
            disabled={latencyMs === 0}
            onPress={() => latency.setLatencyMs(latencyMs - STEP_MS)}
          />
          <Slider
            label={t('latency.title')}
            valueText={valueText}
            value={latencyMs}
            minimum={0}
            maximum={maximumMs}
            step={STEP_MS}
            onChange={latency.setLatencyMs}
            style={styles.grow}
          />
          <IconButton
            icon="add"
            label={t('latency.manual.increase')}
            variant="surface"
            disabled={latencyMs === MAX_LATENCY_MS}
            onPress={() => latency.setLatencyMs(latencyMs + STEP_MS)}
          />
        </LeftToRightView>
      </Tile>
    </Group>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  flashFrame: {
    width: 72,
    height: 72,
    padding: SPACING.md,
    borderRadius: RADII.artwork,
    backgroundColor: MEDIA_COLORS.background,
  },
  flash: { flex: 1, borderWidth: 2, borderColor: MEDIA_COLORS.track, borderRadius: RADII.full },
  flashOn: { backgroundColor: MEDIA_COLORS.content, boxShadow: `0 0 16px ${MEDIA_COLORS.content}` },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  grow: { flex: 1 },
});
