import type { ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

export interface SheetContent {
  title?: string;
  /** A paragraph below the title. */
  message?: string;
  /** Gives the content a fixed height and no scroll view, for a list that scrolls by itself. */
  hasOwnList?: boolean;
  children?: ReactNode;
  onClose(): void;
}

export interface SheetEntry {
  id: string;
  /** A closed sheet keeps its last content until it has slid out. */
  isOpen: boolean;
  content: SheetContent;
}

/** The sheets on screen, from bottom to top. */
export const sheetStore = createStore<{ entries: SheetEntry[] }>(() => ({ entries: [] }));

export function showSheet(id: string, content: SheetContent): void {
  const shown = { id, isOpen: true, content };
  sheetStore.setState(({ entries }) => ({
    entries: entries.some((entry) => entry.id === id)
      ? entries.map((entry) => (entry.id === id ? shown : entry))
      : [...entries, shown],
  }));
}

export function hideSheet(id: string): void {
  sheetStore.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.id === id ? { ...entry, isOpen: false } : entry)),
  }));
}

export function removeHiddenSheet(id: string): void {
  sheetStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.isOpen || entry.id !== id),
  }));
}
