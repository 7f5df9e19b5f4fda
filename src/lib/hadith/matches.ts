import { foldArabic } from '@/lib/arabic/fold';

export interface Run {
  text: string;
  matched: boolean;
}

const WORDS_BEFORE_MATCH = 5;
const EXCERPT_WORDS = 24;

/** The text's words, marked where the folded `words` run together or, failing that, wherever one of them is. */
export function markWords(text: string, words: readonly string[]): Run[] {
  const tokens = text.split(' ');
  if (words.length === 0) return tokens.map((token) => ({ text: token, matched: false }));

  let folded = '';
  const spans = tokens.map((token) => {
    const word = foldArabic(token);
    const start = folded.length;
    if (word) folded += `${word} `;
    return { token, start, end: start + word.length };
  });

  const phrase = words.join(' ');
  const found: [start: number, end: number][] = [];
  for (const needle of folded.includes(phrase) ? [phrase] : words) {
    for (let at = folded.indexOf(needle); at >= 0; at = folded.indexOf(needle, at + needle.length)) {
      found.push([at, at + needle.length]);
    }
  }
  return spans.map(({ token, start, end }) => ({
    text: token,
    matched: found.some(([from, to]) => from < end && start < to),
  }));
}

/** A few lines around the first match. With none, it starts at the quoted words, past the chain of narrators. */
export function excerptOf(words: Run[]): Run[] {
  const match = words.findIndex(({ matched }) => matched);
  const anchor = match >= 0 ? match : words.findIndex(({ text }) => /["“«]/.test(text));
  const start = Math.max(0, anchor - WORDS_BEFORE_MATCH);
  const end = start + EXCERPT_WORDS;
  const cut = (isCut: boolean) => (isCut ? [{ text: '…', matched: false }] : []);
  return [...cut(start > 0), ...words.slice(start, end), ...cut(end < words.length)];
}

/** Joins words into as few runs as their marks allow. */
export function joinRuns(words: Run[]): Run[] {
  const runs: Run[] = [];
  const append = (text: string, matched: boolean) => {
    const last = runs.at(-1);
    if (last?.matched === matched) last.text += text;
    else runs.push({ text, matched });
  };
  words.forEach(({ text, matched }, at) => {
    if (at > 0) append(' ', matched && words[at - 1]?.matched === true);
    append(text, matched);
  });
  return runs;
}
