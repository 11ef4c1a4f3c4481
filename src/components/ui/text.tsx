import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { isolateText } from '@/i18n/bidirectional-text';
import type { ColorRole } from '@/theme/color-schemes';
import { useTheme } from '@/theme/theme-provider';
import { TEXT_STYLES, type TextVariant } from '@/theme/tokens';

import { useDirection } from './layout-direction';

const MAX_FONT_SCALE = 2;

/** Greek up to Hangul, without the Vietnamese letters and the symbols between them. Space Grotesk has none. */
const NON_LATIN_LETTER = /[\u0370-\u1dff\u2e80-\ud7af]/;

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
  const needsSystemFont = 'fontFamily' in TEXT_STYLES[variant] && NON_LATIN_LETTER.test(String(children));
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        needsSystemFont
          ? { ...TEXT_STYLES[variant], fontFamily: undefined, fontWeight: '700' }
          : TEXT_STYLES[variant],
        { color: colors[color], writingDirection },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    >
      {typeof children === 'string' ? isolateText(children, writingDirection === 'rtl') : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
