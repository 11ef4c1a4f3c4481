import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Work } from '@/library/work';
import type { Playback } from '@/playback/playback-types';
import type { Device } from '@/services/device';
import type { SpatialRenderer } from '@/services/spatial-renderer';
import type { Unsubscribe } from '@/services/subscription';
import type { VideoPlayer, VideoTransferStats } from '@/services/video-player';
import type { Streams } from '@/streaming/streaming-types';
import type { VideoVariant } from '@/streaming/video-variant';

import { startPicturePlayback, type PicturePlayback } from './picture-playback';
import type { PictureState } from './picture-state';
import type { MasterClock } from './picture-sync';
import {
  createVariantSelection,
  listPlayableVariants,
  type VariantSelectionDependencies,
} from './variant-selection';
import { createVideoActuals, type VideoActuals, type VideoActualsDependencies } from './video-actuals';

/** The picture outlives its last view by this long, so that moving between screens does not reload it. */
const UNLOAD_DELAY_MS = 1000;

export interface PictureView {
  id: string;
  isExternal: boolean;
}

export interface VideoState {
  /** The current work's variants that can play, by ascending height. */
  variants: VideoVariant[];
  manualVariantId: string | null;
  /** The variant that is loaded, or null while no view shows the picture. */
  variant: VideoVariant | null;
  picture: PictureState;
  /** A player draws to one view: the external display's, or else the one attached last. */
  activeView: PictureView | null;
  /** Null unless the user is dragging on the energy curve. */
  scrubPositionMs: number | null;
}

export interface Video {
  store: StoreApi<VideoState>;
  actuals: VideoActuals;
  /** The picture is loaded only while a view is attached. */
  attachView(view: PictureView): Unsubscribe;
  /** Null selects Auto. The choice lasts until another work plays. */
  selectVariant(variantId: string | null): void;
  /** Shows the frame at `positionMs` during a drag. Null returns the picture to the sound. */
  scrubTo(positionMs: number | null): void;
  retry(): void;
  getDriftMs(): number | null;
  getTransferStats(): Promise<VideoTransferStats | null>;
}

export type VideoDependencies = VariantSelectionDependencies &
  VideoActualsDependencies & {
    services: {
      videoPlayer: VideoPlayer;
      spatialRenderer: Pick<SpatialRenderer, 'getClock' | 'subscribe'>;
      device: Pick<Device, 'isInForeground' | 'subscribeToForeground'>;
    };
    playback: Pick<Playback, 'store' | 'subscribeToSeeks' | 'getPositionMs'>;
    output: { store: Pick<StoreApi<{ latencyMs: number }>, 'getState'> };
    streams: Pick<Streams, 'resolveVariant'>;
  };

export function createVideo(dependencies: VideoDependencies): Video {
  const { services, settings, playback, output, streams } = dependencies;
  const { videoPlayer, spatialRenderer, device, network } = services;
  const selection = createVariantSelection(dependencies);
  const actuals = createVideoActuals(dependencies);
  const store = createStore<VideoState>(() => ({
    variants: [],
    manualVariantId: null,
    variant: null,
    picture: { status: 'idle' },
    activeView: null,
    scrubPositionMs: null,
  }));

  let views: PictureView[] = [];
  let picturePlayback: PicturePlayback | null = null;
  let loadedAtMs = 0;
  let unloadTimer: ReturnType<typeof setTimeout> | undefined;

  function getMasterClock(): MasterClock {
    const { itemId, positionMs, isRunning } = spatialRenderer.getClock();
    const { latencyMs } = output.store.getState();
    const { itemId: currentItemId, isPlaying } = playback.store.getState();
    if (itemId !== 0 && itemId === currentItemId) return { positionMs, latencyMs, isRunning, isPlaying };
    return { positionMs: playback.getPositionMs(), latencyMs, isRunning: false, isPlaying };
  }

  function unloadVariant(): void {
    picturePlayback?.stop();
    picturePlayback = null;
    store.setState({ variant: null, picture: { status: 'idle' } });
  }

  function loadVariant(work: Work, variant: VideoVariant): void {
    unloadVariant();
    store.setState({ variant });
    // A size that was chosen before the link was measured may be replaced at once.
    loadedAtMs = streams.getThroughputKbps() === null ? -Infinity : performance.now();
    const isRemote = streams.locateVariant(work, variant) === 'remote';
    picturePlayback = startPicturePlayback({
      videoPlayer,
      getMasterClock,
      resolveUri: (options) => streams.resolveVariant(work, variant, options),
      getHold: () => (device.isInForeground() ? store.getState().scrubPositionMs : 'background'),
      classifyPlayerError: () => (isRemote && network.getType() === 'none' ? 'offline' : 'unplayable'),
      onState(picture) {
        if (!shallow(picture, store.getState().picture)) store.setState({ picture });
      },
    });
    void actuals.probeVariant(work, variant);
  }

  /** Loads the variant that the size rule gives, unless it is already playing. */
  function applySizeRule(): void {
    const { work } = playback.store.getState();
    if (work?.kind !== 'objectVideo' || views.length === 0 || !device.isInForeground()) return;
    const { variants, manualVariantId, variant, picture } = store.getState();
    const chosen = selection.choose(work, variants, manualVariantId);
    if (!chosen) store.setState({ picture: { status: 'failed', failure: 'notIncluded' } });
    else if (chosen.id !== variant?.id || picture.status === 'failed') loadVariant(work, chosen);
  }

  function adaptToThroughput(): void {
    const { work } = playback.store.getState();
    const { variants, manualVariantId, variant } = store.getState();
    if (!work || !variant || manualVariantId !== null || !device.isInForeground()) return;
    const adapted = selection.adapt(work, variants, variant, performance.now() - loadedAtMs);
    if (adapted.id !== variant.id) loadVariant(work, adapted);
  }

  function resetForWork(work: Work | null): void {
    unloadVariant();
    store.setState({
      variants: work ? listPlayableVariants(streams, work) : [],
      manualVariantId: null,
      scrubPositionMs: null,
    });
    applySizeRule();
  }

  function scrubTo(scrubPositionMs: number | null): void {
    if (scrubPositionMs === store.getState().scrubPositionMs) return;
    store.setState({ scrubPositionMs });
    picturePlayback?.reposition();
  }

  function setViews(nextViews: PictureView[]): void {
    views = nextViews;
    clearTimeout(unloadTimer);
    const activeView = views.find((view) => view.isExternal) ?? views.at(-1) ?? null;
    store.setState({ activeView });
    // A scrubber that is unmounted in mid-drag never reports the release.
    scrubTo(null);
    if (views.length === 0) unloadTimer = setTimeout(unloadVariant, UNLOAD_DELAY_MS);
    else if (!picturePlayback) applySizeRule();
  }

  playback.store.subscribe(({ work, itemId }, previous) => {
    if (work?.id !== previous.work?.id || work?.localPath !== previous.work?.localPath) resetForWork(work);
    else if (itemId !== previous.itemId) picturePlayback?.reposition();
  });
  playback.subscribeToSeeks(() => picturePlayback?.reposition());
  spatialRenderer.subscribe((event) => event.type === 'progress' && adaptToThroughput());
  // Offline, the buffered picture plays on instead of being exchanged for one that cannot load.
  network.subscribe((type) => type !== 'none' && applySizeRule());
  settings.store.subscribe(({ capWifi, capMobile }, previous) => {
    if (capWifi !== previous.capWifi || capMobile !== previous.capMobile) applySizeRule();
  });
  device.subscribeToForeground(() => {
    applySizeRule();
    picturePlayback?.reposition();
  });
  resetForWork(playback.store.getState().work);

  return {
    store,
    actuals,
    scrubTo,
    retry: applySizeRule,
    getDriftMs: () => picturePlayback?.getDriftMs() ?? null,
    getTransferStats: async () => picturePlayback?.getTransferStats() ?? null,

    attachView(view) {
      setViews([...views, view]);
      return () => setViews(views.filter((other) => other !== view));
    },

    selectVariant(manualVariantId) {
      store.setState({ manualVariantId });
      applySizeRule();
    },
  };
}
