import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Button } from './button';
import { Sheet } from './sheet';

/** The stacked buttons at the end of a sheet. */
export function SheetActions({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.actions}>{children}</View>;
}

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  confirmLabel,
  isDestructive,
  onConfirm,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <SheetActions>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'filled'}
          onPress={() => {
            sheet.onClose();
            onConfirm();
          }}
        />
        <Button label={t('common.cancel')} variant="surface" onPress={() => sheet.onClose()} />
      </SheetActions>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm },
});
