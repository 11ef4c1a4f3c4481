import { requireNativeModule, requireNativeView, type NativeModule } from 'expo';
import type { ComponentProps, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type ViewProps } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { DisplaySize, ExternalDisplay } from '@/services/external-display';
import { createEmitter } from '@/services/subscription';

declare class ExternalDisplayModule extends NativeModule<{
  /** Also sent once when the first listener is added. */
  onExternalDisplayChange(event: { display?: DisplaySize | null }): void;
}> {}

const NativeSurface = requireNativeView<ViewProps>('ExternalDisplay');

function Surface({ display, children }: ComponentProps<ExternalDisplay['Surface']>): ReactNode {
  // React Native lays out at the phone's density, so this size maps to the display pixel for pixel.
  const size = {
    width: display.widthPixels / PixelRatio.get(),
    height: display.heightPixels / PixelRatio.get(),
  };
  return (
    <View style={styles.anchor}>
      <NativeSurface key={`${size.width}x${size.height}`} style={size}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </NativeSurface>
    </View>
  );
}

export function createNativeExternalDisplay(): ExternalDisplay {
  const changes = createEmitter<DisplaySize | null>();
  let currentDisplay: DisplaySize | null = null;

  requireNativeModule<ExternalDisplayModule>('ExternalDisplay').addListener(
    'onExternalDisplayChange',
    (event) => {
      const display = event.display ?? null;
      if (shallow(display, currentDisplay)) return;
      currentDisplay = display;
      changes.emit(display);
    },
  );

  return { Surface, getDisplay: () => currentDisplay, subscribe: changes.subscribe };
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', pointerEvents: 'none' },
});
