import { Await } from '@/components/ui/Await';
import { AwaitScreen } from '@/components/ui/AwaitScreen';
import { NotFound } from '@/components/ui/NotFound';
import { Screen } from '@/components/ui/Screen';
import { chaptersOf, isQuran, type Chapter } from '@/lib/adhkar/chapters';
import { occasions } from '@/lib/adhkar/occasions';
import { measuredMushaf } from '@/lib/quran/typeset/loadMushaf';
import { common } from '@/strings/common';
import { ChapterCounters } from './ChapterCounters';

/** Waits for the Quran where it is quoted, so that no card changes height once shown. */
function ChapterBody({ chapter, openAt }: { chapter: Chapter; openAt?: number }) {
  const counters = (mushaf: readonly string[]) => <ChapterCounters chapter={chapter} mushaf={mushaf} openAt={openAt} />;
  const quotesQuran = chapter.adhkar.some(({ parts }) => parts.some(isQuran));
  return quotesQuran ? <Await resource={measuredMushaf}>{({ text }) => counters(text)}</Await> : counters([]);
}

/** `number` and `dhikr` are as the address gives them, from 1. */
export function ChapterScreen({ number, dhikr }: { number: string; dhikr?: string }) {
  const openAt = dhikr === undefined ? undefined : Number(dhikr) - 1;
  return (
    <AwaitScreen title={common.tabs.adhkar} parent="/adhkar" resource={occasions}>
      {(all) => {
        const chapter = chaptersOf(all).find((each) => String(each.number) === number);
        if (!chapter?.adhkar[openAt ?? 0]) return <NotFound />;
        return (
          <Screen title={chapter.title} parent="/adhkar" scrolls={false}>
            <ChapterBody key={`${number} ${dhikr}`} chapter={chapter} openAt={openAt} />
          </Screen>
        );
      }}
    </AwaitScreen>
  );
}
