import type { StoreApi } from 'zustand';

import type { Work } from '@/library/work';
import type { Network } from '@/services/network';
import type { Streams } from '@/streaming/streaming-types';
import type { VideoVariant } from '@/streaming/video-variant';

import { adaptVariant } from './auto-size';
import { chooseVariant, getSizeCap, type SizeCap } from './size-choice';

export interface VariantSelectionDependencies {
  services: { network: Network };
  settings: { store: Pick<StoreApi<{ capWifi: SizeCap; capMobile: SizeCap }>, 'getState' | 'subscribe'> };
  streams: Pick<Streams, 'listVariants' | 'locateVariant' | 'getThroughputKbps' | 'getAudioBitrateKbps'>;
}

export interface VariantSelection {
  /** Applies the size rule to the current network, caps and throughput. */
  choose(work: Work, variants: VideoVariant[], manualVariantId: string | null): VideoVariant | null;
  /** Returns the variant that Auto should play now, which is `current` unless the throughput has changed. */
  adapt(work: Work, variants: VideoVariant[], current: VideoVariant, elapsedMs: number): VideoVariant;
}

/** A work with a variant on the device never uses the network for its picture. */
export function listPlayableVariants(
  streams: Pick<Streams, 'listVariants' | 'locateVariant'>,
  work: Work,
): VideoVariant[] {
  const variants = streams.listVariants(work.id);
  const localVariants = variants.filter((variant) => streams.locateVariant(work, variant) === 'local');
  if (localVariants.length > 0) return localVariants;
  return variants.filter((variant) => streams.locateVariant(work, variant) === 'remote');
}

export function createVariantSelection(dependencies: VariantSelectionDependencies): VariantSelection {
  const { services, settings, streams } = dependencies;
  const getCap = (): SizeCap =>
    getSizeCap(settings.store.getState(), services.network.getType() === 'mobile');

  /** Returns what the audio leaves of the link. An unmeasured link counts as 0. */
  function getAvailableThroughputKbps(work: Work): number {
    return Math.max(0, (streams.getThroughputKbps() ?? 0) - streams.getAudioBitrateKbps(work));
  }

  return {
    choose(work, variants, manualVariantId) {
      const isRemote = variants.some((variant) => streams.locateVariant(work, variant) === 'remote');
      const throughputKbps = isRemote ? getAvailableThroughputKbps(work) : null;
      return chooseVariant(variants, { cap: getCap(), throughputKbps, manualVariantId });
    },

    adapt(work, variants, current, elapsedMs) {
      // An embedded variant is fetched whole before it plays, so a switch would only cost data.
      const isStreamed = current.uri !== null && streams.locateVariant(work, current) === 'remote';
      if (!isStreamed || getCap() !== 'auto' || streams.getThroughputKbps() === null) return current;
      return adaptVariant(variants, { current, elapsedMs, throughputKbps: getAvailableThroughputKbps(work) });
    },
  };
}
