import { interpolateQuaternions } from '@/head-tracking/quaternion';
import type { Quaternion, RenderSnapshot } from '@/services/spatial-renderer';

import { interpolateCameras, type Camera } from './camera';
import { createListenerPainter } from './draw/draw-listener';
import { createRoomPainter } from './draw/draw-room';
import { createSourcePainter, type SceneMarks } from './draw/draw-sources';
import type { Graphics, MonitorCanvas } from './draw/graphics';
import type { LabelLayout } from './label-layout';
import { createProjection, type Box } from './projection';
import { createScene, projectScene, updateScene, type Scene, type SceneSource } from './scene';
import { layOutSceneLabels, type LabelFrame } from './scene-labels';

/** Everything that a frame shows. */
export interface FrameState {
  /** Null while the renderer has no snapshot of these sources. */
  snapshot: Pick<RenderSnapshot, 'sources' | 'positionMs'> | null;
  headOrientation: Quaternion;
  camera: Camera;
  marks: SceneMarks;
}

export interface Viewport {
  /** The room fits this box at zoom 1. */
  roomBox: Box;
  labels: LabelFrame;
  /** Makes the camera and the head jump instead of easing. */
  isMotionReduced: boolean;
}

export interface RoomView {
  scene: Scene;
  /**
   * Draws one frame and returns where its labels go. The camera and the head ease towards `state` over
   * successive frames, and an `elapsedMs` of Infinity puts them there at once.
   */
  drawFrame(canvas: MonitorCanvas, state: FrameState, viewport: Viewport, elapsedMs: number): LabelLayout;
}

const CAMERA_TIME_CONSTANT_MS = 80;
/** Hides the steps between the sensor's 25 samples per second. */
const HEAD_TIME_CONSTANT_MS = 45;

export function createRoomView(graphics: Graphics, sources: readonly SceneSource[]): RoomView {
  const scene = createScene(sources);
  const drawRoom = createRoomPainter(graphics);
  const listenerPainter = createListenerPainter(graphics);
  const sourcePainter = createSourcePainter(graphics, scene);
  let camera: Camera | undefined;
  let head: Quaternion | undefined;
  let labelLayout: LabelLayout = new Map();

  return {
    scene,
    drawFrame(canvas, state, viewport, elapsedMs) {
      const { snapshot, marks } = state;
      const computeFraction = (timeConstantMs: number): number =>
        viewport.isMotionReduced ? 1 : 1 - Math.exp(-elapsedMs / timeConstantMs);
      camera = interpolateCameras(
        camera ?? state.camera,
        state.camera,
        computeFraction(CAMERA_TIME_CONSTANT_MS),
      );
      head = interpolateQuaternions(
        head ?? state.headOrientation,
        state.headOrientation,
        computeFraction(HEAD_TIME_CONSTANT_MS),
      );
      const projection = createProjection(camera, head, scene.room, viewport.roomBox);
      if (snapshot) updateScene(scene, snapshot, elapsedMs);
      projectScene(scene, projection);

      const dots = scene.hasPositions ? scene.dots : [];
      drawRoom(canvas, projection, scene.room);
      listenerPainter.drawGaze(canvas, projection, head);
      for (const dot of dots) sourcePainter.drawGuides(canvas, projection, dot, marks);
      for (const dot of dots) if (dot.screen.depth > 0) sourcePainter.drawDot(canvas, dot, marks);
      listenerPainter.drawBust(canvas, projection, head);
      for (const dot of dots) if (dot.screen.depth <= 0) sourcePainter.drawDot(canvas, dot, marks);

      labelLayout = layOutSceneLabels(scene, projection, marks, viewport.labels, labelLayout);
      return labelLayout;
    },
  };
}
