import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { pageOf, surahs } from '../structure';
import { flowingText } from './flows';
import { placeWords } from './line';
import { fitPrintedPage } from './printedPage';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const source = readJson('node_modules/@ghoran/text/json/quran-text-hafs.json');
const mushaf = {
  ...readJson('assets/content/quran_widths.content'),
  text: readJson('assets/content/quran_text.content'),
};

const numbers = surahs.flatMap(({ ayahCount }) =>
  Array.from({ length: ayahCount }, (_, at) => (at + 1).toLocaleString('ar-EG')),
);
const tokens = (text) => text.split(/[ \u00a0]/);
const everyToken = source.flatMap((ayah, id) => [...tokens(ayah), numbers[id]]);

const linesOf = (typesetting, rows) =>
  rows.filter((row) => row.kind === 'line').map(({ line }) => placeWords(typesetting, line));
const piecesIn = (runs) => runs.flatMap((run) => run.pieces);
const gapsIn = (pieces) => pieces.slice(1).map(({ start }, at) => start - pieces[at].start - pieces[at].width);
const isMisplaced = (pieces, width) =>
  pieces.some((piece) => piece.start < -0.01 || piece.start + piece.width > width + 0.01) ||
  gapsIn(pieces).some((gap) => gap <= 0);
const firstWrongToken = (pieces) => {
  const drawn = pieces.flatMap(({ text }) => tokens(text));
  return drawn.length === everyToken.length ? drawn.findIndex((token, at) => token !== everyToken[at]) : 'count';
};

function flowingLines(fontSize, screenWidth) {
  const flow = flowingText({ mushaf, fontSize, width: screenWidth - 32 });
  return Array.from({ length: flow.blockCount }, (_, block) =>
    linesOf(flow.typesetting, flow.rowsOf(block)).map(piecesIn),
  ).flat();
}

describe.each([18, 26, 40])('flowing text at %i pt', (fontSize) => {
  test.each([320, 390, 768])('holds every word once, in order, within %i px', (screenWidth) => {
    const lines = flowingLines(fontSize, screenWidth);
    expect(firstWrongToken(lines.flat())).toBe(-1);
    expect(lines.filter((pieces) => isMisplaced(pieces, screenWidth - 32))).toEqual([]);
    expect(lines.filter(([first]) => /^[٠-٩]/.test(first.text))).toEqual([]);
  });
});

test('95% of word gaps are at most 0.65 em at 26 pt and 390 px', () => {
  const gaps = flowingLines(26, 390)
    .flatMap(gapsIn)
    .sort((a, b) => a - b);
  expect(gaps[Math.floor(gaps.length * 0.95)] / 26).toBeLessThanOrEqual(0.65);
});

test('the 604 printed pages hold every word once, in order, on its own page', () => {
  const print = readJson('assets/content/quran_print.content');
  const pieces = [];
  for (let page = 1; page <= 604; page++) {
    const { typesetting, rows } = fitPrintedPage(mushaf, print, page, { width: 358, height: 740 });
    const lines = linesOf(typesetting, rows);
    expect(rows).toHaveLength(page <= 2 ? 8 : 15);
    expect([...new Set(lines.flat().map(({ ayah }) => pageOf(ayah)))]).toEqual([page]);
    expect(lines.filter((runs) => isMisplaced(piecesIn(runs), 358))).toEqual([]);
    pieces.push(...lines.flatMap(piecesIn));
  }
  expect(firstWrongToken(pieces)).toBe(-1);
});

test('the font has a glyph for every character that is shown', () => {
  // HarfBuzz is an ES module with top-level await, which Jest cannot load.
  const listCodePoints = `
    import { readFileSync } from 'node:fs';
    import { Blob, Face } from 'harfbuzzjs';
    const font = new Uint8Array(readFileSync('assets/content/quran_font.ttf')).buffer;
    console.log(JSON.stringify([...new Face(new Blob(font)).collectUnicodes()]));`;
  const inFont = JSON.parse(
    execFileSync(process.execPath, ['--input-type=module', '-e', listCodePoints], { encoding: 'utf8' }),
  );
  const shown = [...new Set([...source, ...numbers].join(' '))];
  expect(shown.filter((character) => !inFont.includes(character.codePointAt(0)))).toEqual([]);
});
