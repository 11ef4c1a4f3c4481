import { createStore, type StoreApi } from 'zustand';

import type { HeadTracking } from '@/head-tracking/head-tracking';
import type { PlaybackState } from '@/playback/playback-types';
import type { SpatialRenderer } from '@/services/spatial-renderer';

import { CAMERA_PRESETS, orbitCamera, zoomCamera, type Camera, type CameraPreset } from './camera';
import type { SceneMarks } from './draw/draw-sources';
import type { FrameState } from './room-view';

export interface MonitorState extends SceneMarks {
  /** Orbiting away from `top` or `side` makes it `room`. */
  preset: CameraPreset;
  mutedIndices: ReadonlySet<number>;
}

/** One monitor steers every view of the room: the panel, the full screen and the external display. */
export interface Monitor {
  store: StoreApi<MonitorState>;
  /** Also resets the zoom and the orbit. */
  showPreset(preset: CameraPreset): void;
  /** Orbits the camera, or in head view turns the listener. Positive values are a drag right and down. */
  rotateBy(horizontalDegrees: number, verticalDegrees: number): void;
  zoomBy(factor: number): void;
  /** Returns to the default room view, or in head view recentres. */
  resetView(): void;
  selectSource(index: number | null): void;
  toggleMute(index: number): void;
  toggleSolo(index: number): void;
  clearSoloAndMute(): void;
  getFrameState(): FrameState;
}

interface MonitorDependencies {
  services: { spatialRenderer: Pick<SpatialRenderer, 'getSnapshot' | 'setMutedSources'> };
  playback: {
    store: Pick<StoreApi<Pick<PlaybackState, 'itemId' | 'program' | 'isPlaying'>>, 'getState' | 'subscribe'>;
  };
  headTracking: HeadTracking;
}

const NO_INDICES: ReadonlySet<number> = new Set();
export const NO_MARKS = { selectedIndex: null, silencedIndices: NO_INDICES, soloedIndices: NO_INDICES };

function toggleIndex(indices: ReadonlySet<number>, index: number): Set<number> {
  const result = new Set(indices);
  if (!result.delete(index)) result.add(index);
  return result;
}

/** As on a mixing desk, a solo silences every source that is not soloed, and a mute outranks a solo. */
function listSilencedIndices(
  sourceCount: number,
  muted: ReadonlySet<number>,
  soloed: ReadonlySet<number>,
): number[] {
  return Array.from({ length: sourceCount }, (_, index) => index).filter(
    (index) => muted.has(index) || (soloed.size > 0 && !soloed.has(index)),
  );
}

export function createMonitor({ services, playback, headTracking }: MonitorDependencies): Monitor {
  const { spatialRenderer } = services;
  const store = createStore<MonitorState>(() => ({ ...NO_MARKS, mutedIndices: NO_INDICES, preset: 'room' }));
  // Outside the store, because it changes with every touch event and only the frame loop reads it.
  let camera: Camera = CAMERA_PRESETS.room;

  function showPreset(preset: CameraPreset): void {
    camera = CAMERA_PRESETS[preset];
    headTracking.resetManualTurn();
    store.setState({ preset });
  }

  function setSoloAndMute(mutedIndices: ReadonlySet<number>, soloedIndices: ReadonlySet<number>): void {
    const sourceCount = playback.store.getState().program?.sources.length ?? 0;
    const silencedIndices = listSilencedIndices(sourceCount, mutedIndices, soloedIndices);
    spatialRenderer.setMutedSources(silencedIndices);
    store.setState({ mutedIndices, soloedIndices, silencedIndices: new Set(silencedIndices) });
  }

  playback.store.subscribe((state, previousState) => {
    if (state.itemId !== previousState.itemId) store.setState({ ...NO_MARKS, mutedIndices: NO_INDICES });
  });

  return {
    store,
    showPreset,
    rotateBy(horizontalDegrees, verticalDegrees) {
      if (store.getState().preset === 'head') {
        headTracking.turnBy(horizontalDegrees, verticalDegrees);
        return;
      }
      // A drag to the right pulls the near side of the room to the right.
      camera = orbitCamera(camera, -horizontalDegrees, verticalDegrees);
      store.setState({ preset: 'room' });
    },
    zoomBy(factor) {
      camera = zoomCamera(camera, factor);
    },
    resetView() {
      const isHeadView = store.getState().preset === 'head';
      if (isHeadView) headTracking.recentre();
      showPreset(isHeadView ? 'head' : 'room');
    },
    selectSource: (selectedIndex) => store.setState({ selectedIndex }),
    toggleMute(index) {
      const { mutedIndices, soloedIndices } = store.getState();
      setSoloAndMute(toggleIndex(mutedIndices, index), soloedIndices);
    },
    toggleSolo(index) {
      const { mutedIndices, soloedIndices } = store.getState();
      setSoloAndMute(mutedIndices, toggleIndex(soloedIndices, index));
    },
    clearSoloAndMute: () => setSoloAndMute(NO_INDICES, NO_INDICES),
    getFrameState() {
      const snapshot = spatialRenderer.getSnapshot();
      const { itemId, isPlaying } = playback.store.getState();
      // The snapshot lags by the output latency, which suits a tracked head but not a finger.
      const isHeadRendered = isPlaying && headTracking.store.getState().isTracking;
      return {
        snapshot: snapshot.itemId === itemId ? snapshot : null,
        headOrientation: isHeadRendered ? snapshot.headOrientation : headTracking.getOrientation(),
        camera,
        marks: store.getState(),
      };
    },
  };
}
