import { arabicDigits } from '@/lib/arabic/digits';
import { counted } from '@/lib/arabic/plural';
import { nouns } from './nouns';

const EXAMPLES = 'ابحث بكلمة من آية، أو باسم سورة، أو بموضع مثل «البقرة ٢٥٥» و«صفحة ٥٠».';

export const searchStrings = {
  field: 'ابحث عن كلمة أو سورة أو آية',
  recent: 'عمليات البحث الأخيرة',
  clearRecent: 'امسح سجل البحث',

  surah: (name: string) => `سورة ${name}`,
  ayah: (number: number) => `الآية ${arabicDigits(number)}`,
  page: (number: number) => `صفحة ${arabicDigits(number)}`,
  juz: (number: number) => `الجزء ${arabicDigits(number)}`,
  omission: '…',

  total: (count: number) => counted(count, nouns.result),
  capped: (shown: number, total: number) => `أول ${arabicDigits(shown)} من ${counted(total, nouns.result)}`,
  cappedHint: 'اختر سورة لترى بقية النتائج.',
  allSurahs: 'كل السور',
  chooseSurah: 'اختر سورة',
  narrow: (current: string) => `حصر النتائج في سورة: ${current}`,

  approximate: 'تقريبية',
  ranks: {
    attached: 'متصلة بحروف قبلها أو بعدها',
    loose: 'نتائج تقريبية: بإملاء قريب',
    acrossAyat: 'ممتدة في آيات متتالية',
    anyOrder: 'نتائج تقريبية: الكلمات متفرقة في الآية',
  },

  problems: {
    tooShort: { title: 'اكتب حرفين على الأقل', hint: EXAMPLES },
    tooLong: { title: 'النص أطول من أن يُبحث عنه', hint: 'اكتفِ ببضع كلمات من الآية.' },
    latin: { title: 'اكتب بالحروف العربية', hint: 'بدّل لوحة المفاتيح إلى العربية، أو اكتب رقم السورة ثم رقم الآية.' },
  },
  nothingFound: { title: 'لا توجد نتائج', hint: 'راجع الإملاء، أو جرّب كلمات أقل. لا حاجة إلى التشكيل.' },
  outOfRange: {
    title: 'لا يوجد موضع بهذا الرقم',
    surah: 'سور القرآن من ١ إلى ١١٤.',
    page: 'صفحات المصحف من ١ إلى ٦٠٤.',
    juz: 'أجزاء القرآن من ١ إلى ٣٠.',
    ayah: (surah: string, count: number) => `في سورة ${surah} ${counted(count, nouns.ayah)}.`,
  },
};
