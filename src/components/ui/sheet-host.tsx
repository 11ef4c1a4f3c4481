import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SheetPanel } from './sheet-panel';
import { sheetStore } from './sheet-store';

/** Draws the open sheets above `children`, which screen readers then skip. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const entries = useStore(sheetStore, (state) => state.entries);
  return (
    <>
      {/* Fabric would otherwise flatten this view while it is not hidden, and re-parent the screens. */}
      <View collapsable={false} aria-hidden={entries.some((entry) => entry.isOpen)} style={styles.screens}>
        {children}
      </View>
      {entries.map((entry) => (
        <SheetPanel key={entry.id} {...entry} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
