import 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { makeInputPhoneLike } from './phone-like-input';

async function start(): Promise<void> {
  // Skia binds to CanvasKit when it is first imported, so the app is imported only afterwards.
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
  await import('./register');
}

makeInputPhoneLike();

// Metro sends the isolation headers on every path but this one. An unknown path opens today.
if (location.pathname === '/') location.replace('/today');
else void start();
