import { FlashList } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useAnimationFrames } from '@/components/ui/use-animation-frames';
import { advanceLevel, readSource } from '@/monitor/source-reading';
import { useRuntime } from '@/runtime/runtime-context';
import { SOURCE_STRIDE } from '@/services/spatial-renderer';
import { SPACING } from '@/theme/tokens';

import { SourceRow } from './source-row';
import { useSources } from './use-live-room';
import { useSourceValues } from './use-source-values';

const FIGURE_INTERVAL_MS = 500;

function useMeterLevels(sourceCount: number, isActive: boolean): SharedValue<number[]> {
  const { monitor } = useRuntime();
  const sharedLevels = useSharedValue<number[]>([]);
  // Reading a shared value blocks the JS thread, so it keeps its own copy.
  const levels = useRef<number[]>([]);
  useAnimationFrames((elapsedMs) => {
    const values = monitor.getFrameState().snapshot?.sources;
    const nextLevels = Array.from({ length: sourceCount }, (_, index) =>
      advanceLevel(levels.current[index] ?? 0, values?.[index * SOURCE_STRIDE + 3] ?? 0, elapsedMs),
    );
    if (nextLevels.some((level, index) => level !== levels.current[index])) sharedLevels.set(nextLevels);
    levels.current = nextLevels;
  }, isActive);
  return sharedLevels;
}

/** Every source with its meter, position, solo and mute. Screen readers get the room from this list. */
export function SourceList({ isVisible }: { isVisible: boolean }): ReactElement {
  const { t } = useTranslation();
  const sources = useSources();
  const levels = useMeterLevels(sources.length, isVisible);
  const values = useSourceValues(FIGURE_INTERVAL_MS, isVisible);
  return (
    <FlashList
      aria-label={t('monitor.sources')}
      data={sources}
      extraData={values}
      renderItem={({ item, index }) => (
        <SourceRow source={item} index={index} reading={readSource(values, index)} levels={levels} />
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.sm } });
