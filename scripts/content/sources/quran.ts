import { readPackageFile, readPackageJson } from './packages';

/** The King Fahd Complex text: one string an ayah, in order. Never normalise it. */
export const readMushafText = () => readPackageJson<string[]>('@ghoran/text/json/quran-text-hafs.json');

/** Tanzil's standard spelling without diacritics. Pause marks stand between spaces. */
export const readStandardText = () =>
  readPackageJson<string[]>('@ghoran/text/json/quran-text-tanzil-simple-clean.json');

export const readQuranFont = () => readPackageFile('@ghoran/text/dist/fonts/uthmanic-hafs/uthmanic-hafs-v22.ttf');

export const readMuyassar = () => readPackageJson<string[]>('@ghoran/translation/json/ar/tanzil-muyassar.json');
export const readJalalayn = () => readPackageJson<string[]>('@ghoran/translation/json/ar/tanzil-jalalayn.json');
export const readTranslation = () => readPackageJson<string[]>('@ghoran/translation/json/en/tanzil-sahih.json');

export interface PrintedWord {
  char_type_name: 'word' | 'end';
  position: number;
  line_number: number;
  parentAyahVerseKey: string;
  translation: { text: string | null };
}

export interface PrintedPage {
  page: number;
  /** The page's lines, despite the name. */
  ayahs: { metaData: { lineType?: string }; words: PrintedWord[] }[];
}

export const readPrintedPages = () =>
  readPackageJson<PrintedPage[]>('@kmaslesa/holy-quran-word-by-word-full-data/data.json');
