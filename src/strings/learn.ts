import type { CountedNoun } from '@/lib/arabic/plural';

const CHAPTER: CountedNoun = { one: 'فصل واحد', two: 'فصلان', few: 'فصول', many: 'فصلًا', other: 'فصل' };
const TOPIC: CountedNoun = { one: 'موضوع واحد', two: 'موضوعان', few: 'موضوعات', many: 'موضوعًا', other: 'موضوع' };
const NAME: CountedNoun = { one: 'اسم واحد', two: 'اسمان', few: 'أسماء', many: 'اسمًا', other: 'اسم' };
const SUNNAH: CountedNoun = { one: 'سنة واحدة', two: 'سنتان', few: 'سنن', many: 'سُنّة', other: 'سُنّة' };

export const learnStrings = {
  title: 'تعلّم',
  read: 'اقرأ',
  practise: 'اختبر نفسك',
  sections: {
    names: { title: 'أسماء الله الحسنى', hint: 'معنى كل اسم وشرحه', article: NAME },
    prophets: { title: 'قصص الأنبياء', hint: 'خمسة وعشرون نبيًا ذُكروا في القرآن', article: CHAPTER },
    history: { title: 'السيرة والتاريخ', hint: 'من المولد النبوي إلى الدولة العثمانية', article: CHAPTER },
    sunnahs: { title: 'سنن يومية', hint: 'من الاستيقاظ إلى النوم', article: SUNNAH },
    prayer: { title: 'تعلّم الصلاة', hint: 'شروطها وصفتها خطوة بخطوة', article: TOPIC },
    wudu: { title: 'تعلّم الوضوء', hint: 'أركانه وسننه ونواقضه وأذكاره', article: TOPIC },
  },
  books: {
    'nur-al-yaqin': 'نور اليقين للخضري',
    'tarikh-al-khulafa': 'تاريخ الخلفاء للسيوطي',
    'salatin-bani-uthman': 'تاريخ سلاطين بني عثمان',
    'hisn-al-muslim': 'حصن المسلم',
    'ikhtilaf-al-aimma': 'اختلاف الأئمة العلماء لابن هبيرة',
    'al-qawanin-al-fiqhiyya': 'القوانين الفقهية لابن جزي',
    'nur-al-idah': 'نور الإيضاح للشرنبلالي',
    'mukhtasar-khalil': 'مختصر خليل',
    'minhaj-al-talibin': 'منهاج الطالبين للنووي',
    'zad-al-mustaqni': 'زاد المستقنع للحجاوي',
  },
  authorship: 'الشروح والقصص والأسئلة كتبها نموذج ذكاء اصطناعي ولم يراجعها عالم. الآيات والأحاديث منقولة من مصادرها.',
};
