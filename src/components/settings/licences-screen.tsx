import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import type { LicenceEntry, LicenceList } from '@/about/licence-list';
import { LeftToRightView } from '../ui/layout-direction';
import { LinkRow } from '../ui/row';
import { Screen, useBottomClearance, useColumnPadding } from '../ui/screen';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const columnPadding = useColumnPadding();
  const paddingBottom = useBottomClearance();
  const [openEntry, setOpenEntry] = useState<LicenceEntry | null>(null);
  // Loaded here, not at start: the texts are large.
  const { entries, texts }: LicenceList = require('@/about/generated/licences.json');
  return (
    <Screen title={t('about.licences')}>
      <View style={[styles.column, columnPadding]}>
        <FlashList
          data={entries}
          keyExtractor={(entry) => entry.name}
          contentContainerStyle={{ paddingBottom }}
          renderItem={({ item }) => (
            <LinkRow
              variant="menu"
              title={item.name}
              subtitle={item.licence}
              onPress={() => setOpenEntry(item)}
            />
          )}
        />
      </View>
      {openEntry && (
        <Sheet isOpen title={openEntry.name} onClose={() => setOpenEntry(null)}>
          <LeftToRightView style={styles.text}>
            <Text color="onSurfaceVariant">{texts[openEntry.textIndex]}</Text>
          </LeftToRightView>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 }, text: { paddingHorizontal: SPACING.sm } });
