import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { toAppError } from '@/errors/app-error';
import { describeError } from '@/i18n/describe-error';
import { useTheme } from '@/theme/theme-provider';

import { Button } from '../ui/button';
import { StateMessage } from '../ui/state-message';

/** Replaces the screens after an error in rendering or at start. It needs no runtime. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const appError = toAppError(error);
  const message = appError.code === 'unexpected' ? t('crash.message') : describeError(t, appError);
  return (
    <ScrollView style={{ backgroundColor: colors.surface }} contentContainerStyle={styles.content}>
      <StateMessage icon="error" isError title={t('crash.title')} message={message}>
        <Button label={t('common.retry')} icon="retry" onPress={retry} />
      </StateMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
