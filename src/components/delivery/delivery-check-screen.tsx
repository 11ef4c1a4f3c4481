import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AnalysisStatus } from '@/components/info/analysis-status';
import { useMeasurement } from '@/components/info/use-measurement';
import { MediaHeader } from '@/components/library/media-header';
import { ROW_ARTWORK_STYLE } from '@/components/library/media-row';
import { joinFacts, useWorkLabels } from '@/components/library/use-work-labels';
import { WorkArtwork } from '@/components/library/work-artwork';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ScrollScreen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { useFormatters } from '@/i18n/use-formatters';
import type { Work } from '@/library/work';
import { createDeliveryReport, shareDeliveryReport } from '@/loudness/delivery-report';
import { summarizeDelivery, type DeliverySummary } from '@/loudness/delivery-summary';
import { useRuntime } from '@/runtime/runtime-context';

import { DeliveryResults } from './delivery-results';

function WorkDeliveryCheck({ work }: { work: Work }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { getFormatLabel, getArtistLabel } = useWorkLabels();
  const { services, notices, playback } = useRuntime();
  const measurement = useMeasurement(work.id);
  const sources = useStore(playback.store, (state) => state.program?.sources);
  const wording = { t, formatters };
  const summary =
    measurement && sources && summarizeDelivery({ measurement, format: work.format, sources }, wording);

  function shareReport(sharedSummary: DeliverySummary): void {
    const report = createDeliveryReport(work, getFormatLabel(work), sharedSummary, wording);
    shareDeliveryReport(services, `${t('delivery.title')} - ${work.title}`, report).catch(notices.showError);
  }

  return (
    <ScrollScreen
      title={t('delivery.title')}
      actions={
        summary && (
          <IconButton
            icon="share"
            label={t('delivery.shareReport')}
            variant="surface"
            onPress={() => shareReport(summary)}
          />
        )
      }
    >
      <MediaHeader
        artwork={<WorkArtwork work={work} style={ROW_ARTWORK_STYLE} />}
        title={work.title}
        style={styles.header}
        detail={joinFacts(
          getArtistLabel(work),
          getFormatLabel(work),
          formatters.formatDuration(work.durationMs),
        )}
      />
      <AnalysisStatus work={work} />
      {summary && (
        <DeliveryResults measurement={measurement} summary={summary} durationMs={work.durationMs} />
      )}
    </ScrollScreen>
  );
}

/** Checks the work that is playing. */
export function DeliveryCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const work = useStore(useRuntime().playback.store, (state) => state.work);
  if (work) return <WorkDeliveryCheck work={work} />;
  return (
    <ScrollScreen title={t('delivery.title')}>
      <StateMessage icon="deliveryCheck" title={t('delivery.nothingPlaying')}>
        <Button label={t('delivery.openLibrary')} onPress={() => router.dismissTo('/')} />
      </StateMessage>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ header: { padding: 0 } });
