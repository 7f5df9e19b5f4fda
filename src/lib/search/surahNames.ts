import { foldArabic } from '@/lib/arabic/fold';
import { surahs, type Surah } from '@/lib/quran/structure';

/** Other names in common use, and the names of letters written out. */
const OTHER_NAMES: Record<number, string[]> = {
  1: ['أم الكتاب', 'أم القرآن'],
  9: ['براءة'],
  17: ['بني إسرائيل'],
  20: ['طاها'],
  23: ['المؤمنين'],
  36: ['ياسين'],
  38: ['صاد'],
  40: ['المؤمن'],
  41: ['حم السجدة'],
  50: ['قاف'],
  55: ['الرحمان'],
  63: ['المنافقين'],
  67: ['تبارك'],
  68: ['ن', 'نون'],
  76: ['الدهر'],
  78: ['عم'],
  94: ['الانشراح', 'ألم نشرح'],
  96: ['اقرأ'],
  99: ['الزلزال'],
  109: ['الكافرين'],
  111: ['اللهب', 'تبت'],
  112: ['التوحيد'],
};

// Fewer letters begin too many names. The article counts for one of them.
const SHORTEST_BEGINNING = 3;

/** A name without what people vary: spaces, the article, a hamza on the line and the open ت. */
const keyOf = (folded: string) => folded.replace(/[ ء]/g, '').replace(/^ال/, '').replace(/ت$/, 'ه');

const named = surahs.map((surah) => ({
  surah,
  keys: [surah.name, ...(OTHER_NAMES[surah.number] ?? [])].map((name) => keyOf(foldArabic(name))),
}));

export function surahNamed(folded: string): Surah | undefined {
  const key = keyOf(folded);
  return named.find(({ keys }) => keys.includes(key))?.surah;
}

/** The surah with this name, then those whose usual name is still being typed. */
export function surahsSuggestedBy(folded: string): Surah[] {
  const exact = surahNamed(folded);
  const key = keyOf(folded);
  const isLongEnough = key.length + Number(folded.startsWith('ال')) >= SHORTEST_BEGINNING;
  const begun = named.filter(({ keys }) => isLongEnough && keys[0]?.startsWith(key)).map(({ surah }) => surah);
  return [...new Set([...(exact ? [exact] : []), ...begun])];
}
