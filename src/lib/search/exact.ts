import { addMatch, GRADE, gradeTerm, type Grade, type Matches } from './matches';
import { forEachPosition, NOWHERE, type Lexicon, type Position, type SearchIndex } from './searchIndex';
import type { Scope } from './skeleton';

/** Whether the standard spelling has this folded word, with nothing attached. */
export const isStandardWord = (index: SearchIndex, word: string) => index.standardSpellings.has(`${word} `);

/** Grades every word that is, or contains, `word`. */
export function matchWord(index: SearchIndex, matches: Matches, word: string, { text, termAt }: Lexicon) {
  for (let at = text.indexOf(word); at >= 0; at = text.indexOf(word, at + 1)) {
    const whole = text[at - 1] === ' ' && text[at + word.length] === ' ';
    gradeTerm(index, matches, termAt[at] ?? 0, whole ? GRADE.whole : GRADE.attached);
  }
}

/** Grades every run of words that reads as `words`, each in either spelling. Only its two ends may be parts of words. */
export function matchPhrase(index: SearchIndex, matches: Matches, scope: Scope, words: readonly string[]) {
  const { spellings, text } = index;
  const phrase = `${words.join(' ')} `;

  /** Reads `rest` of the phrase from the word at `position`, which is spelt in one of these `ways`. */
  function follow(first: Position, position: Position, ways: readonly string[], rest: string, grade: Grade) {
    for (let way = 0; way < ways.length; way++) {
      const spelling = ways[way] ?? '';
      if (spelling[0] !== rest[0]) continue;
      if (spelling.length < rest.length) {
        if (!rest.startsWith(spelling)) continue;
        return follow(first, position + 1, waysAt(position + 1), rest.slice(spelling.length), grade);
      }
      if (spelling.startsWith(rest)) addMatch(index, matches, { first, last: position }, grade);
      else if (spelling.startsWith(rest.trimEnd())) addMatch(index, matches, { first, last: position }, GRADE.attached);
    }
  }
  const waysAt = (position: Position) => spellings[text[position] ?? NOWHERE] ?? [];

  const opening = `${words[0]} `;
  for (const { text: lines, termAt } of [index.standard, index.other]) {
    for (let at = lines.indexOf(opening); at >= 0; at = lines.indexOf(opening, at + 1)) {
      const head = [lines.slice(at, lines.indexOf('\n', at))];
      const grade = lines[at - 1] === ' ' ? GRADE.whole : GRADE.attached;
      forEachPosition(index, scope, termAt[at] ?? 0, (position) => follow(position, position, head, phrase, grade));
    }
  }
}
