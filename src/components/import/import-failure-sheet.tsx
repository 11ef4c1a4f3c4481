import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { SheetActions } from '@/components/ui/confirm-sheet';
import { Group, Tile } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { describeError } from '@/i18n/describe-error';
import type { ImportFailure } from '@/import/importer-types';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';

function FailureTile({ fileName, error }: ImportFailure): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Tile accessible style={[styles.tile, { backgroundColor: colors.surfaceContainerHigh }]}>
      <Icon name="error" color={colors.error} />
      <View style={styles.texts}>
        <Text variant="subtitle">{fileName}</Text>
        <Text color="onSurfaceVariant">{describeError(t, error)}</Text>
      </View>
    </Tile>
  );
}

export function ImportFailureSheet(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { importer } = useRuntime();
  const failures = useStore(importer.store, (state) => state.failures);
  const isStorageFull = failures.some(({ error }) => error.code === 'storageFull');
  return (
    <Sheet
      isOpen={failures.length > 0}
      title={failures.length === 1 && !isStorageFull ? t('common.cannotRead') : t('import.notAdded')}
      onClose={importer.dismissFailures}
    >
      <View style={styles.failures}>
        <Group>
          {failures.map((failure, index) => (
            <FailureTile key={index} {...failure} />
          ))}
        </Group>
      </View>
      <SheetActions>
        <Button
          label={isStorageFull ? t('import.manageStorage') : t('import.chooseAnother')}
          onPress={() => {
            importer.dismissFailures();
            if (isStorageFull) router.push('/storage');
            else void importer.pickFiles();
          }}
        />
        <Button label={t('common.close')} variant="surface" onPress={importer.dismissFailures} />
      </SheetActions>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  failures: { padding: SPACING.sm },
  tile: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.lg },
  texts: { flex: 1, gap: 2 },
});
