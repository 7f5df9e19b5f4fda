import { arabicDigits } from '@/lib/arabic/digits';

export const numberText = {
  save: 'حفظ',
  range: (max: number) => `عدد من ١ إلى ${arabicDigits(max)}`,
  outOfRange: (max: number) => `اكتب عددًا صحيحًا من ١ إلى ${arabicDigits(max)}.`,
};
