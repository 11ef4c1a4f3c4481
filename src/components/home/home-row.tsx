import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWorkIds } from '@/components/library/use-library-query';
import { usePlayWorks } from '@/components/library/use-play-works';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { HOME_ROW_LIMIT, type LibraryRow } from '@/library/work-query';
import { SPACING } from '@/theme/tokens';

import { usePageGutter } from './use-page-gutter';
import { WorkCard } from './work-card';

interface HomeRowProps {
  row: LibraryRow;
  onOpenMenu(workId: string): void;
}

export function HomeRow({ row, onOpenMenu }: HomeRowProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const gutter = usePageGutter();
  const { playFrom } = usePlayWorks();
  const workIds = useWorkIds({ row, limit: HOME_ROW_LIMIT });
  if (workIds.length === 0) return null;

  const title = t(`library.rows.${row}`);
  return (
    <View role="region" aria-label={title} style={styles.row}>
      <View style={[styles.titleLine, gutter]}>
        <Text role="heading" variant="headline" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t('home.seeAll')}
          aria-label={t('home.seeAllOf', { row: title })}
          onPress={() => router.navigate(`/list/${row}`)}
          style={styles.seeAll}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.cards, gutter]}
      >
        {workIds.map((workId, index) => (
          <WorkCard
            key={workId}
            workId={workId}
            onPress={() => playFrom(workIds, index)}
            onOpenMenu={() => onOpenMenu(workId)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.sm, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, fontSize: 20 },
  // Aligns the label, not the button's padding, with the gutter.
  seeAll: { marginEnd: -SPACING.md, paddingHorizontal: SPACING.md, maxWidth: '50%' },
  cards: { gap: 10 },
});
