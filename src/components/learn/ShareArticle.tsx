import { CopyAndShare } from '@/components/ui/CopyAndShare';
import { useResource } from '@/lib/content/useResource';
import type { Article } from '@/lib/learn/articles';
import { articleText } from '@/lib/learn/describe';
import { mushafText } from '@/lib/quran/text';

export function ShareArticle({ article }: { article: Article }) {
  const { value: mushaf } = useResource(mushafText);
  return mushaf ? <CopyAndShare getText={() => articleText(article, mushaf)} /> : null;
}
