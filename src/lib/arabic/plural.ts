import { arabicDigits } from './digits';

/** A noun in each form that Arabic counting needs. */
export interface CountedNoun {
  /** آية واحدة */
  one: string;
  /** آيتان */
  two: string;
  /** ٣ آيات */
  few: string;
  /** ١١ آية، ١١ يومًا */
  many: string;
  /** ١٠٠ آية، ١٠٠ يوم */
  other: string;
}

export function counted(count: number, noun: CountedNoun): string {
  if (count === 1) return noun.one;
  if (count === 2) return noun.two;
  const lastTwoDigits = count % 100;
  const form = lastTwoDigits >= 11 ? noun.many : lastTwoDigits >= 3 ? noun.few : noun.other;
  return `${arabicDigits(count)} ${form}`;
}
