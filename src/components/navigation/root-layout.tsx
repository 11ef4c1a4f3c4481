import {
  DarkTheme,
  DefaultTheme,
  LocaleProvider,
  Stack,
  ThemeProvider,
  useGlobalSearchParams,
  useSegments,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme/theme-provider';
import { useWindowLayout } from '@/theme/use-window-layout';

import { ImportHost } from '../import/import-host';
import { LibraryHost } from '../library/library-host';
import { ExternalDisplayHost } from '../output/external-display-host';
import { useFailureNotices } from '../player/use-failure-notices';
import { useDirection } from '../ui/layout-direction';
import { NoticeHost } from '../ui/notice-host';
import { SheetHost } from '../ui/sheet-host';
import { DockLayout, useDockHeight } from './dock-layout';

/** The first segments of the routes, besides the tabs, that show the mini player. */
const MINI_PLAYER_SEGMENTS = ['list', 'playlist', 'storage', 'delivery-check'];

function renderScreen({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  if (!MINI_PLAYER_SEGMENTS.includes(route.name.split('/')[0])) return children;
  return (
    <DockLayout hasNavigationBar={false} isAbovePlayer={route.name === 'delivery-check'}>
      {children}
    </DockLayout>
  );
}

/** Notices appear above whatever floats over the current screen. */
function DockedNoticeHost(): ReactElement {
  const [segment] = useSegments();
  const { isWide } = useWindowLayout();
  const isTab = segment === '(tabs)';
  const isInfoTab = useGlobalSearchParams().tab === 'info';
  const dockHeight = useDockHeight(isTab && !isWide);
  return (
    <NoticeHost
      bottomOffset={isTab || isInfoTab || MINI_PLAYER_SEGMENTS.includes(segment) ? dockHeight : 0}
    />
  );
}

export function RootLayout(): ReactElement {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  useFailureNotices();
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.surface } }}>
      <LocaleProvider direction={useDirection()}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <SheetHost>
          <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreen}>
            <Stack.Screen name="(tabs)" />
            {/* Not a modal, which iOS would present above the sheets. Its own gesture closes it. */}
            <Stack.Screen name="player" options={{ animation: 'slide_from_bottom', gestureEnabled: false }} />
            <Stack.Screen
              name="video"
              options={{
                animation: 'fade',
                gestureEnabled: false,
                autoHideHomeIndicator: true,
                navigationBarHidden: true,
              }}
            />
          </Stack>
          <ImportHost />
          <LibraryHost />
        </SheetHost>
        <DockedNoticeHost />
        <ExternalDisplayHost />
      </LocaleProvider>
    </ThemeProvider>
  );
}
