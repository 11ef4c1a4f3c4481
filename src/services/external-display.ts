import type { ComponentType, PropsWithChildren } from 'react';

import type { Unsubscribe } from './subscription';

export interface DisplaySize {
  widthPixels: number;
  heightPixels: number;
}

export interface ExternalDisplay {
  /** Returns null while no display is connected. */
  getDisplay(): DisplaySize | null;
  subscribe(listener: (display: DisplaySize | null) => void): Unsubscribe;
  /**
   * Shows its children on the display, in a box that fills it. They stay in the app's React tree, take no
   * space on the phone and receive no touches. Mount at most one.
   */
  Surface: ComponentType<PropsWithChildren<{ display: DisplaySize }>>;
}
