import type { Href } from 'expo-router';
import { useState } from 'react';
import { Message } from '@/components/ui/Message';
import { ScrollingContent } from '@/components/ui/Screen';
import type { Surah } from '@/lib/quran/structure';
import type { MushafText } from '@/lib/quran/words';
import type { Query } from '@/lib/search/query';
import { hitsToShow, search } from '@/lib/search/search';
import type { SearchIndex } from '@/lib/search/searchIndex';
import { searchStrings } from '@/strings/search';
import { HitList } from './HitList';
import { ResultsBar } from './ResultsBar';
import { SurahFilter } from './SurahFilter';

interface ResultsProps {
  index: SearchIndex;
  text: MushafText;
  typed: string;
  query: Query;
  onOpen: (link: Href) => void;
}

interface Narrowing {
  /** It lapses when the query changes, so that a forgotten filter never hides hits. */
  typed: string;
  surah?: Surah;
  choosing?: boolean;
}

export function Results({ index, text, typed, query, onOpen }: ResultsProps) {
  const [narrowing, setNarrowing] = useState<Narrowing>();
  const { surah, choosing = false } = narrowing?.typed === typed ? narrowing : {};
  const results = search(index, query);
  const hits = hitsToShow(results, surah);
  const total = surah ? hits.length : results.ayat.length;
  const toggleChoosing = () => setNarrowing({ typed, surah, choosing: !choosing });

  if (total + query.places.length === 0) {
    return (
      <ScrollingContent>
        <Message icon="search" {...searchStrings.nothingFound} />
      </ScrollingContent>
    );
  }
  return (
    <>
      {total > 0 && (
        <ResultsBar
          shown={hits.length}
          total={total}
          surah={surah}
          choosing={choosing}
          onToggle={results.ayat.length > 1 && query.phrase.length > 0 ? toggleChoosing : undefined}
        />
      )}
      {choosing ? (
        <SurahFilter results={results} chosen={surah} onChoose={(chosen) => setNarrowing({ typed, surah: chosen })} />
      ) : (
        <HitList
          text={text}
          typed={typed}
          places={surah ? [] : query.places}
          hits={hits}
          onOpen={onOpen}
          onSeeMore={hits.length < total ? toggleChoosing : undefined}
        />
      )}
    </>
  );
}
