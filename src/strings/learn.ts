import type { CountedNoun } from '@/lib/arabic/plural';

const CHAPTER: CountedNoun = { one: 'فصل واحد', two: 'فصلان', few: 'فصول', many: 'فصلًا', other: 'فصل' };
const TOPIC: CountedNoun = { one: 'موضوع واحد', two: 'موضوعان', few: 'موضوعات', many: 'موضوعًا', other: 'موضوع' };
const NAME: CountedNoun = { one: 'اسم واحد', two: 'اسمان', few: 'أسماء', many: 'اسمًا', other: 'اسم' };
const SUNNAH: CountedNoun = { one: 'سُنّة واحدة', two: 'سُنّتان', few: 'سنن', many: 'سُنّة', other: 'سُنّة' };

export const learnStrings = {
  title: 'تعلّم دينك',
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
    'futuh-al-buldan': 'فتوح البلدان للبلاذري',
    'al-nawadir-al-sultaniyya': 'النوادر السلطانية لابن شداد',
    'al-mujib': 'المعجب للمراكشي',
    'al-fakhri': 'الفخري لابن الطقطقي',
    'al-bayan-al-mughrib': 'البيان المغرب لابن عذاري',
    'mukhtasar-abi-al-fida': 'المختصر في أخبار البشر لأبي الفداء',
    'al-ibar': 'العبر للذهبي وذيوله',
    'al-ihata': 'الإحاطة لابن الخطيب',
    'rihlat-ibn-battuta': 'رحلة ابن بطوطة',
    'mawrid-al-latafa': 'مورد اللطافة لابن تغري بردي',
    'al-rawd-al-mitar': 'الروض المعطار للحميري',
    'husn-al-muhadara': 'حسن المحاضرة للسيوطي',
    'azhar-al-riyad': 'أزهار الرياض للمقري',
    'al-tamaddun-al-islami': 'تاريخ التمدن الإسلامي لجرجي زيدان',
    'tarikh-misr-al-hadith': 'تاريخ مصر الحديث لجرجي زيدان',
    'al-dawla-al-aliyya': 'تاريخ الدولة العلية لمحمد فريد',
    'nahr-al-dhahab': 'نهر الذهب للغزي',
    'misr-min-al-fath-al-uthmani': 'تاريخ مصر من الفتح العثماني للإسكندري وسليم حسن',
    'ghazawat-al-arab': 'تاريخ غزوات العرب لشكيب أرسلان',
    'taliqat-arslan': 'تعليقات شكيب أرسلان على ابن خلدون',
    'ghabir-al-andalus': 'غابر الأندلس وحاضرها لكرد علي',
    'duha-al-islam': 'ضحى الإسلام لأحمد أمين',
    'yawm-al-islam': 'يوم الإسلام لأحمد أمين',
    'tarikh-makka': 'تاريخ مكة للسباعي',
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
