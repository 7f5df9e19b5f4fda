import type { Href } from 'expo-router';
import { Await } from '@/components/ui/Await';
import { Message } from '@/components/ui/Message';
import { ScrollingContent } from '@/components/ui/Screen';
import { readQuery, type Query } from '@/lib/search/query';
import { searchResource } from '@/lib/search/searchResource';
import { searchStrings } from '@/strings/search';
import { Results } from './Results';

const PROBLEM_ICONS = { tooShort: 'search', tooLong: 'cut-outline', latin: 'language-outline' } as const;

function refusalOf({ problem, exceeded }: Query) {
  if (problem) return { icon: PROBLEM_ICONS[problem], ...searchStrings.problems[problem] };
  if (!exceeded) return undefined;
  const { outOfRange } = searchStrings;
  const hint = typeof exceeded === 'string' ? outOfRange[exceeded] : outOfRange.ayah(exceeded.name, exceeded.ayahCount);
  return { icon: 'help-circle-outline' as const, title: outOfRange.title, hint };
}

/** What was found for the typed text, or why it cannot be looked for. */
export function Answer({ typed, onOpen }: { typed: string; onOpen: (link: Href) => void }) {
  const query = readQuery(typed);
  const refusal = refusalOf(query);
  if (refusal) {
    return (
      <ScrollingContent>
        <Message {...refusal} />
      </ScrollingContent>
    );
  }
  return (
    <Await resource={searchResource}>
      {(data) => <Results {...data} typed={typed} query={query} onOpen={onOpen} />}
    </Await>
  );
}
