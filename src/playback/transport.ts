import type { StoreApi } from 'zustand';

import type { AppError } from '@/errors/app-error';
import type { Work } from '@/library/work';
import type { GainPlan } from '@/loudness/gain-plan';
import type { RendererEvent, RenderItem, SpatialRenderer } from '@/services/spatial-renderer';
import type { Unsubscribe } from '@/services/subscription';

import type { AudioInputs } from './audio-inputs';
import { createItemLoader, type LoadedItem } from './item-loader';
import type { PlaybackState } from './playback-types';
import { isUnprocessed, planEntryGain, type GainDependencies } from './queue-gain';

export interface TransportDependencies extends GainDependencies {
  services: { spatialRenderer: SpatialRenderer };
  audioInputs: AudioInputs;
}

export interface TransportListener {
  onProgress(positionMs: number): void;
  /** The prepared entry took over without a gap. */
  onAdvance(entryId: number, work: Work): void;
  onEnd(): void;
  onError(error: AppError): void;
}

/** Keeps the current and the next item in the renderer. It knows nothing of the queue's order. */
export interface Transport {
  /** Whether a work is opening or open. */
  isLoaded(): boolean;
  load(entryId: number, work: Work, startMs: number): void;
  /** Closes both items. `positionMs` is reported until the next load. */
  unload(positionMs: number): void;
  /** Opens the work that follows without a gap, or with null withdraws it. */
  prepareNext(next: { entryId: number; work: Work } | null): void;
  seek(positionMs: number): void;
  getPositionMs(): number;
  updateGains(): void;
}

export const UNLOADED_STATE = {
  program: null,
  itemId: 0,
  gainPlan: null,
  inputStatus: null,
  isBuffering: false,
};

export function createTransport(
  dependencies: TransportDependencies,
  store: StoreApi<PlaybackState>,
  listener: TransportListener,
): Transport {
  const { services, audioInputs, settings } = dependencies;
  const renderer = services.spatialRenderer;
  let current = createItemLoader(audioInputs);
  let next = createItemLoader(audioInputs);
  let lastItemId = 0;
  /** The position while the renderer's clock does not belong to the current item. */
  let startPositionMs = 0;
  let unsubscribeFromStatus: Unsubscribe | null = null;

  function planGain(item: LoadedItem): GainPlan {
    const { queue } = store.getState();
    // The current work goes on playing when it is chosen from another list, as an entry of the new queue.
    const entryId = item === current.getItem() ? queue.currentId : item.entryId;
    return planEntryGain(dependencies, queue, entryId, item.work);
  }

  function toRenderItem(item: LoadedItem, gain: GainPlan): RenderItem {
    return {
      id: item.id,
      input: item.input,
      gain,
      isUnprocessed: isUnprocessed(item.work, settings.store.getState()),
    };
  }

  function publishCurrentItem(item: LoadedItem, gainPlan: GainPlan): void {
    unsubscribeFromStatus?.();
    unsubscribeFromStatus = item.status.subscribe((inputStatus) =>
      inputStatus.error ? listener.onError(inputStatus.error) : store.setState({ inputStatus }),
    );
    const inputStatus = item.status.getState();
    store.setState({ program: item.input.program, itemId: item.id, gainPlan, inputStatus });
    if (inputStatus.error) listener.onError(inputStatus.error);
  }

  function unload(positionMs: number): void {
    renderer.pause();
    renderer.unload();
    unsubscribeFromStatus?.();
    current.clear();
    next.clear();
    startPositionMs = positionMs;
  }

  function advanceToNextItem(item: LoadedItem): void {
    current.clear();
    [current, next] = [next, current];
    startPositionMs = 0;
    listener.onAdvance(item.entryId, item.work);
    publishCurrentItem(item, planGain(item));
  }

  function handleEvent(event: RendererEvent): void {
    const currentItem = current.getItem();
    const nextItem = next.getItem();
    if (!currentItem) return;
    if (event.type === 'advanced') {
      if (event.itemId === nextItem?.id) advanceToNextItem(nextItem);
      // The renderer reached an item that was withdrawn while this event was on its way.
      else if (event.itemId > currentItem.id) listener.onEnd();
      return;
    }
    // An error in the next item shows when the queue reaches it and loads it again.
    if (event.itemId !== currentItem.id) return;
    if (event.type === 'progress') listener.onProgress(event.positionMs);
    if (event.type === 'buffering') store.setState({ isBuffering: event.isBuffering });
    if (event.type === 'ended') listener.onEnd();
    if (event.type === 'error') listener.onError(event.error);
  }

  renderer.subscribe(handleEvent);

  return {
    isLoaded: () => current.getRequest() !== null,
    load(entryId, work, startMs) {
      unload(startMs);
      current.load({
        itemId: ++lastItemId,
        entryId,
        work,
        onError: listener.onError,
        onLoad(item) {
          const gainPlan = planGain(item);
          renderer.load(toRenderItem(item, gainPlan), startPositionMs);
          if (store.getState().isPlaying) renderer.play();
          publishCurrentItem(item, gainPlan);
        },
      });
    },
    unload,
    prepareNext(entry) {
      const request = next.getRequest();
      const isPrepared = entry?.entryId === request?.entryId && entry?.work.id === request?.work.id;
      if (isPrepared || !current.getItem()) return;
      if (next.getItem()) renderer.setNext(null);
      if (!entry) return next.clear();
      next.load({
        ...entry,
        itemId: ++lastItemId,
        onLoad: (item) => renderer.setNext(toRenderItem(item, planGain(item))),
        // The request stays, so it is not repeated. The queue reports the error when it gets there.
        onError: () => renderer.setNext(null),
      });
    },
    seek(positionMs) {
      startPositionMs = positionMs;
      if (current.getItem()) renderer.seek(positionMs);
    },
    getPositionMs() {
      const clock = renderer.getClock();
      return clock.itemId === current.getItem()?.id ? clock.positionMs : startPositionMs;
    },
    updateGains() {
      for (const item of [current.getItem(), next.getItem()]) {
        if (!item) continue;
        const gainPlan = planGain(item);
        renderer.setItemGain(item.id, gainPlan);
        if (item === current.getItem()) store.setState({ gainPlan });
      }
    },
  };
}
