import engine from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

/** Fetches the WebAssembly engine from the app's own origin. */
export async function loadSkiaEngine(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(engine).uri });
}
