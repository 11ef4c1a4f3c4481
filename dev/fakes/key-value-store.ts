import type { KeyValueStore } from '@/services/key-value-store';

export function createMemoryKeyValueStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}
