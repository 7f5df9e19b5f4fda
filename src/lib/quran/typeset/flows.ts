import { indexOfSpan, itemAt } from '@/lib/content/itemAt';
import { AYAH_COUNT, pageOf, pageStarts, refOf, surahs, type AyahId } from '../structure';
import { setParagraph, type Alignment, type Typesetting } from './line';
import { ayahOfWord, firstWordOf, type WordId } from './mushaf';
import { lineHeightAt, lineRow, pageEnd, surahOpening, type Row } from './rows';

/** The whole Quran as a column of blocks, each laid out only when it is first asked for. */
export interface Flow {
  typesetting: Typesetting;
  blockCount: number;
  blockOf(word: WordId): number;
  rowsOf(block: number): Row[];
  /** The height of all that comes before a block, estimated without laying any of it out. */
  roughHeightAbove(block: number): number;
}

// A paragraph is one surah's part of one page. Al-Fatiha's basmala stands alone, as every other does.
const paragraphStarts = [...new Set([1, ...pageStarts, ...surahs.map(({ firstAyah }) => firstAyah)])].sort(
  (a, b) => a - b,
);

const startsSurah = (id: AyahId) => id === AYAH_COUNT || refOf(id).ayah === 1;
const startsPage = (id: AyahId) => id === AYAH_COUNT || pageOf(id) !== pageOf(id - 1);

/** The ayat `first` up to `next`, with the heading before them and the page's end after them where those belong. */
function blockRows(
  typesetting: Typesetting,
  first: AyahId,
  next: AyahId,
  lastLine: Alignment,
  notes: Row[] = [],
): Row[] {
  const { mushaf, fontSize } = typesetting;
  const from = firstWordOf(mushaf, first);
  const to = firstWordOf(mushaf, next);
  const height = lineHeightAt(fontSize);
  return [
    ...(startsSurah(first) ? surahOpening(refOf(first).surah, from, fontSize) : []),
    ...setParagraph(typesetting, from, to, lastLine).map((line, at) => lineRow(line, `${first} ${at}`, height)),
    ...notes,
    ...(startsPage(next) ? [pageEnd(pageOf(first), Math.min(to, mushaf.widths.length - 1))] : []),
  ];
}

// A word's share of a line, in em, with its gap and its share of headings and page ends.
const MEAN_WORD_ROOM = 2.07;

const roughLinesHeight = ({ mushaf, fontSize, width }: Typesetting, ayat: number) =>
  Math.round((firstWordOf(mushaf, ayat) * MEAN_WORD_ROOM * fontSize) / width) * lineHeightAt(fontSize);

export function flowingText(typesetting: Typesetting): Flow {
  const blocks = new Map<number, Row[]>();
  return {
    typesetting,
    blockCount: paragraphStarts.length,
    blockOf: (word) => indexOfSpan(paragraphStarts, ayahOfWord(typesetting.mushaf, word)),
    roughHeightAbove: (block) => roughLinesHeight(typesetting, itemAt(paragraphStarts, block)),
    rowsOf(block) {
      let rows = blocks.get(block);
      if (!rows) {
        const next = paragraphStarts[block + 1] ?? AYAH_COUNT;
        const lastLine = block === 0 || startsSurah(next) ? 'center' : 'justify';
        blocks.set(block, (rows = blockRows(typesetting, itemAt(paragraphStarts, block), next, lastLine)));
      }
      return rows;
    },
  };
}

// Notes are ordinary text, whose height is known only once it has been drawn.
const UNMEASURED_NOTES_HEIGHT = 240;

/** One block an ayah. `noteHeights` holds the heights measured so far, and may change. */
export function ayahByAyah(typesetting: Typesetting, noteHeights: ReadonlyMap<AyahId, number>): Flow {
  const blocks = new Map<AyahId, { notesHeight: number; rows: Row[] }>();
  return {
    typesetting,
    blockCount: AYAH_COUNT,
    blockOf: (word) => ayahOfWord(typesetting.mushaf, word),
    roughHeightAbove: (ayah) => roughLinesHeight(typesetting, ayah) + ayah * UNMEASURED_NOTES_HEIGHT,
    rowsOf(ayah) {
      const height = noteHeights.get(ayah) ?? UNMEASURED_NOTES_HEIGHT;
      let block = blocks.get(ayah);
      if (block?.notesHeight !== height) {
        const notes: Row = {
          kind: 'notes',
          key: `notes ${ayah}`,
          height,
          word: firstWordOf(typesetting.mushaf, ayah),
          ayah,
        };
        blocks.set(
          ayah,
          (block = { notesHeight: height, rows: blockRows(typesetting, ayah, ayah + 1, 'start', [notes]) }),
        );
      }
      return block.rows;
    },
  };
}
