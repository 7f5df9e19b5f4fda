import { groupedDigits } from '@/lib/arabic/digits';

export const numberText = {
  save: 'حفظ',
  range: (max: number) => `عدد من ١ إلى ${groupedDigits(max)}`,
  outOfRange: (max: number) => `اكتب عددًا صحيحًا من ١ إلى ${groupedDigits(max)}.`,
};
