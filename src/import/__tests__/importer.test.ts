import { loadAudioProgram } from '@/db/audio-programs-repository';
import { loadMeasurementState } from '@/db/measurements-repository';
import type { RawPcmFormat } from '@/formats/pcm/raw-pcm';
import { encodePlaylistFile } from '@/formats/playlist/playlist-file';

import { buildAdmFile, buildDolbyBlocks } from '../../../test/formats/build-adm';
import { buildCoverTag, joinBytes } from '../../../test/formats/build-containers';
import { buildWav, createImportFixture } from '../../../test/formats/create-import-fixture';
import { probeBytes, readFixture } from '../../../test/formats/probe-bytes';

it('adds a picked file and asks to open it', async () => {
  const { importer, services, createFile, listWorks, openedWorkIds } = await createImportFixture();
  services.filePicker.pickedFiles.push(createFile('Mix.wav', buildWav({ channelCount: 12 })));
  await importer.pickFiles();
  expect(listWorks()).toMatchObject([
    { title: 'Mix', kind: 'multichannel', channelLayout: '7.1.4', durationMs: 100 },
  ]);
  expect(openedWorkIds).toEqual([[listWorks()[0].id]]);
});

it.each([
  ['MIX.WAV', 'MIX'],
  ['mix', 'mix'],
  ['mix.mp3', 'mix'],
  ['mix.smxp', 'mix'],
  ['Mix 7.1.4', 'Mix 7.1.4'],
  ['../Cafe\u0301 🎧 100%.wav', '../Café 🎧 100%'],
])('imports a WAV file named %s', async (name, title) => {
  const { importBytes, listWorks } = await createImportFixture();
  await importBytes(name, buildWav());
  const [work] = listWorks();
  expect(work).toMatchObject({ title, localPath: `works/${work.id}/audio.wav` });
});

it('stores the program so that it loads unchanged', async () => {
  const { importBytes, listWorks, database } = await createImportFixture();
  const bytes = buildAdmFile([
    { blocks: buildDolbyBlocks(1000, (timeMs) => ({ X: Math.sin(timeMs / 100), Y: 1 })) },
  ]);
  await importBytes('master.wav', bytes);
  expect(await loadAudioProgram(database, listWorks()[0].id)).toEqual((await probeBytes(bytes)).program);
});

it('loads keyframes without `Buffer`, which Hermes and browsers lack', async () => {
  const { importBytes, listWorks, database } = await createImportFixture();
  await importBytes('Mix.wav', buildWav({ channelCount: 2 }));
  const nodeBuffer = Buffer;
  Object.assign(globalThis, { Buffer: undefined });
  const loading = loadAudioProgram(database, listWorks()[0].id);
  const { sources } = await loading.finally(() => Object.assign(globalThis, { Buffer: nodeBuffer }));
  expect(sources.map(({ keyframes }) => keyframes[0].azimuthDegrees)).toEqual([30, -30]);
});

it('rejects the load of a program whose work is deleted between two sources', async () => {
  const { importBytes, listWorks, database, library } = await createImportFixture();
  await importBytes('Mix.wav', buildWav({ channelCount: 2 }));
  const [{ id }] = listWorks();
  const loading = loadAudioProgram(database, id);
  library.deleteWork(id);
  await expect(loading).rejects.toMatchObject({ code: 'fileMissing' });
});

it("leaves the user's original as it is", async () => {
  const { importBytes, fileSystem } = await createImportFixture();
  await importBytes('mix.wav', buildWav());
  expect(fileSystem.files.get('file:///outside/mix.wav')).toEqual(buildWav());
});

it('moves a temporary copy, which needs no free storage', async () => {
  const { importer, createFile, fileSystem, listAppFiles } = await createImportFixture();
  const file = createFile('mix.wav', buildWav(), true);
  fileSystem.capacityByteCount = buildWav().length;
  await importer.importFiles([file], { shouldOpen: false });
  expect([listAppFiles().length, fileSystem.files.size]).toEqual([1, 1]);
});

it('opens the existing work for the same content', async () => {
  const { importBytes, listWorks, listAppFiles } = await createImportFixture();
  await importBytes('mix.wav', buildWav());
  expect(await importBytes('copy.wav', buildWav())).toEqual({ type: 'existing', workId: listWorks()[0].id });
  expect(listAppFiles()).toHaveLength(1);
});

it('imports two files that differ in one middle sample as two works', async () => {
  const { importBytes, listWorks } = await createImportFixture();
  await importBytes('mix.wav', buildWav());
  await importBytes('mix.wav', buildWav({ marker: 1 }));
  expect(listWorks()).toHaveLength(2);
});

it('restores the lost file of an existing work', async () => {
  const { importBytes, listAppFiles, fileSystem } = await createImportFixture();
  await importBytes('mix.wav', buildWav());
  const [uri] = listAppFiles();
  fileSystem.remove(uri);
  await importBytes('mix.wav', buildWav());
  expect(listAppFiles()).toEqual([uri]);
});

it('stores only the downscaled form of a 5 MB cover', async () => {
  const { importBytes, listWorks, listAppFiles } = await createImportFixture();
  await importBytes(
    'song.mp3',
    joinBytes(buildCoverTag(new Uint8Array(5e6)), readFixture('headerless-vbr.mp3')),
  );
  const [{ localPath, artworkPath }] = listWorks();
  expect(listAppFiles()).toEqual([`file:///documents/${localPath}`, `file:///documents/${artworkPath}`]);
});

it('adds a work without artwork when the cover cannot be decoded', async () => {
  const { importBytes, listWorks, services } = await createImportFixture();
  services.imageResizer.writeDownscaledJpeg = async () => false;
  await importBytes('song.mp3', readFixture('tagged.mp3'));
  expect(listWorks()).toMatchObject([{ title: 'Señor Éclair 🎧', artworkPath: null }]);
});

it('imports the demo with the measurement of its package', async () => {
  const { importer, database, listWorks } = await createImportFixture();
  await importer.openDemo();
  expect(loadMeasurementState(database, listWorks()[0].id).status).toBe('done');
});

it('passes a playlist file to the playlists, whatever its name', async () => {
  const { importBytes, listAppFiles } = await createImportFixture();
  expect(await importBytes('document', encodePlaylistFile({ name: 'Evening', items: [] }))).toEqual({
    type: 'playlist',
  });
  expect(listAppFiles()).toEqual([]);
});

it('imports the file that launched the app', async () => {
  const { importer, services, createFile, listWorks } = await createImportFixture();
  services.incomingFiles.handOver([createFile('mix.wav', buildWav())]);
  const opened = new Promise((resolve) => importer.subscribeToOpenRequests(resolve));
  importer.receiveIncomingFiles();
  expect(await opened).toEqual([listWorks()[0].id]);
});

it('reports which of several files is being imported', async () => {
  const { importer, createFile } = await createImportFixture();
  const shown = new Set<string | null>();
  importer.store.subscribe(({ progress }) =>
    shown.add(progress && `${progress.fileName} ${progress.fileIndex}/${progress.fileCount}`),
  );
  await importer.importFiles([createFile('a', buildWav()), createFile('b', buildWav({ marker: 1 }))], {
    shouldOpen: false,
  });
  expect([...shown]).toEqual(['a 0/2', 'b 1/2', null]);
});

describe('headerless PCM', () => {
  async function importRaw(format: RawPcmFormat | null) {
    const fixture = await createImportFixture();
    fixture.importer.store.subscribe(
      ({ rawFormatRequest }) => rawFormatRequest && fixture.importer.answerRawFormat(format),
    );
    await fixture.importBytes('stem.PCM', new Uint8Array(9600));
    return fixture;
  }

  it('takes the format that the user states', async () => {
    const { listWorks } = await importRaw({
      sampleRate: 8000,
      sampleFormat: 's16',
      isBigEndian: true,
      layoutName: '5.1',
    });
    expect(listWorks()).toMatchObject([{ channelLayout: '5.1', durationMs: 100 }]);
  });

  it('leaves nothing when the user declines', async () => {
    expect((await importRaw(null)).listAppFiles()).toEqual([]);
  });
});

describe('M4A', () => {
  it('names a codec that the phone lacks', async () => {
    const { importBytes } = await createImportFixture();
    expect(await importBytes('a.m4a', readFixture('surround-alac.m4a'))).toMatchObject({
      error: { details: { codec: 'ALAC' } },
    });
  });

  it('refuses a decoder that downmixes', async () => {
    const { importBytes, services } = await createImportFixture();
    services.audioDecoder.decodeWindow = async () => ({
      sampleRate: 48000,
      channelCount: 2,
      frameCount: 8192,
    });
    expect(await importBytes('a.m4a', readFixture('surround-aac.m4a'))).toMatchObject({
      error: { details: { codec: 'AAC 5.1' } },
    });
  });

  it('follows a decoder that finds unannounced HE-AAC', async () => {
    const { importBytes, services, database, listWorks } = await createImportFixture();
    services.audioDecoder.decodeWindow = async () => ({
      sampleRate: 96000,
      channelCount: 2,
      frameCount: 8192,
    });
    await importBytes('a.m4a', readFixture('long-aac.m4a'));
    expect(await loadAudioProgram(database, listWorks()[0].id)).toMatchObject({
      sampleRate: 96000,
      trackCount: 2,
      frameCount: 2 * 624_000,
      encoding: { skipFrameCount: 2048 },
    });
  });
});
