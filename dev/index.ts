import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// Skia's modules read CanvasKit when they are evaluated, so the app is imported after it has loaded.
void LoadSkiaWeb({ locateFile: () => '/canvaskit.wasm' })
  .then(() => import('./start-preview'))
  .then(({ startPreview }) => startPreview());
