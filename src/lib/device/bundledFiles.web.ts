import { bundledAsset } from './bundledAssets';

export { isBundled } from './bundledAssets';

export async function readBundledText(name: string): Promise<string> {
  const response = await fetch(bundledAsset(name).uri);
  if (!response.ok) throw new Error(`${name}: HTTP ${response.status}`);
  return response.text();
}
