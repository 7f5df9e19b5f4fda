import { arabicDigits } from '@/lib/arabic/digits';
import { LARGEST_FILE_MB, type Refusal } from '@/lib/backup/backupFile';
import type { SectionName } from '@/lib/backup/sections';
import type { Summary } from '@/lib/backup/summary';
import type { DateKey } from '@/lib/time/dateKey';
import { fullDate } from './dates';

const UNCHANGED = 'لم يتغيّر شيء من بياناتك.';

const SECTION_NAMES: Record<SectionName, string> = {
  settings: 'الإعدادات',
  prayerSettings: 'إعدادات الصلاة',
  readingPlaces: 'مواضع القراءة',
  bookmarks: 'العلامات',
  recentSearches: 'سجل البحث',
  listening: 'المفضلة',
  goals: 'الأهداف',
  tasbih: 'المسبحة',
  prayerLogs: 'سجل الصلوات',
  readingLogs: 'سجل القراءة',
  tasbihLogs: 'سجل التسبيح',
  adhkarLogs: 'سجل الأذكار',
  quizResults: 'نتائج المسابقات',
};

const REASONS: Record<Refusal['reason'], string> = {
  tooLarge: `حجم الملف أكبر من ${arabicDigits(LARGEST_FILE_MB)} ميغابايت، والنسخ الاحتياطية أصغر من ذلك. اختر ملفًا آخر.`,
  unreadable: 'تعذّر فتح الملف. احفظه على الجهاز ثم اختره من جديد.',
  truncated: 'الملف ناقص أو تالف، وربما لم يكتمل نقله. انقله من جديد أو اختر نسخة أخرى.',
  foreign: 'هذا الملف ليس نسخة احتياطية من هذا التطبيق. اختر الملف الذي صدّرته منه كما هو.',
  newer: 'هذه النسخة من إصدار أحدث. حدّث التطبيق ثم أعد المحاولة.',
  invalid: 'في النسخة قيمة مفقودة أو خارج الحدود المسموح بها',
  wouldNotFit: 'بيانات هذه النسخة أكبر مما تتسع له ذاكرة التطبيق.',
};

function reasonText(refusal: Refusal): string {
  if (refusal.reason !== 'invalid') return REASONS[refusal.reason];
  return `${REASONS.invalid}، في ${refusal.section ? SECTION_NAMES[refusal.section] : 'تاريخها أو رقم إصدارها'}.`;
}

const SUMMARY_LABELS: Record<keyof Summary, string> = {
  days: 'الأيام المسجّلة',
  bookmarks: SECTION_NAMES.bookmarks,
  places: SECTION_NAMES.readingPlaces,
  favourites: SECTION_NAMES.listening,
  quizzes: SECTION_NAMES.quizResults,
  tasbih: 'إجمالي التسبيح',
};

export const backupText = {
  title: 'النسخ الاحتياطي',
  note: 'ملف واحد فيه إعداداتك وموقعك وسجلاتك وعلاماتك ومفضلتك. هو غير مشفّر، فاحفظه في مكان آمن.',
  export: 'تصدير نسخة احتياطية',
  restore: 'استعادة نسخة احتياطية',
  exportFailed: 'تعذّر إنشاء النسخة. تأكد من وجود مساحة فارغة ثم أعد المحاولة.',
  refused: (refusal: Refusal) => `${reasonText(refusal)} ${UNCHANGED}`,
  question: (exportedOn: DateKey, summary: Summary) => ({
    title: 'استعادة هذه النسخة؟',
    body: [
      'ستحلّ محلّ كل بياناتك الحالية، ولا يمكن التراجع عن ذلك.',
      '',
      `نسخة ${fullDate(exportedOn)}، وفيها مع الإعدادات والأهداف:`,
      ...Object.entries(SUMMARY_LABELS).map(
        ([key, label]) => `${label}: ${arabicDigits(summary[key as keyof Summary])}`,
      ),
    ].join('\n'),
    confirmLabel: 'استبدل بياناتي',
  }),
  restoreFailed: `تعذّر حفظ النسخة، وقد لا تكفي المساحة الفارغة. ${UNCHANGED}`,
  restored: 'تمت استعادة النسخة',
};
