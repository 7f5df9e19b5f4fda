import { File } from 'expo-file-system';
import { bundledAsset } from './bundledAssets';

export { isBundled } from './bundledAssets';

export async function readBundledText(name: string): Promise<string> {
  // In a release build this copies from the app's own package; nothing is downloaded.
  const { localUri, uri } = await bundledAsset(name).downloadAsync();
  return new File(localUri ?? uri).text();
}
