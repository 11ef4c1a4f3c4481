import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useControlColors } from '@/components/ui/control-colors';
import { LeftToRightView } from '@/components/ui/layout-direction';
import { PressableSurface } from '@/components/ui/pressable-surface';
import { Text } from '@/components/ui/text';
import { swapLabels } from '@/formats/channels/channel-orders';
import type { ChannelLabel } from '@/formats/speakers';
import { useFormatters } from '@/i18n/use-formatters';
import { RADII, SPACING } from '@/theme/tokens';

interface ChannelCellProps {
  channelIndex: number;
  label: ChannelLabel;
  isSelected: boolean;
  onPress(): void;
}

function ChannelCell({ channelIndex, label, isSelected, onPress }: ChannelCellProps): ReactElement {
  const { t } = useTranslation();
  const number = useFormatters().formatNumber(channelIndex + 1);
  const { background, content } = useControlColors(isSelected ? 'filled' : 'surface');
  return (
    <View style={styles.slot}>
      <PressableSurface
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('format.channel', { number, label })}
        radius={RADII.artwork}
        onPress={onPress}
        style={[styles.cell, { backgroundColor: background }]}
      >
        <Text variant="meta" isTabular color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}>
          {number}
        </Text>
        <Text variant="title" style={{ color: content }}>
          {label}
        </Text>
      </PressableSurface>
    </View>
  );
}

/** The channels in file order. Pressing one and then another swaps their speakers. */
export function ChannelGrid({
  labels,
  onChange,
}: {
  labels: ChannelLabel[];
  onChange(labels: ChannelLabel[]): void;
}): ReactElement {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function pressChannel(channelIndex: number): void {
    setSelectedIndex(selectedIndex === null ? channelIndex : null);
    if (selectedIndex !== null) onChange(swapLabels(labels, selectedIndex, channelIndex));
  }

  return (
    <View style={styles.section}>
      <Text variant="label" color="primary" style={styles.caption}>
        {t('format.channels')}
      </Text>
      <LeftToRightView style={styles.grid}>
        {labels.map((label, index) => (
          <ChannelCell
            key={index}
            channelIndex={index}
            label={label}
            isSelected={index === selectedIndex}
            onPress={() => pressChannel(index)}
          />
        ))}
      </LeftToRightView>
      <Text variant="meta" color="onSurfaceVariant" style={styles.caption}>
        {t('format.swapHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  slot: { width: '25%', padding: SPACING.xs },
  cell: { minHeight: 52, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.xs },
});
