// Writes fixtures/<version>/ through the app's own code. Run it once per release.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { listVideoActuals } from '@/db/video-actuals-repository';
import { encodePlaylistFile } from '@/formats/playlist/playlist-file';
import { SETTINGS_KEY } from '@/settings/settings-store';
import { writeFile } from '@/services/file-system';

import { startSampleServer } from '../../dev/sample-server/listen';
import { SAMPLE_ORIGIN } from '../../dev/sample-server/sample-address';
import { version } from '../../package.json';
import { createTestRuntime, type TestRuntime } from '../../test/create-test-runtime';
import { dumpDatabase } from './dump-database';

const SAMPLES_DIRECTORY = 'dev/public/samples';
const OUTPUT_DIRECTORY = path.join('fixtures', version);
const SAMPLE_RATE = 48_000;
const TONE_SECONDS = 5;
const MISSING_ITEM = { contentHash: 'ab'.repeat(32), title: 'Harbour Lights', artist: '', address: null };

/** EBU Tech 3341 case 1, which measures -23 LUFS. */
function createTone(): Float32Array[] {
  const samples = Float32Array.from(
    { length: TONE_SECONDS * SAMPLE_RATE },
    (_, index) => 10 ** (-23 / 20) * Math.sin((2 * Math.PI * 1000 * index) / SAMPLE_RATE),
  );
  return [samples, samples];
}

async function addWorks(app: TestRuntime): Promise<string[]> {
  const toneId = await app.importWav('Test Tone', createTone(), { album: 'Études' });
  const videoId = await app.importBytes(
    'Aurora.smxv',
    readFileSync(`${SAMPLES_DIRECTORY}/aurora-embedded.smxv`),
  );
  const stream = await app.streams.addAddress(`${SAMPLE_ORIGIN}/slow-carousel.smxd`);
  await app.waitUntilMeasured(toneId);
  while (listVideoActuals(app.database, videoId).length === 0) {
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
  app.library.updateWork(toneId, {
    favourite: true,
    playCount: 3,
    resumePositionMs: 2000,
    lastPlayedAt: '2027-01-11T20:00:00.000Z',
  });
  return [toneId, videoId, stream.id];
}

/** Returns the exported file of a playlist that starts with an unavailable item. */
async function addPlaylist(
  { playlists, library, services }: TestRuntime,
  workIds: string[],
): Promise<Uint8Array> {
  const { fileSystem } = services;
  writeFile(
    fileSystem,
    'file:///picked/playlist',
    encodePlaylistFile({ name: 'Evening', items: [MISSING_ITEM] }),
  );
  await playlists.importFile('file:///picked/playlist');
  const [playlist] = playlists.listPlaylists();
  for (const work of workIds.flatMap((id) => library.getWork(id) ?? [])) playlists.addWork(playlist.id, work);
  await playlists.exportPlaylist(playlist);
  const reader = fileSystem.openReader(`${fileSystem.cacheDirectoryUri}/shared/Evening.smxp`);
  return reader.read(0, reader.byteCount);
}

async function writeFixtures(): Promise<void> {
  const server = await startSampleServer(SAMPLES_DIRECTORY);
  const app = await createTestRuntime({ serverOrigin: server.origin });
  const playlistFile = await addPlaylist(app, await addWorks(app));
  // Every setting differs from its default, so that one which a later version drops is noticed.
  app.settings.update({
    targetOn: false,
    targetLufs: -18,
    capWifi: 1080,
    capMobile: 480,
    theme: 4,
    colorMode: 'dark',
    language: 'de',
    headTracking: true,
    slowRecentre: true,
    virtualSpeakers: true,
    volume: 0.5,
    latencyMsByOutput: { earbuds: 164 },
    headphonesByOutput: { car: false },
    spatialiseHintSeen: true,
  });
  await server.close();

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'library.sql'), dumpDatabase(app.database));
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'settings.json'), `${app.storage.values.get(SETTINGS_KEY)}\n`);
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'Evening.smxp'), playlistFile);
}

// The runtime's controllers live as long as the process, and some keep timers.
writeFixtures().then(() => process.exit(0));
