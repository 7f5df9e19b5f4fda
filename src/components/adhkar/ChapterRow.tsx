import { router } from 'expo-router';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { adhkarLog, unfinishedIn } from '@/lib/adhkar/adhkarLog';
import type { Chapter } from '@/lib/adhkar/chapters';
import { useLoggedDay } from '@/lib/storage/useStored';
import type { DateKey } from '@/lib/time/dateKey';
import { adhkarText } from '@/strings/adhkar';
import { common } from '@/strings/common';

/** A link to a chapter, with how far it has got on `date`. */
export function ChapterRow({ chapter, date, icon }: { chapter: Chapter; date: DateKey; icon?: IconName }) {
  const total = chapter.adhkar.length;
  const done = total - unfinishedIn(useLoggedDay(adhkarLog, date), chapter).length;
  const started = done > 0 ? common.outOf(done, total) : adhkarText.adhkarCount(total);
  return (
    <Row
      icon={icon}
      title={chapter.title}
      subtitle={done === total ? adhkarText.doneToday : started}
      trailing={done === total ? <Icon name="checkmark-circle" tone="success" /> : undefined}
      onPress={() => router.push(`/adhkar/${chapter.number}`)}
    />
  );
}
