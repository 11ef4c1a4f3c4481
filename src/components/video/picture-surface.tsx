import { useEffect, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/runtime-context';
import { MEDIA_COLORS } from '@/theme/tokens';

interface PictureSurfaceProps {
  /** False under another screen. The picture is not loaded while no surface is visible. */
  isVisible: boolean;
  isExternal?: boolean;
}

/** Fills its parent with the picture, or with black while the picture loads or is shown elsewhere. */
export function PictureSurface({ isVisible, isExternal = false }: PictureSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const { video } = useRuntime();
  const id = useId();
  const picture = useStore(video.store, (state) => (state.activeView?.id === id ? state.picture : null));

  useEffect(
    () => (isVisible ? video.attachView({ id, isExternal }) : undefined),
    [video, id, isVisible, isExternal],
  );

  return (
    <View role="img" aria-label={t('video.picture')} style={styles.black}>
      {picture && 'View' in picture && <picture.View />}
      {picture?.status === 'loading' && <View style={styles.black} />}
    </View>
  );
}

const styles = StyleSheet.create({
  black: { position: 'absolute', inset: 0, backgroundColor: MEDIA_COLORS.background, pointerEvents: 'none' },
});
