import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import type { ImportProgress } from '@/import/importer-types';
import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';

/** A quick import ends before the card appears. */
const ENTERING = FadeIn.delay(150);
const MAX_CARD_WIDTH = 480;
/** Leaves the buttons of a screen's header uncovered. */
const HEADER_CLEARANCE = 64;

/** Copying takes the first half of a file's share, and reading most of the rest. */
function getOverallFraction({ fileIndex, fileCount, step, fraction }: ImportProgress): number {
  const fileFraction = { copying: 0.5 * fraction, reading: 0.5 + 0.45 * fraction, saving: 1 }[step];
  return (fileIndex + fileFraction) / fileCount;
}

/** Floats below the header of any screen, which stays usable during a long import. */
export function ImportProgressCard({
  progress,
  onCancel,
}: {
  progress: ImportProgress;
  onCancel(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const title =
    progress.fileCount > 1
      ? t('import.importingMany', {
          number: formatNumber(progress.fileIndex + 1),
          total: formatNumber(progress.fileCount),
        })
      : t('import.importing');
  return (
    <View style={[styles.overlay, { top: insets.top + HEADER_CLEARANCE }]}>
      <Animated.View
        entering={ENTERING}
        style={[styles.card, { backgroundColor: colors.surfaceContainerHighest }]}
      >
        <View style={styles.header}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <View accessible aria-live="polite" style={styles.texts}>
            <Text variant="subtitle" isTabular>
              {title}
            </Text>
            <Text variant="meta" color="onSurfaceVariant" numberOfLines={1} ellipsizeMode="middle">
              {progress.fileName}
            </Text>
          </View>
          <Button label={t('common.cancel')} variant="text" size="small" onPress={onCancel} />
        </View>
        <ProgressBar
          progress={getOverallFraction(progress)}
          label={title}
          style={[styles.bar, { backgroundColor: colors.outlineVariant }]}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    start: SPACING.sm,
    end: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: MAX_CARD_WIDTH,
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
    borderRadius: RADII.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingStart: SPACING.lg },
  texts: { flex: 1, gap: 2 },
  bar: { marginHorizontal: SPACING.lg },
});
