import { useId, useLayoutEffect } from 'react';

import { hideSheet, showSheet, type SheetContent } from './sheet-store';

/**
 * A bottom sheet, drawn by SheetHost above every screen. It is not a native modal, so another sheet, the
 * document picker or the share sheet can open while it closes, which iOS refuses for modals.
 */
export function Sheet({ isOpen, ...content }: SheetContent & { isOpen: boolean }): null {
  const id = useId();
  useLayoutEffect(() => {
    if (isOpen) showSheet(id, content);
  }, [id, isOpen, content]);
  useLayoutEffect(() => (isOpen ? () => hideSheet(id) : undefined), [id, isOpen]);
  return null;
}
