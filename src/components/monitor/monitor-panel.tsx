import { useIsFocused, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DisplayContentButton } from '@/components/output/display-content-button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { RADII, SPACING } from '@/theme/tokens';

import { MonitorStage } from './monitor-stage';
import { SilencedChip } from './silenced-chip';
import { SourceList } from './source-list';

/** The Monitor tab of Now Playing. It fills its parent, and does no work while hidden or covered. */
export function MonitorPanel({ isVisible = true }: { isVisible?: boolean }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isFocused = useIsFocused();
  const [isListOpen, setListOpen] = useState(false);
  return (
    <>
      <MonitorStage
        isVisible={isVisible && isFocused}
        style={styles.panel}
        actions={
          <>
            <DisplayContentButton />
            <IconButton
              icon="list"
              label={t('monitor.sources')}
              variant="media"
              onPress={() => setListOpen(true)}
            />
            <IconButton
              icon="fullScreen"
              label={t('monitor.fullScreen')}
              variant="media"
              onPress={() => router.push('/monitor')}
            />
          </>
        }
      />
      <Sheet isOpen={isListOpen} title={t('monitor.sources')} hasOwnList onClose={() => setListOpen(false)}>
        <SourceList isVisible />
        <View style={styles.footer}>
          <SilencedChip />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.sheet },
  footer: { alignItems: 'center', paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
});
