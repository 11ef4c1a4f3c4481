import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tile } from '@/components/ui/group';
import { LeftToRightView } from '@/components/ui/layout-direction';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { formatLevelNumber, type Figure } from '@/loudness/figures';
import { RADII, SPACING } from '@/theme/tokens';

/** A figure is large already, and above this scale its unit leaves the line. */
const MAX_READING_FONT_SCALE = 1.2;

export function FigureTiles({ figures }: { figures: readonly Figure[] }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <View style={styles.grid}>
      {figures.map(({ name, value, unit }) => (
        <Tile key={name} accessible testID={`figure-${name}`} style={styles.tile}>
          <Text variant="meta" color="onSurfaceVariant">
            {t(`loudness.figures.${name}`)}
          </Text>
          <LeftToRightView style={styles.reading}>
            <Text variant="display" maxFontSizeMultiplier={MAX_READING_FONT_SCALE}>
              {formatLevelNumber(formatters, value, unit)}
            </Text>
            <Text variant="meta" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_READING_FONT_SCALE}>
              {unit}
            </Text>
          </LeftToRightView>
        </Tile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    borderRadius: RADII.card,
  },
  reading: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
