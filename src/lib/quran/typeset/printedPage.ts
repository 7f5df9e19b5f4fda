import { itemAt } from '@/lib/content/itemAt';
import { refOf } from '../structure';
import { TIGHTEST_GAP } from './breakLines';
import { piecesOf, type Line, type Typesetting } from './line';
import { ayahOfWord, firstWordOf, UNITS_PER_EM, type Mushaf, type WordId } from './mushaf';
import { lineRow, type Row } from './rows';

/** A printed line: a heading, a basmala, or its number of words, negative if its last ayah's number is carried over. */
export type PrintedLine = 'heading' | 'basmala' | number;

/** The Madinah mushaf's own line breaks, by page. */
export type PrintedLines = { firstWord: WordId; lines: PrintedLine[] }[];

interface PrintedPage {
  typesetting: Typesetting;
  rows: Row[];
}

const TIGHTEST_LEADING = 1.9;
const LOOSEST_LEADING = 2.5;
// In a window too short for this size, the page fits the width alone and scrolls.
const SMALLEST_FITTED_FONT = 13;
const LARGEST_SCROLLING_FONT = 28;
// A surah's last line is centred when it would fill less than this share of the measure.
const SHORT_LINE = 0.7;

function lineWidth(mushaf: Mushaf, line: Line, gap: number): number {
  const pieces = piecesOf(mushaf, line);
  return (pieces.reduce((sum, { width }) => sum + width, 0) + (pieces.length - 1) * gap * mushaf.space) / UNITS_PER_EM;
}

function unsizedRows(mushaf: Mushaf, { firstWord, lines }: PrintedLines[number]): Row[] {
  let word = firstWord;
  let opensWithNumber = false;
  return lines.map((printed, at) => {
    if (typeof printed === 'string') {
      return {
        kind: printed,
        key: `${firstWord} ${at}`,
        height: 0,
        word,
        surah: refOf(ayahOfWord(mushaf, word)).surah,
      };
    }
    const line: Line = {
      from: word,
      to: word + Math.abs(printed),
      alignment: 'justify',
      opensWithNumber,
      defersNumber: printed < 0,
    };
    word = line.to;
    opensWithNumber = printed < 0;
    return lineRow(line, `${firstWord} ${at}`, 0);
  });
}

function endsSurah(mushaf: Mushaf, { to }: Line): boolean {
  const next = ayahOfWord(mushaf, to);
  return to === mushaf.widths.length || (firstWordOf(mushaf, next) === to && refOf(next).ayah === 1);
}

/** A page with its printed breaks, in the largest font at which it fits `room`. */
export function fitPrintedPage(
  mushaf: Mushaf,
  print: PrintedLines,
  page: number,
  room: { width: number; height: number },
): PrintedPage {
  const rows = unsizedRows(mushaf, itemAt(print, page - 1));
  const lines = rows.flatMap((row) => (row.kind === 'line' ? row.line : []));
  const centred = page <= 2;
  const widest = Math.max(...lines.map((line) => lineWidth(mushaf, line, centred ? 1 : TIGHTEST_GAP)));

  const fitsHeight = room.height / rows.length / TIGHTEST_LEADING;
  const limit = fitsHeight < SMALLEST_FITTED_FONT ? LARGEST_SCROLLING_FONT : fitsHeight;
  const fontSize = Math.floor(Math.min(room.width / widest, limit) * 10) / 10;
  const width = Math.min(room.width, fontSize * (widest + 1));
  const height = Math.max(fontSize * TIGHTEST_LEADING, Math.min(room.height / rows.length, fontSize * LOOSEST_LEADING));

  for (const line of lines) {
    const short = endsSurah(mushaf, line) && lineWidth(mushaf, line, 1) * fontSize < width * SHORT_LINE;
    if (centred || short) line.alignment = 'center';
  }
  return { typesetting: { mushaf, fontSize, width }, rows: rows.map((row) => ({ ...row, height })) };
}
