import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// Skia's modules read CanvasKit when they are evaluated, so the app is evaluated after it has loaded.
void LoadSkiaWeb({ locateFile: () => '/canvaskit.wasm' }).then(() => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a static import would be evaluated too early
  const { startPreview }: typeof import('./start-preview') = require('./start-preview');
  return startPreview();
});
