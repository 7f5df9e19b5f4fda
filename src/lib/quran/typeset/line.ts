import { arabicDigits } from '@/lib/arabic/digits';
import { itemAt } from '@/lib/content/itemAt';
import { refOf, type AyahId } from '../structure';
import { drawnWordsOf } from '../words';
import { breakLines } from './breakLines';
import { ayahOfWord, firstWordOf, UNITS_PER_EM, type Mushaf, type WordId } from './mushaf';

/** `justify` fills the line. The others keep ordinary spaces, unless the line is nearly full anyway. */
export type Alignment = 'justify' | 'center' | 'start';

/** The words `from` up to, but not including, `to`. */
export interface Line {
  from: WordId;
  to: WordId;
  alignment: Alignment;
  /** In print only: the line opens with the previous ayah's number, or leaves its last one to the next line. */
  opensWithNumber?: boolean;
  defersNumber?: boolean;
}

export interface Typesetting {
  mushaf: Mushaf;
  fontSize: number;
  /** The width of a line, in points. */
  width: number;
}

/** A word with any sign or number that is attached to it. `start` is from the line's right edge, in points. */
export interface Piece {
  text: string;
  /** Its index in its ayah. */
  word: number;
  start: number;
  width: number;
}

/** One ayah's share of a line. */
export interface Run {
  ayah: AyahId;
  pieces: Piece[];
  start: number;
  width: number;
  /** Whether its last piece carries the ayah's number. */
  endsAyah: boolean;
}

const NEARLY_FULL = 0.88;
// Past this, in em, a line reads better centred than stretched.
const WIDEST_GAP = 2;

export function setParagraph(typesetting: Typesetting, from: WordId, to: WordId, lastLine: Alignment): Line[] {
  const { mushaf, fontSize, width } = typesetting;
  const ends = breakLines(mushaf, from, to, (width / fontSize) * UNITS_PER_EM, lastLine === 'justify');
  return ends.map((end, at) => ({ from: ends[at - 1] ?? from, to: end, alignment: end === to ? lastLine : 'justify' }));
}

/** A line's pieces in order, with widths still in the measurements' units. */
export function piecesOf(mushaf: Mushaf, line: Line): { ayah: AyahId; word: number; text: string; width: number }[] {
  const pieces = [];
  let ayah = ayahOfWord(mushaf, line.from);
  if (line.opensWithNumber) {
    const word = line.from - firstWordOf(mushaf, ayah - 1) - 1;
    pieces.push({ ayah: ayah - 1, word, text: arabicDigits(refOf(ayah - 1).ayah), width: mushaf.ornament });
  }

  for (let id = line.from; id < line.to; ayah++) {
    const first = firstWordOf(mushaf, ayah);
    const next = firstWordOf(mushaf, ayah + 1);
    const numbered = !(line.defersNumber && next === line.to);
    const texts = drawnWordsOf(mushaf.text, ayah, numbered);
    for (; id < Math.min(next, line.to); id++) {
      const withheld = !numbered && id === next - 1 ? mushaf.space + mushaf.ornament : 0;
      pieces.push({
        ayah,
        word: id - first,
        text: itemAt(texts, id - first),
        width: itemAt(mushaf.widths, id) - withheld,
      });
    }
  }
  return pieces;
}

/** Where every word of a line is drawn. */
export function placeWords({ mushaf, fontSize, width }: Typesetting, line: Line): Run[] {
  const scale = fontSize / UNITS_PER_EM;
  const pieces = piecesOf(mushaf, line);
  const gaps = pieces.length - 1;
  const ink = pieces.reduce((sum, piece) => sum + piece.width, 0) * scale;
  const space = mushaf.space * scale;

  const fills = line.alignment === 'justify' || ink + gaps * space > width * NEARLY_FULL;
  const gap = fills && gaps > 0 ? Math.min((width - ink) / gaps, WIDEST_GAP * fontSize) : space;
  let pen = line.alignment === 'start' ? 0 : (width - ink - gaps * gap) / 2;

  const runs: Run[] = [];
  for (const { ayah, word, text, width: units } of pieces) {
    let run = runs[runs.length - 1];
    if (run?.ayah !== ayah) runs.push((run = { ayah, pieces: [], start: pen, width: 0, endsAyah: false }));
    run.pieces.push({ text, word, start: pen, width: units * scale });
    run.width = pen + units * scale - run.start;
    run.endsAyah = /[٠-٩]$/.test(text);
    pen += units * scale + gap;
  }
  return runs;
}
