import type { ArtworkPainter } from '@/artwork/artwork';
import type { Database } from '@/db/database';

import type { AudioDecoder } from './audio-decoder';
import type { AudioRoute } from './audio-route';
import type { DemoAsset } from './demo-asset';
import type { Device } from './device';
import type { Downloader } from './downloader';
import type { ExternalDisplay } from './external-display';
import type { FilePicker } from './file-picker';
import type { FileSystem } from './file-system';
import type { HeadTracker } from './head-tracker';
import type { Http } from './http';
import type { ImageResizer } from './image-resizer';
import type { IncomingFiles } from './incoming-files';
import type { KeyValueStore } from './key-value-store';
import type { LatencyProbe } from './latency-probe';
import type { LoudnessAnalyzer } from './loudness-analyzer';
import type { MediaSession } from './media-session';
import type { Network } from './network';
import type { Screen } from './screen';
import type { Sharing } from './sharing';
import type { SpatialRenderer } from './spatial-renderer';
import type { VideoPlayer } from './video-player';
import type { VideoProbe } from './video-probe';

/** Everything that the app needs from a device. An entry point hands it in. */
export interface Services {
  artworkPainter: ArtworkPainter;
  audioDecoder: AudioDecoder;
  audioRoute: AudioRoute;
  demoAsset: DemoAsset;
  device: Device;
  downloader: Downloader;
  externalDisplay: ExternalDisplay;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  headTracker: HeadTracker;
  http: Http;
  imageResizer: ImageResizer;
  incomingFiles: IncomingFiles;
  keyValueStore: KeyValueStore;
  latencyProbe: LatencyProbe;
  loudnessAnalyzer: LoudnessAnalyzer;
  mediaSession: MediaSession;
  network: Network;
  openDatabase(): Promise<Database>;
  screen: Screen;
  sharing: Sharing;
  spatialRenderer: SpatialRenderer;
  videoPlayer: VideoPlayer;
  videoProbe: VideoProbe;
}
