import AsyncStorage from '@react-native-async-storage/async-storage';

import { skiaPainter } from '@/artwork/skia-painter';
import type { Services } from '@/services/services';
import { mp4VideoProbe } from '@/video/mp4-video-probe';

import { nativeAudioDecoder } from './audio-decoder';
import { createNativeAudioRoute } from './audio-route';
import { openNativeDatabase } from './database';
import { nativeDemoAsset } from './demo-asset';
import { createNativeDevice } from './device';
import { createNativeDownloader } from './downloader';
import { createNativeExternalDisplay } from './external-display';
import { nativeFilePicker } from './file-picker';
import { nativeFileSystem } from './file-system';
import { createNativeHeadTracker } from './head-tracker';
import { createNativeHttp } from './http';
import { nativeImageResizer } from './image-resizer';
import { nativeIncomingFiles } from './incoming-files';
import { createNativeLatencyProbe } from './latency-probe';
import { createNativeLoudnessAnalyzer } from './loudness-analyzer';
import { createNativeMediaSession } from './media-session';
import { createNativeNetwork } from './network';
import { createNativeScreen } from './screen';
import { nativeSharing } from './sharing';
import { createNativeSpatialRenderer } from './spatial-renderer';
import { createNativeVideoPlayer } from './video-player';

export function createNativeServices(): Services {
  const audioRoute = createNativeAudioRoute();
  return {
    artworkPainter: skiaPainter,
    audioDecoder: nativeAudioDecoder,
    audioRoute,
    demoAsset: nativeDemoAsset,
    device: createNativeDevice(),
    downloader: createNativeDownloader(),
    externalDisplay: createNativeExternalDisplay(),
    filePicker: nativeFilePicker,
    fileSystem: nativeFileSystem,
    headTracker: createNativeHeadTracker(),
    http: createNativeHttp(),
    imageResizer: nativeImageResizer,
    incomingFiles: nativeIncomingFiles,
    keyValueStore: AsyncStorage,
    latencyProbe: createNativeLatencyProbe(audioRoute),
    loudnessAnalyzer: createNativeLoudnessAnalyzer(),
    mediaSession: createNativeMediaSession(),
    network: createNativeNetwork(),
    openDatabase: openNativeDatabase,
    screen: createNativeScreen(),
    sharing: nativeSharing,
    spatialRenderer: createNativeSpatialRenderer(),
    videoPlayer: createNativeVideoPlayer(),
    videoProbe: mp4VideoProbe,
  };
}
