import { QuranPassage } from '@/components/quran/QuranPassage';
import { Await } from '@/components/ui/Await';
import { Text } from '@/components/ui/Text';
import { isQuran, type DhikrPart } from '@/lib/adhkar/chapters';
import { mushafText } from '@/lib/quran/text';

function Part({ part }: { part: DhikrPart }) {
  if (!isQuran(part)) return <Text variant="prose">{part.text}</Text>;
  if (part.excerpt === undefined) return <QuranPassage first={part.first} last={part.last} />;
  // The Quran font arrives with the text.
  return <Await resource={mushafText}>{() => <Text variant="quran">{part.excerpt}</Text>}</Await>;
}

export function DhikrText({ parts }: { parts: readonly DhikrPart[] }) {
  return parts.map((part, at) => <Part key={at} part={part} />);
}
