import { useEffect, useState } from 'react';
import { readContent } from '@/lib/content/files';
import type { HadithQuery } from './query';
import { searchHadith, type SearchProgress } from './search';

interface Outcome extends SearchProgress {
  /** What these hits answer. The last query's hits stay until the next one has some. */
  query: HadithQuery;
  failed?: boolean;
}

/** Searches as the query changes, and cancels the search before. */
export function useHadithSearch(query: HadithQuery) {
  const [outcome, setOutcome] = useState<Outcome>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const signal = { aborted: false };
    const report = (progress: SearchProgress) => setOutcome({ ...progress, query });
    searchHadith(query, { read: readContent, report, signal }).catch(() => {
      if (!signal.aborted) setOutcome({ query, hits: [], done: true, failed: true });
    });
    return () => {
      signal.aborted = true;
    };
  }, [query, attempt]);

  const settled = outcome?.query === query && outcome.done;
  return {
    hits: outcome?.hits ?? [],
    words: outcome && 'words' in outcome.query ? outcome.query.words : [],
    searching: !settled,
    failed: settled && outcome.failed === true,
    retry: () => {
      setOutcome(undefined);
      setAttempt(attempt + 1);
    },
  };
}
