import { AppError } from '@/errors/app-error';
import { createNotices } from '@/notices/notices';

import { createFakeDevice } from '../../../dev/fakes/device';
import { createMemoryKeyValueStore } from '../../../dev/fakes/key-value-store';
import { loadSettings, SETTINGS_KEY } from '../settings-store';

function createDependencies(storedText?: string) {
  const keyValueStore = createMemoryKeyValueStore(new Map(storedText ? [[SETTINGS_KEY, storedText]] : []));
  return { services: { keyValueStore, device: createFakeDevice(['ja-JP']) }, notices: createNotices() };
}

it('starts at −16 LUFS in the language of the device', async () => {
  const { store } = await loadSettings(createDependencies());
  expect(store.getState()).toMatchObject({ targetOn: true, targetLufs: -16, language: 'ja' });
});

it('keeps a change across a restart', async () => {
  const dependencies = createDependencies();
  (await loadSettings(dependencies)).update({ theme: 7, capMobile: 480 });
  expect((await loadSettings(dependencies)).store.getState()).toMatchObject({ theme: 7, capMobile: 480 });
});

it('resets an invalid field and keeps the others', async () => {
  const { store } = await loadSettings(createDependencies('{"targetLufs":-6,"theme":10,"language":"de"}'));
  expect(store.getState()).toMatchObject({ targetLufs: -16, theme: 0, language: 'de' });
});

it.each(['{"theme":', '[]', '7'])('starts with the defaults if the stored text is %s', async (storedText) => {
  expect((await loadSettings(createDependencies(storedText))).store.getState().targetLufs).toBe(-16);
});

it('tells the user when a change cannot be saved', async () => {
  const dependencies = createDependencies();
  const error = new AppError('storageFull', 'no space');
  dependencies.services.keyValueStore.setItem = () => Promise.reject(error);
  (await loadSettings(dependencies)).update({ theme: 1 });
  await Promise.resolve();
  expect(dependencies.notices.store.getState().notice).toEqual({ error });
});
