import { counted, type CountedNoun } from '@/lib/arabic/plural';
import { common } from './common';
import { nouns } from './nouns';

const DHIKR: CountedNoun = { one: 'ذكر واحد', two: 'ذكران', few: 'أذكار', many: 'ذكرًا', other: 'ذكر' };
const CHAPTER: CountedNoun = { one: 'باب واحد', two: 'بابان', few: 'أبواب', many: 'بابًا', other: 'باب' };

export const adhkarText = {
  search: 'ابحث في الأذكار والأدعية',
  noHits: { title: 'لا توجد نتائج', hint: 'جرّب كلمة أخرى، مثل «السفر» أو «المطر».' },
  byOccasion: 'الأدعية والأذكار بحسب المناسبة',
  credit: 'من كتاب «حصن المسلم» لسعيد بن علي بن وهف القحطاني.',
  adhkarCount: (count: number) => counted(count, DHIKR),
  chapterCount: (count: number) => counted(count, CHAPTER),
  doneToday: 'تمّت اليوم',
  target: (target: number) => `التكرار: ${counted(target, nouns.time)}`,
  source: (source: string) => `المصدر: ${source}`,
  counter: (count: number, target: number) => `عدّاد الذكر، ${common.outOf(count, target)}`,
  progress: 'ما تمّ من أذكار الباب',
  finished: 'أتممت أذكار هذا الباب. تقبّل الله منك.',
  restart: 'ابدأ العدّ من جديد',
  restarted: 'بدأ العدّ من جديد',
};
