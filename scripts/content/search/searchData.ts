import { foldArabic } from '@/lib/arabic/fold';
import type { SearchData, Term } from '@/lib/search/searchIndex';
import { buildSkeleton } from '@/lib/search/skeleton';
import { foldKeepingHamza } from '@/lib/search/spelling';
import { buildTrie } from '@/lib/search/trie';
import type { AlignedWord } from './alignSpellings';

// A noun's open ت follows a fatha and takes a vowel, as in رَحۡمَتَ. That of كَانَتۡ or أَنتَ does not.
const OPEN_FEMININE_ENDING = /\u064e\u0651?ت[\u064b-\u0650\u0656\u0657\u065e][\u06d6-\u06ed]*$/;

const joined = (spelling: string) => spelling.replaceAll(' ', '');
const distinct = (spellings: string[]) => [...new Set(spellings)];

/** The spellings that count as the word itself, the standard one first. */
function exactSpellings({ standard, mushaf }: AlignedWord): string[] {
  return distinct([standard, mushaf, joined(standard), standard.replace(/يء$/, 'ئ')].map(foldArabic));
}

/** The spellings that looser matching accepts without counting a slip. */
function looseSpellings(word: AlignedWord): string[] {
  const { standard, mushaf } = word;
  const spellings = [...exactSpellings(word), foldKeepingHamza(standard), foldKeepingHamza(mushaf)].map(joined);
  const isFeminine = standard.endsWith('ة') || OPEN_FEMININE_ENDING.test(mushaf);
  const endings = isFeminine ? ['ه', 'ت'] : [];
  return distinct([...spellings, ...endings.flatMap((ending) => spellings.map((stem) => stem.slice(0, -1) + ending))]);
}

export function buildSearchData(ayat: AlignedWord[][]): SearchData {
  const terms = new Map<string, { term: Term; exact: string[]; loose: string[] }>();
  const termsByWriting = new Map<string, Term>();

  function termOf(word: AlignedWord): Term {
    const [exact, loose] = [exactSpellings(word), looseSpellings(word)];
    const key = [...exact, ...loose].join();
    const entry = terms.get(key) ?? { term: terms.size, exact, loose };
    terms.set(key, entry);
    return entry.term;
  }

  const text = ayat.flat().map((word) => {
    const writing = `${word.mushaf} ${word.standard}`;
    const term = termsByWriting.get(writing) ?? termOf(word);
    termsByWriting.set(writing, term);
    return term;
  });

  let wordsSoFar = 0;
  const entries = [...terms.values()];
  return {
    spellings: entries.map(({ exact }) => exact.map((spelling) => `${spelling} `)),
    text,
    ayahStarts: [0, ...ayat.map((words) => (wordsSoFar += words.length))],
    trie: buildTrie(entries.flatMap(({ term, loose }) => loose.map((spelling) => [spelling, term] as const))),
    skeleton: buildSkeleton(ayat.map((words) => foldArabic(words.map(({ standard }) => standard).join(' ')))),
  };
}
