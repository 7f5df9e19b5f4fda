const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

export function arabicDigits(value: number | string): string {
  return String(value).replace(/[0-9]/g, (digit) => ARABIC_DIGITS.charAt(Number(digit)));
}

/** Parts the thousands from five digits up, where a run of dots for zeros cannot be counted by eye. */
export function groupedDigits(value: number): string {
  return arabicDigits(value < 10_000 ? value : String(value).replace(/\B(?=(\d{3})+$)/g, '٬'));
}

/** Turns Arabic-Indic and Persian digits into Latin ones. Both blocks start at a multiple of 16. */
export function latinDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** A whole number as people type it: any kind of digit, thousands separators, stray spaces and direction marks. */
export function parseWholeNumber(typed: string): number | undefined {
  const clean = latinDigits(typed)
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim();
  return /^(\d{1,15}|\d{1,3}([\s,٬،]\d{3}){1,4})$/.test(clean) ? Number(clean.replace(/\D/g, '')) : undefined;
}
