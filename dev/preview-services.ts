import { skiaPainter } from '@/artwork/skia-painter';
import type { Services } from '@/services/services';

import { browserKeyValueStore, loadBrowserFileSystem, openBrowserDatabase } from './browser-storage';
import { createFakeServices, type FakeServices } from './fake-services';
import { createBrowserAudioDecoder } from './fakes/audio-decoder';
import { createBrowserEngine } from './fakes/browser-engine';
import { createBrowserSharing } from './fakes/browser-sharing';
import { createBrowserSignalPlayer } from './fakes/browser-signal-player';
import { createBrowserVideoPlayer, type BrowserVideoPlayer } from './fakes/browser-video-player';
import { createBrowserDemoAsset } from './fakes/demo-asset';
import { createFakeExternalDisplay, type FakeExternalDisplay } from './fakes/external-display';
import { createBrowserFilePicker } from './fakes/file-picker';
import { createBrowserImageResizer } from './fakes/image-resizer';
import { createFakeIncomingFiles, type FakeIncomingFiles } from './fakes/incoming-files';
import { createFakeLatencyProbe, type FakeLatencyProbe } from './fakes/latency-probe';
import type { MemoryFileSystem } from './fakes/memory-file-system';
import { ExternalSurface } from './panel/external-surface';

export type PreviewServices = Services &
  FakeServices & {
    externalDisplay: FakeExternalDisplay;
    fileSystem: MemoryFileSystem;
    incomingFiles: FakeIncomingFiles;
    latencyProbe: FakeLatencyProbe;
    videoPlayer: BrowserVideoPlayer;
  };

export async function createPreviewServices(): Promise<PreviewServices> {
  const fileSystem = await loadBrowserFileSystem();
  return {
    ...createFakeServices(fileSystem, { languageTags: navigator.languages }),
    ...(await createBrowserEngine('/engine.wasm', fileSystem.readInto)),
    artworkPainter: skiaPainter,
    audioDecoder: createBrowserAudioDecoder(fileSystem),
    demoAsset: createBrowserDemoAsset(fileSystem),
    externalDisplay: createFakeExternalDisplay(ExternalSurface),
    filePicker: createBrowserFilePicker(fileSystem),
    fileSystem,
    imageResizer: createBrowserImageResizer(fileSystem),
    incomingFiles: createFakeIncomingFiles(),
    keyValueStore: browserKeyValueStore,
    latencyProbe: createFakeLatencyProbe(createBrowserSignalPlayer()),
    openDatabase: openBrowserDatabase,
    sharing: createBrowserSharing(fileSystem),
    videoPlayer: createBrowserVideoPlayer(fileSystem),
  };
}
