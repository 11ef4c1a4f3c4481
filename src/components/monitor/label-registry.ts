import type { LabelKey, LabelLayout, LabelPlacement } from '@/monitor/label-layout';
import { createEmitter, type Unsubscribe } from '@/services/subscription';

export interface LabelHandle {
  width: number;
  height: number;
  /** Null hides the label. */
  move(placement: LabelPlacement | null): void;
}

/** Connects the frame loop to the label views, which it moves without a React render. */
export interface LabelRegistry {
  setHandle(key: LabelKey, handle: LabelHandle | null): void;
  getSize(key: LabelKey): LabelHandle | undefined;
  applyLayout(layout: LabelLayout): void;
  /** Reports each label that was measured or removed. */
  subscribe(listener: () => void): Unsubscribe;
}

export function createLabelRegistry(): LabelRegistry {
  const handles = new Map<LabelKey, LabelHandle>();
  const changes = createEmitter();
  let shownLayout: LabelLayout = new Map();

  return {
    setHandle(key, handle) {
      if (handle) handles.set(key, handle);
      else handles.delete(key);
      changes.emit();
    },
    getSize: (key) => handles.get(key),
    applyLayout(layout) {
      for (const key of shownLayout.keys()) if (!layout.has(key)) handles.get(key)?.move(null);
      for (const [key, placement] of layout) handles.get(key)?.move(placement);
      shownLayout = layout;
    },
    subscribe: changes.subscribe,
  };
}
