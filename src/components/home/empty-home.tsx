import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AddWorkActions } from '@/components/import/add-work-actions';
import { RoomIllustration } from '@/components/monitor/room-illustration';
import { useBottomClearance } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/theme/tokens';
import { useWindowLayout } from '@/theme/use-window-layout';

import { usePageGutter } from './use-page-gutter';
import { Wordmark } from './wordmark';

export function EmptyHome(): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useWindowLayout();
  const padding = {
    paddingTop: useSafeAreaInsets().top + SPACING.lg,
    ...usePageGutter(),
    paddingBottom: useBottomClearance(),
  };
  const layout = isLandscape ? landscapeStyles : portraitStyles;

  return (
    <ScrollView contentContainerStyle={[styles.page, padding]}>
      <View style={styles.titleLine}>
        <Wordmark />
      </View>
      <View style={layout.body}>
        <View style={layout.illustration}>
          <RoomIllustration style={styles.room} />
        </View>
        <View style={layout.prompt}>
          <Text role="heading" variant="display" isCentered>
            {t('home.addWork')}
          </Text>
          <Text color="onSurfaceVariant" isCentered style={styles.message}>
            {t('home.emptyMessage')}
          </Text>
          <AddWorkActions />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACING.lg },
  titleLine: { flexDirection: 'row' },
  room: { position: 'absolute', inset: 0, borderRadius: RADII.sheet, overflow: 'hidden' },
  message: { marginTop: SPACING.sm, marginBottom: SPACING.lg },
});

// The illustration takes the space that the text and the buttons leave.
const portraitStyles = StyleSheet.create({
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
  },
  illustration: { flexGrow: 1, minHeight: 160, maxHeight: 330 },
  prompt: { paddingHorizontal: SPACING.xs },
});

const landscapeStyles = StyleSheet.create({
  body: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
  },
  illustration: { flex: 1, maxWidth: 520, aspectRatio: 1.25 },
  prompt: { flex: 1, maxWidth: 380 },
});
