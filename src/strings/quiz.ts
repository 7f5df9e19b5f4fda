import { arabicDigits } from '@/lib/arabic/digits';
import { common } from './common';

export const quizStrings = {
  title: 'المسابقة',
  hint: 'عشرة أسئلة في موضوع ومستوى تختارهما',
  subject: 'الموضوع',
  subjects: {
    quran: 'القرآن الكريم',
    seerah: 'السيرة النبوية',
    prophets: 'الأنبياء',
    hadith: 'الحديث',
    fiqh: 'الفقه',
    history: 'التاريخ الإسلامي',
  },
  level: 'المستوى',
  levels: { easy: 'سهل', medium: 'متوسط', hard: 'صعب' },
  start: 'ابدأ المسابقة',
  savedWhenFinished: 'عشرة أسئلة، ولا تُحفظ النتيجة إلا إذا أتممتها.',
  recent: 'آخر نتائج هذا الشهر',
  question: (number: number, total: number) => `السؤال ${common.outOf(number, total)}`,
  progress: 'الأسئلة المجاب عنها',
  options: 'الخيارات',
  finish: 'اعرض النتيجة',
  score: 'نتيجتك',
  again: 'أسئلة جديدة',
  answeredRightly: (number: number) => `السؤال ${arabicDigits(number)}: أصبت`,
  answeredWrongly: (number: number) => `السؤال ${arabicDigits(number)}: أخطأت`,
  rightAnswer: 'الإجابة الصحيحة',
  yourAnswer: 'إجابتك',
  summary: (title: string, score: number, total: number) => `${title}: ${common.outOf(score, total)}`,
};

export const memoriseStrings = {
  title: 'اختبار الحفظ',
  hint: 'في القرآن كله أو في سورة واحدة',
  wholeQuran: 'القرآن كله',
  kind: 'نوع الأسئلة',
  kinds: { mixed: 'منوّعة', nextAyah: 'الآية التالية', surahOfAyah: 'اسم السورة' },
  start: 'ابدأ الاختبار',
  findSurah: 'ابحث عن سورة لتختبر حفظها',
  noSurah: { title: 'لا توجد سورة بهذا الاسم', hint: 'اكتب جزءًا من اسمها أو رقمها.' },
  surah: (name: string) => `سورة ${name}`,
  testOf: (scope: string) => `اختبار حفظ ${scope}`,
};

/** The wording of generated questions. */
export const prompts = {
  nextAyah: (surah: string) => `ما الآية التالية في سورة ${surah}؟`,
  completeAyah: (surah: string) => `أكمل الآية من سورة ${surah}.`,
  surahOfAyah: 'في أي سورة وردت هذه الآية؟',
  openingAyah: (surah: string) => `ما أول آية في سورة ${surah}؟`,
  nextSurah: (surah: string) => `ما السورة التي تلي سورة ${surah} في المصحف؟`,
  ayahCount: (surah: string) => `كم عدد آيات سورة ${surah} في رواية حفص؟`,
  juzOfSurah: (surah: string) => `في أي جزء تبدأ سورة ${surah}؟`,
  storyOfAyah: 'في قصة أي نبي وردت هذه الآية؟',
  missingProphet: 'ما اسم النبي الذي يكمل الآية؟',
  earliestEvent: 'أي هذه الأحداث أسبق زمنًا؟',
  eventDate: (event: string) => `ما تاريخ «${event}»؟`,
  occasionOfDhikr: 'متى يقال هذا الذكر؟',
  dhikrOfOccasion: (occasion: string) => `ما الذكر الوارد ${occasion}؟`,
  nextStep: (step: string, guide: string) => `ما الذي يلي «${step}» مباشرة في ${guide}؟`,
};
