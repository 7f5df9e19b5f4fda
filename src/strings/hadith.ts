import { arabicDigits } from '@/lib/arabic/digits';
import { counted } from '@/lib/arabic/plural';

const HADITH = { one: 'حديث واحد', two: 'حديثان', few: 'أحاديث', many: 'حديثًا', other: 'حديث' };

export const hadithStrings = {
  title: 'الحديث الشريف',
  hint: 'الكتب الستة ورياض الصالحين والأربعون النووية',
  collections: {
    bukhari: { title: 'صحيح البخاري', author: 'محمد بن إسماعيل البخاري' },
    muslim: { title: 'صحيح مسلم', author: 'مسلم بن الحجاج' },
    abudawud: { title: 'سنن أبي داود', author: 'أبو داود السجستاني' },
    tirmidhi: { title: 'جامع الترمذي', author: 'أبو عيسى الترمذي' },
    nasai: { title: 'سنن النسائي', author: 'أحمد بن شعيب النسائي' },
    ibnmajah: { title: 'سنن ابن ماجه', author: 'محمد بن يزيد ابن ماجه' },
    riyadussalihin: { title: 'رياض الصالحين', author: 'يحيى بن شرف النووي' },
    forty: { title: 'الأربعون النووية', author: 'يحيى بن شرف النووي' },
  },
  count: (count: number) => counted(count, HADITH),
  /** Stand for the Latin letters that tell one number's narrations apart. */
  abjad: 'أ ب ج د هـ و ز ح ط ي ك ل م ن س ع ف ص ق ر ش ت ث خ ذ ض'.split(' '),
  inIntroduction: (number: string) => `(المقدمة ${number})`,
  grade: ({ verdict, by }: { verdict: string; by: string }) => `الحكم: ${verdict} (${by})`,
  ungraded: 'لم يذكر المصدر حكمًا عليه، ولا يعني ذلك أنه صحيح.',
  gradesNote: 'في السنن الأربع الصحيح والضعيف، ومع كل حديث منها حكمه إن ذكره المصدر.',
  searchAll: 'ابحث بكلمة أو برقم الحديث',
  searchOne: 'ابحث هنا بكلمة أو رقم',
  searching: 'جارٍ البحث',
  capped: (count: number) => `أول ${arabicDigits(count)} نتيجة. أضف كلمة لتضييق البحث.`,
  noHits: { title: 'لا توجد نتائج', hint: 'جرّب كلمات أقل، أو تحقق من الرقم.' },
  missing: {
    title: 'كتب الحديث غير مضمّنة في هذه النسخة',
    hint: 'بُنيت هذه النسخة من التطبيق دون ملفات الحديث. بقية أقسام التعلّم تعمل كاملة.',
  },
};
