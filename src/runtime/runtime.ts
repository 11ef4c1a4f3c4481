import type { i18n as I18n } from 'i18next';

import { createArtwork, type Artwork } from '@/artwork/artwork';
import type { Database } from '@/db/database';
import { migrateDatabase } from '@/db/migrate';
import { createHeadTracking, type HeadTracking } from '@/head-tracking/head-tracking';
import { applyLanguage, createI18n } from '@/i18n/create-i18n';
import { createImporter } from '@/import/importer';
import type { Importer } from '@/import/importer-types';
import { createLatency, type Latency } from '@/latency/latency';
import { createLibrary, type Library } from '@/library/library';
import { createWorkSharing, type WorkSharing } from '@/library/work-sharing';
import { createMeasurements, type Measurements } from '@/loudness/measurements';
import { createMonitor, type Monitor } from '@/monitor/monitor';
import { createNotices, type Notices } from '@/notices/notices';
import { createOutput, type Output } from '@/output/output';
import { createPresentation, type Presentation } from '@/output/presentation';
import { connectMediaSession } from '@/playback/connect-media-session';
import { createAudioInputs } from '@/playback/create-audio-inputs';
import { removeDecodedWindows } from '@/playback/decoded-windows';
import { createPlayback } from '@/playback/playback';
import type { Playback } from '@/playback/playback-types';
import { createPlaylists, type Playlists } from '@/playlists/playlists';
import type { Services } from '@/services/services';
import { loadSettings, type SettingsStore } from '@/settings/settings-store';
import { createDownloads } from '@/streaming/downloads';
import type { Downloads, Streams } from '@/streaming/streaming-types';
import { createStreams } from '@/streaming/streams';
import { createVideo, type Video } from '@/video/video';

/** Every feature's controller. Screens reach them through `useRuntime`. */
export interface Runtime {
  services: Services;
  database: Database;
  notices: Notices;
  settings: SettingsStore;
  i18n: I18n;
  library: Library;
  artwork: Artwork;
  playlists: Playlists;
  streams: Streams;
  downloads: Downloads;
  workSharing: WorkSharing;
  importer: Importer;
  measurements: Measurements;
  output: Output;
  playback: Playback;
  headTracking: HeadTracking;
  monitor: Monitor;
  presentation: Presentation;
  video: Video;
  latency: Latency;
}

function createTranslations(settings: SettingsStore): I18n {
  const i18n = createI18n(settings.store.getState().language);
  settings.store.subscribe(({ language }) => {
    if (language !== i18n.language) applyLanguage(i18n, language);
  });
  return i18n;
}

/** Creates the controllers in the order of their dependencies. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const notices = createNotices();
  const [database, settings] = await Promise.all([
    services.openDatabase(),
    loadSettings({ services, notices }),
  ]);
  migrateDatabase(database);
  const library = createLibrary({ services, database });
  library.removeOrphanedFiles();
  removeDecodedWindows(services.fileSystem);
  const core = { services, database, notices, settings, library };

  const artwork = createArtwork(core);
  const playlists = createPlaylists(core);
  const streams = createStreams(core);
  const downloads = createDownloads({ ...core, streams });
  const audioInputs = createAudioInputs({ ...core, streams });
  const measurements = createMeasurements({ ...core, audioInputs });
  const output = createOutput(core);
  const playback = await createPlayback({ ...core, audioInputs, measurements, output });
  const headTracking = createHeadTracking({ ...core, output });
  connectMediaSession({ ...core, playback, output, artwork });

  return {
    ...core,
    i18n: createTranslations(settings),
    artwork,
    playlists,
    streams,
    downloads,
    workSharing: createWorkSharing({ ...core, downloads }),
    importer: createImporter({ ...core, playlists }),
    measurements,
    output,
    playback,
    headTracking,
    monitor: createMonitor({ ...core, playback, headTracking }),
    presentation: createPresentation({ ...core, playback }),
    video: createVideo({ ...core, playback, output, streams }),
    latency: createLatency({ ...core, playback, output }),
  };
}
