import { requireNativeModule, type NativeModule } from 'expo';

import type { AudioRoute, OutputRoute, OutputType } from '@/services/audio-route';

interface NativeRoute {
  type: OutputType;
  name: string;
  deviceId: string;
}

declare class AudioRouteModule extends NativeModule<{
  onAudioRouteChange(route: NativeRoute): void;
  onAudioRouteUnplug(): void;
}> {
  getRoute(): NativeRoute;
  /** iOS only. */
  getInputLatencyMs?(): number;
  showPicker(): Promise<boolean>;
}

function toOutputRoute({ type, name, deviceId }: NativeRoute): OutputRoute {
  // Android names the speaker and the headphone socket after the phone.
  if (type === 'speaker' || type === 'wired') return { id: type, name: '', type };
  return { id: `${type}:${deviceId}`, name, type };
}

export function createNativeAudioRoute(): AudioRoute {
  const nativeModule = requireNativeModule<AudioRouteModule>('AudioRoute');
  return {
    getRoute: () => toOutputRoute(nativeModule.getRoute()),
    getInputLatencyMs: () => nativeModule.getInputLatencyMs?.() ?? null,
    showPicker: () => nativeModule.showPicker(),
    subscribeToRoute(listener) {
      const subscription = nativeModule.addListener('onAudioRouteChange', (route) =>
        listener(toOutputRoute(route)),
      );
      return () => subscription.remove();
    },
    subscribeToUnplug(listener) {
      const subscription = nativeModule.addListener('onAudioRouteUnplug', listener);
      return () => subscription.remove();
    },
  };
}
