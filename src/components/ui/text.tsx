import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole } from '@/theme/color-schemes';
import { useTheme } from '@/theme/theme-provider';
import { TEXT_STYLES, type TextVariant } from '@/theme/tokens';

import { useDirection } from './layout-direction';

const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** Gives all digits one width, for figures that count. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  isTabular,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const writingDirection = useDirection();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], writingDirection },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
