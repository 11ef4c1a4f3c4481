import { createStore, type StoreApi } from 'zustand/vanilla';

import { selectStartLanguage } from '@/i18n/languages';
import type { Notices } from '@/notices/notices';
import type { Device } from '@/services/device';
import { readJson, type KeyValueStore } from '@/services/key-value-store';

import { parseSettings, type Settings } from './settings';

export const SETTINGS_KEY = 'settings';
const SETTINGS_VERSION = 1;

export interface SettingsStore {
  store: StoreApi<Settings>;
  /** Applies the changes at once and saves them. */
  update(changes: Partial<Settings>): void;
}

interface Dependencies {
  services: { keyValueStore: KeyValueStore; device: Pick<Device, 'getLanguageTags'> };
  notices: Pick<Notices, 'showError'>;
}

export async function loadSettings({ services, notices }: Dependencies): Promise<SettingsStore> {
  const stored = await readJson(services.keyValueStore, SETTINGS_KEY);
  const startLanguage = selectStartLanguage(services.device.getLanguageTags());
  const store = createStore<Settings>(() => parseSettings(stored, startLanguage));
  return {
    store,
    update(changes) {
      store.setState(changes);
      const text = JSON.stringify({ version: SETTINGS_VERSION, ...store.getState() });
      services.keyValueStore.setItem(SETTINGS_KEY, text).catch(notices.showError);
    },
  };
}
