import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '@/runtime/runtime-context';
import { THEMES } from '@/theme/color-schemes';
import { useTheme } from '@/theme/theme-provider';
import { MEDIA_COLORS, MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { Icon } from '../ui/icon';
import { PressableSurface } from '../ui/pressable-surface';
import { Row } from '../ui/row';

const SELECTED_RADIUS = 14;

export function ThemePicker(): ReactElement {
  const { t } = useTranslation();
  const { colors, themeIndex } = useTheme();
  const { settings, services } = useRuntime();
  return (
    <View style={{ backgroundColor: colors.surfaceContainer }}>
      <Row
        icon="palette"
        title={t('settings.theme')}
        subtitle={t(`settings.themes.${THEMES[themeIndex].name}`)}
      />
      <View role="radiogroup" aria-label={t('settings.theme')} style={styles.grid}>
        {THEMES.map(({ name, seed }, index) => (
          <View key={name} style={styles.cell}>
            <PressableSurface
              role="radio"
              aria-label={t(`settings.themes.${name}`)}
              aria-checked={index === themeIndex}
              radius={index === themeIndex ? SELECTED_RADIUS : MIN_TOUCH_SIZE / 2}
              onPress={() => {
                services.device.playSelectionHaptic();
                settings.update({ theme: index });
              }}
              style={[styles.swatch, { backgroundColor: seed }]}
            >
              {index === themeIndex && <Icon name="check" color={MEDIA_COLORS.content} />}
            </PressableSurface>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  cell: { width: '20%', alignItems: 'center' },
  swatch: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
