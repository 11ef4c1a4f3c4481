import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'drizzle-orm';

import { loadAudioProgram } from '@/db/audio-programs-repository';
import { loadMeasurementState } from '@/db/measurements-repository';
import { listVideoActuals } from '@/db/video-actuals-repository';
import { getDurationMs } from '@/formats/audio-program';
import { measurementSchema } from '@/loudness/measurement';
import { writeFile } from '@/services/file-system';

import { createMemoryFileSystem } from '../../../dev/fakes/memory-file-system';
import { version } from '../../../package.json';
import { createEmptyDatabase, createTestDatabase } from '../../../test/create-test-database';
import { createTestRuntime } from '../../../test/create-test-runtime';

const FIXTURES_DIRECTORY = path.join(__dirname, '../../../fixtures');
const VERSIONS = readdirSync(FIXTURES_DIRECTORY).filter((name) => /^\d+\.\d+\.\d+$/.test(name));
const PLAYLIST_TITLES = ['Harbour Lights', 'Test Tone', 'Aurora', 'Slow Carousel'];

function describeSchema(database) {
  return database.values(sql`
    select t.name, c.name, c.type, c."notnull" from sqlite_master t left join pragma_table_info(t.name) c order by 1, 2`);
}

it('has fixtures of the current version', () => {
  expect(VERSIONS).toContain(version);
});

describe.each(VERSIONS)('what version %s wrote', (releasedVersion) => {
  const readFixture = (name) => readFileSync(path.join(FIXTURES_DIRECTORY, releasedVersion, name));
  let app;
  const findWork = (title) => app.library.getWork(app.library.listWorkIds({ searchText: title })[0]);
  const listItems = (playlistId) =>
    app.playlists
      .listEntries(playlistId)
      .map(({ itemId, workId }) => [app.playlists.getItem(itemId).title, workId !== null]);
  const expectedItems = PLAYLIST_TITLES.map((title) => [title, title !== 'Harbour Lights']);

  beforeEach(async () => {
    const database = await createEmptyDatabase();
    for (const statement of readFixture('library.sql')
      .toString()
      .trim()
      .split(/;\r?\n/))
      database.run(sql.raw(statement));
    const values = new Map([['settings', readFixture('settings.json').toString()]]);
    app = await createTestRuntime({ storage: { database, values, fileSystem: createMemoryFileSystem() } });
  });

  it('migrates to the schema of a fresh install', async () => {
    expect(describeSchema(app.database)).toEqual(describeSchema(await createTestDatabase()));
  });

  it("keeps a work's metadata and history", () => {
    expect(findWork('etudes')).toMatchObject({
      title: 'Test Tone',
      album: 'Études',
      channelLayout: '2.0',
      durationMs: 5000,
      format: { sampleRate: 48_000, bitDepth: 24 },
      favourite: true,
      playCount: 3,
      resumePositionMs: 2000,
      lastPlayedAt: '2027-01-11T20:00:00.000Z',
    });
  });

  it("keeps a stream's address", () => {
    expect(findWork('Slow Carousel')).toMatchObject({
      source: 'stream',
      uri: 'https://samples.periphon.example/slow-carousel.smxd',
    });
  });

  it.each([
    ['Test Tone', 'pcm'],
    ['Aurora', 'segments'],
    ['Slow Carousel', 'segments'],
  ])('keeps the audio program of %s', async (title, encodingType) => {
    const work = findWork(title);
    const program = await loadAudioProgram(app.database, work.id);
    expect(program.encoding.type).toBe(encodingType);
    expect(getDurationMs(program)).toBeCloseTo(work.durationMs, 0);
    expect(
      program.sources.filter(({ kind, keyframes }) => kind === 'object' && keyframes.length > 0),
    ).toHaveLength(work.objectCount);
  });

  it('keeps a whole measurement', () => {
    const { measurement } = loadMeasurementState(app.database, findWork('Test Tone').id);
    expect(measurementSchema.parse(measurement).integratedLufs).toBeCloseTo(-23, 1);
  });

  it('keeps the declared and the measured picture sizes', () => {
    const { id } = findWork('Aurora');
    expect(app.streams.listVariants(id).map(({ declaredHeight }) => declaredHeight)).toEqual([
      480, 720, 1080,
    ]);
    expect(listVideoActuals(app.database, id).map(({ height }) => height)).toEqual([1080]);
  });

  it('keeps a playlist with its unavailable item', () => {
    expect(app.playlists.listPlaylists().map(({ id, name }) => [name, listItems(id)])).toEqual([
      ['Evening', expectedItems],
    ]);
  });

  it('keeps every setting', () => {
    const { version: _formatVersion, ...expected } = JSON.parse(readFixture('settings.json').toString());
    expect(app.settings.store.getState()).toMatchObject(expected);
  });

  it('imports its playlist file', async () => {
    app.playlists.deletePlaylist(app.playlists.listPlaylists()[0].id);
    writeFile(app.services.fileSystem, 'file:///picked/Evening.smxp', readFixture('Evening.smxp'));
    await app.playlists.importFile('file:///picked/Evening.smxp');
    expect(listItems(app.playlists.listPlaylists()[0].id)).toEqual(expectedItems);
  });
});
