import { parseWholeNumber } from '@/lib/arabic/digits';
import { idOf, isAyahRef, type AyahId } from '@/lib/quran/structure';

/** The ayah that `/words/18?ayah=10` names, if there is one. */
export function ayahOfRoute(params: { surah?: string | string[]; ayah?: string | string[] }): AyahId | undefined {
  const numberIn = (text: unknown) => parseWholeNumber(String(text)) ?? 0;
  const ref = { surah: numberIn(params.surah), ayah: numberIn(params.ayah ?? 1) };
  return isAyahRef(ref) ? idOf(ref) : undefined;
}
