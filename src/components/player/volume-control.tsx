import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useFormatters } from '@/i18n/use-formatters';
import { useRuntime } from '@/runtime/runtime-context';
import { useSetting } from '@/settings/use-setting';
import { MEDIA_COLORS, SPACING } from '@/theme/tokens';

import { Icon } from '../ui/icon';
import { LeftToRightView } from '../ui/layout-direction';
import { Slider } from '../ui/slider';

interface VolumeControlProps {
  isOverMedia?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function VolumeControl({ isOverMedia, style }: VolumeControlProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { settings } = useRuntime();
  const volume = useSetting('volume');
  const iconColor = isOverMedia ? MEDIA_COLORS.content : undefined;
  return (
    <LeftToRightView style={[styles.row, style]}>
      <Icon name={volume === 0 ? 'volumeOff' : 'volumeLow'} size={20} color={iconColor} />
      <Slider
        label={t('player.volume')}
        valueText={formatPercent(volume)}
        value={volume}
        minimum={0}
        maximum={1}
        step={0.02}
        onChange={(value) => settings.update({ volume: value })}
        isOverMedia={isOverMedia}
        style={styles.slider}
      />
      {!isOverMedia && <Icon name="volumeHigh" size={20} />}
    </LeftToRightView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  slider: { flex: 1 },
});
