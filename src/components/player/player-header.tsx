import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import type { Work } from '@/library/work';
import { applyOpacity } from '@/theme/color-schemes';
import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';

import { WorkMenu } from '../library/work-menu';
import { SilencedChip } from '../monitor/silenced-chip';
import { IconButton } from '../ui/icon-button';
import { useGoBack } from '../ui/screen';
import { SegmentedControl } from '../ui/segmented-control';

export const PLAYER_TABS = ['artwork', 'monitor', 'info'] as const;
export type PlayerTab = (typeof PLAYER_TABS)[number];

interface PlayerHeaderProps {
  work: Work;
  tab: PlayerTab;
  onTabChange(tab: PlayerTab): void;
  swipeGesture: PanGesture;
}

export function PlayerHeader({ work, tab, onTabChange, swipeGesture }: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const goBack = useGoBack();
  const [menuWorkId, setMenuWorkId] = useState<string | null>(null);
  // Translucent, so that the work's tint shows through.
  const controlStyle = { backgroundColor: applyOpacity(colors.surface, 0.6) };
  const options = PLAYER_TABS.map((value) => ({
    value,
    label: t(`player.tabs.${value === 'artwork' && work.kind === 'objectVideo' ? 'picture' : value}`),
  }));
  return (
    <>
      <GestureDetector gesture={swipeGesture}>
        <View style={styles.header}>
          <IconButton icon="chevronDown" label={t('player.close')} onPress={goBack} style={controlStyle} />
          <SegmentedControl
            options={options}
            value={tab}
            onChange={onTabChange}
            style={[styles.tabs, controlStyle]}
          />
          <IconButton
            icon="more"
            label={t('common.moreActions')}
            onPress={() => setMenuWorkId(work.id)}
            style={controlStyle}
          />
          <WorkMenu workId={menuWorkId} onClose={() => setMenuWorkId(null)} />
        </View>
      </GestureDetector>
      {tab !== 'monitor' && (
        <View style={styles.silenced}>
          <SilencedChip />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  silenced: { alignItems: 'center' },
  tabs: { flex: 1, maxWidth: 360 },
});
