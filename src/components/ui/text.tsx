import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole } from '@/theme/color-schemes';
import { useTheme } from '@/theme/theme-provider';
import { TEXT_STYLES, type TextVariant } from '@/theme/tokens';

import { useDirection } from './layout-direction';

const MAX_FONT_SCALE = 2;

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;

/** In a right-to-left layout, keeps a Latin title or a figure with its unit in its own order. */
function isolateLeftToRightText(children: ReactNode): ReactNode {
  const isLeftToRight = typeof children === 'string' && !RIGHT_TO_LEFT_LETTER.test(children);
  return isLeftToRight ? `\u2066${children}\u2069` : children;
}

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
  children,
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
    >
      {writingDirection === 'rtl' ? isolateLeftToRightText(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
