import { Await } from '@/components/ui/Await';
import { Card } from '@/components/ui/Card';
import { NotFound } from '@/components/ui/NotFound';
import { Screen } from '@/components/ui/Screen';
import { occasions } from '@/lib/adhkar/occasions';
import { useToday } from '@/lib/time/useToday';
import { ChapterRow } from './ChapterRow';

export function OccasionScreen({ place }: { place: number }) {
  const date = useToday();
  return (
    <Await resource={occasions}>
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
    </Await>
  );
}
