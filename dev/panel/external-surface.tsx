import type { ComponentProps, ReactNode } from 'react';
import { createPortal } from 'react-dom';

import type { ExternalDisplay } from '@/services/external-display';

/** The display docks above the app, which keeps the window's full width and so its layout. */
const STYLE = `
  body { --display-height: min(56.25vw, 42vh); background: #3a3f41; }
  body #root { height: calc(100% - var(--display-height) - 8px); margin-top: calc(var(--display-height) + 8px); }
  html body { display: flow-root; }
  #external-display { position: fixed; top: 0; left: 50%; translate: -50%; display: flex; height: var(--display-height); pointer-events: none; }
`;

export function ExternalSurface({
  display,
  children,
}: ComponentProps<ExternalDisplay['Surface']>): ReactNode {
  return createPortal(
    <div id="external-display" style={{ aspectRatio: display.widthPixels / display.heightPixels }}>
      <style>{STYLE}</style>
      {children}
    </div>,
    document.body,
  );
}
