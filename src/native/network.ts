import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

import type { Network, NetworkType } from '@/services/network';
import { createEmitter } from '@/services/subscription';

/** Ignores `isInternetReachable`, because a package may be on a studio's local network. */
function getNetworkType({ type }: NetworkState): NetworkType {
  if (type === NetworkStateType.NONE) return 'none';
  return type === NetworkStateType.CELLULAR ? 'mobile' : 'wifi';
}

export function createNativeNetwork(): Network {
  const { emit, subscribe } = createEmitter<NetworkType>();
  // The stricter video cap applies until the system has answered.
  let currentType: NetworkType = 'mobile';

  function applyState(state: NetworkState): void {
    const type = getNetworkType(state);
    if (type === currentType) return;
    currentType = type;
    emit(type);
  }

  addNetworkStateListener(applyState);
  getNetworkStateAsync().then(applyState, console.error);
  return { getType: () => currentType, subscribe };
}
