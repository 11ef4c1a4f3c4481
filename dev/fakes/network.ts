import type { Network, NetworkType } from '@/services/network';
import { createEmitter } from '@/services/subscription';

export interface FakeNetwork extends Network {
  setType(type: NetworkType): void;
}

export function createFakeNetwork(): FakeNetwork {
  const { emit, subscribe } = createEmitter<NetworkType>();
  let currentType: NetworkType = 'wifi';
  return {
    getType: () => currentType,
    subscribe,
    setType(type) {
      if (type === currentType) return;
      currentType = type;
      emit(type);
    },
  };
}
