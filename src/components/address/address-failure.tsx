import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import type { AppError } from '@/errors/app-error';
import { describeError } from '@/i18n/describe-error';
import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';

interface AddressFailureProps {
  error: AppError;
  onFollowRedirect(address: string): void;
}

function describeFailure(t: TFunction, error: AppError): { icon: IconName; title: string; message: string } {
  if (error.code === 'offline') {
    return { icon: 'offline', title: t('address.unreachable'), message: t('address.unreachableHint') };
  }
  if (error.code === 'foreignRedirect') {
    const message = t('address.redirectedHint', { host: error.details.host });
    return { icon: 'address', title: t('address.redirected'), message };
  }
  return { icon: 'error', title: t('common.cannotRead'), message: describeError(t, error) };
}

export function AddressFailure({ error, onFollowRedirect }: AddressFailureProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, title, message } = describeFailure(t, error);
  const isRedirect = error.code === 'foreignRedirect';
  const color = isRedirect ? 'onSurface' : 'error';
  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceContainerHigh }]}>
      <View role="alert" accessible aria-live="polite" style={styles.content}>
        <Icon name={icon} color={colors[color]} />
        <View style={styles.texts}>
          <Text variant="title" color={color}>
            {title}
          </Text>
          <Text>{message}</Text>
        </View>
      </View>
      {isRedirect && (
        <Button
          label={t('address.followRedirect', { host: error.details.host })}
          onPress={() => onFollowRedirect(String(error.details.address))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  content: { flexDirection: 'row', gap: SPACING.lg },
  texts: { flex: 1, gap: 2 },
});
