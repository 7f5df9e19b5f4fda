import { AwaitScreen } from '@/components/ui/AwaitScreen';
import { Card } from '@/components/ui/Card';
import { NotFound } from '@/components/ui/NotFound';
import { Screen } from '@/components/ui/Screen';
import { occasions } from '@/lib/adhkar/occasions';
import { useToday } from '@/lib/time/useToday';
import { common } from '@/strings/common';
import { ChapterRow } from './ChapterRow';

export function OccasionScreen({ place }: { place: number }) {
  const date = useToday();
  return (
    <AwaitScreen title={common.tabs.adhkar} parent="/adhkar" resource={occasions}>
      {({ [place]: occasion }) =>
        occasion ? (
          <Screen title={occasion.title} parent="/adhkar">
            <Card>
              {occasion.chapters.map((chapter) => (
                <ChapterRow key={chapter.number} chapter={chapter} date={date} />
              ))}
            </Card>
          </Screen>
        ) : (
          <NotFound />
        )
      }
    </AwaitScreen>
  );
}
