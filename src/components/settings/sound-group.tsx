import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useFormatters } from '@/i18n/use-formatters';
import { MAX_TARGET_LUFS, MIN_TARGET_LUFS } from '@/loudness/gain-plan';
import { useRuntime } from '@/runtime/runtime-context';
import { useSetting } from '@/settings/use-setting';
import { SPACING } from '@/theme/tokens';

import { Group, Tile } from '../ui/group';
import { LeftToRightView } from '../ui/layout-direction';
import { LinkRow, SwitchRow } from '../ui/row';
import { Slider } from '../ui/slider';
import { Text } from '../ui/text';

function TargetRows(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { settings } = useRuntime();
  const targetOn = useSetting('targetOn');
  const targetLufs = useSetting('targetLufs');
  const valueText = t('settings.targetOn', { value: formatNumber(targetLufs) });
  const renderLimit = (limitLufs: number): ReactElement => (
    <Text variant="meta" color="onSurfaceVariant" isTabular>
      {formatNumber(limitLufs)}
    </Text>
  );
  return (
    <>
      <SwitchRow
        icon="tune"
        title={t('settings.target')}
        subtitle={targetOn ? valueText : t('settings.targetOff')}
        isOn={targetOn}
        onChange={(isOn) => settings.update({ targetOn: isOn })}
      />
      {targetOn && (
        <Tile style={styles.sliderTile}>
          <LeftToRightView style={styles.sliderRow}>
            {renderLimit(MIN_TARGET_LUFS)}
            <Slider
              label={t('settings.target')}
              valueText={valueText}
              value={targetLufs}
              minimum={MIN_TARGET_LUFS}
              maximum={MAX_TARGET_LUFS}
              step={1}
              onChange={(value) => settings.update({ targetLufs: value })}
              style={styles.slider}
            />
            {renderLimit(MAX_TARGET_LUFS)}
          </LeftToRightView>
        </Tile>
      )}
    </>
  );
}

export function SoundGroup(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const router = useRouter();
  const { settings, output } = useRuntime();
  const outputId = useStore(output.store, (state) => state.route.id);
  const latencyMs: number | undefined = useSetting('latencyMsByOutput')[outputId];
  return (
    <Group title={t('settings.sound')}>
      <TargetRows />
      <SwitchRow
        icon="surround"
        title={t('settings.virtualSpeakers')}
        subtitle={t('settings.virtualSpeakersDetail')}
        isOn={useSetting('virtualSpeakers')}
        onChange={(isOn) => settings.update({ virtualSpeakers: isOn })}
      />
      <LinkRow
        icon="timer"
        title={t('settings.latency')}
        subtitle={
          latencyMs === undefined
            ? t('settings.latencyUnset')
            : t('settings.latencySet', { value: formatNumber(latencyMs) })
        }
        onPress={() => router.push('/latency')}
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  sliderTile: { paddingVertical: SPACING.xs },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  slider: { flex: 1 },
});
