import { loadAudioProgram, selectProgramDetails } from '@/db/audio-programs-repository';
import { LAYOUTS } from '@/formats/channels/layouts';

import { buildWav, createImportFixture } from '../../../test/formats/create-import-fixture';

async function importEightChannels() {
  const fixture = await createImportFixture();
  await fixture.importBytes('mix.wav', buildWav({ channelCount: 8 }));
  const eventTypes: string[] = [];
  fixture.library.subscribe(({ type }) => eventTypes.push(type));
  return { ...fixture, workId: fixture.listWorks()[0].id, eventTypes };
}

it('moves the channels to the speakers of the new layout', async () => {
  const { importer, database, workId, listWorks } = await importEightChannels();
  importer.setChannelLabels(workId, LAYOUTS['5.1.2']);
  expect((await loadAudioProgram(database, workId)).sources[6]).toMatchObject({
    trackIndex: 6,
    keyframes: [{ azimuthDegrees: 90, elevationDegrees: 30 }],
  });
  expect(listWorks()[0].channelLayout).toBe('5.1.2');
});

it('announces the change to playback and analysis', async () => {
  const { importer, workId, eventTypes } = await importEightChannels();
  importer.setChannelLabels(workId, LAYOUTS['5.1.2']);
  expect(eventTypes).toContain('audioChanged');
});

it('confirms an assumed layout without interrupting playback', async () => {
  const { importer, database, workId, eventTypes } = await importEightChannels();
  importer.setChannelLabels(workId, LAYOUTS['7.1']);
  expect([selectProgramDetails(database, workId)?.layoutOrigin, eventTypes]).toEqual(['user', []]);
});

it('refuses a layout with another channel count', async () => {
  const { importer, workId } = await importEightChannels();
  expect(() => importer.setChannelLabels(workId, LAYOUTS['5.1'])).toThrow('do not fit');
});
