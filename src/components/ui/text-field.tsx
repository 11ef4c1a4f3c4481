import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';

import { useDirection } from './layout-direction';
import { Text } from './text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Shown below the field. */
  error?: string | null;
}

export function TextField({ label, error, style, ...props }: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  // A TextInput does not follow the layout direction.
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.primary : colors.surfaceContainerHighest;
  return (
    <View style={styles.field}>
      <Text variant="label" color="onSurfaceVariant" style={styles.caption}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            textAlign,
            color: colors.onSurface,
            backgroundColor: colors.surfaceContainerHighest,
            borderColor: error ? colors.error : restingBorderColor,
          },
          style,
        ]}
      />
      {error ? (
        <Text role="alert" color="error" style={styles.caption}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
  input: {
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    fontSize: 16,
    borderWidth: 2,
    borderRadius: RADII.artwork,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
