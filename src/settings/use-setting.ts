import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/runtime-context';

import type { Settings } from './settings';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settings.store, (settings) => settings[key]);
}
