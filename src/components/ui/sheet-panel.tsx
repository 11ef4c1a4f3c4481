import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING, SPRINGS } from '@/theme/tokens';
import { useWindowLayout } from '@/theme/use-window-layout';

import { removeHiddenSheet, type SheetEntry } from './sheet-store';
import { Text } from './text';
import { useSwipeDown } from './use-swipe-down';

const MAX_SHEET_WIDTH = 520;
const LIST_SHEET_HEIGHT = 640;
const SLIDE_SPRING = { ...SPRINGS.indicator, overshootClamping: true };

export function SheetPanel({ id, isOpen, content }: SheetEntry): ReactElement {
  const { title, message, hasOwnList, children, onClose } = content;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { device } = useRuntime().services;
  const insets = useSafeAreaInsets();
  const panelHeight = useSharedValue(useWindowLayout().height);
  const visibility = useSharedValue(0);
  const { gesture: swipeGesture, offset: swipeOffset } = useSwipeDown(onClose);
  const handleBack = useEffectEvent(() => onClose());

  useEffect(() => {
    visibility.set(
      withSpring(isOpen ? 1 : 0, SLIDE_SPRING, (isFinished) => {
        if (isFinished) scheduleOnRN(removeHiddenSheet, id);
      }),
    );
    return isOpen ? device.subscribeToBack(() => handleBack()) : undefined;
  }, [device, id, isOpen, visibility]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - visibility.get()) * panelHeight.get() + swipeOffset.get() }],
  }));
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.lg };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={!isOpen}
      style={[styles.overlay, !isOpen && styles.inert]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable role="button" aria-label={t('common.close')} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        onLayout={({ nativeEvent }) => panelHeight.set(nativeEvent.layout.height)}
        style={[
          styles.panel,
          hasOwnList && styles.listPanel,
          { marginTop: insets.top + SPACING.xl, backgroundColor: colors.surfaceContainerLow },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={swipeGesture}>
          <View style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />
            {title !== undefined && (
              <Text role="heading" variant="headline" numberOfLines={3} maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
            )}
          </View>
        </GestureDetector>
        {hasOwnList ? (
          <View style={[styles.fill, { paddingBottom: insets.bottom }]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, bottomPadding]}
          >
            {message !== undefined && (
              <Text color="onSurfaceVariant" style={styles.message}>
                {message}
              </Text>
            )}
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    alignItems: 'center',
    overflow: 'hidden',
  },
  inert: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.55)' },
  fill: { flex: 1 },
  panel: {
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  listPanel: { height: LIST_SHEET_HEIGHT },
  header: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  handle: { width: 32, height: 4, borderRadius: RADII.full, alignSelf: 'center' },
  content: { paddingHorizontal: SPACING.lg },
  message: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.lg },
});
