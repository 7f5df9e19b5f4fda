import { arabicDigits } from '@/lib/arabic/digits';
import { itemAt } from '@/lib/content/itemAt';
import { dateParts, type DateKey } from '@/lib/time/dateKey';

const WEEKDAYS = ['الأحد', 'الاثنين', 'الثلاثاء', 'الأربعاء', 'الخميس', 'الجمعة', 'السبت'];

export const MONTHS = 'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر'.split(' ');

export const weekdayName = (date: DateKey) => itemAt(WEEKDAYS, dateParts(date).weekday);

/** «٦ يناير» */
export function dayAndMonth(date: DateKey): string {
  const { day, month } = dateParts(date);
  return `${arabicDigits(day)} ${itemAt(MONTHS, month - 1)}`;
}

/** «٦ يناير ٢٠٢٧» */
export const fullDate = (date: DateKey) => `${dayAndMonth(date)} ${arabicDigits(dateParts(date).year)}`;
