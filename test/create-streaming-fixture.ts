import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { createLibrary } from '@/library/library';
import { createEmitter } from '@/services/subscription';
import type { RendererEvent } from '@/services/spatial-renderer';
import { createDownloads } from '@/streaming/downloads';
import { createStreams } from '@/streaming/streams';
import type { SizeCap } from '@/video/size-choice';
import { createStore } from 'zustand/vanilla';

import { createFakeDownloader } from '../dev/fakes/downloader';
import { createFakeHttp } from '../dev/fakes/http';
import { createMemoryFileSystem } from '../dev/fakes/memory-file-system';
import { createFakeNetwork } from '../dev/fakes/network';
import { startSampleServer } from '../dev/sample-server/listen';
import { SAMPLE_ORIGIN } from '../dev/sample-server/sample-address';
import { writePackageFile, type PackageContent } from '../tools/media/pack/write-package-file';
import { createTestDatabase } from './create-test-database';
import { createTemporaryDirectory, createTestContent } from './create-test-package';

export async function waitUntil(condition: () => unknown, timeoutMs = 20_000): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!condition()) {
    if (performance.now() > deadlineMs) throw new Error(`timed out after ${timeoutMs} ms: ${condition}`);
    await delay(2);
  }
}

/** The sample server on a directory of its own. */
export async function startPackageHost() {
  const { directory, remove } = createTemporaryDirectory();
  const server = await startSampleServer(directory);
  const readFile = (fileName: string) => new Uint8Array(fs.readFileSync(path.join(directory, fileName)));
  return {
    origin: server.origin,
    directory,
    readFile,
    close: () => server.close().then(remove),
    changeByte(fileName: string, offset: number) {
      const bytes = readFile(fileName);
      bytes[offset] ^= 1;
      fs.writeFileSync(path.join(directory, fileName), bytes);
    },
    async publish(fileName: string, content: PackageContent) {
      const { manifest } = await writePackageFile(content, path.join(directory, fileName));
      const bytes = readFile(fileName);
      const audioOffset = 24 + Buffer.from(bytes).readUInt32LE(12) + Buffer.from(bytes).readUInt32LE(16);
      const audio = bytes.subarray(audioOffset, audioOffset + manifest.audio.length);
      return { address: `${SAMPLE_ORIGIN}/${fileName}`, bytes, audio };
    },
    /** The variants are 480p, 720p and 1080p. Each is a file that is filled with its height divided by 10. */
    createVideoContent(storage: 'linked' | 'embedded'): PackageContent {
      const videos = [480, 720, 1080].map((height) => {
        const filePath = path.join(directory, `${height}.mp4`);
        fs.writeFileSync(filePath, Buffer.alloc(height * 50, height / 10));
        const uri = storage === 'linked' ? `${height}.mp4` : undefined;
        return { id: `${height}p`, height, bitrateKbps: height, filePath, uri };
      });
      return createTestContent({ videos, artwork: Uint8Array.of(1, 2, 3) });
    },
  };
}

export type PackageHost = Awaited<ReturnType<typeof startPackageHost>>;

/** Streams and downloads on real SQLite, a memory file system, and real HTTP to `host`. */
export async function createStreamingFixture(
  host: Pick<PackageHost, 'origin'>,
  { fileSystem = createMemoryFileSystem(), database = createTestDatabase() } = {},
) {
  const network = createFakeNetwork();
  const http = createFakeHttp(network, host.origin);
  const engineEvents = createEmitter<RendererEvent>();
  const services = {
    fileSystem,
    network,
    http,
    downloader: createFakeDownloader(http, fileSystem),
    spatialRenderer: engineEvents,
    device: {
      createId: () => crypto.randomUUID(),
      isInForeground: () => true,
      subscribeToForeground: () => () => {},
    },
    imageResizer: {
      writeDownscaledJpeg: (from: string, to: string) => fileSystem.copyFile(from, to).then(() => true),
    },
  };
  const core = { services, database: await database };
  const library = createLibrary(core);
  const settings = {
    store: createStore<Record<'capWifi' | 'capMobile', SizeCap>>(() => ({ capWifi: 'auto', capMobile: 720 })),
  };
  const notices = { showError: console.error };
  const streams = createStreams({ ...core, library, notices });
  const downloads = createDownloads({ ...core, library, settings, streams });

  /** Returns the work once its download has ended. */
  async function waitForDownload(workId: string) {
    await waitUntil(() => library.getWork(workId)?.downloadState !== 'downloading');
    return library.getWork(workId)!;
  }

  return { ...core, fileSystem, network, http, engineEvents, library, streams, downloads, waitForDownload };
}
