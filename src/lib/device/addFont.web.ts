import { Asset } from 'expo-asset';

// expo-font rewrites the one style sheet that holds all its fonts, so the browser would load and shape each again.
export async function addFont(family: string, file: number): Promise<void> {
  document.fonts.add(await new FontFace(family, `url("${Asset.fromModule(file).uri}")`).load());
}
