import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Note } from '@/components/info/note';
import { joinFacts } from '@/components/library/use-work-labels';
import { Group, Tile, ValueTile } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { DeliverySummary } from '@/loudness/delivery-summary';
import type { Measurement } from '@/loudness/measurement';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';

import { ShortTermPlot } from './short-term-plot';
import { StandardGroup } from './standard-group';

interface DeliveryResultsProps {
  measurement: Measurement;
  summary: DeliverySummary;
  durationMs: number;
}

export function DeliveryResults({ measurement, summary, durationMs }: DeliveryResultsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { playback } = useRuntime();
  const { highestPeak, silentSources, renderNote } = summary;
  const hasSilentSources = silentSources.length > 0;

  return (
    <>
      <Group title={joinFacts(t('delivery.shortTerm'), 'LUFS')}>
        <ShortTermPlot measurement={measurement} durationMs={durationMs} />
        <ValueTile label={t('delivery.maxShortTerm')} value={summary.maxShortTermLoudness} />
        {highestPeak && (
          <Row
            title={t('delivery.highestPeak')}
            subtitle={highestPeak.description}
            accessibilityHint={t('delivery.playPeak')}
            trailing={<Icon name="play" color={colors.warning} />}
            onPress={() => {
              playback.seek(highestPeak.timeMs);
              playback.play();
            }}
          />
        )}
      </Group>
      {renderNote !== null && <Note icon="surround" lines={[renderNote]} />}
      {summary.standards.map((standard) => (
        <StandardGroup key={standard.title} standard={standard} />
      ))}
      <Group title={t('delivery.silentSources')}>
        <Tile accessible style={styles.silentSources}>
          <Icon
            name={hasSilentSources ? 'volumeOff' : 'pass'}
            size={20}
            color={hasSilentSources ? colors.warning : colors.success}
          />
          <Text isTabular style={styles.sourceNames}>
            {hasSilentSources ? silentSources.join('\n') : t('delivery.noSilentSources')}
          </Text>
        </Tile>
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  silentSources: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  sourceNames: { flex: 1 },
});
