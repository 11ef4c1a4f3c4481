import type { FileSystem } from '@/services/file-system';
import { mp4VideoProbe } from '@/video/mp4-video-probe';

import { createFakeAudioRoute, type FakeAudioRoute } from './fakes/audio-route';
import { createFakeDevice, type FakeDevice } from './fakes/device';
import { createFakeDownloader } from './fakes/downloader';
import { createFakeHeadTracker, type FakeHeadTracker } from './fakes/head-tracker';
import { createFakeHttp, type FakeHttp } from './fakes/http';
import { createFakeMediaSession, type FakeMediaSession } from './fakes/media-session';
import { createFakeNetwork, type FakeNetwork } from './fakes/network';
import { createFakeScreen, type FakeScreen } from './fakes/screen';

export interface FakeServices {
  audioRoute: FakeAudioRoute;
  device: FakeDevice;
  downloader: ReturnType<typeof createFakeDownloader>;
  headTracker: FakeHeadTracker;
  http: FakeHttp;
  mediaSession: FakeMediaSession;
  network: FakeNetwork;
  screen: FakeScreen;
  videoProbe: typeof mp4VideoProbe;
}

interface FakeServiceOptions {
  /** Where the sample server listens. Empty for the page's own origin. */
  serverOrigin?: string;
  languageTags?: readonly string[];
}

/** The services that are the same in the preview and in Node. */
export function createFakeServices(
  fileSystem: FileSystem,
  { serverOrigin, languageTags }: FakeServiceOptions,
): FakeServices {
  const network = createFakeNetwork();
  const http = createFakeHttp(network, serverOrigin);
  return {
    audioRoute: createFakeAudioRoute(),
    device: createFakeDevice(languageTags),
    downloader: createFakeDownloader(http, fileSystem),
    headTracker: createFakeHeadTracker(),
    http,
    mediaSession: createFakeMediaSession(),
    network,
    screen: createFakeScreen(),
    videoProbe: mp4VideoProbe,
  };
}
