import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FormatDetails } from '@/components/import/format-details';
import { Group } from '@/components/ui/group';
import { LinkRow } from '@/components/ui/row';
import { VideoStatsGroup } from '@/components/video/video-stats-group';
import { useFormatters } from '@/i18n/use-formatters';
import type { Work } from '@/library/work';
import { listFigures } from '@/loudness/figures';
import { listGainNotes } from '@/loudness/gain-notes';
import { useRuntime } from '@/runtime/runtime-context';
import { useSetting } from '@/settings/use-setting';
import { SPACING } from '@/theme/tokens';

import { AboutGroups } from './about-groups';
import { AnalysisStatus } from './analysis-status';
import { FigureTiles } from './figure-tiles';
import { Note } from './note';
import { OutputGroup } from './output-group';
import { SourceMeters } from './source-meters';
import { useMeasurement } from './use-measurement';

interface InfoPanelProps {
  /** The work that is playing. */
  work: Work;
  /** Extra space after the content, for anything that floats over it. */
  bottomInset?: number;
}

/** The scrolling content of the Info tab. Its meters run while it is mounted. */
export function InfoPanel({ work, bottomInset = 0 }: InfoPanelProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const router = useRouter();
  const { playback } = useRuntime();
  const gainPlan = useStore(playback.store, (state) => state.gainPlan);
  const sources = useStore(playback.store, (state) => state.program?.sources);
  const targetLufs = useSetting('targetLufs');
  const measurement = useMeasurement(work.id);
  const isMeasured = measurement !== null;

  return (
    <ScrollView
      testID="info-panel"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.lg }]}
    >
      <View style={styles.loudness}>
        <FigureTiles figures={listFigures(measurement)} />
        <AnalysisStatus work={work} />
        {measurement?.isMeasuredOnRender && <Note icon="surround" lines={[t('loudness.measuredOnRender')]} />}
        {gainPlan && (
          <Note icon="tune" lines={listGainNotes(gainPlan, { targetLufs, isMeasured }, { t, formatters })} />
        )}
      </View>
      <OutputGroup />
      <Group>
        <LinkRow
          icon="deliveryCheck"
          title={t('delivery.title')}
          subtitle={t('delivery.subtitle')}
          onPress={() => router.push('/delivery-check')}
        />
      </Group>
      <FormatDetails work={work} />
      {sources && <SourceMeters sources={sources} />}
      <VideoStatsGroup />
      <AboutGroups work={work} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20 },
  loudness: { gap: SPACING.md },
});
