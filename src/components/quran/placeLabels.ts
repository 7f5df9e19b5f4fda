import { pageOf, refOf, surahOf, type AyahId } from '@/lib/quran/structure';
import { common } from '@/strings/common';
import { quran } from '@/strings/quran';

/** «سورة الكهف، الآية ١٠» */
export const ayahLabel = (id: AyahId) => common.facts(quran.surah(surahOf(id).name), quran.ayah(refOf(id).ayah));

export const pageLabel = (id: AyahId) => quran.page(pageOf(id));
