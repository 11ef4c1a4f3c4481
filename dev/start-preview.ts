import { router } from 'expo-router';

import { registerApp } from '@/register-app';
import type { Runtime } from '@/runtime/runtime';

import { clearBrowserStorage, markLibraryInitialized } from './browser-storage';
import { mountSimulationPanel } from './panel/simulation-panel';
import { createPreviewServices, type PreviewServices } from './preview-services';
import { importSamples } from './samples/import-samples';

export interface Preview {
  runtime: Runtime;
  services: PreviewServices;
  router: typeof router;
}

declare global {
  interface Window {
    /** Set once the app is ready, for the e2e suite and the browser's console. */
    preview: Preview;
  }
}

/** `?library=empty` gives a fresh install and `?library=samples` one with the samples, as the first visit does. */
export async function startPreview(): Promise<void> {
  const url = new URL(location.href);
  const requestedLibrary = url.searchParams.get('library');
  if (requestedLibrary) await clearBrowserStorage();
  // Reloading the page then restarts the app instead of installing it again.
  url.searchParams.delete('library');
  history.replaceState(null, '', url);

  const services = await createPreviewServices();
  const runtime = await registerApp(services).getRuntime();
  const isFirstStart = await markLibraryInitialized();
  if (isFirstStart && requestedLibrary !== 'empty') await importSamples(runtime);

  mountSimulationPanel(services);
  document.getElementById('splash')?.remove();
  window.preview = { runtime, services, router };
}
