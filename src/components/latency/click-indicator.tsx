import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CLICK_COUNT } from '@/latency/latency';
import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';

const CLICK_INDICES = Array.from({ length: CLICK_COUNT }, (_, index) => index);

/** One mark per click: tall if the microphone picked it up, a dot if not, and pale until it is played. */
export function ClickIndicator({ clickResults }: { clickResults: boolean[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="progressbar"
      aria-label={t('latency.listening')}
      aria-valuemin={0}
      aria-valuemax={CLICK_COUNT}
      aria-valuenow={clickResults.length}
      style={styles.row}
    >
      {CLICK_INDICES.map((index) => (
        <View
          key={index}
          style={[
            styles.mark,
            clickResults[index] && styles.detected,
            { backgroundColor: index < clickResults.length ? colors.primary : colors.outlineVariant },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 64, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  mark: { width: 12, height: 12, borderRadius: RADII.full },
  detected: { height: 52 },
});
