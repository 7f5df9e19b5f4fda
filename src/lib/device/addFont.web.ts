import { Asset } from 'expo-asset';

/** No style sheet names these, so a copy of the document lacks them. */
export const addedFonts: FontFace[] = [];

// expo-font rewrites the one style sheet that holds all its fonts, so the browser would load and shape each again.
export async function addFont(family: string, file: number): Promise<void> {
  const font = await new FontFace(family, `url("${Asset.fromModule(file).uri}")`).load();
  document.fonts.add(font);
  addedFonts.push(font);
}
