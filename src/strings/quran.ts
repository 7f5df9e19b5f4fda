import { arabicDigits } from '@/lib/arabic/digits';
import { counted } from '@/lib/arabic/plural';
import { common } from './common';
import { nouns } from './nouns';

const QUARTERS = ['الحزب', 'ربع الحزب', 'نصف الحزب', 'ثلاثة أرباع الحزب'];

export const quran = {
  title: 'القرآن الكريم',
  surah: (name: string) => `سورة ${name}`,
  ayah: (number: number) => `الآية ${arabicDigits(number)}`,
  page: (number: number) => `صفحة ${arabicDigits(number)}`,
  juz: (number: number) => `الجزء ${arabicDigits(number)}`,
  /** `quarter` counts from 0 through the whole Quran. */
  quarter: (quarter: number) => `${QUARTERS[quarter % 4] ?? ''} ${arabicDigits(Math.floor(quarter / 4) + 1)}`,
  surahFacts: (meccan: boolean, ayahCount: number) =>
    common.facts(meccan ? 'مكية' : 'مدنية', counted(ayahCount, nouns.ayah)),

  index: {
    sections: 'أقسام الفهرس',
    surahs: 'السور',
    juz: 'الأجزاء',
    quartersOf: (juz: number) => `أرباع الجزء ${arabicDigits(juz)}`,
    places: 'العلامات',
    resume: 'تابع القراءة',
    begin: 'ابدأ القراءة',
    earlier: 'مواضع سابقة',
    bookmarks: 'العلامات المحفوظة',
    recent: 'آخر مواضع القراءة',
    noPlaces: 'لا علامات بعد',
    noPlacesHint: 'اضغط مطوّلًا على أي آية لتضع عندها علامة. أما آخر موضع قرأته فيُحفظ تلقائيًا.',
    remove: (place: string) => `احذف ${place}`,
    removed: (place: string) => `حُذف الموضع: ${place}`,
  },

  goTo: {
    title: 'انتقل إلى',
    byAyah: 'سورة وآية',
    byPage: 'صفحة',
    page: 'رقم الصفحة',
    surah: 'اسم السورة أو رقمها',
    ayah: 'رقم الآية',
    go: 'انتقل',
  },

  badAddress: {
    title: 'هذا الموضع غير موجود في المصحف',
    surah: 'سور القرآن من ١ إلى ١١٤.',
    surahName: 'لا توجد سورة بهذا الاسم.',
    page: 'صفحات المصحف من ١ إلى ٦٠٤.',
    ayah: (name: string, count: number) => `آيات سورة ${name} من ١ إلى ${arabicDigits(count)}.`,
    toIndex: 'إلى الفهرس',
  },

  reader: {
    options: 'خيارات القراءة',
    wird: 'وِرد اليوم',
    wirdProgress: (done: number, goal: number) => `صفحات اليوم: ${common.outOf(done, goal)}`,
    previousPage: 'الصفحة السابقة',
    nextPage: 'الصفحة التالية',
    ayahHint: 'يفتح التفسير وخيارات الآية',
    bookmarked: 'عليها علامة',
  },

  tafsir: {
    muyassar: 'التفسير الميسر',
    jalalayn: 'تفسير الجلالين',
    ofRange: (first: number, last: number) =>
      last === first + 1
        ? `الآيتان ${arabicDigits(first)} و${arabicDigits(last)}`
        : `الآيات من ${arabicDigits(first)} إلى ${arabicDigits(last)}`,
    copy: 'نسخ التفسير',
    share: 'مشاركة التفسير',
  },

  actions: {
    bookmark: 'ضع علامة',
    removeBookmark: 'أزل العلامة',
    copy: 'نسخ الآية',
    shareText: 'مشاركة نص',
    shareImage: 'مشاركة صورة',
    play: 'استمع من هنا',
    wordByWord: 'كلمة بكلمة',
    previous: 'الآية السابقة',
    next: 'الآية التالية',
    imageTitle: 'صورة الآية',
    sendImage: 'شارك الصورة',
    imageFailed: 'تعذّر إنشاء الصورة. حاول مرة أخرى.',
  },
};
