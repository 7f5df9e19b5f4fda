import { foldArabic } from '@/lib/arabic/fold';

export const HAMZA = 'ء';

// A hamza mark with its seat, which in the mushaf may be a tatweel or nothing. Vowel marks can stand between them.
const SEATED_HAMZA = /(?:[اويىیےـ][\u064b-\u0653\u0670]*)?[\u0654\u0655\u0674]/g;

/** Folds like `foldArabic`, but every hamza becomes ء, so that رءوف and رؤوف are one word while نار and نور stay two. */
export const foldKeepingHamza = (text: string): string =>
  foldArabic(text.normalize('NFKD').replace(SEATED_HAMZA, HAMZA));

/** Writes out the mushaf's small alif, so that كِتَٰب is read as كتاب and not as كتب. */
export const withAlifsWrittenOut = (text: string): string => text.replace(/[وى]?\u0670/g, 'ا');
