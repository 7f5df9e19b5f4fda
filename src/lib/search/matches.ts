import { AYAH_COUNT, type AyahId } from '@/lib/quran/structure';
import { NOWHERE, type Position, type SearchIndex, type Term } from './searchIndex';

/** How well words match. Higher is better, and 0 is not at all. */
export const GRADE = { anyOrder: 1, acrossAyat: 2, loose: 3, attached: 4, whole: 5 } as const;
export type Grade = (typeof GRADE)[keyof typeof GRADE];

/** A run of words, both ends included. */
export interface Span {
  first: Position;
  last: Position;
}

/** The best grade of every word and ayah. Flat arrays, since two letters can match twenty thousand words. */
export interface Matches {
  wordGrades: Uint8Array;
  ayahGrades: Uint8Array;
  /** How many ayat have a grade. */
  count: number;
  best: number;
  /** How many of those ayat were matched only by forgiving a slip. */
  guessed: number;
  /** Matches that run on into the next ayah. They are set aside, and used only if no single ayah matches. */
  overruns: Span[];
}

export const noMatches = (index: SearchIndex): Matches => ({
  wordGrades: new Uint8Array(index.text.length),
  ayahGrades: new Uint8Array(AYAH_COUNT),
  count: 0,
  best: 0,
  guessed: 0,
  overruns: [],
});

/** Grades a word, and with `chain` every later word that it links to. */
function raise(index: SearchIndex, matches: Matches, from: Position, grade: Grade, chain?: Int32Array) {
  const { ayahAt } = index;
  const { wordGrades, ayahGrades } = matches;
  if (grade <= (wordGrades[from] ?? 0)) return;
  if (grade > matches.best) matches.best = grade;
  for (let position = from; position !== NOWHERE; position = chain?.[position] ?? NOWHERE) {
    wordGrades[position] = grade;
    const ayah = ayahAt[position] ?? 0;
    const before = ayahGrades[ayah] ?? 0;
    if (before >= grade) continue;
    if (before === 0) matches.count++;
    ayahGrades[ayah] = grade;
  }
}

export const gradeTerm = (index: SearchIndex, matches: Matches, term: Term, grade: Grade) =>
  raise(index, matches, index.firstPosition[term] ?? NOWHERE, grade, index.nextPosition);

export function gradeWords(index: SearchIndex, matches: Matches, { first, last }: Span, grade: Grade) {
  for (let position = first; position <= last; position++) raise(index, matches, position, grade);
}

export const isWithinAyah = ({ ayahAt }: SearchIndex, { first, last }: Span) => ayahAt[first] === ayahAt[last];

export function addMatch(index: SearchIndex, matches: Matches, span: Span, grade: Grade) {
  if (isWithinAyah(index, span)) gradeWords(index, matches, span, grade);
  else matches.overruns.push(span);
}

/** The ayat that match, best grade first and in mushaf order within a grade. */
export function ayatOf({ ayahGrades, best }: Matches): AyahId[] {
  const ayat: AyahId[] = [];
  for (let grade = best; grade > 0; grade--) {
    for (let at = ayahGrades.indexOf(grade); at >= 0; at = ayahGrades.indexOf(grade, at + 1)) ayat.push(at);
  }
  return ayat;
}

/** The positions of an ayah's words that have at least this grade. */
export function matchedPositions(index: SearchIndex, { wordGrades }: Matches, ayah: AyahId, least: number): Position[] {
  const positions: Position[] = [];
  const end = index.ayahStarts[ayah + 1] ?? 0;
  for (let position = index.ayahStarts[ayah] ?? 0; position < end; position++) {
    if ((wordGrades[position] ?? 0) >= least) positions.push(position);
  }
  return positions;
}
