import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ROW_ARTWORK_STYLE } from '@/components/library/media-row';
import { useControlColors, type ControlVariant } from '@/components/ui/control-colors';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icons';

interface IconArtworkProps {
  icon: IconName;
  variant?: ControlVariant;
  style?: StyleProp<ViewStyle>;
}

/** Replaces the artwork where there is no work to show. */
export function IconArtwork({
  icon,
  variant = 'tonal',
  style = ROW_ARTWORK_STYLE,
}: IconArtworkProps): ReactElement {
  const { background, content } = useControlColors(variant);
  return (
    <View style={[styles.frame, { backgroundColor: background }, style]}>
      <Icon name={icon} size={26} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
