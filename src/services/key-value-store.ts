export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Returns null if the key is absent or its value is not JSON, so that the caller's defaults apply. */
export async function readJson(store: KeyValueStore, key: string): Promise<unknown> {
  const text = await store.getItem(key);
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}
