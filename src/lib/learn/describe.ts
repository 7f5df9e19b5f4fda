import { plainText } from '@/lib/adhkar/plainText';
import { hadithReference } from '@/lib/hadith/describe';
import { citation, quotation } from '@/lib/quran/quotation';
import type { MushafText } from '@/lib/quran/words';
import { common } from '@/strings/common';
import { learnStrings } from '@/strings/learn';
import type { Article, Block, Source } from './articles';

export function sourceLabel(source: Source): string {
  switch (source.kind) {
    case 'ayah':
      return citation(source.first, source.last);
    case 'hadith':
      return hadithReference(source.collection, [source.number]);
    case 'book':
      return learnStrings.books[source.book];
    case 'section':
      return learnStrings.sections[source.section].title;
  }
}

function blockText(block: Block, mushaf: MushafText): string {
  switch (block.kind) {
    case 'paragraph':
    case 'heading':
      return block.text;
    case 'item':
      return `- ${block.text}`;
    case 'ayah':
      return quotation(mushaf, block.first, block.last);
    case 'dhikr':
      return plainText(block.parts, mushaf);
    case 'sources':
      return `[${common.facts(...block.sources.map(sourceLabel))}]`;
  }
}

/** An article as it is copied and shared. */
export const articleText = ({ title, subtitle, blocks }: Article, mushaf: MushafText): string =>
  [title, subtitle, ...blocks.map((block) => blockText(block, mushaf))].filter(Boolean).join('\n\n');
