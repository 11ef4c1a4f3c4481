import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';

import { joinFacts, useWorkLabels } from '../library/use-work-labels';
import { HeadTrackingChip } from '../output/head-tracking-chip';
import { OutputChip } from '../output/output-chip';
import { Chip } from '../ui/chip';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { PlaybackScrubber } from './playback-scrubber';
import { ProblemBanner } from './problem-banner';
import { QueueSheet } from './queue-sheet';
import { TransportControls } from './transport-controls';
import { VolumeControl } from './volume-control';

function TitleRow({ work }: { work: Work }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { library, services } = useRuntime();
  const { getArtistLabel, getFormatLabel } = useWorkLabels();
  return (
    <View style={styles.titleRow}>
      <View style={styles.titles}>
        <Text role="heading" variant="headline" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {work.title}
        </Text>
        <Text color="onSurfaceVariant" numberOfLines={2}>
          {joinFacts(getArtistLabel(work), getFormatLabel(work))}
        </Text>
      </View>
      <IconButton
        role="switch"
        aria-checked={work.favourite}
        icon={work.favourite ? 'favouriteFilled' : 'favourite'}
        label={t('player.favourite')}
        variant="surface"
        color={work.favourite ? colors.primary : undefined}
        onPress={() => {
          services.device.playSelectionHaptic();
          library.updateWork(work.id, { favourite: !work.favourite });
        }}
      />
    </View>
  );
}

export function PlayerControls({ work }: { work: Work }): ReactElement {
  const { t } = useTranslation();
  const [isQueueOpen, setIsQueueOpen] = useState(false);
  return (
    <View testID="player-controls">
      <ProblemBanner work={work} />
      <TitleRow work={work} />
      <PlaybackScrubber work={work} />
      <TransportControls />
      <VolumeControl style={styles.volume} />
      <View style={styles.chips}>
        <HeadTrackingChip />
        <OutputChip />
        <Chip
          icon="playlist"
          label={t('player.queue')}
          isLabelHidden
          onPress={() => setIsQueueOpen(true)}
          style={styles.queueButton}
        />
      </View>
      <QueueSheet isOpen={isQueueOpen} onClose={() => setIsQueueOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.md },
  titles: { flex: 1 },
  volume: { marginTop: SPACING.xs },
  chips: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  queueButton: { marginStart: 'auto' },
});
