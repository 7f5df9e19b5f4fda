import { arabicDigits, groupedDigits } from '@/lib/arabic/digits';
import type { Phrase } from '@/lib/tracking/tasbih';

export const tasbihText = {
  title: 'المسبحة',
  phrases: {
    tasbih: 'سبحان الله',
    tahmid: 'الحمد لله',
    takbir: 'الله أكبر',
    tahlil: 'لا إله إلا الله',
    istighfar: 'أستغفر الله',
    hawqala: 'لا حول ولا قوة إلا بالله',
    bihamdih: 'سبحان الله وبحمده',
    salawat: 'اللهم صلِّ وسلِّم على محمد',
  } satisfies Record<Phrase, string>,
  phrase: 'الذكر',
  choosePhrase: 'اختر الذكر',
  target: 'هدف الدورة',
  today: 'اليوم',
  total: 'الإجمالي',
  ofTarget: (target: number) => `من ${groupedDigits(target)}`,
  rounds: (count: number) => `الدورات المكتملة: ${arabicDigits(count)}`,
  tapToCount: 'اضغط هنا للعدّ',
  reset: 'تصفير',
  resetToday: 'تصفير عدّ اليوم',
  undoReset: 'تراجع عن التصفير',
};
