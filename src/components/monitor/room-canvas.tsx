import { Canvas, Picture } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LeftToRightView } from '@/components/ui/layout-direction';
import type { AudioSource } from '@/formats/audio-program';
import { getSourceColor, ROOM_COLORS } from '@/monitor/palette';
import type { RoomView } from '@/monitor/room-view';

import { createLabelRegistry } from './label-registry';
import { RoomLabel } from './room-label';
import { useReadingFormats } from './use-reading-formats';
import { useRoomPicture, type FrameSource } from './use-room-picture';

/** Each label is a native view. A source beyond this count shows its name when tapped. */
const MAX_LABEL_COUNT = 256;

interface RoomCanvasProps {
  view: RoomView;
  source: FrameSource;
  /** The sources of `view` that get a label, in their order. */
  namedSources?: readonly AudioSource[];
  topInset?: number;
  bottomInset?: number;
}

/** Fills its parent with the room and its labels. */
export function RoomCanvas({
  view,
  source,
  namedSources = [],
  topInset = 0,
  bottomInset = 0,
}: RoomCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useReadingFormats();
  const [registry] = useState(createLabelRegistry);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const picture = useRoomPicture(view, source, { width, height, topInset, bottomInset }, registry);

  return (
    <LeftToRightView
      aria-hidden
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.room}
    >
      <Canvas style={styles.canvas}>
        <Picture picture={picture} />
      </Canvas>
      <View style={StyleSheet.absoluteFill}>
        <RoomLabel labelKey="front" text={t('monitor.front')} registry={registry} />
        <RoomLabel labelKey="left" text={t('monitor.left')} registry={registry} />
        <RoomLabel labelKey="right" text={t('monitor.right')} registry={registry} />
        {namedSources.length > 0 && (
          <RoomLabel
            labelKey="reach"
            text={formatDistance(view.scene.room.reachMeters)}
            registry={registry}
          />
        )}
        {namedSources.slice(0, MAX_LABEL_COUNT).map((namedSource, index) => (
          <RoomLabel
            key={index}
            labelKey={index}
            text={namedSource.name}
            color={getSourceColor(namedSource, index)}
            registry={registry}
          />
        ))}
      </View>
    </LeftToRightView>
  );
}

const styles = StyleSheet.create({
  room: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: ROOM_COLORS.background,
    pointerEvents: 'none',
  },
  canvas: { flex: 1 },
});
