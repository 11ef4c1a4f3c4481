import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { useControlColors, type ControlVariant } from '@/components/ui/control-colors';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useDirection } from '@/components/ui/layout-direction';
import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';

interface SearchFieldProps {
  value: string;
  onChange(value: string): void;
  variant?: ControlVariant;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ value, onChange, variant = 'surface', style }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, content } = useControlColors(variant);
  // Unlike a Text, a TextInput is aligned by its content and not by the layout direction.
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  return (
    <View style={[styles.field, value === '' && styles.emptyField, { backgroundColor: background }, style]}>
      <Icon name="search" size={22} color={content} />
      <TextInput
        role="searchbox"
        aria-label={t('library.search.label')}
        placeholder={t('library.search.label')}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.4}
        style={[styles.input, { color: content, textAlign }]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={t('library.search.clear')}
          color={content}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.lg,
    borderRadius: RADII.full,
  },
  emptyField: { paddingEnd: SPACING.lg },
  input: { flex: 1, minWidth: 0, height: 46, fontSize: 15, outlineStyle: 'solid', outlineWidth: 0 },
});
