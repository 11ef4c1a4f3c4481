import { createRoot } from 'react-dom/client';

import { copyBrowserFiles } from '../fakes/file-picker';
import type { PreviewServices } from '../preview-services';
import { NetworkSection } from './network-section';
import { OutputPicker, OutputSection } from './output-section';
import { SystemSection } from './system-section';
import { VideoSection } from './video-section';

/** Escape is the system's back action, and a file dropped on the page is handed over by another app. */
function connectBrowserEvents({ device, fileSystem, incomingFiles }: PreviewServices): void {
  addEventListener('keydown', (event) => event.key === 'Escape' && device.pressBack());
  addEventListener('dragover', (event) => event.preventDefault());
  addEventListener('drop', (event) => {
    event.preventDefault();
    void copyBrowserFiles(fileSystem, [...(event.dataTransfer?.files ?? [])]).then(incomingFiles.handOver);
  });
}

export function mountSimulationPanel(services: PreviewServices): void {
  connectBrowserEvents(services);
  createRoot(document.getElementById('simulation')!).render(
    <>
      <details>
        <summary>Simulate</summary>
        <OutputSection {...services} />
        <NetworkSection {...services} />
        <VideoSection {...services} />
        <SystemSection {...services} />
      </details>
      <OutputPicker {...services} />
    </>,
  );
}
