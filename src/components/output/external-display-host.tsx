import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ExternalMonitor } from '@/components/monitor/external-monitor';
import { ExternalPicture } from '@/components/video/external-picture';
import { useKeepAwake } from '@/components/video/use-video-screen-mode';
import { useRuntime } from '@/runtime/runtime-context';
import { DarkScheme } from '@/theme/theme-provider';

/** Fills a connected display, whichever screen the phone shows. Mount it once, at the root. */
export function ExternalDisplayHost(): ReactElement | null {
  const { presentation, services } = useRuntime();
  const { display, content } = useStore(presentation.store);
  const { Surface } = services.externalDisplay;
  // A locked phone stops drawing to the display.
  useKeepAwake(display !== null);
  if (!display) return null;
  return (
    <Surface display={display}>
      <DarkScheme>{content === 'picture' ? <ExternalPicture /> : <ExternalMonitor />}</DarkScheme>
    </Surface>
  );
}
