import type { Language } from './languages';
import formats from './sections/formats.json';
import lead from './sections/lead.json';
import library from './sections/library.json';
import loudness from './sections/loudness.json';
import monitor from './sections/monitor.json';
import packages from './sections/packages.json';
import video from './sections/video.json';

const english = { ...lead, ...formats, ...library, ...loudness, ...monitor, ...packages, ...video };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function loadCatalogue(_language: Language): object {
  return english;
}
