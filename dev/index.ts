import 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

async function start(): Promise<void> {
  // Skia binds to CanvasKit when it is first imported, so the app is imported only afterwards.
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
  await import('./register');
}

// Metro sends the isolation headers on every path but this one.
if (location.pathname === '/') location.replace('/day/today');
else void start();
