import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tile } from '@/components/ui/group';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';

interface UsageSummaryProps {
  downloadsByteCount: number;
  importsByteCount: number;
  cacheByteCount: number;
  freeByteCount: number;
}

/** The total, a bar of its three shares, and their legend. */
export function UsageSummary(props: UsageSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatByteCount } = useFormatters();
  const shares = [
    { label: t('tabs.downloads'), byteCount: props.downloadsByteCount, color: colors.primary },
    { label: t('storage.imports'), byteCount: props.importsByteCount, color: colors.tertiary },
    { label: t('storage.cache'), byteCount: props.cacheByteCount, color: colors.outline },
  ];
  const totalByteCount = shares.reduce((sum, { byteCount }) => sum + byteCount, 0);
  return (
    <Tile style={styles.tile}>
      <View accessible>
        <Text variant="label" color="onSurfaceVariant">
          {t('storage.used')}
        </Text>
        <View style={styles.totals}>
          <Text variant="display">{formatByteCount(totalByteCount)}</Text>
          <Text color="onSurfaceVariant">
            {t('storage.free', { size: formatByteCount(props.freeByteCount) })}
          </Text>
        </View>
      </View>
      <View
        aria-hidden
        style={[styles.bar, totalByteCount === 0 && { backgroundColor: colors.secondaryContainer }]}
      >
        {shares
          .filter(({ byteCount }) => byteCount > 0)
          .map(({ label, byteCount, color }) => (
            <View
              key={label}
              style={[styles.share, { flex: byteCount / totalByteCount, backgroundColor: color }]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({ label, byteCount, color }) => (
          <View key={label} accessible style={styles.legendRow}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text style={styles.legendLabel}>{label}</Text>
            <Text variant="subtitle" isTabular>
              {formatByteCount(byteCount)}
            </Text>
          </View>
        ))}
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACING.md, paddingVertical: SPACING.lg },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  bar: { height: 16, flexDirection: 'row', gap: 2, borderRadius: RADII.sm, overflow: 'hidden' },
  share: { minWidth: 6, borderRadius: RADII.xs },
  legend: { gap: SPACING.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  swatch: { width: 10, height: 10, borderRadius: RADII.full },
  legendLabel: { flex: 1 },
});
