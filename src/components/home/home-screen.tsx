import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';

import { useWorkIds } from '@/components/library/use-library-query';
import { WorkMenu } from '@/components/library/work-menu';
import { useBottomClearance } from '@/components/ui/screen';
import { LIBRARY_ROWS } from '@/library/work-query';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';

import { EmptyHome } from './empty-home';
import { HomeBanner } from './home-banner';
import { HomeHeader, useHeaderHeight } from './home-header';
import { HomeRow } from './home-row';
import { SearchResults } from './search-results';

/** Beyond this scroll offset the banner's text would run under the transparent header. */
const OPAQUE_HEADER_OFFSET = 24;

function HomeRows({ onScrolledChange }: { onScrolledChange(isScrolled: boolean): void }): ReactElement {
  const paddingBottom = useBottomClearance();
  const [menuWorkId, setMenuWorkId] = useState<string | null>(null);
  return (
    <>
      <ScrollView
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => onScrolledChange(nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET)}
        contentContainerStyle={{ paddingBottom }}
      >
        <HomeBanner />
        {LIBRARY_ROWS.map((row) => (
          <HomeRow key={row} row={row} onOpenMenu={setMenuWorkId} />
        ))}
      </ScrollView>
      <WorkMenu workId={menuWorkId} onClose={() => setMenuWorkId(null)} />
    </>
  );
}

function LibraryHome(): ReactElement {
  const { colors } = useTheme();
  const { device } = useRuntime().services;
  const isFocused = useIsFocused();
  const headerHeight = useHeaderHeight();
  const [searchText, setSearchText] = useState('');
  const [isScrolled, setIsScrolled] = useState(false);
  const isSearching = searchText.trim() !== '';
  const isOverArtwork = !isSearching && !isScrolled;

  useEffect(() => {
    if (isSearching && isFocused) return device.subscribeToBack(() => setSearchText(''));
  }, [device, isSearching, isFocused]);

  // The results cover the rows instead of replacing them, so that clearing a search restores the scroll offset.
  return (
    <>
      {isFocused && isOverArtwork && <StatusBar barStyle="light-content" />}
      <HomeHeader isOverArtwork={isOverArtwork} searchText={searchText} onSearch={setSearchText} />
      <View aria-hidden={isSearching} collapsable={false} style={styles.fill}>
        <HomeRows onScrolledChange={setIsScrolled} />
      </View>
      {isSearching && (
        <View
          style={[StyleSheet.absoluteFill, { paddingTop: headerHeight, backgroundColor: colors.surface }]}
        >
          <SearchResults searchText={searchText} onClear={() => setSearchText('')} />
        </View>
      )}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { colors } = useTheme();
  const isEmpty = useWorkIds({ row: 'recentlyAdded', limit: 1 }).length === 0;
  return (
    <View style={[styles.fill, { backgroundColor: colors.surface }]}>
      {isEmpty ? <EmptyHome /> : <LibraryHome />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
