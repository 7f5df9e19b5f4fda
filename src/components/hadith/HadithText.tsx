import { Highlight, Text } from '@/components/ui/Text';
import type { Collection, Hadith } from '@/lib/hadith/collections';
import { gradeLine } from '@/lib/hadith/describe';
import { joinRuns, type Run } from '@/lib/hadith/matches';

export function MarkedText({ words }: { words: Run[] }) {
  return (
    <Text variant="prose">
      {joinRuns(words).map(({ text, matched }, at) => (matched ? <Highlight key={at}>{text}</Highlight> : text))}
    </Text>
  );
}

export function GradeLine({ collection, hadith }: { collection: Collection; hadith: Hadith }) {
  const line = gradeLine(collection, hadith);
  if (!line) return null;
  return (
    <Text variant="label" tone="textSecondary">
      {line}
    </Text>
  );
}
