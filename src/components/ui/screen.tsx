import { useRouter } from 'expo-router';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';
import { MAX_CONTENT_WIDTH, useWindowLayout } from '@/theme/use-window-layout';

import { IconButton } from './icon-button';
import { Text } from './text';

/** The height that the floating navigation bar and the mini player cover, above the safe area. */
export const DockHeightContext = createContext(0);

/** The padding that lets scrolling content end clear of the home indicator and anything that floats. */
export function useBottomClearance(): number {
  return use(DockHeightContext) + useSafeAreaInsets().bottom + SPACING.lg;
}

/** Keeps a single column within the gutters, the safe area and the maximum content width. */
export function useColumnPadding(): ViewStyle {
  const { gutter } = useWindowLayout();
  const { left, right } = useSafeAreaInsets();
  const paddingHorizontal = gutter + Math.max(left, right);
  return {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + 2 * paddingHorizontal,
    alignSelf: 'center',
    paddingHorizontal,
  };
}

/** Returns to the previous screen, or to Home if a link opened this one directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}

interface ScreenProps {
  title: string;
  /** A tab's root has a larger title and no back button. */
  isTabRoot?: boolean;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A header above content that scrolls by itself, such as a list. */
export function Screen({ title, isTabRoot, actions, children }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const columnPadding = useColumnPadding();
  const goBack = useGoBack();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor: colors.surface }]}>
      <View style={[styles.header, columnPadding, { marginTop: top }]}>
        {!isTabRoot && <IconButton icon="back" label={t('common.back')} variant="surface" onPress={goBack} />}
        <Text
          role="heading"
          variant={isTabRoot ? 'display' : 'headline'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

/** A header above one scrolling column, whose children are 20 dp apart. */
export function ScrollScreen({ children, ...props }: ScreenProps): ReactElement {
  const columnPadding = useColumnPadding();
  const paddingBottom = useBottomClearance();
  return (
    <Screen {...props}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, columnPadding, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  column: { flexGrow: 1, gap: 20, paddingTop: SPACING.xs },
});
