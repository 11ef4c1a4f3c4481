import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { toAppError, type AppError } from '@/errors/app-error';
import { createI18n } from '@/i18n/create-i18n';
import { isRightToLeft, selectStartLanguage } from '@/i18n/languages';
import type { Runtime } from '@/runtime/runtime';
import { RuntimeContext, useRuntime } from '@/runtime/runtime-context';
import type { Device } from '@/services/device';
import { useSetting } from '@/settings/use-setting';
import { getColors } from '@/theme/color-schemes';
import { ThemeProvider } from '@/theme/theme-provider';
import { FONT_FAMILIES } from '@/theme/tokens';

import { DirectionView } from '../ui/layout-direction';
import { CrashScreen } from './crash-screen';

const FONTS = {
  [FONT_FAMILIES.semibold]: SpaceGrotesk_600SemiBold,
  [FONT_FAMILIES.bold]: SpaceGrotesk_700Bold,
};

function SettingsProviders({ children }: { children: ReactNode }): ReactElement {
  const { i18n, services } = useRuntime();
  const themeIndex = useSetting('theme');
  const colorMode = useSetting('colorMode');
  const direction = isRightToLeft(useSetting('language')) ? 'rtl' : 'ltr';
  const systemScheme = useColorScheme();
  const isDark = (colorMode === 'system' ? systemScheme : colorMode) === 'dark';
  const backgroundColor = getColors(themeIndex, isDark).surface;

  useEffect(
    () => services.device.setAppearance({ colorMode, backgroundColor }),
    [backgroundColor, colorMode, services],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider themeIndex={themeIndex} isDark={isDark}>
        <GestureHandlerRootView style={styles.fill}>
          <DirectionView direction={direction} style={[styles.fill, { backgroundColor }]}>
            {children}
          </DirectionView>
        </GestureHandlerRootView>
      </ThemeProvider>
    </I18nextProvider>
  );
}

function StartFailure({
  device,
  error,
  onRetry,
}: {
  device: Device;
  error: AppError;
  onRetry(): void;
}): ReactElement {
  const [i18n] = useState(() => createI18n(selectStartLanguage(device.getLanguageTags())));
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider themeIndex={0} isDark={useColorScheme() === 'dark'}>
        <CrashScreen error={error} retry={async () => onRetry()} />
      </ThemeProvider>
    </I18nextProvider>
  );
}

interface AppRootProps {
  device: Device;
  /** Returns the same runtime on every call, and starts anew only after a failure. */
  getRuntime(): Promise<Runtime>;
  children: ReactNode;
}

/** Keeps the splash screen up until the fonts and the stored theme can be drawn in the first frame. */
export function AppRoot({ device, getRuntime, children }: AppRootProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [start, setStart] = useState<{ runtime: Runtime } | { error: AppError } | null>(null);
  const isReady = start !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (start) return;
    getRuntime().then(
      (runtime) => setStart({ runtime }),
      (error: unknown) => setStart({ error: toAppError(error) }),
    );
  }, [getRuntime, start]);

  useEffect(() => {
    if (isReady) device.hideSplashScreen();
  }, [device, isReady]);

  if (!isReady) return null;
  if ('error' in start)
    return <StartFailure device={device} error={start.error} onRetry={() => setStart(null)} />;
  return (
    <RuntimeContext value={start.runtime}>
      <SettingsProviders>{children}</SettingsProviders>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
