import type { Database } from '@/db/database';
import { listVideoVariants } from '@/db/video-variants-repository';
import type { Library } from '@/library/library';
import type { Notices } from '@/notices/notices';
import type { Device } from '@/services/device';
import type { FileSystem } from '@/services/file-system';
import type { Http } from '@/services/http';
import type { ImageResizer } from '@/services/image-resizer';
import type { Network } from '@/services/network';
import type { SpatialRenderer } from '@/services/spatial-renderer';

import { addAddress } from './add-address';
import { createHttpClient } from './http-client';
import { createScheduler } from './scheduler';
import { createSegmentCache } from './segment-cache';
import { createArtworkLoader } from './stream-artwork';
import { openStreamInput } from './stream-input';
import { computeAudioBitrateKbps, readStoredHeader } from './streamed-package';
import type { Streams } from './streaming-types';
import { createThroughputMeter } from './throughput-meter';
import { createVariantFiles } from './variant-files';

export interface StreamsDependencies {
  services: {
    fileSystem: FileSystem;
    http: Http;
    network: Network;
    imageResizer: ImageResizer;
    device: Pick<Device, 'createId'>;
    spatialRenderer: Pick<SpatialRenderer, 'subscribe'>;
  };
  database: Database;
  library: Library;
  notices: Pick<Notices, 'showError'>;
}

export function createStreams({ services, database, library, notices }: StreamsDependencies): Streams {
  const { fileSystem, http, network, spatialRenderer } = services;
  const schedule = createScheduler(spatialRenderer);
  const throughput = createThroughputMeter();
  const sendRequest = createHttpClient({ http, network, schedule, throughput });
  const segmentCache = createSegmentCache(fileSystem);
  const variantFiles = createVariantFiles(fileSystem, sendRequest);
  const loadArtwork = createArtworkLoader({ services, library, sendRequest });
  const audioBitratesByWorkId = new Map<string, number>();

  network.subscribe(throughput.reset);
  library.subscribe(({ type, workId }) => {
    if (type !== 'deleted') return;
    segmentCache.removeWork(workId);
    variantFiles.removeWork(workId);
  });

  return {
    sendRequest,
    loadArtwork,
    locateVariant: variantFiles.locateVariant,
    resolveVariant: variantFiles.resolveVariant,
    openVariantReader: variantFiles.openVariantReader,
    listVariants: (workId) => listVideoVariants(database, workId),
    getThroughputKbps: throughput.getKbps,
    getAudioBitrateKbps: (work) => (work.localPath === null && audioBitratesByWorkId.get(work.id)) || 0,
    getCacheByteCount: () => segmentCache.getByteCount() + variantFiles.getCacheByteCount(),

    clearCache(playingWorkId) {
      segmentCache.clear();
      variantFiles.clearCache(playingWorkId);
    },

    async addAddress(address, signal) {
      const work = await addAddress({ services, database, library, sendRequest }, address, signal);
      loadArtwork(work.id).catch(notices.showError);
      return work;
    },

    async openInput(work) {
      const header = await readStoredHeader(fileSystem, work.id);
      audioBitratesByWorkId.set(work.id, computeAudioBitrateKbps(header.manifest.audio));
      loadArtwork(work.id).catch(notices.showError);
      return openStreamInput({ sendRequest, network, schedule, throughput, segmentCache }, work, header);
    },
  };
}
