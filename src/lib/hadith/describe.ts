import { arabicDigits } from '@/lib/arabic/digits';
import { itemAt } from '@/lib/content/itemAt';
import { common } from '@/strings/common';
import { hadithStrings } from '@/strings/hadith';
import { needsGrade, type Collection, type Hadith } from './collections';

/** Muslim's introduction numbers most of its reports apart from the rest of the book. */
export const INTRODUCTION_PREFIX = 'intro';

function numberLabel(number: string): string {
  if (number.startsWith(INTRODUCTION_PREFIX)) {
    return hadithStrings.inIntroduction(arabicDigits(number.slice(INTRODUCTION_PREFIX.length)));
  }
  const letters = [...number.replace(/\d/g, '')].map((letter) =>
    itemAt(hadithStrings.abjad, parseInt(letter, 36) - 10),
  );
  return [arabicDigits(parseInt(number, 10)), ...letters].join('\u00a0');
}

/** «صحيح مسلم ٥٢٠ أ» */
export const hadithReference = (collection: Collection, numbers: readonly string[]): string =>
  `${hadithStrings.collections[collection].title} ${common.facts(...numbers.map(numberLabel))}`.trim();

/** The grade and its author, or that the source has none where one is needed. */
export function gradeLine(collection: Collection, { grades }: Hadith): string | undefined {
  if (grades) return common.facts(...grades.map(hadithStrings.grade));
  return needsGrade(collection) ? hadithStrings.ungraded : undefined;
}

/** A hadith as it is copied and shared: never without its reference and its grade. */
export const hadithQuotation = (collection: Collection, hadith: Hadith): string =>
  [hadith.text, `[${hadithReference(collection, hadith.numbers)}]`, gradeLine(collection, hadith)]
    .filter(Boolean)
    .join('\n');
