import { arabicDigits } from '@/lib/arabic/digits';
import { counted, type CountedNoun } from '@/lib/arabic/plural';
import { itemAt } from '@/lib/content/itemAt';
import { dateParts, type DateKey } from '@/lib/time/dateKey';
import type { GoalKind } from '@/lib/tracking/goals';
import type { Period } from '@/lib/tracking/history';
import { dayAndMonth, MONTHS, weekdayName } from './dates';
import { nouns } from './nouns';

export const WEEKDAY_LETTERS = ['ح', 'ن', 'ث', 'ر', 'خ', 'ج', 'س'];

const THOUSAND: CountedNoun = { one: 'ألف', two: 'ألفان', few: 'آلاف', many: 'ألفًا', other: 'ألف' };

const UNITS: Record<GoalKind, CountedNoun> = {
  prayers: { one: 'صلاة واحدة', two: 'صلاتان', few: 'صلوات', many: 'صلاة', other: 'صلاة' },
  pages: nouns.page,
  tasbih: { one: 'تسبيحة واحدة', two: 'تسبيحتان', few: 'تسبيحات', many: 'تسبيحة', other: 'تسبيحة' },
};

export const statsText = {
  title: 'الإحصاءات والأهداف',
  kinds: { prayers: 'الصلوات', pages: 'صفحات القرآن', tasbih: 'التسبيح' } satisfies Record<GoalKind, string>,
  amount: (kind: GoalKind, count: number) => counted(count, UNITS[kind]),
  today: 'اليوم',

  goals: 'الأهداف اليومية',
  goalOf: (name: string) => `هدف ${name}`,
  goalNote: 'يسري الهدف الجديد من اليوم، وتبقى الأيام الماضية على أهدافها.',

  period: 'فترة الرسم البياني',
  periods: { day: 'يومي', week: 'أسبوعي' } satisfies Record<Period, string>,
  nothingYet: {
    prayers: 'لا صلوات مسجّلة في هذه الفترة. سجّل صلواتك من الرئيسية.',
    pages: 'لا صفحات مقروءة في هذه الفترة. تُحتسب الصفحات وأنت تقرأ.',
    tasbih: 'لا تسبيح مسجّل في هذه الفترة. يُحتسب ما تعدّه في المسبحة.',
  } satisfies Record<GoalKind, string>,
  chartNote: 'الخط الأفقي هو الهدف، والعمود الأخضر بلغه. يبدأ الأسبوع يوم السبت.',
  barLabel: (period: Period, start: DateKey) =>
    period === 'day' ? itemAt(WEEKDAY_LETTERS, dateParts(start).weekday) : dayAndMonth(start).replace(' ', '\n'),
  barName: (period: Period, start: DateKey) =>
    `${period === 'day' ? weekdayName(start) : 'أسبوع'} ${dayAndMonth(start)}`,
  /** Short enough to stand under a bar. */
  barValue: (value: number) => (value < 10_000 ? arabicDigits(value) : counted(Math.floor(value / 1000), THOUSAND)),

  consistency: 'المواظبة',
  streak: (days: number) =>
    days === 0 ? 'حقّق هدفًا اليوم لتبدأ المواظبة' : `مواظبتك المتواصلة: ${counted(days, nouns.day)}`,
  countingStreak: 'مواظبتك المتواصلة: …',
  calendarNote: 'يُحتسب اليوم إذا تحقق فيه أي هدف، وكل نقطة هدف تحقق.',
  goalsMet: ['لم يتحقق هدف', 'تحقق هدف واحد', 'تحقق هدفان', 'تحققت الأهداف الثلاثة'],
  monthName(date: DateKey) {
    const { month, year } = dateParts(date);
    return `${itemAt(MONTHS, month - 1)} ${arabicDigits(year)}`;
  },
  previousMonth: 'الشهر السابق',
  nextMonth: 'الشهر التالي',
};
