import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getSkiaGraphics } from '@/monitor/draw/skia-graphics';
import { createIllustrationView, ILLUSTRATION_STATE } from '@/monitor/illustration';
import { RADII } from '@/theme/tokens';

import { RoomCanvas } from './room-canvas';

/** A still picture of the room. `style` gives its size. */
export function RoomIllustration({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const [view] = useState(() => createIllustrationView(getSkiaGraphics()));
  return (
    <View style={[styles.frame, style]}>
      <RoomCanvas view={view} source={ILLUSTRATION_STATE} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADII.sheet, overflow: 'hidden' } });
