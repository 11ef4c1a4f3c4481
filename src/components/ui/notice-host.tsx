import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { describeError } from '@/i18n/describe-error';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';

import { PressableSurface } from './pressable-surface';
import { Text } from './text';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 9000;

/** Shows the current notice as a snackbar, `bottomOffset` above the safe area. */
export function NoticeHost({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { notices } = useRuntime();
  const { bottom } = useSafeAreaInsets();
  const notice = useStore(notices.store, (state) => state.notice);
  const text = [notice?.text, notice?.error && describeError(t, notice.error)].filter(Boolean).join('\n');

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(
      notices.dismiss,
      notice.error || notice.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [notice, notices, text]);

  if (!notice) return null;
  const { action } = notice;
  return (
    <View style={[styles.anchor, { bottom: bottom + bottomOffset + SPACING.md }]}>
      <View style={[styles.snackbar, { backgroundColor: colors.inverseSurface }]}>
        <Pressable role="alert" onPress={notices.dismiss} style={styles.message}>
          <Text color="inverseOnSurface">{text}</Text>
        </Pressable>
        {action && (
          <PressableSurface
            style={styles.action}
            onPress={() => {
              notices.dismiss();
              action.onPress();
            }}
          >
            <Text variant="subtitle" color="inversePrimary">
              {action.label}
            </Text>
          </PressableSurface>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    width: '100%',
    maxWidth: 520,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.artwork,
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
