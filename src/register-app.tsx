import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { AppRoot } from '@/components/navigation/app-root';
import { createRuntime, type Runtime } from '@/runtime/runtime';
import type { Services } from '@/services/services';

const routes = require.context('./app');

/**
 * Starts the app on `services`. The runtime lives outside React, so playback goes on when Android destroys
 * and recreates the activity.
 */
export function registerApp(services: Services): { getRuntime(): Promise<Runtime> } {
  let runtime: Promise<Runtime> | null = null;

  function getRuntime(): Promise<Runtime> {
    runtime ??= createRuntime(services).catch((error: unknown) => {
      runtime = null;
      throw error;
    });
    return runtime;
  }

  registerRootComponent(() => (
    <AppRoot device={services.device} getRuntime={getRuntime}>
      <ExpoRoot context={routes} />
    </AppRoot>
  ));
  return { getRuntime };
}
