import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { useTheme } from '@/theme/theme-provider';

interface MenuButtonProps {
  /** The name of the work or playlist, which tells the buttons of a list apart for screen readers. */
  title: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function MenuButton({ title, ...props }: MenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <IconButton
      {...props}
      icon="more"
      label={t('library.actionsFor', { title })}
      color={colors.onSurfaceVariant}
    />
  );
}
