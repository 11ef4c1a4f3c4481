import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

import type { Monitor } from '@/monitor/monitor';
import { findSourceAt, type Scene } from '@/monitor/scene';
import { useRuntime } from '@/runtime/runtime-context';

import { RoomCanvas } from './room-canvas';
import { useLiveRoom } from './use-live-room';

export const ZOOM_STEP = 1.35;
const TURN_STEP_DEGREES = 30;
const DEGREES_PER_PIXEL = 0.45;
/** Smaller than the distance at which the player's swipe to close begins. */
const DRAG_THRESHOLD_PIXELS = 4;

/** The callbacks run on the JS thread, where the frame is drawn. */
function createGesture(monitor: Monitor, scene: Scene): ComposedGesture {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD_PIXELS)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) =>
      monitor.rotateBy(changeX * DEGREES_PER_PIXEL, changeY * DEGREES_PER_PIXEL),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => monitor.zoomBy(scaleChange));
  // It does not wait for a second tap, because the dot would have moved on by then.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(2 * DRAG_THRESHOLD_PIXELS)
    .onStart(({ x, y }) => monitor.selectSource(findSourceAt(scene, x, y)));
  const doubleTap = Gesture.Tap().runOnJS(true).numberOfTaps(2).maxDistance(24).onStart(monitor.resetView);
  return Gesture.Simultaneous(drag, pinch, tap, doubleTap);
}

interface InteractiveRoomProps {
  isVisible: boolean;
  topInset: number;
  bottomInset: number;
}

export function InteractiveRoom({ isVisible, ...insets }: InteractiveRoomProps): ReactElement {
  const { t } = useTranslation();
  const { monitor, headTracking } = useRuntime();
  const { view, sources } = useLiveRoom();
  // Out of sight, nothing would explain a turned room.
  useEffect(() => (isVisible ? headTracking.resetManualTurn : undefined), [headTracking, isVisible]);

  const actions = [
    { name: 'turnLeft', label: t('monitor.turnLeft'), run: () => monitor.rotateBy(TURN_STEP_DEGREES, 0) },
    { name: 'turnRight', label: t('monitor.turnRight'), run: () => monitor.rotateBy(-TURN_STEP_DEGREES, 0) },
    { name: 'zoomIn', label: t('monitor.zoomIn'), run: () => monitor.zoomBy(ZOOM_STEP) },
    { name: 'zoomOut', label: t('monitor.zoomOut'), run: () => monitor.zoomBy(1 / ZOOM_STEP) },
    { name: 'resetView', label: t('monitor.resetView'), run: monitor.resetView },
  ];

  return (
    <GestureDetector gesture={createGesture(monitor, view.scene)}>
      <View
        accessible
        role="img"
        aria-label={t('monitor.title')}
        accessibilityHint={t('monitor.description')}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <RoomCanvas
          view={view}
          namedSources={sources}
          source={isVisible ? monitor.getFrameState : null}
          {...insets}
        />
      </View>
    </GestureDetector>
  );
}
