import { useIsFocused, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { DisplayContentButton } from '@/components/output/display-content-button';
import { Chip } from '@/components/ui/chip';
import { DarkScheme } from '@/theme/theme-provider';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';

import { PictureStatus } from './picture-status';
import { PictureSurface } from './picture-surface';
import { SizePicker } from './size-picker';

const ASPECT_RATIO = 16 / 9;
const CONTROLS_HEIGHT = MIN_TOUCH_SIZE + SPACING.sm;

/** The picture inside Now Playing. It takes the largest 16:9 frame that fits its parent. */
export function PicturePanel(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isFocused = useIsFocused();
  const [frameWidth, setFrameWidth] = useState(0);
  const [isSizePickerOpen, setIsSizePickerOpen] = useState(false);
  const enterFullScreen = (): void => router.push('/video');

  return (
    <View
      style={styles.panel}
      onLayout={({ nativeEvent: { layout } }) =>
        setFrameWidth(Math.max(0, Math.min(layout.width, (layout.height - CONTROLS_HEIGHT) * ASPECT_RATIO)))
      }
    >
      <View style={[styles.frame, { width: frameWidth }]}>
        <DarkScheme>
          <PictureSurface isVisible={isFocused} />
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={enterFullScreen}
          />
          <PictureStatus />
        </DarkScheme>
      </View>
      <View style={styles.controls}>
        <SizePicker variant="surface" isOpen={isSizePickerOpen} onOpenChange={setIsSizePickerOpen} />
        <Chip icon="fullScreen" label={t('video.enterFullScreen')} onPress={enterFullScreen} />
        <DisplayContentButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  frame: { aspectRatio: ASPECT_RATIO, borderRadius: RADII.card, overflow: 'hidden' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    marginTop: SPACING.sm,
  },
});
