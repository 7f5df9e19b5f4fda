import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { ScrollingContent } from '@/components/ui/Screen';
import type { Occasion } from '@/lib/adhkar/chapters';
import { itemAt } from '@/lib/content/itemAt';
import { useToday } from '@/lib/time/useToday';
import { adhkarText } from '@/strings/adhkar';
import { tasbihText } from '@/strings/tasbih';
import { ChapterRow } from './ChapterRow';

const DAILY_ICONS: IconName[] = ['sunrise', 'sunset', 'time-outline', 'moon-outline'];

export function OccasionIndex({ all }: { all: readonly Occasion[] }) {
  const date = useToday();
  const daily = itemAt(all, 0);
  return (
    <ScrollingContent>
      <Card title={daily.title}>
        {daily.chapters.map((chapter, at) => (
          <ChapterRow key={chapter.number} chapter={chapter} date={date} icon={DAILY_ICONS[at]} />
        ))}
      </Card>
      <Card>
        <Row icon="beads" title={tasbihText.title} onPress={() => router.push('/tasbih')} />
      </Card>
      <Card title={adhkarText.byOccasion} note={adhkarText.credit}>
        {all.slice(1).map(({ title, chapters }, at) => (
          <Row
            key={title}
            title={title}
            value={adhkarText.chapterCount(chapters.length)}
            onPress={() => router.push(`/adhkar/occasion/${at + 1}`)}
          />
        ))}
      </Card>
    </ScrollingContent>
  );
}
