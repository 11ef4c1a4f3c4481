import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { SheetActions } from '@/components/ui/confirm-sheet';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Sheet } from '@/components/ui/sheet';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';

export function ShareProgressSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { workSharing } = useRuntime();
  const preparation = useStore(workSharing.store, (state) => state.preparation);
  if (!preparation) return null;

  const title = t('library.menu.preparingShare');
  return (
    <Sheet isOpen title={title} message={preparation.title} onClose={workSharing.cancel}>
      <SheetActions>
        {preparation.fraction === null ? (
          <ActivityIndicator aria-label={title} color={colors.primary} style={styles.progress} />
        ) : (
          <ProgressBar label={title} progress={preparation.fraction} style={styles.progress} />
        )}
        <Button variant="surface" label={t('common.cancel')} onPress={workSharing.cancel} />
      </SheetActions>
    </Sheet>
  );
}

const styles = StyleSheet.create({ progress: { marginBottom: SPACING.lg } });
