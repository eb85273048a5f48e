// `expo` must load first: it installs the runtime that the dynamic import below needs.
import { registerRootComponent } from 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

// A browser scrolls to the button that a modal focuses, which displaces a sheet as it slides in.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden')
      target.scrollTop = 0;
  },
  { capture: true },
);

async function startPreview() {
  // Skia reads the global CanvasKit when it is first imported, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { PreviewApp } = await import('./PreviewApp');
  registerRootComponent(PreviewApp);
}

void startPreview();
