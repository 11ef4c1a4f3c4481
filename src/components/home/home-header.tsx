import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AddWorkSheet } from '@/components/import/add-work-sheet';
import { SearchField } from '@/components/library/search-field';
import { IconButton } from '@/components/ui/icon-button';
import { ThemeProvider, useTheme } from '@/theme/theme-provider';
import { SPACING, SPRINGS } from '@/theme/tokens';
import { useWindowLayout } from '@/theme/use-window-layout';

import { usePageGutter } from './use-page-gutter';
import { Wordmark } from './wordmark';

/** Below the status bar. The search field has a line of its own in a narrow window. */
const HEIGHTS = { narrow: 118, wide: 68 };

export function useHeaderHeight(): number {
  const { isWide } = useWindowLayout();
  return useSafeAreaInsets().top + (isWide ? HEIGHTS.wide : HEIGHTS.narrow);
}

interface HomeHeaderProps {
  /** Over the banner the header is transparent and dark. Otherwise it is part of the page. */
  isOverArtwork: boolean;
  searchText: string;
  onSearch(searchText: string): void;
}

export function HomeHeader({ isOverArtwork, searchText, onSearch }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors, themeIndex, isDark } = useTheme();
  const { isWide } = useWindowLayout();
  const frame = {
    height: useHeaderHeight(),
    paddingTop: useSafeAreaInsets().top,
    ...usePageGutter(),
  };
  const [isAddOpen, setIsAddOpen] = useState(false);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: withSpring(isOverArtwork ? 0 : 1, SPRINGS.fade),
  }));
  const variant = isOverArtwork ? 'media' : 'surface';
  const searchField = <SearchField value={searchText} onChange={onSearch} variant={variant} />;

  return (
    <View style={[styles.header, frame]}>
      <Animated.View style={[styles.backdrop, { backgroundColor: colors.surface }, backdropStyle]} />
      <ThemeProvider themeIndex={themeIndex} isDark={isDark || isOverArtwork}>
        <View style={styles.titleLine}>
          <Wordmark />
          <View style={styles.spacer} />
          {isWide && <View style={styles.inlineSearch}>{searchField}</View>}
          <IconButton
            icon="add"
            variant={variant}
            label={t('home.addWork')}
            onPress={() => setIsAddOpen(true)}
          />
        </View>
        {!isWide && searchField}
      </ThemeProvider>
      <AddWorkSheet isOpen={isAddOpen} onClose={() => setIsAddOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  backdrop: { position: 'absolute', inset: 0 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  spacer: { flexGrow: 1 },
  inlineSearch: { width: 360, flexShrink: 1 },
});
